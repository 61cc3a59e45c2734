import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { findMonitorForCode } from "@/domain/readiness/codeMonitor";
import { MAX_DISTANCE_COUNTER_KM } from "@/domain/readiness/counters";
import { type MonitorName, type MonitorState, NON_CONTINUOUS_MONITORS } from "@/domain/readiness/monitorStatus";
import type { Observation } from "./fixCheck";

const MIN_DRIVE_DISTANCE_KM = 8;

/** What must happen before a scan without a code is evidence that its fault is gone. */
export type Requirement =
	| { kind: "monitor"; monitor: MonitorName }
	| { kind: "distance"; remainingKm: number }
	| { kind: "laterDay" }
	| { kind: "permanentCodeErased" };

export interface ReferenceScans {
	/** The first scan since the car's memory was last erased. */
	baseline: Observation;
	/** The last clean scan since `baseline`, or else `baseline`. */
	checkpoint: Observation;
}

/** Returns null when the car has retested `code` by the time of `observation`. */
export function findUnmetRequirement(
	code: string,
	observation: Observation,
	{ baseline, checkpoint }: ReferenceScans,
): Requirement | null {
	const { monitorStatus } = observation.emissionsStatus;
	const monitor = monitorStatus && findMonitorForCode(code, monitorStatus.ignitionType);
	if (monitor && getMonitorState(observation, monitor) === "incomplete") return { kind: "monitor", monitor };

	const isRetested = monitor !== null && hasMonitorRun(monitor, baseline, observation);
	const drivingRequirement = isRetested ? null : findDrivingRequirement(checkpoint, observation);
	if (drivingRequirement) return drivingRequirement;
	return observation.permanentCodes.includes(code) ? { kind: "permanentCodeErased" } : null;
}

/** Counters fall and complete monitors become incomplete only on a clear or a battery disconnection. */
export function hasMemoryReset(earlier: Observation, later: Observation): boolean {
	const hasCounterFallen = (counter: "distanceSinceClearKm" | "warmUpsSinceClear"): boolean => {
		const laterValue = later.emissionsStatus[counter];
		return laterValue !== null && laterValue < (earlier.emissionsStatus[counter] ?? 0);
	};
	return (
		hasCounterFallen("distanceSinceClearKm") ||
		hasCounterFallen("warmUpsSinceClear") ||
		NON_CONTINUOUS_MONITORS.some(
			(monitor) => getMonitorState(earlier, monitor) === "complete" && getMonitorState(later, monitor) === "incomplete",
		)
	);
}

/** "Complete" proves nothing for a continuous monitor, or for one that the clear did not reset. */
function hasMonitorRun(monitor: MonitorName, baseline: Observation, observation: Observation): boolean {
	return (
		NON_CONTINUOUS_MONITORS.includes(monitor) &&
		getMonitorState(baseline, monitor) === "incomplete" &&
		getMonitorState(observation, monitor) === "complete"
	);
}

function findDrivingRequirement(checkpoint: Observation, observation: Observation): Requirement | null {
	const startKm = getDistanceKm(checkpoint);
	const endKm = getDistanceKm(observation);
	if (startKm === null && endKm === null) {
		return differenceInCalendarDays(observation.scannedAt, checkpoint.scannedAt) > 0 ? null : { kind: "laterDay" };
	}
	// The car has the counter, so a scan that failed to read it proves no distance.
	const drivenKm = endKm === null ? 0 : endKm - (startKm ?? 0);
	return drivenKm >= MIN_DRIVE_DISTANCE_KM ? null : { kind: "distance", remainingKm: MIN_DRIVE_DISTANCE_KM - drivenKm };
}

function getDistanceKm({ emissionsStatus: { distanceSinceClearKm } }: Observation): number | null {
	return distanceSinceClearKm === MAX_DISTANCE_COUNTER_KM ? null : distanceSinceClearKm;
}

function getMonitorState({ emissionsStatus }: Observation, monitor: MonitorName): MonitorState {
	return emissionsStatus.monitorStatus?.monitors[monitor] ?? "unsupported";
}
