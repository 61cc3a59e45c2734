import { overrideEngineEcu, SCENARIOS } from "../../dev/simulator/scenarios/scenarios";
import { buildCodeScan, buildReading } from "../../src/test/builders";
import { test } from "../support/app";

async function scanVehicle(app) {
	await app.pressButton("Daily");
	await app.pressButton("Scan now");
}

async function openClearDialog(app) {
	await app.pressButton("Clear codes");
	await app.getText("Clear codes?").waitFor();
}

async function driveAndVerify(app, expectedText) {
	await app.runWithControls((controls) => controls.getSimulator("misfire").vehicle.driveDistance(50));
	await app.pressButton("Verify fix");
	await app.getText(expectedText).waitFor();
}

test("a repair that holds and then fails", async ({ app }) => {
	await app.launchApp({ scenario: "misfire" });
	await scanVehicle(app);
	await openClearDialog(app);
	await app.saveScreenshot("clear-engine-running");

	await app.runWithControls((controls) => {
		const simulator = controls.getSimulator("misfire");
		simulator.vehicle.setEngineRunning(false);
		simulator.vehicle.repairFaults();
		simulator.injectFault({ kind: "late", commandPattern: /^04$/, delayMs: 2000 });
	});
	await app.getText("Engine is off").waitFor();
	await app.saveScreenshot("clear-confirm");

	await app.pressButton("Clear codes");
	await app.saveScreenshot("clear-progress");
	await app.getText("Codes cleared").waitFor();
	await app.saveFullScreenshot("clear-permanent-remains");

	await app.pressButton("Done");
	await app.saveScreenshot("fix-check-on-codes");

	await app.pressButton("Too early to tell");
	await driveAndVerify(app, "1 of 3");
	await driveAndVerify(app, "2 of 3");
	await app.saveFullScreenshot("fix-check-watching");

	await driveAndVerify(app, "The fix held");
	await app.saveScreenshot("fix-check-held");

	await app.runWithControls((controls) => controls.getSimulator("misfire").vehicle.repeatFaults());
	await app.pressButton("Scan again");
	await app.getText("The fault came back").waitFor();
	await app.saveScreenshot("fix-check-returned-on-codes");
	await app.pressButton("The fault came back");
	await app.saveScreenshot("fix-check-returned");

	await app.pressButton(/^Back$/);
	await app.pressButton(/^Back$/);
	await app.saveScreenshot("fix-check-on-dashboard");
});

for (const [scenario, title, name] of [
	["diesel", "Not cleared", "clear-refused"],
	["two-ecu-29bit", "Partly cleared", "clear-partial"],
]) {
	test(`an engine ECU that refuses: ${scenario}`, async ({ app, page }) => {
		const car = { ...overrideEngineEcu(SCENARIOS[scenario], { clearRefusalCode: 0x22 }), isEngineRunning: false };
		await app.launchApp({ scenario });
		await page.evaluate((options) => fakeControls.getSimulator(options.scenario).swapVehicle(options.car), {
			scenario,
			car,
		});
		await scanVehicle(app);
		await openClearDialog(app);
		await app.pressButton("Clear codes");
		await app.getText(title).waitFor();
		await app.saveFullScreenshot(name);
	});
}

test("a hybrid and full storage", async ({ app, page }) => {
	await app.launchApp({ scenario: "hybrid" });
	await scanVehicle(app);
	await openClearDialog(app);
	await app.saveScreenshot("clear-hybrid");

	await app.runWithControls((controls) => controls.setStorageFull(true));
	await page.getByRole("checkbox").click();
	await app.pressButton("Clear codes");
	await app.getText("Nothing cleared").waitFor();
	await app.saveScreenshot("clear-blocked");
});

test("a connection lost during the clear", async ({ app }) => {
	await app.launchApp({ scenario: "diesel" });
	await app.runWithControls((controls) => {
		controls.getSimulator("diesel").vehicle.setEngineRunning(false);
		controls.getSimulator("diesel").injectFault({ kind: "disconnect", commandPattern: /^04$/ });
	});
	await scanVehicle(app);
	await openClearDialog(app);
	await app.pressButton("Clear codes");
	await app.getText("Result unknown").waitFor();
	await app.saveScreenshot("clear-unknown");

	await app.runWithControls((controls) => {
		controls.getSimulator("diesel").plugIn();
		controls.getSimulator("diesel").vehicle.repeatFaults();
	});
	await app.pressButton("Scan to find out");
	await openClearDialog(app);
	await app.pressButton("Clear codes");
	await app.getText("Codes cleared").waitFor();
	await app.saveScreenshot("clear-cleared");

	await app.pressButton("Too early to tell");
	await app.saveFullScreenshot("fix-check-awaiting-monitors");
});

test("an unanswered clear, and a fault that is set again at once", async ({ app }) => {
	await app.launchApp({ scenario: "caf0-default" });
	await scanVehicle(app);
	await openClearDialog(app);
	await app.runWithControls((controls) =>
		controls
			.getSimulator("caf0-default")
			.injectFault({ kind: "errorMessage", message: "NO DATA", commandPattern: /^04$/ }),
	);
	await app.pressButton("Clear codes");
	await app.getText("Not cleared").waitFor();
	await app.saveScreenshot("clear-no-response");

	await app.runWithControls((controls) => {
		const simulator = controls.getSimulator("caf0-default");
		simulator.onCommand(simulator.vehicle.repeatFaults);
	});
	await app.pressButton("Try again");
	await app.getText("Clear codes?").waitFor();
	await app.pressButton("Clear codes");
	await app.getText("Fault returned").waitFor();
	await app.saveScreenshot("clear-fault-returned");
});

test("Verify fix without a clear", async ({ app }) => {
	const reading = buildReading({ stored: ["P2002", "P0299"] });
	await app.launchApp({
		scenario: "diesel",
		seed: (storage, vehicle) => storage.codeScans.save(buildCodeScan({ vehicleId: vehicle.id, reading })),
	});
	await app.pressButton("Daily");
	await app.pressButton("2 open");
	await app.pressButton("Verify fix");
	await app.getText("What changed").waitFor();
	await app.saveScreenshot("fix-check-comparison");
});
