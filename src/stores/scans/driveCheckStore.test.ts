import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { createTestContext } from "@/test/testContext";
import { createDriveCheckStore } from "./driveCheckStore";

jest.useFakeTimers();

function setUpCheck(scenario) {
	const { context, vehicle, simulator } = createTestContext({ scenario });
	const store = createDriveCheckStore(context);
	return {
		store,
		simulator,
		runCheck: () => settleWithFakeTimers(store.startCheck(vehicle.id)),
		listSavedScans: () => context.storage.codeScans.list(vehicle.id),
	};
}

it("reads the fuel level and temperatures", async () => {
	const { check } = await setUpCheck("not-ready").runCheck();

	expect(check.sensors).toEqual({
		fuelLevelPercent: expect.closeTo(62, 0),
		coolantCelsius: expect.closeTo(91, -1),
		intakeAirCelsius: expect.closeTo(32, -1),
		ambientCelsius: 18,
	});
});

it("returns null for the sensors that an old car lacks", async () => {
	const { check } = await setUpCheck("k-line").runCheck();

	expect(check.sensors).toMatchObject({ fuelLevelPercent: null, ambientCelsius: null });
});

it("saves the codes that it finds as a readiness scan", async () => {
	const { runCheck, listSavedScans } = setUpCheck("pending-only");

	await runCheck();

	expect(listSavedScans()).toMatchObject([{ type: "readiness", reading: { pending: { codes: ["P0171"] } } }]);
});

it("fails with the ignition off", async () => {
	expect(await setUpCheck("ignition-off").runCheck()).toEqual({ phase: "failed", failure: "vehicleNotResponding" });
});

it("discards the previous result when the connection is lost", async () => {
	const { store, simulator, runCheck } = setUpCheck("not-ready");
	await runCheck();
	simulator.injectFault({ kind: "disconnect", commandPattern: /^07/ });

	await runCheck();

	expect(store.getState()).toEqual({ phase: "failed", failure: "connectionLost" });
});

it("returns to idle when cancelled while connecting", async () => {
	const { store, runCheck } = setUpCheck("not-ready");
	const finalState = runCheck();

	store.cancelCheck();

	expect(await finalState).toEqual({ phase: "idle" });
});
