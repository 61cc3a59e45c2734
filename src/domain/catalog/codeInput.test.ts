import { extractCodes, listCodePrefixes, parseCodeInput } from "./codeInput";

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
		["P030l", "P0301"],
		["P0420-00", "P0420"],
		["P04201C", "P0420"],
		["what is (p0420)?", "P0420"],
	])("reads %j as %s", (text, expectedCode) => {
		expect(parseCodeInput(text)).toBe(expectedCode);
	});

	it.each(["", "P030", "P03011", "P4301", "X0301", "P03G1", "misfire", "P0420 P0171"])("rejects %j", (text) => {
		expect(parseCodeInput(text)).toBeNull();
	});
});

describe("extractCodes", () => {
	it.each(["P0420 P0171", "p0420,p0171", "P0420-00\r\nP0171-00", "P0420/0171", "P 0420 and PO171 and P0420"])(
		"finds both codes in %j",
		(text) => {
			expect(extractCodes(text)).toEqual(["P0420", "P0171"]);
		},
	);

	it("does not take a model year for a code", () => {
		expect(extractCodes("Prius C 2014 P0A80")).toEqual(["P0A80"]);
	});
});

describe("listCodePrefixes", () => {
	it("accepts the start of a code", () => {
		expect(listCodePrefixes("po3")).toEqual(["P03"]);
	});

	it.each(["420", "P00420"])("corrects the number of zeros in %j", (text) => {
		expect(listCodePrefixes(text)).toEqual(["P0420"]);
	});

	it.each(["po", "coil", "O2"])("treats %j as a word", (text) => {
		expect(listCodePrefixes(text)).toEqual([]);
	});
});
