import { encodeUnsigned, formatHex, parseHexBytes } from "../bytes";
import type { Ecu } from "../scenarios/scenario";
import { type EngineConditions, getEngineConditions } from "./engineModel";
import { encodeMonitorStatus, encodeReadiness } from "./monitors";
import { encodeSupportBitmap, encodeTroubleCode, isBitmapId } from "./responses";
import { encodeSensor } from "./sensors";

export interface PidSource {
	ecu: Ecu;
	conditions: EngineConditions;
	odometerKm: number;
}

const FREEZE_FRAME_CODE_PID = 0x02;
const FREEZE_FRAME_SENSOR_PIDS = parseHexBytes("03 04 05 06 07 0B 0C 0D 0E 0F 11");
const IDLE_CONDITIONS = getEngineConditions({
	timeSeconds: 0,
	isEngineRunning: true,
	speedKmPerHour: 0,
	hasAirLeak: false,
});

/** The PIDs that report stored values instead of sensors. */
const MEMORY_ENCODERS: Record<string, (source: PidSource) => number[]> = {
	"01": ({ ecu }) => encodeMonitorStatus(ecu),
	"21": ({ ecu }) => encodeUnsigned(ecu.distanceWithMilKm, 2),
	"30": ({ ecu }) => encodeUnsigned(ecu.warmUpCount, 1),
	"31": ({ ecu }) => encodeUnsigned(ecu.distanceSinceClearKm, 2),
	"41": ({ ecu }) => [0, ...encodeReadiness(ecu)],
	A6: ({ odometerKm }) => encodeUnsigned(odometerKm * 10, 4),
};

/** Returns the service 01 data bytes of `pid`, or null if the ECU does not support it. */
export function readCurrentPid(pid: number, source: PidSource): number[] | null {
	const { supportedPids, fixedPidData } = source.ecu;
	if (isBitmapId(pid)) return encodeSupportBitmap(pid, supportedPids);
	if (!supportedPids.includes(pid)) return null;
	const key = formatHex(pid, 2);
	const fixedData = fixedPidData?.[key];
	if (fixedData !== undefined) return parseHexBytes(fixedData);
	return MEMORY_ENCODERS[key]?.(source) ?? encodeSensor(pid, source.conditions);
}

/** Returns the service 02 data bytes of `pid`, or null if the freeze frame does not hold it. */
export function readFreezeFramePid(pid: number, { freezeFrame, supportedPids }: Ecu): number[] | null {
	const sensorPids = FREEZE_FRAME_SENSOR_PIDS.filter((sensorPid) => supportedPids.includes(sensorPid));
	if (isBitmapId(pid)) return encodeSupportBitmap(pid, [FREEZE_FRAME_CODE_PID, ...sensorPids]);
	if (pid === FREEZE_FRAME_CODE_PID) return freezeFrame ? encodeTroubleCode(freezeFrame.code) : [0, 0];
	if (!freezeFrame || !sensorPids.includes(pid)) return null;
	return encodeSensor(pid, { ...IDLE_CONDITIONS, ...freezeFrame.conditions });
}
