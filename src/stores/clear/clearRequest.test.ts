import { getClearOutcome } from "@/domain/clear/clearOutcome";
import { createClearDriver, settleOperations } from "@/test/clearDriver";
import { overrideEngineEcu, SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";

const CLEAR_PATTERN = /^04$/;
/** The last command before service 04. */
const LAST_SETTING_PATTERN = /^ATSTFF$/;
const REFUSAL = { clearRefusalCode: 0x22 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("service 04", () => {
	it("is sent once on a double tap", async () => {
		const { store, clearRequests, prepareClear, confirmClear } = createClearDriver();
		await prepareClear();

		store.confirmClear();
		await confirmClear();

		expect(clearRequests).toHaveLength(1);
		expect(store.getState().phase).toBe("finished");
	});

	it("is sent once when a second tap arrives during a request that the car refuses", async () => {
		const car = overrideEngineEcu(SCENARIOS.misfire, REFUSAL);
		const { store, simulator, clearRequests, clearCodes } = createClearDriver({ car });
		simulator.onCommand((command) => command === "04" && store.confirmClear());

		await clearCodes();

		expect(clearRequests).toHaveLength(1);
	});

	it.each(["noResponse", "late", "duplicated", "truncated", "disconnect", "lowVoltageReset", "ignitionOff"])(
		"is written once after the fault %s",
		async (kind) => {
			const { simulator, clearCodes } = createClearDriver();
			const commands = [];
			simulator.onCommand((command) => commands.push(command));
			simulator.injectFault({ kind, commandPattern: CLEAR_PATTERN });

			await clearCodes();

			expect(commands.filter((command) => command === "04" || command === "")).toEqual(["04"]);
		},
	);

	it("is not sent after a cancel during the last checks", async () => {
		const { store, clearRequests, prepareClear } = createClearDriver();
		await prepareClear();

		store.confirmClear();
		store.cancelClear();
		await settleOperations();

		expect(clearRequests).toEqual([]);
	});

	it("is not sent when an engine start resets the adapter after the last checks", async () => {
		const { store, simulator, clearRequests, clearCodes } = createClearDriver();
		simulator.onCommand((command) => command.match(LAST_SETTING_PATTERN) && simulator.vehicle.setEngineRunning(true));
		simulator.injectFault({ kind: "lowVoltageReset", commandPattern: LAST_SETTING_PATTERN });

		await clearCodes();

		expect(clearRequests).toEqual([]);
		expect(store.getState()).toMatchObject({ phase: "confirming", conditions: "engineRunning" });
	});

	it("leaves no record when the last checks expire before it is sent", async () => {
		const { simulator, prepareClear, confirmClear, findLatestClear } = createClearDriver();
		await prepareClear();
		await jest.advanceTimersByTimeAsync(500);
		simulator.injectFault({ kind: "late", delayMs: 2900, commandPattern: /^010C/ });
		simulator.injectFault({ kind: "late", delayMs: 2900, commandPattern: LAST_SETTING_PATTERN });

		await confirmClear();

		expect(findLatestClear()).toBeNull();
	});

	it("is sent when one VIN response is truncated during the last checks", async () => {
		const { simulator, clearRequests, prepareClear, confirmClear } = createClearDriver();
		await prepareClear();
		simulator.injectFault({ kind: "truncated", commandPattern: /^0902/ });

		await confirmClear();

		expect(clearRequests).toHaveLength(1);
	});

	it("leaves no record when the connection is lost during the last checks", async () => {
		const { store, simulator, prepareClear, confirmClear, findLatestClear } = createClearDriver();
		await prepareClear();
		simulator.injectFault({ kind: "disconnect", commandPattern: /^0902/ });

		await confirmClear();

		expect(findLatestClear()).toBeNull();
		expect(store.getState()).toEqual({ phase: "connectionFailed", failure: "connectionLost" });
	});
});

describe("the outcome", () => {
	it.each([
		["misfire", "permanentCodesRemain"],
		["caf0-default", "permanentCodesRemain"],
		["pending-only", "cleared"],
		["two-ecu-29bit", "cleared"],
		["diesel", "cleared"],
		["k-line", "cleared"],
		["kwp", "cleared"],
		["j1850-pwm", "cleared"],
		["j1850-vpw", "cleared"],
	])("of %s is %s", async (scenario, expectedOutcome) => {
		const { clearCodes, findLatestClear } = createClearDriver({ scenario, latencyProfile: "ble30" });

		await clearCodes();

		expect(getClearOutcome(findLatestClear())).toBe(expectedOutcome);
	});

	it.each([
		["cleared", { kind: "noResponse" }],
		["noResponse", { kind: "errorMessage", message: "CAN ERROR" }],
		["unknown", { kind: "disconnect" }],
		["unknown", { kind: "ignitionOff" }],
	])("is %s after the fault %j", async (expectedOutcome, fault) => {
		const { simulator, clearCodes, findLatestClear } = createClearDriver({ scenario: "diesel" });
		simulator.injectFault({ ...fault, commandPattern: CLEAR_PATTERN });

		await clearCodes();

		expect(getClearOutcome(findLatestClear())).toBe(expectedOutcome);
	});

	it("records each ECU's response", async () => {
		const car = overrideEngineEcu(SCENARIOS["two-ecu-29bit"], REFUSAL);
		const { clearCodes, findLatestClear } = createClearDriver({ car });

		await clearCodes();

		expect(findLatestClear().ecuResponses).toEqual([
			{ address: "18DAF110", result: "refused", negativeResponseCode: 0x22 },
			{ address: "18DAF11E", result: "accepted" },
		]);
	});

	it("is still verified after a cancel that follows the request", async () => {
		const { store, simulator, clearCodes, findLatestClear } = createClearDriver({ scenario: "diesel" });
		simulator.onCommand((command) => command === "04" && store.cancelClear());

		await clearCodes();

		expect(getClearOutcome(findLatestClear())).toBe("cleared");
	});

	it("does not replace the cancelled state with its verification", async () => {
		const { store, simulator, clearCodes } = createClearDriver();
		simulator.onCommand((command) => command === "04" && store.cancelClear());

		await clearCodes();

		expect(store.getState().phase).toBe("cancelled");
	});

	it("is settled by the next complete scan when it was unknown", async () => {
		const { simulator, clearCodes, scanCodes, findLatestClear } = createClearDriver({ scenario: "diesel" });
		simulator.injectFault({ kind: "disconnect", commandPattern: CLEAR_PATTERN });
		await clearCodes();
		simulator.plugIn();

		await scanCodes();

		expect(getClearOutcome(findLatestClear())).toBe("cleared");
	});
});
