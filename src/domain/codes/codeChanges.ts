import type { CodeReading, CodeScan } from "./codeScan";
import { hasAllCodes } from "./diagnosis";
import { listDistinctCodes } from "./ratedCode";

/**
 * In display order. "found" may not be new, because the earlier scan was partial. "unchecked" may not be gone, because
 * the later scan was partial.
 */
const CODE_CHANGE_KINDS = ["new", "found", "remaining", "unchecked", "permanentOnly", "gone"] as const;

export type CodeChangeKind = (typeof CODE_CHANGE_KINDS)[number];

export interface CodeChange {
	code: string;
	kind: CodeChangeKind;
}

/** Returns the stored and pending codes: those that report a current fault, and that a clear erases. */
export function listActiveCodes({ stored, pending }: CodeReading): string[] {
	return [...new Set([...stored.codes, ...pending.codes])];
}

/** Returns one entry for each code of either scan. */
export function listCodeChanges(earlierScan: CodeScan, laterScan: CodeScan): CodeChange[] {
	const codes = new Set([...listDistinctCodes(earlierScan.reading), ...listDistinctCodes(laterScan.reading)]);
	const changes = [...codes].map((code) => ({ code, kind: classifyChange(code, earlierScan, laterScan) }));
	return CODE_CHANGE_KINDS.flatMap((kind) => changes.filter((change) => change.kind === kind));
}

function classifyChange(code: string, earlierScan: CodeScan, laterScan: CodeScan): CodeChangeKind {
	if (listActiveCodes(laterScan.reading).includes(code)) {
		if (listActiveCodes(earlierScan.reading).includes(code)) return "remaining";
		return hasAllCodes(earlierScan) ? "new" : "found";
	}
	if (!hasAllCodes(laterScan)) return "unchecked";
	return laterScan.reading.permanent.codes.includes(code) ? "permanentOnly" : "gone";
}
