import type { TimeRange } from "./timeRange";

/** A value older than this is stale, and samples further apart than this are not joined by a line. */
export const MAX_SAMPLE_INTERVAL_MS = 4000;

/** One sensor's samples in ascending time order, as parallel arrays. A NaN value is the start of a gap. */
export interface Series {
	timesMs: number[];
	values: number[];
}

export interface Extent {
	min: number;
	max: number;
}

export function createSeries(): Series {
	return { timesMs: [], values: [] };
}

/** Mutates `series`. A null `value` starts a gap, as does an interval above `MAX_SAMPLE_INTERVAL_MS`. */
export function appendSample({ timesMs, values }: Series, timeMs: number, value: number | null): void {
	const previousTimeMs = timesMs.at(-1) ?? timeMs;
	if (timeMs - previousTimeMs > MAX_SAMPLE_INTERVAL_MS) {
		timesMs.push(previousTimeMs + 1);
		values.push(Number.NaN);
	}
	timesMs.push(timeMs);
	values.push(value ?? Number.NaN);
}

/** Returns the index of the last sample at or before `timeMs`, or -1. */
export function findSampleIndex({ timesMs }: Series, timeMs: number): number {
	let lowIndex = 0;
	let highIndex = timesMs.length;
	while (lowIndex < highIndex) {
		const middleIndex = (lowIndex + highIndex) >>> 1;
		if ((timesMs[middleIndex] ?? 0) <= timeMs) lowIndex = middleIndex + 1;
		else highIndex = middleIndex;
	}
	return lowIndex - 1;
}

/** Returns the value that was current at `timeMs`, or null in a gap. */
export function findValueAt(series: Series, timeMs: number): number | null {
	const index = findSampleIndex(series, timeMs);
	const value = series.values[index] ?? Number.NaN;
	const ageMs = timeMs - (series.timesMs[index] ?? 0);
	return Number.isNaN(value) || ageMs > MAX_SAMPLE_INTERVAL_MS ? null : value;
}

export function sliceSeries({ timesMs, values }: Series, startIndex: number, endIndex?: number): Series {
	return { timesMs: timesMs.slice(startIndex, endIndex), values: values.slice(startIndex, endIndex) };
}

/** Returns the samples in `range` and one beyond each end, so that a line reaches the edges of its chart. */
export function cropSeries(series: Series, { startMs, endMs }: TimeRange): Series {
	return sliceSeries(series, Math.max(0, findSampleIndex(series, startMs)), findSampleIndex(series, endMs) + 2);
}

/** Ignores gaps. Returns null when no value remains. */
export function getExtent(values: number[]): Extent | null {
	let min = Number.POSITIVE_INFINITY;
	let max = Number.NEGATIVE_INFINITY;
	for (const value of values) {
		if (value < min) min = value;
		if (value > max) max = value;
	}
	return min <= max ? { min, max } : null;
}

export function getExtentInRange(series: Series, { startMs, endMs }: TimeRange): Extent | null {
	const startIndex = findSampleIndex(series, Math.ceil(startMs) - 1) + 1;
	return getExtent(series.values.slice(startIndex, findSampleIndex(series, endMs) + 1));
}
