import { screen } from "@testing-library/react-native";
import { createStorage } from "@/storage/storage";
import { buildCodeScan, buildReading } from "@/test/builders";
import { advanceTime, openTab, pressButton, pressControl, renderApp } from "@/test/renderApp";
import { THEMES } from "@/theme/tokens";
import appConfig from "../../../app.json";

async function openSettings(options) {
	const testServices = await renderApp(options);
	await openTab("Settings");
	return testServices;
}

it("preselects the units of the phone's locale", async () => {
	await openSettings({ locale: { regionCode: "GB", measurementSystem: "uk", temperatureUnit: "celsius" } });

	expect(screen.getByRole("radio", { name: "mi" })).toBeChecked();
	expect(screen.getByRole("radio", { name: "°C" })).toBeChecked();
});

it.each([
	["radio", "mi", { distanceUnit: "miles" }],
	["switch", "Haptics", { isHapticsEnabled: false }],
	["switch", "Keep an adapter log", { isLogEnabled: false }],
])("saves the %s named %s", async (role, name, expectedSettings) => {
	const { keyValueStore } = await openSettings();

	await pressControl(role, name);

	expect(createStorage(keyValueStore).settings.listAll()).toMatchObject([expectedSettings]);
});

it("applies the temperature unit to a saved scan", async () => {
	const frames = [{ code: "P0301", values: [{ pid: "05", value: 90, unit: "celsius" }] }];
	const reading = buildReading({ stored: ["P0301"], frames });
	await openSettings({
		scenario: "misfire",
		seed: (storage, vehicle) => storage.codeScans.save(buildCodeScan({ vehicleId: vehicle.id, reading })),
	});

	await pressControl("radio", "°F");
	await openTab("Garage");
	await pressButton("Daily");
	await pressButton("Codes");
	await pressButton("P0301");

	expect(await screen.findByText(/^194\s°F$/)).toBeOnTheScreen();
});

it("applies the dark theme at once", async () => {
	await openSettings();

	await pressControl("radio", "Dark");

	expect(screen.getByText("Theme")).toHaveStyle({ color: THEMES.dark.colors.textPrimary });
});

it("keeps a setting unchanged and says so when the disk is full", async () => {
	const { controls } = await openSettings();
	controls.setStorageFull(true);

	await pressControl("switch", "Haptics");

	expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
	expect(screen.getByRole("switch", { name: "Haptics" })).toBeChecked();
});

it("shows the version of app.json", async () => {
	await openSettings();

	expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
});

it("says in Help who wrote the ratings", async () => {
	await openSettings();

	await pressButton("Help");

	expect(await screen.findByText(/written by an AI model and have not been reviewed by a mechanic/)).toBeOnTheScreen();
});

it("reveals the answer to a common question", async () => {
	await openSettings();
	await pressButton("Help");

	await pressButton("Which cars does it work with?");

	expect(screen.getByText(/petrol cars from 2001 and diesel cars from 2004/)).toBeOnTheScreen();
});

it("opens the full text of a license", async () => {
	await openSettings();
	await pressButton("Open-source licences");

	await pressButton("Geist Mono");

	expect(await screen.findByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});

describe("Clear all data", () => {
	it("keeps everything when it is cancelled", async () => {
		const { keyValueStore, vehicle } = await openSettings({ scenario: "misfire" });
		await pressButton("Clear all data");

		await pressButton("Cancel");

		expect(createStorage(keyValueStore).vehicles.listAll()).toEqual([vehicle]);
	});

	it("empties the Garage and storage when it is confirmed", async () => {
		const { keyValueStore } = await openSettings({ scenario: "misfire" });
		await pressButton("Clear all data");

		await pressButton("Delete everything");
		await openTab("Garage");
		await advanceTime(60_000);

		expect(screen.getByText("Add your first vehicle")).toBeOnTheScreen();
		expect(keyValueStore.getAllKeys()).toEqual([]);
	});
});
