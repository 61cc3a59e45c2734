import { screen } from "@testing-library/react-native";
import { buildVehicle } from "@/test/builders";
import { pressButton, renderApp, startScan } from "@/test/renderApp";

/** Starts a scan of "Daily" with the adapter in the car that is saved as "Weekender". */
async function scanWrongVehicle() {
	await renderApp({
		scenario: "misfire",
		vehicle: { vinPattern: "WVWZZZAUJ" },
		seed: (storage) => storage.vehicles.save(buildVehicle({ nickname: "Weekender", vinPattern: "5NPDH4AEG" })),
	});
	await startScan();
	await screen.findByText("Which vehicle is this?");
}

it("shows the results under the vehicle that the user names", async () => {
	await scanWrongVehicle();

	await pressButton("VIN matches");

	expect(await screen.findByText(/^Weekender · Today/)).toBeOnTheScreen();
});

it("asks again before it replaces a saved VIN pattern", async () => {
	await scanWrongVehicle();

	await pressButton("Daily");

	expect(await screen.findByText("Is this really Daily?")).toBeOnTheScreen();
});

it("opens the form for a car that is not in the Garage", async () => {
	await scanWrongVehicle();

	await pressButton("Add it as a new vehicle");

	expect(await screen.findByRole("heading", { name: "Add vehicle" })).toBeOnTheScreen();
});

it("hides the screen behind it from screen readers", async () => {
	await scanWrongVehicle();

	expect(screen.queryByRole("button", { name: "Stop scan" })).not.toBeOnTheScreen();
});
