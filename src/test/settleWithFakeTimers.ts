/** Runs Jest's fake timers until none is left, and settles like `promise`. */
export async function settleWithFakeTimers<Value>(promise: Promise<Value>): Promise<Value> {
	await Promise.allSettled([promise, jest.runAllTimersAsync()]);
	return promise;
}
