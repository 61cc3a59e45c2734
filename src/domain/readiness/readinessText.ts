import { listActiveCodes } from "@/domain/codes/codeChanges";
import type { UnitPreferences } from "@/domain/settings/settings";
import { formatDistanceEstimate } from "@/domain/units/estimate";
import { formatQuantity } from "@/domain/units/quantity";
import { t } from "@/i18n";
import { formatDistanceCounter } from "./counters";
import { describeMonitorNeed } from "./driveGuideText";
import { PERMANENT_CODE_EXEMPTION } from "./inspectionRules";
import { countSupportedMonitors, type MonitorResults } from "./monitorResults";
import type { MonitorName, MonitorState } from "./monitorStatus";
import type { Readiness, ReadinessVerdict } from "./readiness";

/** 50 to 100 miles. */
const TYPICAL_DISTANCE_KM = { min: 80, max: 160 };
/** Rounds to 10 in both distance units, so that no estimate reads as 0. */
const MIN_REMAINING_DISTANCE_KM = 10;

const MONITOR_STATE_ORDER: MonitorState[] = ["incomplete", "complete", "unsupported"];

export interface ReadinessText {
	/** The verdict in two or three words. */
	title: string;
	reason: string;
	/** The driving that remains, or a risk to a pass. */
	advice: string | null;
	/** Such as "3 of 5 checks complete". Null when no monitor was read. */
	progress: string | null;
	distanceSinceClear: string;
	/** Incomplete monitors first. Empty when they were not read in full. */
	monitors: MonitorText[];
	rules: { name: string; summary: string; scope: string };
}

export interface MonitorText {
	monitor: MonitorName;
	state: MonitorState;
	name: string;
	/** The state and, for an incomplete monitor, what it needs. */
	status: string;
}

export function summarizeReadinessVerdict({ kind }: ReadinessVerdict): string {
	return t(`readiness.verdict.${kind}`);
}

/** Returns the driving that usually completes the monitors after a clear, such as "50–100 mi". */
export function formatTypicalDistance(preferences: UnitPreferences): string {
	return formatDistanceEstimate([TYPICAL_DISTANCE_KM.min, TYPICAL_DISTANCE_KM.max], preferences);
}

export function describeReadiness(readiness: Readiness, preferences: UnitPreferences): ReadinessText {
	const { verdict, monitors, scan } = readiness;
	const { distanceSinceClearKm } = scan.reading.emissionsStatus;
	return {
		title: summarizeReadinessVerdict(verdict),
		reason: describeReason(verdict),
		advice: describeAdvice(readiness, preferences),
		progress: monitors && describeProgress(monitors),
		distanceSinceClear:
			distanceSinceClearKm === null
				? t("readiness.sinceClearNotReported")
				: t("readiness.sinceClear", { distance: formatDistanceCounter(distanceSinceClearKm, preferences) }),
		monitors: monitors ? describeMonitors(monitors, preferences) : [],
		rules: describeRules(readiness),
	};
}

function describeReason(verdict: ReadinessVerdict): string {
	switch (verdict.reason) {
		case "withinAllowance":
			return t("readiness.reason.withinAllowance", { count: verdict.incompleteCount });
		case "tooManyIncomplete":
			return t("readiness.reason.tooManyIncomplete", { count: verdict.requiredCount });
		default:
			return t(`readiness.reason.${verdict.reason}`);
	}
}

function describeAdvice({ verdict, scan: { reading } }: Readiness, preferences: UnitPreferences): string | null {
	if (verdict.kind === "notReady") {
		return describeRemainingDriving(reading.emissionsStatus.distanceSinceClearKm, verdict.nextMonitor, preferences);
	}
	if (verdict.reason === "permanentCode") {
		const { distanceKm, warmUpCount } = PERMANENT_CODE_EXEMPTION;
		const distance = formatQuantity({ value: distanceKm, unit: "kilometres" }, preferences);
		return t("readiness.advice.permanentCode", { distance, warmUpCount });
	}
	const isPassing = verdict.kind === "pass" || verdict.kind === "likelyPass";
	const count = listActiveCodes(reading).length;
	return isPassing && count > 0 ? t("readiness.advice.activeCodes", { count }) : null;
}

function describeRemainingDriving(drivenKm: number | null, monitor: MonitorName, preferences: UnitPreferences): string {
	if (drivenKm === null) return t("readiness.advice.typicalDistance", { distance: formatTypicalDistance(preferences) });

	const minKm = TYPICAL_DISTANCE_KM.min - drivenKm;
	const maxKm = TYPICAL_DISTANCE_KM.max - drivenKm;
	if (maxKm <= 0) return t("readiness.advice.specificConditions", { need: describeMonitorNeed(monitor, preferences) });
	if (minKm >= MIN_REMAINING_DISTANCE_KM) {
		return t("readiness.advice.distanceRange", { distance: formatDistanceEstimate([minKm, maxKm], preferences) });
	}
	const limitKm = Math.max(maxKm, MIN_REMAINING_DISTANCE_KM);
	return t("readiness.advice.distanceLimit", { distance: formatDistanceEstimate([limitKm], preferences) });
}

function describeProgress(monitors: MonitorResults): string | null {
	const supportedCount = countSupportedMonitors(monitors);
	if (supportedCount === 0) return null;
	return t("readiness.progress", { completeCount: monitors.complete.length, supportedCount });
}

function describeMonitors(monitors: MonitorResults, preferences: UnitPreferences): MonitorText[] {
	return MONITOR_STATE_ORDER.flatMap((state) =>
		monitors[state].map((monitor) => ({
			monitor,
			state,
			name: t(`readiness.monitor.${monitor}.name`),
			status:
				state === "incomplete"
					? t("readiness.incompleteWithNeed", { need: describeMonitorNeed(monitor, preferences) })
					: t(`readiness.state.${state}`),
		})),
	);
}

function describeRules({ ruleSet, allowance }: Readiness): ReadinessText["rules"] {
	return {
		name: t(`readiness.rules.name.${ruleSet}`),
		summary: t(`readiness.rules.summary.${ruleSet}`, { allowance: t(`readiness.rules.allowance.${allowance}`) }),
		scope: t("readiness.rules.scope"),
	};
}
