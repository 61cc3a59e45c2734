import type { ClearRecord } from "@/domain/clear/clearRecord";
import type { CodeScan } from "@/domain/codes/codeScan";
import { hasAllCodes } from "@/domain/codes/diagnosis";
import type { FixCheck } from "@/domain/fixCheck/fixCheck";
import type { ModuleScan } from "@/domain/modules/moduleScan";
import type { Recording } from "@/domain/recording/recording";
import type { SelfTestScan } from "@/domain/selfTests/selfTestScan";

/** One vehicle's records. Each list is newest first. */
export interface HistoryRecords {
	codeScans: CodeScan[];
	clearRecords: ClearRecord[];
	fixChecks: FixCheck[];
	moduleScans: ModuleScan[];
	selfTestScans: SelfTestScan[];
	recordings: Recording[];
}

export type HistoryEntry =
	/** `previousScan` is the latest earlier scan that read all codes. */
	| { kind: "codeScan" | "readinessScan" | "usedCarScan"; record: CodeScan; previousScan: CodeScan | null }
	| { kind: "clear"; record: ClearRecord }
	| { kind: "fixCheck"; record: FixCheck }
	| { kind: "moduleScan"; record: ModuleScan }
	| { kind: "selfTestScan"; record: SelfTestScan }
	| { kind: "recording"; record: Recording };

const ENTRY_KIND_BY_SCAN_TYPE = {
	codes: "codeScan",
	fixCheck: "codeScan",
	readiness: "readinessScan",
	usedCar: "usedCarScan",
} as const;

/** Newest first. */
export function listHistoryEntries(records: HistoryRecords): HistoryEntry[] {
	// The sort is stable, so a Fix Check stays above the clear whose time it shares.
	const entries = [
		...records.fixChecks.map((record): HistoryEntry => ({ kind: "fixCheck", record })),
		...records.clearRecords.map((record): HistoryEntry => ({ kind: "clear", record })),
		...listCodeScanEntries(records.codeScans),
		...records.moduleScans.map((record): HistoryEntry => ({ kind: "moduleScan", record })),
		...records.selfTestScans.map((record): HistoryEntry => ({ kind: "selfTestScan", record })),
		...records.recordings.map((record): HistoryEntry => ({ kind: "recording", record })),
	];
	return entries.sort((left, right) => Date.parse(right.record.startedAt) - Date.parse(left.record.startedAt));
}

function listCodeScanEntries(scans: CodeScan[]): HistoryEntry[] {
	const entries: HistoryEntry[] = [];
	let previousScan: CodeScan | null = null;
	for (const record of [...scans].reverse()) {
		entries.push({ kind: ENTRY_KIND_BY_SCAN_TYPE[record.type], record, previousScan });
		if (hasAllCodes(record)) previousScan = record;
	}
	return entries.reverse();
}
