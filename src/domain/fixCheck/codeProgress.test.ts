import { buildFixCheck, buildScanAtDistance, RESET_MONITORS } from "@/test/fixCheckBuilders";
import { evaluateCodeProgress } from "./codeProgress";

function evaluateScans(code, laterScans, baselineScan) {
	return evaluateCodeProgress(code, buildFixCheck({ laterScans, baselineScan }).observations);
}

function buildScans(distancesKm, options) {
	return distancesKm.map((distanceKm) => buildScanAtDistance(distanceKm, options));
}

function buildScanWithoutCounter(day, hour) {
	return buildScanAtDistance(null, { scan: { startedAt: new Date(2030, 0, day, hour).toISOString() } });
}

describe("a code that is reported again", () => {
	it.each(["stored", "pending"])("has returned when it is %s", (kind) => {
		expect(evaluateScans("P0301", buildScans([3], { [kind]: ["P0301"] })).state).toBe("returned");
	});

	it("has returned even if the scan failed", () => {
		const scans = buildScans([3], { stored: ["P0301"], scan: { status: "failed" } });

		expect(evaluateScans("P0301", scans).state).toBe("returned");
	});

	it("has returned if the read after the clear finds it", () => {
		expect(evaluateScans("P0301", [], buildScanAtDistance(0, { pending: ["P0301"] })).state).toBe("returned");
	});

	it("has neither returned nor held while it is only permanent", () => {
		const progress = evaluateScans("P0301", buildScans([10, 20, 30], { permanent: ["P0301"] }));

		expect(progress).toMatchObject({ state: "watching", requirement: { kind: "permanentCodeErased" } });
	});
});

describe.each([
	["a continuous monitor", "P0301"],
	["no monitor", "P0128"],
	["an unsupported monitor", "P0410"],
])("a code with %s", (_, code) => {
	it.each([
		[[0, 0, 0], 0, 8],
		[[7], 0, 1],
		[[8], 1, 8],
		[[50, 50, 53], 1, 5],
		[[5, 10, 15, 18], 2, 8],
	])("after scans at %j km has %i clean and %i km to go", (distancesKm, cleanScanCount, remainingKm) => {
		expect(evaluateScans(code, buildScans(distancesKm))).toMatchObject({
			cleanScanCount,
			requirement: { remainingKm },
		});
	});

	it("holds after three drives of 8 km", () => {
		expect(evaluateScans(code, buildScans([8, 16, 24])).state).toBe("held");
	});
});

describe("a code with a non-continuous monitor", () => {
	it("waits for the monitor at any distance", () => {
		const progress = evaluateScans("P0420", buildScans([100, 200, 300], { monitors: RESET_MONITORS }));

		expect(progress).toMatchObject({ cleanScanCount: 0, requirement: { kind: "monitor", monitor: "catalyst" } });
	});

	it("holds after three scans with the monitor complete", () => {
		expect(evaluateScans("P0420", buildScans([90, 90, 90])).state).toBe("held");
	});

	it("needs driving if the clear did not reset the monitor", () => {
		expect(evaluateScans("P0420", buildScans([0, 0, 0]), buildScanAtDistance(0)).cleanScanCount).toBe(0);
	});
});

describe("the evidence of driving", () => {
	it("is one scan per later calendar day on a car without a distance counter", () => {
		const scans = [buildScanWithoutCounter(1, 23), buildScanWithoutCounter(2, 1), buildScanWithoutCounter(2, 22)];

		const progress = evaluateScans("P0301", scans, buildScanWithoutCounter(1, 9));

		expect(progress).toMatchObject({ cleanScanCount: 1, requirement: { kind: "laterDay" } });
	});

	it("is not a later day when the car has a counter that a scan failed to read", () => {
		expect(evaluateScans("P0301", [buildScanWithoutCounter(2, 9)]).cleanScanCount).toBe(0);
	});

	it("is measured from the read after the clear if the counter was not reset", () => {
		expect(evaluateScans("P0741", buildScans([8420]), buildScanAtDistance(8420)).cleanScanCount).toBe(0);
	});

	it("is a later day when the counter is saturated", () => {
		expect(evaluateScans("P0741", [], buildScanAtDistance(65_535)).requirement).toEqual({ kind: "laterDay" });
	});
});

describe("a partial scan", () => {
	it.each([
		{ scan: { status: "failed" } },
		{ scan: { status: "cancelled" } },
		{ states: { stored: "incomplete" } },
		{ states: { pending: "incomplete" } },
		{ states: { emissionsStatus: "incomplete" } },
	])("is not clean: %j", (options) => {
		expect(evaluateScans("P0301", buildScans([50], options)).cleanScanCount).toBe(0);
	});
});

describe("a reset by another tool", () => {
	it.each([
		["a lower distance", buildScanAtDistance(12, { warmUpCount: 9 })],
		["fewer warm-ups", buildScanAtDistance(90, { warmUpCount: 1 })],
		["a monitor that is incomplete again", buildScanAtDistance(90, { warmUpCount: 9, monitors: RESET_MONITORS })],
	])("restarts the count on %s", (_, scanAfterReset) => {
		const progress = evaluateScans("P0301", [...buildScans([20, 40], { warmUpCount: 4 }), scanAfterReset]);

		expect(progress).toMatchObject({ state: "watching", cleanScanCount: 0, hasRestarted: true });
	});

	it("counts driving from the reset counter", () => {
		expect(evaluateScans("P0301", buildScans([500, 2, 10])).cleanScanCount).toBe(1);
	});
});
