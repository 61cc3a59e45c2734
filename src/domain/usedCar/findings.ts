import type { CodeList, CodeReading, EmissionsStatus } from "@/domain/codes/codeScan";
import { PERMANENT_CODE_EXEMPTION } from "@/domain/readiness/inspectionRules";
import { countSupportedMonitors, getMonitorResults } from "@/domain/readiness/monitorResults";

/** In display order. */
export const FINDING_KINDS = [
	"warningLight",
	"storedCodes",
	"pendingCodes",
	"permanentCodes",
	"distanceSinceClear",
	"warmUpsSinceClear",
	"monitors",
	"distanceWithLightOn",
] as const;

export type FindingKind = (typeof FINDING_KINDS)[number];
export type FindingState = "flagged" | "normal" | "notReported";
export type Findings = Record<FindingKind, FindingState>;

/** Below either limit, an unrepaired fault may not have set its code again. */
export const RECENT_CLEAR_LIMITS = PERMANENT_CODE_EXEMPTION;

export function evaluateFindings({ emissionsStatus, stored, pending, permanent }: CodeReading): Findings {
	const { distanceSinceClearKm, warmUpsSinceClear, distanceWithMilOnKm } = emissionsStatus;
	return {
		warningLight: evaluateWarningLight(emissionsStatus),
		storedCodes: evaluateCodeList(stored),
		pendingCodes: evaluateCodeList(pending),
		permanentCodes: evaluateCodeList(permanent),
		distanceSinceClear: evaluateCounter(distanceSinceClearKm, (km) => km < RECENT_CLEAR_LIMITS.distanceKm),
		warmUpsSinceClear: evaluateCounter(warmUpsSinceClear, (count) => count < RECENT_CLEAR_LIMITS.warmUpCount),
		monitors: evaluateMonitors(emissionsStatus),
		distanceWithLightOn: evaluateCounter(distanceWithMilOnKm, (km) => km > 0),
	};
}

function evaluateWarningLight({ state, monitorStatus }: EmissionsStatus): FindingState {
	if (monitorStatus?.milOn) return "flagged";
	return state === "complete" && monitorStatus !== null ? "normal" : "notReported";
}

/** An "unsupported" list is not reported: a car that keeps no permanent codes gives no evidence through them. */
function evaluateCodeList({ state, codes }: CodeList): FindingState {
	if (codes.length > 0) return "flagged";
	return state === "complete" ? "normal" : "notReported";
}

function evaluateCounter(value: number | null, isFlagged: (value: number) => boolean): FindingState {
	if (value === null) return "notReported";
	return isFlagged(value) ? "flagged" : "normal";
}

function evaluateMonitors(emissionsStatus: EmissionsStatus): FindingState {
	const monitors = getMonitorResults(emissionsStatus);
	if (monitors === null || countSupportedMonitors(monitors) === 0) return "notReported";
	return monitors.incomplete.length > 0 ? "flagged" : "normal";
}
