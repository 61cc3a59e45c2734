import type { SelfTest } from "./scenario";

const MILLIVOLTS = 0x0b;
const MILLISECONDS = 0x10;
const RATIO = 0x20;
const COUNTS = 0x24;
const HUNDREDTHS_OF_PERCENT = 0x2f;

const CYLINDER_1_MONITOR_ID = 0xa2;
const AVERAGE_MISFIRE_TEST_ID = 0x0b;
const LATEST_MISFIRE_TEST_ID = 0x0c;

/** Test IDs from 80 are manufacturer-defined. */
const COMPONENT_TESTS: SelfTest[] = [
	// Upstream oxygen sensor. Its rich-to-lean switch time is close to the limit.
	{ monitorId: 0x01, testId: 0x05, scalingId: MILLISECONDS, value: 116, minimum: 0, maximum: 120 },
	{ monitorId: 0x01, testId: 0x06, scalingId: MILLISECONDS, value: 58, minimum: 0, maximum: 120 },
	{ monitorId: 0x01, testId: 0x07, scalingId: MILLIVOLTS, value: 95, minimum: 0, maximum: 300 },
	{ monitorId: 0x01, testId: 0x08, scalingId: MILLIVOLTS, value: 815, minimum: 600, maximum: 1100 },
	// Downstream oxygen sensor. Its switch time test has not run.
	{ monitorId: 0x02, testId: 0x05, scalingId: MILLISECONDS, value: 0, minimum: 0, maximum: 0 },
	{ monitorId: 0x02, testId: 0x08, scalingId: MILLIVOLTS, value: 760, minimum: 550, maximum: 1100 },
	// Catalyst, evaporative system and upstream sensor heater.
	{ monitorId: 0x21, testId: 0x80, scalingId: RATIO, value: 54, minimum: 0, maximum: 166 },
	{ monitorId: 0x3c, testId: 0x81, scalingId: HUNDREDTHS_OF_PERCENT, value: 1250, minimum: 0, maximum: 4000 },
	{ monitorId: 0x41, testId: 0x85, scalingId: MILLISECONDS, value: 7400, minimum: 0, maximum: 20000 },
];

function buildMisfireTests(misfireCounts: number[]): SelfTest[] {
	return misfireCounts.flatMap((misfireCount, cylinderIndex) => {
		const monitorId = CYLINDER_1_MONITOR_ID + cylinderIndex;
		const test = { monitorId, scalingId: COUNTS, minimum: 0, maximum: 100, valueAfterRepair: 0 };
		return [
			{ ...test, testId: AVERAGE_MISFIRE_TEST_ID, value: Math.floor(misfireCount * 0.7) },
			{ ...test, testId: LATEST_MISFIRE_TEST_ID, value: misfireCount },
		];
	});
}

export const PASSING_SELF_TESTS = [...COMPONENT_TESTS, ...buildMisfireTests([0, 1, 0, 0])];
export const MISFIRE_SELF_TESTS = [...COMPONENT_TESTS, ...buildMisfireTests([184, 6, 0, 3])];
