import { screen } from "@testing-library/react-native";
import { changeAppState } from "@/test/appState";
import { buildCodeScan } from "@/test/builders";
import { advanceTime, pressButton, renderApp } from "@/test/renderApp";

describe("a scan on a full disk", () => {
	async function scanOnFullDisk() {
		const { controls } = await renderApp({ scenario: "misfire" });
		await pressButton("Daily");
		controls.setStorageFull(true);
		await pressButton("Scan now");
		await advanceTime(2000);
		await pressButton("Back");
		return controls;
	}

	it("is reported as not saved", async () => {
		await scanOnFullDisk();

		expect(screen.getByText("Not saved yet")).toBeOnTheScreen();
	});

	it("is saved when the app enters the background with free space", async () => {
		const controls = await scanOnFullDisk();
		controls.setStorageFull(false);

		await changeAppState("background");

		expect(screen.queryByText("Not saved yet")).toBeNull();
	});
});

it("explains the dashboard's unknown results when the latest scan is unreadable", async () => {
	await renderApp({
		scenario: "misfire",
		seed: (storage, { id }) =>
			storage.codeScans.save(buildCodeScan({ vehicleId: id, startedAt: "2026-01-01T09:00:00.000Z" })),
		beforeLaunch: ({ keyValueStore, vehicle }) =>
			keyValueStore.set(`codeScan/${vehicle.id}/2026-02-01T09:00:00.000Z_1`, "{"),
	});

	await pressButton("Daily");

	expect(screen.getByText("1 saved item can't be opened")).toBeOnTheScreen();
	expect(screen.queryAllByText(/No engine codes|Would pass/)).toHaveLength(0);
});
