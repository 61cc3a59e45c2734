import { screen } from "@testing-library/react-native";
import { buildReadinessScan, seedCodeScans } from "@/test/readinessBuilders";
import { enterText, pressButton, renderApp } from "@/test/renderApp";
import { overrideEngineEcu, SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";

async function openUsedCarCheck(options) {
	const testServices = await renderApp(options);
	await pressButton("Daily");
	await pressButton("Used car");
	return testServices;
}

it("reports a recent clear with an innocent explanation", async () => {
	await openUsedCarCheck({ scenario: "not-ready" });

	await pressButton("Scan this car");

	expect(await screen.findByLabelText(/^Distance since cleared, 50 km/)).toBeOnTheScreen();
	expect(screen.getByText(/A new or flat battery/)).toBeOnTheScreen();
});

it("is inconclusive for a car without counters or permanent codes", async () => {
	const { simulator } = await openUsedCarCheck({ scenario: "healthy" });
	simulator.swapVehicle(overrideEngineEcu(SCENARIOS.healthy, { supportedPids: [0x01], permanentCodes: null }));

	await pressButton("Scan this car");

	expect(await screen.findByText("Not enough to tell")).toBeOnTheScreen();
	expect(screen.getAllByLabelText(/, Not reported$/)).toHaveLength(4);
});

it("checks the car that the buyer adds from the intro", async () => {
	await openUsedCarCheck({ scenario: "healthy" });
	await pressButton("Viewing a different car?");
	await enterText("Year", "2018");
	await enterText("Make", "Volkswagen");
	await enterText("Model", "Polo");
	await pressButton("Save vehicle");

	await pressButton("Scan this car");

	expect(await screen.findByText(/^Polo · Today/)).toBeOnTheScreen();
});

it("evaluates the latest ordinary scan on request", async () => {
	await openUsedCarCheck({ scenario: "healthy", seed: seedCodeScans(buildReadinessScan({ pending: ["P0171"] })) });

	await pressButton("Use the latest scan instead");

	expect(await screen.findByText("The car reports a fault")).toBeOnTheScreen();
});

it("removes a result from the tile once a later scan exists", async () => {
	const usedCarScan = { ...buildReadinessScan(), type: "usedCar", startedAt: "2027-01-07T10:00:00.000Z" };
	const laterScan = { ...buildReadinessScan({ stored: ["P0420"] }), startedAt: "2027-01-08T10:00:00.000Z" };
	await renderApp({ scenario: "healthy", seed: seedCodeScans(usedCarScan, laterScan) });

	await pressButton("Daily");

	expect(await screen.findByRole("button", { name: "Used car" })).toHaveTextContent(/Before you buy/);
});
