import { screen } from "@testing-library/react-native";
import { enterText, pressButton, pressControl, renderApp } from "../renderApp";

async function addVehicle({ year, fuel }) {
	await pressButton("Add vehicle");
	await enterText("Year", year);
	await enterText("Make", "Ford");
	await enterText("Model", "Focus");
	await pressControl("radio", fuel);
	await pressControl("radio", "EU or UK");
	await pressButton("Save vehicle");
}

describe("acceptance check 1", () => {
	it("shows the empty Garage on a fresh install", async () => {
		await renderApp();

		expect(await screen.findByText("Add your first vehicle")).toBeOnTheScreen();
	});

	it("saves and lists a 2010 petrol vehicle", async () => {
		await renderApp();

		await addVehicle({ year: "2010", fuel: "Petrol" });

		expect(await screen.findByText("2010 Ford Focus")).toBeOnTheScreen();
	});
});

describe("acceptance check 2", () => {
	it("blocks a 2002 EU diesel and explains the model-year rule", async () => {
		const { keyValueStore } = await renderApp();

		await addVehicle({ year: "2002", fuel: "Diesel" });

		expect(screen.getByRole("alert")).toHaveTextContent(/In the EU, diesel cars .* from 2004/);
		expect(keyValueStore.getAllKeys()).toEqual([]);
	});
});
