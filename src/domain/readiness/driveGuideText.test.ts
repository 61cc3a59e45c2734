import { METRIC_UNITS, US_UNITS } from "@/test/unitPreferences";
import { buildDriveChecklist } from "./driveChecklist";
import { DRIVE_GUIDES } from "./driveGuide";
import { describeDriveSteps, describeMonitorNeed } from "./driveGuideText";

function serializeAllGuides(units) {
	const guides = Object.keys(DRIVE_GUIDES).map((monitor) => [
		describeMonitorNeed(monitor, units),
		describeDriveSteps(monitor, units),
		buildDriveChecklist(monitor, null, units),
	]);
	return JSON.stringify(guides);
}

it.each([
	[METRIC_UNITS, ["km", "km/h", "°C"]],
	[US_UNITS, ["mi", "mph", "°F"]],
])("writes every guide in the units of %j only", (units, expectedSymbols) => {
	const symbols = serializeAllGuides(units).match(/\b(km\/h|km|kilometres|mph|miles|mi)\b|°[CF]/g);

	expect(new Set(symbols)).toEqual(new Set(expectedSymbols));
});

it("leaves no placeholder or translation key in any guide", () => {
	expect(serializeAllGuides(METRIC_UNITS)).not.toMatch(/{{|readiness\./);
});

it("rounds converted speeds to values that a driver can hold", () => {
	const titles = describeDriveSteps("egr", US_UNITS).map(({ title }) => title);

	expect(titles).toEqual(["Warm the engine", "Hold 50–60 mph for ten minutes", "Coast down to 20 mph"]);
});
