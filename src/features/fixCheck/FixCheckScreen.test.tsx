import { screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { buildCodeScan } from "@/test/builders";
import { clearCodes, pressAndSettle, renderCodeResults } from "@/test/clearScreenDriver";
import { buildClearRecord, buildFixCheck, buildScanAtDistance } from "@/test/fixCheckBuilders";
import { pressButton, renderApp, startScan } from "@/test/renderApp";

async function openFixCheck(codes, seed) {
	await renderApp({
		scenario: "healthy",
		seed: (storage, { id: vehicleId }) => {
			storage.fixChecks.save(buildFixCheck({ vehicleId, codes }));
			seed?.(storage, vehicleId);
		},
	});
	await pressButton("Daily");
	await pressButton("History");
	await pressButton("Fix Check: Watching");
}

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

it("compares with the previous scan when the fix of another code held earlier", async () => {
	const startedAt = subDays(new Date(), 1).toISOString();
	const laterScans = [10, 20, 30].map((distanceKm) => buildScanAtDistance(distanceKm, { scan: { startedAt } }));
	const fixCheck = buildFixCheck({ startedAt, codes: ["P0741"], laterScans });
	await renderApp({
		scenario: "misfire",
		seed: (storage, vehicle) => storage.fixChecks.save({ ...fixCheck, vehicleId: vehicle.id }),
	});
	await startScan();

	await pressAndSettle("Verify fix");

	expect(screen.getByText("Still reported")).toBeOnTheScreen();
});

it("still warns about a Fix Now code when the clear record has been deleted", async () => {
	await openFixCheck(["P0217"]);

	expect(screen.getByText(/P0217\. Repair that before you drive on/)).toBeOnTheScreen();
});

it("opens a drive guide that ignores the monitors read before an unverified clear", async () => {
	await openFixCheck(["P0420"], (storage, vehicleId) => {
		storage.codeScans.save(buildCodeScan({ vehicleId, startedAt: "2020-01-01T09:00:00.000Z" }));
		storage.clearRecords.save(buildClearRecord({ vehicleId, ecuResponses: [], scanAfter: null }));
	});

	await pressButton("Catalytic converter");

	expect(screen.getByText("Drive guide")).toBeOnTheScreen();
	expect(screen.queryByText("This check has finished")).toBeNull();
});
