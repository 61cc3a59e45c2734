import { summarizeCodes } from "@/domain/codes/codeText";
import { formatDistanceCounter } from "@/domain/readiness/counters";
import type { UnitPreferences } from "@/domain/settings/settings";
import { formatQuantity } from "@/domain/units/quantity";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import type { Requirement } from "./cleanScan";
import type { CodeProgress } from "./codeProgress";
import { type Observation, REQUIRED_CLEAN_SCAN_COUNT } from "./fixCheck";
import type { FixCheckStatus } from "./fixCheckStatus";

export function describeFixCheck(
	{ fixCheck, decidingCode, codes }: FixCheckStatus,
	preferences: UnitPreferences,
): { title: string; message: string } {
	if (decidingCode.state !== "watching") {
		return { title: t(`fixCheck.headline.${decidingCode.state}`), message: describeVerdict(codes) };
	}
	const { cleanScanCount, hasRestarted, requirement } = decidingCode;
	const isLatestScanPartial = !fixCheck.observations.at(-1)?.hasAllCodes;
	const sentences = [
		t("fixCheck.cleanScans", { count: cleanScanCount, requiredCount: REQUIRED_CLEAN_SCAN_COUNT }),
		isLatestScanPartial && t("fixCheck.partialScan"),
		hasRestarted && cleanScanCount === 0 && t("fixCheck.restarted"),
		describeRequirement(requirement, preferences),
	];
	const hasGoodEvidence = cleanScanCount > 0 && !isLatestScanPartial;
	return {
		title: hasGoodEvidence ? t("fixCheck.headline.watching") : t("fixCheck.headline.untested"),
		message: sentences.filter(Boolean).join(" "),
	};
}

/** Returns the code's state or count, and what it is waiting for or when it was decided. */
export function describeCodeProgress(
	progress: CodeProgress,
	preferences: UnitPreferences,
): { label: string; detail: string } {
	if (progress.state === "watching") {
		return {
			label: t("fixCheck.shortCount", { count: progress.cleanScanCount, requiredCount: REQUIRED_CLEAN_SCAN_COUNT }),
			detail: describeRequirement(progress.requirement, preferences),
		};
	}
	return {
		label: t(`fixCheck.state.${progress.state}`),
		detail: t(`fixCheck.${progress.state}At`, { time: formatDateTime(progress.decidedAt) }),
	};
}

/** `distance` is the car's distance since the clear, if it reported one. */
export function describeObservation(
	observation: Observation,
	watchedCodes: string[],
	preferences: UnitPreferences,
): { result: string; distance: string | null } {
	const { distanceSinceClearKm } = observation.emissionsStatus;
	return {
		result: describeObservationResult(observation, watchedCodes),
		distance: distanceSinceClearKm === null ? null : formatDistanceCounter(distanceSinceClearKm, preferences),
	};
}

function describeVerdict(codes: CodeProgress[]): string {
	const returnedCodes = codes.filter(({ state }) => state === "returned").map(({ code }) => code);
	if (returnedCodes.length === 0) return t("fixCheck.held", { requiredCount: REQUIRED_CLEAN_SCAN_COUNT });
	return t("fixCheck.returned", { codes: summarizeCodes(returnedCodes) });
}

function describeRequirement(requirement: Requirement | null, preferences: UnitPreferences): string {
	if (!requirement) return t("fixCheck.requirement.none");
	switch (requirement.kind) {
		case "monitor":
			return t("fixCheck.requirement.monitor", { monitorName: t(`readiness.monitor.${requirement.monitor}.name`) });
		case "distance":
			return t("fixCheck.requirement.distance", {
				distance: formatQuantity({ value: requirement.remainingKm, unit: "kilometres" }, preferences),
			});
		default:
			return t(`fixCheck.requirement.${requirement.kind}`);
	}
}

function describeObservationResult(
	{ activeCodes, isAfterClear, hasAllCodes }: Observation,
	watchedCodes: string[],
): string {
	const foundCodes = watchedCodes.filter((code) => activeCodes.includes(code));
	if (foundCodes.length > 0) return t("fixCheck.observation.found", { codes: foundCodes.join(", ") });
	if (isAfterClear) return t("fixCheck.observation.afterClear");
	return hasAllCodes ? t("fixCheck.observation.absent") : t("fixCheck.observation.partial");
}
