import type { Storage } from "../storage";
import type { BackupRepositoryName } from "./backupFormat";

/** The records that the user sees as items. The others, such as a recording's chunks, only support these. */
export const ITEM_TYPES = ["vehicles", "scans", "clears", "fixChecks", "recordings"] as const;

export type ItemCounts = Record<(typeof ITEM_TYPES)[number], number>;

export function countItems(countRecords: (name: BackupRepositoryName) => number): ItemCounts {
	return {
		vehicles: countRecords("vehicles"),
		scans: countRecords("codeScans") + countRecords("moduleScans") + countRecords("selfTestScans"),
		clears: countRecords("clearRecords"),
		fixChecks: countRecords("fixChecks"),
		recordings: countRecords("recordings"),
	};
}

/** Counts keys, so it reads no scan. */
export function countStoredItems(storage: Storage): ItemCounts {
	const vehicles = storage.vehicles.listAll();
	return countItems((name) => vehicles.reduce((total, { id }) => total + storage[name].count(id), 0));
}
