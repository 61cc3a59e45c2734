import { buildVehicle } from "@/test/builders";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { createTestContext } from "@/test/testContext";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { createModuleScanStore } from "./moduleScanStore";

jest.useFakeTimers();

const VIN_PATTERN = "5NPDH4AEG";

function runScan({ context, vehicle }, options) {
	return settleWithFakeTimers(createModuleScanStore(context, { mode: "automatic", ...options }).startScan(vehicle.id));
}

it("saves nothing for a scan that was blocked", async () => {
	const testContext = createTestContext({ scenario: "moving" });
	const { moduleScans, knownModules } = testContext.context.storage;
	const onBlocked = jest.fn();

	await runScan(testContext, { onBlocked });

	expect(onBlocked).toHaveBeenCalledWith("vehicleMoving");
	expect([...moduleScans.listAll(), ...knownModules.listAll()]).toEqual([]);
});

it("saves the scan once for each of six modules and once at the end", async () => {
	const testContext = createTestContext({ scenario: "misfire" });
	const save = jest.spyOn(testContext.context.storage.moduleScans, "saveOrRetain");

	await runScan(testContext);

	expect(save).toHaveBeenCalledTimes(7);
});

it("keeps what was read when the link is lost", async () => {
	const testContext = createTestContext({ scenario: "misfire" });
	testContext.simulator.injectFault({ kind: "disconnect", commandPattern: /^ATSH702/ });

	const { scan } = await runScan(testContext);

	expect(scan).toMatchObject({ status: "failed", failure: "connectionLost", reading: { modules: { length: 6 } } });
});

it("does not remember an interrupted search as complete", async () => {
	const testContext = createTestContext({ scenario: "misfire" });
	testContext.simulator.injectFault({ kind: "disconnect", commandPattern: /^ATSH702/ });

	await runScan(testContext);

	expect(testContext.context.storage.knownModules.findLatest(VIN_PATTERN).search.state).toBe("partial");
});

it("remembers the modules of a car without a VIN under its vehicle", async () => {
	const testContext = createTestContext({ scenario: "misfire" });
	testContext.simulator.swapVehicle({ ...SCENARIOS.misfire, vin: null });

	await runScan(testContext);

	expect(testContext.context.storage.knownModules.findLatest(testContext.vehicle.id).modules).toHaveLength(6);
});

describe("the modules remembered under a VIN pattern", () => {
	async function scanVehicle() {
		const testContext = createTestContext({ scenario: "healthy" });
		await runScan(testContext);
		const { storage, vehicleStore } = testContext.context;
		return { knownModules: storage.knownModules, vehicleStore, vehicle: vehicleStore.getState().vehicles[0] };
	}

	it("are deleted with their only vehicle", async () => {
		const { knownModules, vehicleStore, vehicle } = await scanVehicle();

		vehicleStore.deleteVehicle(vehicle);

		expect(knownModules.listAll()).toEqual([]);
	});

	it("are kept while another vehicle has the pattern", async () => {
		const { knownModules, vehicleStore, vehicle } = await scanVehicle();
		vehicleStore.saveVehicle(buildVehicle({ vinPattern: vehicle.vinPattern }));

		vehicleStore.deleteVehicle(vehicle);

		expect(knownModules.listAll()).toHaveLength(1);
	});

	it("are deleted when their only vehicle gets another pattern", async () => {
		const { knownModules, vehicleStore, vehicle } = await scanVehicle();

		vehicleStore.saveVehicle({ ...vehicle, vinPattern: VIN_PATTERN });

		expect(knownModules.listAll()).toEqual([]);
	});
});
