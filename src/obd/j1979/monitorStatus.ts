import {
	CONTINUOUS_MONITORS,
	type MonitorName,
	type MonitorState,
	type MonitorStatus,
	SPARK_MONITORS,
} from "@/domain/readiness/monitorStatus";
import { type Bytes, isBitSet, readUnsigned } from "../frames/bytes";

export const MONITOR_STATUS_PID = "01";

const MIL_BIT = 7;
const DTC_COUNT_MASK = 0x7f;
const COMPRESSION_IGNITION_BIT = 3;

/** The monitor of each bit of bytes C and D. Null marks a reserved bit. */
const MONITORS_BY_BIT: Record<MonitorStatus["ignitionType"], readonly (MonitorName | null)[]> = {
	spark: SPARK_MONITORS,
	compression: [
		"nmhcCatalyst",
		"noxAftertreatment",
		null,
		"boostPressure",
		null,
		"exhaustGasSensor",
		"particulateFilter",
		"egr",
	],
};

interface MonitorBits {
	supported: number;
	incomplete: number;
}

export function decodeDtcCount(bytes: Bytes): number {
	return readUnsigned(bytes, 0) & DTC_COUNT_MASK;
}

/** Merges the PID 01 data of each ECU. The light, diesel ignition and "incomplete" hold if any ECU reports them. */
export function decodeMonitorStatus(dataOfEcus: Bytes[]): MonitorStatus {
	const isCompression = dataOfEcus.some(([, byteB = 0]) => isBitSet(byteB, COMPRESSION_IGNITION_BIT));
	const ignitionType = isCompression ? "compression" : "spark";
	const continuousBits = dataOfEcus.map(([, byteB = 0]) => ({ supported: byteB, incomplete: byteB >> 4 }));
	const nonContinuousBits = dataOfEcus.map(([, , byteC = 0, byteD = 0]) => ({ supported: byteC, incomplete: byteD }));
	return {
		milOn: dataOfEcus.some(([byteA = 0]) => isBitSet(byteA, MIL_BIT)),
		dtcCount: dataOfEcus.reduce((sum, bytes) => sum + decodeDtcCount(bytes), 0),
		ignitionType,
		monitors: {
			...decodeMonitors(CONTINUOUS_MONITORS, continuousBits),
			...decodeMonitors(MONITORS_BY_BIT[ignitionType], nonContinuousBits),
		},
	};
}

function decodeMonitors(names: readonly (MonitorName | null)[], bitsOfEcus: MonitorBits[]): MonitorStatus["monitors"] {
	const monitors: MonitorStatus["monitors"] = {};
	names.forEach((name, bitIndex) => {
		if (name !== null) monitors[name] = decodeMonitorState(bitIndex, bitsOfEcus);
	});
	return monitors;
}

function decodeMonitorState(bitIndex: number, bitsOfEcus: MonitorBits[]): MonitorState {
	const supporting = bitsOfEcus.filter(({ supported }) => isBitSet(supported, bitIndex));
	if (supporting.length === 0) return "unsupported";
	return supporting.some(({ incomplete }) => isBitSet(incomplete, bitIndex)) ? "incomplete" : "complete";
}
