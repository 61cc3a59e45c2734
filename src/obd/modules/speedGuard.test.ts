import { getOutcomes, openModuleSession } from "@/test/moduleScanDriver";
import { overrideEngineEcu, SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";

jest.useFakeTimers();

const BLE = { latencyProfile: "ble30" };

async function recordRequestTimes(scenario, faults = []) {
	const { runScan, simulator } = await openModuleSession(scenario, BLE);
	const speedTimesMs = [];
	const moduleTimesMs = [];
	simulator.onBusRequest(({ data }) => (data === "010D" ? speedTimesMs : moduleTimesMs).push(Date.now()));
	faults.forEach(simulator.injectFault);
	await runScan();
	return { speedTimesMs, moduleTimesMs };
}

it("sends the first module request after 3 s at speed 0", async () => {
	const { speedTimesMs, moduleTimesMs } = await recordRequestTimes(SCENARIOS.healthy);

	expect(moduleTimesMs[0] - speedTimesMs[0]).toBeGreaterThanOrEqual(3000);
});

it.each([
	["11-bit CAN", SCENARIOS["unknown-modules"]],
	["29-bit CAN", SCENARIOS["two-ecu-29bit"]],
	["an engine ECU at an unusual address", overrideEngineEcu(SCENARIOS.misfire, { canId: 0x7e5 })],
])("checks the speed at least every 5 s with %s", async (_, scenario) => {
	const { speedTimesMs } = await recordRequestTimes(scenario);

	const intervalsMs = speedTimesMs.slice(1).map((timeMs, index) => timeMs - speedTimesMs[index]);
	expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(5000);
});

it("checks the speed again when recoveries delay a module request by over 5 s", async () => {
	const faults = [0, 1].map((commandIndex) => ({ kind: "noResponse", commandPattern: /^ATSH/, commandIndex }));

	const { speedTimesMs, moduleTimesMs } = await recordRequestTimes(SCENARIOS.healthy, faults);

	const checkTimeMs = speedTimesMs.findLast((timeMs) => timeMs < moduleTimesMs[0]);
	expect(moduleTimesMs[0] - checkTimeMs).toBeLessThanOrEqual(5000);
});

it.each([
	["speed 1", { ...SCENARIOS.healthy, speedKmPerHour: 1 }, "vehicleMoving"],
	["speed FF", overrideEngineEcu(SCENARIOS.healthy, { fixedPidData: { "0D": "FF" } }), "speedUnknown"],
	["no speed PID", overrideEngineEcu(SCENARIOS.healthy, { supportedPids: [0x01, 0x0c] }), "speedUnknown"],
])("sends no module request to a car with %s", async (_, scenario, reason) => {
	const { runScan, listModuleRequests } = await openModuleSession(scenario);

	await expect(runScan()).rejects.toMatchObject({ reason });

	expect(listModuleRequests()).toEqual([]);
});

it("blocks the scan when the car moves during the first 3 s", async () => {
	const { runScan, simulator } = await openModuleSession(SCENARIOS.healthy);
	setTimeout(() => simulator.vehicle.setSpeed(5), 2900);

	await expect(runScan()).rejects.toMatchObject({ reason: "vehicleMoving" });
});

it("retries a speed request that got NO DATA", async () => {
	const { runScan, simulator } = await openModuleSession(SCENARIOS.healthy);
	const fault = { kind: "errorMessage", message: "NO DATA", commandPattern: /^010D/ };
	simulator.injectFault(fault);
	simulator.injectFault(fault);

	expect((await runScan()).stopReason).toBeNull();
});

it.each([
	["vehicleMoving", { ...SCENARIOS.misfire, speedKmPerHour: 30 }],
	["speedUnknown", overrideEngineEcu(SCENARIOS.misfire, { fixedPidData: { "0D": "FF" } })],
])("stops a search with %s and keeps what was read", async (stopReason, changedScenario) => {
	const { runScan, simulator } = await openModuleSession(SCENARIOS.misfire, BLE);
	setTimeout(() => simulator.swapVehicle(changedScenario), 15_000);

	const reading = await runScan();

	expect(reading).toMatchObject({ stopReason, search: { state: "partial" } });
	expect(getOutcomes(reading).abs).toBe("read");
});
