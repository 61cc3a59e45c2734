import { buildCodeScan, buildReading } from "@/test/builders";
import { compareWithPreviousScan } from "./scanComparison";

const STORED = { stored: ["P0301"] };
const PARTIAL = { states: { stored: "incomplete" } };

/** `readings` is newest first. */
function compareReadings(...readings) {
	return compareWithPreviousScan(readings.map((options) => buildCodeScan({ reading: buildReading(options) })));
}

describe("compareWithPreviousScan", () => {
	it.each([
		["newCodes", { pending: ["P0420"] }, STORED],
		["remaining", STORED, STORED],
		["partialScan", PARTIAL, STORED],
		["partialScan", PARTIAL, {}],
		["permanentOnly", { permanent: ["P0301"] }, STORED],
		["gone", {}, STORED],
		["noCodes", {}, {}],
	])("is %s for %j after %j", (expectedVerdict, latest, previous) => {
		expect(compareReadings(latest, previous).verdict).toBe(expectedVerdict);
	});

	it("includes open codes that a partial previous scan missed", () => {
		expect(compareReadings({}, PARTIAL, STORED).changes).toEqual([{ code: "P0301", kind: "gone" }]);
	});

	it("is null for a first scan", () => {
		expect(compareReadings(STORED)).toBeNull();
	});
});
