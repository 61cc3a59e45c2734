import { buildReadinessScan, seedCodeScans } from "../../src/test/readinessBuilders";
import { test } from "../support/app";

async function openUsedCarCheck(app, options) {
	await app.launchApp(options);
	await app.pressButton("Daily");
	await app.pressButton("Used car");
}

test("a healthy car", async ({ app }) => {
	await openUsedCarCheck(app, { scenario: "healthy" });
	await app.saveScreenshot("used-car-intro");

	await app.pressButton("Scan this car");
	await app.getText("Nothing stood out").waitFor();
	await app.saveScreenshot("used-car-nothing-found");
});

test("a car whose fault was cleared and then returns", async ({ app }) => {
	const emissionsStatus = { distanceSinceClearKm: 14, warmUpsSinceClear: 2 };
	const scan = buildReadinessScan({
		incomplete: ["catalyst", "evaporativeSystem"],
		permanent: ["P0301"],
		emissionsStatus,
	});
	await openUsedCarCheck(app, {
		scenario: "misfire",
		seed: seedCodeScans({ ...scan, type: "usedCar" }),
	});
	await app.saveFullScreenshot("used-car-cleared-fault");

	await app.pressButton("Back");
	await app.saveFullScreenshot("used-car-tile");

	await app.pressButton("Used car");
	await app.pressButton("Scan again");
	await app.getText("The car reports a fault").waitFor();
	await app.saveFullScreenshot("used-car-fault");
});

test("an old car without counters", async ({ app }) => {
	const emissionsStatus = { distanceSinceClearKm: null, warmUpsSinceClear: null, distanceWithMilOnKm: null };
	const scan = buildReadinessScan({ emissionsStatus, states: { permanent: "unsupported" } });
	await openUsedCarCheck(app, {
		scenario: "k-line",
		seed: seedCodeScans({ ...scan, type: "usedCar" }),
	});
	await app.saveScreenshot("used-car-inconclusive");
});
