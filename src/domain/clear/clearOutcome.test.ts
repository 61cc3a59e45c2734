import { buildCodeScan, buildMonitorStatus, buildReading } from "@/test/builders";
import { buildClearRecord } from "@/test/fixCheckBuilders";
import { getClearOutcome, listClearChanges, listErasedCodes, selectFollowUp } from "./clearOutcome";

const BOTH_CODES = { stored: ["P0420", "P0741"] };
const ONE_CODE = { stored: ["P0741"] };
const LIGHT_ON = { emissionsStatus: { monitorStatus: buildMonitorStatus({ milOn: true }) } };

function buildRecord(results, readingAfter) {
	return buildClearRecord({
		scanBefore: buildCodeScan({ reading: buildReading(BOTH_CODES) }),
		ecuResponses: results.map((result, index) => ({ address: `7E${8 + index}`, result, negativeResponseCode: 0x22 })),
		scanAfter: readingAfter && buildCodeScan({ reading: buildReading(readingAfter) }),
	});
}

describe("getClearOutcome", () => {
	it.each([
		["cleared", ["accepted", "accepted"], {}],
		["cleared", ["accepted", "noResponse"], {}],
		["permanentCodesRemain", ["accepted"], { permanent: ["P0420"] }],
		["faultReturned", ["accepted"], ONE_CODE],
		["faultReturned", ["accepted"], LIGHT_ON],
		["partlyCleared", ["accepted", "refused"], ONE_CODE],
		["partlyCleared", ["accepted", "refused"], {}],
		["partlyCleared", ["accepted", "noResponse"], ONE_CODE],
		["partlyCleared", [], ONE_CODE],
		["refused", ["refused"], null],
		["refused", ["refused", "noResponse"], BOTH_CODES],
		["noResponse", ["noResponse"], BOTH_CODES],
		["unknown", [], null],
		["unknown", ["accepted"], null],
		["unknown", ["accepted"], { states: { stored: "incomplete" } }],
	])("is %s after the responses %j (case %#)", (expectedOutcome, results, readingAfter) => {
		expect(getClearOutcome(buildRecord(results, readingAfter))).toBe(expectedOutcome);
	});
});

describe("listErasedCodes", () => {
	it("includes a code that was set again after every ECU accepted", () => {
		expect(listErasedCodes(buildRecord(["accepted"], ONE_CODE))).toEqual(["P0420", "P0741"]);
	});

	it("excludes a code that a silent ECU may never have erased", () => {
		expect(listErasedCodes(buildRecord(["accepted", "noResponse"], ONE_CODE))).toEqual(["P0420"]);
	});

	it("excludes codes that disappeared after every ECU refused", () => {
		expect(listErasedCodes(buildRecord(["refused"], {}))).toEqual([]);
	});
});

describe("listClearChanges", () => {
	it("reports a code that the second read did not find as erased", () => {
		expect(listClearChanges(buildRecord(["accepted"], ONE_CODE))).toContainEqual({ code: "P0420", kind: "erased" });
	});

	it("reports no code as erased without a second read", () => {
		const changes = listClearChanges(buildRecord(["accepted"], null));

		expect(changes.map(({ kind }) => kind)).toEqual(["unchecked", "unchecked"]);
	});
});

describe("selectFollowUp", () => {
	it.each([
		["scan", [], null],
		["retry", ["refused"], BOTH_CODES],
		["none", ["accepted"], ONE_CODE],
		["none", ["accepted", "refused"], {}],
	])("is %s after the responses %j", (expectedFollowUp, results, readingAfter) => {
		const record = buildRecord(results, readingAfter);

		expect(selectFollowUp(record, record.scanAfter)).toBe(expectedFollowUp);
	});

	it("offers no retry once the vehicle has a later scan", () => {
		expect(selectFollowUp(buildRecord(["refused"], BOTH_CODES), buildCodeScan())).toBe("none");
	});
});
