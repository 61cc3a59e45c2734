import { screen } from "@testing-library/react-native";
import { enterText, pressButton, renderApp } from "@/test/renderApp";

async function openEditForm() {
	const app = await renderApp({ scenario: "misfire" });
	await pressButton("Daily");
	await pressButton("Edit vehicle");
	return app;
}

it("shows a saved change on the dashboard", async () => {
	await openEditForm();
	await enterText("Nickname (optional)", "Škoda 🚗");

	await pressButton("Save vehicle");

	expect(await screen.findByRole("heading", { name: "Škoda 🚗" })).toBeOnTheScreen();
});

it("asks before discarding what was typed", async () => {
	await openEditForm();
	await enterText("Model", "Sonata");

	await pressButton("Back");

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("says so when the vehicle cannot be saved", async () => {
	const { controls } = await openEditForm();
	controls.setStorageFull(true);

	await pressButton("Save vehicle");

	expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
});

it("keeps what was typed when the vehicle cannot be saved", async () => {
	const { controls } = await openEditForm();
	await enterText("Model", "Sonata");
	controls.setStorageFull(true);

	await pressButton("Save vehicle");

	expect(screen.getByLabelText("Model")).toHaveDisplayValue("Sonata");
});

it("deletes the vehicle after confirmation", async () => {
	await openEditForm();
	await pressButton("Delete vehicle");

	await pressButton("Delete");

	expect(await screen.findByText("Add your first vehicle")).toBeOnTheScreen();
});

it("shows only the pattern of a VIN read from the car", async () => {
	await openEditForm();

	await pressButton("Read VIN from car");

	expect(await screen.findByText("5NPDH4AEG")).toBeOnTheScreen();
});

it("fills an empty make from the VIN", async () => {
	await renderApp({ scenario: "misfire" });
	await pressButton("Add vehicle");

	await pressButton("Read VIN from car");

	expect(await screen.findByDisplayValue("Hyundai")).toBeOnTheScreen();
});
