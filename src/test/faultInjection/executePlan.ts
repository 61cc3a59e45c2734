import { createStorage } from "@/storage/storage";
import { seedHistory } from "../backupBuilders";
import { createTestContext } from "../testContext";
import { waitUntilIdle } from "./fakeClock";
import { startFaultInjector } from "./faultInjector";
import { OPERATIONS, runWithoutFaults, scanCodes, scanModules } from "./operations";
import { createSimulatedUser } from "./simulatedUser";
import { TEST_CARS } from "./testCars";

/** Later than the records of `seedHistory`. */
const START_TIME = new Date("2026-09-01T09:00:00Z");

/** Runs the operation of `plan` with its faults, then a fault-free scan. Returns what the invariants examine. */
export async function executePlan(plan) {
	jest.useFakeTimers({ now: START_TIME });
	const car = TEST_CARS[plan.carName];
	const { prepareApp, runOperation } = OPERATIONS[plan.operationName];
	const app = await launchApp(car, plan);
	await prepareApp?.(app);

	// Saving the log is slow, so it is enabled only while faults are injected.
	app.context.settingsStore.updateSettings({ isLogEnabled: true });
	const before = takeSnapshot(app);
	const user = createSimulatedUser();
	const busRequests = recordBusRequests(app.simulator);
	const stopFaultInjector = startFaultInjector(app.simulator, user, plan.faults);
	await runOperation(app, user, plan);
	user.closeScreen();
	await waitUntilIdle();
	const { commandCount, faultCount } = stopFaultInjector();
	const after = takeSnapshot(app);
	const savedRecords = listSavedRecords(app, before.timestampMs);

	app.context.settingsStore.updateSettings({ isLogEnabled: false });
	app.simulator.vehicle.setSpeed(0);
	const nextCodeScan = await runWithoutFaults(app, scanCodes);
	const nextModuleScan = runOperation === scanModules ? await runWithoutFaults(app, scanModules) : null;
	const { observedStates } = user;
	return {
		...{ plan, car, app, commandCount, faultCount },
		...{ before, after, busRequests, observedStates, savedRecords, nextCodeScan, nextModuleScan },
	};
}

async function launchApp(car, { latencyProfile, initialConnection }) {
	const seed = (storage, vehicle) => seedHistory(storage, vehicle, 1);
	const app = createTestContext({ scenario: car.scenarioName, latencyProfile, seed });
	const { connectionStore, settingsStore, vehicleAccess } = app.context;
	settingsStore.updateSettings({ isLogEnabled: false });
	app.simulator.swapVehicle(car);
	vehicleAccess.identityPrompt.subscribe(({ prompt }) => prompt?.submitAnswer(prompt.question.requestedVehicle));
	if (initialConnection !== "firstUse") await runWithoutFaults(app, scanCodes);
	if (initialConnection === "remembered") connectionStore.disconnectAdapter();
	await jest.advanceTimersByTimeAsync(1000);
	return app;
}

function takeSnapshot({ keyValueStore, simulator }) {
	return {
		timestampMs: Date.now(),
		ecus: simulator.vehicle.getState().ecus,
		storedTextByKey: new Map(keyValueStore.getAllKeys().map((key) => [key, keyValueStore.getString(key)])),
	};
}

/** Each entry has the state of the car at the moment when it received the request. */
function recordBusRequests(simulator) {
	const busRequests = [];
	simulator.onBusRequest((request) =>
		busRequests.push({ ...request, timestampMs: Date.now(), carState: simulator.vehicle.getState() }),
	);
	return busRequests;
}

/** Opens the storage again, so that a record which exists only in memory is not listed. */
function listSavedRecords({ keyValueStore, vehicle }, startMs) {
	const storage = createStorage(keyValueStore);
	const listEvents = (name) => storage[name].listAll().filter(({ startedAt }) => Date.parse(startedAt) >= startMs);
	return {
		codeScans: listEvents("codeScans"),
		moduleScans: listEvents("moduleScans"),
		clearRecords: listEvents("clearRecords"),
		fixChecks: storage.fixChecks.listAll(),
		recordingChunks: listEvents("recordings").flatMap(({ id }) => [...storage.recordingChunks.stream(vehicle.id, id)]),
	};
}
