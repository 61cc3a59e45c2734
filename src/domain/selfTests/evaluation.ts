import { getTestSystem, type TestSystem } from "./monitors";
import { isMisfireCount, type RatedTest, rateTest, type TestOutcome } from "./ratedTest";
import type { SelfTestScan } from "./selfTestScan";

export interface SelfTestVerdict {
	kind:
		| "failed"
		| "partial"
		| "nearLimit"
		| "unratedMisfires"
		| "noResult"
		| "partlyPassed"
		| "passed"
		| "unsupported"
		| "unsupportedProtocol";
	/** The tests that `kind` is about, such as those that failed. */
	matchingTests: RatedTest[];
	testCount: number;
}

export interface SystemEvaluation {
	system: TestSystem;
	verdict: SelfTestVerdict;
	tests: RatedTest[];
	unreadMonitorIds: string[];
}

export interface SelfTestEvaluation {
	scan: SelfTestScan;
	/** The start time of the scan that supplied the previous values. Null if no test has one. */
	previousScanAt: string | null;
	verdict: SelfTestVerdict;
	tests: RatedTest[];
	systems: SystemEvaluation[];
	hasMultipleEcus: boolean;
}

export function evaluateSelfTests(scan: SelfTestScan, previousScan: SelfTestScan | null = null): SelfTestEvaluation {
	const { state, records, unreadMonitorIds } = scan.reading;
	const tests = records.map((record) => rateTest(record, previousScan?.reading.records ?? []));
	const isFullyRead = scan.status === "complete" && state === "complete";
	const isUnsupported = state === "unsupported" || state === "unsupportedProtocol";
	return {
		scan,
		previousScanAt:
			previousScan && tests.some(({ previousValue }) => previousValue !== null) ? previousScan.startedAt : null,
		verdict: isUnsupported ? { kind: state, matchingTests: [], testCount: 0 } : selectVerdict(tests, isFullyRead),
		tests,
		systems: evaluateSystems(tests, unreadMonitorIds),
		hasMultipleEcus: new Set(records.map(({ address }) => address)).size > 1,
	};
}

export function filterByOutcome(tests: RatedTest[], outcome: TestOutcome): RatedTest[] {
	return tests.filter((test) => test.outcome === outcome);
}

function selectVerdict(tests: RatedTest[], isFullyRead: boolean): SelfTestVerdict {
	const testCount = tests.length;
	const failedTests = filterByOutcome(tests, "failed");
	const unratedMisfires = filterByOutcome(tests, "unrated").filter(isMisfireCount);
	const nearLimitTests = filterByOutcome(tests, "nearLimit");
	const passedTests = filterByOutcome(tests, "passed");

	if (failedTests.length > 0) return { kind: "failed", matchingTests: failedTests, testCount };
	if (!isFullyRead) return { kind: "partial", matchingTests: [], testCount };
	if (unratedMisfires.length > 0) return { kind: "unratedMisfires", matchingTests: unratedMisfires, testCount };
	if (nearLimitTests.length > 0) return { kind: "nearLimit", matchingTests: nearLimitTests, testCount };
	if (passedTests.length === 0) return { kind: "noResult", matchingTests: [], testCount };
	return { kind: passedTests.length === testCount ? "passed" : "partlyPassed", matchingTests: passedTests, testCount };
}

function evaluateSystems(allTests: RatedTest[], allUnreadMonitorIds: string[]): SystemEvaluation[] {
	const monitorIds = [...allTests.map(({ monitorId }) => monitorId), ...allUnreadMonitorIds].sort();
	return [...new Set(monitorIds.map(getTestSystem))].map((system) => {
		const tests = allTests.filter(({ monitorId }) => getTestSystem(monitorId) === system);
		const unreadMonitorIds = allUnreadMonitorIds.filter((monitorId) => getTestSystem(monitorId) === system);
		return { system, verdict: selectVerdict(tests, unreadMonitorIds.length === 0), tests, unreadMonitorIds };
	});
}
