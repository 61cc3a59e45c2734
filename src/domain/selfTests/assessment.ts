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
	/** The number of tests that failed, are near a limit or passed, whichever `kind` is about. */
	count: number;
	testCount: number;
}

export interface SystemAssessment {
	system: TestSystem;
	verdict: SelfTestVerdict;
	tests: RatedTest[];
	unreadMonitorIds: string[];
}

export interface SelfTestAssessment {
	scan: SelfTestScan;
	/** The start time of the scan that supplied the previous values. Null if no test has one. */
	comparedWith: string | null;
	verdict: SelfTestVerdict;
	tests: RatedTest[];
	systems: SystemAssessment[];
	hasSeveralEcus: boolean;
}

export function assessSelfTests(scan: SelfTestScan, previousScan: SelfTestScan | null = null): SelfTestAssessment {
	const { state, records, unreadMonitorIds } = scan.reading;
	const tests = records.map((record) => rateTest(record, previousScan?.reading.records ?? []));
	const isFullyRead = scan.status === "complete" && state === "complete";
	const isUnsupported = state === "unsupported" || state === "unsupportedProtocol";
	return {
		scan,
		comparedWith:
			previousScan && tests.some(({ previousValue }) => previousValue !== null) ? previousScan.startedAt : null,
		verdict: isUnsupported ? { kind: state, count: 0, testCount: 0 } : getVerdict(tests, isFullyRead),
		tests,
		systems: assessSystems(tests, unreadMonitorIds),
		hasSeveralEcus: new Set(records.map(({ address }) => address)).size > 1,
	};
}

export function filterByOutcome(tests: RatedTest[], outcome: TestOutcome): RatedTest[] {
	return tests.filter((test) => test.outcome === outcome);
}

function getVerdict(tests: RatedTest[], isFullyRead: boolean): SelfTestVerdict {
	const testCount = tests.length;
	const failedCount = filterByOutcome(tests, "failed").length;
	const nearLimitCount = filterByOutcome(tests, "nearLimit").length;
	const passedCount = filterByOutcome(tests, "passed").length;

	if (failedCount > 0) return { kind: "failed", count: failedCount, testCount };
	if (!isFullyRead) return { kind: "partial", count: 0, testCount };
	if (nearLimitCount > 0) return { kind: "nearLimit", count: nearLimitCount, testCount };
	if (filterByOutcome(tests, "unrated").some(isMisfireCount)) return { kind: "unratedMisfires", count: 0, testCount };
	if (passedCount === 0) return { kind: "noResult", count: 0, testCount };
	return { kind: passedCount === testCount ? "passed" : "partlyPassed", count: passedCount, testCount };
}

function assessSystems(allTests: RatedTest[], allUnreadMonitorIds: string[]): SystemAssessment[] {
	const monitorIds = [...allTests.map(({ monitorId }) => monitorId), ...allUnreadMonitorIds].sort();
	return [...new Set(monitorIds.map(getTestSystem))].map((system) => {
		const tests = allTests.filter(({ monitorId }) => getTestSystem(monitorId) === system);
		const unreadMonitorIds = allUnreadMonitorIds.filter((monitorId) => getTestSystem(monitorId) === system);
		return { system, verdict: getVerdict(tests, unreadMonitorIds.length === 0), tests, unreadMonitorIds };
	});
}
