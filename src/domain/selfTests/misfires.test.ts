import { buildMisfireRecords, buildSelfTestScan, buildTestRecord } from "@/test/selfTestBuilders";
import { evaluateSelfTests } from "./evaluation";
import { getWorstPeriod, listMisfires } from "./misfires";

const listScanMisfires = (scanFields) => listMisfires(evaluateSelfTests(buildSelfTestScan(scanFields)));

it("keeps the counts of two ECUs apart", () => {
	const records = [...buildMisfireRecords([1]), ...buildMisfireRecords([7], { address: "7EA" })];

	expect(listScanMisfires({ records })).toMatchObject([
		{ address: "7E8", cylinders: [{ latest: { value: 1 } }] },
		{ address: "7EA", cylinders: [{ latest: { value: 7 } }] },
	]);
});

it("lists an unread cylinder without a count", () => {
	const [{ cylinders }] = listScanMisfires({ records: buildMisfireRecords([0]), unreadMonitorIds: ["21", "A3"] });

	expect(cylinders.slice(1)).toEqual([{ monitorId: "A3", latest: null, average: null }]);
});

it("does not take the engine's total for a cylinder", () => {
	expect(listScanMisfires({ records: [buildTestRecord({ monitorId: "A1", testId: "0C" })] })).toEqual([]);
});

it("selects the average when only the average failed", () => {
	const records = [...buildMisfireRecords([0]), ...buildMisfireRecords([150], { testId: "0B" })];
	const [{ cylinders }] = listScanMisfires({ records });

	expect(getWorstPeriod(cylinders)).toBe("average");
});
