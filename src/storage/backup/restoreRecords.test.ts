import { buildBackupText, seedHistory } from "@/test/backupBuilders";
import { buildVehicle } from "@/test/builders";
import { createBackupText, createStorageFixture, restoreBackupText } from "@/test/storageFixture";

const source = createStorageFixture();
const { vehicle, scans } = seedHistory(source.storage);
const BACKUP_TEXT = createBackupText(source.storage);
const RECORD_COUNT = Object.keys(source.getEntries()).length;

it.each(["=1+1", "<b>x</b>", "../a", "Škoda 🚗", 'a "b"\r\n\\'])("keeps the nickname %j", async (nickname) => {
	const { storage } = createStorageFixture();

	await restoreBackupText(storage, buildBackupText(buildVehicle({ nickname })));

	expect(storage.vehicles.listAll()).toMatchObject([{ nickname }]);
});

it("counts only the items that were missing", async () => {
	const { storage } = createStorageFixture();
	storage.vehicles.save(vehicle);
	storage.codeScans.save(scans[0]);

	const result = await restoreBackupText(storage, BACKUP_TEXT);

	expect(result).toEqual({
		status: "restored",
		addedCounts: { vehicles: 0, scans: 2, clears: 0, fixChecks: 0, recordings: 1 },
	});
});

it("replaces and removes nothing", async () => {
	const { storage, getEntries } = createStorageFixture();
	seedHistory(storage, { ...vehicle, nickname: "Renamed since the backup" });
	const entriesBefore = getEntries();

	await restoreBackupText(storage, BACKUP_TEXT);

	expect(getEntries()).toEqual({ ...source.getEntries(), ...entriesBefore });
});

it("writes nothing the second time", async () => {
	const { storage, limitWrites } = createStorageFixture();
	await restoreBackupText(storage, BACKUP_TEXT);
	limitWrites(0);

	const { status } = await restoreBackupText(storage, BACKUP_TEXT);

	expect(status).toBe("nothingMissing");
});

it("recovers an unreadable record and preserves the unreadable value", async () => {
	const { storage, getEntries } = createStorageFixture({ [`vehicle/${vehicle.id}/current`]: "unreadable" });

	await restoreBackupText(storage, BACKUP_TEXT);

	expect(storage.vehicles.listAll()).toEqual([vehicle]);
	expect(Object.values(getEntries())).toContain("unreadable");
});

it("restores every record after clearAll, without a relaunch", async () => {
	const { storage, getEntries } = createStorageFixture(source.getEntries());
	storage.clearAll();

	await restoreBackupText(storage, BACKUP_TEXT);

	expect(getEntries()).toEqual(source.getEntries());
});

it("notifies the listeners once for 5,000 scans", async () => {
	const { storage } = createStorageFixture();
	const handleChange = jest.fn();
	storage.onChange(handleChange);

	await restoreBackupText(storage, buildBackupText(vehicle, 5000));

	expect(storage.codeScans.count(vehicle.id)).toBe(5000);
	expect(handleChange).toHaveBeenCalledTimes(1);
});

describe("when the disk fills up", () => {
	it("reports what was added", async () => {
		const { storage, limitWrites } = createStorageFixture();
		limitWrites(3);

		const result = await restoreBackupText(storage, BACKUP_TEXT);

		expect(result).toMatchObject({ status: "storageFull", addedCounts: { vehicles: 1, scans: 2, recordings: 0 } });
	});

	it("does not present an old scan as the latest", async () => {
		const { storage, limitWrites } = createStorageFixture();
		limitWrites(2);

		await restoreBackupText(storage, BACKUP_TEXT);

		expect(storage.codeScans.list(vehicle.id)).toEqual([scans.at(-1)]);
	});

	it("does not list a recording that lacks samples", async () => {
		const { storage, limitWrites } = createStorageFixture();
		limitWrites(RECORD_COUNT - 1);

		await restoreBackupText(storage, BACKUP_TEXT);

		expect(storage.recordings.listAll()).toEqual([]);
	});

	it.each([...Array(RECORD_COUNT).keys()])("resumes after %i writes", async (writeCount) => {
		const { storage, limitWrites, reopenStorage, getEntries } = createStorageFixture();
		limitWrites(writeCount);
		await restoreBackupText(storage, BACKUP_TEXT);

		await restoreBackupText(reopenStorage(), BACKUP_TEXT);

		expect(getEntries()).toEqual(source.getEntries());
	});
});
