import { padBackup, seedHistory } from "@/test/backupBuilders";
import { buildCodeScan, buildVehicle } from "@/test/builders";
import { createBackupText, createStorageFixture, restoreBackupText } from "@/test/storageFixture";
import { createBackup } from "./createBackup";

/** Its nickname has more UTF-8 bytes than characters. */
const vehicle = buildVehicle({ nickname: "Škoda 🚗" });

async function countRestoredItems(text) {
	const { addedCounts } = await restoreBackupText(createStorageFixture().storage, text);
	return addedCounts;
}

describe("the size limit", () => {
	function createPaddedBackup(excessByteCount) {
		const { storage } = createStorageFixture();
		seedHistory(storage, vehicle);
		padBackup(storage, vehicle, excessByteCount);
		return createBackup(storage, new Date());
	}

	it("writes and restores a file of exactly the limit", async () => {
		const { chunks } = createPaddedBackup(0);

		expect(await countRestoredItems(chunks.join(""))).toMatchObject({ scans: 3, recordings: 1 });
	});

	it("omits the recordings of a file that would be one byte larger", async () => {
		const { chunks, areRecordingsOmitted } = createPaddedBackup(1);

		expect(areRecordingsOmitted).toBe(true);
		expect(await countRestoredItems(chunks.join(""))).toMatchObject({ scans: 3, recordings: 0 });
	});

	it("creates no backup that is too large without recordings", () => {
		expect(createPaddedBackup(100_000)).toBeNull();
	});
});

it.each([
	["vehicle", { vehicles: 1, scans: 3, recordings: 1 }],
	["codeScan", { vehicles: 2, scans: 5, recordings: 2 }],
	["recording", { vehicles: 2, scans: 6, recordings: 1 }],
])("reports an unreadable %s and omits it with its dependents", async (keyPrefix, expectedCounts) => {
	const source = createStorageFixture();
	seedHistory(source.storage);
	seedHistory(source.storage);
	const unreadableKey = Object.keys(source.getEntries()).find((key) => key.startsWith(`${keyPrefix}/`));
	const { storage } = createStorageFixture({ ...source.getEntries(), [unreadableKey]: "unreadable" });

	const { chunks, unreadableCount } = createBackup(storage, new Date());

	expect(unreadableCount).toBe(1);
	expect(await countRestoredItems(chunks.join(""))).toMatchObject(expectedCounts);
});

it("includes a scan that is only in memory because the disk was full", async () => {
	const { storage } = createStorageFixture();
	storage.vehicles.save(vehicle);
	storage.codeScans.retainInMemory(buildCodeScan({ vehicleId: vehicle.id }));

	const text = createBackupText(storage);

	expect(await countRestoredItems(text)).toMatchObject({ scans: 1 });
});
