import fc from "fast-check";
import { downsampleSeries } from "./downsampling";
import { appendSample, cropSeries, findValueAt, getExtent, getExtentInRange } from "./series";

const SERIES = { timesMs: [1000, 2000, 3000, 4000, 5000], values: [10, 20, Number.NaN, 40, 50] };

function buildSeries(values, intervalMs = 10) {
	return { timesMs: values.map((_, index) => index * intervalMs), values };
}

describe("appendSample", () => {
	it.each([
		["joins samples 4 s apart", 4000, 2, [1, 2]],
		["starts a gap after a longer interval", 4001, 2, [1, Number.NaN, 2]],
		["starts a gap at a missing value", 100, null, [1, Number.NaN]],
	])("%s", (_, timeMs, value, expectedValues) => {
		const series = buildSeries([1]);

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

describe("downsampleSeries", () => {
	it("keeps the minimum and maximum of any series", () => {
		const property = fc.property(
			fc.array(fc.integer(), { size: "medium" }),
			fc.integer({ min: 1, max: 500 }),
			(values, bucketMs) => {
				expect(getExtent(downsampleSeries(buildSeries(values), bucketMs).values)).toEqual(getExtent(values));
			},
		);

		fc.assert(property, { seed: 1 });
	});

	it("keeps each bucket's extremes in time order, and the final sample", () => {
		const series = buildSeries([5, 9, 1, 5, 5, 2, 8, 6]);

		expect(downsampleSeries(series, 40)).toEqual({ timesMs: [10, 20, 50, 60, 70], values: [9, 1, 2, 8, 6] });
	});

	it("keeps a gap that is shorter than a bucket", () => {
		expect(downsampleSeries(buildSeries([1, 2, Number.NaN, 3, 4]), 1000).values).toEqual([1, Number.NaN, 4]);
	});
});
