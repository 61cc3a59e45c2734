import { findCodeSensorSet, listSupportedPresets, resolveSensorSet, SENSOR_PRESETS } from "./sensorPresets";

const SUPPORTED_PIDS = "04 05 06 07 0B 0C 0D 0E 10 11 14 15 2C 2E 42 70 7A".split(" ");

it("uses a wideband oxygen sensor on a car without a narrowband one", () => {
	expect(resolveSensorSet(SENSOR_PRESETS.oxygen, ["0C", "15", "34"])).toEqual(["34", "15", "0C"]);
});

it("offers no preset whose subject the car does not report", () => {
	expect(listSupportedPresets(["04", "05", "0C"]).map(({ name }) => name)).toEqual(["overview", "cooling"]);
});

it.each([
	["P0301", "ignition", "0C"],
	["P0171", "fuel", "06"],
	["P0128", "cooling", "05"],
	["P0420", "emissions", "14"],
	["P0455", "emissions", "2E"],
	["P0401", "emissions", "2C"],
	["P0299", "airIntake", "70"],
	["P2002", "emissions", "7A"],
	["P0562", "electrical", "42"],
])("charts the most relevant sensor first for %s", (code, system, expectedPid) => {
	expect(resolveSensorSet(findCodeSensorSet(code, system), SUPPORTED_PIDS)[0]).toBe(expectedPid);
});

it.each([
	["B0001", "body"],
	["P1FF0", undefined],
])("has no sensors for %s", (code, system) => {
	expect(findCodeSensorSet(code, system)).toBeNull();
});
