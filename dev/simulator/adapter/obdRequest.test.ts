import { overrideEngineEcu, SCENARIOS } from "../scenarios/scenarios";
import { connectTerminal } from "../terminal.test.support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("framing", () => {
	it.each([
		["1", "41 6B 10 41 0D 00 86 "],
		["2", "48 6B 10 41 0D 00 CA "],
		["3", "48 6B 10 41 0D 00 11 "],
		["4", "83 F1 10 41 0D 00 D2 "],
		["5", "83 F1 10 41 0D 00 D2 "],
		["6", "7E8 03 41 0D 00 "],
		["7", "18 DA F1 10 03 41 0D 00 "],
		["8", "7E8 03 41 0D 00 "],
		["9", "18 DA F1 10 03 41 0D 00 "],
	] as const)("prints a protocol %s frame as %j", (protocol, expectedLine) => {
		const { sendCommands } = connectTerminal({ ...SCENARIOS.misfire, protocol });

		expect(sendCommands("010D")).toBe(`${expectedLine}\r\r>`);
	});

	it("splits a long CAN response into a first frame and padded consecutive frames", () => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands("01010D")).toBe("7E8 10 08 41 01 82 07 E5 00 \r7E8 21 0D 00 AA AA AA AA AA \r\r>");
	});

	it("prints the length and numbered lines with headers off", () => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands("ATH0", "01010D")).toBe("008\r0: 41 01 82 07 E5 00 \r1: 0D 00 AA AA AA AA AA \r\r>");
	});

	it("wraps the sequence number from 2F to 20", () => {
		const { sendCommands } = connectTerminal(
			overrideEngineEcu(SCENARIOS.misfire, { storedCodes: Array(60).fill("P0101") }),
		);

		expect(sendCommands("03")).toMatch(/7E8 2F (01 ){7}\r7E8 20 /);
	});

	it("interleaves the frames of two ECUs", () => {
		const { sendCommands } = connectTerminal(SCENARIOS["two-ecu-29bit"]);

		const frameStarts = sendCommands("ATS0", "01010D").match(/18DAF1..../g);

		expect(frameStarts).toEqual(["18DAF11E10", "18DAF11010", "18DAF11E21", "18DAF11021"]);
	});
});

describe("response count", () => {
	it("truncates a multi-frame response", () => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands("01010D1")).toBe("7E8 10 08 41 01 82 07 E5 00 \r\r>");
	});

	it("counts the frames of all ECUs together", () => {
		const { sendCommands } = connectTerminal(SCENARIOS["two-ecu-29bit"]);

		expect(sendCommands("010D1")).toBe("18 DA F1 1E 03 41 0D 00 \r\r>");
	});
});

describe("addressing", () => {
	it("reaches one ECU with a physical header", () => {
		const { sendCommands } = connectTerminal(SCENARIOS["two-ecu-29bit"]);

		expect(sendCommands("ATSHDA10F1", "010D")).toBe("18 DA F1 10 03 41 0D 00 \r\r>");
	});

	it("takes the priority of a 29-bit ID from ATCP", () => {
		const { sendCommands, busRequests } = connectTerminal(SCENARIOS["two-ecu-29bit"]);

		sendCommands("ATCP14", "ATSHDA28F1", "3E00");

		expect(busRequests).toEqual([{ header: "14DA28F1", data: "3E00" }]);
	});

	it.each([[["ATCRA7D9"]], [["ATCRA7XX"]], [["ATCF700", "ATCM700"]]])(
		"receives a module through filter %j",
		(commands) => {
			const { sendCommands } = connectTerminal();

			expect(sendCommands("ATSH7D1", ...commands, "3E00")).toBe("7D9 02 7E 00 \r\r>");
		},
	);

	it.each(["ATCRA", "ATAR", "ATCRA7DA"])("stops receiving that module after %s", (command) => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands("ATSH7D1", "ATCRA7D9", command, "3E00")).toBe("NO DATA\r\r>");
	});
});

describe("flow control", () => {
	const MANUAL_FLOW_CONTROL = ["ATFCSH784", "ATFCSD300000", "ATFCSM1"];

	it("gets only the first frame automatically from a module that does not answer at request + 8", () => {
		const { sendCommands } = connectTerminal(SCENARIOS["unknown-modules"]);

		expect(sendCommands("ATSH784", "ATCRA785", "190209")).toBe("785 10 0B 59 02 FF 40 35 13 \r\r>");
	});

	it("gets every frame from that module with manual flow control", () => {
		const { sendCommands } = connectTerminal(SCENARIOS["unknown-modules"]);

		const response = sendCommands("ATSH784", "ATCRA785", ...MANUAL_FLOW_CONTROL, "190209");

		expect(response).toBe("785 10 0B 59 02 FF 40 35 13 \r785 21 09 C1 26 87 08 AA AA \r\r>");
	});

	it("gets only the engine's first frame while a module's flow control is still set", () => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands(...MANUAL_FLOW_CONTROL, "01010D")).toBe("7E8 10 08 41 01 82 07 E5 00 \r\r>");
	});
});

describe("response pending", () => {
	it("waits for the final response", () => {
		const { sendCommands } = connectTerminal(SCENARIOS.healthy);

		expect(sendCommands("ATSH713", "ATCRA77D", "190209")).toBe("77D 03 7F 19 78 \r77D 03 59 02 FF \r\r>");
	});

	it.each([
		[["ATAT0", "ATST32"], "77D 03 7F 19 78 \r\r>"],
		[["ATAT1", "ATSTFF"], "77D 03 7F 19 78 \r\r>"],
		[["ATAT0", "ATSTFF"], "77D 03 7F 19 78 \r77D 03 59 02 FF \r\r>"],
	])("waits only for the timeout of %j on an older chip", (commands, expectedResponse) => {
		const { sendCommands } = connectTerminal({
			...SCENARIOS.healthy,
			adapterDefects: { hasNoResponsePendingWait: true },
		});

		expect(sendCommands("ATSH713", "ATCRA77D", ...commands, "190209")).toBe(expectedResponse);
	});
});
