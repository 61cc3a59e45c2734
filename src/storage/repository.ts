import type { z } from "zod";
import type { KeyValueStore } from "@/services/keyValueStore";
import { createKeyIndex, createUncachedKeyIndex, formatStorageKey, type KeyGroups, type RecordKey } from "./keyIndex";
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
	keyGroups: KeyGroups;
	isOwnerRemoved(ownerId: string): boolean;
	onChange(): void;
	onWriteSuccess(): void;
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
	/** Makes a record that could not be saved available to queries, and to `saveRetained`. */
	retainInMemory(record: Item): void;
	/** Like `save`, for a result that the driver must see even when storage is full. */
	saveOrRetain(record: Item): boolean;
	/** Retries the write of each retained record. It stops at the first failure, and does not report it. */
	saveRetained(): void;
	remove(record: Item): void;
	/** Removes readable and unreadable records alike. */
	removeByOwner(ownerId: string, sortKeyPrefix?: string): void;
	removeAll(): void;
	/** True when a readable record is stored under the key of `record`. */
	isStored(record: Item): boolean;
	findLatest(ownerId: string): Item | null;
	/** Includes the keys of unreadable records. */
	findLatestKey(ownerId: string): RecordKey | null;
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
	countRetained(): number;
	/** The number of unreadable records that queries have encountered so far. */
	countUnreadable(): number;
}

export function createRepository<Item>(
	{ name, schema, getKey, areKeysCached = true }: RepositoryDefinition<Item>,
	{ keyValueStore, keyGroups, isOwnerRemoved, onChange, onWriteSuccess, onWriteFailure }: RepositoryDependencies,
): Repository<Item> {
	const keyIndex = areKeysCached ? createKeyIndex(name, keyGroups) : createUncachedKeyIndex(name, keyValueStore);
	const recordCache = new Map<string, Item | null>();
	const retainedRecords = new Map<string, Item>();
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
		return retainedRecords.get(storageKey) ?? recordCache.get(storageKey) ?? null;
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
			const storageKey = formatStorageKey(name, key);
			const record = retainedRecords.get(storageKey) ?? recordCache.get(storageKey) ?? readRecord(key);
			if (record !== null) yield record;
		}
	}

	/** Copies an unreadable value to a key of its own, so that saving to `key` does not destroy it. */
	function preserveUnreadableValue(key: RecordKey): void {
		const text = keyValueStore.getString(formatStorageKey(name, key));
		if (text === undefined || readRecord(key) !== null) return;
		keyValueStore.set(formatStorageKey(`unreadable.${Date.now()}.${name}`, key), text);
	}

	function evictRecord(storageKey: string): void {
		recordCache.delete(storageKey);
		retainedRecords.delete(storageKey);
		unreadableKeys.delete(storageKey);
	}

	function writeRecord(record: Item): boolean {
		const key = getKey(record);
		const storageKey = formatStorageKey(name, key);
		const text = serializeRecord(record, schema);
		try {
			preserveUnreadableValue(key);
			keyValueStore.set(storageKey, text);
		} catch {
			return false;
		}
		keyIndex.addKey(key);
		evictRecord(storageKey);
		onChange();
		return true;
	}

	function removeKeys(keys: RecordKey[]): void {
		for (const key of keys) {
			const storageKey = formatStorageKey(name, key);
			keyValueStore.remove(storageKey);
			keyIndex.removeKey(key);
			evictRecord(storageKey);
		}
		onChange();
	}

	function saveRecord(record: Item): boolean {
		if (isOwnerRemoved(getKey(record).ownerId)) return true;
		const isSaved = writeRecord(record);
		if (isSaved) onWriteSuccess();
		else onWriteFailure();
		return isSaved;
	}

	function retainInMemory(record: Item): void {
		const key = getKey(record);
		if (isOwnerRemoved(key.ownerId)) return;
		keyIndex.addKey(key);
		retainedRecords.set(formatStorageKey(name, key), record);
		onChange();
	}

	return {
		schema,
		save: saveRecord,
		retainInMemory,
		saveOrRetain: (record) => {
			const isSaved = saveRecord(record);
			if (!isSaved) retainInMemory(record);
			return isSaved;
		},
		saveRetained: () => {
			for (const record of retainedRecords.values()) {
				if (!writeRecord(record)) return;
			}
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
		findLatestKey: (ownerId) => keyIndex.listKeys(ownerId).at(-1) ?? null,
		findById: (ownerId, id) => {
			const key = keyIndex.listKeys(ownerId).find(({ sortKey }) => sortKey.endsWith(id));
			return key ? readCachedRecord(key) : null;
		},
		list: listRecords,
		listAll: () => keyIndex.listOwnerIds().flatMap((ownerId) => listRecords(ownerId)),
		stream: (ownerId, sortKeyPrefix) => streamRecords(listKeysByPrefix(ownerId, sortKeyPrefix)),
		streamAll: () => streamRecords(listAllKeys().reverse()),
		count: (ownerId) => keyIndex.listKeys(ownerId).length,
		countRetained: () => retainedRecords.size,
		countUnreadable: () => unreadableKeys.size,
	};
}
