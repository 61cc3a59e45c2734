/** Ends an operation that was cancelled. */
export class AbortError extends Error {
	constructor() {
		super("The operation was aborted");
		this.name = "AbortError";
	}
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
	if (signal?.aborted) throw new AbortError();
}

/** Settles like `promise`, or rejects with `AbortError` as soon as `signal` aborts. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal | undefined): Promise<Value> {
	return new Promise((resolve, reject) => {
		const handleAbort = (): void => reject(new AbortError());
		if (signal?.aborted) handleAbort();
		signal?.addEventListener("abort", handleAbort);
		promise.then(resolve, reject).finally(() => signal?.removeEventListener("abort", handleAbort));
	});
}

export function waitForMs(durationMs: number, signal?: AbortSignal): Promise<void> {
	let timer: ReturnType<typeof setTimeout>;
	const timeout = new Promise<void>((resolve) => {
		timer = setTimeout(resolve, durationMs);
	});
	return rejectOnAbort(timeout, signal).finally(() => clearTimeout(timer));
}
