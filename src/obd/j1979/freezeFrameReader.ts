import type { CodeReading, FreezeFrame } from "@/domain/codes/codeScan";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import { createPidReader, type PidReader } from "./pidReader";
import { decodeSensorValue, findRecord, type PidRecord } from "./pidRecords";
import { SENSORS } from "./sensorTable";
import { decodeSupportBitmap, getSupportingAddresses, isPidSupported } from "./supportedPids";
import { decodeTroubleCode } from "./troubleCodes";

export const FREEZE_FRAME_CODE_PID = "02";
const BITMAP_PID = "00";

/** The standard content of a freeze frame: load, temperatures, fuel trims, pressures, speeds, timing and air. */
const VALUE_PIDS = ["04", "05", "06", "07", "08", "09", "0A", "0B", "0C", "0D", "0E", "0F", "10", "11"];

/** These fill the spare room in the request for the code. */
const FIRST_REQUEST_PIDS = ["04", "05"];

/** Reads the freeze frame of each ECU that has one. An ECU that counted a stored code is expected to respond. */
export async function readFreezeFrames(
	channel: ElmChannel,
	profile: VehicleProfile,
	dtcCountByAddress: Map<string, number>,
): Promise<CodeReading["freezeFrames"]> {
	const reader = createPidReader({ profile, service: "02", usesResponseCount: true });
	const expectedAddresses = [...dtcCountByAddress].filter(([, count]) => count > 0).map(([address]) => address);
	const hasExpectedCodes = (records: PidRecord[]): boolean =>
		records.some(({ pid }) => pid === FREEZE_FRAME_CODE_PID) &&
		expectedAddresses.every((address) => findRecord(records, FREEZE_FRAME_CODE_PID, address) !== null);
	const records = await reader.readAll(
		channel,
		[FREEZE_FRAME_CODE_PID, ...FIRST_REQUEST_PIDS.filter((pid) => isPidSupported(profile, pid))],
		(pid, candidates) => pid !== FREEZE_FRAME_CODE_PID || hasExpectedCodes(candidates),
	);
	if (records.length === 0 && expectedAddresses.length === 0) return { state: "unsupported", frames: [] };

	const frames: FreezeFrame[] = [];
	let isComplete = hasExpectedCodes(records);
	for (const address of new Set(records.map((record) => record.address))) {
		const code = decodeTroubleCode(findRecord(records, FREEZE_FRAME_CODE_PID, address)?.bytes ?? []);
		if (code === null) continue;
		const isUnread = (pid: string): boolean =>
			getSupportingAddresses(profile, pid).includes(address) && findRecord(records, pid, address) === null;
		records.push(...(await readFromEcu(channel, reader, address, VALUE_PIDS.filter(isUnread))));
		frames.push({ code, values: decodeValues(records, address) });
		if (!(await confirmAbsentFromFrame(channel, reader, address, VALUE_PIDS.filter(isUnread)))) isComplete = false;
	}
	return { state: isComplete ? "complete" : "incomplete", frames };
}

function readFromEcu(channel: ElmChannel, reader: PidReader, address: string, pids: string[]): Promise<PidRecord[]> {
	return reader.readAll(channel, pids, (pid, records) => findRecord(records, pid, address) !== null);
}

/** Returns whether the frame's own bitmap shows that it holds none of `pids`, so that no value was lost. */
async function confirmAbsentFromFrame(
	channel: ElmChannel,
	reader: PidReader,
	address: string,
	pids: string[],
): Promise<boolean> {
	if (pids.length === 0) return true;
	const bitmap = findRecord(await readFromEcu(channel, reader, address, [BITMAP_PID]), BITMAP_PID, address);
	return bitmap !== null && !decodeSupportBitmap(BITMAP_PID, bitmap.bytes).some((pid) => pids.includes(pid));
}

function decodeValues(records: PidRecord[], address: string): FreezeFrame["values"] {
	return SENSORS.flatMap(({ pid, unit }) => {
		const value = decodeSensorValue(findRecord(records, pid, address));
		return value === null ? [] : [{ pid, value, unit }];
	});
}
