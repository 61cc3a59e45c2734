import { buildMisfireRecords, buildSelfTestScan, buildTestRecord } from "@/test/selfTestBuilders";
import { evaluateSelfTests } from "./evaluation";

const passed = buildTestRecord();
const failed = buildTestRecord({ rawValue: 200 });
const nearLimit = buildTestRecord({ rawValue: 119 });
const notRun = buildTestRecord({ rawValue: 0, rawMaximum: 0 });
const unratedMisfires = buildMisfireRecords([900], { rawMaximum: 0xffff });

it.each([
	["every test passed", { records: [passed] }, "passed"],
	["one test has not run", { records: [passed, notRun] }, "partlyPassed"],
	["no test has run", { records: [notRun] }, "noResult"],
	["one test is near its limit", { records: [passed, nearLimit] }, "nearLimit"],
	["misfires have no limit", { records: [nearLimit, ...unratedMisfires] }, "unratedMisfires"],
	["the reading is incomplete", { records: [passed], state: "incomplete" }, "partial"],
	["the scan was cancelled", { records: [passed], status: "cancelled" }, "partial"],
	["an incomplete reading has a failed test", { records: [failed], state: "incomplete" }, "failed"],
	["the car lists no monitor", { records: [], state: "unsupported" }, "unsupported"],
])("gives the verdict when %s", (_, scanFields, expectedKind) => {
	expect(evaluateSelfTests(buildSelfTestScan(scanFields)).verdict.kind).toBe(expectedKind);
});

it("does not pass a system with an unread monitor", () => {
	const scan = buildSelfTestScan({ records: [passed], state: "incomplete", unreadMonitorIds: ["02", "21"] });

	const { systems } = evaluateSelfTests(scan);

	expect(systems.map(({ system, verdict }) => [system, verdict.kind])).toEqual([
		["oxygenSensors", "partial"],
		["catalyst", "partial"],
	]);
});
