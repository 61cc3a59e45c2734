import type { CodeReading, FreezeFrame } from "@/domain/codes/codeScan";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import { isResponseIntact } from "./codeResponse";
import { createPidReader, type IsPidAnswered } from "./pidReader";
import { buildPidRequest, decodeSensorValue, findRecord, type PidRecord } from "./pidRecords";
import { findSensor, SENSORS } from "./sensorTable";
import { decodeSupportBitmap, FIRST_BITMAP_PID } from "./supportedPids";
import { decodeTroubleCode } from "./troubleCodes";

export const FREEZE_FRAME_CODE_PID = "02";
const ENGINE_LOAD_PID = "04";
/** The first bitmap, which covers the standard content of a freeze frame, ends here. */
const LAST_FRAME_PID = "1F";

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
	// Only the code is required here. The bitmap and the load, which every frame holds, use the request's spare bytes.
	const records = await reader.readAll(
		channel,
		[FREEZE_FRAME_CODE_PID, FIRST_BITMAP_PID, ENGINE_LOAD_PID],
		(pid, candidates) => pid !== FREEZE_FRAME_CODE_PID || hasExpectedCodes(candidates),
	);
	if (expectedAddresses.length === 0 && !hasExpectedCodes(records)) {
		return { state: (await confirmUnsupported(channel)) ? "unsupported" : "incomplete", frames: [] };
	}

	const frames: FreezeFrame[] = [];
	let isComplete = hasExpectedCodes(records);
	for (const address of new Set(records.map((record) => record.address))) {
		const code = decodeTroubleCode(findRecord(records, FREEZE_FRAME_CODE_PID, address)?.bytes ?? []);
		if (code === null) continue;
		const isAnswered: IsPidAnswered = (pid, candidates) => findRecord(candidates, pid, address) !== null;
		const unreadPids = listFramePids(profile, records, address).filter((pid) => !isAnswered(pid, records));
		records.push(...(await reader.readAll(channel, unreadPids, isAnswered)));
		frames.push({ code, values: decodeValues(records, address) });
		isComplete &&= unreadPids.every((pid) => isAnswered(pid, records));
	}
	return { state: isComplete ? "complete" : "incomplete", frames };
}

/** Tells a car that does not answer service 02 from responses that were lost. */
async function confirmUnsupported(channel: ElmChannel): Promise<boolean> {
	const response = await channel.requestObd(buildPidRequest("02", [FREEZE_FRAME_CODE_PID]), "full");
	return response.messages.length === 0 && isResponseIntact(response);
}

/** Returns the sensors in the frame's bitmap or, without one, those that the ECU reports live. */
function listFramePids(profile: VehicleProfile, records: PidRecord[], address: string): string[] {
	const bitmap = findRecord(records, FIRST_BITMAP_PID, address);
	const livePids = profile.ecus.find((ecu) => ecu.address === address)?.supportedPids ?? [];
	const pids = bitmap ? decodeSupportBitmap(FIRST_BITMAP_PID, bitmap.bytes) : livePids;
	return pids.filter((pid) => pid <= LAST_FRAME_PID && findSensor(pid) !== null);
}

function decodeValues(records: PidRecord[], address: string): FreezeFrame["values"] {
	return SENSORS.flatMap(({ pid, unit }) => {
		const value = decodeSensorValue(findRecord(records, pid, address));
		return value === null ? [] : [{ pid, value, unit }];
	});
}
