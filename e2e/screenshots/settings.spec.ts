import { test } from "../support/app";

test("settings, help, privacy and licenses", async ({ app, page }) => {
	await app.launchApp({ scenario: "misfire" });
	await app.openTab("Settings");
	await app.saveScreenshot("settings");
	await page.getByRole("switch", { name: "Haptics" }).click();
	await app.saveFullScreenshot("settings-full");

	await app.pressButton("Help");
	await app.pressButton("Does clearing a code fix the fault?");
	await app.saveFullScreenshot("settings-help");
	await app.pressButton(/^Back$/);

	await app.pressButton("Privacy");
	await app.saveFullScreenshot("settings-privacy");
	await app.pressButton(/^Back$/);

	await app.pressButton("Clear all data");
	await app.saveScreenshot("settings-clear-all");
	await app.pressButton("Cancel");

	await app.pressButton("Open-source licences");
	await app.saveScreenshot("settings-licenses");
	await app.pressButton("react-native-keyboard-controller");
	await app.saveScreenshot("settings-license-text");
});
