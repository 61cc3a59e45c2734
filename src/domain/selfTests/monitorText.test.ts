import { buildTestRecord } from "@/test/selfTestBuilders";
import { getMonitorName, getTestName } from "./monitorText";

it.each([
	["06", "Oxygen sensor 2, bank 2"],
	["10", "Oxygen sensor 4, bank 4"],
	["22", "Catalytic converter, bank 2"],
	["45", "Heater of sensor 1, bank 2"],
	["A2", "Cylinder 1"],
	["AD", "Cylinder 12"],
	["B2", "Particulate filter, bank 1"],
	["E1", "Test group E1"],
])("names monitor %s as %s", (monitorId, expectedName) => {
	expect(getMonitorName(monitorId)).toBe(expectedName);
});

it.each([
	["01", "08", "Highest voltage"],
	["A3", "0C", "Misfires on the last drive"],
	["01", "80", "Manufacturer test 80"],
	["3C", "08", "Manufacturer test 08"],
])("names monitor %s test %s as %s", (monitorId, testId, expectedName) => {
	expect(getTestName(buildTestRecord({ monitorId, testId }))).toBe(expectedName);
});
