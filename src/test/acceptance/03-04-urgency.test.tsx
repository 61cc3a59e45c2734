import { screen } from "@testing-library/react-native";
import { renderApp, startScan } from "../renderApp";

describe("acceptance check 3", () => {
	it("shows a stored P0301 with a freeze frame load of 85% as Fix Now", async () => {
		await renderApp({ scenario: "misfire" });

		await startScan();

		const [storedRow] = await screen.findAllByRole("button", { name: "P0301" });
		expect(storedRow).toHaveTextContent(/Fix Now$/);
	});
});

describe("acceptance check 4", () => {
	it("shows a pending-only code whose base urgency is fixSoon as Monitor", async () => {
		await renderApp({ scenario: "pending-only" });

		await startScan();

		expect(await screen.findByRole("button", { name: "P0171" })).toHaveTextContent(/Monitor$/);
	});
});
