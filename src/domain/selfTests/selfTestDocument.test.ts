import { buildVehicle } from "@/test/builders";
import { buildSelfTestScan, buildTestRecord } from "@/test/selfTestBuilders";
import { METRIC_UNITS, US_UNITS } from "@/test/unitPreferences";
import { evaluateSelfTests } from "./evaluation";
import { buildSelfTestDocument } from "./selfTestDocument";

function buildText(scanFields, { previousRecords = [], units = METRIC_UNITS } = {}) {
	const evaluation = evaluateSelfTests(buildSelfTestScan(scanFields), buildSelfTestScan({ records: previousRecords }));
	return buildSelfTestDocument(evaluation, buildVehicle(), units).text;
}

it("lists a test under its monitor with value, outcome, limit and change", () => {
	const text = buildText({}, { previousRecords: [buildTestRecord({ rawValue: 72 })] });

	expect(text).toContain(
		"OXYGEN SENSOR 1, BANK 1\n[01 05] Time to switch to lean: 60 ms · Passed · Allowed: up to 120 ms · Down 12 ms",
	);
});

it("gives no value for a test that has not run", () => {
	expect(buildText({ records: [buildTestRecord({ rawValue: 0, rawMaximum: 0 })] })).toMatch(/lean: Not run$/);
});

it("converts a temperature change without the Fahrenheit offset", () => {
	const record = buildTestRecord({ testId: "81", scalingId: "16", rawValue: 1400, rawMaximum: 2400 });

	const text = buildText({ records: [record] }, { previousRecords: [{ ...record, rawValue: 1300 }], units: US_UNITS });

	expect(text).toContain("212.0 °F · Passed · Allowed: up to 392.0 °F · Up 18.0 °F");
});

it("names each ECU when several report", () => {
	const text = buildText({ records: [buildTestRecord(), buildTestRecord({ address: "7EA" })] });

	expect(text.match(/CONTROL UNIT \w+/g)).toEqual(["CONTROL UNIT 7E8", "CONTROL UNIT 7EA"]);
});

it("labels a partial reading even when a failed test takes the headline", () => {
	const text = buildText({
		state: "incomplete",
		records: [buildTestRecord({ rawValue: 200 })],
		unreadMonitorIds: ["21"],
	});

	expect(text).toContain("These results are partial.\n\nNOT READ\nCatalytic converter, bank 1");
});
