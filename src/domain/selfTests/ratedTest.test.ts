import { buildMisfireRecords, buildTestRecord } from "@/test/selfTestBuilders";
import { rateTest } from "./ratedTest";

describe("outcome", () => {
	it.each([
		["all zeros", "10", 0, 0, 0, "notRun"],
		["all zeros in a scaling with an offset", "16", 0, 0, 0, "notRun"],
		["the middle of the range", "10", 150, 100, 200, "passed"],
		["a value above the maximum", "10", 201, 100, 200, "failed"],
		["a value below the minimum", "10", 99, 100, 200, "failed"],
		["a value above a maximum of zero", "24", 1, 0, 0, "failed"],
		["a value at the maximum", "10", 200, 100, 200, "nearLimit"],
		["the lowest tenth of the range", "10", 109, 100, 200, "nearLimit"],
		["a value just outside the lowest tenth", "10", 110, 100, 200, "passed"],
		["a constant", "0A", 3686, 3686, 3686, "passed"],
		["twice a minimum that has no maximum", "10", 200, 100, 0xffff, "passed"],
		["just above a minimum that has no maximum", "10", 105, 100, 0xffff, "nearLimit"],
		["a negative value between signed limits", "81", 0xfff6, 0xff9c, 100, "passed"],
		["a negative value below a signed minimum", "81", 0xff00, 0xff9c, 0x7fff, "failed"],
		["zero at a signed minimum of zero", "81", 0, 0, 100, "passed"],
		["a true value that has to be true", "2E", 1, 1, 0xffff, "passed"],
		["limits that span every value", "10", 500, 0, 0xffff, "unrated"],
		["inverted limits", "10", 500, 0xffff, 0, "unrated"],
	])("rates %s", (_, scalingId, rawValue, rawMinimum, rawMaximum, expectedOutcome) => {
		const record = buildTestRecord({ scalingId, rawValue, rawMinimum, rawMaximum });

		expect(rateTest(record, []).outcome).toBe(expectedOutcome);
	});

	it.each([
		[0, 100, "passed"],
		[0, 0xffff, "passed"],
		[900, 0xffff, "unrated"],
	])("rates %d misfires with a maximum of %d as %s", (misfireCount, rawMaximum, expectedOutcome) => {
		const [record] = buildMisfireRecords([misfireCount], { rawMaximum });

		expect(rateTest(record, []).outcome).toBe(expectedOutcome);
	});
});

describe("previous value", () => {
	it("comes from the same test of the previous reading", () => {
		const previousRecords = [buildTestRecord({ testId: "06", rawValue: 10 }), buildTestRecord({ rawValue: 45 })];

		expect(rateTest(buildTestRecord(), previousRecords).previousValue).toBe(45);
	});

	it.each([
		["is from another ECU", [{ address: "7E9" }]],
		["has another scaling", [{ scalingId: "11" }]],
		["had not run", [{ rawValue: 0, rawMaximum: 0 }]],
		["is ambiguous", [{ rawValue: 10 }, { rawValue: 20 }]],
	])("is null when the previous record %s", (_, overrides) => {
		expect(rateTest(buildTestRecord(), overrides.map(buildTestRecord)).previousValue).toBeNull();
	});
});
