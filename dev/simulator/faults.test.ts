import type { Fault } from "./faults";
import { connectTerminal } from "./terminal.test.support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const SPEED_RESPONSE = "7E8 03 41 0D 00 \r\r>";

describe("effects", () => {
	it.each<[Fault, string]>([
		[{ kind: "noResponse" }, ""],
		[{ kind: "duplicated" }, SPEED_RESPONSE + SPEED_RESPONSE],
		[{ kind: "truncated" }, "7E8 03 4\r\r>"],
		[{ kind: "truncated", keptLength: 12 }, "7E8 03 41 0D\r\r>"],
		[{ kind: "noise" }, "\0\xFC\x807E8 03 4\0\xFC\x801 0D 00 \0\xFC\x80\r\r>"],
		[{ kind: "ignitionOff" }, "NO DATA\r\r>"],
		[{ kind: "adapterReset" }, "\r\rELM327 v1.4b\r\r>"],
		[{ kind: "lowVoltageReset" }, "LV RESET\r\r>"],
		[{ kind: "errorMessage", message: "CAN ERROR" }, "CAN ERROR\r\r>"],
	])("%j changes the response to %j", (fault, expectedResponse) => {
		const { simulator, sendCommands } = connectTerminal();

		simulator.injectFault(fault);

		expect(sendCommands("010D")).toBe(expectedResponse);
	});

	it.each(["adapterReset", "lowVoltageReset"] as const)("%s restores the default settings", (kind) => {
		const { simulator, sendCommands } = connectTerminal();

		simulator.injectFault({ kind });

		expect(sendCommands("010D", "010D")).toBe("010D\r41 0D 00 \r\r>");
	});

	it("disconnect unplugs the adapter after the request has reached the car", () => {
		const { simulator, sendCommands, busRequests } = connectTerminal();
		simulator.injectFault({ kind: "disconnect" });

		sendCommands("04");

		expect(simulator.isPluggedIn()).toBe(false);
		expect(busRequests).toEqual([{ header: "7DF", data: "04" }]);
	});

	it("fragmented delivers one byte at a time", () => {
		const { simulator, packets, readOutput } = connectTerminal();
		simulator.injectFault({ kind: "fragmented" });

		simulator.write("010D\r");
		readOutput();

		expect(packets).toEqual([...SPEED_RESPONSE]);
	});

	it("late delays the response by delayMs", () => {
		const { simulator, measureDurationMs } = connectTerminal();

		simulator.injectFault({ kind: "late", delayMs: 4000 });

		expect(measureDurationMs("010D")).toBe(4000);
	});

	it("late delivers its response before the response to a later command", () => {
		const { simulator, readOutput } = connectTerminal();
		simulator.injectFault({ kind: "late" });

		simulator.write("010D\r");
		simulator.write("ATI\r");

		expect(readOutput()).toBe(`${SPEED_RESPONSE}ELM327 v1.4b\r\r>`);
	});
});

describe("triggers", () => {
	it.each([
		[{}, 0],
		[{ commandIndex: 2 }, 2],
		[{ commandPattern: /^03$/ }, 1],
		[{ commandPattern: /^03$/, commandIndex: 1 }, 3],
	])("%p fires once, at command index %i", (trigger, expectedIndex) => {
		const { simulator, sendCommands } = connectTerminal();
		simulator.injectFault({ kind: "noResponse", ...trigger });

		const responses = ["ATI", "03", "07", "03", "03"].map((command) => sendCommands(command));

		expect(responses.flatMap((response, index) => (response === "" ? [index] : []))).toEqual([expectedIndex]);
	});
});
