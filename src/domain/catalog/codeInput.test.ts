import { listCodePrefixes, parseCodeInput } from "./codeInput";

describe("parseCodeInput", () => {
	it.each([
		["p0301", "P0301"],
		[" P 0301", "P0301"],
		["PO301", "P0301"],
		["0301", "P0301"],
		["P-0301\r", "P0301"],
		["\uFEFFP0301", "P0301"],
		["poa8o", "P0A80"],
		["u0100", "U0100"],
	])("reads %j as %s", (text, expectedCode) => {
		expect(parseCodeInput(text)).toBe(expectedCode);
	});

	it.each(["", "P030", "P03011", "P4301", "X0301", "P03G1", "misfire"])("rejects %j", (text) => {
		expect(parseCodeInput(text)).toBeNull();
	});
});

describe("listCodePrefixes", () => {
	it("accepts the start of a code", () => {
		expect(listCodePrefixes("po3")).toEqual(["P03"]);
	});

	it("restores an omitted zero", () => {
		expect(listCodePrefixes("420")).toEqual(["P0420"]);
	});

	it.each(["po", "coo", "O2"])("treats %j as a word", (text) => {
		expect(listCodePrefixes(text)).toEqual([]);
	});
});
