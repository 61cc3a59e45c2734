import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { clearCodes, OPERATION_DURATION_MS, pressAndSettle, renderCodeResults } from "@/test/clearScreenDriver";
import { advanceTime, pressButton, pressControl } from "@/test/renderApp";
import { overrideEngineEcu, SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";

jest.mock("expo-keep-awake");

it("keeps the display on", async () => {
	await renderCodeResults();
	useKeepAwake.mockClear();

	await pressAndSettle("Clear codes");

	expect(useKeepAwake).toHaveBeenCalled();
});

it("enables the confirmation once the engine is off", async () => {
	const simulator = await renderCodeResults({ isEngineRunning: true });
	await pressAndSettle("Clear codes");
	expect(screen.getByRole("button", { name: "Clear codes" })).toBeDisabled();

	simulator.vehicle.setEngineRunning(false);
	await advanceTime(OPERATION_DURATION_MS);

	expect(screen.getByRole("button", { name: "Clear codes" })).toBeEnabled();
});

it("warns about a Fix Now code", async () => {
	await renderCodeResults();

	await pressAndSettle("Clear codes");

	expect(screen.getByText("P0301 · Fix Now")).toBeOnTheScreen();
	expect(screen.getByText(/a Fix Now fault is still there/)).toBeOnTheScreen();
});

it("returns to the codes when the user keeps them", async () => {
	await renderCodeResults();
	await pressAndSettle("Clear codes");

	await pressAndSettle("Keep them");

	expect(screen.getByRole("heading", { name: "3 codes" })).toBeOnTheScreen();
});

it("clears a hybrid after the READY confirmation", async () => {
	await renderCodeResults({ scenario: "hybrid" });
	await pressAndSettle("Clear codes");

	await pressControl("checkbox", "The READY light is off");
	await pressAndSettle("Clear codes");

	expect(screen.getByRole("heading", { name: "Codes cleared" })).toBeOnTheScreen();
});

it("asks again before it retries a refused clear", async () => {
	await renderCodeResults({ car: overrideEngineEcu(SCENARIOS.misfire, { clearRefusalCode: 0x22 }) });
	await clearCodes();

	await pressAndSettle("Try again");

	expect(screen.getByText("Clear codes?")).toBeOnTheScreen();
});

it("keeps an unknown result visible on Code Results", async () => {
	const simulator = await renderCodeResults();
	simulator.injectFault({ kind: "disconnect", commandPattern: /^04$/ });
	await clearCodes();

	await pressButton("Back");

	expect(screen.getByRole("button", { name: "The clear wasn't confirmed" })).toBeOnTheScreen();
});

it("is not offered on an earlier scan", async () => {
	await renderCodeResults();
	await clearCodes();

	await pressButton("Scan before clearing");

	expect(screen.getByRole("heading", { name: "3 codes" })).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Clear codes" })).toBeNull();
});
