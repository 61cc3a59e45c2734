import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { waitForMs } from "@/lib/abort";
import { decodeEngineConditions, getConditionPids } from "./engineConditions";
import type { EngineConditions } from "./normalRange";
import { createPidReader, type IsPidAnswered } from "./pidReader";
import { decodeSensorValue, type PidRecord } from "./pidRecords";
import { findSourceRecord } from "./sensorReader";
import { getSupportedSensors } from "./supportedPids";
import { confirmVehicleResponds } from "./vehiclePresence";
import type { VehicleSession } from "./vehicleSession";

const SLOW_SENSOR_INTERVAL_MS = 1000;
/** For PIDs that are read only to decide whether a normal range applies. */
const CONDITION_INTERVAL_MS = 5000;
/** ECUs refresh their values no faster than this, and the pause leaves the JavaScript thread time to draw. */
const MIN_CYCLE_DURATION_MS = 25;

export interface SensorSample {
	pid: string;
	/** Milliseconds since the Unix epoch. */
	timestampMs: number;
	/** In the sensor's metric unit. Null is a gap: the sensor was asked and gave no value. */
	value: number | null;
}

export interface PollOptions {
	/** PIDs that the car does not support get no samples. */
	pids: readonly string[];
	signal: AbortSignal;
	/** Called after each request. */
	onSamples(samples: SensorSample[], conditions: EngineConditions): void;
	/** How often slow-changing sensors are read. With 0, every sensor is read equally often. */
	slowIntervalMs?: number;
}

/**
 * Polls until it rejects: with `AbortError` when `signal` aborts, or with `ConnectionError` when the link or the car
 * is gone. Each request is its own queue job, so other operations run in between.
 */
export async function pollSensors({ client, profile }: VehicleSession, options: PollOptions): Promise<never> {
	const { pids, signal, onSamples } = options;
	const reader = createPidReader({ profile, service: "01", usesResponseCount: true });
	const isAnswered: IsPidAnswered = (pid, records) => findSourceRecord(profile, records, pid) !== null;
	const takeDuePids = createSchedule(getPollIntervals(profile, options));
	const latestRecords = new Map<string, PidRecord | null>();

	async function pollBatch(batch: string[]): Promise<void> {
		const records = await client.runExclusive((channel) => reader.readBatch(channel, batch, isAnswered), signal);
		for (const pid of batch) latestRecords.set(pid, findSourceRecord(profile, records, pid));
		const timestampMs = Date.now();
		const samples = batch
			.filter((pid) => pids.includes(pid))
			.map((pid) => ({ pid, timestampMs, value: decodeSensorValue(latestRecords.get(pid) ?? null) }));
		if (samples.length > 0) onSamples(samples, decodeEngineConditions(profile, latestRecords));
	}

	while (true) {
		const startMs = performance.now();
		const duePids = takeDuePids(startMs);
		if (duePids.length > 0) {
			for (const batch of reader.splitIntoBatches(duePids)) await pollBatch(batch);
			if (!duePids.some((pid) => latestRecords.get(pid))) await client.runExclusive(confirmVehicleResponds, signal);
		}
		const remainingMs = startMs + MIN_CYCLE_DURATION_MS - performance.now();
		if (remainingMs > 0) await waitForMs(remainingMs, signal);
	}
}

function getPollIntervals(profile: VehicleProfile, options: PollOptions): Map<string, number> {
	const { pids, slowIntervalMs = SLOW_SENSOR_INTERVAL_MS } = options;
	const sensors = getSupportedSensors(profile).filter(({ pid }) => pids.includes(pid));
	const intervalsMs = new Map(getConditionPids(profile, sensors).map((pid) => [pid, CONDITION_INTERVAL_MS]));
	for (const { pid, isSlow } of sensors) intervalsMs.set(pid, isSlow ? slowIntervalMs : 0);
	return intervalsMs;
}

/** Returns a function that lists the PIDs that are due at `nowMs` and starts their next interval. */
function createSchedule(intervalsMs: Map<string, number>): (nowMs: number) => string[] {
	const entries = [...intervalsMs].map(([pid, intervalMs]) => ({ pid, intervalMs, dueMs: 0 }));
	return (nowMs) => {
		const dueEntries = entries.filter(({ dueMs }) => dueMs <= nowMs);
		for (const entry of dueEntries) entry.dueMs = nowMs + entry.intervalMs;
		return dueEntries.map(({ pid }) => pid);
	};
}
