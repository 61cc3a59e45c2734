import type { CodeInfo, RatedUrgency } from "@/domain/catalog/codeInfo";
import type { CodeKind, FreezeFrame } from "./codeScan";

export type Urgency = RatedUrgency | "unrated";

/** Most serious first. An unrated code may be serious, so it ranks above those that are safe to drive with. */
export const URGENCY_ORDER: readonly Urgency[] = ["fixNow", "unrated", "fixSoon", "monitor"];

/** The last rule that decided an urgency. */
export type UrgencyRule =
	| "notInCatalog"
	| "base"
	| "vehicleOverride"
	| "loweredWhilePending"
	| "safetyCriticalWhilePending"
	| "misfireUnderLoad";

export interface UrgencyResolution {
	urgency: Urgency;
	rule: UrgencyRule;
}

interface UrgencyInput {
	codeInfo: CodeInfo | null;
	kinds: CodeKind[];
	freezeFrame: FreezeFrame | null;
}

const MISFIRE_CODE_PATTERN = /^P03(0\d|1[0-46]|63)$/;
const ENGINE_LOAD_PID = "04";
const HIGH_LOAD_PERCENT = 80;
const LOWERED_URGENCY: Record<RatedUrgency, RatedUrgency> = {
	fixNow: "fixSoon",
	fixSoon: "monitor",
	monitor: "monitor",
};

export function isMisfireCode(code: string): boolean {
	return MISFIRE_CODE_PATTERN.test(code);
}

export function getEngineLoadPercent(freezeFrame: FreezeFrame | null): number | null {
	return freezeFrame?.values.find(({ pid }) => pid === ENGINE_LOAD_PID)?.value ?? null;
}

export function resolveUrgency({ codeInfo, kinds, freezeFrame }: UrgencyInput): UrgencyResolution {
	if (!codeInfo) return { urgency: "unrated", rule: "notInCatalog" };

	const loadPercent = getEngineLoadPercent(freezeFrame);
	if (isMisfireCode(codeInfo.code) && loadPercent !== null && loadPercent > HIGH_LOAD_PERCENT) {
		return { urgency: "fixNow", rule: "misfireUnderLoad" };
	}

	const urgency = codeInfo.override?.urgency ?? codeInfo.baseUrgency;
	const isPendingOnly = kinds.includes("pending") && !kinds.includes("stored");
	if (isPendingOnly && codeInfo.isSafetyCritical) return { urgency, rule: "safetyCriticalWhilePending" };
	if (isPendingOnly && LOWERED_URGENCY[urgency] !== urgency) {
		return { urgency: LOWERED_URGENCY[urgency], rule: "loweredWhilePending" };
	}
	return { urgency, rule: codeInfo.override ? "vehicleOverride" : "base" };
}
