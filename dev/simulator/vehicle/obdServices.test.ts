import { overrideEngineEcu, SCENARIOS } from "../scenarios/scenarios";
import { connectTerminal } from "../terminal.test.support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const VIN = "ABCDEFGH123456789";

describe("on CAN", () => {
	it.each([
		["a PID bitmap", "0100", "7E8 06 41 00 BE 3F B8 13 "],
		["a bitmap that only announces the next one", "0160", "7E8 06 41 60 00 00 00 01 "],
		["the light, code count and monitors", "0101", "7E8 06 41 01 82 07 E5 00 "],
		["only the supported PIDs of a multi-PID request", "010D0A2F", "7E8 05 41 0D 00 2F 9E "],
		["the freeze frame's code", "020200", "7E8 05 42 02 00 03 01 "],
		["two freeze frame PIDs", "0204000500", "7E8 07 42 04 00 D9 05 00 83 "],
		["stored codes", "03", "7E8 06 43 02 03 01 01 71 "],
		["pending codes", "07", "7E8 04 47 01 01 28 "],
		["permanent codes", "0A", "7E8 04 4A 01 03 01 "],
		["a self-test bitmap", "06A0", "7E8 06 46 A0 78 00 00 00 "],
		["a self-test record", "0621", "7E8 10 0A 46 21 80 20 00 36 \r7E8 21 00 00 00 A6 AA AA AA "],
	])("reports %s", (_, request, expectedLines) => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands(request)).toBe(`${expectedLines}\r\r>`);
	});

	it.each(["010A", "01C0", "0204", "020401", "05", "0622", "060121", "0904", "190209"])(
		"does not answer %s",
		(request) => {
			const { sendCommands } = connectTerminal();

			expect(sendCommands(request)).toBe("NO DATA\r\r>");
		},
	);

	it("reports code 0000 without a freeze frame", () => {
		const { sendCommands } = connectTerminal(SCENARIOS.healthy);

		expect(sendCommands("020200")).toBe("7E8 05 42 02 00 00 00 \r\r>");
	});

	it("encodes a code's letter in its top two bits", () => {
		const { sendCommands } = connectTerminal(overrideEngineEcu(SCENARIOS.misfire, { storedCodes: ["U0100", "C1A2B"] }));

		expect(sendCommands("03")).toBe("7E8 06 43 02 C1 00 5A 2B \r\r>");
	});

	it("reports compression ignition and the diesel monitors", () => {
		const { sendCommands } = connectTerminal(SCENARIOS.diesel);

		expect(sendCommands("0101")).toBe("7E8 06 41 01 81 0F EB 00 \r\r>");
	});

	it("reports fixedPidData instead of the simulated value", () => {
		const { sendCommands } = connectTerminal(overrideEngineEcu(SCENARIOS.misfire, { fixedPidData: { "0D": "FF" } }));

		expect(sendCommands("010D")).toBe("7E8 03 41 0D FF \r\r>");
	});

	it("sends the VIN in one message after an item count", () => {
		const { sendCommands } = connectTerminal({ ...SCENARIOS.misfire, vin: VIN });

		expect(sendCommands("ATS0", "0902")).toBe("7E81014490201414243\r7E82144454647483132\r7E82233343536373839\r\r>");
	});
});

describe("on K-line", () => {
	it.each([
		["three codes per message", "03", "43 01 33 01 35 04 20 \r43 04 40 00 00 00 00 "],
		["one zero-padded message for no codes", "07", "47 00 00 00 00 00 00 "],
	])("sends %s", (_, request, expectedLines) => {
		const { sendCommands } = connectTerminal(SCENARIOS["k-line"]);

		expect(sendCommands("ATH0", request)).toBe(`${expectedLines}\r\r>`);
	});

	it.each(["010C0D", "0204000500", "0600", "0902", "0A"])("does not answer %s", (request) => {
		const { sendCommands } = connectTerminal(SCENARIOS["k-line"]);

		expect(sendCommands(request)).toBe("NO DATA\r\r>");
	});

	it("sends the VIN in five numbered messages", () => {
		const { sendCommands } = connectTerminal({ ...SCENARIOS.kwp, vin: VIN });

		const response = sendCommands("ATH0", "ATS0", "0902");

		expect(response).toBe("49020100000041\r49020242434445\r49020346474831\r49020432333435\r49020536373839\r\r>");
	});
});
