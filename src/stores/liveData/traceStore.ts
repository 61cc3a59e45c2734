import { createStore, type StoreApi } from "zustand/vanilla";
import {
	appendSample,
	createSeries,
	type Extent,
	findSampleIndex,
	findValueAt,
	type Series,
	sliceSeries,
} from "@/domain/liveData/series";
import { type EngineConditions, evaluateNormalRange, type RangeVerdict } from "@/obd/j1979/normalRange";
import type { SensorSample } from "@/obd/j1979/sensorPolling";
import { findSensor } from "@/obd/j1979/sensorTable";

export const LIVE_WINDOW_MS = 30_000;
/** Samples reach the screen in batches, so the render rate does not depend on the sample rate. */
export const PUBLISH_INTERVAL_MS = 100;

export type SensorReading =
	| { status: "waiting" }
	| { status: "current"; value: number; verdict: RangeVerdict }
	/** `value` is the last one received, or null if there has been none. */
	| { status: "stale"; value: number | null };

/** What the screen shows of one sensor. The object is replaced only when that sensor changes. */
export interface SensorTrace {
	reading: SensorReading;
	/** The last `LIVE_WINDOW_MS`, with times since the Unix epoch. */
	series: Series;
	/** Covers every sample so far, so a spike is still reported after it has scrolled off the chart. */
	extent: Extent | null;
}

export interface TraceState {
	nowMs: number;
	traceByPid: Record<string, SensorTrace>;
}

export interface TraceStore extends StoreApi<TraceState> {
	addSamples(samples: SensorSample[], conditions: EngineConditions): void;
	/** Returns a function that publishes once more and stops. */
	startPublishing(): () => void;
	clearTraces(): void;
}

type PendingSample = SensorSample & { conditions: EngineConditions };

const EMPTY_TRACE: SensorTrace = { reading: { status: "waiting" }, series: createSeries(), extent: null };

export function getTrace({ traceByPid }: TraceState, pid: string): SensorTrace {
	return traceByPid[pid] ?? EMPTY_TRACE;
}

export function createTraceStore(): TraceStore {
	const store = createStore<TraceState>(() => ({ nowMs: Date.now(), traceByPid: {} }));
	let pendingSamples: PendingSample[] = [];

	function publishTraces(): void {
		const state = store.getState();
		const nowMs = Date.now();
		const traceByPid: TraceState["traceByPid"] = {};
		for (const pid of new Set([...Object.keys(state.traceByPid), ...pendingSamples.map((sample) => sample.pid)])) {
			const samples = pendingSamples.filter((sample) => sample.pid === pid);
			traceByPid[pid] = expireReading(extendTrace(getTrace(state, pid), samples), nowMs);
		}
		pendingSamples = [];
		store.setState({ nowMs, traceByPid });
	}

	return {
		...store,
		addSamples: (samples, conditions) => {
			for (const sample of samples) pendingSamples.push({ ...sample, conditions });
		},
		startPublishing: () => {
			publishTraces();
			const timer = setInterval(publishTraces, PUBLISH_INTERVAL_MS);
			return () => {
				clearInterval(timer);
				publishTraces();
			};
		},
		clearTraces: () => {
			pendingSamples = [];
			store.setState({ nowMs: Date.now(), traceByPid: {} });
		},
	};
}

function extendTrace(trace: SensorTrace, samples: PendingSample[]): SensorTrace {
	const firstTimeMs = samples[0]?.timestampMs;
	if (firstTimeMs === undefined) return trace;

	// The end index drops the samples that lie in the future after the phone's clock is set back.
	const startIndex = Math.max(0, findSampleIndex(trace.series, firstTimeMs - LIVE_WINDOW_MS));
	const series = sliceSeries(trace.series, startIndex, findSampleIndex(trace.series, firstTimeMs) + 1);
	let { reading, extent } = trace;
	for (const { pid, timestampMs, value, conditions } of samples) {
		appendSample(series, timestampMs, value);
		if (value === null) continue;
		const range = findSensor(pid)?.normalRange;
		const verdict = range ? evaluateNormalRange(value, range, conditions) : "notApplicable";
		reading = { status: "current", value, verdict };
		extent = { min: Math.min(value, extent?.min ?? value), max: Math.max(value, extent?.max ?? value) };
	}
	return { reading, series, extent };
}

function expireReading(trace: SensorTrace, nowMs: number): SensorTrace {
	const { reading, series } = trace;
	if (reading.status === "stale" || findValueAt(series, nowMs) !== null) return trace;
	return { ...trace, reading: { status: "stale", value: reading.status === "current" ? reading.value : null } };
}
