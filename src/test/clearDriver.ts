import { createClearStore } from "@/stores/clear/clearStore";
import { createCodeScanStore } from "@/stores/scans/codeScanStore";
import { createTestContext } from "./testContext";

/** Longer than any operation, including its timeouts and recoveries. */
const SETTLING_DURATION_MS = 30_000;

export function settleOperations() {
	return jest.advanceTimersByTimeAsync(SETTLING_DURATION_MS);
}

/**
 * Operates the clear and scan stores under fake timers, with the engine off. `car` replaces the simulated car of
 * `scenario`. Also takes the options of `createTestContext`.
 */
export function createClearDriver({ car, ...options } = {}) {
	const testContext = createTestContext({ scenario: "misfire", ...options });
	const { context, simulator, vehicle } = testContext;
	const store = createClearStore(context, vehicle.id);
	const clearRequests = [];
	if (car) simulator.swapVehicle(car);
	simulator.vehicle.setEngineRunning(false);
	simulator.onBusRequest((request) => request.data === "04" && clearRequests.push(request));

	async function prepareClear() {
		store.prepareClear();
		await settleOperations();
	}

	async function confirmClear() {
		store.confirmClear();
		await settleOperations();
	}

	return {
		...testContext,
		store,
		clearRequests,
		prepareClear,
		confirmClear,
		clearCodes: () => prepareClear().then(confirmClear),
		scanCodes: async (type = "codes") => {
			void createCodeScanStore(context, type).startScan(vehicle.id);
			await settleOperations();
		},
		findLatestClear: () => context.storage.clearRecords.findLatest(vehicle.id),
		listFixChecks: () => context.storage.fixChecks.list(vehicle.id),
	};
}
