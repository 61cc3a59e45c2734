import { SCENARIOS } from "../scenarios/scenarios";
import { connectTerminal } from "../terminal.test.support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
	["none", 0],
	["ble30", 6000],
	["ble15", 4500],
	["wifi", 2750],
] as const)("on %s, models 100 single-PID requests as %i ms", (profile, expectedMs) => {
	const { measureDurationMs } = connectTerminal(SCENARIOS.misfire, profile);

	expect(measureDurationMs(...Array(100).fill("010D1"))).toBe(expectedMs);
});

it.each([
	[["ATAT0"], "010D", 240],
	[["ATAT1"], "010D", 75],
	[["ATAT2"], "010D", 60],
	[["ATAT1", "ATST03"], "010D", 45],
	[["ATAT2"], "010A", 240],
	[["ATSP0"], "010D", 1575],
	[[], "ATZ", 885],
	[[], "ATWS", 135],
	[[], "ATD", 30],
])("after %j on ble15, models %s as %i ms", (setupCommands, command, expectedMs) => {
	const { sendCommands, measureDurationMs } = connectTerminal(SCENARIOS.misfire, "ble15");
	sendCommands(...setupCommands);

	expect(measureDurationMs(command)).toBe(expectedMs);
});

it("adds the K-line byte times and request gap", () => {
	const { measureDurationMs } = connectTerminal(SCENARIOS["k-line"], "ble15");

	expect(measureDurationMs("010D1")).toBe(120);
});

it("delivers a BLE response in notifications of 20 bytes", () => {
	const { simulator, packets, readOutput } = connectTerminal(SCENARIOS.misfire, "ble30");

	simulator.write("0101\r");
	readOutput();

	expect(packets).toEqual(["7E8 06 41 01 82 07 E", "5 00 \r\r>"]);
});
