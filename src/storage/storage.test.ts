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
