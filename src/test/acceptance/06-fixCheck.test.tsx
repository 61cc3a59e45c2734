import { screen } from "@testing-library/react-native";
import { overrideEngineEcu, SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { advanceTime, pressButton, pressControl, renderApp, startScan } from "../renderApp";

/** Covers one polling interval, or the wait between a clear and its second read. */
const OPERATION_DURATION_MS = 1200;

async function pressAndSettle(name) {
	await pressButton(name);
	await advanceTime(OPERATION_DURATION_MS);
}

async function renderCodeResults({ scenario = "misfire", car, isEngineRunning = false } = {}) {
	const { simulator } = await renderApp({ scenario });
	if (car) simulator.swapVehicle(car);
	simulator.vehicle.setEngineRunning(isEngineRunning);
	await startScan();
	await advanceTime(OPERATION_DURATION_MS);
	return simulator;
}

async function clearCodes() {
	await pressAndSettle("Clear codes");
	await pressAndSettle("Clear codes");
}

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

describe("Clear Codes", () => {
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
});

describe("Verify fix", () => {
	it("shows held after a repair, a clear and three drives", async () => {
		const simulator = await renderCodeResults();
		simulator.vehicle.repairFaults();
		await clearCodes();
		await pressButton("Too early to tell");

		for (let tripIndex = 0; tripIndex < 3; tripIndex++) {
			simulator.vehicle.driveDistance(50);
			await pressAndSettle("Verify fix");
		}

		expect(screen.getByText("The fix held")).toBeOnTheScreen();
	});

	it("compares with the previous scan when nothing was cleared", async () => {
		const simulator = await renderCodeResults();
		simulator.vehicle.repairFaults();
		simulator.vehicle.driveDistance(50);

		await pressAndSettle("Verify fix");

		expect(screen.getAllByText(/^(Still there|Gone)$/).map(({ props }) => props.children)).toEqual([
			"Still there",
			"Still there",
			"Gone",
		]);
	});
});
