import { test } from "../support/app";

test("connecting an adapter", async ({ app }) => {
	await app.launchApp();
	await app.openTab("Adapter");
	await app.getText("OBDLink CX").waitFor();
	await app.saveScreenshot("adapter-search");

	await app.pressButton("OBDLink CX");
	await app.getText("CAN 11-bit, 500k").waitFor();
	await app.saveScreenshot("adapter-connected");

	await app.runWithControls((controls) => controls.setWifiReachable(false));
	await app.selectOption("Wi-Fi");
	await app.pressButton("Connect over Wi-Fi");
	await app.getText("Can't reach the adapter").waitFor();
	await app.saveFullScreenshot("adapter-wifi-unreachable");
});

test("Bluetooth permission denied, and the setup guide", async ({ app }) => {
	await app.launchApp();
	await app.runWithControls((controls) => controls.setBluetoothPermission(false));
	await app.openTab("Adapter");
	await app.saveScreenshot("adapter-permission-denied");

	await app.pressButton("Setup guide");
	await app.saveScreenshot("guide-setup");
	await app.selectOption("Adapters");
	await app.saveFullScreenshot("guide-adapters");
	await app.selectOption("Problems");
	await app.saveFullScreenshot("guide-problems");
});
