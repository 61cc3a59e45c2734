import { buildFixCheck, buildScanAtDistance } from "@/test/fixCheckBuilders";
import { US_UNITS } from "@/test/unitPreferences";
import { evaluateFixCheck } from "./fixCheckStatus";
import { describeFixCheck } from "./fixCheckText";

function describeScans(laterScans) {
	return describeFixCheck(evaluateFixCheck(buildFixCheck({ laterScans })), US_UNITS);
}

describe("describeFixCheck", () => {
	it("gives the count and the remaining distance in the user's unit", () => {
		expect(describeScans([buildScanAtDistance(10)]).message).toMatch(/^1 of 3 clean scans\. Drive at least 5\smi/);
	});

	it.each([
		["before the first clean scan", []],
		["after a partial scan", [buildScanAtDistance(10), buildScanAtDistance(20, { scan: { status: "failed" } })]],
	])("gives no good news %s", (_, laterScans) => {
		expect(describeScans(laterScans).title).toBe("Too early to tell");
	});

	it("explains a restarted count", () => {
		expect(describeScans([buildScanAtDistance(50), buildScanAtDistance(1)]).message).toContain("the count restarted");
	});
});
