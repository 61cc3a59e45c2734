// The fixtures stand for data on users' phones. Never edit them to pass a test: see docs/privacy-and-storage.md.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { createStorageFixture, listRecordsByRepository, restoreBackupText } from "@/test/storageFixture";
import STORED_VALUES from "./fixtures/version1StoredValues.json";

/** A JSON file. Its extension keeps the formatter from changing its bytes. */
const BACKUP_TEXT = readFileSync(join(__dirname, "fixtures/version1Backup.txt"), "utf8");

function collectRecords(recordsByRepository) {
	return new Set(Object.values(recordsByRepository).flat());
}

it("opens every stored value with all of its fields", () => {
	const expectedRecords = Object.values(STORED_VALUES).map((text) => JSON.parse(text).record);

	const { storage } = createStorageFixture(STORED_VALUES);

	expect(collectRecords(listRecordsByRepository(storage))).toEqual(new Set(expectedRecords));
});

it("saves every record under the key that it was read from", () => {
	const recordsByRepository = listRecordsByRepository(createStorageFixture(STORED_VALUES).storage);
	const { storage, getEntries } = createStorageFixture();

	for (const [name, records] of Object.entries(recordsByRepository)) records.forEach(storage[name].save);

	expect(Object.keys(getEntries()).sort()).toEqual(Object.keys(STORED_VALUES).sort());
});

it("restores every record of the backup with all of its fields", async () => {
	const { storage } = createStorageFixture();

	await restoreBackupText(storage, BACKUP_TEXT);

	expect(collectRecords(listRecordsByRepository(storage))).toEqual(collectRecords(JSON.parse(BACKUP_TEXT).records));
});
