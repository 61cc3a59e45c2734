import { screen } from "@testing-library/react-native";
import { buildVehicle } from "../builders";
import { openModules, runModuleScan } from "../moduleScreenDriver";
import { advanceTime, pressButton, renderApp } from "../renderApp";

/** Collects the address of every request from now on, other than those to the emissions ECUs. */
function recordModuleAddresses(simulator) {
	const addresses = new Set();
	simulator.onBusRequest(({ header }) => !["7DF", "7E0"].includes(header) && addresses.add(header));
	return addresses;
}

describe("acceptance check 7", () => {
	it("blocks the search at speed 30 with a stop message", async () => {
		const { simulator } = await renderApp({ scenario: "unknown-modules" });
		simulator.vehicle.setSpeed(30);
		const addresses = recordModuleAddresses(simulator);
		await openModules();

		await pressButton("Scan modules");

		expect(await screen.findByText("Stop the vehicle to continue")).toBeOnTheScreen();
		expect([...addresses]).toEqual([]);
	});

	it("finishes the search within 90 s at speed 0", async () => {
		await renderApp({ scenario: "unknown-modules", latencyProfile: "ble30" });
		await openModules();

		await pressButton("Scan modules");
		await advanceTime(90_000);

		expect(screen.getByText(/^The search finished/)).toBeOnTheScreen();
	});
});

describe("acceptance check 8", () => {
	it("reads ABS at the address that the search found, without searching again", async () => {
		const { simulator } = await renderApp({ scenario: "unknown-modules" });
		await openModules();
		await runModuleScan();
		const addresses = recordModuleAddresses(simulator);

		await runModuleScan("Scan again");

		expect([...addresses]).toEqual(["76A", "784", "78A", "792"]);
		expect(screen.getByRole("button", { name: "ABS and stability" })).toHaveTextContent(/2 codes/);
	});

	it("skips the search for another vehicle with the same VIN pattern", async () => {
		const vinPattern = "JA4AD3A3F";
		const { simulator } = await renderApp({
			scenario: "unknown-modules",
			vehicle: { vinPattern },
			seed: (storage) => storage.vehicles.save(buildVehicle({ nickname: "Spare", make: "Mitsubishi", vinPattern })),
		});
		await openModules();
		await runModuleScan();
		await pressButton("Back");
		await pressButton("Back");
		const addresses = recordModuleAddresses(simulator);

		await openModules("Spare");
		await runModuleScan();

		expect([...addresses]).toEqual(["76A", "784", "78A", "792"]);
	});
});
