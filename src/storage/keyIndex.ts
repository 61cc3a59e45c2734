import type { KeyValueStore } from "@/services/keyValueStore";

/** A record's location. `ownerId` is usually a vehicle ID, and `sortKey` orders that owner's records. */
export interface RecordKey {
	ownerId: string;
	sortKey: string;
}

/** The keys of one repository. */
interface KeyIndex {
	addKey(key: RecordKey): void;
	removeKey(key: RecordKey): void;
	/** Ascending by `sortKey`. */
	listKeys(ownerId: string): RecordKey[];
	listOwnerIds(): string[];
}

export function formatStorageKey(repositoryName: string, { ownerId, sortKey }: RecordKey): string {
	return `${repositoryName}/${ownerId}/${sortKey}`;
}

export function parseStorageKey(storageKey: string): RecordKey {
	const [, ownerId = "", sortKey = ""] = storageKey.split("/");
	return { ownerId, sortKey };
}

/** Caches the keys in memory, so that a query does not list every key in MMKV. */
export function createKeyIndex(repositoryName: string, storageKeys: string[]): KeyIndex {
	const sortKeysByOwnerId = new Map<string, Set<string>>();

	function addKey({ ownerId, sortKey }: RecordKey): void {
		const sortKeys = sortKeysByOwnerId.get(ownerId) ?? new Set<string>();
		sortKeysByOwnerId.set(ownerId, sortKeys.add(sortKey));
	}

	for (const storageKey of storageKeys) {
		if (storageKey.startsWith(`${repositoryName}/`)) addKey(parseStorageKey(storageKey));
	}

	return {
		addKey,
		removeKey: ({ ownerId, sortKey }) => {
			sortKeysByOwnerId.get(ownerId)?.delete(sortKey);
		},
		listKeys: (ownerId) => [...(sortKeysByOwnerId.get(ownerId) ?? [])].sort().map((sortKey) => ({ ownerId, sortKey })),
		listOwnerIds: () => [...sortKeysByOwnerId.keys()],
	};
}

/** Lists the keys of `keyValueStore` for each query, so that memory use does not grow with the record count. */
export function createUncachedKeyIndex(repositoryName: string, keyValueStore: KeyValueStore): KeyIndex {
	const readKeyIndex = (): KeyIndex => createKeyIndex(repositoryName, keyValueStore.getAllKeys());
	return {
		addKey: () => {},
		removeKey: () => {},
		listKeys: (ownerId) => readKeyIndex().listKeys(ownerId),
		listOwnerIds: () => readKeyIndex().listOwnerIds(),
	};
}
