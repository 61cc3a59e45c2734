import { overrideEngineEcu, SCENARIOS } from "../scenarios/scenarios";
import { connectTerminal } from "../terminal.test.support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectToClearedCar() {
	const terminal = connectTerminal({ ...SCENARIOS.misfire, isEngineRunning: false });
	terminal.sendCommands("ATH0", "04");
	return terminal;
}

describe("clearing", () => {
	it("is refused with the engine running", () => {
		const { sendCommands } = connectTerminal();

		expect(sendCommands("04")).toBe("7E8 03 7F 04 22 \r\r>");
	});

	it("keeps the codes of an ECU that refuses, and erases the others", () => {
		const scenario = overrideEngineEcu(SCENARIOS["two-ecu-29bit"], { clearRefusalCode: 0x22 });
		const { sendCommands } = connectTerminal({ ...scenario, isEngineRunning: false });

		expect(sendCommands("04", "03")).toBe("18 DA F1 1E 02 43 00 \r18 DA F1 10 04 43 01 04 20 \r\r>");
	});

	it.each([
		["erases stored codes", "03", "43 00"],
		["erases pending codes", "07", "47 00"],
		["erases the freeze frame", "020200", "42 02 00 00 00"],
		["resets the light and the monitors", "0101", "41 01 00 07 E5 E5"],
		["resets the counters", "013031", "41 30 00 31 00 00"],
		["resets the self-tests", "0621", "00A\r0: 46 21 80 20 00 00 \r1: 00 00 00 00 AA AA AA"],
		["keeps permanent codes", "0A", "4A 01 03 01"],
	])("%s", (_, request, expectedPayload) => {
		const { sendCommands } = connectToClearedCar();

		expect(sendCommands(request)).toBe(`${expectedPayload} \r\r>`);
	});
});

describe("driving after a clear", () => {
	it("advances the warm-up and distance counters", () => {
		const { sendCommands, vehicle } = connectToClearedCar();

		vehicle.driveDistance(50);

		expect(sendCommands("013031")).toBe("41 30 02 31 00 32 \r\r>");
	});

	it.each([
		[50, ["catalyst", "evaporativeSystem"]],
		[100, ["evaporativeSystem"]],
		[150, []],
	])("leaves, after a repair and %i km, the incomplete monitors %j", (distanceKm, expectedMonitors) => {
		const { vehicle } = connectToClearedCar();

		vehicle.repairFaults();
		vehicle.driveDistance(distanceKm);

		expect(vehicle.getState().ecus[0]?.incompleteMonitors).toEqual(expectedMonitors);
	});

	it("sets an unrepaired fault again", () => {
		const { sendCommands, vehicle } = connectToClearedCar();

		vehicle.driveDistance(10);

		expect(sendCommands("03")).toBe("43 02 03 01 01 71 \r\r>");
	});

	it("does not complete the monitors that an unrepaired fault blocks", () => {
		const { vehicle } = connectToClearedCar();

		vehicle.driveDistance(500);

		expect(vehicle.getState().ecus[0]?.incompleteMonitors).toEqual(["catalyst", "evaporativeSystem"]);
	});

	it("erases a repaired permanent code", () => {
		const { sendCommands, vehicle } = connectToClearedCar();

		vehicle.repairFaults();
		vehicle.driveDistance(50);

		expect(sendCommands("0A")).toBe("4A 00 \r\r>");
	});
});

describe("controls", () => {
	it("repeatFaults sets the scenario's codes without a trip", () => {
		const { sendCommands, vehicle } = connectToClearedCar();

		vehicle.repeatFaults();

		expect(sendCommands("03")).toBe("43 02 03 01 01 71 \r\r>");
	});

	it("driveDistance leaves a moving car parked", () => {
		const { sendCommands, vehicle } = connectTerminal(SCENARIOS.moving);

		vehicle.driveDistance(5);

		expect(sendCommands("010D")).toBe("7E8 03 41 0D 00 \r\r>");
	});

	it("setSpeed changes PID 0D", () => {
		const { sendCommands, vehicle } = connectTerminal();

		vehicle.setSpeed(30);

		expect(sendCommands("010D")).toBe("7E8 03 41 0D 1E \r\r>");
	});

	it("stopping the engine sets the engine speed to 0", () => {
		const { sendCommands, vehicle } = connectTerminal();

		vehicle.setEngineRunning(false);

		expect(sendCommands("010C")).toBe("7E8 04 41 0C 00 00 \r\r>");
	});

	it("switching the ignition off stops the engine", () => {
		const { vehicle } = connectTerminal();

		vehicle.setIgnition(false);

		expect(vehicle.getState().isEngineRunning).toBe(false);
	});
});
