import { getScaling, scaleRawValue } from "./scalings";

it.each([
	["0A", 0xffff, 7995.27, "millivolts"],
	["0C", 1200, 12, "volts"],
	["0D", 0x8000, 128, "milliamperes"],
	["11", 25, 2.5, "seconds"],
	["16", 0, -40, "celsius"],
	["30", 0x8000, 50, "percent"],
	["39", 0x8000, 0, "percent"],
	["81", 0xffff, -1, "count"],
	["8A", 0x7fff, 3997.574, "millivolts"],
	["96", 0xfe70, -40, "celsius"],
	["FE", 0x8000, -8192, "pascals"],
])("scales ID %s with raw value %d to %d %s", (scalingId, rawValue, expectedValue, expectedUnit) => {
	expect(scaleRawValue(rawValue, scalingId)).toBeCloseTo(expectedValue);
	expect(getScaling(scalingId).unit).toBe(expectedUnit);
});

it.each([
	["7E", 65_535],
	["C0", -1],
])("keeps the raw value of the unknown ID %s, signed by its range", (scalingId, expectedValue) => {
	expect(scaleRawValue(0xffff, scalingId)).toBe(expectedValue);
});
