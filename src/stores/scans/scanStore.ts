import { createStore, type StoreApi } from "zustand/vanilla";
import { type ConnectionFailure, getConnectionFailure } from "@/domain/adapter/connectionFailure";
import type { ScanMetadata } from "@/domain/scan/scan";
import { AbortError } from "@/lib/abort";
import type { Repository } from "@/storage/repository";
import type { AppContext } from "@/stores/appContext";
import type { IdentifiedSession } from "@/stores/connection/vehicleAccess";
import { createVehicleEvent } from "./vehicleEvent";

type AnyScan = ScanMetadata & { reading: unknown };

export type ScanState<Scan> =
	/** Not started, or cancelled before anything was read. */
	| { phase: "idle" }
	| { phase: "connecting" }
	/** Nothing was read, so nothing was saved. */
	| { phase: "connectionFailed"; failure: ConnectionFailure }
	/** `scan` is null until the first part has been read. */
	| { phase: "reading"; scan: Scan | null }
	/** `scan.status` says whether it completed, failed or was cancelled. */
	| { phase: "finished"; scan: Scan; isSaved: boolean };

export interface ReadRequest<Reading> extends IdentifiedSession {
	signal: AbortSignal;
	/** Saves `partialReading`, which is kept if the scan then fails or is cancelled. */
	onProgress(partialReading: Reading): void;
}

/** What is particular to one type of scan. */
export interface ScanDefinition<Scan extends AnyScan> {
	repository: Repository<Scan>;
	readVehicle(request: ReadRequest<Scan["reading"]>): Promise<Scan["reading"]>;
	buildScan(metadata: ScanMetadata, reading: Scan["reading"]): Scan;
	/** Runs after every save, partial ones included, so that its effect survives an app that is killed mid-scan. */
	onScanUpdate?(scan: Scan): void;
}

export interface ScanStore<Scan> extends StoreApi<ScanState<Scan>> {
	/** Resolves with the final state and never rejects. A call during a scan joins that scan. */
	startScan(vehicleId: string): Promise<ScanState<Scan>>;
	cancelScan(): void;
}

/** Runs one scan at a time: connects, identifies the vehicle, reads it and saves each part as it arrives. */
export function createScanStore<Scan extends AnyScan>(
	context: AppContext,
	{ repository, readVehicle, buildScan, onScanUpdate }: ScanDefinition<Scan>,
): ScanStore<Scan> {
	const store = createStore<ScanState<Scan>>(() => ({ phase: "idle" }));
	let activeScan: { controller: AbortController; finalState: Promise<ScanState<Scan>> } | null = null;

	function saveScan(scan: Scan): boolean {
		const isSaved = repository.saveOrRetain(scan);
		onScanUpdate?.(scan);
		return isSaved;
	}

	function finishScan(scan: Scan): ScanState<Scan> {
		return { phase: "finished", scan, isSaved: saveScan(scan) };
	}

	async function connectAndRead(vehicleId: string, signal: AbortSignal): Promise<ScanState<Scan>> {
		store.setState({ phase: "connecting" }, true);
		const { session, vehicle } = await context.vehicleAccess.connectToVehicle(vehicleId, signal);
		const event = createVehicleEvent(context, vehicle.id);

		function savePartialReading(partialReading: Scan["reading"]): void {
			// Saved as failed until it completes, which is the true status if the app is killed now.
			const scan = buildScan({ ...event, status: "failed", failure: null }, partialReading);
			saveScan(scan);
			store.setState({ phase: "reading", scan }, true);
		}

		store.setState({ phase: "reading", scan: null }, true);
		const reading = await readVehicle({ session, vehicle, signal, onProgress: savePartialReading });
		return finishScan(buildScan({ ...event, status: "complete", failure: null }, reading));
	}

	function handleInterruption(error: unknown): ScanState<Scan> {
		const state = store.getState();
		const partialScan = state.phase === "reading" ? state.scan : null;
		if (error instanceof AbortError) {
			return partialScan ? finishScan({ ...partialScan, status: "cancelled" }) : { phase: "idle" };
		}
		const failure = getConnectionFailure(error);
		return partialScan ? finishScan({ ...partialScan, failure }) : { phase: "connectionFailed", failure };
	}

	async function runScan(vehicleId: string, signal: AbortSignal): Promise<ScanState<Scan>> {
		const finalState = await connectAndRead(vehicleId, signal).catch(handleInterruption);
		activeScan = null;
		store.setState(finalState, true);
		void context.connectionStore.refreshBatteryVoltage();
		return finalState;
	}

	return {
		...store,
		startScan: (vehicleId) => {
			if (!activeScan) {
				const controller = new AbortController();
				activeScan = { controller, finalState: runScan(vehicleId, controller.signal) };
			}
			return activeScan.finalState;
		},
		cancelScan: () => activeScan?.controller.abort(),
	};
}
