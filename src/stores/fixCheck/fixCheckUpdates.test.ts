import { evaluateFixCheck } from "@/domain/fixCheck/fixCheckStatus";
import { createStorage } from "@/storage/storage";
import { createClearDriver } from "@/test/clearDriver";
import { overrideEngineEcu, SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function repairAndClear(options) {
	const driver = createClearDriver(options);
	driver.simulator.vehicle.repairFaults();
	await driver.clearCodes();

	async function driveAndScan(tripCount) {
		for (let tripIndex = 0; tripIndex < tripCount; tripIndex++) {
			driver.simulator.vehicle.driveDistance(50);
			await driver.scanCodes();
		}
	}
	const getFirstProgress = () => evaluateFixCheck(driver.listFixChecks().at(-1)).decidingCode;
	return { ...driver, driveAndScan, getFirstProgress };
}

describe("starting a Fix Check", () => {
	it("watches the stored and pending codes, with no clean scan", async () => {
		const { listFixChecks } = await repairAndClear();

		expect(evaluateFixCheck(listFixChecks()[0]).codes).toMatchObject(
			["P0171", "P0301", "P0128"].map((code) => ({ code, state: "watching", cleanScanCount: 0 })),
		);
	});

	it.each([
		["misfire", []],
		["two-ecu-29bit", [["P0741"]]],
	])("watches only erased codes when the engine of %s refuses", async (scenario, expectedCodes) => {
		const car = overrideEngineEcu(SCENARIOS[scenario], { clearRefusalCode: 0x22 });

		const { listFixChecks } = await repairAndClear({ car });

		expect(listFixChecks().map(({ codes }) => codes)).toEqual(expectedCodes);
	});
});

describe("later scans", () => {
	it("reach held after three drives", async () => {
		const { driveAndScan, getFirstProgress } = await repairAndClear();

		await driveAndScan(3);

		expect(getFirstProgress().state).toBe("held");
	});

	it.each(["misfire", "diesel", "j1850-vpw"])("of %s do not count in the driveway", async (scenario) => {
		const { scanCodes, getFirstProgress } = await repairAndClear({ scenario });

		for (let scanIndex = 0; scanIndex < 3; scanIndex++) await scanCodes();

		expect(getFirstProgress()).toMatchObject({ state: "watching", cleanScanCount: 0 });
	});

	it.each(["codes", "fixCheck", "readiness", "usedCar"])("of type %s record a returned code", async (type) => {
		const { simulator, scanCodes, getFirstProgress } = await repairAndClear();
		simulator.vehicle.repeatFaults();

		await scanCodes(type);

		expect(getFirstProgress().state).toBe("returned");
	});

	it("do not count as clean when they fail", async () => {
		const { simulator, driveAndScan, getFirstProgress } = await repairAndClear();
		simulator.injectFault({ kind: "disconnect", commandPattern: /^02/ });

		await driveAndScan(1);

		expect(getFirstProgress().cleanScanCount).toBe(0);
	});

	it("write a returned code to disk before they finish", async () => {
		const { simulator, keyValueStore, vehicle, scanCodes } = await repairAndClear();
		simulator.vehicle.repeatFaults();
		let storedFixCheck = null;
		simulator.onCommand((command) => {
			if (command === "07") storedFixCheck = createStorage(keyValueStore).fixChecks.findLatest(vehicle.id);
		});

		await scanCodes();

		expect(evaluateFixCheck(storedFixCheck).decidingCode.state).toBe("returned");
	});

	it("turn held into returned", async () => {
		const { simulator, driveAndScan, scanCodes, getFirstProgress } = await repairAndClear();
		await driveAndScan(3);
		simulator.vehicle.repeatFaults();

		await scanCodes();

		expect(getFirstProgress().state).toBe("returned");
	});

	it("show a returned code when storage is full", async () => {
		const { simulator, controls, scanCodes, getFirstProgress } = await repairAndClear();
		simulator.vehicle.repeatFaults();
		controls.setStorageFull(true);

		await scanCodes();

		expect(getFirstProgress().state).toBe("returned");
	});

	it("keep their effect after they are deleted", async () => {
		const { simulator, context, driveAndScan, scanCodes, getFirstProgress } = await repairAndClear({
			scenario: "pending-only",
		});
		simulator.vehicle.repeatFaults();
		await scanCodes();

		context.storage.codeScans.removeAll();
		simulator.vehicle.repairFaults();
		await driveAndScan(3);

		expect(getFirstProgress().state).toBe("returned");
	});
});

describe("a second clear", () => {
	it("records the recurrence that it erases", async () => {
		const { simulator, clearCodes, getFirstProgress } = await repairAndClear();
		simulator.vehicle.repeatFaults();

		await clearCodes();

		expect(getFirstProgress().state).toBe("returned");
	});

	it("starts a new Fix Check", async () => {
		const { simulator, clearCodes, listFixChecks } = await repairAndClear();
		simulator.vehicle.repeatFaults();

		await clearCodes();

		expect(listFixChecks()).toHaveLength(2);
		expect(evaluateFixCheck(listFixChecks()[0]).decidingCode.state).toBe("watching");
	});

	it("of another code neither advances nor restarts the first Fix Check", async () => {
		const { simulator, clearCodes, driveAndScan, getFirstProgress } = await repairAndClear({
			scenario: "pending-only",
		});
		await driveAndScan(1);
		const [engineEcu] = simulator.vehicle.getState().ecus;
		const ecus = [{ ...engineEcu, pendingCodes: ["P0442"] }];
		simulator.swapVehicle({ ...SCENARIOS["pending-only"], ecus, isEngineRunning: false });

		await clearCodes();

		expect(simulator.vehicle.getState().ecus[0].distanceSinceClearKm).toBe(0);
		expect(getFirstProgress()).toMatchObject({ cleanScanCount: 1, hasRestarted: false });
	});
});
