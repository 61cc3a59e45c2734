import { sensors } from "@/i18n/en/sensors";
import { formatSensorValue, getShortSensorName, matchesSensorQuery } from "./sensorText";

const TILE_LINE_LENGTH = 18;
const IMPERIAL = { distanceUnit: "miles", temperatureUnit: "fahrenheit" };

it.each([
	[14.84, { pid: "07", unit: "percent", decimals: 1 }, "+14.8"],
	[0, { pid: "07", unit: "percent", decimals: 1 }, "0.0"],
	[41.2, { pid: "04", unit: "percent", decimals: 0 }, "41"],
	[90, { pid: "05", unit: "celsius", decimals: 0 }, "194"],
])("formats %d of %j as %s", (value, sensor, expectedText) => {
	expect(formatSensorValue(value, sensor, IMPERIAL)).toBe(expectedText);
});

it.each([
	["07", "  LONG term  ", true],
	["14", "o2", true],
	["0C", "rpm", true],
	["14", "", true],
	["06", "abbreviation", false],
	["06", "long trim", false],
])("matches sensor %s against %j: %s", (pid, query, isMatch) => {
	expect(matchesSensorQuery(pid, query)).toBe(isMatch);
});

it("fits every short name on one line of a tile", () => {
	const shortNames = Object.keys(sensors).map(getShortSensorName);

	expect(shortNames.filter(({ length }) => length > TILE_LINE_LENGTH)).toEqual([]);
});
