import { formatNumber, formatQuantity } from "./quantity";

const METRIC = { distanceUnit: "kilometres", temperatureUnit: "celsius" };
const IMPERIAL = { distanceUnit: "miles", temperatureUnit: "fahrenheit" };

it.each([
	["2,840 rpm", 2840, "rpm", METRIC],
	["90 °C", 90, "celsius", METRIC],
	["194 °F", 90, "celsius", IMPERIAL],
	["31 mi", 50, "kilometres", IMPERIAL],
	["62 mph", 100, "kilometresPerHour", IMPERIAL],
	["3", 3, "count", METRIC],
])("formats %s from %d %s", (expectedText, value, unit, preferences) => {
	expect(formatQuantity({ value, unit }, preferences)).toBe(expectedText);
});

it("formats a small negative number without a minus sign", () => {
	expect(formatNumber(-0.04, 1)).toBe("0.0");
});
