import { SCENARIOS } from "../scenarios/scenarios";
import { connectTerminal, openTerminal } from "../terminal.test.support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("AT commands", () => {
	it("powers on with echo on, headers off and an automatic search", () => {
		const { sendCommands } = openTerminal();

		expect(sendCommands("010D")).toBe("010D\rSEARCHING...\r41 0D 00 \r\r>");
	});

	it.each([
		["ATE1", "010D\r7E8 03 41 0D 00 \r\r>"],
		["ATL1", "7E8 03 41 0D 00 \r\n\r\n>"],
		["ATS0", "7E803410D00\r\r>"],
		["ATH0", "41 0D 00 \r\r>"],
	])("formats a response according to %s", (command, expectedResponse) => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands(command, "010D")).toBe(expectedResponse);
	});

	it("ignores case and spaces", () => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands(" at i")).toBe("ELM327 v1.4b\r\r>");
	});

	it.each(["ATXYZ", "ATE2", "ATSH7E", "ATSPD", "01ZZ", "1", "0102030405060708"])("rejects %s", (command) => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands(command)).toBe("?\r\r>");
	});

	it.each(["ATZ", "ATWS"])("prints the banner after %s", (command) => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands(command)).toBe("\r\rELM327 v1.4b\r\r>");
	});

	it.each(["ATZ", "ATWS", "ATD"])("restores the default header and format after %s", (command) => {
		const { sendCommands } = connectTerminal();

		sendCommands("ATSH7D1", command);

		expect(sendCommands("010D")).toBe("010D\r41 0D 00 \r\r>");
	});

	it("reports the resting battery voltage with the engine off", () => {
		const { sendCommands, vehicle } = connectTerminal();

		vehicle.setEngineRunning(false);

		expect(sendCommands("ATRV")).toBe("12.6V\r\r>");
	});

	it.each(["ATFCSH7D1", "ATFCSD300000"])("rejects ATFCSM1 after only %s", (command) => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands(command, "ATFCSM1")).toBe("?\r\r>");
	});
});

describe("protocol selection", () => {
	it.each([
		[["ATSP6"], "6"],
		[["ATTP6"], "A0"],
		[["0100"], "A6"],
		[["ATM0", "0100"], "A0"],
	])("after %j and a reset, reports protocol %s", (commands, expectedProtocol) => {
		const { sendCommands } = openTerminal();

		sendCommands(...commands, "ATZ", "ATE0");

		expect(sendCommands("ATDPN")).toBe(`${expectedProtocol}\r\r>`);
	});

	it.each([
		["ATTP1", "NO DATA\r\r>"],
		["ATTP3", "BUS INIT: ...ERROR\r\r>"],
		["ATTP7", "NO DATA\r\r>"],
		["ATTP8", "CAN ERROR\r\r>"],
		["ATTPA3", "SEARCHING...\r7E8 03 41 0D 00 \r\r>"],
	])("with %s on an 11-bit CAN car, prints %j", (command, expectedResponse) => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands(command, "010D")).toBe(expectedResponse);
	});

	it("initialises K-line again after ATPC", () => {
		const { sendCommands } = connectTerminal(SCENARIOS["k-line"]);

		expect(sendCommands("ATPC", "010D")).toBe("BUS INIT: ...OK\r48 6B 10 41 0D 00 11 \r\r>");
	});

	it("finds no protocol with the ignition off", () => {
		const { sendCommands } = connectTerminal(SCENARIOS["ignition-off"]);

		expect(sendCommands("0100")).toBe("SEARCHING...\rUNABLE TO CONNECT\r\r>");
	});
});

describe("adapter defects", () => {
	it.each(["ATCAF1", "ATS0", "ATFCSH7D1", "ATFCSM1"])("the defective clone rejects %s", (command) => {
		const { sendCommands } = connectTerminal(SCENARIOS["defective-clone"]);

		expect(sendCommands(command)).toBe("?\r\r>");
	});

	it.each([
		[{ hasTwoByteRequestLimit: true }, "010D2F", "7E8 03 41 0D 00 \r\r>"],
		[{ hasNoResponseCount: true }, "010D1", "?\r\r>"],
		[{ hasVisiblePadding: true }, "010D", "7E8 03 41 0D 00 AA AA AA AA \r\r>"],
		[{ hasInvalidBannerByte: true }, "ATZ", "\xFC\r\rELM327 v1.4b\r\r>"],
		[{ hasCaf0Default: true }, "0100", "NO DATA\r\r>"],
		[{ hasCaf0Default: true }, "02010D", "7E8 03 41 0D 00 AA AA AA AA \r\r>"],
	])("%j changes the response to %s", (adapterDefects, command, expectedResponse) => {
		const { sendCommands } = connectTerminal({ ...SCENARIOS.misfire, adapterDefects });

		expect(sendCommands(command)).toBe(expectedResponse);
	});
});
