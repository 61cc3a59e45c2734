import { setImmediate as flushPromises } from "node:timers/promises";
import { buildCodeScan, buildReading, buildVehicle } from "@/test/builders";
import { buildClearRecord } from "@/test/fixCheckBuilders";
import { createTestContext, createTestServices } from "@/test/testContext";
import { startHeadlessCarDisplay } from "./carDisplayStore";

/** "Daily" was added first and scanned first. */
function createTwoVehicleContext() {
	const { context, vehicle } = createTestContext({ scenario: "misfire" });
	const lastScannedVehicle = buildVehicle({ nickname: "Van" });
	const { vehicles, codeScans } = context.storage;
	vehicles.save(lastScannedVehicle);
	codeScans.save(buildCodeScan({ vehicleId: vehicle.id, startedAt: "2026-03-01T09:00:00.000Z" }));
	codeScans.save(buildCodeScan({ vehicleId: lastScannedVehicle.id, startedAt: "2026-03-02T09:00:00.000Z" }));
	return { ...context, vehicle, lastScannedVehicle };
}

function saveFaultScan(storage, vehicle) {
	storage.codeScans.save(buildCodeScan({ vehicleId: vehicle.id, reading: buildReading({ stored: ["P0171"] }) }));
}

const FAULT_ROW = { title: "Open engine codes", text: "1 code · 1 Fix Soon" };

it("follows the vehicle that was scanned last", () => {
	const { carDisplayStore, lastScannedVehicle } = createTwoVehicleContext();

	expect(carDisplayStore.getState().vehicle).toEqual(lastScannedVehicle);
});

it("prefers the vehicle that the user selected", () => {
	const { carDisplayStore, settingsStore, vehicle } = createTwoVehicleContext();

	settingsStore.updateSettings({ carDisplayVehicleId: vehicle.id });

	expect(carDisplayStore.getState().vehicle).toEqual(vehicle);
});

it("falls back to the last scanned vehicle when the selected one is deleted", () => {
	const { carDisplayStore, settingsStore, vehicleStore, vehicle, lastScannedVehicle } = createTwoVehicleContext();
	settingsStore.updateSettings({ carDisplayVehicleId: vehicle.id });

	vehicleStore.deleteVehicle(vehicle);

	expect(carDisplayStore.getState().vehicle).toEqual(lastScannedVehicle);
});

it("updates a connected car when a scan is saved", async () => {
	const { context, controls, vehicle } = createTestContext({ scenario: "misfire" });
	controls.setHeadUnitConnected(true);
	await flushPromises();

	saveFaultScan(context.storage, vehicle);
	await flushPromises();

	expect(controls.getHeadUnitRows()).toContainEqual(FAULT_ROW);
});

it("follows a clear of its vehicle", () => {
	const { carDisplayStore, storage, lastScannedVehicle } = createTwoVehicleContext();
	const clearRecord = buildClearRecord({ vehicleId: lastScannedVehicle.id });

	storage.clearRecords.save(clearRecord);

	expect(carDisplayStore.getState().latestClear).toEqual(clearRecord);
});

it.each([
	["the adapter log", ({ storage }) => storage.logBatches.save({ vehicleId: null, index: 0, lines: [] })],
	["the theme", ({ settingsStore }) => settingsStore.updateSettings({ theme: "dark" })],
	["another vehicle", ({ vehicleStore, vehicle }) => vehicleStore.saveVehicle({ ...vehicle, nickname: "Renamed" })],
])("sends no update for a write to %s", (_description, writeRecord) => {
	const context = createTwoVehicleContext();
	const showRows = jest.spyOn(context.services.carDisplay, "showRows");

	writeRecord(context);

	expect(showRows).not.toHaveBeenCalled();
});

it.each(["Engine", "Emissions test"])("shows %s as not known when the latest scan is unreadable", async (title) => {
	const seed = (storage, { id }) =>
		storage.codeScans.save(buildCodeScan({ vehicleId: id, startedAt: "2026-01-01T09:00:00.000Z" }));
	const { services, controls, keyValueStore, vehicle } = createTestServices({ scenario: "misfire", seed });
	keyValueStore.set(`codeScan/${vehicle.id}/2026-02-01T09:00:00.000Z_1`, "{");
	controls.setHeadUnitConnected(true);

	startHeadlessCarDisplay(services);
	await flushPromises();

	expect(controls.getHeadUnitRows()).toContainEqual({ title, text: expect.stringMatching(/^Not known/) });
});

it("shows the stored results when the car starts the app without its screens", async () => {
	const { services, controls } = createTestServices({ scenario: "misfire", seed: saveFaultScan });
	controls.setHeadUnitConnected(true);

	startHeadlessCarDisplay(services);
	await flushPromises();

	expect(controls.getHeadUnitRows()).toContainEqual(FAULT_ROW);
});
