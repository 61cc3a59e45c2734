import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import { createPidReader } from "./pidReader";
import { decodeSensorValue, findRecord, type PidRecord } from "./pidRecords";
import { getSupportingAddresses, isPidSupported } from "./supportedPids";

/** A value comes from the lowest address that supports its PID. Another ECU never stands in for a silent source. */
export function findSourceRecord(profile: VehicleProfile, records: PidRecord[], pid: string): PidRecord | null {
	return findRecord(records, pid, getSupportingAddresses(profile, pid)[0]);
}

/** Reads each of `pids` once, and returns the values in the same order. Null is unsupported or unanswered. */
export async function readSensorValues(
	channel: ElmChannel,
	profile: VehicleProfile,
	pids: string[],
): Promise<(number | null)[]> {
	const records = await createPidReader({ profile, service: "01", usesResponseCount: true }).readAll(
		channel,
		pids.filter((pid) => isPidSupported(profile, pid)),
		(pid, candidates) => findSourceRecord(profile, candidates, pid) !== null,
	);
	return pids.map((pid) => decodeSensorValue(findSourceRecord(profile, records, pid)));
}
