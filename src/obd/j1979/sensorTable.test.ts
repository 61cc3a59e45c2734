import { sensors as sensorStrings } from "@/i18n/en/sensors";
import { parseHexBytes } from "../frames/bytes";
import { evaluateNormalRange } from "./normalRange";
import { findSensor, SENSORS } from "./sensorTable";

it("has one row for each named sensor, in PID order", () => {
	expect(SENSORS.map(({ pid }) => pid)).toEqual(Object.keys(sensorStrings).sort());
});

it.each(["name", "shortName"])("gives each sensor a distinct %s", (field) => {
	expect(new Set(Object.values(sensorStrings).map((strings) => strings[field])).size).toBe(SENSORS.length);
});

it.each([
	["04", "FF", 100],
	["05", "00", -40],
	["06", "60", -25],
	["0A", "64", 300],
	["0C", "1AF8", 1726],
	["0E", "94", 10],
	["14", "5AFF", 0.45],
	["22", "03E8", 79],
	["23", "0BB8", 30_000],
	["24", "80001234", 1],
	["32", "FF9C", -25],
	["3C", "1130", 400],
	["42", "3714", 14.1],
	["43", "01FE", 200],
	["53", "4E20", 100],
	["54", "FC18", -1000],
	["5D", "6B80", 5],
	["5E", "0064", 5],
	["62", "AF", 50],
	["66", "0101400000", 10],
	["67", "038264", 90],
	["69", "07003300000000", 20],
	["6D", "0300000BB8000000000000", 30_000],
	["70", "02000012C00000000000", 150],
	["78", "011130000000000000", 400],
	["7A", "01FF9C00000000", -1],
	["85", "0400000000CC00000000", 80],
	["9A", "020032000000", 200],
	["A6", "00138D50", 128_136],
])("decodes PID %s data %s as %d", (pid, hex, expected) => {
	const { decode, byteCount } = findSensor(pid);

	expect(parseHexBytes(hex)).toHaveLength(byteCount);
	expect(decode(parseHexBytes(hex))).toBeCloseTo(expected);
});

it("gives no value for a field whose support bit is clear", () => {
	expect(findSensor("78").decode(parseHexBytes("020000113000000000"))).toBeNull();
});

it.each([
	[14, true, "high"],
	[-14, true, "low"],
	[10, true, "normal"],
	[14, false, "notApplicable"],
	[0, null, "notApplicable"],
])("rates a fuel trim of %d with closedLoop=%s as %s", (value, closedLoop, expected) => {
	const conditions = { engineRunning: true, engineWarm: true, closedLoop };

	expect(evaluateNormalRange(value, findSensor("07").normalRange, conditions)).toBe(expected);
});
