import { act, screen } from "@testing-library/react-native";
import { changeAppState } from "@/test/appState";
import { advanceTime, pressButton, renderApp, startScan } from "@/test/renderApp";

const stallAtPendingCodes = ({ simulator }) => simulator.injectFault({ kind: "noResponse", commandPattern: /^07/ });

it("continues by itself once the user has picked an adapter", async () => {
	await renderApp({ scenario: "misfire", hasAdapter: false });
	await startScan();

	await pressButton("OBDLink CX");

	expect(await screen.findByText("3 codes")).toBeOnTheScreen();
});

it("returns to the dashboard when the adapter picker is closed", async () => {
	await renderApp({ scenario: "misfire", hasAdapter: false });
	await startScan();

	await pressButton("Close");

	expect(await screen.findByRole("button", { name: "Scan now" })).toBeOnTheScreen();
});

it("says that a healthy car has no engine codes", async () => {
	await renderApp({ scenario: "healthy" });

	await startScan();

	expect(await screen.findByText("No engine codes")).toBeOnTheScreen();
});

it("says that the result is not known when a healthy car's scan loses its connection", async () => {
	const { simulator } = await renderApp({ scenario: "healthy" });
	simulator.injectFault({ kind: "disconnect", commandPattern: /^07/ });

	await startScan();

	expect(await screen.findByText("Not known")).toBeOnTheScreen();
});

it("labels the results of a cancelled scan as partial", async () => {
	await renderApp({ scenario: "misfire", beforeLaunch: stallAtPendingCodes });
	await startScan();
	await screen.findByText("2 found");

	await pressButton("Cancel");

	expect(await screen.findByText("Scan cancelled")).toBeOnTheScreen();
});

it("says that the ignition may be off when the car never answers", async () => {
	await renderApp({ scenario: "ignition-off" });

	await startScan();

	expect(await screen.findByText(/The ignition may be off.*Many electric cars/)).toBeOnTheScreen();
});

it("names the connection step that failed", async () => {
	await renderApp({ scenario: "ignition-off" });

	await startScan();

	expect(await screen.findByLabelText("Adapter to car, Failed here")).toBeOnTheScreen();
});

it("resumes when Bluetooth is turned on", async () => {
	const { controls } = await renderApp({
		scenario: "misfire",
		beforeLaunch: (fakes) => fakes.controls.setBluetoothEnabled(false),
	});
	await startScan();
	await screen.findByText("Bluetooth is off");

	act(() => controls.setBluetoothEnabled(true));

	expect(await screen.findByText("3 codes")).toBeOnTheScreen();
});

it("resumes when the user returns from granting the permission in the system settings", async () => {
	const { controls } = await renderApp({
		scenario: "misfire",
		beforeLaunch: (fakes) => fakes.controls.setBluetoothPermission(false),
	});
	await startScan();
	await pressButton("Open settings");

	controls.setBluetoothPermission(true);
	await changeAppState("active");

	expect(await screen.findByText("3 codes")).toBeOnTheScreen();
});

it("finishes a scan during which the app goes to the background", async () => {
	await renderApp({ scenario: "misfire", latencyProfile: "ble30" });
	await startScan();

	await changeAppState("background");

	expect(await screen.findByText("3 codes")).toBeOnTheScreen();
});

it("does not resume behind the setup guide when Bluetooth is turned on", async () => {
	const { controls } = await renderApp({
		scenario: "misfire",
		beforeLaunch: (fakes) => fakes.controls.setBluetoothEnabled(false),
	});
	await startScan();
	await pressButton("Setup guide and adapter list");

	act(() => controls.setBluetoothEnabled(true));
	await advanceTime(5000);

	expect(screen.getByRole("heading", { name: "Setup guide" })).toBeOnTheScreen();
});
