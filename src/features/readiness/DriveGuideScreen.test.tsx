import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { buildReadinessScan, seedCodeScans } from "@/test/readinessBuilders";
import { pressButton, renderApp } from "@/test/renderApp";

jest.mock("expo-keep-awake");

async function openEvapGuide(scenario, scanOptions) {
	const seed = seedCodeScans(buildReadinessScan({ incomplete: ["evaporativeSystem"], ...scanOptions }));
	const testServices = await renderApp({ scenario, seed });
	await pressButton("Daily");
	await pressButton("Readiness");
	await pressButton("Fuel vapour system");
	return testServices;
}

it("tells the driver to read it while parked and keep to the law", async () => {
	await openEvapGuide("not-ready");

	expect(screen.getByText("Read this while parked")).toBeOnTheScreen();
	expect(screen.getByText(/Keep to the law/)).toBeOnTheScreen();
});

it.each([
	["not-ready", /^Fuel level, 62 %/],
	["hybrid", /^Fuel level, Not reported/],
])("checks the fuel level of the %s scenario on request", async (scenario, expectedLabel) => {
	await openEvapGuide(scenario);

	await pressButton("Scan now");

	expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it("keeps the display on while it scans", async () => {
	await openEvapGuide("not-ready");
	useKeepAwake.mockClear();

	await pressButton("Scan now");

	expect(useKeepAwake).toHaveBeenCalled();
});

it("says when the monitor has completed", async () => {
	await openEvapGuide("healthy");

	await pressButton("Scan now");

	expect(await screen.findByText("This check has finished")).toBeOnTheScreen();
});

it("warns against driving when the check finds a Fix Now code", async () => {
	await openEvapGuide("misfire");

	await pressButton("Scan now");

	expect(await screen.findByText("Don't set off")).toBeOnTheScreen();
});

it("does not imply that driving is safe with an unrated code", async () => {
	await openEvapGuide("not-ready", { stored: ["P1FF0"] });

	expect(screen.getByText("Not known if it's safe to drive")).toBeOnTheScreen();
});

it("explains a lost connection", async () => {
	const { simulator } = await openEvapGuide("not-ready");
	simulator.injectFault({ kind: "disconnect", commandPattern: /^03/ });

	await pressButton("Scan now");

	expect(await screen.findByText("Adapter disconnected")).toBeOnTheScreen();
});
