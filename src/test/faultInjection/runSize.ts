/** `npm run test:faults` sets the variable. Without it, each suite runs a quick subset. */
export const IS_FULL_RUN = process.env.FULL_FAULT_RUN === "1";

/** The fast-check parameters of every parser property. A failure prints its seed, path and shrunk input. */
export const FUZZ_PARAMETERS = { seed: 327, numRuns: IS_FULL_RUN ? 100_000 : 300 };
