import type { Storage } from "../storage";
import {
	BACKUP_REPOSITORY_NAMES,
	type BackupRecords,
	type BackupRepositoryName,
	getBackupRepository,
} from "./backupFormat";
import { countItems, type ItemCounts } from "./itemCounts";

export interface RestoreResult {
	/** After "storageFull", restoring the same records again adds the remainder. */
	status: "restored" | "nothingMissing" | "storageFull";
	addedCounts: ItemCounts;
}

/** Saves each of `records` whose key holds no readable record, and stops at the first failed write. */
export function restoreRecords(storage: Storage, records: BackupRecords): RestoreResult {
	const addedCountByName = new Map<BackupRepositoryName, number>();
	const getAddedCount = (name: BackupRepositoryName): number => addedCountByName.get(name) ?? 0;

	function saveMissingRecords(): RestoreResult["status"] {
		for (const name of BACKUP_REPOSITORY_NAMES) {
			const repository = getBackupRepository(storage, name);
			// A backup lists the newest first, so an interrupted restore never presents an old scan as the latest.
			for (const record of records[name]) {
				if (repository.isStored(record)) continue;
				if (!repository.save(record)) return "storageFull";
				addedCountByName.set(name, getAddedCount(name) + 1);
			}
		}
		return addedCountByName.size > 0 ? "restored" : "nothingMissing";
	}

	const status = storage.batchChanges(saveMissingRecords);
	return { status, addedCounts: countItems(getAddedCount) };
}
