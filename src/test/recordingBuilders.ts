import { randomUUID } from "node:crypto";

const CHUNK_DURATION_MS = 4000;

export function buildRecording(overrides = {}) {
	return {
		id: randomUUID(),
		vehicleId: randomUUID(),
		startedAt: new Date().toISOString(),
		status: "complete",
		durationMs: 60_000,
		sensors: [
			{ pid: "0C", unit: "rpm" },
			{ pid: "05", unit: "celsius" },
		],
		markerTimesMs: [],
		...overrides,
	};
}

/** `series` is a list of `{ pid, timesMs, values }`. */
export function buildRecordingChunk(recording, series, index = 0) {
	return { vehicleId: recording.vehicleId, recordingId: recording.id, index, series };
}

function getIdleValue(pid) {
	return pid === "0C" ? 800 : 90;
}

/** Saves `recording` with a sample of each sensor, `getValue(pid, timeMs)`, every `intervalMs`. */
export function seedRecording(storage, recording, { getValue = getIdleValue, intervalMs = 100 } = {}) {
	storage.recordings.save(recording);
	for (let startMs = 0; startMs < recording.durationMs; startMs += CHUNK_DURATION_MS) {
		const sampleCount = Math.min(CHUNK_DURATION_MS, recording.durationMs - startMs) / intervalMs;
		const timesMs = Array.from({ length: sampleCount }, (_, index) => startMs + index * intervalMs);
		const series = recording.sensors.map(({ pid }) => ({
			pid,
			timesMs,
			values: timesMs.map((timeMs) => getValue(pid, timeMs)),
		}));
		storage.recordingChunks.save(buildRecordingChunk(recording, series, startMs / CHUNK_DURATION_MS));
	}
	return recording;
}
