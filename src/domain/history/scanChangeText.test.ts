import { buildCodeScan, buildReading } from "@/test/builders";
import { describeScanChanges } from "./scanChangeText";

const buildScan = (stored, status = "complete") => buildCodeScan({ status, reading: buildReading({ stored }) });

it("names the codes that are new and those that are gone", () => {
	const entry = { previousScan: buildScan(["P0171", "P0420"]), record: buildScan(["P0301", "P0420"]) };

	expect(describeScanChanges(entry)).toBe("P0301 is new · P0171 is gone");
});

it("calls a code erased straight after a clear", () => {
	const entry = { previousScan: buildScan(["P0171"]), record: buildScan([]), isAfterClear: true };

	expect(describeScanChanges(entry)).toBe("P0171 was erased");
});

it("does not call a code gone after a failed scan", () => {
	expect(describeScanChanges({ previousScan: buildScan(["P0171"]), record: buildScan([], "failed") })).toBe("");
});

it("does not call the codes of a first scan new", () => {
	expect(describeScanChanges({ previousScan: null, record: buildScan(["P0171"]) })).toBe("");
});
