import { randomUUID } from "node:crypto";
import { buildCodeScan, buildVehicle } from "@/test/builders";
import { buildRecording, buildRecordingChunk } from "@/test/recordingBuilders";
import { createStorageFixture } from "@/test/storageFixture";
import { FORMAT_VERSION } from "./recordFormat";

const vehicle = buildVehicle({ nickname: "Škoda 🚗" });
const [januaryScan, februaryScan, marchScan] = ["01", "02", "03"].map((month) =>
	buildCodeScan({ vehicleId: vehicle.id, startedAt: `2026-${month}-01T09:00:00.000Z` }),
);

function createFixtureWithScans() {
	const fixture = createStorageFixture();
	for (const scan of [februaryScan, marchScan, januaryScan]) fixture.storage.codeScans.save(scan);
	return fixture;
}

describe("saving", () => {
	it("returns an equal record after a relaunch", () => {
		const { storage, reopenStorage } = createStorageFixture();

		storage.vehicles.save(vehicle);

		expect(reopenStorage().vehicles.listAll()).toEqual([vehicle]);
	});

	it("replaces the record that has the same key", () => {
		const { storage } = createStorageFixture();
		storage.vehicles.save(vehicle);
		storage.vehicles.listAll();

		storage.vehicles.save({ ...vehicle, nickname: "Renamed" });

		expect(storage.vehicles.listAll()).toMatchObject([{ nickname: "Renamed" }]);
	});

	it("throws for a record that could not be read back, and writes nothing", () => {
		const { storage, getEntries } = createStorageFixture();

		expect(() => storage.vehicles.save({ ...vehicle, vinPattern: "KMHD84LF5GU123456" })).toThrow(/vinPattern/);
		expect(getEntries()).toEqual({});
	});
});

describe("queries", () => {
	it("lists newest first, whatever the order of saving", () => {
		const { reopenStorage } = createFixtureWithScans();

		expect(reopenStorage().codeScans.list(vehicle.id)).toEqual([marchScan, februaryScan, januaryScan]);
	});

	it("stops listing at the first record that matches isLastRecord", () => {
		const { storage } = createFixtureWithScans();

		const scans = storage.codeScans.list(vehicle.id, ({ id }) => id === februaryScan.id);

		expect(scans).toEqual([marchScan, februaryScan]);
	});

	it("finds a record by its ID", () => {
		const { storage } = createFixtureWithScans();

		expect(storage.codeScans.findById(vehicle.id, februaryScan.id)).toEqual(februaryScan);
	});

	it("finds no record of another owner", () => {
		const { storage } = createFixtureWithScans();

		expect(storage.codeScans.findById(randomUUID(), februaryScan.id)).toBeNull();
	});

	it("returns the same object while a record is unchanged", () => {
		const { storage } = createFixtureWithScans();
		const latestScan = storage.codeScans.findLatest(vehicle.id);

		storage.codeScans.remove(januaryScan);

		expect(storage.codeScans.findLatest(vehicle.id)).toBe(latestScan);
	});

	it("streams the chunks of one recording in numeric order", () => {
		const { storage } = createStorageFixture();
		const recording = buildRecording({ vehicleId: vehicle.id });
		for (const index of [10, 2, 1]) storage.recordingChunks.save(buildRecordingChunk(recording, [], index));
		storage.recordingChunks.save(buildRecordingChunk(buildRecording({ vehicleId: vehicle.id }), []));

		const chunks = [...storage.recordingChunks.stream(vehicle.id, recording.id)];

		expect(chunks.map(({ index }) => index)).toEqual([1, 2, 10]);
	});

	it("caches no key of a recording chunk", () => {
		const { storage, reopenStorage } = createStorageFixture();
		storage.recordingChunks.save(buildRecordingChunk(buildRecording({ vehicleId: vehicle.id }), []));

		reopenStorage().recordingChunks.removeAll();

		expect(storage.recordingChunks.count(vehicle.id)).toBe(0);
	});
});

describe.each([
	["invalid JSON", '{"version":1,"rec'],
	["a record that fails its schema", JSON.stringify({ version: FORMAT_VERSION, record: { ...vehicle, year: "old" } })],
	["a newer format version", JSON.stringify({ version: FORMAT_VERSION + 1, record: vehicle })],
])("a stored value with %s", (_description, text) => {
	const entries = { [`vehicle/${vehicle.id}/current`]: text };

	it("does not hide the readable records", () => {
		const { storage } = createStorageFixture(entries);
		const otherVehicle = buildVehicle();

		storage.vehicles.save(otherVehicle);

		expect(storage.vehicles.listAll()).toEqual([otherVehicle]);
	});

	it("is reported and kept", () => {
		const { storage, getEntries } = createStorageFixture(entries);

		storage.vehicles.listAll();

		expect(storage.countUnreadable()).toBe(1);
		expect(getEntries()).toEqual(entries);
	});

	it("survives a save to its key", () => {
		const { storage, getEntries } = createStorageFixture(entries);

		storage.vehicles.save(vehicle);

		expect(Object.values(getEntries())).toContain(text);
	});

	it("is no longer reported once a readable record has its key", () => {
		const { storage } = createStorageFixture(entries);
		storage.vehicles.listAll();

		storage.vehicles.save(vehicle);

		expect(storage.countUnreadable()).toBe(0);
	});

	it("is not overwritten when there is no space to preserve it", () => {
		const { storage, getEntries, limitWrites } = createStorageFixture(entries);
		limitWrites(0);

		storage.vehicles.save(vehicle);

		expect(getEntries()).toEqual(entries);
	});
});

describe("a failed write", () => {
	it("returns false and notifies the failure listeners", () => {
		const { storage, limitWrites } = createStorageFixture();
		const handleWriteFailure = jest.fn();
		storage.onWriteFailure(handleWriteFailure);
		limitWrites(0);

		const isSaved = storage.vehicles.save(vehicle);

		expect(isSaved).toBe(false);
		expect(handleWriteFailure).toHaveBeenCalledTimes(1);
	});

	it("keeps the saved version of the record", () => {
		const { storage, limitWrites } = createStorageFixture();
		storage.vehicles.save(vehicle);
		limitWrites(0);

		storage.vehicles.save({ ...vehicle, nickname: "Renamed" });

		expect(storage.vehicles.listAll()).toEqual([vehicle]);
	});

	it("can be retained for queries without a write", () => {
		const { storage, reopenStorage } = createStorageFixture();

		storage.codeScans.retainInMemory(marchScan);

		expect(storage.codeScans.findLatest(vehicle.id)).toEqual(marchScan);
		expect(reopenStorage().codeScans.findLatest(vehicle.id)).toBeNull();
	});
});
