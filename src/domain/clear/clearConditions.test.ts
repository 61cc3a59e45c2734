import { evaluateClearConditions, isClearPermitted } from "./clearConditions";

describe("evaluateClearConditions", () => {
	it.each([
		[0, 0, "met"],
		[0, null, "met"],
		[0.25, 0, "engineRunning"],
		[null, 0, "rpmUnknown"],
		[0, 1, "moving"],
	])("judges rpm=%p and speed=%p as %s", (rpm, speedKmPerHour, expectedConditions) => {
		expect(evaluateClearConditions(rpm, speedKmPerHour)).toBe(expectedConditions);
	});
});

describe("isClearPermitted", () => {
	it("is false before the conditions have been read", () => {
		expect(isClearPermitted({ conditions: null, readyOff: "notRequired" })).toBe(false);
	});
});
