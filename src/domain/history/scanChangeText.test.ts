import { buildCodeScan, buildReading } from "@/test/builders";
import { describeScanChanges } from "./scanChangeText";

const buildScan = (stored, status = "complete") => buildCodeScan({ status, reading: buildReading({ stored }) });

it("names the codes that are new and those that are gone", () => {
	expect(describeScanChanges(buildScan(["P0171", "P0420"]), buildScan(["P0301", "P0420"]))).toBe(
		"P0301 is new · P0171 is gone",
	);
});

it("does not call a code gone after a failed scan", () => {
	expect(describeScanChanges(buildScan(["P0171"]), buildScan([], "failed"))).toBe("");
});

it("does not call the codes of a first scan new", () => {
	expect(describeScanChanges(null, buildScan(["P0171"]))).toBe("");
});
