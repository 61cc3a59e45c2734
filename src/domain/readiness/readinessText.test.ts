import { buildVehicle } from "@/test/builders";
import { buildReadinessScan } from "@/test/readinessBuilders";
import { METRIC_UNITS, US_UNITS } from "@/test/unitPreferences";
import { evaluateReadiness } from "./readiness";
import { buildReadinessDocument } from "./readinessDocument";
import { describeReadiness } from "./readinessText";

function describeScan(scanOptions, { units = METRIC_UNITS, vehicle } = {}) {
	return describeReadiness(evaluateReadiness(buildReadinessScan(scanOptions), buildVehicle(vehicle)), units);
}

function buildNotReadyOptions(distanceSinceClearKm) {
	return { incomplete: ["catalyst", "evaporativeSystem"], emissionsStatus: { distanceSinceClearKm } };
}

it.each([
	[0, "About 50–100 mi of mixed driving to go."],
	[50, "About 20–70 mi of mixed driving to go."],
	[75, "Up to 50 mi of mixed driving to go."],
	[159, "Up to 10 mi of mixed driving to go."],
	[160, "Distance alone hasn't been enough: the car needs a warm engine and ten minutes at 50–60 mph."],
	[null, "After a clear, that usually takes 50–100 mi of mixed driving."],
])("estimates the remaining driving at %p km since the clear", (distanceKm, expectedAdvice) => {
	expect(describeScan(buildNotReadyOptions(distanceKm), { units: US_UNITS }).advice).toBe(expectedAdvice);
});

it("estimates the remaining driving in kilometres", () => {
	expect(describeScan(buildNotReadyOptions(50)).advice).toBe("About 30–110 km of mixed driving to go.");
});

it("names the need of a monitor that the rules require, not of one that they allow", () => {
	const scan = { incomplete: ["evaporativeSystem", "egr"] };

	const { advice } = describeScan(scan, { vehicle: { inspectionRules: "california" } });

	expect(advice).toContain("coasting from 80–100 km/h down to 30 km/h");
});

it.each([
	[0, "0 km since cleared"],
	[65_535, "65,535 km or more since cleared"],
	[null, "Distance since cleared not reported"],
])("describes a distance of %p km since the clear", (distanceSinceClearKm, expectedText) => {
	expect(describeScan({ emissionsStatus: { distanceSinceClearKm } }).distanceSinceClear).toBe(expectedText);
});

it("warns that a pending code puts a pass at risk", () => {
	expect(describeScan({ pending: ["P0171"] })).toMatchObject({
		title: "Would pass",
		advice: "The car has a code that could turn the light on before the test.",
	});
});

it("mentions California's exemption for a permanent code", () => {
	const { advice } = describeScan(
		{ permanent: ["P0420"] },
		{ units: US_UNITS, vehicle: { inspectionRules: "california" } },
	);

	expect(advice).toContain("after 15 warm-ups and 200 mi");
});

it("says that many EU countries measure the exhaust instead", () => {
	expect(describeScan({}, { vehicle: { region: "eu" } }).rules.summary).toContain("measure the exhaust instead");
});

it("lists no monitor from a partial read", () => {
	expect(describeScan({ states: { emissionsStatus: "incomplete" } })).toMatchObject({ monitors: [], progress: null });
});

it("exports the verdict and every monitor as text", () => {
	const vehicle = buildVehicle();
	const readiness = evaluateReadiness(buildReadinessScan(buildNotReadyOptions(50)), vehicle);

	const { text } = buildReadinessDocument(readiness, vehicle, US_UNITS, []);

	expect(text).toContain(`RESULT
Not ready
One more check has to finish.
About 20–70 mi of mixed driving to go.
Warning light off
31 mi since cleared

3 OF 5 CHECKS COMPLETE
Catalytic converter: Incomplete. Needs a warm engine and ten minutes at 50–60 mph.
Fuel vapour system: Incomplete. Needs a cold start with the tank between ¼ and ¾ full.
Oxygen sensors: Complete
Oxygen sensor heaters: Complete
Exhaust recirculation: Complete
Heated catalyst: Not supported
Secondary air: Not supported
A/C refrigerant: Not supported`);
});
