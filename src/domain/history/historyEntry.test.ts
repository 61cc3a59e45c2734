import { buildCodeScan } from "@/test/builders";
import { buildClearRecord } from "@/test/fixCheckBuilders";
import { buildModuleScan } from "@/test/moduleBuilders";
import { buildRecording } from "@/test/recordingBuilders";
import { listHistoryEntries } from "./historyEntry";

const NO_RECORDS = {
	codeScans: [],
	clearRecords: [],
	fixChecks: [],
	moduleScans: [],
	selfTestScans: [],
	recordings: [],
};

it("lists records of every type together, newest first", () => {
	const entries = listHistoryEntries({
		...NO_RECORDS,
		codeScans: [buildCodeScan({ type: "readiness", startedAt: "2027-01-02T10:00:00.000Z" })],
		moduleScans: [buildModuleScan({ startedAt: "2027-01-01T10:00:00.000Z" })],
		recordings: [buildRecording({ startedAt: "2027-01-03T10:00:00.000Z" })],
	});

	expect(entries.map(({ kind }) => kind)).toEqual(["recording", "readinessScan", "moduleScan"]);
});

it("compares a scan with the last complete one, not with a failed scan in between", () => {
	const completeScan = buildCodeScan({ startedAt: "2027-01-01T10:00:00.000Z" });
	const failedScan = buildCodeScan({ startedAt: "2027-01-02T10:00:00.000Z", status: "failed" });
	const latestScan = buildCodeScan({ startedAt: "2027-01-03T10:00:00.000Z" });

	const [latestEntry] = listHistoryEntries({ ...NO_RECORDS, codeScans: [latestScan, failedScan, completeScan] });

	expect(latestEntry.previousScan).toBe(completeScan);
});

it("marks only the scan that verified a clear", () => {
	const clear = buildClearRecord();
	const codeScans = [clear.scanAfter, clear.scanBefore];

	const entries = listHistoryEntries({ ...NO_RECORDS, codeScans, clearRecords: [clear] });

	expect(entries.filter(({ isAfterClear }) => isAfterClear)).toMatchObject([{ record: clear.scanAfter }]);
});
