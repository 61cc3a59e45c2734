import { findMakeByVinPattern, listMakesByVinPattern } from "./vinMake";

it.each([
	["5NPDH4AEG", "Hyundai"],
	["1GTEC14TX", "GMC"],
	["1C4RJFAGJ", null],
	["ZZZ12345A", null],
])("for the vehicle form, reads %s as %s", (vinPattern, expected) => {
	expect(findMakeByVinPattern(vinPattern)).toBe(expected);
});

it("lists every make that shares a prefix", () => {
	expect(listMakesByVinPattern("1C4RJFAGJ")).toEqual(["Chrysler", "Dodge", "Jeep", "Ram"]);
});

it("lists the most likely make first", () => {
	expect(listMakesByVinPattern("1GTEC14TX")[0]).toBe("GMC");
});
