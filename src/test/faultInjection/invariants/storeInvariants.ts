import { BUSY_PHASES } from "../operations";

/** No timer is pending at the end of a run, so a store that is still busy stays busy. */
export function assertNoStoreStaysBusy({ observedStates }) {
	expect(BUSY_PHASES).not.toContain(observedStates.at(-1).phase);
}

export function assertNoUnexpectedFailure({ observedStates }) {
	// After `onBlocked`, the module scan screen shows the speed check's reason instead of the store's next state.
	const displayedStates = observedStates.filter((_, index) => observedStates[index - 1]?.phase !== "speedCheckFailed");
	const failures = displayedStates.map((state) => state.failure ?? state.scan?.failure ?? state.stream?.failure);

	expect(failures).not.toContain("unexpected");
}
