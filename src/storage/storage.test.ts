import { seedHistory } from "@/test/backupBuilders";
import { buildCodeScan, buildVehicle } from "@/test/builders";
import { createStorageFixture } from "@/test/storageFixture";

const vehicle = buildVehicle();

function subscribeToChanges(storage) {
	const handleChange = jest.fn();
	storage.onChange(handleChange);
	return handleChange;
}

describe.each([
	["removeOwner", (storage) => storage.removeOwner(vehicle.id)],
	["clearAll", (storage) => storage.clearAll()],
])("%s", (_name, removeVehicle) => {
	it("removes readable records, unreadable values and their preserved copies", () => {
		const { storage, getEntries } = createStorageFixture({
			[`vehicle/${vehicle.id}/current`]: "unreadable",
			[`codeScan/${vehicle.id}/2026`]: "unreadable",
		});
		seedHistory(storage, vehicle);

		removeVehicle(storage);

		expect(getEntries()).toEqual({});
	});

	it("removes cached and retained records", () => {
		const { storage } = createStorageFixture();
		seedHistory(storage, vehicle);
		storage.codeScans.retainInMemory(buildCodeScan({ vehicleId: vehicle.id }));
		storage.codeScans.listAll();

		removeVehicle(storage);

		expect(storage.codeScans.listAll()).toEqual([]);
	});

	it("stops reporting an unreadable recording chunk", () => {
		const { storage } = createStorageFixture({ [`recordingChunk/${vehicle.id}/0`]: "unreadable" });
		storage.recordingChunks.listAll();

		removeVehicle(storage);

		expect(storage.countUnreadable()).toBe(0);
	});

	it("notifies the listeners once", () => {
		const { storage } = createStorageFixture();
		seedHistory(storage, vehicle);
		const handleChange = subscribeToChanges(storage);

		removeVehicle(storage);

		expect(handleChange).toHaveBeenCalledTimes(1);
	});

	it.each(["save", "retainInMemory"])("discards a later %s for the removed vehicle", (method) => {
		const { storage } = createStorageFixture();
		seedHistory(storage, vehicle);
		removeVehicle(storage);

		storage.codeScans[method](buildCodeScan({ vehicleId: vehicle.id }));

		expect(storage.codeScans.listAll()).toEqual([]);
	});

	it("accepts records again once the vehicle is saved again", () => {
		const { storage, reopenStorage } = createStorageFixture();
		seedHistory(storage, vehicle);
		removeVehicle(storage);

		const { scans } = seedHistory(storage, vehicle, 1);

		expect(reopenStorage().codeScans.listAll()).toEqual(scans);
	});
});

it("remembers modules under a removed VIN pattern once another vehicle has it", () => {
	const { storage } = createStorageFixture();
	const knownModules = { ownerId: "KMHD84LFG", make: "Hyundai", search: { state: "complete" }, modules: [] };
	storage.removeOwner(knownModules.ownerId);
	storage.vehicles.save(buildVehicle({ vinPattern: knownModules.ownerId }));

	storage.knownModules.save(knownModules);

	expect(storage.knownModules.listAll()).toEqual([knownModules]);
});

it("keeps the records of other owners when one is removed", () => {
	const { storage, getEntries } = createStorageFixture();
	seedHistory(storage);
	const expectedEntries = getEntries();
	seedHistory(storage, vehicle);

	storage.removeOwner(vehicle.id);

	expect(getEntries()).toEqual(expectedEntries);
});

describe("a retained record", () => {
	const scan = buildCodeScan({ vehicleId: vehicle.id });

	function createFixtureWithRetainedScan() {
		const fixture = createStorageFixture();
		fixture.storage.codeScans.retainInMemory(scan);
		return fixture;
	}

	it.each([
		["the next successful write", (storage) => storage.vehicles.save(vehicle)],
		["saveRetained", (storage) => storage.saveRetained()],
	])("is saved by %s", (_description, triggerRetry) => {
		const { storage, reopenStorage } = createFixtureWithRetainedScan();

		triggerRetry(storage);

		expect(reopenStorage().codeScans.listAll()).toEqual([scan]);
		expect(storage.hasRetainedRecords()).toBe(false);
	});

	it("stays retained, with no failure notification, when the retry fails", () => {
		const { storage, limitWrites } = createFixtureWithRetainedScan();
		const handleWriteFailure = jest.fn();
		storage.onWriteFailure(handleWriteFailure);
		limitWrites(0);

		storage.saveRetained();

		expect(storage.hasRetainedRecords()).toBe(true);
		expect(handleWriteFailure).not.toHaveBeenCalled();
	});

	it("does not overwrite a later version of itself", () => {
		const { storage, reopenStorage } = createFixtureWithRetainedScan();

		storage.codeScans.save({ ...scan, status: "cancelled" });

		expect(reopenStorage().codeScans.listAll()).toMatchObject([{ status: "cancelled" }]);
	});

	it("is not saved after its removal", () => {
		const { storage, getEntries } = createFixtureWithRetainedScan();
		storage.codeScans.remove(scan);

		storage.saveRetained();

		expect(getEntries()).toEqual({});
	});
});

describe("batchChanges", () => {
	it("merges the notifications of nested batches", () => {
		const { storage } = createStorageFixture();
		const handleChange = subscribeToChanges(storage);

		storage.batchChanges(() => {
			storage.batchChanges(() => seedHistory(storage));
			seedHistory(storage);
		});

		expect(handleChange).toHaveBeenCalledTimes(1);
	});

	it("does not notify when nothing changed", () => {
		const { storage } = createStorageFixture();
		const handleChange = subscribeToChanges(storage);

		storage.batchChanges(storage.vehicles.listAll);

		expect(handleChange).not.toHaveBeenCalled();
	});

	it("notifies for the changes that preceded an exception", () => {
		const { storage } = createStorageFixture();
		const handleChange = subscribeToChanges(storage);
		const saveVehicles = () => [vehicle, buildVehicle({ year: null })].map(storage.vehicles.save);

		expect(() => storage.batchChanges(saveVehicles)).toThrow(/year/);
		expect(handleChange).toHaveBeenCalledTimes(1);
	});
});
