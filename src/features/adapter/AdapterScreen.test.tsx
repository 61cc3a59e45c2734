import { screen } from "@testing-library/react-native";
import { enterText, openTab, pressButton, pressControl, renderApp } from "@/test/renderApp";

async function openWifiForm() {
	const app = await renderApp();
	await openTab("Adapter");
	await pressControl("radio", "Wi-Fi");
	await enterText("Address", "127.0.0.1");
	return app;
}

it.each(["ELM327 v1.4b", "CAN 11-bit, 500k"])(
	"shows %s once a Bluetooth adapter is connected",
	async (expectedText) => {
		await renderApp();
		await openTab("Adapter");

		await pressButton("OBDLink CX");

		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	},
);

it("connects over Wi-Fi", async () => {
	await openWifiForm();

	await pressButton("Connect over Wi-Fi");

	expect(await screen.findByText("Connected")).toBeOnTheScreen();
});

it("tells the user to join the adapter's network when it is unreachable", async () => {
	const { controls } = await openWifiForm();
	controls.setWifiReachable(false);

	await pressButton("Connect over Wi-Fi");

	expect(await screen.findByText(/Check you joined the adapter's network/)).toBeOnTheScreen();
});

it("rejects a port that is out of range", async () => {
	await openWifiForm();
	await enterText("Port", "70000");

	await pressButton("Connect over Wi-Fi");

	expect(screen.getByRole("alert")).toHaveTextContent("Enter a number from 1 to 65535.");
});

it("lists the three named adapters as recommended, not as tested", async () => {
	await renderApp();
	await openTab("Adapter");
	await pressButton("Setup guide and adapter list");

	await pressControl("radio", "Adapters");

	expect(screen.getAllByText("Recommended")).toHaveLength(3);
});
