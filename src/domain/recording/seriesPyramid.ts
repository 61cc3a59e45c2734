import { downsampleSeries } from "@/domain/liveData/downsampling";
import { appendSample, createSeries, type Series, sliceSeries } from "@/domain/liveData/series";
import { getSpanMs, type TimeRange } from "@/domain/liveData/timeRange";
import type { SensorSamples } from "./recording";

const LEVEL_BUCKETS_MS = [250, 1000, 4000, 16_000, 64_000];
/** A level is detailed enough for a range when it has this many buckets in it: one for each point of a phone's width. */
const MIN_BUCKET_COUNT = 320;
/** Bounds the duration of one `updateLevels` call. */
const MAX_PENDING_SAMPLE_COUNT = 4000;

/** One sensor's samples at several resolutions, so that the cost of drawing does not grow with the range. */
export interface SeriesPyramid {
	samples: Series;
	/** From the finest to the coarsest. */
	levels: { bucketMs: number; series: Series }[];
}

interface PyramidBuilder {
	addSamples(sensorSamples: SensorSamples): void;
	buildPyramid(): SeriesPyramid;
}

export function createPyramidBuilder(): PyramidBuilder {
	const samples = createSeries();
	const levels = LEVEL_BUCKETS_MS.map((bucketMs) => ({ bucketMs, series: createSeries() }));
	let downsampledCount = 0;

	function updateLevels(): void {
		let source = sliceSeries(samples, downsampledCount);
		for (const { bucketMs, series } of levels) {
			source = downsampleSeries(source, bucketMs);
			series.timesMs.push(...source.timesMs);
			series.values.push(...source.values);
		}
		downsampledCount = samples.timesMs.length;
	}

	return {
		addSamples: ({ timesMs, values }) => {
			timesMs.forEach((timeMs, index) => {
				appendSample(samples, timeMs, values[index] ?? null);
			});
			if (samples.timesMs.length - downsampledCount >= MAX_PENDING_SAMPLE_COUNT) updateLevels();
		},
		buildPyramid: () => {
			updateLevels();
			return { samples, levels };
		},
	};
}

/** Returns the coarsest series that still shows every detail of `range`. */
export function selectLevel({ samples, levels }: SeriesPyramid, range: TimeRange): Series {
	const maxBucketMs = getSpanMs(range) / MIN_BUCKET_COUNT;
	return levels.findLast(({ bucketMs }) => bucketMs <= maxBucketMs)?.series ?? samples;
}
