import { findRememberedAdapter } from "@/storage/queries";
import { createTestContext } from "@/test/testContext";
import { buildScenarioAdapter } from "../../../dev/sampleData/scenarioRecords";

jest.useFakeTimers();

const waitUntilSettled = () => jest.advanceTimersByTimeAsync(120_000);

function createConnectionFixture(options) {
	const { context, controls, simulator } = createTestContext(options);
	const buildAdapter = (scenario) => buildScenarioAdapter(scenario, context.services.createId());
	return { store: context.connectionStore, storage: context.storage, controls, simulator, buildAdapter };
}

it("remembers an adapter with its version and protocol once it connects", async () => {
	const { store, storage, buildAdapter } = createConnectionFixture();

	store.testConnection(buildAdapter("misfire"));
	await waitUntilSettled();

	expect(findRememberedAdapter(storage)).toMatchObject({
		name: "OBDLink CX",
		lastVersion: "ELM327 v1.4b",
		lastProtocol: "6",
	});
});

it("keeps the remembered adapter when another fails to connect", async () => {
	const { store, storage, controls, buildAdapter } = createConnectionFixture({ scenario: "misfire" });
	controls.getSimulator("healthy").unplug();

	store.testConnection(buildAdapter("healthy"));
	await waitUntilSettled();

	expect(findRememberedAdapter(storage).name).toBe("OBDLink CX");
});

it("reconnects the remembered adapter at launch", async () => {
	const { store } = createConnectionFixture({ scenario: "misfire" });

	store.reconnectAtLaunch();
	await waitUntilSettled();

	expect(store.getState().status).toBe("connected");
});

it("reports no failure when the remembered adapter is out of range at launch", async () => {
	const { store, simulator } = createConnectionFixture({ scenario: "misfire" });
	simulator.unplug();

	store.reconnectAtLaunch();
	await waitUntilSettled();

	expect(store.getState()).toEqual({ status: "disconnected" });
});

it("reports a lost connection when Bluetooth is turned off during use", async () => {
	const { store, controls } = createConnectionFixture({ scenario: "misfire" });
	store.reconnectAtLaunch();
	await waitUntilSettled();

	controls.setBluetoothEnabled(false);
	await waitUntilSettled();

	expect(store.getState()).toMatchObject({ status: "failed", failure: "connectionLost" });
});

it("stays connected to the adapter when only the car is silent", async () => {
	const { store, buildAdapter } = createConnectionFixture();

	store.testConnection(buildAdapter("ignition-off"));
	await waitUntilSettled();

	expect(store.getState()).toMatchObject({
		status: "connected",
		vehicleLink: { status: "failed", failure: "vehicleNotResponding" },
	});
});

it("ends on the adapter that was selected last", async () => {
	const { store, buildAdapter } = createConnectionFixture({ latencyProfile: "ble30" });
	store.selectAdapter(buildAdapter("misfire"));
	await jest.advanceTimersByTimeAsync(200);

	store.selectAdapter(buildAdapter("healthy"));
	await waitUntilSettled();

	expect(store.getState()).toMatchObject({ status: "connected", adapter: { name: "IOS-Vlink" } });
});

it("does not remember an adapter that is forgotten while it connects", async () => {
	const { store, storage, buildAdapter } = createConnectionFixture({ latencyProfile: "ble30" });
	store.selectAdapter(buildAdapter("misfire"));
	await jest.advanceTimersByTimeAsync(200);

	store.forgetAdapter();
	await waitUntilSettled();

	expect(findRememberedAdapter(storage)).toBeNull();
});

it("disconnects an adapter that has stopped responding", async () => {
	const { store, simulator } = createConnectionFixture({ scenario: "misfire" });
	store.reconnectAtLaunch();
	await waitUntilSettled();
	simulator.onCommand(() => simulator.injectFault({ kind: "noResponse" }));

	store.testConnection(store.getPreferredAdapter());
	await waitUntilSettled();

	expect(store.getState()).toMatchObject({ status: "failed", failure: "adapterNotResponding" });
});

it("retries the newly chosen adapter, not the remembered one, after a failure", async () => {
	const { store, controls, buildAdapter } = createConnectionFixture({ scenario: "misfire" });
	controls.getSimulator("healthy").unplug();

	store.selectAdapter(buildAdapter("healthy"));
	await waitUntilSettled();

	expect(store.getPreferredAdapter().name).toBe("IOS-Vlink");
});

it("keeps the remembered adapter when one that never connected is forgotten", async () => {
	const { store, storage, controls, buildAdapter } = createConnectionFixture({ scenario: "misfire" });
	controls.getSimulator("healthy").unplug();
	store.selectAdapter(buildAdapter("healthy"));
	await waitUntilSettled();

	store.forgetAdapter();

	expect(findRememberedAdapter(storage).name).toBe("OBDLink CX");
});
