import type { Recording, RecordingChunk } from "@/domain/recording/recording";
import { createPyramidBuilder, type SeriesPyramid } from "@/domain/recording/seriesPyramid";
import { waitForMs } from "@/lib/abort";
import { findSensor, type Sensor } from "@/obd/j1979/sensorTable";
import type { Storage } from "@/storage/storage";

/** How long loading runs before it yields the JavaScript thread. */
const LOAD_SLICE_MS = 24;

export interface RecordedSensor extends Sensor {
	pyramid: SeriesPyramid;
}

interface LoadOptions {
	signal: AbortSignal;
	/** `progress` is from 0 to 1. */
	onProgress(progress: number): void;
}

export function streamRecordingChunks(storage: Storage, { vehicleId, id }: Recording): Iterable<RecordingChunk> {
	return storage.recordingChunks.stream(vehicleId, id);
}

export function deleteRecording(storage: Storage, recording: Recording): void {
	// The chunks go first, so that an interrupted deletion leaves none without its recording.
	storage.recordingChunks.removeByOwner(recording.vehicleId, recording.id);
	storage.recordings.remove(recording);
}

/** Returns the sensors that have samples. Rejects with `AbortError` when `signal` aborts. */
export async function loadRecordedSensors(
	storage: Storage,
	recording: Recording,
	{ signal, onProgress }: LoadOptions,
): Promise<RecordedSensor[]> {
	const builderByPid = new Map(recording.sensors.map(({ pid }) => [pid, createPyramidBuilder()]));
	let sliceStartMs = performance.now();
	for (const { series } of streamRecordingChunks(storage, recording)) {
		for (const sensorSamples of series) builderByPid.get(sensorSamples.pid)?.addSamples(sensorSamples);
		if (performance.now() - sliceStartMs < LOAD_SLICE_MS) continue;
		onProgress((series[0]?.timesMs[0] ?? 0) / Math.max(1, recording.durationMs));
		await waitForMs(0, signal);
		sliceStartMs = performance.now();
	}

	return [...builderByPid].flatMap(([pid, builder]) => {
		const sensor = findSensor(pid);
		const pyramid = builder.buildPyramid();
		return sensor && pyramid.samples.timesMs.length > 0 ? { ...sensor, pyramid } : [];
	});
}
