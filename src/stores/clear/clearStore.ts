import { createStore, type StoreApi } from "zustand/vanilla";
import { type ConnectionFailure, getConnectionFailure } from "@/domain/adapter/connectionFailure";
import {
	type ClearBlocker,
	type ClearChecks,
	type ClearConditions,
	findScanBlocker,
	isClearPermitted,
} from "@/domain/clear/clearConditions";
import type { CodeScan } from "@/domain/codes/codeScan";
import { throwIfAborted, waitForMs } from "@/lib/abort";
import { hasHybridBattery, readClearConditions } from "@/obd/j1979/clearConditionsReader";
import type { AppContext } from "@/stores/appContext";
import type { IdentifiedSession } from "@/stores/connection/vehicleAccess";
import { defineCodeScan } from "@/stores/scans/codeScanStore";
import { createScanStore, type ScanState } from "@/stores/scans/scanStore";
import { type ClearTarget, requestClear } from "./clearRequest";

const POLLING_INTERVAL_MS = 1000;

export type ClearState =
	| { phase: "connecting" }
	| { phase: "reading" }
	| ({ phase: "confirming"; scan: CodeScan } & ClearChecks)
	| { phase: "clearing" }
	| { phase: "verifying" }
	| { phase: "cancelled" }
	/** The clear record holds the outcome. In the two phases below, no request was sent. */
	| { phase: "finished"; clearId: string }
	| { phase: "connectionFailed"; failure: ConnectionFailure }
	| { phase: "blocked"; blocker: ClearBlocker; scannedVehicleId: string };

export interface ClearStore extends StoreApi<ClearState> {
	/** Connects, saves a fresh scan, and then polls the conditions until the user decides. */
	prepareClear(): void;
	setReadyOffConfirmed(isConfirmed: boolean): void;
	/** Does nothing unless the phase is "confirming" and every check has passed. */
	confirmClear(): void;
	/** A request that was already sent is still verified and recorded. */
	cancelClear(): void;
}

export function createClearStore(context: AppContext, vehicleId: string): ClearStore {
	const store = createStore<ClearState>(() => ({ phase: "connecting" }));
	let controller = new AbortController();
	let connection: IdentifiedSession | null = null;

	/** Aborts the running task, and sets the state that `task` resolves with. */
	async function runTask(task: (signal: AbortSignal) => Promise<ClearState>): Promise<void> {
		controller.abort();
		controller = new AbortController();
		const { signal } = controller;
		const finalState = await task(signal).catch(
			(error): ClearState => ({ phase: "connectionFailed", failure: getConnectionFailure(error) }),
		);
		if (!signal.aborted) store.setState(finalState, true);
	}

	function scanVehicle(signal: AbortSignal): Promise<ScanState<CodeScan>> {
		const definition = defineCodeScan(context, "codes");
		const scanStore = createScanStore<CodeScan>(context, {
			...definition,
			readVehicle: (request) => {
				// The clear uses the session of this scan and never reconnects, so it reaches the same car.
				connection = { session: request.session, vehicle: request.vehicle };
				store.setState({ phase: "reading" }, true);
				return definition.readVehicle(request);
			},
		});
		signal.addEventListener("abort", scanStore.cancelScan);
		return scanStore.startScan(vehicleId);
	}

	async function scanAndPrompt(signal: AbortSignal): Promise<ClearState> {
		store.setState({ phase: "connecting" }, true);
		const scanState = await scanVehicle(signal);
		if (scanState.phase === "connectionFailed") return scanState;
		if (scanState.phase !== "finished" || !connection) return { phase: "cancelled" };

		const { scan, isSaved } = scanState;
		const blocker = findScanBlocker(scan, vehicleId) ?? (isSaved ? null : "saveFailed");
		if (blocker) return { phase: "blocked", blocker, scannedVehicleId: scan.vehicleId };
		return pollConditions({ ...connection, scan }, null, signal);
	}

	/** Ends only by rejecting: when `signal` aborts or the connection fails. */
	async function pollConditions(
		{ session: { client, profile }, vehicle, scan }: ClearTarget,
		conditions: ClearConditions | null,
		signal: AbortSignal,
	): Promise<never> {
		throwIfAborted(signal);
		const hasReadyMode = vehicle.fuel === "hybrid" || vehicle.fuel === "electric" || hasHybridBattery(profile);
		const readyOff = hasReadyMode ? "unconfirmed" : "notRequired";
		store.setState({ phase: "confirming", scan, conditions, readyOff }, true);
		while (true) {
			updateConditions(await client.runExclusive((channel) => readClearConditions(channel, profile), signal));
			await waitForMs(POLLING_INTERVAL_MS, signal);
		}
	}

	function updateConditions(conditions: ClearConditions): void {
		const state = store.getState();
		if (state.phase !== "confirming" || state.conditions === conditions) return;
		store.setState({ ...state, conditions }, true);
		// The user's answer described the car's previous state.
		if (state.conditions !== null) setReadyOffConfirmed(false);
	}

	function setReadyOffConfirmed(isConfirmed: boolean): void {
		const state = store.getState();
		if (state.phase !== "confirming" || state.readyOff === "notRequired") return;
		store.setState({ ...state, readyOff: isConfirmed ? "confirmed" : "unconfirmed" }, true);
	}

	async function sendClear(target: ClearTarget, signal: AbortSignal): Promise<ClearState> {
		store.setState({ phase: "clearing" }, true);
		const onSent = (): void => {
			if (!signal.aborted) store.setState({ phase: "verifying" }, true);
		};
		const result = await requestClear(context, target, { signal, onSent });
		if (result.status === "conditionsNotMet") return pollConditions(target, result.conditions, signal);
		if (result.status === "blocked") return { phase: "blocked", blocker: result.blocker, scannedVehicleId: vehicleId };
		return { phase: "finished", clearId: result.clearId };
	}

	return {
		...store,
		prepareClear: () => void runTask(scanAndPrompt),
		setReadyOffConfirmed,
		confirmClear: () => {
			const state = store.getState();
			if (state.phase !== "confirming" || !isClearPermitted(state) || !connection) return;
			const target = { ...connection, scan: state.scan };
			void runTask((signal) => sendClear(target, signal));
		},
		cancelClear: () => {
			controller.abort();
			store.setState({ phase: "cancelled" }, true);
		},
	};
}
