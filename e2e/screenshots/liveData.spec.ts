import { SCENARIOS } from "../../dev/simulator/scenarios/scenarios";
import { getEngineConditions } from "../../dev/simulator/vehicle/engineModel";
import { buildCodeScan, buildReading } from "../../src/test/builders";
import { buildRecording, seedRecording } from "../../src/test/recordingBuilders";
import { test } from "../support/app";

const RECORDED_SENSORS = [
	{ pid: "0C", unit: "rpm", field: "rpm" },
	{ pid: "04", unit: "percent", field: "loadPercent" },
	{ pid: "05", unit: "celsius", field: "coolantCelsius" },
	{ pid: "07", unit: "percent", field: "longTrimPercent" },
	{ pid: "06", unit: "percent", field: "shortTrimPercent" },
	{ pid: "42", unit: "volts", field: "batteryVolts" },
];

function getRecordedValue(pid, timeMs) {
	if (timeMs > 108_000 && timeMs < 114_000) return null;
	if (pid === "0C" && timeMs === 44_000) return 210;
	const inputs = { timeSeconds: timeMs / 1000, isEngineRunning: true, speedKmPerHour: 0, hasAirLeak: true };
	return getEngineConditions(inputs)[RECORDED_SENSORS.find((sensor) => sensor.pid === pid).field];
}

test("watching and recording", async ({ app, page }) => {
	await app.launchApp({ scenario: "misfire", latencyProfile: "ble30" });
	await app.pressButton("Daily");
	await app.pressButton("Live Data");
	await app.saveScreenshot("live-connecting");

	await app.pressButton("Choose sensors");
	await app.saveScreenshot("live-picker");
	await app.enterText("Search sensors", "flux");
	await app.saveScreenshot("live-picker-no-match");
	await app.pressButton("Done");

	await app.pressButton(/^Record$/);
	await page.waitForTimeout(18_000);
	await app.pressButton("Mark moment");
	await page.waitForTimeout(9000);
	await app.saveScreenshot("live-recording");

	await app.pressButton("Back");
	await app.saveScreenshot("live-leave");
	await app.pressButton("Keep recording");

	await app.runWithControls((controls) => controls.getActiveSimulator().unplug());
	await app.getText("Adapter disconnected").waitFor();
	await app.saveScreenshot("live-reconnecting");
	await app.getText("Retry").waitFor({ timeout: 120_000 });
	await app.saveScreenshot("live-disconnected");

	await app.runWithControls((controls) => controls.getActiveSimulator().plugIn());
	await app.pressButton("Retry");
	await app.pressButton("Long fuel trim");
	await app.getText("High: running lean").waitFor();
	await app.runWithControls((controls) => controls.setStorageFull(true));
	await app.getText("Your phone is out of space").waitFor();
	await app.saveFullScreenshot("live-storage-full");
});

test("replaying", async ({ app }) => {
	await app.launchApp({
		scenario: "misfire",
		latencyProfile: "ble30",
		seed: (storage, { id: vehicleId }) => {
			const recording = buildRecording({
				vehicleId,
				durationMs: 134_000,
				sensors: RECORDED_SENSORS,
				markerTimesMs: [45_200, 96_000],
			});
			seedRecording(storage, recording, { getValue: getRecordedValue });
			storage.recordings.save(buildRecording({ vehicleId, durationMs: 0, status: "interrupted" }));
		},
	});
	await app.pressButton("Daily");
	await app.pressButton("Live Data");
	await app.pressButton("2 markers");
	await app.saveScreenshot("recording");

	await app.selectOption("Marker 1");
	await app.saveFullScreenshot("recording-marker");

	await app.pressButton("Delete recording");
	await app.saveScreenshot("recording-delete");
	await app.pressButton(/^Delete$/);

	await app.pressButton("cut short");
	await app.saveScreenshot("recording-empty");
});

test("the sensors of a code", async ({ app, page }) => {
	const reading = buildReading({ stored: ["P0171"] });
	await app.launchApp({
		scenario: "misfire",
		seed: (storage, { id }) => storage.codeScans.save(buildCodeScan({ vehicleId: id, reading })),
	});
	await app.pressButton("Daily");
	await app.pressButton("1 open");
	await app.pressButton("P0171");
	await app.saveScreenshot("live-code-detail");
	await app.pressButton("Watch related sensors");
	await page.waitForTimeout(5000);
	await app.saveScreenshot("live-code");
});

test("a change to a car that has no sensors", async ({ app, page }) => {
	await app.launchApp({ scenario: "misfire" });
	await app.pressButton("Daily");
	await app.pressButton("Live Data");
	await app.getText("High: running lean").waitFor();

	const ecus = [{ ...SCENARIOS.misfire.ecus[0], supportedPids: [0x01] }];
	await page.evaluate(
		(scenario) => {
			const simulator = globalThis.fakeControls.getActiveSimulator();
			simulator.unplug();
			simulator.swapVehicle(scenario);
			simulator.plugIn();
		},
		{ ...SCENARIOS.healthy, ecus },
	);
	await app.getText("This may be another car").waitFor();
	await app.saveScreenshot("live-another-car");

	await app.pressButton("Start again");
	await app.getText("Which vehicle is this?").waitFor();
	await app.pressButton("Daily");
	await app.saveScreenshot("scan-replace-vin");

	await app.pressButton("Replace the VIN");
	await app.getText("No live sensors").waitFor();
	await app.saveScreenshot("live-no-sensors");
});
