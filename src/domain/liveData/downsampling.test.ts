import fc from "fast-check";
import { downsampleSeries } from "./downsampling";
import { getExtent } from "./series";

const SAMPLE_INTERVAL_MS = 10;

function buildSeries(values) {
	return { timesMs: values.map((_, index) => index * SAMPLE_INTERVAL_MS), values };
}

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
