import { createEmitter } from "@/lib/emitter";
import type { KeyValueStore } from "@/services/keyValueStore";
import { parseStorageKey } from "./keyIndex";
import { createRepositories, type Repositories } from "./repositories";
import type { Repository } from "./repository";

export interface Storage extends Repositories {
	/** Removes the records of every type that `ownerId` owns. */
	removeOwner(ownerId: string): void;
	clearAll(): void;
	countUnreadable(): number;
	/** Both subscriptions return a function that removes `listener`. */
	onChange(listener: () => void): () => void;
	onWriteFailure(listener: () => void): () => void;
}

export function createStorage(keyValueStore: KeyValueStore): Storage {
	const changes = createEmitter();
	const writeFailures = createEmitter();
	const repositories = createRepositories({
		keyValueStore,
		storageKeys: keyValueStore.getAllKeys(),
		onChange: changes.emit,
		onWriteFailure: writeFailures.emit,
	});
	const repositoryList: Repository<unknown>[] = Object.values(repositories);

	return {
		...repositories,
		removeOwner: (ownerId) => {
			// The vehicle goes last, so that an interrupted deletion leaves no record without its owner.
			for (const repository of [...repositoryList].reverse()) repository.removeByOwner(ownerId);
			// Preserved copies of unreadable records are in no repository.
			for (const storageKey of keyValueStore.getAllKeys()) {
				if (parseStorageKey(storageKey).ownerId === ownerId) keyValueStore.remove(storageKey);
			}
		},
		clearAll: () => {
			keyValueStore.clearAll();
			for (const repository of repositoryList) repository.removeAll();
		},
		countUnreadable: () => repositoryList.reduce((total, repository) => total + repository.countUnreadable(), 0),
		onChange: changes.subscribe,
		onWriteFailure: writeFailures.subscribe,
	};
}
