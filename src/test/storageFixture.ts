import { createBackup } from "@/storage/backup/createBackup";
import { readBackup } from "@/storage/backup/readBackup";
import { restoreRecords } from "@/storage/backup/restoreRecords";
import { createStorage } from "@/storage/storage";
import { createMemoryKeyValueStore } from "../../dev/services/fakeKeyValueStore";

/** Storage that opens with the raw `entries`. After `limitWrites(count)`, the disk is full `count` writes later. */
export function createStorageFixture(entries = {}) {
	const keyValueStore = createMemoryKeyValueStore();
	for (const [key, value] of Object.entries(entries)) keyValueStore.set(key, value);
	let remainingWriteCount = Number.POSITIVE_INFINITY;

	function setValue(key, value) {
		if (remainingWriteCount === 0) throw new Error(`No space left to set key "${key}"`);
		remainingWriteCount -= 1;
		keyValueStore.set(key, value);
	}

	return {
		storage: createStorage({ ...keyValueStore, set: setValue }),
		getEntries: () => Object.fromEntries(keyValueStore.getAllKeys().map((key) => [key, keyValueStore.getString(key)])),
		/** What a relaunched app would find. */
		reopenStorage: () => createStorage(keyValueStore),
		limitWrites: (count) => {
			remainingWriteCount = count;
		},
	};
}

/** Finds the repositories by shape, so that a new one is included without a change here. */
export function listRecordsByRepository(storage) {
	const repositories = Object.entries(storage).filter(([, member]) => member.listAll);
	return Object.fromEntries(repositories.map(([name, repository]) => [name, repository.listAll()]));
}

export function createBackupText(storage) {
	return createBackup(storage, new Date()).chunks.join("");
}

/** Returns the restore's result, or the `status` with which `text` was refused. */
export async function restoreBackupText(storage, text) {
	const backup = await readBackup({ byteCount: Buffer.byteLength(text), readText: async () => text }, storage);
	return backup.status === "valid" ? restoreRecords(storage, backup.records) : backup;
}
