import { buildReadinessScan, seedCodeScans } from "../../src/test/readinessBuilders";
import { test } from "../support/app";

const US_LOCALE = { regionCode: "US", measurementSystem: "us", temperatureUnit: "fahrenheit" };

async function openReadiness(app, options) {
	await app.launchApp(options);
	await app.pressButton("Daily");
	await app.pressButton("Readiness");
}

test("a car that becomes ready", async ({ app }) => {
	await openReadiness(app, { scenario: "not-ready", locale: US_LOCALE });
	await app.getText("3/5").waitFor();
	await app.saveScreenshot("readiness-not-ready");
	await app.saveFullScreenshot("readiness-not-ready-full");

	await app.pressButton("Export text");
	await app.saveScreenshot("readiness-export");
	await app.pressButton("Back");

	await app.pressButton("Fuel vapour system");
	await app.saveScreenshot("drive-guide");

	await app.pressButton("Scan now");
	await app.getText(/^Latest scan:/).waitFor();
	await app.saveFullScreenshot("drive-guide-checked");

	await app.runWithControls((controls) => controls.getSimulator("not-ready").vehicle.driveDistance(100));
	await app.pressButton("Scan again");
	await app.getText("This check has finished").waitFor();
	await app.saveScreenshot("drive-guide-finished");

	await app.pressButton("Back");
	await app.saveScreenshot("readiness-pass");

	await app.runWithControls((controls) =>
		controls.getSimulator("not-ready").injectFault({ kind: "disconnect", commandPattern: /^07/ }),
	);
	await app.pressButton("Scan again");
	await app.getText("Scan interrupted").waitFor();
	await app.saveScreenshot("readiness-unknown");
});

test("a diesel with the warning light on", async ({ app }) => {
	await openReadiness(app, { scenario: "diesel", vehicle: { region: "eu" } });
	await app.getText("Particulate filter").waitFor();
	await app.saveFullScreenshot("readiness-fail");
});

test("a hybrid in California that reports no fuel level", async ({ app }) => {
	await openReadiness(app, {
		scenario: "hybrid",
		vehicle: { inspectionRules: "california" },
		seed: seedCodeScans(buildReadinessScan({ incomplete: ["evaporativeSystem"] })),
	});
	await app.saveScreenshot("readiness-likely");

	await app.pressButton("Fuel vapour system");
	await app.pressButton("Scan now");
	await app.getText("Not reported").waitFor();
	await app.saveScreenshot("drive-guide-not-reported");

	await app.runWithControls((controls) => controls.getSimulator("hybrid").injectFault({ kind: "disconnect" }));
	await app.pressButton("Scan again");
	await app.getText("Try again").waitFor();
	await app.saveScreenshot("drive-guide-failed");
});

test("a drive guide for a car that should not be driven", async ({ app }) => {
	await openReadiness(app, {
		scenario: "misfire",
		seed: seedCodeScans(buildReadinessScan({ milOn: true, stored: ["P0217"], incomplete: ["catalyst"] })),
	});
	await app.saveScreenshot("readiness-fix-now");

	await app.pressButton("Catalytic converter");
	await app.saveScreenshot("drive-guide-fix-now");
});

test("an electric car", async ({ app }) => {
	await openReadiness(app, { scenario: "healthy", vehicle: { fuel: "electric" } });
	await app.saveScreenshot("readiness-electric");
});
