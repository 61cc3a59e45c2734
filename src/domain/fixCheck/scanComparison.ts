import { type CodeChange, type CodeChangeKind, listCodeChanges } from "@/domain/codes/codeChanges";
import type { CodeScan } from "@/domain/codes/codeScan";
import { hasAllCodes } from "@/domain/codes/diagnosis";
import { mergeOpenCodes } from "@/domain/codes/openCodes";

export type ComparisonVerdict = "newCodes" | "remaining" | "partialScan" | "permanentOnly" | "gone" | "noCodes";

interface ScanComparison {
	verdict: ComparisonVerdict;
	previousScanAt: string;
	changes: CodeChange[];
}

/** Compares the newest of `scans`, which is first, with the codes that were open before it. Null without two scans. */
export function compareWithPreviousScan([latestScan, ...earlierScans]: CodeScan[]): ScanComparison | null {
	const previousScan = mergeOpenCodes(earlierScans);
	if (!latestScan || !previousScan) return null;
	const changes = listCodeChanges(previousScan, latestScan);
	return { verdict: selectVerdict(changes, latestScan), previousScanAt: previousScan.startedAt, changes };
}

function selectVerdict(changes: CodeChange[], latestScan: CodeScan): ComparisonVerdict {
	const hasKind = (kind: CodeChangeKind): boolean => changes.some((change) => change.kind === kind);
	if (hasKind("new") || hasKind("found")) return "newCodes";
	if (hasKind("remaining")) return "remaining";
	if (!hasAllCodes(latestScan)) return "partialScan";
	if (hasKind("permanentOnly")) return "permanentOnly";
	return hasKind("gone") ? "gone" : "noCodes";
}
