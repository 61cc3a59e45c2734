import type { KeyValueStore } from "@/services/keyValueStore";

export interface StorageControls {
	/** While storage is full, every `set` throws. */
	setStorageFull(isFull: boolean): void;
}

export function createMemoryKeyValueStore(): KeyValueStore {
	const valueByKey = new Map<string, string>();
	return {
		getString: (key) => valueByKey.get(key),
		set: (key, value) => valueByKey.set(key, value),
		remove: (key) => valueByKey.delete(key),
		getAllKeys: () => [...valueByKey.keys()],
		clearAll: () => valueByKey.clear(),
	};
}

/** Wraps `store` so that its writes can be made to fail. */
export function createFakeKeyValueStore(store: KeyValueStore): {
	keyValueStore: KeyValueStore;
	controls: StorageControls;
} {
	let isStorageFull = false;
	return {
		keyValueStore: {
			getString: (key) => store.getString(key),
			set: (key, value) => {
				if (isStorageFull) throw new Error(`No space left to set key "${key}"`);
				store.set(key, value);
			},
			remove: (key) => store.remove(key),
			getAllKeys: () => store.getAllKeys(),
			clearAll: () => store.clearAll(),
		},
		controls: {
			setStorageFull: (isFull) => {
				isStorageFull = isFull;
			},
		},
	};
}
