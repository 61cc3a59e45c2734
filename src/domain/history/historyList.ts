import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import type { HistoryEntry } from "./historyEntry";

export const HISTORY_FILTERS = ["all", "codes", "tests", "modules", "live"] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

const FILTER_BY_KIND: Record<HistoryEntry["kind"], HistoryFilter> = {
	codeScan: "codes",
	clear: "codes",
	fixCheck: "codes",
	readinessScan: "tests",
	usedCarScan: "tests",
	selfTestScan: "tests",
	moduleScan: "modules",
	recording: "live",
};

export function filterHistoryEntries(entries: HistoryEntry[], filter: HistoryFilter): HistoryEntry[] {
	return filter === "all" ? entries : entries.filter(({ kind }) => FILTER_BY_KIND[kind] === filter);
}

/** `neighbor` is undefined beyond either end of the list. Months are in the phone's time zone. */
export function isInSameMonth(entry: HistoryEntry, neighbor: HistoryEntry | undefined): boolean {
	return neighbor !== undefined && isSameMonth(entry.record.startedAt, neighbor.record.startedAt);
}

export function formatEntryMonth({ record }: HistoryEntry): string {
	return format(record.startedAt, "MMMM yyyy");
}
