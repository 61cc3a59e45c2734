import { appendSample, cropSeries, findValueAt, getExtentInRange } from "./series";

const SERIES = { timesMs: [1000, 2000, 3000, 4000, 5000], values: [10, 20, Number.NaN, 40, 50] };

describe("appendSample", () => {
	it.each([
		["joins samples 4 s apart", 4000, 2, [1, 2]],
		["starts a gap after a longer interval", 4001, 2, [1, Number.NaN, 2]],
		["starts a gap at a missing value", 100, null, [1, Number.NaN]],
	])("%s", (_, timeMs, value, expectedValues) => {
		const series = { timesMs: [0], values: [1] };

		appendSample(series, timeMs, value);

		expect(series.values).toEqual(expectedValues);
	});
});

describe("findValueAt", () => {
	it.each([
		["before the first sample", 999, null],
		["at a sample", 2000, 20],
		["between samples", 1999, 10],
		["in a gap", 3500, null],
		["long after the last sample", 9001, null],
	])("reads a time %s", (_, timeMs, expectedValue) => {
		expect(findValueAt(SERIES, timeMs)).toBe(expectedValue);
	});
});

it("crops a series to one sample beyond each end of the range", () => {
	expect(cropSeries(SERIES, { startMs: 2500, endMs: 3500 }).timesMs).toEqual([2000, 3000, 4000]);
});

it("takes the extent of a range from the values inside it", () => {
	expect(getExtentInRange(SERIES, { startMs: 2000, endMs: 4999 })).toEqual({ min: 20, max: 40 });
});
