import type { EmissionsStatus } from "@/domain/codes/codeScan";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import { decodeDtcCount, decodeMonitorStatus, MONITOR_STATUS_PID } from "./monitorStatus";
import { createPidReader } from "./pidReader";
import { decodeSensorValue, findRecord, type PidRecord } from "./pidRecords";
import { findSourceRecord } from "./sensorReader";
import { getSupportingAddresses, isPidSupported } from "./supportedPids";

const DISTANCE_WITH_MIL_ON_PID = "21";
const WARM_UPS_SINCE_CLEAR_PID = "30";
const DISTANCE_SINCE_CLEAR_PID = "31";
const COUNTER_PIDS = [DISTANCE_WITH_MIL_ON_PID, WARM_UPS_SINCE_CLEAR_PID, DISTANCE_SINCE_CLEAR_PID];

export interface EmissionsResult {
	emissionsStatus: EmissionsStatus;
	/** The number of stored codes that each ECU reported. */
	dtcCountByAddress: Map<string, number>;
}

/** Reads the warning light, the monitors and the counters. */
export async function readEmissionsStatus(channel: ElmChannel, profile: VehicleProfile): Promise<EmissionsResult> {
	const records = await createPidReader({ profile, service: "01", usesResponseCount: false }).readAll(
		channel,
		[MONITOR_STATUS_PID, ...COUNTER_PIDS.filter((pid) => isPidSupported(profile, pid))],
		(pid, candidates) =>
			pid === MONITOR_STATUS_PID
				? hasEveryMonitorStatus(profile, candidates)
				: findSourceRecord(profile, candidates, pid) !== null,
	);
	const statusRecords = records.filter(({ pid }) => pid === MONITOR_STATUS_PID);
	// A repeated request yields a second record from the same ECU, which must not be counted twice.
	const dataByAddress = new Map(statusRecords.map(({ address, bytes }) => [address, bytes]));
	const getCounter = (pid: string): number | null => decodeSensorValue(findSourceRecord(profile, records, pid));
	return {
		emissionsStatus: {
			state: hasEveryMonitorStatus(profile, records) ? "complete" : "incomplete",
			monitorStatus: dataByAddress.size > 0 ? decodeMonitorStatus([...dataByAddress.values()]) : null,
			distanceSinceClearKm: getCounter(DISTANCE_SINCE_CLEAR_PID),
			warmUpsSinceClear: getCounter(WARM_UPS_SINCE_CLEAR_PID),
			distanceWithMilOnKm: getCounter(DISTANCE_WITH_MIL_ON_PID),
		},
		dtcCountByAddress: new Map(statusRecords.map(({ address, bytes }) => [address, decodeDtcCount(bytes)])),
	};
}

function hasEveryMonitorStatus(profile: VehicleProfile, records: PidRecord[]): boolean {
	const expectedAddresses = getSupportingAddresses(profile, MONITOR_STATUS_PID);
	return (
		records.some(({ pid }) => pid === MONITOR_STATUS_PID) &&
		expectedAddresses.every((address) => findRecord(records, MONITOR_STATUS_PID, address) !== null)
	);
}
