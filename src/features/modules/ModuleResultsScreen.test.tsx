import { screen } from "@testing-library/react-native";
import { buildModuleCode, buildModuleReading, buildModuleResult, buildModuleScan } from "@/test/moduleBuilders";
import { openModules, runModuleScan } from "@/test/moduleScreenDriver";
import { advanceTime, pressButton, renderApp } from "@/test/renderApp";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";

it("names the vehicle", async () => {
	await renderApp({
		scenario: "misfire",
		seed: (storage, { id }) => storage.moduleScans.save(buildModuleScan({ vehicleId: id })),
	});

	await openModules();

	expect(screen.getByText(/^Daily · 1 of 7 read/)).toBeOnTheScreen();
});

it("shows a refusal's explanation and raw replies behind its row", async () => {
	await renderApp({ scenario: "misfire" });
	await openModules();
	await runModuleScan();

	await pressButton("Climate");

	expect(screen.getByText(/was busy or not ready/)).toBeOnTheScreen();
	expect(screen.getByText(/< 7BB037F1922/)).toBeOnTheScreen();
});

it("lists modules while the search is still running", async () => {
	await renderApp({ scenario: "misfire", latencyProfile: "ble30" });
	await openModules();

	await pressButton("Scan modules");
	await advanceTime(20_000);

	expect(screen.getByText("Searching")).toBeOnTheScreen();
	expect(screen.getByText("ABS and stability")).toBeOnTheScreen();
});

it("finishes a cancelled search with Resume search", async () => {
	await renderApp({ scenario: "misfire", latencyProfile: "ble30" });
	await openModules();
	await pressButton("Scan modules");
	await advanceTime(40_000);
	await pressButton("Cancel");

	await pressButton("Resume search");
	await advanceTime(35_000);

	expect(screen.getByText(/^The search finished/)).toBeOnTheScreen();
});

it("offers the search when a Volkswagen's addresses do not answer", async () => {
	const { simulator } = await renderApp({ scenario: "healthy" });
	simulator.swapVehicle({ ...SCENARIOS.healthy, modules: [] });
	await openModules();

	await runModuleScan();

	expect(screen.getByText("Some modules didn't answer")).toBeOnTheScreen();
});

it("explains that a car without CAN has no reachable modules", async () => {
	await renderApp({ scenario: "kwp" });
	await openModules();

	await runModuleScan();

	expect(screen.getByText("This car's modules can't be reached")).toBeOnTheScreen();
	expect(screen.getAllByText("Not reachable on this car")).toHaveLength(7);
});

describe("a failing code that a later partial scan did not read", () => {
	function seedModuleScans({ moduleScans }, { id: vehicleId }) {
		const failingReading = buildModuleReading({ modules: [buildModuleResult({ codes: [buildModuleCode()] })] });
		const partialReading = buildModuleReading({ modules: [buildModuleResult({ outcome: "notChecked" })] });
		moduleScans.save(buildModuleScan({ vehicleId, reading: failingReading, startedAt: "2020-01-01T09:00:00.000Z" }));
		moduleScans.save(buildModuleScan({ vehicleId, reading: partialReading, status: "cancelled" }));
	}

	it.each([
		["the Garage", []],
		["the dashboard", ["Daily"]],
		["the module results", ["Daily", "Modules"]],
	])("still shows on %s", async (_, buttonNames) => {
		await renderApp({ scenario: "misfire", seed: seedModuleScans });

		for (const name of buttonNames) await pressButton(name);

		expect(screen.getByText("1 module code failing now")).toBeOnTheScreen();
	});
});
