import { buildCodeScan, buildReading } from "../../src/test/builders";
import { test } from "../support/app";

test("a first scan of a misfiring car", async ({ app }) => {
	await app.launchApp({ scenario: "misfire", hasAdapter: false });
	await app.pressButton("Daily");
	await app.saveScreenshot("dashboard-not-scanned");

	await app.pressButton("Scan now");
	await app.getText("OBDLink CX").waitFor();
	await app.saveScreenshot("scan-choose-adapter");

	await app.runWithControls((controls) =>
		controls.getSimulator("misfire").injectFault({ kind: "late", commandPattern: /^07/, delayMs: 2800 }),
	);
	await app.pressButton("OBDLink CX");
	await app.getText("2 found").waitFor();
	await app.saveScreenshot("scan-progress");

	await app.getText("3 codes").waitFor();
	await app.saveScreenshot("codes-results");

	await app.pressButton("Cylinder 1 misfire");
	await app.saveScreenshot("codes-detail");
	await app.saveFullScreenshot("codes-detail-full");

	await app.pressButton("Back");
	await app.pressButton("Back");
	await app.saveScreenshot("dashboard");
});

test("a healthy car", async ({ app }) => {
	await app.launchApp({ scenario: "healthy" });
	await app.pressButton("Daily");
	await app.pressButton("Scan now");
	await app.getText("No codes").waitFor();
	await app.saveScreenshot("codes-none");
});

test("a scan that loses its connection", async ({ app }) => {
	await app.launchApp({ scenario: "diesel" });
	await app.runWithControls((controls) =>
		controls.getSimulator("diesel").injectFault({ kind: "disconnect", commandPattern: /^07/ }),
	);
	await app.pressButton("Daily");
	await app.pressButton("Scan now");
	await app.getText("Scan interrupted").waitFor();
	await app.saveScreenshot("codes-partial");
});

test("a car with the ignition off", async ({ app }) => {
	await app.launchApp({ scenario: "ignition-off", latencyProfile: "wifi" });
	await app.pressButton("Daily");
	await app.pressButton("Scan now");
	await app.saveScreenshot("scan-connecting");

	await app.getText("The car isn't answering").waitFor({ timeout: 60_000 });
	await app.saveScreenshot("scan-ignition-off");
});

test("a car with another VIN", async ({ app }) => {
	await app.launchApp({ scenario: "misfire", vehicle: { vinPattern: "WVWZZZAUJ" } });
	await app.pressButton("Daily");
	await app.pressButton("Scan now");
	await app.getText("Which vehicle is this?").waitFor();
	await app.saveScreenshot("scan-which-vehicle");
});

test("25 codes, one of them unrated", async ({ app }) => {
	const stored = ["P1FF0", ...Array.from({ length: 23 }, (_, index) => `P0${100 + index * 7}`)];
	await app.launchApp({
		scenario: "misfire",
		seed: (storage, vehicle) =>
			storage.codeScans.save(
				buildCodeScan({ vehicleId: vehicle.id, reading: buildReading({ stored, permanent: ["P0420"] }) }),
			),
	});
	await app.pressButton("Daily");
	await app.pressButton("25 open");
	await app.saveScreenshot("codes-many");

	await app.pressButton("P1FF0");
	await app.saveScreenshot("codes-detail-unrated");
});
