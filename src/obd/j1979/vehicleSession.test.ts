import { openScriptedSession } from "@/test/scriptedAdapter";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { openSimulatedSession } from "@/test/simulatedSession";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { openVehicleSession } from "./vehicleSession";

jest.useFakeTimers();

function openSession(scenario, { faults = [], ...options } = {}) {
	const prepareSimulator = (simulator) => faults.forEach(simulator.injectFault);
	return settleWithFakeTimers(
		openSimulatedSession(scenario, { latencyProfile: "ble30", prepareSimulator, ...options }),
	);
}

async function readProfile(scenario, options) {
	return (await openSession(scenario, options)).session.profile;
}

it.each([..."123456789"])("finds protocol %s", async (protocol) => {
	const profile = await readProfile({ ...SCENARIOS.kwp, protocol });

	expect(profile).toMatchObject({ protocol, vinPattern: "KNDJF7245" });
});

it("names each protocol in turn when the automatic search fails", async () => {
	const faults = [{ kind: "errorMessage", message: "UNABLE TO CONNECT", commandPattern: /^0100/ }];

	expect((await readProfile(SCENARIOS.kwp, { faults })).protocol).toBe("5");
});

it("connects when an adapter with formatting off rejects the first ATCAF1", async () => {
	const faults = [{ kind: "errorMessage", message: "?", commandPattern: /^ATCAF1/ }];

	expect((await readProfile(SCENARIOS["caf0-default"], { faults })).protocol).toBe("6");
});

it("lists the ECUs by ascending address", async () => {
	const { ecus } = await readProfile(SCENARIOS["two-ecu-29bit"]);

	expect(ecus.map(({ address }) => address)).toEqual(["18DAF110", "18DAF11E"]);
});

it("opens a session on a car without a VIN", async () => {
	expect((await readProfile(SCENARIOS["k-line"])).vinPattern).toBeNull();
});

it("reports a car with the ignition off as not responding", async () => {
	await expect(openSession(SCENARIOS["ignition-off"])).rejects.toMatchObject({ failure: "vehicleNotResponding" });
});

it("reports a car that refuses 0100 as not responding", async () => {
	const { session } = await openScriptedSession({ protocol: "6" }, { "0100": "7E8 03 7F 01 22" });

	const opening = openVehicleSession(session.client, { cachedProfile: null });

	await expect(opening).rejects.toMatchObject({ failure: "vehicleNotResponding" });
});

it.each([0, 1, 2, 3])("finds an ECU that is missing from response %i to 0100", async (commandIndex) => {
	const faults = [{ kind: "errorMessage", message: "18DAF11E06410080000000", commandPattern: /^0100/, commandIndex }];

	expect((await readProfile(SCENARIOS["two-ecu-29bit"], { faults })).ecus).toHaveLength(2);
});

it("lists the first PIDs of an ECU whose responses to 0100 are truncated twice in a row", async () => {
	const faults = [2, 3].map((commandIndex) => ({
		kind: "truncated",
		keptLength: 30,
		commandPattern: /^0100/,
		commandIndex,
	}));

	const { ecus } = await readProfile(SCENARIOS["two-ecu-29bit"], { faults });

	expect(ecus[0].supportedPids).toContain("01");
});

it.each([/^0120/, /^0902/])("asks again when the response to %s is lost", async (commandPattern) => {
	const profile = await readProfile(SCENARIOS.misfire, { faults: [{ kind: "noResponse", commandPattern }] });

	expect(profile).toEqual(await readProfile(SCENARIOS.misfire));
});

describe("with a cached profile", () => {
	it("asks the same car only for its VIN", async () => {
		const cachedProfile = await readProfile(SCENARIOS.misfire);

		const { busRequests } = await openSession(SCENARIOS.misfire, { cachedProfile });

		expect(busRequests).toEqual([{ header: "7DF", data: "0902" }]);
	});

	it.each(["diesel", "two-ecu-29bit", "k-line"])("discovers the %s car that the adapter has moved to", async (name) => {
		const cachedProfile = await readProfile(SCENARIOS.misfire);

		const profile = await readProfile(SCENARIOS[name], { cachedProfile });

		expect(profile).toEqual(await readProfile(SCENARIOS[name]));
	});

	it("discovers again when the cached profile lacks a bitmap", async () => {
		const faults = Array(3).fill({ kind: "errorMessage", message: "NO DATA", commandPattern: /^0120/ });
		const cachedProfile = await readProfile(SCENARIOS.misfire, { faults });

		const profile = await readProfile(SCENARIOS.misfire, { cachedProfile });

		expect(cachedProfile.ecus[0].supportedPids).not.toContain("31");
		expect(profile.ecus[0].supportedPids).toContain("31");
	});
});
