import { buildScanMetadata } from "./builders";

const CYLINDER_1_MONITOR_ID = 0xa2;

/** An upstream oxygen sensor that switches to lean in 60 ms, with a limit of 120 ms. */
export function buildTestRecord(overrides = {}) {
	return {
		address: "7E8",
		monitorId: "01",
		testId: "05",
		scalingId: "10",
		rawValue: 60,
		rawMinimum: 0,
		rawMaximum: 120,
		...overrides,
	};
}

/** The last drive's count for each cylinder, with a limit of 100. */
export function buildMisfireRecords(misfireCounts, overrides = {}) {
	return misfireCounts.map((rawValue, index) => {
		const monitorId = (CYLINDER_1_MONITOR_ID + index).toString(16).toUpperCase();
		return buildTestRecord({ monitorId, testId: "0C", scalingId: "24", rawValue, rawMaximum: 100, ...overrides });
	});
}

export function buildSelfTestScan({
	state = "complete",
	records = [buildTestRecord()],
	unreadMonitorIds = [],
	...overrides
} = {}) {
	return {
		...buildScanMetadata(),
		reading: { state, records, unreadMonitorIds },
		...overrides,
	};
}
