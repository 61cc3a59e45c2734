import { buildSelfTestScan } from "@/test/selfTestBuilders";
import { createTestContext } from "@/test/testContext";
import { findPreviousSelfTestScan } from "./selfTestQueries";

it("finds the latest earlier scan that has results", () => {
	const { context, vehicle } = createTestContext({ scenario: "misfire" });
	const scans = [{}, {}, { state: "incomplete", records: [] }, {}, {}].map((scanFields, index) =>
		buildSelfTestScan({ ...scanFields, vehicleId: vehicle.id, startedAt: `2027-01-0${index + 1}T09:00:00.000Z` }),
	);
	scans.forEach(context.storage.selfTestScans.save);

	expect(findPreviousSelfTestScan(context.storage, scans[3])).toEqual(scans[1]);
});
