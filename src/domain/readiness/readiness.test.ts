import { buildMonitorStatus, buildVehicle } from "@/test/builders";
import { buildReadinessScan } from "@/test/readinessBuilders";
import { CONTINUOUS_MONITORS, SPARK_MONITORS } from "./monitorStatus";
import { evaluateCurrentReadiness, evaluateReadiness } from "./readiness";

function getVerdict(scanOptions, vehicleOverrides) {
	return evaluateReadiness(buildReadinessScan(scanOptions), buildVehicle(vehicleOverrides)).verdict;
}

function selectRules(ruleSet) {
	return ruleSet === "eu" ? { region: "eu" } : { region: "other", inspectionRules: ruleSet };
}

describe.each(["eu", "general", "usFederal", "california"])("under %s rules", (ruleSet) => {
	const rules = selectRules(ruleSet);

	it("passes with every monitor complete", () => {
		expect(getVerdict({}, rules)).toEqual({ kind: "pass", reason: "allComplete" });
	});

	it("fails with the light on and every monitor complete", () => {
		expect(getVerdict({ milOn: true }, rules)).toEqual({ kind: "fail", reason: "warningLightOn" });
	});

	it("does not count continuous monitors", () => {
		expect(getVerdict({ incomplete: CONTINUOUS_MONITORS }, rules).kind).toBe("pass");
	});
});

describe("allowances", () => {
	it.each([
		["eu", 2016, ["evaporativeSystem"], "notReady"],
		["general", 2016, ["catalyst"], "pass"],
		["general", 1998, ["catalyst", "egr"], "notReady"],
		["usFederal", 2000, ["catalyst", "egr"], "pass"],
		["usFederal", 2000, ["catalyst", "egr", "oxygenSensor"], "notReady"],
		["usFederal", 2001, ["catalyst"], "pass"],
		["usFederal", 2001, ["catalyst", "egr"], "notReady"],
		["california", 1999, ["catalyst"], "likelyPass"],
		["california", 1999, ["catalyst", "evaporativeSystem"], "notReady"],
		["california", 2000, ["catalyst"], "notReady"],
		["california", 2000, ["evaporativeSystem"], "likelyPass"],
	])("%s, %d petrol car, %j incomplete: %s", (ruleSet, year, incomplete, expectedKind) => {
		expect(getVerdict({ incomplete }, { ...selectRules(ruleSet), year }).kind).toBe(expectedKind);
	});

	it.each([
		["eu", 2016, ["particulateFilter"], "notReady"],
		["usFederal", 2016, ["noxAftertreatment"], "pass"],
		["california", 2006, ["particulateFilter"], "notReady"],
		["california", 2007, ["particulateFilter", "nmhcCatalyst"], "likelyPass"],
		["california", 2007, ["noxAftertreatment"], "notReady"],
	])("%s, %d diesel, %j incomplete: %s", (ruleSet, year, incomplete, expectedKind) => {
		const vehicle = { ...selectRules(ruleSet), year, fuel: "diesel" };

		expect(getVerdict({ ignitionType: "compression", incomplete }, vehicle).kind).toBe(expectedKind);
	});

	it.each([
		["eu", 3],
		["general", 2],
		["usFederal", 1],
		["california", 3],
	])("counts the monitors that %s rules still require as %d", (ruleSet, expectedCount) => {
		const incomplete = ["catalyst", "oxygenSensor", "egr"];

		expect(getVerdict({ incomplete }, { ...selectRules(ruleSet), year: 2000 }).requiredCount).toBe(expectedCount);
	});
});

describe("California's permanent codes", () => {
	const california = { inspectionRules: "california", year: 2010 };
	const recentlyCleared = { permanent: ["P0420"], emissionsStatus: { warmUpsSinceClear: 3, distanceSinceClearKm: 90 } };

	it("fails a 2010 car with the light off", () => {
		expect(getVerdict(recentlyCleared, california)).toEqual({ kind: "fail", reason: "permanentCode" });
	});

	it.each([
		["on a 2009 car", { ...california, year: 2009 }],
		["under federal rules", { inspectionRules: "usFederal" }],
		["in region EU", { ...california, region: "eu" }],
	])("ignores them %s", (_, vehicle) => {
		expect(getVerdict(recentlyCleared, vehicle).kind).toBe("pass");
	});

	it("fails however far the car has been driven since the clear", () => {
		const scan = { permanent: ["P0420"], emissionsStatus: { warmUpsSinceClear: 60, distanceSinceClearKm: 1200 } };

		expect(getVerdict(scan, california).kind).toBe("fail");
	});

	it.each(["notRead", "incomplete"])("is unknown when the list is %s", (permanent) => {
		expect(getVerdict({ states: { permanent } }, california)).toEqual({
			kind: "unknown",
			reason: "permanentCodesUnread",
		});
	});

	it("passes a car that keeps none", () => {
		expect(getVerdict({ states: { permanent: "unsupported" } }, california).kind).toBe("pass");
	});
});

describe("missing data", () => {
	const withoutEgr = buildMonitorStatus({ monitors: { egr: undefined } });

	it.each([
		["an ECU did not answer", { states: { emissionsStatus: "incomplete" } }, "statusUnread"],
		["no ECU answered", { emissionsStatus: { monitorStatus: null } }, "statusUnread"],
		["a monitor is absent from the record", { emissionsStatus: { monitorStatus: withoutEgr } }, "statusUnread"],
		["no monitor is supported", { unsupported: SPARK_MONITORS }, "noSupportedMonitors"],
		["the scan failed", { status: "failed" }, "scanInterrupted"],
		["the scan was cancelled", { status: "cancelled" }, "scanInterrupted"],
	])("is unknown when %s", (_, scan, reason) => {
		expect(getVerdict(scan)).toEqual({ kind: "unknown", reason });
	});

	it("still fails when a partial scan found the light on", () => {
		expect(getVerdict({ milOn: true, status: "failed", states: { emissionsStatus: "incomplete" } }).kind).toBe("fail");
	});
});

it("does not apply to an electric car", () => {
	expect(getVerdict({}, { fuel: "electric" }).kind).toBe("notApplicable");
});

describe("a car saved as petrol that reports compression ignition", () => {
	const vehicle = buildVehicle({ fuel: "petrol", inspectionRules: "california" });
	const scan = buildReadinessScan({ ignitionType: "compression" });

	it("has the diesel monitors", () => {
		expect(evaluateReadiness(scan, vehicle).monitors.complete).toHaveLength(6);
	});

	it("has the diesel allowance", () => {
		expect(evaluateReadiness(scan, vehicle).allowance).toBe("regenerationOnly");
	});
});

it.each([
	["after the scan", "2027-01-08T10:01:00.000Z", "clearedSinceScan"],
	["before the scan", "2027-01-08T09:59:00.000Z", "allComplete"],
])("evaluates the current state with a clear %s", (_, clearedAt, expectedReason) => {
	const scan = { ...buildReadinessScan(), startedAt: "2027-01-08T10:00:00.000Z" };

	const { verdict } = evaluateCurrentReadiness(scan, buildVehicle(), { startedAt: clearedAt });

	expect(verdict.reason).toBe(expectedReason);
});
