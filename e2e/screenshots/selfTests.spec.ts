import { subDays } from "date-fns/subDays";
import { buildMisfireRecords, buildSelfTestScan, buildTestRecord } from "../../src/test/selfTestBuilders";
import { test } from "../support/app";

async function openSelfTests(app, scenario, savedScan) {
	await app.launchApp({
		scenario,
		seed: (storage, vehicle) =>
			savedScan && storage.selfTestScans.save(buildSelfTestScan({ ...savedScan, vehicleId: vehicle.id })),
	});
	await app.pressButton("Daily");
	await app.pressButton("Self-tests");
}

test("a second reading of a misfiring car", async ({ app }) => {
	await openSelfTests(app, "misfire", {
		startedAt: subDays(new Date(), 12).toISOString(),
		records: [
			buildTestRecord({ rawValue: 92 }),
			buildTestRecord({ testId: "06", rawValue: 58 }),
			...buildMisfireRecords([21, 8, 0, 1]),
		],
	});
	await app.saveScreenshot("self-tests-passed");

	await app.runWithControls((controls) =>
		controls.getSimulator("misfire").injectFault({ kind: "late", commandPattern: /^0641/, delayMs: 2800 }),
	);
	await app.pressButton("Scan again");
	await app.getText("List of tests").waitFor();
	await app.saveScreenshot("self-tests-progress");

	await app.getText("2 tests failed").waitFor();
	await app.saveScreenshot("self-tests-failed");
	await app.saveFullScreenshot("self-tests-failed-full");

	await app.pressButton("Oxygen sensors");
	await app.saveScreenshot("self-tests-system");
	await app.pressButton(/^Close$/);
	await app.pressButton("Catalytic converter");
	await app.saveScreenshot("self-tests-manufacturer");
	await app.pressButton(/^Close$/);

	await app.pressButton("Export text");
	await app.saveScreenshot("self-tests-export");
	await app.pressButton("Back");
	await app.pressButton("Back");
	await app.saveFullScreenshot("self-tests-tile");
});

test("a reading that loses its connection", async ({ app }) => {
	await openSelfTests(app, "healthy");
	await app.saveScreenshot("self-tests-intro");

	await app.runWithControls((controls) =>
		controls.getSimulator("healthy").injectFault({ kind: "disconnect", commandPattern: /^06A4/ }),
	);
	await app.pressButton("Scan now");
	await app.getText("Scan interrupted").waitFor();
	await app.saveScreenshot("self-tests-partial");

	await app.runWithControls((controls) => controls.getSimulator("healthy").plugIn());
	await app.pressButton("Scan again");
	await app.getText("1 test is close to the limit").waitFor();
	await app.saveScreenshot("self-tests-near-limit");
});

test("eight cylinders without a limit", async ({ app }) => {
	await openSelfTests(app, "healthy", {
		records: buildMisfireRecords([0, 2, 0, 0, 1, 1342, 0, 3], { rawMaximum: 0xffff }),
	});
	await app.saveScreenshot("self-tests-no-limit");
});

for (const [scenario, title] of [
	["kwp", "Not available on this car"],
	["diesel", "This car shares no results"],
]) {
	test(`the ${scenario} car, which has no results`, async ({ app }) => {
		await openSelfTests(app, scenario);
		await app.pressButton("Scan now");
		await app.getText(title).waitFor();
		await app.saveScreenshot(`self-tests-unsupported-${scenario}`);
	});
}
