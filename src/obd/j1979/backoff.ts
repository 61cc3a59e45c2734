const INITIAL_SKIP_COUNT = 32;
const GROWTH_FACTOR = 8;
const MAX_SKIP_COUNT = 2048;

/** Suspends an optimisation after each failure, for a number of uses that grows exponentially. */
export interface Backoff {
	/** Counts one opportunity to use the optimisation, and returns whether to take it. */
	tryUse(): boolean;
	reportFailure(): void;
}

export function createBackoff(): Backoff {
	let remainingSkipCount = 0;
	let nextSkipCount = INITIAL_SKIP_COUNT;
	return {
		tryUse: () => {
			if (remainingSkipCount === 0) return true;
			remainingSkipCount--;
			return false;
		},
		reportFailure: () => {
			remainingSkipCount = nextSkipCount;
			nextSkipCount = Math.min(nextSkipCount * GROWTH_FACTOR, MAX_SKIP_COUNT);
		},
	};
}
