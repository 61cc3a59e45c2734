import type { z } from "zod";
import type { KeyValueStore } from "@/services/keyValueStore";
import { createKeyIndex, createUncachedKeyIndex, formatStorageKey, type RecordKey } from "./keyIndex";
import { parseRecord, serializeRecord } from "./recordFormat";

interface RepositoryDefinition<Item> {
	/** The first segment of each storage key. */
	name: string;
	schema: z.ZodType<Item>;
	getKey(record: Item): RecordKey;
	/** False for records that are numerous and rarely queried. `retainInMemory` then has no effect. */
	areKeysCached?: boolean;
}

export interface RepositoryDependencies {
	keyValueStore: KeyValueStore;
	storageKeys: string[];
	isOwnerRemoved(ownerId: string): boolean;
	onChange(): void;
	onWriteFailure(): void;
}

/**
 * The records of one type, one storage key each. Queries skip unreadable records, and return the same object for a
 * record until it changes. "Latest" and "newest first" refer to `sortKey`.
 */
export interface Repository<Item> {
	schema: z.ZodType<Item>;
	/** Returns false, and changes nothing, when the write fails. Discards a record whose owner has been removed. */
	save(record: Item): boolean;
	/** Makes a record that could not be saved available to queries until the app closes. */
	retainInMemory(record: Item): void;
	remove(record: Item): void;
	/** Removes readable and unreadable records alike. */
	removeByOwner(ownerId: string, sortKeyPrefix?: string): void;
	removeAll(): void;
	/** True when a readable record is stored under the key of `record`. */
	isStored(record: Item): boolean;
	findLatest(ownerId: string): Item | null;
	/** Finds the record whose `sortKey` ends with `id`. */
	findById(ownerId: string, id: string): Item | null;
	/** Newest first. With `isLastRecord`, it stops after the first match and reads no older record. */
	list(ownerId: string, isLastRecord?: (record: Item) => boolean): Item[];
	listAll(): Item[];
	/** Oldest first and uncached, for data too large to hold in memory. */
	stream(ownerId: string, sortKeyPrefix?: string): Iterable<Item>;
	/** The records of every owner, each owner's newest first, uncached. */
	streamAll(): Iterable<Item>;
	count(ownerId: string): number;
	/** The number of unreadable records that queries have encountered so far. */
	countUnreadable(): number;
}

export function createRepository<Item>(
	{ name, schema, getKey, areKeysCached = true }: RepositoryDefinition<Item>,
	{ keyValueStore, storageKeys, isOwnerRemoved, onChange, onWriteFailure }: RepositoryDependencies,
): Repository<Item> {
	const keyIndex = areKeysCached ? createKeyIndex(name, storageKeys) : createUncachedKeyIndex(name, keyValueStore);
	const recordCache = new Map<string, Item | null>();
	const unreadableKeys = new Set<string>();

	function readRecord(key: RecordKey): Item | null {
		const storageKey = formatStorageKey(name, key);
		const text = keyValueStore.getString(storageKey);
		if (text === undefined) return null;
		const record = parseRecord(text, schema);
		if (record === null) unreadableKeys.add(storageKey);
		return record;
	}

	function readCachedRecord(key: RecordKey): Item | null {
		const storageKey = formatStorageKey(name, key);
		if (!recordCache.has(storageKey)) recordCache.set(storageKey, readRecord(key));
		return recordCache.get(storageKey) ?? null;
	}

	function listRecords(ownerId: string, isLastRecord?: (record: Item) => boolean): Item[] {
		const records: Item[] = [];
		for (const key of keyIndex.listKeys(ownerId).reverse()) {
			const record = readCachedRecord(key);
			if (record === null) continue;
			records.push(record);
			if (isLastRecord?.(record)) break;
		}
		return records;
	}

	function listKeysByPrefix(ownerId: string, sortKeyPrefix = ""): RecordKey[] {
		return keyIndex.listKeys(ownerId).filter(({ sortKey }) => sortKey.startsWith(sortKeyPrefix));
	}

	function listAllKeys(): RecordKey[] {
		return keyIndex.listOwnerIds().flatMap(keyIndex.listKeys);
	}

	function* streamRecords(keys: RecordKey[]): Iterable<Item> {
		for (const key of keys) {
			const record = recordCache.get(formatStorageKey(name, key)) ?? readRecord(key);
			if (record !== null) yield record;
		}
	}

	/** Copies an unreadable value to a key of its own, so that saving to `key` does not destroy it. */
	function preserveUnreadableValue(key: RecordKey): void {
		const text = keyValueStore.getString(formatStorageKey(name, key));
		if (text === undefined || readRecord(key) !== null) return;
		keyValueStore.set(formatStorageKey(`unreadable.${Date.now()}.${name}`, key), text);
	}

	function removeKeys(keys: RecordKey[]): void {
		for (const key of keys) {
			const storageKey = formatStorageKey(name, key);
			keyValueStore.remove(storageKey);
			keyIndex.removeKey(key);
			recordCache.delete(storageKey);
			unreadableKeys.delete(storageKey);
		}
		onChange();
	}

	return {
		schema,
		save: (record) => {
			const key = getKey(record);
			if (isOwnerRemoved(key.ownerId)) return true;
			const storageKey = formatStorageKey(name, key);
			const text = serializeRecord(record, schema);
			try {
				preserveUnreadableValue(key);
				keyValueStore.set(storageKey, text);
			} catch {
				onWriteFailure();
				return false;
			}
			keyIndex.addKey(key);
			recordCache.delete(storageKey);
			unreadableKeys.delete(storageKey);
			onChange();
			return true;
		},
		retainInMemory: (record) => {
			const key = getKey(record);
			if (isOwnerRemoved(key.ownerId)) return;
			keyIndex.addKey(key);
			recordCache.set(formatStorageKey(name, key), record);
			onChange();
		},
		remove: (record) => removeKeys([getKey(record)]),
		removeByOwner: (ownerId, sortKeyPrefix) => removeKeys(listKeysByPrefix(ownerId, sortKeyPrefix)),
		removeAll: () => {
			recordCache.clear();
			unreadableKeys.clear();
			removeKeys(listAllKeys());
		},
		isStored: (record) => readRecord(getKey(record)) !== null,
		findLatest: (ownerId) => listRecords(ownerId, () => true)[0] ?? null,
		findById: (ownerId, id) => {
			const key = keyIndex.listKeys(ownerId).find(({ sortKey }) => sortKey.endsWith(id));
			return key ? readCachedRecord(key) : null;
		},
		list: listRecords,
		listAll: () => keyIndex.listOwnerIds().flatMap((ownerId) => listRecords(ownerId)),
		stream: (ownerId, sortKeyPrefix) => streamRecords(listKeysByPrefix(ownerId, sortKeyPrefix)),
		streamAll: () => streamRecords(listAllKeys().reverse()),
		count: (ownerId) => keyIndex.listKeys(ownerId).length,
		countUnreadable: () => unreadableKeys.size,
	};
}
