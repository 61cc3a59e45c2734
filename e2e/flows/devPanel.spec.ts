import { expect } from "@playwright/test";
import { test as appTest } from "../support/app";

const LAUNCH_TIMEOUT_MS = 240_000;
const SAMPLE_GARAGE_TIMEOUT_MS = 60_000;

const test = appTest.extend({
	panel: async ({ app, page }, use) => {
		async function openTab(tabName) {
			await app.pressButton("Simulator");
			await page.getByRole("radio", { name: tabName, exact: true }).click();
		}

		async function pressControl(tabName, role, name) {
			await openTab(tabName);
			await page.getByRole(role, { name }).click();
			await app.pressButton("Close");
		}

		await use({ openTab, pressControl });
	},
});

// Without `browserTestOptions` the app has its panel, link latency and persistent storage, as under `npm run dev`.
test.beforeEach(async ({ app, page }) => {
	await page.goto("/");
	await app.getText("Add your first vehicle").waitFor({ timeout: LAUNCH_TIMEOUT_MS });
});

async function addAndScanVehicle(app) {
	await app.pressButton("Add vehicle");
	await app.enterText("Year", "2016");
	await app.enterText("Make", "Hyundai");
	await app.enterText("Model", "Elantra");
	await app.pressButton("Save vehicle");
	await app.pressButton("2016 Hyundai Elantra");
	await app.pressButton("Scan now");
	await app.pressButton("OBDLink CX");
	await app.getText("3 codes").waitFor();
}

test("a new user gets from a misfire to a fix that held and a car that would pass", async ({ app, panel }) => {
	await addAndScanVehicle(app);
	await expect(app.getText("Fix Now")).toBeVisible();

	await panel.pressControl("Car", "button", "Repair fault");
	await app.pressButton("Clear codes");
	await app.getText("Switch the engine off").waitFor();
	await panel.pressControl("Car", "switch", "Engine running");
	await app.pressButton("Clear codes");
	await expect(app.getText("Codes cleared")).toBeVisible();

	await app.pressButton("Done");
	await app.pressButton("Too early to tell");
	for (const expectedText of ["1 of 3", "2 of 3", "The fix held"]) {
		await panel.pressControl("Car", "button", "Drive 50 km");
		await app.pressButton("Verify fix");
		await expect(app.getText(expectedText)).toBeVisible();
	}

	await app.pressButton(/^Back$/);
	await app.pressButton(/^Back$/);
	await app.pressButton("Readiness");
	await expect(app.getText("Would pass")).toBeVisible();
});

test("the sample garage reaches the car display and survives a reload", async ({ app, page, panel }) => {
	await panel.openTab("App");
	await app.pressButton("Load sample garage");
	await app.getText("Weekender").waitFor({ timeout: SAMPLE_GARAGE_TIMEOUT_MS });

	await page.reload();
	await panel.openTab("Display");

	await expect(app.getText("P0301 Cylinder 1 misfire")).toBeVisible();
});

test("a shared export can be downloaded", async ({ app, page }) => {
	await addAndScanVehicle(app);
	await app.pressButton(/^Back$/);
	await app.pressButton("Readiness");
	await app.pressButton("Export text");
	await app.pressButton(/^Share$/);

	const [download] = await Promise.all([page.waitForEvent("download"), app.pressButton("Download")]);

	expect(download.suggestedFilename()).toMatch(/\.txt$/);
});

test("a purchase unlocks an app that can still scan", async ({ app, panel }) => {
	await addAndScanVehicle(app);
	await panel.openTab("App");
	await app.pressButton("Lock until purchased");

	await app.pressButton("Buy Telltale");
	await app.pressButton("2016 Hyundai Elantra");
	await app.pressButton("Scan now");

	await expect(app.getText("3 codes")).toBeVisible();
});
