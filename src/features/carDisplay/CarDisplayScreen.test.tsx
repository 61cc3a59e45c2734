import { screen } from "@testing-library/react-native";
import { buildCodeScan, buildReading, buildVehicle } from "@/test/builders";
import { openTab, pressButton, pressControl, renderApp } from "@/test/renderApp";

function seedTwoVehicles(storage, vehicle) {
	storage.codeScans.save(buildCodeScan({ vehicleId: vehicle.id, reading: buildReading({ stored: ["P0171"] }) }));
	storage.vehicles.save(buildVehicle({ nickname: "Van" }));
}

async function openCarDisplay(options) {
	const { controls } = await renderApp(options);
	controls.setHeadUnitConnected(true);
	await openTab("Settings");
	await pressButton("Car display");
	return controls;
}

it("previews the rows of the last scanned vehicle", async () => {
	await openCarDisplay({ scenario: "misfire", seed: seedTwoVehicles });

	expect(await screen.findByText(/^Book it in this week/)).toBeOnTheScreen();
});

it("sends the selected vehicle to the car", async () => {
	const controls = await openCarDisplay({ scenario: "misfire", seed: seedTwoVehicles });

	await pressControl("radio", "Van");

	expect(controls.getHeadUnitRows()[0].text).toMatch(/^Van/);
});

it("offers the vehicle form when there is no vehicle", async () => {
	await openCarDisplay();

	await pressButton("Add vehicle");

	expect(await screen.findByRole("button", { name: "Save vehicle" })).toBeOnTheScreen();
});
