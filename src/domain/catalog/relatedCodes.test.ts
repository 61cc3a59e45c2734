import relatedCodeRules from "./data/relatedCodes.json";
import { findRelatedCodes } from "./relatedCodes";

describe("findRelatedCodes", () => {
	it("attributes a lean code with a misfire to an air leak", () => {
		const groups = findRelatedCodes(["P0301", "P0171"], "petrol");

		expect(groups).toEqual([
			{
				codes: ["P0301", "P0171"],
				checkFirstCode: "P0171",
				advice: "These may share one cause: an air leak. Check the intake hoses first.",
			},
		]);
	});

	it.each([
		{ codes: ["P0303", "P0353"], checkFirstCode: "P0353", expectedAdvice: "ignition coil" },
		{ codes: ["P0302", "P0202"], checkFirstCode: "P0202", expectedAdvice: "injector" },
		{ codes: ["P0171", "P0174"], checkFirstCode: "P0171", expectedAdvice: "Both sides of the engine are lean" },
		{ codes: ["P0420", "P0304"], checkFirstCode: "P0304", expectedAdvice: "Fix the misfire first" },
		{ codes: ["U0121", "P0562"], checkFirstCode: "P0562", expectedAdvice: "12-volt battery" },
		{ codes: ["P0122", "P0641"], checkFirstCode: "P0641", expectedAdvice: "power supply" },
		{ codes: ["P0456", "P0455"], checkFirstCode: "P0455", expectedAdvice: "fuel cap" },
	])("selects $checkFirstCode as the first check for $codes", ({ codes, checkFirstCode, expectedAdvice }) => {
		const groups = findRelatedCodes(codes, "petrol");

		expect(groups).toEqual([{ codes, checkFirstCode, advice: expect.stringContaining(expectedAdvice) }]);
	});

	it.each([
		{ description: "no codes", codes: [] },
		{ description: "one code that is in both lists of a pattern", codes: ["P0455"] },
		{ description: "a duplicated code", codes: ["P0455", "P0455"] },
		{ description: "unrelated codes", codes: ["P0128", "P0455"] },
		{ description: "a coil and a misfire on different cylinders", codes: ["P0351", "P0303"] },
	])("returns no group for $description", ({ codes }) => {
		expect(findRelatedCodes(codes, "petrol")).toEqual([]);
	});

	it("leaves an unrelated code out of the group", () => {
		const groups = findRelatedCodes(["P0301", "P0128", "P0171"], "petrol");

		expect(groups).toMatchObject([{ codes: ["P0301", "P0171"] }]);
	});

	it("assigns a code only to its most specific rule", () => {
		const groups = findRelatedCodes(["P0171", "P0174", "P0301", "P0351"], "petrol");

		expect(groups).toMatchObject([{ codes: ["P0301", "P0351"] }, { codes: ["P0171", "P0174"] }]);
	});

	it("returns one group for each cylinder", () => {
		const groups = findRelatedCodes(["P0301", "P0302", "P0351", "P0352"], "petrol");

		expect(groups).toMatchObject([{ codes: ["P0301", "P0351"] }, { codes: ["P0302", "P0352"] }]);
	});

	it("skips a petrol rule for a diesel", () => {
		expect(findRelatedCodes(["P0301", "P0171"], "diesel")).toEqual([]);
	});

	it("applies a fuel-specific rule when fuel is undefined", () => {
		expect(findRelatedCodes(["P2463", "P2453"], undefined)).toMatchObject([{ checkFirstCode: "P2453" }]);
	});

	it.each(relatedCodeRules)("does not shadow the rule: $advice", ({ advice, patterns }) => {
		const [{ checkFirst, related }] = patterns;
		const codes = [checkFirst[0], related[related.length - 1]].map((prefix) => prefix.padEnd(5, "0"));

		expect(findRelatedCodes(codes, undefined)).toMatchObject([{ advice }]);
	});
});
