import { createStore, type StoreApi } from "zustand/vanilla";
import type { ConnectionFailure } from "@/domain/adapter/connectionFailure";
import type { CodeScan } from "@/domain/codes/codeScan";
import type { DriveCheck } from "@/domain/readiness/driveChecklist";
import type { DriveSensors } from "@/domain/readiness/driveConditions";
import { readDriveSensors } from "@/obd/j1979/driveSensorReader";
import type { AppContext } from "@/stores/appContext";
import { defineCodeScan } from "./codeScanStore";
import { createScanStore, type ScanState } from "./scanStore";

type DriveCheckState =
	| { phase: "idle" }
	| { phase: "checking" }
	| { phase: "failed"; failure: ConnectionFailure }
	| { phase: "checked"; check: DriveCheck };

interface DriveCheckStore extends StoreApi<DriveCheckState> {
	/** Resolves with the final state and never rejects. */
	startCheck(vehicleId: string): Promise<DriveCheckState>;
	cancelCheck(): void;
}

/**
 * Reads the sensors and then runs a readiness scan. The scan is saved like any other, so that a code it finds reaches
 * every screen. The sensor values go stale within minutes and are not saved.
 */
export function createDriveCheckStore(context: AppContext): DriveCheckStore {
	const store = createStore<DriveCheckState>(() => ({ phase: "idle" }));
	let sensors: DriveSensors | null = null;
	const readinessScan = defineCodeScan(context, "readiness");
	const scanStore = createScanStore(context, {
		...readinessScan,
		readVehicle: async (request) => {
			sensors = await readDriveSensors(request.session, request.signal);
			return readinessScan.readVehicle(request);
		},
	});

	function getFinalState(scanState: ScanState<CodeScan>): DriveCheckState {
		if (scanState.phase === "connectionFailed") return { phase: "failed", failure: scanState.failure };
		if (scanState.phase !== "finished" || sensors === null) return { phase: "idle" };
		const { scan } = scanState;
		return scan.failure ? { phase: "failed", failure: scan.failure } : { phase: "checked", check: { scan, sensors } };
	}

	async function startCheck(vehicleId: string): Promise<DriveCheckState> {
		store.setState({ phase: "checking" }, true);
		const finalState = getFinalState(await scanStore.startScan(vehicleId));
		store.setState(finalState, true);
		return finalState;
	}

	return { ...store, startCheck, cancelCheck: scanStore.cancelScan };
}
