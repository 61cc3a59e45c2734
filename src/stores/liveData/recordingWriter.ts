import type { Recording, SensorSamples } from "@/domain/recording/recording";
import type { VehicleEvent } from "@/domain/scan/scan";
import type { SensorSample } from "@/obd/j1979/sensorPolling";
import { findSensor } from "@/obd/j1979/sensorTable";
import type { Storage } from "@/storage/storage";

/** Rounds to four decimal places, one more than is displayed or exported. */
const VALUE_PRECISION = 10_000;

/** Buffers the samples of one recording between saves. */
export interface RecordingWriter {
	addSamples(samples: SensorSample[]): void;
	addMarker(timestampMs: number): void;
	/** Saves the buffered samples as a chunk, then the recording. Returns null when a write fails. */
	saveRecording(status: Recording["status"], timestampMs: number): Recording | null;
}

/** `initialPids` sets the order of the sensors. A sensor that is selected later is added after them. */
export function createRecordingWriter(storage: Storage, event: VehicleEvent, initialPids: string[]): RecordingWriter {
	const recordedPids = new Set(initialPids);
	const bufferByPid = new Map<string, SensorSamples>();
	const markerTimesMs: number[] = [];
	let chunkIndex = 0;
	let elapsedMs = 0;
	let previousTimestampMs = Date.parse(event.startedAt);

	/** Elapsed time never decreases, even when the phone's clock is set back. */
	function advanceClock(timestampMs: number): number {
		elapsedMs += Math.max(0, timestampMs - previousTimestampMs);
		previousTimestampMs = timestampMs;
		return elapsedMs;
	}

	function saveChunk(): boolean {
		const series = [...bufferByPid.values()];
		if (series.length === 0) return true;
		const chunk = { vehicleId: event.vehicleId, recordingId: event.id, index: chunkIndex, series };
		bufferByPid.clear();
		chunkIndex += 1;
		return storage.recordingChunks.save(chunk);
	}

	return {
		addSamples: (samples) => {
			for (const { pid, timestampMs, value } of samples) {
				const buffer = bufferByPid.get(pid) ?? { pid, timesMs: [], values: [] };
				buffer.timesMs.push(advanceClock(timestampMs));
				buffer.values.push(value === null ? null : Math.round(value * VALUE_PRECISION) / VALUE_PRECISION);
				bufferByPid.set(pid, buffer);
				recordedPids.add(pid);
			}
		},
		addMarker: (timestampMs) => {
			markerTimesMs.push(advanceClock(timestampMs));
		},
		saveRecording: (status, timestampMs) => {
			const recording: Recording = {
				...event,
				status,
				durationMs: advanceClock(timestampMs),
				sensors: [...recordedPids].flatMap((pid) => findSensor(pid) ?? []).map(({ pid, unit }) => ({ pid, unit })),
				markerTimesMs: [...markerTimesMs],
			};
			return saveChunk() && storage.recordings.save(recording) ? recording : null;
		},
	};
}
