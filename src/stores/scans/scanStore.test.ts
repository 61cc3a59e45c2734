import { createStorage } from "@/storage/storage";
import { buildCodeScan } from "@/test/builders";
import { createTestContext } from "@/test/testContext";
import { createCodeScanStore } from "./codeScanStore";

jest.useFakeTimers();

function createScanFixture(scenario = "misfire") {
	const fixture = createTestContext({ scenario });
	const store = createCodeScanStore(fixture.context, "codes");
	return {
		...fixture,
		store,
		async runScan(durationMs = 120_000) {
			store.startScan(fixture.vehicle.id);
			await jest.advanceTimersByTimeAsync(durationMs);
		},
		/** What a relaunched app would find. */
		listSavedScans: () => createStorage(fixture.keyValueStore).codeScans.listAll(),
	};
}

it("saves a complete scan for its vehicle", async () => {
	const { runScan, listSavedScans, vehicle } = createScanFixture();

	await runScan();

	expect(listSavedScans()).toMatchObject([{ vehicleId: vehicle.id, status: "complete" }]);
});

it("keeps the partial results of a scan that loses its connection, marked as failed", async () => {
	const { runScan, listSavedScans, simulator } = createScanFixture();
	simulator.injectFault({ kind: "disconnect", commandPattern: /^07/ });

	await runScan();

	expect(listSavedScans()).toMatchObject([
		{
			status: "failed",
			failure: "connectionLost",
			reading: { stored: { codes: expect.arrayContaining(["P0301"]) }, pending: { state: "notRead" } },
		},
	]);
});

it("leaves a failed scan behind when the app is killed during it", async () => {
	const { runScan, listSavedScans, simulator } = createScanFixture();
	simulator.injectFault({ kind: "noResponse", commandPattern: /^07/ });

	await runScan(1000);

	expect(listSavedScans()).toMatchObject([{ status: "failed", failure: null }]);
});

it("marks a scan that is cancelled part-way as cancelled", async () => {
	const { runScan, listSavedScans, simulator, store } = createScanFixture();
	simulator.onCommand((command) => command === "07" && store.cancelScan());

	await runScan();

	expect(listSavedScans()).toMatchObject([{ status: "cancelled" }]);
});

it("reports a car that never answers as a connection failure", async () => {
	const { runScan, store } = createScanFixture("ignition-off");

	await runScan();

	expect(store.getState()).toEqual({ phase: "connectionFailed", failure: "vehicleNotResponding" });
});

it("saves no scan when nothing was read", async () => {
	const { runScan, listSavedScans } = createScanFixture("ignition-off");

	await runScan();

	expect(listSavedScans()).toEqual([]);
});

it("runs one scan when it is started twice", async () => {
	const { runScan, listSavedScans, store, vehicle } = createScanFixture();
	store.startScan(vehicle.id);

	await runScan();

	expect(listSavedScans()).toHaveLength(1);
});

it("shows the new scan as the latest when storage is full", async () => {
	const { runScan, controls, context, vehicle } = createScanFixture();
	controls.setStorageFull(true);

	await runScan();

	expect(context.storage.codeScans.findLatest(vehicle.id).reading.stored.codes).toContain("P0301");
});

it("shows the new scan as the latest after the phone's clock has gone back", async () => {
	const { runScan, context, vehicle } = createScanFixture();
	const { codeScans } = context.storage;
	codeScans.save(buildCodeScan({ vehicleId: vehicle.id }));
	jest.setSystemTime(Date.now() - 3_600_000);

	await runScan();

	expect(codeScans.findLatest(vehicle.id).reading.stored.codes).toContain("P0301");
});
