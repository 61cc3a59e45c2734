import type { Vehicle } from "@/domain/vehicle/vehicle";
import { createEmitter } from "@/lib/emitter";
import type { KeyValueStore } from "@/services/keyValueStore";
import { createChangeNotifier } from "./changeNotifier";
import { parseStorageKey, readKeyGroups } from "./keyIndex";
import { createRepositories, type Repositories } from "./repositories";
import type { Repository } from "./repository";

export interface Storage extends Repositories {
	/** Removes the records of every type that `ownerId` owns. */
	removeOwner(ownerId: string): void;
	clearAll(): void;
	countUnreadable(): number;
	/** Retries the write of every retained record. Each successful save also calls it. */
	saveRetained(): void;
	/** Ignores the adapter log, which retains its batches for a time even when the disk has space again. */
	hasRetainedRecords(): boolean;
	/** Runs the synchronous `action`, then notifies the `onChange` listeners at most once. */
	batchChanges<Result>(action: () => Result): Result;
	/** Both subscriptions return a function that removes `listener`. */
	onChange(listener: () => void): () => void;
	onWriteFailure(listener: () => void): () => void;
}

/** A vehicle owns records by its ID, and remembered modules by its VIN pattern. */
export function listOwnerIds({ id, vinPattern }: Vehicle): string[] {
	return vinPattern === null ? [id] : [id, vinPattern];
}

export function createStorage(keyValueStore: KeyValueStore): Storage {
	const changes = createChangeNotifier();
	const writeFailures = createEmitter();
	/** An operation that outlives its vehicle, such as a scan that is being cancelled, must not write it back. */
	const removedOwnerIds = new Set<string>();
	const repositories = createRepositories({
		keyValueStore,
		keyGroups: readKeyGroups(keyValueStore),
		isOwnerRemoved: (ownerId) => removedOwnerIds.has(ownerId),
		onChange: changes.notifyChange,
		onWriteSuccess: saveRetained,
		onWriteFailure: writeFailures.emit,
	});
	const repositoryList: Repository<unknown>[] = Object.values(repositories);

	function saveRetained(): void {
		changes.batchChanges(() => {
			for (const repository of repositoryList) repository.saveRetained();
		});
	}

	function hasRetainedRecords(): boolean {
		return repositoryList.some(
			(repository) => repository !== repositories.logBatches && repository.countRetained() > 0,
		);
	}

	/** Enables writes for a removed owner again, after a restore or when a new vehicle has the same VIN pattern. */
	function saveVehicle(vehicle: Vehicle): boolean {
		for (const ownerId of listOwnerIds(vehicle)) removedOwnerIds.delete(ownerId);
		return repositories.vehicles.save(vehicle);
	}

	function removeOwner(ownerId: string): void {
		removedOwnerIds.add(ownerId);
		// The vehicle is removed last, so that an interrupted deletion leaves no record without its owner.
		for (const repository of [...repositoryList].reverse()) repository.removeByOwner(ownerId);
		// Preserved copies of unreadable records are in no repository.
		for (const storageKey of keyValueStore.getAllKeys()) {
			if (parseStorageKey(storageKey).ownerId === ownerId) keyValueStore.remove(storageKey);
		}
	}

	function clearAll(): void {
		for (const ownerId of repositories.vehicles.listAll().flatMap(listOwnerIds)) removedOwnerIds.add(ownerId);
		keyValueStore.clearAll();
		for (const repository of repositoryList) repository.removeAll();
	}

	return {
		...repositories,
		vehicles: { ...repositories.vehicles, save: saveVehicle },
		removeOwner: (ownerId) => changes.batchChanges(() => removeOwner(ownerId)),
		clearAll: () => changes.batchChanges(clearAll),
		countUnreadable: () => repositoryList.reduce((total, repository) => total + repository.countUnreadable(), 0),
		saveRetained,
		hasRetainedRecords,
		batchChanges: changes.batchChanges,
		onChange: changes.subscribe,
		onWriteFailure: writeFailures.subscribe,
	};
}
