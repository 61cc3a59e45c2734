import { createTestContext } from "./testContext";

/** Opens Live Data on a simulated car and polls for a second. Needs fake timers; takes `createTestContext`'s options. */
export async function openTestLiveData({ code, beforeOpen, ...options } = {}) {
	const testContext = createTestContext({ scenario: "misfire", ...options });
	const { liveData, storage } = testContext.context;
	beforeOpen?.(testContext);
	void liveData.openLiveData(testContext.vehicle.id, code);
	await jest.advanceTimersByTimeAsync(1000);
	return { ...testContext, liveData, storage };
}
