import { isClearPermitted } from "@/domain/clear/clearConditions";
import type { ScanMetadata } from "@/domain/scan/scan";
import type { AppContext } from "@/stores/appContext";
import { createClearStore } from "@/stores/clear/clearStore";
import { createCodeScanStore } from "@/stores/scans/codeScanStore";
import { createModuleScanStore } from "@/stores/scans/moduleScanStore";
import type { ScanStore } from "@/stores/scans/scanStore";
import { createSelfTestScanStore } from "@/stores/scans/selfTestScanStore";
import type { VehicleControls } from "../simulator/vehicle/vehicle";

const TRIP_DISTANCE_KM = 50;

/** A running app, and the simulated car that its vehicle `vehicleId` is connected to. */
interface ActionTarget {
	context: AppContext;
	vehicleId: string;
	car: VehicleControls;
}

export const SAMPLE_ACTIONS = {
	scanCodes: ({ context, vehicleId }) => runScan(createCodeScanStore(context, "codes"), vehicleId),
	checkFix: ({ context, vehicleId }) => runScan(createCodeScanStore(context, "fixCheck"), vehicleId),
	checkReadiness: ({ context, vehicleId }) => runScan(createCodeScanStore(context, "readiness"), vehicleId),
	checkUsedCar: ({ context, vehicleId }) => runScan(createCodeScanStore(context, "usedCar"), vehicleId),
	scanSelfTests: ({ context, vehicleId }) => runScan(createSelfTestScanStore(context), vehicleId),
	scanModules: ({ context, vehicleId }) => runScan(createModuleScanStore(context, { mode: "automatic" }), vehicleId),
	clearCodes,
	repairFaults: async ({ car }) => car.repairFaults(),
	driveTrip: async ({ car }) => car.driveDistance(TRIP_DISTANCE_KM),
} satisfies Record<string, (target: ActionTarget) => Promise<void>>;

export type SampleActionName = keyof typeof SAMPLE_ACTIONS;

async function runScan<Scan extends ScanMetadata>(store: ScanStore<Scan>, vehicleId: string): Promise<void> {
	const state = await store.startScan(vehicleId);
	if (state.phase !== "finished" || state.scan.status !== "complete") {
		throw new Error(`Scan of vehicleId=${vehicleId} is incomplete in phase=${state.phase}`);
	}
}

function clearCodes({ context, vehicleId, car }: ActionTarget): Promise<void> {
	car.setEngineRunning(false);
	const store = createClearStore(context, vehicleId);
	return new Promise((resolve, reject) => {
		store.subscribe((state) => {
			if (state.phase === "confirming" && isClearPermitted(state)) store.confirmClear();
			if (state.phase === "finished") resolve();
			if (state.phase === "blocked" || state.phase === "connectionFailed") {
				reject(new Error(`Clear of vehicleId=${vehicleId} ended in phase=${state.phase}`));
			}
		});
		store.prepareClear();
	});
}
