import { screen } from "@testing-library/react-native";
import { openTab, pressButton, renderApp, startScan } from "../renderApp";

const denyPermission = ({ controls }) => controls.setBluetoothPermission(false);

describe("acceptance check 11", () => {
	it("shows a banner on the Adapter tab when the Bluetooth permission is denied", async () => {
		await renderApp({ beforeLaunch: denyPermission });

		await openTab("Adapter");

		expect(await screen.findByText("Bluetooth permission needed")).toBeOnTheScreen();
	});

	it("links a scan that lacks the permission to the system settings", async () => {
		const { controls } = await renderApp({ scenario: "misfire", beforeLaunch: denyPermission });
		await startScan();

		await pressButton("Open settings");

		expect(controls.getSettingsOpenCount()).toBe(1);
	});
});
