import { getBatchIndex, LINES_PER_BATCH, type LogBatch, MAX_LOG_LINE_COUNT } from "@/domain/adapterLog/logBatch";
import type { TrafficLine } from "@/obd/elm327/elmClient";
import { APP_OWNER_ID } from "@/storage/repositories";
import type { CoreContext } from "./appContext";

const FLUSH_DELAY_MS = 1000;
/** Each failed write shows a toast, so a full disk is retried rarely. */
const WRITE_RETRY_DELAY_MS = 10 * 60_000;

/** Records the adapter's traffic in `storage.logBatches`. */
export interface AdapterLog {
	/** Saves the buffered lines now. */
	flushLog(): void;
	/** Deletes the saved and the buffered lines. */
	clearLog(): void;
}

export function createAdapterLog(context: CoreContext): AdapterLog {
	const { connectionStore, settingsStore, vehicleAccess, vehicleStore } = context;
	const { logBatches } = context.storage;
	let unsavedBatch: LogBatch | null = null;
	/** Null until the first line, so that a launch reads no batch. */
	let nextSequenceNumber: number | null = null;
	let flushTimer: ReturnType<typeof setTimeout> | undefined;
	let nextWriteTimeMs = 0;

	function listVehicleIds(): LogBatch["vehicleId"][] {
		return [null, ...vehicleStore.getState().vehicles.map(({ id }) => id)];
	}

	function findLatestBatch(vehicleId: string | null): LogBatch | null {
		return logBatches.findLatest(vehicleId ?? APP_OWNER_ID);
	}

	function takeSequenceNumber(): number {
		nextSequenceNumber ??=
			Math.max(...listVehicleIds().map((id) => findLatestBatch(id)?.lines.at(-1)?.sequenceNumber ?? -1)) + 1;
		return nextSequenceNumber++;
	}

	/** Removes by key, so that no old batch is ever read. */
	function removeBatches(index: number): void {
		for (const vehicleId of listVehicleIds()) {
			if (logBatches.count(vehicleId ?? APP_OWNER_ID) > 0) logBatches.remove({ vehicleId, index, lines: [] });
		}
	}

	function saveBatch(batch: LogBatch): void {
		if (Date.now() >= nextWriteTimeMs) {
			if (logBatches.save(batch)) return;
			nextWriteTimeMs = Date.now() + WRITE_RETRY_DELAY_MS;
		}
		logBatches.retainInMemory(batch);
	}

	function discardUnsavedBatch(): void {
		clearTimeout(flushTimer);
		unsavedBatch = null;
	}

	function flushLog(): void {
		if (unsavedBatch) saveBatch(unsavedBatch);
		discardUnsavedBatch();
	}

	/** Returns the batch to append to, and ensures that a flush is scheduled for it. */
	function openBatch(vehicleId: string | null, index: number): LogBatch {
		if (unsavedBatch?.vehicleId === vehicleId && unsavedBatch.index === index) return unsavedBatch;
		flushLog();
		flushTimer = setTimeout(flushLog, FLUSH_DELAY_MS);
		// Under Node, a pending timer would keep the process running. React Native's timers have no `unref`.
		flushTimer.unref?.();
		const latestBatch = findLatestBatch(vehicleId);
		return latestBatch?.index === index ? latestBatch : { vehicleId, index, lines: [] };
	}

	function appendLine({ direction, text }: TrafficLine): void {
		if (!settingsStore.getState().isLogEnabled) return;
		const vehicleId = vehicleAccess.getActiveVehicleId();
		// Storage discards a deleted vehicle's lines, so they must not use up sequence numbers and evict other lines.
		if (!listVehicleIds().includes(vehicleId)) return;

		const sequenceNumber = takeSequenceNumber();
		if (sequenceNumber >= MAX_LOG_LINE_COUNT && sequenceNumber % LINES_PER_BATCH === 0) {
			removeBatches(getBatchIndex(sequenceNumber - MAX_LOG_LINE_COUNT));
		}
		const batch = openBatch(vehicleId, getBatchIndex(sequenceNumber));
		unsavedBatch = { ...batch, lines: [...batch.lines, { sequenceNumber, timestampMs: Date.now(), direction, text }] };
	}

	connectionStore.onTraffic(appendLine);

	return {
		flushLog,
		clearLog: () => {
			discardUnsavedBatch();
			logBatches.removeAll();
			nextWriteTimeMs = 0;
		},
	};
}
