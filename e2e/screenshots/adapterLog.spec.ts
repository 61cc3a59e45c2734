import { expect } from "@playwright/test";
import { buildLogLines, disableLog, saveLogLines } from "../../src/test/adapterLogBuilders";
import { test } from "../support/app";

async function openLog(app) {
	await app.openTab("Adapter");
	await app.pressButton("Adapter log");
}

test("the log of a scan", async ({ app, page }) => {
	await app.launchApp({ scenario: "misfire" });
	await app.pressButton("Daily");
	await app.pressButton("Scan now");
	await app.getText("3 codes").waitFor();
	await app.pressButton("Back");
	await app.pressButton("Back");
	await openLog(app);
	await app.saveScreenshot("log");

	await page.mouse.move(160, 330);
	await page.mouse.wheel(0, -10_000);
	await app.saveScreenshot("log-scrolled");

	await app.pressButton("Clear log");
	await app.saveScreenshot("log-clear");
	await app.pressButton("Clear it");
	await app.saveScreenshot("log-empty");
});

test("a full log that is turned off", async ({ app }) => {
	await app.launchApp({
		seed: (storage) => {
			saveLogLines(storage, buildLogLines(20_000));
			disableLog(storage);
		},
	});
	await openLog(app);
	await expect(app.getText("Turn on the log")).toBeInViewport();
	await app.saveScreenshot("log-off");

	await app.pressButton("Clear log");
	await app.pressButton("Clear it");
	await app.saveScreenshot("log-off-empty");
});

test("a full log that follows new lines", async ({ app }) => {
	await app.launchApp({ seed: (storage) => saveLogLines(storage, buildLogLines(20_000)) });
	await app.runWithControls((controls) =>
		controls.getSimulator("misfire").injectFault({ kind: "late", commandPattern: /^0100/, delayMs: 8000 }),
	);
	await app.openTab("Adapter");
	await app.pressButton("OBDLink CX");
	await app.pressButton("Adapter log");

	await expect(app.getText("0902")).toBeInViewport({ timeout: 30_000 });
	await app.saveScreenshot("log-following");
});
