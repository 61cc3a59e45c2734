import { getTestKind } from "./monitors";
import { getRawBounds, getScaling, scaleRawValue } from "./scalings";
import type { TestRecord } from "./selfTestScan";

/** The share of the allowed range, at each end, that counts as close to the limit. */
const NEAR_LIMIT_FRACTION = 0.1;

/** "unrated" is a value without usable limits, which cannot fail and so proves nothing. */
export type TestOutcome = "failed" | "nearLimit" | "passed" | "unrated" | "notRun";

/** In the unit of the record's scaling. A limit is null if no value could cross it, or if the two are inverted. */
export interface Measurement {
	value: number;
	minimum: number | null;
	maximum: number | null;
}

export interface RatedTest extends TestRecord, Measurement {
	outcome: TestOutcome;
	/** Null unless the test had run in both this reading and the previous one. */
	previousValue: number | null;
}

export function rateTest(record: TestRecord, previousRecords: TestRecord[]): RatedTest {
	const measurement = scaleRecord(record);
	return {
		...record,
		...measurement,
		outcome: getOutcome(record, measurement),
		previousValue: findPreviousValue(record, previousRecords),
	};
}

export function isMisfireCount(record: TestRecord): boolean {
	const kind = getTestKind(record);
	return kind === "latestMisfires" || kind === "averageMisfires";
}

function hasRun({ rawValue, rawMinimum, rawMaximum }: TestRecord): boolean {
	return rawValue !== 0 || rawMinimum !== 0 || rawMaximum !== 0;
}

function scaleRecord({ scalingId, rawValue, rawMinimum, rawMaximum }: TestRecord): Measurement {
	const { lowest, highest } = getRawBounds(scalingId);
	const value = scaleRawValue(rawValue, scalingId);
	const minimum = scaleRawValue(rawMinimum, scalingId);
	const maximum = scaleRawValue(rawMaximum, scalingId);
	if (minimum > maximum) return { value, minimum: null, maximum: null };
	return { value, minimum: rawMinimum === lowest ? null : minimum, maximum: rawMaximum === highest ? null : maximum };
}

function getOutcome(record: TestRecord, measurement: Measurement): TestOutcome {
	const { value, minimum, maximum } = measurement;
	if (!hasRun(record)) return "notRun";
	if (minimum === null && maximum === null) return isMisfireCount(record) && value === 0 ? "passed" : "unrated";
	if (value < (minimum ?? -Infinity) || value > (maximum ?? Infinity)) return "failed";
	const isContinuous = getScaling(record.scalingId).unit !== "boolean";
	return isContinuous && isNearLimit(measurement) ? "nearLimit" : "passed";
}

/** A one-sided range is measured from zero. A limit of zero is the ideal value, so nearing it is no warning. */
function isNearLimit({ value, minimum, maximum }: Measurement): boolean {
	const margin = Math.abs((maximum ?? 0) - (minimum ?? 0)) * NEAR_LIMIT_FRACTION;
	return [minimum, maximum].some((limit) => limit !== null && limit !== 0 && Math.abs(value - limit) < margin);
}

function findPreviousValue(record: TestRecord, previousRecords: TestRecord[]): number | null {
	const [previousRecord, ...otherMatches] = previousRecords.filter(
		({ address, monitorId, testId, scalingId }) =>
			address === record.address &&
			monitorId === record.monitorId &&
			testId === record.testId &&
			scalingId === record.scalingId,
	);
	if (!previousRecord || otherMatches.length > 0 || !hasRun(previousRecord) || !hasRun(record)) return null;
	return scaleRawValue(previousRecord.rawValue, previousRecord.scalingId);
}
