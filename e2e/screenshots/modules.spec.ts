import { buildCodeScan } from "../../src/test/builders";
import { buildModuleCode, buildModuleReading, buildModuleResult, buildModuleScan } from "../../src/test/moduleBuilders";
import { test } from "../support/app";

async function openModules(app, options) {
	await app.launchApp(options);
	await app.pressButton("Daily");
	await app.pressButton(/^Modules/);
}

test("a search that is cancelled", async ({ app }) => {
	await openModules(app, { scenario: "misfire", latencyProfile: "wifi" });
	await app.saveScreenshot("modules-intro");

	await app.pressButton("Scan modules");
	await app.getText("Checking speed").waitFor();
	await app.saveScreenshot("modules-stopped-check");

	await app.getText("Searching").waitFor();
	await app.saveScreenshot("modules-searching");

	await app.pressButton("Cancel");
	await app.getText("Resume search").waitFor();
	await app.saveScreenshot("modules-cancelled");
});

test("a finished scan with codes", async ({ app }) => {
	await openModules(app, {
		scenario: "misfire",
		seed: (storage, vehicle) => storage.codeScans.save(buildCodeScan({ vehicleId: vehicle.id })),
	});
	await app.pressButton("Scan modules");
	await app.getText("Send report").waitFor();
	await app.saveScreenshot("modules-results");
	await app.saveFullScreenshot("modules-results-full");

	await app.pressButton("ABS and stability");
	await app.saveScreenshot("modules-detail-codes");
	await app.pressButton("Close");
	await app.pressButton("Climate");
	await app.saveScreenshot("modules-detail-refused");
	await app.pressButton("Close");

	await app.pressButton("Send report");
	await app.saveScreenshot("modules-report");
	await app.saveFullScreenshot("modules-report-full");

	await app.pressButton("Cancel");
	await app.pressButton("Back");
	await app.saveScreenshot("modules-dashboard");
	await app.pressButton("Back");
	await app.saveScreenshot("modules-garage");
});

test("a moving Volkswagen that then stops", async ({ app }) => {
	await openModules(app, { scenario: "moving" });
	await app.pressButton("Scan modules");
	await app.getText("Stop the vehicle to continue").waitFor();
	await app.saveScreenshot("modules-blocked");

	await app.runWithControls((controls) => controls.getSimulator("moving").vehicle.setSpeed(0));
	await app.pressButton("Try again");
	await app.getText("Send report").waitFor();
	await app.saveScreenshot("modules-no-codes");
});

test("a car without CAN", async ({ app }) => {
	await openModules(app, { scenario: "kwp" });
	await app.pressButton("Scan modules");
	await app.getText("Send report").waitFor();
	await app.saveScreenshot("modules-not-can");
});

test("a rescan that movement cut short", async ({ app }) => {
	const hybridCodes = [buildModuleCode({ code: "P0A80", failureType: null, statusByte: null, status: "unknown" })];
	const earlierReading = buildModuleReading({ modules: [buildModuleResult({ codes: [buildModuleCode()] })] });
	const reading = buildModuleReading({
		stopReason: "vehicleMoving",
		search: { state: "skipped" },
		modules: [
			buildModuleResult({ outcome: "notChecked" }),
			buildModuleResult({ requestId: "7D2", system: "srs", outcome: "incomplete" }),
			buildModuleResult({ requestId: "7D4", system: "steering", outcome: "adapterUnsupported" }),
			buildModuleResult({ requestId: "7E2", system: "hybrid", codes: hybridCodes }),
			buildModuleResult({ requestId: "76A", system: null }),
		],
	});
	await openModules(app, {
		scenario: "misfire",
		seed: ({ moduleScans }, { id: vehicleId }) => {
			moduleScans.save(buildModuleScan({ vehicleId, reading: earlierReading, startedAt: "2026-12-12T09:38:00.000Z" }));
			moduleScans.save(buildModuleScan({ vehicleId, reading }));
		},
	});
	await app.getText("Stop the vehicle to continue").waitFor();
	await app.saveFullScreenshot("modules-moved-full");
});
