import { buildCodeScan, buildReading } from "@/test/builders";
import { describeCodeCount, describeWarningLight, explainUrgency } from "./diagnosisText";

it.each([
	["P0171", "fixSoon"],
	["P0420", "monitor"],
	["P0301", "fixNow"],
])("adds that a flashing or red light means stop for %s rated %s", (code, urgency) => {
	expect(explainUrgency({ code, urgency, rule: "base" })).toContain("A flashing or red light means stop.");
});

it('does not title a failed scan without codes "No codes"', () => {
	expect(describeCodeCount({ scan: buildCodeScan({ status: "failed" }), codes: [] })).toBe("Partial results");
});

it("does not call the warning light off when an ECU did not answer", () => {
	expect(describeWarningLight(buildReading({ states: { emissionsStatus: "incomplete" } }))).toBeNull();
});
