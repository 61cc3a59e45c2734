import { SCENARIOS } from "./scenarios/scenarios";
import { connectTerminal, openTerminal } from "./terminal.test.support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("input", () => {
	it("never responds synchronously", () => {
		const { simulator, packets } = connectTerminal();

		simulator.write("ATI\r");

		expect(packets).toEqual([]);
	});

	it("joins several writes into one command", () => {
		const { simulator } = connectTerminal();
		const listener = jest.fn();
		simulator.onCommand(listener);

		simulator.write("01");
		simulator.write("0D\r");

		expect(listener.mock.calls).toEqual([["010D"]]);
	});

	it("prints STOPPED for a write before the prompt", () => {
		const { simulator, readOutput } = connectTerminal();

		simulator.write("010C\r");
		simulator.write("010D\r");

		expect(readOutput()).toBe("STOPPED\r\r>");
	});

	it("aborts a protocol search on a space", () => {
		const { simulator, readOutput } = openTerminal(SCENARIOS.misfire, "wifi");
		simulator.write("0100\r");
		jest.advanceTimersByTime(1000);

		simulator.write(" ");

		expect(readOutput()).toBe("0100\rSEARCHING...\rSTOPPED\r\r>");
	});

	it("searches again after an aborted search", () => {
		const { simulator, readOutput, sendCommands } = openTerminal();
		simulator.write("0100\r ");
		readOutput();

		expect(sendCommands("010D")).toBe("010D\rSEARCHING...\r41 0D 00 \r\r>");
	});

	it("ignores a space while idle", () => {
		const { simulator, readOutput } = connectTerminal();

		simulator.write(" ");

		expect(readOutput()).toBe("");
	});
});

describe("bus requests", () => {
	it("reports the repeat that a bare CR causes", () => {
		const { sendCommands, busRequests } = connectTerminal();

		sendCommands("04", "");

		expect(busRequests.map(({ data }) => data)).toEqual(["04", "04"]);
	});

	it("repeats an AT command that followed the request instead", () => {
		const { sendCommands, busRequests } = connectTerminal();

		sendCommands("04", "ATI", "");

		expect(busRequests.map(({ data }) => data)).toEqual(["04"]);
	});

	it("reports 0104 as service 04 while automatic formatting is off", () => {
		const { sendCommands, busRequests } = connectTerminal(SCENARIOS["caf0-default"]);

		sendCommands("0104");

		expect(busRequests).toEqual([{ header: "7DF", data: "04" }]);
	});
});

describe("power", () => {
	it("loses the pending response when unplugged", () => {
		const { simulator, readOutput } = connectTerminal();
		simulator.write("010D\r");

		simulator.unplug();

		expect(readOutput()).toBe("");
	});

	it("ignores commands while unplugged", () => {
		const { simulator, sendCommands } = connectTerminal();

		simulator.unplug();

		expect(sendCommands("ATI")).toBe("");
	});

	it("notifies an unplug listener once", () => {
		const { simulator } = connectTerminal();
		const listener = jest.fn();
		simulator.onUnplug(listener);

		simulator.unplug();
		simulator.unplug();

		expect(listener).toHaveBeenCalledTimes(1);
	});

	it("has its default settings after plugIn", () => {
		const { simulator, sendCommands } = connectTerminal();

		simulator.unplug();
		simulator.plugIn();

		expect(sendCommands("010D")).toBe("010D\r41 0D 00 \r\r>");
	});
});

describe("swapVehicle", () => {
	it("reads the new car with the same adapter settings", () => {
		const { simulator, sendCommands } = connectTerminal();

		simulator.swapVehicle(SCENARIOS.healthy);

		expect(sendCommands("03")).toBe("7E8 02 43 00 \r\r>");
	});

	it("fails on the open protocol if the new car has another bus", () => {
		const { simulator, sendCommands } = connectTerminal();

		simulator.swapVehicle(SCENARIOS["k-line"]);

		expect(sendCommands("03")).toBe("CAN ERROR\r\r>");
	});
});
