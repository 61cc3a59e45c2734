import { createStore, type StoreApi } from "zustand/vanilla";
import type { Recording } from "@/domain/recording/recording";
import type { SensorSample } from "@/obd/j1979/sensorPolling";
import type { CoreContext } from "../appContext";
import { createRecordingWriter, type RecordingWriter } from "./recordingWriter";

/** A killed app may lose 5 s of samples. The other second is the margin for a late timer. */
export const CHUNK_INTERVAL_MS = 4000;

/** `recording` is always the version that was last saved. */
export type RecorderState =
	| { phase: "idle"; recording: null }
	| { phase: "recording"; recording: Recording }
	| { phase: "saved"; recording: Recording }
	| { phase: "storageFull"; recording: Recording | null };

export interface RecorderStore extends StoreApi<RecorderState> {
	startRecording(vehicleId: string, pids: string[]): void;
	addSamples(samples: SensorSample[]): void;
	addMarker(): void;
	saveProgress(): void;
	stopRecording(): void;
	/** Returns to idle without writing anything. */
	resetRecorder(): void;
}

export function createRecorderStore({ storage, services }: CoreContext): RecorderStore {
	const store = createStore<RecorderState>(() => ({ phase: "idle", recording: null }));
	let writer: RecordingWriter | null = null;
	let chunkTimer: ReturnType<typeof setInterval> | undefined;

	function closeWriter(finalState: RecorderState): void {
		clearInterval(chunkTimer);
		writer = null;
		store.setState(finalState, true);
	}

	function saveRecording(status: Recording["status"]): void {
		if (!writer) return;
		const recording = writer.saveRecording(status, Date.now());
		if (!recording) closeWriter({ phase: "storageFull", recording: store.getState().recording });
		else if (status === "complete") closeWriter({ phase: "saved", recording });
		else store.setState({ phase: "recording", recording }, true);
	}

	const saveProgress = (): void => saveRecording("interrupted");
	const resetRecorder = (): void => closeWriter({ phase: "idle", recording: null });

	// A deleted recording must be neither saved again nor offered for replay.
	storage.onChange(() => {
		const { recording } = store.getState();
		if (recording && !storage.recordings.findById(recording.vehicleId, recording.id)) resetRecorder();
	});

	return {
		...store,
		startRecording: (vehicleId, pids) => {
			if (writer) return;
			resetRecorder();
			const event = { id: services.createId(), vehicleId, startedAt: new Date().toISOString() };
			writer = createRecordingWriter(storage, event, pids);
			chunkTimer = setInterval(saveProgress, CHUNK_INTERVAL_MS);
			saveProgress();
		},
		addSamples: (samples) => writer?.addSamples(samples),
		addMarker: () => {
			writer?.addMarker(Date.now());
			saveProgress();
		},
		saveProgress,
		stopRecording: () => saveRecording("complete"),
		resetRecorder,
	};
}
