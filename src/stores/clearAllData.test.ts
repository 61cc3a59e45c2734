import { randomUUID } from "node:crypto";
import { getDefaultSettings } from "@/domain/settings/settings";
import { seedHistory } from "@/test/backupBuilders";
import { listRecordsByRepository } from "@/test/storageFixture";
import { createTestContext } from "@/test/testContext";
import { buildScenarioAdapter } from "../../dev/sampleData/scenarioRecords";
import { clearAllData } from "./clearAllData";
import { createCodeScanStore } from "./scans/codeScanStore";

jest.useFakeTimers();

/** Longer than every timeout, retry and flush delay of an operation. */
const SETTLE_DURATION_MS = 120_000;

function createFixture() {
	return createTestContext({ scenario: "misfire", latencyProfile: "ble30", seed: seedHistory });
}

async function startRecording({ context, vehicle }) {
	context.liveData.openLiveData(vehicle.id);
	await jest.advanceTimersByTimeAsync(15_000);
	context.liveData.recorder.startRecording(vehicle.id, context.liveData.getState().pids);
	await jest.advanceTimersByTimeAsync(5500);
}

async function startStalledScan({ context, vehicle, simulator }) {
	simulator.injectFault({ kind: "noResponse", commandPattern: /^07/ });
	const store = createCodeScanStore(context, "codes");
	store.startScan(vehicle.id);
	while (!store.getState().scan) await jest.advanceTimersByTimeAsync(100);
}

async function startConnecting({ context }) {
	context.connectionStore.testConnection(buildScenarioAdapter("misfire", randomUUID()));
	await jest.advanceTimersByTimeAsync(100);
}

it.each([
	["a recording", startRecording],
	["a scan", startStalledScan],
	["a connection attempt", startConnecting],
])("leaves storage empty when it interrupts %s", async (_description, startOperation) => {
	const fixture = createFixture();
	await startOperation(fixture);

	clearAllData(fixture.context);
	await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);

	expect(fixture.keyValueStore.getAllKeys()).toEqual([]);
});

it("empties the in-memory stores", async () => {
	const fixture = createFixture();
	const { storage, vehicleStore, liveData } = fixture.context;
	await startRecording(fixture);

	clearAllData(fixture.context);

	expect(Object.values(listRecordsByRepository(storage)).flat()).toEqual([]);
	expect(vehicleStore.getState().vehicles).toEqual([]);
	expect(liveData.getState()).toEqual({ phase: "closed" });
	expect(liveData.recorder.getState().recording).toBeNull();
	expect(liveData.traces.getState().traceByPid).toEqual({});
});

it("empties the car display", () => {
	const { context } = createFixture();
	const expectedState = createTestContext().context.carDisplayStore.getState();

	clearAllData(context);

	expect(context.carDisplayStore.getState()).toEqual(expectedState);
});

it("disconnects and forgets the adapter", async () => {
	const fixture = createFixture();
	const { connectionStore } = fixture.context;
	await startRecording(fixture);

	clearAllData(fixture.context);

	expect(connectionStore.getState()).toEqual({ status: "disconnected" });
	expect(connectionStore.getPreferredAdapter()).toBeNull();
});

it("resets the settings to the locale's defaults", () => {
	const { context, services } = createFixture();
	context.settingsStore.updateSettings({ distanceUnit: "miles", theme: "dark" });

	clearAllData(context);

	expect(context.settingsStore.getState()).toEqual(getDefaultSettings(services.locale));
});

it("deletes the temporary export files", async () => {
	const { context, services, controls } = createFixture();
	await services.files.shareTextFile({ baseName: "Daily", extension: "txt", chunks: ["P0301"] });

	clearAllData(context);

	expect(controls.getTemporaryFileNames()).toEqual([]);
});

it("wipes storage and returns false when the temporary files cannot be deleted", () => {
	const { context, services, keyValueStore } = createFixture();
	services.files.deleteTemporaryFiles = () => {
		throw new Error("Permission denied");
	};

	const isComplete = clearAllData(context);

	expect(isComplete).toBe(false);
	expect(keyValueStore.getAllKeys()).toEqual([]);
});
