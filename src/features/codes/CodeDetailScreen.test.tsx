import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp, startScan } from "@/test/renderApp";

async function openMisfireDetail(options) {
	await renderApp({ scenario: "misfire", ...options });
	await startScan();
	const [storedRow] = await screen.findAllByRole("button", { name: "P0301" });
	fireEvent.press(storedRow);
}

it("says which rule decided the urgency", async () => {
	await openMisfireDetail();

	expect(await screen.findByText(/Rated higher because it happened under heavy load/)).toBeOnTheScreen();
});

it("shows the freeze frame", async () => {
	await openMisfireDetail();

	expect(await screen.findByText("85 %")).toBeOnTheScreen();
});

it("shows the freeze frame in the locale's units", async () => {
	await openMisfireDetail({ locale: { regionCode: "US", measurementSystem: "us", temperatureUnit: "fahrenheit" } });

	expect(await screen.findByText("196 °F")).toBeOnTheScreen();
});
