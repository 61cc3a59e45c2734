import { test } from "../support/app";

test("the purchase screen and its failures", async ({ app }) => {
	await app.launchApp({ isLocked: true });
	await app.saveScreenshot("purchase");

	await app.pressButton("Restore purchase");
	await app.saveScreenshot("purchase-not-owned");

	await app.runWithControls((controls) => controls.setStoreReachable(false));
	await app.pressButton("Buy Telltale");
	await app.saveScreenshot("purchase-store-unreachable");
});

test("the crash screen", async ({ app, page }) => {
	await app.launchApp();
	await app.openTab("Look up");
	await page.evaluate(() => {
		// React logs the caught error, which would fail the test.
		console.error = () => {};
		// The code search calls `normalize` while it renders.
		String.prototype.normalize = () => {
			throw new RangeError("Simulated rendering failure");
		};
	});
	await page.getByRole("textbox").or(page.getByRole("searchbox")).fill("misfire");
	await app.getText("Something went wrong").waitFor();
	await app.saveScreenshot("crash");
});
