import { formatModuleCode } from "@/domain/modules/moduleText";
import { waitForMs } from "@/lib/abort";
import { getOutcomes, openModuleSession } from "@/test/moduleScanDriver";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { readCodes } from "../j1979/codeReader";

jest.useFakeTimers();

async function scanScenario(scenario, sessionOptions) {
	return (await openModuleSession(scenario, sessionOptions)).runScan();
}

/** Returns scan options that call `action` before the address at `index`. */
function buildTrigger(index, action) {
	return { onAddress: ({ completedCount }) => completedCount === index && action() };
}

async function runCancelledScan({ runScan }, index) {
	const controller = new AbortController();
	const onProgress = jest.fn();
	const scan = runScan({ signal: controller.signal, onProgress, ...buildTrigger(index, () => controller.abort()) });
	await expect(scan).rejects.toThrow("aborted");
	return onProgress.mock.lastCall[0];
}

describe("reading", () => {
	it("lists all seven systems with what happened to each", async () => {
		expect(getOutcomes(await scanScenario(SCENARIOS.misfire))).toEqual({
			abs: "read",
			srs: "read",
			steering: "read",
			transmission: "read",
			climate: "refused",
			hybrid: "noReply",
			body: "read",
		});
	});

	it.each([
		["diesel", ["00400A", "004012", "040312"]],
		["pending-only", ["C1145", "B1318"]],
		["hybrid", ["C1259", "C1310", "P0A80", "P3000"]],
		["two-ecu-29bit", ["C0051-54"]],
		["unknown-modules", ["B1042-11", "C0035-13", "U0126-87"]],
	])("reads the codes of %s", async (scenarioName, expected) => {
		const { modules } = await scanScenario(SCENARIOS[scenarioName]);

		expect(modules.flatMap(({ codes }) => codes.map(formatModuleCode))).toEqual(expected);
	});

	it("identifies unlisted modules only by the names that they report", async () => {
		const { modules } = await scanScenario(SCENARIOS["unknown-modules"]);

		expect(modules.map(({ system }) => system)).toEqual([null, "abs", "srs", "steering"]);
	});

	it("finds a table module that answers only a bare 3E", async () => {
		expect(getOutcomes(await scanScenario(SCENARIOS.hybrid)).climate).toBe("read");
	});

	it("reports a system that needs extended addressing as not reachable", async () => {
		expect(getOutcomes(await scanScenario(SCENARIOS.hybrid)).body).toBe("notReachable");
	});

	it.each(["kwp", "j1850-vpw"])("sends nothing to %s and reports every system as not reachable", async (name) => {
		const { runScan, busRequests } = await openModuleSession(SCENARIOS[name]);

		const reading = await runScan();

		expect(busRequests).toEqual([]);
		expect(Object.values(getOutcomes(reading))).toEqual(Array(7).fill("notReachable"));
	});
});

describe("adapter limits", () => {
	const removeCommand = (scenario, command) => ({ ...scenario, adapterDefects: { unsupportedCommands: [command] } });

	it("sends no module request after a rejected ATSH", async () => {
		const { runScan, listModuleRequests } = await openModuleSession(removeCommand(SCENARIOS.misfire, "ATSH"));

		const reading = await runScan();

		expect(listModuleRequests()).toEqual([]);
		expect(Object.values(getOutcomes(reading))).toEqual(Array(7).fill("adapterUnsupported"));
	});

	it("reports missing flow control as the adapter's limit", async () => {
		const reading = await scanScenario(removeCommand(SCENARIOS.diesel, "ATFC"));

		expect(getOutcomes(reading).abs).toBe("adapterUnsupported");
	});

	it("reads no module through a clone that truncates requests", async () => {
		const reading = await scanScenario(SCENARIOS["defective-clone"]);

		expect(Object.values(getOutcomes(reading))).not.toContain("read");
	});

	it.each(["noResponse", "late", "duplicated", "truncated", "adapterReset", "lowVoltageReset"])(
		"still reads the codes after the fault %s",
		async (kind) => {
			const { runScan, simulator } = await openModuleSession(SCENARIOS.diesel);
			simulator.injectFault({ kind, commandPattern: /^1902/ });

			const { modules } = await runScan();

			expect(modules[0].codes).toHaveLength(2);
		},
	);
});

describe("ending", () => {
	it("restores the adapter after a finished scan", async () => {
		const { runScan, commands } = await openModuleSession(SCENARIOS.healthy);

		await runScan();

		expect(commands.slice(-5)).toEqual(["ATD", "ATE0", "ATS0", "ATH1", "ATCAF1"]);
	});

	it("restores the adapter after a cancel", async () => {
		const moduleSession = await openModuleSession(SCENARIOS.misfire);

		await runCancelledScan(moduleSession, 40);

		expect(moduleSession.commands.at(-5)).toBe("ATD");
	});

	it("restores the adapter after an error", async () => {
		const { runScan, commands } = await openModuleSession(SCENARIOS.misfire);
		const throwError = () => {
			throw new Error("Injected error");
		};

		await expect(runScan(buildTrigger(3, throwError))).rejects.toThrow("Injected error");

		expect(commands.at(-5)).toBe("ATD");
	});

	it.each([1000, 3700, 20_010, 20_100])(
		"scans the engine correctly straight after a cancel at %d ms",
		async (delayMs) => {
			const { session, runScan } = await openModuleSession(SCENARIOS.misfire, { latencyProfile: "ble30" });
			const expected = await settleWithFakeTimers(readCodes(session));
			const controller = new AbortController();
			const engineScan = waitForMs(delayMs).then(() => {
				controller.abort();
				return readCodes(session);
			});

			await expect(runScan({ signal: controller.signal })).rejects.toThrow("aborted");

			expect(await engineScan).toEqual(expected);
		},
	);

	it("resumes a cancelled search without repeating its start", async () => {
		const moduleSession = await openModuleSession(SCENARIOS["unknown-modules"], { latencyProfile: "ble30" });
		const partialReading = await runCancelledScan(moduleSession, 150);

		const reading = await moduleSession.runRescan(partialReading);

		expect(reading).toMatchObject({ search: { state: "complete" }, modules: { length: 4 } });
		expect(moduleSession.listModuleRequests().map(({ header }) => header)).not.toContain("702");
	});

	it("stops a slow search at 90 s with addresses left to resume", async () => {
		const { runScan, simulator } = await openModuleSession(SCENARIOS.misfire);
		simulator.onCommand(() => simulator.injectFault({ kind: "late", delayMs: 300 }));
		const startMs = Date.now();

		const reading = await runScan();

		expect(reading).toMatchObject({ stopReason: "timeLimit", search: { state: "partial" } });
		expect((Date.now() - startMs) / 1000).toBeCloseTo(90, -1);
	});

	it("does not count addresses as searched once the ignition is off", async () => {
		const { runScan, simulator, listModuleRequests } = await openModuleSession(SCENARIOS.misfire, {
			latencyProfile: "ble30",
		});
		const onProgress = jest.fn();

		const scan = runScan({ onProgress, ...buildTrigger(228, () => simulator.vehicle.setIgnition(false)) });

		await expect(scan).rejects.toMatchObject({ failure: "vehicleNotResponding" });
		expect(onProgress.mock.lastCall[0].search.remainingRequestIds).toContain(listModuleRequests().at(-1).header);
	});
});
