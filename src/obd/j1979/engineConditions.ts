import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { COOLANT_RANGE, type EngineCondition, type EngineConditions } from "./normalRange";
import { decodeSensorValue, type PidRecord } from "./pidRecords";
import type { Sensor } from "./sensorTable";
import { isPidSupported } from "./supportedPids";

/** Above cranking speed. */
const MIN_RUNNING_RPM = 400;
/** PID 03: closed loop, and closed loop with a fault in one oxygen sensor. */
const CLOSED_LOOP_STATUSES = [0x02, 0x10];

interface ConditionSource {
	/** In order of preference. */
	pids: string[];
	isMet(record: PidRecord): boolean;
}

const SOURCE_BY_CONDITION: Record<EngineCondition, ConditionSource> = {
	engineRunning: { pids: ["0C"], isMet: (record) => (decodeSensorValue(record) ?? 0) >= MIN_RUNNING_RPM },
	engineWarm: { pids: ["05", "67"], isMet: (record) => (decodeSensorValue(record) ?? 0) >= COOLANT_RANGE.min },
	closedLoop: { pids: ["03"], isMet: ({ bytes }) => bytes.some((status) => CLOSED_LOOP_STATUSES.includes(status)) },
};

/** Returns the PIDs that decide whether the normal ranges of `sensors` apply. */
export function getConditionPids(profile: VehicleProfile, sensors: Sensor[]): string[] {
	const conditions = new Set(sensors.flatMap(({ normalRange }) => normalRange?.conditions ?? []));
	return [...conditions].flatMap((condition) => findConditionPid(profile, condition) ?? []);
}

export function decodeEngineConditions(
	profile: VehicleProfile,
	latestRecords: ReadonlyMap<string, PidRecord | null>,
): EngineConditions {
	function decodeCondition(condition: EngineCondition): boolean | null {
		const pid = findConditionPid(profile, condition);
		const record = pid === undefined ? null : latestRecords.get(pid);
		return record ? SOURCE_BY_CONDITION[condition].isMet(record) : null;
	}
	return {
		engineRunning: decodeCondition("engineRunning"),
		engineWarm: decodeCondition("engineWarm"),
		closedLoop: decodeCondition("closedLoop"),
	};
}

function findConditionPid(profile: VehicleProfile, condition: EngineCondition): string | undefined {
	return SOURCE_BY_CONDITION[condition].pids.find((pid) => isPidSupported(profile, pid));
}
