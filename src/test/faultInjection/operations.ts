import { REQUIRED_CLEAN_SCAN_COUNT } from "@/domain/fixCheck/fixCheck";
import { createClearStore } from "@/stores/clear/clearStore";
import { createCodeScanStore } from "@/stores/scans/codeScanStore";
import { createModuleScanStore } from "@/stores/scans/moduleScanStore";
import { waitUntil, waitUntilIdle } from "./fakeClock";
import { createSimulatedUser } from "./simulatedUser";
import { listEcuCodes } from "./testCars";

/** The phases in which a screen shows a progress indicator. */
export const BUSY_PHASES = ["connecting", "reading", "clearing", "verifying"];

const CONFIRMATION_DELAY_MS = 2000;
const RECORDING_DURATION_MS = 1500;
/** Completes every monitor of a repaired car. */
const TRIP_DISTANCE_KM = 150;

function waitForStore(store) {
	return waitUntil("the store is not busy", () => !BUSY_PHASES.includes(store.getState().phase));
}

async function runScan(store, { vehicle }, user) {
	user.openScreen(store, store.cancelScan);
	user.tapButton(() => void store.startScan(vehicle.id));
	await waitForStore(store);
}

export function scanCodes(app, user) {
	return runScan(createCodeScanStore(app.context, "codes"), app, user);
}

export function scanModules(app, user) {
	const onBlocked = (reason) => user.observedStates.push({ phase: "speedCheckFailed", reason });
	return runScan(createModuleScanStore(app.context, { mode: "automatic", onBlocked }), app, user);
}

async function clearCodes({ context, simulator, vehicle }, user, { isClearConfirmed }) {
	const store = createClearStore(context, vehicle.id);
	simulator.vehicle.setEngineRunning(false);
	user.openScreen(store, store.cancelClear);
	user.tapButton(store.prepareClear);
	await waitForStore(store);
	await jest.advanceTimersByTimeAsync(CONFIRMATION_DELAY_MS);
	if (!isClearConfirmed) return;

	store.setReadyOffConfirmed(true);
	user.tapButton(store.confirmClear);
	await waitForStore(store);
}

async function recordLiveData({ context: { liveData, storage }, vehicle }, user, { pids }) {
	storage.sensorSelections.save({ vehicleId: vehicle.id, pids });
	user.openScreen(liveData, liveData.closeLiveData);
	liveData.subscribe(({ phase }) => phase === "open" && liveData.recorder.startRecording(vehicle.id, pids));
	user.tapButton(() => void liveData.openLiveData(vehicle.id));
	await waitForStore(liveData);
	await jest.advanceTimersByTimeAsync(RECORDING_DURATION_MS);
	await waitForNextSample(liveData);
}

/** A stream that neither delivers a sample nor reports its end is a hang. */
function waitForNextSample(liveData) {
	const startMs = Date.now();
	const isStreamActive = () => ["streaming", "reconnecting"].includes(liveData.getState().stream?.phase);
	const hasNewSample = ({ reading, series }) => reading.status === "current" && series.timesMs.at(-1) > startMs;
	return waitUntil(
		"a sample arrives or the stream ends",
		() => !isStreamActive() || Object.values(liveData.traces.getState().traceByPid).some(hasNewSample),
	);
}

/** Leaves a Fix Check one clean scan short of "held", on a car whose fault has just returned. */
async function prepareReturnedFault(app) {
	const { vehicle } = app.simulator;
	await runWithoutFaults(app, clearCodes, { isClearConfirmed: true });
	vehicle.repairFaults();
	for (let scanCount = 1; scanCount < REQUIRED_CLEAN_SCAN_COUNT; scanCount++) {
		vehicle.driveDistance(TRIP_DISTANCE_KM);
		await runWithoutFaults(app, scanCodes);
	}
	vehicle.driveDistance(TRIP_DISTANCE_KM);
	vehicle.repeatFaults();
}

/** Resolves with the last state of the operation's store. */
export async function runWithoutFaults(app, runOperation, options) {
	const user = createSimulatedUser();
	await runOperation(app, user, options);
	await waitUntilIdle();
	return user.observedStates.at(-1);
}

const hasActiveCodes = ({ ecus }) => listEcuCodes(ecus, "stored", "pending").length > 0;

/** Faults are injected during `runOperation(app, user, plan)`, and not during `prepareApp(app)`. */
export const OPERATIONS = {
	codeScan: { runOperation: scanCodes, isApplicable: () => true },
	clear: { runOperation: clearCodes, isApplicable: hasActiveCodes },
	fixCheck: { runOperation: scanCodes, prepareApp: prepareReturnedFault, isApplicable: hasActiveCodes },
	liveData: { runOperation: recordLiveData, isApplicable: () => true },
	moduleScan: { runOperation: scanModules, isApplicable: ({ modules }) => modules.length > 0 },
};
