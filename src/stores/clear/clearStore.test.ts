import { getClearOutcome } from "@/domain/clear/clearOutcome";
import { createStorage } from "@/storage/storage";
import { buildVehicle } from "@/test/builders";
import { createClearDriver, settleOperations } from "@/test/clearDriver";
import { overrideEngineEcu, SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("conditions", () => {
	const unsafeChanges = [
		["engineRunning", (car) => car.setEngineRunning(true)],
		["moving", (car) => car.setSpeed(5)],
	];

	it.each([...unsafeChanges, ["ignitionOff", (car) => car.setIgnition(false)]])(
		"reports %s while the confirmation is open",
		async (expectedConditions, changeCar) => {
			const { store, simulator, prepareClear } = createClearDriver();
			await prepareClear();

			changeCar(simulator.vehicle);
			await settleOperations();

			expect(store.getState()).toMatchObject({ phase: "confirming", conditions: expectedConditions });
		},
	);

	it.each(unsafeChanges)("does not send 04 if %s begins after the last poll", async (expectedConditions, changeCar) => {
		const { store, simulator, clearRequests, prepareClear, confirmClear } = createClearDriver();
		await prepareClear();

		changeCar(simulator.vehicle);
		await confirmClear();

		expect(clearRequests).toEqual([]);
		expect(store.getState()).toMatchObject({ phase: "confirming", conditions: expectedConditions });
	});

	it("does not send 04 to a car that reports no engine speed", async () => {
		const car = overrideEngineEcu(SCENARIOS.misfire, { supportedPids: [0x01, 0x04, 0x0d] });
		const { store, clearRequests, clearCodes } = createClearDriver({ car });

		await clearCodes();

		expect(clearRequests).toEqual([]);
		expect(store.getState().conditions).toBe("rpmUnknown");
	});

	it.each(["misfire", "k-line"])("clears %s after the ignition is cycled", async (scenario) => {
		const { simulator, clearRequests, prepareClear, confirmClear } = createClearDriver({ scenario });
		await prepareClear();

		for (const isOn of [false, true]) {
			simulator.vehicle.setIgnition(isOn);
			await settleOperations();
		}
		await confirmClear();

		expect(clearRequests).toHaveLength(1);
	});
});

describe("a hybrid", () => {
	it.each(["hybrid", "petrol"])("is not cleared without the READY confirmation when saved as %s", async (fuel) => {
		const { clearRequests, clearCodes } = createClearDriver({ scenario: "hybrid", vehicle: { fuel } });

		await clearCodes();

		expect(clearRequests).toEqual([]);
	});

	it("is cleared once the user confirms that READY is off", async () => {
		const { store, clearRequests, prepareClear, confirmClear } = createClearDriver({ scenario: "hybrid" });
		await prepareClear();

		store.setReadyOffConfirmed(true);
		await confirmClear();

		expect(clearRequests).toHaveLength(1);
	});

	it("needs the confirmation again after its engine has started", async () => {
		const { store, simulator, prepareClear } = createClearDriver({ scenario: "hybrid" });
		await prepareClear();
		store.setReadyOffConfirmed(true);

		simulator.vehicle.setEngineRunning(true);
		await settleOperations();

		expect(store.getState().readyOff).toBe("unconfirmed");
	});
});

describe("the evidence", () => {
	async function readStorageAtClearRequest(query) {
		const { simulator, keyValueStore, vehicle, clearCodes } = createClearDriver();
		let result = null;
		simulator.onCommand((command) => {
			if (command === "04") result = query(createStorage(keyValueStore), vehicle.id);
		});
		await clearCodes();
		return result;
	}

	it("holds the scan and its freeze frame on disk when 04 is sent", async () => {
		const scan = await readStorageAtClearRequest((storage, vehicleId) => storage.codeScans.findLatest(vehicleId));

		expect(scan.reading.freezeFrames).toMatchObject({ state: "complete", frames: [{ code: "P0301" }] });
	});

	it("holds a clear with an unknown result on disk when 04 is sent", async () => {
		const record = await readStorageAtClearRequest((storage, vehicleId) => storage.clearRecords.findLatest(vehicleId));

		expect(getClearOutcome(record)).toBe("unknown");
	});

	it("blocks the clear when the adapter cannot read the freeze frame", async () => {
		const { store, clearRequests, clearCodes } = createClearDriver({ scenario: "defective-clone" });

		await clearCodes();

		expect(clearRequests).toEqual([]);
		expect(store.getState().blocker).toBe("freezeFrameUnread");
	});

	it("blocks the clear when the scan fails", async () => {
		const { store, simulator, prepareClear } = createClearDriver();
		simulator.injectFault({ kind: "ignitionOff", commandPattern: /^07/ });

		await prepareClear();

		expect(store.getState().blocker).toBe("incompleteScan");
	});

	it("blocks the clear when the scan cannot be saved", async () => {
		const { store, controls, prepareClear } = createClearDriver();
		controls.setStorageFull(true);

		await prepareClear();

		expect(store.getState().blocker).toBe("saveFailed");
	});

	it("blocks the clear when its record cannot be saved", async () => {
		const { store, controls, clearRequests, prepareClear, confirmClear } = createClearDriver();
		await prepareClear();

		controls.setStorageFull(true);
		await confirmClear();

		expect(clearRequests).toEqual([]);
		expect(store.getState().blocker).toBe("saveFailed");
	});

	it("does not reset the monitors of a car without codes", async () => {
		const { store, clearRequests, clearCodes } = createClearDriver({ scenario: "healthy" });

		await clearCodes();

		expect(clearRequests).toEqual([]);
		expect(store.getState().blocker).toBe("nothingToClear");
	});
});

describe("another vehicle", () => {
	it.each([
		["identityChanged", SCENARIOS["caf0-default"]],
		["identityChanged", { ...SCENARIOS.misfire, vin: null }],
		["codesChanged", overrideEngineEcu(SCENARIOS.misfire, { storedCodes: ["P0420"] })],
	])("is not sent 04 when it replaces the confirmed one: %s", async (expectedBlocker, otherCar) => {
		const { store, simulator, clearRequests, prepareClear, confirmClear } = createClearDriver();
		await prepareClear();

		simulator.swapVehicle({ ...otherCar, isEngineRunning: false });
		await confirmClear();

		expect(clearRequests).toEqual([]);
		expect(store.getState().blocker).toBe(expectedBlocker);
	});

	it("is not offered for clearing when the user names it at the identity prompt", async () => {
		const otherVehicle = buildVehicle();
		const { store, context, prepareClear } = createClearDriver({
			vehicle: { vinPattern: "WVWZZZAUJ" },
			seed: (storage) => storage.vehicles.save(otherVehicle),
		});
		await prepareClear();

		context.vehicleAccess.identityPrompt.getState().prompt.submitAnswer(otherVehicle);
		await settleOperations();

		expect(store.getState()).toEqual({ phase: "blocked", blocker: "otherVehicle", scannedVehicleId: otherVehicle.id });
	});
});
