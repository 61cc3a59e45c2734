import { type CodeChangeKind, listActiveCodes, listCodeChanges } from "@/domain/codes/codeChanges";
import type { CodeScan } from "@/domain/codes/codeScan";
import { hasAllCodes } from "@/domain/codes/diagnosis";
import { hasClearableCodes } from "./clearConditions";
import type { ClearRecord, EcuResponse } from "./clearRecord";

export type ClearOutcome =
	| "cleared"
	| "permanentCodesRemain"
	/** Every ECU accepted the request, and the next scan found a code or the warning light on. */
	| "faultReturned"
	| "partlyCleared"
	| "refused"
	/** No ECU responded, and the next scan found every code. */
	| "noResponse"
	| "unknown";

/** A code that is absent straight after a clear is "erased", not "gone": the car has not yet tested for its fault. */
export interface ClearChange {
	code: string;
	kind: Exclude<CodeChangeKind, "gone"> | "erased";
}

export function getClearOutcome(record: ClearRecord): ClearOutcome {
	const { scanAfter } = record;
	if (hasOnlyResult(record, "refused")) return "refused";
	if (!scanAfter || !hasAllCodes(scanAfter)) return "unknown";

	const { reading } = scanAfter;
	const hasFault = listActiveCodes(reading).length > 0 || reading.emissionsStatus.monitorStatus?.milOn;
	if (!hasFault && !hasResult(record, "refused")) {
		return reading.permanent.codes.length > 0 ? "permanentCodesRemain" : "cleared";
	}
	if (hasOnlyResult(record, "accepted")) return "faultReturned";
	if (hasResult(record, "accepted") || listErasedCodes(record).length > 0) return "partlyCleared";
	return hasResult(record, "refused") ? "refused" : "noResponse";
}

/** Returns the codes that the clear is known to have erased, including any that the car set again at once. */
export function listErasedCodes(record: ClearRecord): string[] {
	if (!record.scanAfter || hasOnlyResult(record, "refused")) return [];
	const codesBefore = listActiveCodes(record.scanBefore.reading);
	if (hasOnlyResult(record, "accepted")) return codesBefore;
	const codesAfter = listActiveCodes(record.scanAfter.reading);
	return codesBefore.filter((code) => !codesAfter.includes(code));
}

export function listClearChanges(record: ClearRecord): ClearChange[] {
	const { scanBefore, scanAfter } = record;
	const isRefused = hasOnlyResult(record, "refused");
	if (isRefused || !scanAfter) {
		return listActiveCodes(scanBefore.reading).map((code) => ({ code, kind: isRefused ? "remaining" : "unchecked" }));
	}
	return listCodeChanges(scanBefore, scanAfter).map(({ code, kind }) => ({
		code,
		kind: kind === "gone" ? "erased" : kind,
	}));
}

/** A clear that left codes can be retried, until a later scan makes its record out of date. */
export function selectFollowUp(record: ClearRecord, latestScan: CodeScan | null): "scan" | "retry" | "none" {
	const outcome = getClearOutcome(record);
	if (outcome === "unknown") return "scan";
	const lastKnownScan = record.scanAfter ?? record.scanBefore;
	const isCurrent = lastKnownScan.id === latestScan?.id;
	return isCurrent && outcome !== "faultReturned" && hasClearableCodes(lastKnownScan) ? "retry" : "none";
}

function hasResult({ ecuResponses }: ClearRecord, result: EcuResponse["result"]): boolean {
	return ecuResponses.some((response) => response.result === result);
}

function hasOnlyResult({ ecuResponses }: ClearRecord, result: EcuResponse["result"]): boolean {
	return ecuResponses.length > 0 && ecuResponses.every((response) => response.result === result);
}
