import { openScriptedSession } from "@/test/scriptedAdapter";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { openSimulatedSession } from "@/test/simulatedSession";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { MISFIRE_SELF_TESTS } from "../../../dev/simulator/scenarios/selfTests";
import { readSelfTests } from "./selfTestReader";

jest.useFakeTimers();

const ENGINE_RECORD = "7E8100A46010510003C\r7E82100000078000000";

async function readSimulatedCar(scenario, fault) {
	const { session, simulator } = await settleWithFakeTimers(openSimulatedSession(scenario));
	if (fault) simulator.injectFault(fault);
	return settleWithFakeTimers(readSelfTests(session));
}

async function readScriptedCar(script) {
	const ecus = ["7E8", "7E9"].map((address) => ({ address, supportedPids: [] }));
	const { session } = await settleWithFakeTimers(
		openScriptedSession({ protocol: "6", vinPattern: null, ecus }, { "0100": "7E806410080000000", ...script }),
	);
	return settleWithFakeTimers(readSelfTests(session));
}

it.each(["misfire", "defective-clone"])("reads every test of the %s scenario", async (scenarioName) => {
	const { state, records } = await readSimulatedCar(SCENARIOS[scenarioName]);

	expect(state).toBe("complete");
	expect(records.map(({ rawValue }) => rawValue)).toEqual(MISFIRE_SELF_TESTS.map(({ value }) => value));
});

it("keeps the records of two ECUs for one monitor", async () => {
	const scenario = SCENARIOS["two-ecu-29bit"];
	const ecus = scenario.ecus.map((ecu) => ({ ...ecu, selfTests: MISFIRE_SELF_TESTS.slice(0, 1) }));

	const { records } = await readSimulatedCar({ ...scenario, ecus });

	expect(records.map(({ address }) => address)).toEqual(["18DAF110", "18DAF11E"]);
});

it.each([
	["diesel", "unsupported"],
	["k-line", "unsupportedProtocol"],
	["j1850-vpw", "unsupportedProtocol"],
])("reports the %s scenario as %s", async (scenarioName, expectedState) => {
	expect((await readSimulatedCar(SCENARIOS[scenarioName])).state).toBe(expectedState);
});

describe.each(["0600", "06A0", "06A2"])("with one fault at request %s", (request) => {
	it.each(["noResponse", "late", "truncated", "duplicated", "adapterReset"])("recovers from %s", async (kind) => {
		const reading = await readSimulatedCar(SCENARIOS.misfire, { kind, commandPattern: new RegExp(request) });

		expect(reading).toEqual(await readSimulatedCar(SCENARIOS.misfire));
	});

	it("rejects if the ignition goes off", async () => {
		const reading = readSimulatedCar(SCENARIOS.misfire, { kind: "ignitionOff", commandPattern: new RegExp(request) });

		await expect(reading).rejects.toMatchObject({ failure: "vehicleNotResponding" });
	});
});

it.each([
	["NO DATA", "unsupported"],
	["7E8037F0611", "unsupported"],
	["7E8037F0622", "incomplete"],
	["7E80446008000", "incomplete"],
	["CAN ERROR", "incomplete"],
])("reports the first bitmap response %s as %s", async (response, expectedState) => {
	expect((await readScriptedCar({ "0600": response })).state).toBe(expectedState);
});

it("is complete when a second ECU lacks the service", async () => {
	expect((await readScriptedCar({ "0600": "7E806460080000000", "0601": ENGINE_RECORD })).state).toBe("complete");
});

it("is incomplete when an announced bitmap does not arrive", async () => {
	expect((await readScriptedCar({ "0600": "7E806460080000001", "0601": ENGINE_RECORD })).state).toBe("incomplete");
});

it("keeps a monitor unread when one of its two ECUs is silent", async () => {
	const reading = await readScriptedCar({ "0600": "7E806460080000000\r7E906460080000000", "0601": ENGINE_RECORD });

	expect(reading).toMatchObject({ state: "incomplete", records: [{ address: "7E8" }], unreadMonitorIds: ["01"] });
});
