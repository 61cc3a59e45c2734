import { advanceTime, pressButton, renderApp, startScan } from "./renderApp";

/** Covers one polling interval, or the wait between a clear and its second read. */
export const OPERATION_DURATION_MS = 1200;

export async function pressAndSettle(name) {
	await pressButton(name);
	await advanceTime(OPERATION_DURATION_MS);
}

export async function renderCodeResults({ scenario = "misfire", car, isEngineRunning = false } = {}) {
	const { simulator } = await renderApp({ scenario });
	if (car) simulator.swapVehicle(car);
	simulator.vehicle.setEngineRunning(isEngineRunning);
	await startScan();
	await advanceTime(OPERATION_DURATION_MS);
	return simulator;
}

export async function clearCodes() {
	await pressAndSettle("Clear codes");
	await pressAndSettle("Clear codes");
}
