import { buildCodeScan, buildFreezeFrame, buildReading, buildVehicle } from "../../src/test/builders";
import { buildModuleCode, buildModuleReading, buildModuleResult, buildModuleScan } from "../../src/test/moduleBuilders";
import { test } from "../support/app";

function seedGarage(storage, { id: vehicleId }) {
	const healthyVehicle = buildVehicle({ nickname: "Weekender" });
	storage.vehicles.save(healthyVehicle);
	storage.vehicles.save(buildVehicle({ nickname: "The old camper van with the awning" }));
	storage.codeScans.save(buildCodeScan({ vehicleId: healthyVehicle.id, startedAt: "2026-03-01T09:38:00.000Z" }));

	const frames = [buildFreezeFrame("P0301", 85)];
	const reading = buildReading({ stored: ["P0301", "P0171"], pending: ["P0128"], frames });
	storage.codeScans.save(buildCodeScan({ vehicleId, reading }));
	const modules = [buildModuleResult({ codes: [buildModuleCode()] })];
	storage.moduleScans.save(buildModuleScan({ vehicleId, reading: buildModuleReading({ modules }) }));
}

async function openCarDisplay(app, launchOptions) {
	await app.launchApp(launchOptions);
	await app.openTab("Settings");
	await app.pressButton("Car display");
}

test("the car display of each vehicle", async ({ app }) => {
	await openCarDisplay(app, { scenario: "misfire", seed: seedGarage });
	await app.saveScreenshot("car-display");
	await app.saveFullScreenshot("car-display-full");

	await app.selectOption("Weekender");
	await app.saveScreenshot("car-display-healthy");

	await app.selectOption("camper");
	await app.saveScreenshot("car-display-not-scanned");
});

test("the car display without a vehicle", async ({ app }) => {
	await openCarDisplay(app);
	await app.saveScreenshot("car-display-empty");
});
