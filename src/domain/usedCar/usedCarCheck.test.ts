import { SPARK_MONITORS } from "@/domain/readiness/monitorStatus";
import { buildReadinessScan } from "@/test/readinessBuilders";
import { evaluateUsedCar } from "./usedCarCheck";

function evaluateScan(scanOptions) {
	return evaluateUsedCar(buildReadinessScan(scanOptions));
}

it.each([
	["nothingFound", "every record is normal", {}],
	[
		"nothingFound",
		"both counters are at their limits",
		{ emissionsStatus: { distanceSinceClearKm: 322, warmUpsSinceClear: 15 } },
	],
	["recentClear", "the distance is 0 km", { emissionsStatus: { distanceSinceClearKm: 0 } }],
	["recentClear", "the distance is 321 km", { emissionsStatus: { distanceSinceClearKm: 321 } }],
	["recentClear", "there were 14 warm-ups", { emissionsStatus: { warmUpsSinceClear: 14 } }],
	[
		"clearedFault",
		"a permanent code follows a recent clear",
		{ permanent: ["P0420"], emissionsStatus: { warmUpsSinceClear: 1 } },
	],
	["earlierFault", "a permanent code follows an old clear", { permanent: ["P0420"] }],
	["earlierFault", "the light is off but was driven with", { emissionsStatus: { distanceWithMilOnKm: 40 } }],
	["incompleteMonitors", "a monitor is incomplete long after a clear", { incomplete: ["catalyst"] }],
	["fault", "the light is on", { milOn: true }],
	["fault", "a code is stored", { stored: ["P0420"] }],
	["fault", "a code is pending", { pending: ["P0171"] }],
	["fault", "a failed scan found a code", { stored: ["P0420"], status: "failed" }],
	["inconclusive", "the scan failed", { status: "failed" }],
])("is %s when %s", (expectedVerdict, _, scan) => {
	expect(evaluateScan(scan).verdict).toBe(expectedVerdict);
});

it.each([
	["warningLight", { states: { emissionsStatus: "incomplete" } }],
	["storedCodes", { states: { stored: "incomplete" } }],
	["pendingCodes", { states: { pending: "notRead" } }],
	["permanentCodes", { states: { permanent: "unsupported" } }],
	["distanceSinceClear", { emissionsStatus: { distanceSinceClearKm: null } }],
	["warmUpsSinceClear", { emissionsStatus: { warmUpsSinceClear: null } }],
	["monitors", { unsupported: SPARK_MONITORS }],
	["distanceWithLightOn", { emissionsStatus: { distanceWithMilOnKm: null } }],
])("is inconclusive when %s is not reported", (kind, scan) => {
	expect(evaluateScan(scan)).toMatchObject({ verdict: "inconclusive", findings: { [kind]: "notReported" } });
});

it("keeps a recent clear as a concern beside a fault", () => {
	const { concerns } = evaluateScan({ pending: ["P0171"], emissionsStatus: { distanceSinceClearKm: 12 } });

	expect(concerns).toEqual(["fault", "recentClear"]);
});

it("does not attribute the records of a current fault to an earlier one", () => {
	const scan = { milOn: true, stored: ["P0301"], permanent: ["P0301"], emissionsStatus: { distanceWithMilOnKm: 37 } };

	expect(evaluateScan(scan).concerns).toEqual(["fault"]);
});
