import { screen } from "@testing-library/react-native";
import { clearCodes, pressAndSettle, renderCodeResults } from "../clearScreenDriver";
import { pressButton } from "../renderApp";

describe("acceptance check 6", () => {
	it("shows the Fix Check as returned when the next scan finds a cleared code", async () => {
		const simulator = await renderCodeResults();
		await clearCodes();
		await pressButton("Done");

		simulator.vehicle.repeatFaults();
		await pressAndSettle("Scan again");

		expect(screen.getByRole("button", { name: "The fault came back" })).toHaveTextContent(/^Fix Check.*Returned/);
	});
});
