import { buildFixCheck, buildScanAtDistance } from "@/test/fixCheckBuilders";
import { createObservation } from "./fixCheck";
import {
	addObservation,
	evaluateFixCheck,
	findTestedFixCheck,
	listCurrentFixChecks,
	listUntestedFixNowCodes,
} from "./fixCheckStatus";

const getTimestamp = (day) => new Date(2027, 0, day, 12).toISOString();

function buildCleanScans(options) {
	return [10, 20, 30].map((distanceKm) => buildScanAtDistance(distanceKm, options));
}

function buildReturnedFixCheck({ clearDay, returnDay }) {
	const scan = buildScanAtDistance(9, { stored: ["P0301"], scan: { startedAt: getTimestamp(returnDay) } });
	return buildFixCheck({ startedAt: getTimestamp(clearDay), laterScans: [scan] });
}

function listCurrent(fixChecks, day) {
	return listCurrentFixChecks(fixChecks, new Date(getTimestamp(day))).map(({ fixCheck }) => fixCheck);
}

describe("evaluateFixCheck", () => {
	it.each([
		["watching", { monitors: { catalyst: "incomplete" } }],
		["returned", { pending: ["P0420"] }],
	])("is %s when one code is, although another has held", (state, options) => {
		const fixCheck = buildFixCheck({ codes: ["P0301", "P0420"], laterScans: buildCleanScans(options) });

		expect(evaluateFixCheck(fixCheck).decidingCode).toMatchObject({ code: "P0420", state });
	});
});

describe("addObservation", () => {
	it("replaces the observation of an earlier step of the same scan", () => {
		const scan = buildScanAtDistance(10);
		const fixCheck = buildFixCheck({ laterScans: [{ ...scan, status: "failed" }] });
		const observation = createObservation(scan, { isAfterClear: false });

		expect(addObservation(fixCheck, observation).observations.slice(1)).toEqual([observation]);
	});

	it("stores no further clean scans once the fix has held", () => {
		const fixCheck = buildFixCheck({ laterScans: buildCleanScans() });

		expect(addObservation(fixCheck, createObservation(buildScanAtDistance(40), { isAfterClear: false }))).toBeNull();
	});
});

describe("listCurrentFixChecks", () => {
	const watchingSinceDay5 = buildFixCheck({ startedAt: getTimestamp(5), codes: ["P0171"] });

	it("keeps a watching Fix Check at any age", () => {
		expect(listCurrent([watchingSinceDay5], 400)).toEqual([watchingSinceDay5]);
	});

	it.each([
		[16, 1],
		[17, 0],
	])("on day %i lists %i verdicts from day 2", (day, expectedCount) => {
		expect(listCurrent([buildReturnedFixCheck({ clearDay: 1, returnDay: 2 })], day)).toHaveLength(expectedCount);
	});

	it("drops a verdict from before the latest clear", () => {
		const returned = buildReturnedFixCheck({ clearDay: 1, returnDay: 2 });

		expect(listCurrent([watchingSinceDay5, returned], 6)).toEqual([watchingSinceDay5]);
	});

	it("puts an older Fix Check first if its code returned after the latest clear", () => {
		const returned = buildReturnedFixCheck({ clearDay: 1, returnDay: 6 });

		expect(listCurrent([watchingSinceDay5, returned], 6)).toEqual([returned, watchingSinceDay5]);
	});
});

describe("findTestedFixCheck", () => {
	const cleanScans = buildCleanScans({ scan: { startedAt: getTimestamp(2) } });
	const heldStatus = evaluateFixCheck(buildFixCheck({ laterScans: cleanScans }));
	const laterScan = buildScanAtDistance(90, { stored: ["P0420"], scan: { startedAt: getTimestamp(5) } });

	it("finds the Fix Check that the scan decided", () => {
		expect(findTestedFixCheck([heldStatus], cleanScans.at(-1))).toBe(heldStatus);
	});

	it("ignores the verdict of an earlier scan", () => {
		expect(findTestedFixCheck([heldStatus], laterScan)).toBeNull();
	});

	it("finds a Fix Check that is watching", () => {
		const watchingStatus = evaluateFixCheck(buildFixCheck());

		expect(findTestedFixCheck([heldStatus, watchingStatus], laterScan)).toBe(watchingStatus);
	});
});

describe("listUntestedFixNowCodes", () => {
	function listCodes(urgency, laterScans) {
		return listUntestedFixNowCodes(evaluateFixCheck(buildFixCheck({ laterScans })), [{ code: "P0301", urgency }]);
	}

	it("lists a cleared fixNow code", () => {
		expect(listCodes("fixNow", [])).toEqual(["P0301"]);
	});

	it("omits a code of lower urgency", () => {
		expect(listCodes("fixSoon", [])).toEqual([]);
	});

	it("omits a code with a clean scan", () => {
		expect(listCodes("fixNow", [buildScanAtDistance(10)])).toEqual([]);
	});
});
