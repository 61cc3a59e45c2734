import { screen } from "@testing-library/react-native";
import { buildCodeScan, buildReading } from "@/test/builders";
import { renderApp } from "@/test/renderApp";

it("counts a vehicle's open codes by urgency", async () => {
	const reading = buildReading({ stored: ["P0217", "P0420", "P0442"] });

	await renderApp({
		scenario: "misfire",
		seed: (storage, vehicle) => storage.codeScans.save(buildCodeScan({ vehicleId: vehicle.id, reading })),
	});

	expect(await screen.findByRole("button", { name: "Daily" })).toHaveTextContent(/1 Fix Now.*2 Monitor/);
});

it("reports a record that cannot be read", async () => {
	await renderApp({
		scenario: "misfire",
		beforeLaunch: ({ keyValueStore, vehicle }) => keyValueStore.set(`codeScan/${vehicle.id}/2027`, "{"),
	});

	expect(await screen.findByText("1 saved item can't be opened")).toBeOnTheScreen();
});
