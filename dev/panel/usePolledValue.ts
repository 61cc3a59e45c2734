import { useSyncExternalStore } from "react";

const POLLING_INTERVAL_MS = 100;

function subscribeToInterval(listener: () => void): () => void {
	const timer = setInterval(listener, POLLING_INTERVAL_MS);
	return () => clearInterval(timer);
}

/** Follows a value of the fakes, which emit no change events. `readValue` must return a stable reference. */
export function usePolledValue<Value>(readValue: () => Value): Value {
	return useSyncExternalStore(subscribeToInterval, readValue);
}
