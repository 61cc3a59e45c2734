import { createVehicleStore } from "@/stores/vehicleStore";
import {
	createBackupText,
	createStorageFixture,
	listRecordsByRepository,
	restoreBackupText,
} from "@/test/storageFixture";
import STORED_VALUES from "./fixtures/version1StoredValues.json";

/** `vehicle` owns records of every type but settings and adapter. `otherVehicle` has no VIN pattern. */
function createFullStorage() {
	const fixture = createStorageFixture(STORED_VALUES);
	const vehicleStore = createVehicleStore(fixture.storage);
	const [vehicle, otherVehicle] = vehicleStore.getState().vehicles;
	return { ...fixture, vehicleStore, vehicle, otherVehicle };
}

it("has a fixture record for every repository", () => {
	const recordsByRepository = listRecordsByRepository(createFullStorage().storage);

	const emptyRepositories = Object.entries(recordsByRepository).filter(([, records]) => records.length === 0);

	expect(emptyRepositories).toEqual([]);
});

it("moves everything but the settings, adapter and log through a backup", async () => {
	const source = createFullStorage();
	const { storage } = createStorageFixture();

	await restoreBackupText(storage, createBackupText(source.storage));

	const expectedRecords = { ...listRecordsByRepository(source.storage), settings: [], adapters: [], logBatches: [] };
	for (const [name, records] of Object.entries(expectedRecords)) {
		expect(new Set(storage[name].listAll())).toEqual(new Set(records));
	}
});

describe("deleting a vehicle", () => {
	it("removes only its keys of every type and the log without an owner", () => {
		const { vehicleStore, vehicle, otherVehicle, getEntries } = createFullStorage();
		const expectedKeys = Object.keys(STORED_VALUES).filter(
			(key) => /^(settings|adapter)\//.test(key) || key.includes(otherVehicle.id),
		);

		vehicleStore.deleteVehicle(vehicle);

		expect(Object.keys(getEntries())).toEqual(expectedKeys);
	});

	it("leaves only the settings and adapter in memory after the last vehicle", () => {
		const { vehicleStore, vehicle, otherVehicle, storage } = createFullStorage();
		const { settings, adapters } = listRecordsByRepository(storage);
		const expectedRecords = [...settings, ...adapters];

		vehicleStore.deleteVehicle(vehicle);
		vehicleStore.deleteVehicle(otherVehicle);

		expect(Object.values(listRecordsByRepository(storage)).flat()).toEqual(expectedRecords);
	});
});
