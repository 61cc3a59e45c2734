import { test } from "../support/app";

test("looking up codes", async ({ app }) => {
	await app.launchApp({ scenario: "hybrid" });
	await app.openTab("Look up");
	await app.saveScreenshot("lookup-initial");

	await app.enterText("Code or words", "xyzzy");
	await app.saveScreenshot("lookup-no-results");

	await app.selectOption("Daily");
	await app.enterText("Code or words", "misfire");
	await app.saveScreenshot("lookup-results");

	await app.pressButton("P0301");
	await app.saveFullScreenshot("lookup-entry-for-vehicle");
});
