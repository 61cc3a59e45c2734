import { type CodeScan, EMPTY_CODE_READING, isConclusive } from "@/domain/codes/codeScan";
import type { VehicleEvent } from "@/domain/scan/scan";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import {
	type Allowance,
	getAllowance,
	getRuleSet,
	hasPermanentCodeRule,
	listRequiredMonitors,
	type RuleSet,
} from "./inspectionRules";
import { countSupportedMonitors, getMonitorResults, type MonitorResults } from "./monitorResults";
import type { MonitorName } from "./monitorStatus";

type UnknownReason =
	"statusUnread" | "noSupportedMonitors" | "permanentCodesUnread" | "scanInterrupted" | "clearedSinceScan";

/** The answer to "would it pass the OBD part of an emissions test?". */
export type ReadinessVerdict =
	| { kind: "pass"; reason: "allComplete" }
	| { kind: "pass"; reason: "withinAllowance"; incompleteCount: number }
	| { kind: "likelyPass"; reason: "withinTransitionalAllowance" }
	| { kind: "notReady"; reason: "tooManyIncomplete"; requiredCount: number; nextMonitor: MonitorName }
	| { kind: "fail"; reason: "warningLightOn" | "permanentCode" }
	| { kind: "unknown"; reason: UnknownReason }
	| { kind: "notApplicable"; reason: "electric" };

interface ReadinessEvidence {
	scan: CodeScan;
	ruleSet: RuleSet;
	allowance: Allowance;
	/** Null when they were not read in full, or do not apply. */
	monitors: MonitorResults | null;
}

export interface Readiness extends ReadinessEvidence {
	verdict: ReadinessVerdict;
}

export function isReadinessApplicable({ fuel }: Vehicle): boolean {
	return fuel !== "electric";
}

export function evaluateReadiness(scan: CodeScan, vehicle: Vehicle): Readiness {
	const { emissionsStatus } = scan.reading;
	const { monitorStatus } = emissionsStatus;
	const isDiesel = monitorStatus ? monitorStatus.ignitionType === "compression" : vehicle.fuel === "diesel";
	const evidence = {
		scan,
		ruleSet: getRuleSet(vehicle),
		allowance: getAllowance(vehicle, isDiesel),
		monitors: isReadinessApplicable(vehicle) ? getMonitorResults(emissionsStatus) : null,
	};
	return { ...evidence, verdict: selectVerdict(evidence, vehicle) };
}

/** A clear resets the monitors and counters, so a scan from before `latestClear` says nothing about the present. */
export function evaluateCurrentReadiness(
	latestScan: CodeScan,
	vehicle: Vehicle,
	latestClear: VehicleEvent | null,
): Readiness {
	const isOutdated = latestClear !== null && latestClear.startedAt > latestScan.startedAt;
	if (!isOutdated || !isReadinessApplicable(vehicle)) return evaluateReadiness(latestScan, vehicle);

	const readiness = evaluateReadiness({ ...latestScan, reading: EMPTY_CODE_READING }, vehicle);
	return { ...readiness, verdict: { kind: "unknown", reason: "clearedSinceScan" } };
}

/** A partial scan can prove a failure, but only a complete one can prove a pass. */
function selectVerdict({ scan, ruleSet, allowance, monitors }: ReadinessEvidence, vehicle: Vehicle): ReadinessVerdict {
	const { emissionsStatus, permanent } = scan.reading;

	if (!isReadinessApplicable(vehicle)) return { kind: "notApplicable", reason: "electric" };
	if (emissionsStatus.monitorStatus?.milOn) return { kind: "fail", reason: "warningLightOn" };
	if (hasPermanentCodeRule(vehicle) && permanent.codes.length > 0) return { kind: "fail", reason: "permanentCode" };
	if (monitors === null) return { kind: "unknown", reason: "statusUnread" };
	if (countSupportedMonitors(monitors) === 0) return { kind: "unknown", reason: "noSupportedMonitors" };

	const requiredMonitors = listRequiredMonitors(monitors.incomplete, allowance);
	const [nextMonitor] = requiredMonitors;
	if (nextMonitor) {
		return { kind: "notReady", reason: "tooManyIncomplete", requiredCount: requiredMonitors.length, nextMonitor };
	}
	if (hasPermanentCodeRule(vehicle) && !isConclusive(permanent.state)) {
		return { kind: "unknown", reason: "permanentCodesUnread" };
	}
	if (scan.status !== "complete") return { kind: "unknown", reason: "scanInterrupted" };
	return selectPassVerdict(monitors.incomplete.length, ruleSet);
}

function selectPassVerdict(incompleteCount: number, ruleSet: RuleSet): ReadinessVerdict {
	if (incompleteCount === 0) return { kind: "pass", reason: "allComplete" };
	// California has been phasing out its allowances since 1 October 2025.
	if (ruleSet === "california") return { kind: "likelyPass", reason: "withinTransitionalAllowance" };
	return { kind: "pass", reason: "withinAllowance", incompleteCount };
}
