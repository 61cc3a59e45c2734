import { createSeries, type Series } from "./series";

/**
 * Keeps the minimum, the maximum and the last gap of each `bucketMs`, so a one-sample spike stays visible. Buckets are
 * aligned to time 0, which stops the line from changing shape as it scrolls.
 */
export function downsampleSeries({ timesMs, values }: Series, bucketMs: number): Series {
	const result = createSeries();
	let startIndex = 0;
	while (startIndex < timesMs.length) {
		const bucketEndMs = (Math.floor((timesMs[startIndex] ?? 0) / bucketMs) + 1) * bucketMs;
		let endIndex = startIndex + 1;
		while ((timesMs[endIndex] ?? bucketEndMs) < bucketEndMs) endIndex += 1;

		for (const index of selectBucketIndexes(values, startIndex, endIndex)) {
			result.timesMs.push(timesMs[index] ?? 0);
			result.values.push(values[index] ?? Number.NaN);
		}
		startIndex = endIndex;
	}
	return result;
}

/** Returns ascending indexes. The final sample is always selected, because the line must end on the latest value. */
function selectBucketIndexes(values: number[], startIndex: number, endIndex: number): number[] {
	let minIndex = -1;
	let maxIndex = -1;
	let gapIndex = -1;
	for (let index = startIndex; index < endIndex; index += 1) {
		const value = values[index] ?? Number.NaN;
		if (Number.isNaN(value)) {
			gapIndex = index;
			continue;
		}
		if (minIndex < 0 || value < (values[minIndex] ?? value)) minIndex = index;
		if (maxIndex < 0 || value >= (values[maxIndex] ?? value)) maxIndex = index;
	}

	const indexes: number[] = [];
	for (let index = startIndex; index < endIndex; index += 1) {
		if (index === minIndex || index === maxIndex || index === gapIndex || index === values.length - 1) {
			indexes.push(index);
		}
	}
	return indexes;
}
