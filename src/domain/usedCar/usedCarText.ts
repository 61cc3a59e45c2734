import type { CodeList, CodeReading } from "@/domain/codes/codeScan";
import { formatDistanceCounter, formatWarmUpCounter } from "@/domain/readiness/counters";
import { countSupportedMonitors, getMonitorResults } from "@/domain/readiness/monitorResults";
import type { UnitPreferences } from "@/domain/settings/settings";
import { formatDistanceEstimate } from "@/domain/units/estimate";
import { t } from "@/i18n";
import { FINDING_KINDS, type FindingKind, type FindingState, RECENT_CLEAR_LIMITS } from "./findings";
import type { UsedCarCheck, UsedCarVerdict } from "./usedCarCheck";

export interface FindingText {
	label: string;
	value: string;
	/** Why the value matters when it is flagged. */
	meaning: string;
}

interface UsedCarText {
	title: string;
	message: string;
	findings: Record<FindingState, FindingText[]>;
	innocentExplanations: string[];
	sellerQuestions: string[];
}

export function summarizeUsedCarVerdict(verdict: UsedCarVerdict): string {
	return t(`usedCar.verdict.${verdict}.summary`);
}

export function describeUsedCar(
	{ scan, findings, concerns, verdict }: UsedCarCheck,
	preferences: UnitPreferences,
): UsedCarText {
	const values = formatValues(scan.reading, preferences);
	const distance = formatDistanceEstimate([RECENT_CLEAR_LIMITS.distanceKm], preferences);
	const describeFindings = (state: FindingState): FindingText[] =>
		FINDING_KINDS.filter((kind) => findings[kind] === state).map((kind) => ({
			label: t(`usedCar.finding.${kind}.label`),
			value: (state === "notReported" ? null : values[kind]) ?? t("usedCar.notReported"),
			meaning: t(`usedCar.finding.${kind}.meaning`, { distance }),
		}));

	return {
		title: t(`usedCar.verdict.${verdict}.title`),
		message: t(`usedCar.verdict.${verdict}.message`),
		findings: {
			flagged: describeFindings("flagged"),
			normal: describeFindings("normal"),
			notReported: describeFindings("notReported"),
		},
		innocentExplanations: concerns.map((concern) => t(`usedCar.concern.${concern}.explanation`)),
		sellerQuestions: concerns.map((concern) => t(`usedCar.concern.${concern}.question`)),
	};
}

function formatValues(reading: CodeReading, preferences: UnitPreferences): Record<FindingKind, string | null> {
	const { monitorStatus, distanceSinceClearKm, warmUpsSinceClear, distanceWithMilOnKm } = reading.emissionsStatus;
	const formatDistance = (km: number | null): string | null =>
		km === null ? null : formatDistanceCounter(km, preferences);
	return {
		warningLight: monitorStatus && (monitorStatus.milOn ? t("scan.result.on") : t("scan.result.off")),
		storedCodes: formatCodeCount(reading.stored),
		pendingCodes: formatCodeCount(reading.pending),
		permanentCodes: formatCodeCount(reading.permanent),
		distanceSinceClear: formatDistance(distanceSinceClearKm),
		warmUpsSinceClear: warmUpsSinceClear === null ? null : formatWarmUpCounter(warmUpsSinceClear),
		monitors: formatMonitorCount(reading),
		distanceWithLightOn: formatDistance(distanceWithMilOnKm),
	};
}

function formatCodeCount({ codes }: CodeList): string {
	return codes.length === 0 ? t("scan.result.none") : t("scan.result.found", { count: codes.length });
}

function formatMonitorCount({ emissionsStatus }: CodeReading): string | null {
	const monitors = getMonitorResults(emissionsStatus);
	if (monitors === null) return null;
	return t("usedCar.monitorCount", {
		completeCount: monitors.complete.length,
		supportedCount: countSupportedMonitors(monitors),
	});
}
