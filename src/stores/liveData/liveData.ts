import { createStore, type StoreApi } from "zustand/vanilla";
import { type ConnectionFailure, getConnectionFailure } from "@/domain/adapter/connectionFailure";
import { moveToChart } from "@/domain/liveData/sensorSelection";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { AbortError } from "@/lib/abort";
import type { EngineConditions } from "@/obd/j1979/normalRange";
import type { SensorSample } from "@/obd/j1979/sensorPolling";
import type { VehicleSession } from "@/obd/j1979/vehicleSession";
import type { CoreContext } from "../appContext";
import { getInitialSelection, type LiveSelection } from "./initialSelection";
import { createRecorderStore, type RecorderStore } from "./recorderStore";
import { type StreamStatus, streamSensors } from "./sensorStream";
import { createTraceStore, type TraceStore } from "./traceStore";

const UNKNOWN_CONDITIONS: EngineConditions = { engineRunning: null, engineWarm: null, closedLoop: null };

export interface OpenLiveData extends LiveSelection {
	phase: "open";
	/** The vehicle that the connected car is. The user may have named another than the one requested. */
	vehicleId: string;
	profile: VehicleProfile;
	stream: StreamStatus;
}

export type LiveDataState =
	| { phase: "closed" }
	| { phase: "connecting" }
	/** The user dismissed the choice of adapter or vehicle. */
	| { phase: "cancelled" }
	| { phase: "connectionFailed"; failure: ConnectionFailure }
	| OpenLiveData;

/** Its own state does not change with a sample: those go to `traces` and `recorder`. */
export interface LiveData extends StoreApi<LiveDataState> {
	traces: TraceStore;
	recorder: RecorderStore;
	/** Connects and starts polling. Never rejects: the state holds the outcome. */
	openLiveData(vehicleId: string, code?: string): Promise<void>;
	/** Stops polling, and saves a running recording. */
	closeLiveData(): void;
	/** Pausing saves the progress of a running recording, which then has a gap until polling resumes. */
	setPaused(isPaused: boolean): void;
	retryStream(): void;
	selectSensors(pids: string[]): void;
	chartSensor(pid: string): void;
}

export function createLiveData(context: CoreContext): LiveData {
	const { storage, vehicleAccess, vehicleStore } = context;
	const store = createStore<LiveDataState>(() => ({ phase: "closed" }));
	const traces = createTraceStore();
	const recorder = createRecorderStore(context);
	let connectController: AbortController | null = null;
	let streamController: AbortController | null = null;
	let isPaused = false;

	function updateOpenState(changes: Partial<OpenLiveData>): void {
		store.setState((state) => (state.phase === "open" ? { ...state, ...changes } : state), true);
	}

	function addSamples(samples: SensorSample[], conditions: EngineConditions): void {
		traces.addSamples(samples, conditions);
		recorder.addSamples(samples);
	}

	function addGap(pids: string[]): void {
		const samples = pids.map((pid) => ({ pid, timestampMs: Date.now(), value: null }));
		addSamples(samples, UNKNOWN_CONDITIONS);
	}

	function restartStream(initialSession: VehicleSession | null = null): void {
		streamController?.abort();
		const state = store.getState();
		if (state.phase !== "open" || state.pids.length === 0 || isPaused) return;

		const { profile, pids, stream: previousStatus } = state;
		const stopPublishing = traces.startPublishing();
		streamController = new AbortController();
		const { signal } = streamController;
		signal.addEventListener("abort", () => {
			addGap(pids);
			stopPublishing();
		});

		function handleStatus(stream: StreamStatus): void {
			if (stream.phase === "reconnecting") addGap(pids);
			if (stream.phase === "disconnected" || stream.phase === "vehicleChanged") streamController?.abort();
			if (stream.phase === "vehicleChanged") recorder.stopRecording();
			updateOpenState({ stream });
		}

		const options = { profile, initialSession, previousStatus, pids, signal, onSamples: addSamples };
		void Promise.allSettled([streamSensors(vehicleAccess, { ...options, onStatus: handleStatus })]);
	}

	function closeLiveData(): void {
		recorder.stopRecording();
		recorder.resetRecorder();
		connectController?.abort();
		streamController?.abort();
		store.setState({ phase: "closed" }, true);
		traces.clearTraces();
	}

	async function openLiveData(vehicleId: string, code?: string): Promise<void> {
		closeLiveData();
		connectController = new AbortController();
		const { signal } = connectController;
		store.setState({ phase: "connecting" }, true);
		try {
			const { session, vehicle } = await vehicleAccess.connectToVehicle(vehicleId, signal);
			if (signal.aborted) return;
			const selection = getInitialSelection(context, { session, vehicle }, code);
			const { profile } = session;
			store.setState(
				{ ...selection, phase: "open", vehicleId: vehicle.id, profile, stream: { phase: "streaming" } },
				true,
			);
			restartStream(session);
		} catch (error) {
			if (signal.aborted) return;
			if (error instanceof AbortError) store.setState({ phase: "cancelled" }, true);
			else store.setState({ phase: "connectionFailed", failure: getConnectionFailure(error) }, true);
		}
	}

	function updateSelection(selection: LiveSelection): void {
		const state = store.getState();
		if (state.phase !== "open") return;
		updateOpenState(selection);
		if (selection.code === null) storage.sensorSelections.save({ vehicleId: state.vehicleId, pids: selection.pids });
	}

	vehicleStore.subscribe(({ vehicles }) => {
		const state = store.getState();
		if (state.phase === "open" && !vehicles.some(({ id }) => id === state.vehicleId)) closeLiveData();
	});

	return {
		...store,
		traces,
		recorder,
		openLiveData,
		closeLiveData,
		setPaused: (shouldPause) => {
			if (isPaused === shouldPause) return;
			isPaused = shouldPause;
			restartStream();
			recorder.saveProgress();
		},
		retryStream: () => restartStream(),
		selectSensors: (pids) => {
			updateSelection({ pids, code: null });
			restartStream();
		},
		chartSensor: (pid) => {
			const state = store.getState();
			if (state.phase === "open") updateSelection({ pids: moveToChart(state.pids, pid), code: state.code });
		},
	};
}
