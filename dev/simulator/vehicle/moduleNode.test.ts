import type { Module } from "../scenarios/scenario";
import { SCENARIOS } from "../scenarios/scenarios";
import { connectTerminal } from "../terminal.test.support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectToModule(overrides: Partial<Module>) {
	const module = { requestHeader: "760", responseHeader: "768", readRequest: "1902", codeRecords: [], ...overrides };
	const terminal = connectTerminal({ ...SCENARIOS.healthy, modules: [module] });
	terminal.sendCommands("ATH0", "ATSH760", "ATCRA768");
	return terminal;
}

it.each([
	["tester present", {}, "3E00", "7E 00"],
	["a name request", { name: "ABS" }, "22F197", "62 F1 97 41 42 53"],
	[
		"service 19 with the records that match the mask",
		{ codeRecords: ["52060109", "52070110"] },
		"190209",
		"59 02 FF 52 06 01 09",
	],
	["service 18 with a count", { readRequest: "1800FF00", codeRecords: ["5145E0"] }, "1800FF00", "58 01 51 45 E0"],
	["service 13 with a count", { readRequest: "13B0", codeRecords: ["0A80"] }, "13B0", "53 01 0A 80"],
])("answers %s", (_, overrides, request, expectedPayload) => {
	const { sendCommands } = connectToModule(overrides);

	expect(sendCommands(request)).toBe(`${expectedPayload} \r\r>`);
});

it.each([
	["another service", {}, "1800FF00", "7F 18 11"],
	["another subfunction", { readRequest: "13B0" }, "1381", "7F 13 12"],
	["a missing status mask", {}, "1902", "7F 19 13"],
	["another status mask", { readRequest: "190208" }, "190209", "7F 19 31"],
	["a name request without a name", {}, "22F197", "7F 22 31"],
	["a valid read with its refusalCode", { refusalCode: 0x33 }, "190209", "7F 19 33"],
])("rejects %s", (_, overrides, request, expectedPayload) => {
	const { sendCommands } = connectToModule(overrides);

	expect(sendCommands(request)).toBe(`${expectedPayload} \r\r>`);
});

it("answers only its own probeRequest", () => {
	const { sendCommands } = connectToModule({ probeRequest: "3E" });

	expect([sendCommands("3E00"), sendCommands("3E")]).toEqual(["NO DATA\r\r>", "7E \r\r>"]);
});

it("reports busy before it answers a retry", () => {
	const { sendCommands } = connectToModule({ busyResponseCount: 1 });

	expect([sendCommands("190209"), sendCommands("190209")]).toEqual(["7F 19 21 \r\r>", "59 02 FF \r\r>"]);
});
