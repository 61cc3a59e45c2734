import type { KeyValueStore } from "@/services/keyValueStore";

/** A record's location. `ownerId` is usually a vehicle ID, and `sortKey` orders that owner's records. */
export interface RecordKey {
	ownerId: string;
	sortKey: string;
}

/** The sort keys under each "repositoryName/ownerId" prefix. */
export type KeyGroups = Map<string, string[]>;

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

export function readKeyGroups(keyValueStore: KeyValueStore): KeyGroups {
	const keyGroups: KeyGroups = new Map();
	for (const storageKey of keyValueStore.getAllKeys()) {
		const separatorIndex = storageKey.lastIndexOf("/");
		const prefix = storageKey.slice(0, separatorIndex);
		const sortKeys = keyGroups.get(prefix) ?? [];
		if (sortKeys.length === 0) keyGroups.set(prefix, sortKeys);
		sortKeys.push(storageKey.slice(separatorIndex + 1));
	}
	return keyGroups;
}

/** Caches the keys in memory, so that a query does not list every key in MMKV. */
export function createKeyIndex(repositoryName: string, keyGroups: KeyGroups): KeyIndex {
	const sortKeysByOwnerId = new Map<string, Set<string>>();
	const sortedKeyCache = new Map<string, RecordKey[]>();

	function addKey({ ownerId, sortKey }: RecordKey): void {
		const sortKeys = sortKeysByOwnerId.get(ownerId) ?? new Set<string>();
		sortKeysByOwnerId.set(ownerId, sortKeys.add(sortKey));
		sortedKeyCache.delete(ownerId);
	}

	function listKeys(ownerId: string): RecordKey[] {
		const keys =
			sortedKeyCache.get(ownerId) ??
			[...(sortKeysByOwnerId.get(ownerId) ?? [])].sort().map((sortKey) => ({ ownerId, sortKey }));
		sortedKeyCache.set(ownerId, keys);
		return [...keys];
	}

	for (const [prefix, sortKeys] of keyGroups) {
		if (prefix.startsWith(`${repositoryName}/`))
			sortKeysByOwnerId.set(parseStorageKey(prefix).ownerId, new Set(sortKeys));
	}

	return {
		addKey,
		removeKey: ({ ownerId, sortKey }) => {
			sortKeysByOwnerId.get(ownerId)?.delete(sortKey);
			sortedKeyCache.delete(ownerId);
		},
		listKeys,
		listOwnerIds: () => [...sortKeysByOwnerId.keys()],
	};
}

/** Lists the keys of `keyValueStore` for each query, so that memory use does not grow with the record count. */
export function createUncachedKeyIndex(repositoryName: string, keyValueStore: KeyValueStore): KeyIndex {
	const readKeyIndex = (): KeyIndex => createKeyIndex(repositoryName, readKeyGroups(keyValueStore));
	return {
		addKey: () => {},
		removeKey: () => {},
		listKeys: (ownerId) => readKeyIndex().listKeys(ownerId),
		listOwnerIds: () => readKeyIndex().listOwnerIds(),
	};
}
