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

export interface CodeScanEntry {
	kind: "codeScan" | "readinessScan" | "usedCarScan";
	record: CodeScan;
	/** The latest earlier scan that read all codes. */
	previousScan: CodeScan | null;
	/** Marks the scan that verified a clear. */
	isAfterClear: boolean;
}

export type HistoryEntry =
	| CodeScanEntry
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
		...listCodeScanEntries(records),
		...records.moduleScans.map((record): HistoryEntry => ({ kind: "moduleScan", record })),
		...records.selfTestScans.map((record): HistoryEntry => ({ kind: "selfTestScan", record })),
		...records.recordings.map((record): HistoryEntry => ({ kind: "recording", record })),
	];
	return entries.sort((left, right) => Date.parse(right.record.startedAt) - Date.parse(left.record.startedAt));
}

function listCodeScanEntries({ codeScans, clearRecords }: HistoryRecords): CodeScanEntry[] {
	const verificationScanIds = new Set(clearRecords.map(({ scanAfter }) => scanAfter?.id));
	const entries: CodeScanEntry[] = [];
	let previousScan: CodeScan | null = null;
	for (const record of [...codeScans].reverse()) {
		const isAfterClear = verificationScanIds.has(record.id);
		entries.push({ kind: ENTRY_KIND_BY_SCAN_TYPE[record.type], record, previousScan, isAfterClear });
		if (hasAllCodes(record)) previousScan = record;
	}
	return entries.reverse();
}
