import fc from "fast-check";
import { LATENCY_PROFILES } from "../../../dev/simulator/link/latency";
import { OPERATIONS } from "./operations";
import { FIXED_SENSORS, TEST_CARS } from "./testCars";

const MAX_FAULT_COUNT = 5;
const ERROR_MESSAGES = ["?", "CAN ERROR", "BUS BUSY", "BUFFER FULL", "DATA ERROR", "STOPPED", "ERR94"];

function buildFaultArbitrary(kind, fields = {}) {
	return fc.record({ kind: fc.constant(kind), ...fields });
}

const outageFields = { durationMs: fc.constantFrom(200, 4000, 60_000) };
const tapFields = { delayMs: fc.nat(60) };

/** dev/simulator/faults.ts defines the link and adapter faults, and faultInjector.ts the others. */
const faultArbitrary = fc.oneof(
	buildFaultArbitrary("noResponse"),
	buildFaultArbitrary("late", { delayMs: fc.constantFrom(2500, 3500, 4500, 8000, 12_000) }),
	buildFaultArbitrary("duplicated"),
	{ arbitrary: buildFaultArbitrary("truncated", { keptLength: fc.nat(45) }), weight: 4 },
	buildFaultArbitrary("fragmented"),
	buildFaultArbitrary("noise"),
	buildFaultArbitrary("adapterReset"),
	buildFaultArbitrary("lowVoltageReset"),
	{ arbitrary: buildFaultArbitrary("errorMessage", { message: fc.constantFrom(...ERROR_MESSAGES) }), weight: 2 },
	buildFaultArbitrary("disconnect", outageFields),
	buildFaultArbitrary("ignitionOff", outageFields),
	buildFaultArbitrary("engineStart"),
	buildFaultArbitrary("vehicleMoving"),
	buildFaultArbitrary("doubleTap", tapFields),
	buildFaultArbitrary("cancel", tapFields),
);

/** Mostly small, so that a fault hits the retry or the recovery that the previous one caused. */
const commandGapArbitrary = fc.oneof(
	{ arbitrary: fc.constant(1), weight: 2 },
	fc.integer({ min: 2, max: 4 }),
	fc.integer({ min: 5, max: 20 }),
);

/** Every pair of an operation and a car that it applies to. */
export const TEST_CASES = Object.entries(OPERATIONS).flatMap(([operationName, { isApplicable }]) =>
	Object.keys(TEST_CARS)
		.filter((carName) => isApplicable(TEST_CARS[carName]))
		.map((carName) => ({ operationName, carName })),
);

/** A module scan has ten times the commands of another operation, so it is chosen less often. */
const weightedTestCases = TEST_CASES.flatMap((testCase) =>
	Array(testCase.operationName === "moduleScan" ? 1 : 4).fill(testCase),
);

const planArbitrary = fc.record({
	testCase: fc.constantFrom(...weightedTestCases),
	options: fc.record({
		initialConnection: fc.constantFrom("firstUse", "remembered", "connected"),
		latencyProfile: fc.constantFrom(...LATENCY_PROFILES),
		isClearConfirmed: fc.constantFrom(true, true, true, false),
		pids: fc.shuffledSubarray(Object.keys(FIXED_SENSORS), { minLength: 1 }),
	}),
	firstCommandOffset: fc.nat(),
	steps: fc.array(fc.tuple(faultArbitrary, commandGapArbitrary), { minLength: 1, maxLength: MAX_FAULT_COUNT }),
});

/** Returns the plan of a fault-free first use, unless `overrides` says otherwise. */
export function buildPlan(testCase, overrides = {}) {
	return {
		...testCase,
		initialConnection: "firstUse",
		latencyProfile: "ble30",
		isClearConfirmed: true,
		pids: Object.keys(FIXED_SENSORS),
		faults: [],
		...overrides,
	};
}

/** Returns the same plan for the same `seed`. `countCommands(plan)` resolves with the length of a fault-free run. */
export async function generatePlan(seed, countCommands) {
	const [{ testCase, options, firstCommandOffset, steps }] = fc.sample(fc.noBias(planArbitrary), { seed, numRuns: 1 });
	const { initialConnection } = options;
	const commandCount = await countCommands(buildPlan(testCase, { initialConnection }));
	const faults = [];
	let commandIndex = firstCommandOffset % commandCount;
	for (const [fault, commandGap] of steps) {
		faults.push({ ...fault, commandIndex });
		commandIndex += commandGap;
	}
	return buildPlan(testCase, { ...options, faults });
}
