/** Longer than a module search with the timeouts and recoveries of every fault. */
const HANG_TIMEOUT_MS = 300_000;
const POLLING_INTERVAL_MS = 500;

/** Advances the fake timers until `isMet()`. Throws on a hang: a deadlock, or timers that never end. */
export async function waitUntil(conditionName, isMet) {
	const deadlineMs = Date.now() + HANG_TIMEOUT_MS;
	await jest.advanceTimersByTimeAsync(0);
	while (!isMet()) {
		if (jest.getTimerCount() === 0) throw new Error(`Hang: no timer is pending and "${conditionName}" is not met`);
		if (Date.now() > deadlineMs) throw new Error(`Hang: "${conditionName}" exceeded timeoutMs=${HANG_TIMEOUT_MS}`);
		await jest.advanceTimersByTimeAsync(POLLING_INTERVAL_MS);
	}
}

export function waitUntilIdle() {
	return waitUntil("no pending timer", () => jest.getTimerCount() === 0);
}
