import { diagnoseScan } from "@/domain/codes/diagnosis";
import { buildCodeInfo, buildVehicle } from "@/test/builders";
import { buildReadinessScan } from "@/test/readinessBuilders";
import { US_UNITS } from "@/test/unitPreferences";
import { evaluateUsedCar } from "./usedCarCheck";
import { buildUsedCarDocument } from "./usedCarDocument";
import { describeUsedCar } from "./usedCarText";

function describeScan(scanOptions) {
	return describeUsedCar(evaluateUsedCar(buildReadinessScan(scanOptions)), US_UNITS);
}

function exportScan(scanOptions) {
	const vehicle = buildVehicle();
	const catalog = { findCode: (code) => buildCodeInfo({ code, title: "Engine running lean" }) };
	return buildUsedCarDocument(diagnoseScan(buildReadinessScan(scanOptions), catalog, vehicle), vehicle, US_UNITS).text;
}

it("states the signs of a recent clear in the user's units", () => {
	const scan = { incomplete: ["catalyst"], emissionsStatus: { distanceSinceClearKm: 50, warmUpsSinceClear: 2 } };

	expect(describeScan(scan).findings.flagged).toMatchObject([
		{ label: "Distance since cleared", value: "31 mi", meaning: expect.stringContaining("200 mi") },
		{ label: "Warm-ups since cleared", value: "2" },
		{ label: "Checks complete", value: "4 of 5" },
	]);
});

it("gives a battery change as an innocent explanation for a recent clear", () => {
	const { innocentExplanations } = describeScan({ emissionsStatus: { distanceSinceClearKm: 50 } });

	expect(innocentExplanations).toEqual([expect.stringContaining("battery")]);
});

it("does not describe an unread list as empty", () => {
	const { findings } = describeScan({ states: { pending: "incomplete" } });

	expect(findings.notReported).toMatchObject([{ label: "Pending codes", value: "Not reported" }]);
});

it("marks a saturated warm-up counter as a lower bound", () => {
	const { findings } = describeScan({ emissionsStatus: { warmUpsSinceClear: 255 } });

	expect(findings.normal).toContainEqual(expect.objectContaining({ value: "255 or more" }));
});

it("exports each code with its title and lists", () => {
	expect(exportScan({ pending: ["P0171"], permanent: ["P0171"] })).toContain(
		"P0171 · Engine running lean · Pending, Permanent",
	);
});

it("exports what the car did not report", () => {
	expect(exportScan({ states: { permanent: "unsupported" } })).toContain("Permanent codes: Not reported");
});
