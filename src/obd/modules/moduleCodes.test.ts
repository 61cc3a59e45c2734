import fc from "fast-check";
import { moduleScanSchema } from "@/domain/modules/moduleScan";
import { buildModuleReading, buildModuleResult, buildModuleScan } from "@/test/moduleBuilders";
import { parseHexBytes } from "../frames/bytes";
import { decodeModuleCodes } from "./moduleCodes";

function decodeHex(hex, format = "sae") {
	return decodeModuleCodes([parseHexBytes(hex.replaceAll(" ", ""))], format);
}

describe("UDS", () => {
	it("decodes the code, failure type and status byte", () => {
		const codes = decodeHex("5902FF 8012 1B 8F");

		expect(codes).toEqual([{ code: "B0012", failureType: 0x1b, statusByte: 0x8f, status: "failingNow" }]);
	});

	it.each([
		["FF", "01", "failingNow"],
		["FF", "69", "failingNow"],
		["FF", "08", "storedOnly"],
		["09", "28", "storedOnly"],
		["FF", "0A", "unknown"],
		["FF", "0C", "unknown"],
		["FF", "48", "unknown"],
		["FF", "04", "unknown"],
		["FF", "20", "unknown"],
		["CA", "08", "unknown"],
	])("with availability %s reads status %s as %s", (availability, statusByte, expected) => {
		expect(decodeHex(`5902${availability} 403513 ${statusByte}`)[0].status).toBe(expected);
	});

	it.each(["403513 00", "403513 10", "403513 40", "403513 50", "000000 09", "FFFFFF FF"])(
		"does not report the record %s as a fault",
		(record) => {
			expect(decodeHex(`5902FF ${record}`)).toEqual([]);
		},
	);

	it("keeps one code with two failure types as two", () => {
		expect(decodeHex("5902FF 403511 09 403512 09")).toHaveLength(2);
	});

	it("keeps the failing one of two records for the same fault", () => {
		expect(decodeHex("5902FF 403511 08 403511 09")).toMatchObject([{ status: "failingNow" }]);
	});

	it("keeps a manufacturer's number whole", () => {
		expect(decodeHex("590219 000021 09", "rawHex")).toMatchObject([{ code: "000021", failureType: null }]);
	});
});

describe("KWP", () => {
	it.each([
		["E0", ["failingNow"]],
		["20", ["storedOnly"]],
		["44", ["unknown"]],
		["9F", []],
	])("reads status %s as %j", (statusByte, expected) => {
		expect(decodeHex(`5801 5145 ${statusByte}`).map(({ status }) => status)).toEqual(expected);
	});

	it("ignores padding after the counted records", () => {
		expect(decodeHex("5801 5145E0 000000")).toHaveLength(1);
	});
});

it("reports a Toyota code, which has no status byte, as unknown", () => {
	expect(decodeHex("5301 3100")).toEqual([{ code: "P3100", failureType: null, statusByte: null, status: "unknown" }]);
});

it.each(["5902", "5902FF 4035", "5902FF 40351309 41", "58", "5802 5145E0", "5800 5145E0", "53", "5302 0A80"])(
	"rejects the inconsistent payload %s",
	(hex) => {
		expect(decodeHex(hex)).toBeNull();
	},
);

it("returns only codes that can be saved, whatever the bytes", () => {
	const payloadArbitrary = fc.tuple(fc.constantFrom(0x59, 0x58, 0x53), fc.nat(3), fc.array(fc.nat(255)));
	const property = fc.property(payloadArbitrary, fc.constantFrom("sae", "rawHex"), (parts, format) => {
		const codes = decodeModuleCodes([parts.flat()], format) ?? [];
		const reading = buildModuleReading({ modules: [buildModuleResult({ codes })] });
		expect(moduleScanSchema.safeParse(buildModuleScan({ reading })).success).toBe(true);
	});

	fc.assert(property, { seed: 14229, numRuns: 500 });
});
