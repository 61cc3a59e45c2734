import { openTestLiveData } from "@/test/liveDataContext";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { getTrace } from "./traceStore";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function getReadingStatus(liveData, pid) {
	return getTrace(liveData.traces.getState(), pid).reading.status;
}

async function reopenLiveData(liveData, vehicle, code) {
	void liveData.openLiveData(vehicle.id, code);
	await jest.advanceTimersByTimeAsync(1000);
}

describe("sensor selection", () => {
	it("starts with the overview sensors that the car supports", async () => {
		const { liveData } = await openTestLiveData({ scenario: "diesel" });

		expect(liveData.getState().pids).toEqual(["0C", "04", "05", "24", "0D"]);
	});

	it("polls a newly selected sensor", async () => {
		const { liveData } = await openTestLiveData();

		liveData.selectSensors(["42"]);
		await jest.advanceTimersByTimeAsync(1000);

		expect(getReadingStatus(liveData, "42")).toBe("current");
	});

	it("remembers the supported sensors of the selection", async () => {
		const { liveData, vehicle } = await openTestLiveData();
		liveData.selectSensors(["42", "7A", "05"]);

		await reopenLiveData(liveData, vehicle);

		expect(liveData.getState().pids).toEqual(["42", "05"]);
	});

	it("does not remember the sensors of a code", async () => {
		const { liveData, storage, vehicle } = await openTestLiveData({ code: "P0171" });

		liveData.chartSensor("0C");

		expect(storage.sensorSelections.findLatest(vehicle.id)).toBeNull();
	});
});

describe("polling", () => {
	it.each([
		["closed", ({ liveData }) => liveData.closeLiveData()],
		["paused", ({ liveData }) => liveData.setPaused(true)],
		["its vehicle is deleted", ({ context, vehicle }) => context.vehicleStore.deleteVehicle(vehicle)],
	])("sends nothing once %s", async (_, stopPolling) => {
		const testContext = await openTestLiveData();
		const onCommand = jest.fn();
		testContext.simulator.onCommand(onCommand);

		stopPolling(testContext);
		await jest.advanceTimersByTimeAsync(10_000);

		expect(onCommand).not.toHaveBeenCalled();
	});

	it("is cancelled when the user chooses no adapter", async () => {
		const { liveData, context } = await openTestLiveData({ hasAdapter: false });

		context.vehicleAccess.adapterPrompt.getState().prompt.cancelPrompt();
		await jest.advanceTimersByTimeAsync(0);

		expect(liveData.getState()).toEqual({ phase: "cancelled" });
	});
});

describe("a lost connection", () => {
	it("makes the values stale at once", async () => {
		const { liveData, simulator } = await openTestLiveData();

		simulator.unplug();
		await jest.advanceTimersByTimeAsync(200);

		expect(getReadingStatus(liveData, "0C")).toBe("stale");
	});

	it("is retried every 3 s, five times", async () => {
		const { liveData, simulator, context } = await openTestLiveData();
		const unplugTimeMs = Date.now();
		const attemptSeconds = [];
		context.connectionStore.subscribe(({ status }) => {
			if (status === "connecting") attemptSeconds.push(Math.round((Date.now() - unplugTimeMs) / 1000));
		});

		simulator.unplug();
		await jest.advanceTimersByTimeAsync(60_000);

		expect(attemptSeconds).toEqual([3, 6, 9, 12, 15]);
		expect(liveData.getState().stream.phase).toBe("disconnected");
	});

	it("is attributed to the car when the ignition goes off", async () => {
		const { liveData, simulator } = await openTestLiveData();

		simulator.injectFault({ kind: "ignitionOff" });
		await jest.advanceTimersByTimeAsync(2000);

		expect(liveData.getState().stream).toMatchObject({ phase: "reconnecting", failure: "vehicleNotResponding" });
	});

	it("stays reported during a manual retry", async () => {
		const { liveData, simulator } = await openTestLiveData();
		simulator.unplug();
		await jest.advanceTimersByTimeAsync(20_000);

		liveData.retryStream();

		expect(liveData.getState().stream).toMatchObject({ phase: "reconnecting", attemptNumber: 1 });
	});

	it("gets five new attempts after a successful reconnection", async () => {
		const { liveData, simulator } = await openTestLiveData();
		simulator.unplug();
		await jest.advanceTimersByTimeAsync(14_000);
		simulator.plugIn();
		await jest.advanceTimersByTimeAsync(2000);

		simulator.unplug();
		await jest.advanceTimersByTimeAsync(200);

		expect(liveData.getState().stream).toMatchObject({ phase: "reconnecting", attemptNumber: 1 });
	});

	it.each([
		["another VIN", SCENARIOS.misfire, SCENARIOS.healthy],
		[
			"no VIN and other sensors",
			{ ...SCENARIOS.misfire, vin: null },
			{ ...SCENARIOS.misfire, vin: null, ecus: SCENARIOS.diesel.ecus },
		],
	])("reads nothing from a car with %s", async (_, firstCar, secondCar) => {
		const { liveData, simulator } = await openTestLiveData({
			beforeOpen: ({ simulator }) => simulator.swapVehicle(firstCar),
		});

		simulator.unplug();
		simulator.swapVehicle(secondCar);
		simulator.plugIn();
		await jest.advanceTimersByTimeAsync(6000);

		expect(liveData.getState().stream.phase).toBe("vehicleChanged");
		expect(getReadingStatus(liveData, "0C")).toBe("stale");
	});
});
