import { createEmitter } from "@/lib/emitter";

interface ChangeNotifier {
	notifyChange(): void;
	/** Merges the notifications of the synchronous `action` into one. */
	batchChanges<Result>(action: () => Result): Result;
	/** Returns a function that removes `listener`. */
	subscribe(listener: () => void): () => void;
}

export function createChangeNotifier(): ChangeNotifier {
	const changes = createEmitter();
	let batchDepth = 0;
	let hasPendingChange = false;

	function emitPendingChange(): void {
		if (batchDepth > 0 || !hasPendingChange) return;
		hasPendingChange = false;
		changes.emit();
	}

	return {
		notifyChange: () => {
			hasPendingChange = true;
			emitPendingChange();
		},
		batchChanges: (action) => {
			batchDepth += 1;
			try {
				return action();
			} finally {
				batchDepth -= 1;
				emitPendingChange();
			}
		},
		subscribe: changes.subscribe,
	};
}
