import { AbortError } from "@/lib/abort";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { openSimulatedSession } from "@/test/simulatedSession";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { readCodes } from "./codeReader";

jest.useFakeTimers();

async function scanScenario(scenario, { fault, ...options } = {}) {
	const { session, simulator } = await settleWithFakeTimers(
		openSimulatedSession(scenario, { latencyProfile: "ble30" }),
	);
	if (fault) simulator.injectFault(fault);
	return settleWithFakeTimers(readCodes(session, options));
}

function listCodes(scenario, field) {
	return [...new Set(scenario.ecus.flatMap((ecu) => ecu[field] ?? []))].sort();
}

it.each(Object.entries(SCENARIOS).filter(([, { isIgnitionOn }]) => isIgnitionOn))(
	"scans the %s scenario",
	async (_, scenario) => {
		const permanentState = scenario.ecus.some(({ permanentCodes }) => permanentCodes) ? "complete" : "unsupported";

		const reading = await scanScenario(scenario);

		expect(reading).toMatchObject({
			emissionsStatus: { state: "complete", monitorStatus: { milOn: scenario.ecus.some(({ isMilOn }) => isMilOn) } },
			stored: { state: "complete", codes: listCodes(scenario, "storedCodes") },
			pending: { state: "complete", codes: listCodes(scenario, "pendingCodes") },
			permanent: { state: permanentState, codes: listCodes(scenario, "permanentCodes") },
		});
	},
);

it.each(["misfire", "defective-clone"])("reads the counters in the %s scenario", async (name) => {
	const { emissionsStatus } = await scanScenario(SCENARIOS[name]);

	expect(emissionsStatus).toMatchObject({
		distanceSinceClearKm: 8420,
		warmUpsSinceClear: 255,
		distanceWithMilOnKm: 37,
	});
});

it("reads the engine load of the freeze frame", async () => {
	const { freezeFrames } = await scanScenario(SCENARIOS.misfire);

	expect(freezeFrames.frames[0].values).toContainEqual({ pid: "04", value: expect.closeTo(85, 0), unit: "percent" });
});

it("takes each freeze frame's values from the ECU that named its code", async () => {
	const { freezeFrames } = await scanScenario(SCENARIOS["two-ecu-29bit"]);

	const transmissionFrame = freezeFrames.frames.find(({ code }) => code === "P0741");
	expect(transmissionFrame.values.map(({ pid }) => pid)).toEqual(["05", "0C", "0D"]);
});

it("marks the freeze frame incomplete on a clone that cannot request it", async () => {
	expect((await scanScenario(SCENARIOS["defective-clone"])).freezeFrames).toEqual({ state: "incomplete", frames: [] });
});

it("reports progress after each field", async () => {
	const readFieldCounts = [];
	const onProgress = (partial) =>
		readFieldCounts.push(Object.values(partial).filter(({ state }) => state !== "notRead").length);

	await scanScenario(SCENARIOS.misfire, { onProgress });

	expect(readFieldCounts).toEqual([1, 2, 3, 4, 5]);
});

it("stops reporting after a cancel", async () => {
	const controller = new AbortController();
	const onProgress = jest.fn(() => controller.abort());

	await expect(scanScenario(SCENARIOS.misfire, { signal: controller.signal, onProgress })).rejects.toThrow(AbortError);

	expect(onProgress).toHaveBeenCalledTimes(1);
});

describe.each([/^0101/, /^03/, /^07/, /^0A/, /^0202/])("with a fault at %s", (commandPattern) => {
	it.each([
		["disconnect", "connectionLost"],
		["ignitionOff", "vehicleNotResponding"],
	])("throws after %s", async (kind, failure) => {
		await expect(scanScenario(SCENARIOS.misfire, { fault: { kind, commandPattern } })).rejects.toMatchObject({
			failure,
		});
	});

	it.each(["noResponse", "late", "duplicated", "truncated", "noise", "lowVoltageReset"])(
		"recovers from %s",
		async (kind) => {
			const scenario = SCENARIOS["two-ecu-29bit"];

			const reading = await scanScenario(scenario, { fault: { kind, commandPattern } });

			expect(reading).toEqual(await scanScenario(scenario));
		},
	);
});
