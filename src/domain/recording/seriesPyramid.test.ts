import { cropSeries, getExtentInRange } from "@/domain/liveData/series";
import { createPyramidBuilder, selectLevel } from "./seriesPyramid";

const HOUR_MS = 3_600_000;
const SPIKE_TIME_MS = HOUR_MS / 2;
const SPANS_MS = [2000, 79_000, 600_000, HOUR_MS];

/** One hour at 40 samples a second, all 800 but for one spike. */
function buildPyramid() {
	const builder = createPyramidBuilder();
	for (let startMs = 0; startMs < HOUR_MS; startMs += 4000) {
		const timesMs = Array.from({ length: 160 }, (_, index) => startMs + index * 25);
		builder.addSamples({ pid: "0C", timesMs, values: timesMs.map((timeMs) => (timeMs === SPIKE_TIME_MS ? 0 : 800)) });
	}
	return builder.buildPyramid();
}

function getRangeAroundSpike(spanMs) {
	return { startMs: SPIKE_TIME_MS - spanMs / 2, endMs: SPIKE_TIME_MS + spanMs / 2 };
}

const pyramid = buildPyramid();

it.each(SPANS_MS)("shows a one-sample spike in a range of %d ms", (spanMs) => {
	const range = getRangeAroundSpike(spanMs);

	expect(getExtentInRange(selectLevel(pyramid, range), range)).toEqual({ min: 0, max: 800 });
});

it.each(SPANS_MS)("needs fewer than 4,000 points for a range of %d ms", (spanMs) => {
	const range = getRangeAroundSpike(spanMs);

	expect(cropSeries(selectLevel(pyramid, range), range).values.length).toBeLessThan(4000);
});
