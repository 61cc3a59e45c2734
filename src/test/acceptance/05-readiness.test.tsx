import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "../renderApp";

describe("acceptance check 5", () => {
	it("passes a car whose monitors are all complete except evap", async () => {
		await renderApp({ scenario: "evap-incomplete" });

		await pressButton("Daily");
		await pressButton("Readiness");

		expect(await screen.findByRole("heading", { name: "Would pass" })).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Fuel vapour system" })).toHaveTextContent(/Incomplete/);
		expect(screen.getByLabelText("4 of 5 checks complete")).toBeOnTheScreen();
	});
});
