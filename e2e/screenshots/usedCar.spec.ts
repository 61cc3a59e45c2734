import { buildCodeScan, buildMonitorStatus, buildReading } from "../../src/test/builders";
import { test } from "../support/app";

async function openUsedCarCheck(app, options) {
	await app.launchApp(options);
	await app.pressButton("Daily");
	await app.pressButton("Used car");
}

test("a healthy car", async ({ app }) => {
	await openUsedCarCheck(app, { scenario: "healthy" });
	await app.saveScreenshot("used-car-intro");

	await app.pressButton("Check this car");
	await app.getText("Nothing stood out").waitFor();
	await app.saveScreenshot("used-car-nothing-found");
});

test("a car whose fault was cleared and then returns", async ({ app }) => {
	const monitorStatus = buildMonitorStatus({ monitors: { catalyst: "incomplete", evaporativeSystem: "incomplete" } });
	const emissionsStatus = { monitorStatus, distanceSinceClearKm: 14, warmUpsSinceClear: 2 };
	const reading = buildReading({ permanent: ["P0301"], emissionsStatus });
	await openUsedCarCheck(app, {
		scenario: "misfire",
		seed: (storage, vehicle) =>
			storage.codeScans.save(buildCodeScan({ vehicleId: vehicle.id, type: "usedCar", reading })),
	});
	await app.saveFullScreenshot("used-car-cleared-fault");

	await app.pressButton("Back");
	await app.saveFullScreenshot("used-car-tile");

	await app.pressButton("Used car");
	await app.pressButton("Check again");
	await app.getText("The car reports a fault").waitFor();
	await app.saveFullScreenshot("used-car-fault");
});

test("an old car without counters", async ({ app }) => {
	const emissionsStatus = { distanceSinceClearKm: null, warmUpsSinceClear: null, distanceWithMilOnKm: null };
	const reading = buildReading({ emissionsStatus, states: { permanent: "unsupported" } });
	await openUsedCarCheck(app, {
		scenario: "k-line",
		seed: (storage, vehicle) =>
			storage.codeScans.save(buildCodeScan({ vehicleId: vehicle.id, type: "usedCar", reading })),
	});
	await app.saveScreenshot("used-car-inconclusive");
});
