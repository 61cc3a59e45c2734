import { screen } from "@testing-library/react-native";
import { buildCodeScan, buildFreezeFrame, buildReading } from "@/test/builders";
import { buildClearRecord, buildFixCheck } from "@/test/fixCheckBuilders";
import { buildReadinessScan, seedCodeScans } from "@/test/readinessBuilders";
import { pressButton, pressControl, renderApp } from "@/test/renderApp";

const OVERHEATING_SCAN = buildReadinessScan({ pending: ["P0217"], incomplete: ["catalyst", "egr"] });

async function openReadiness(options) {
	const testServices = await renderApp(options);
	await pressButton("Daily");
	await pressButton("Readiness");
	return testServices;
}

function findVerdict(name) {
	return screen.findByRole("heading", { name });
}

it.each([
	[8, "healthy"],
	[6, "diesel"],
])("lists %d monitors for the %s scenario", async (expectedCount, scenario) => {
	await openReadiness({ scenario });

	expect(await screen.findAllByLabelText(/, (Complete|Not supported)$/)).toHaveLength(expectedCount);
});

it("passes on a rescan after enough driving", async () => {
	const { simulator } = await openReadiness({ scenario: "not-ready" });
	await findVerdict("Not ready");

	simulator.vehicle.driveDistance(50);
	await pressButton("Scan again");

	expect(await findVerdict("Would pass")).toBeOnTheScreen();
});

it("applies a change of rules without a rescan", async () => {
	await openReadiness({ scenario: "evap-incomplete" });

	await pressButton("General rules");
	await pressControl("radio", "California");
	await pressButton("Save vehicle");

	expect(await findVerdict("Likely to pass")).toBeOnTheScreen();
});

it("opens the text export", async () => {
	await openReadiness({ scenario: "misfire" });

	await pressButton("Export text");

	expect(await screen.findByText(/RESULT\sWould not pass/)).toBeOnTheScreen();
});

it("warns against driving with a Fix Now code", async () => {
	await openReadiness({ scenario: "healthy", seed: seedCodeScans(OVERHEATING_SCAN) });

	expect(screen.getByRole("button", { name: "Don't set off" })).toHaveTextContent(/Stop driving/);
});

it("warns against driving after a Fix Now code was cleared", async () => {
	const seed = (storage, { id: vehicleId }) => {
		const reading = buildReading({ stored: ["P0301"], frames: [buildFreezeFrame("P0301", 85)] });
		const clear = buildClearRecord({ vehicleId, scanBefore: buildCodeScan({ vehicleId, reading }) });
		storage.clearRecords.save(clear);
		storage.codeScans.save(clear.scanAfter);
		storage.fixChecks.save(buildFixCheck({ vehicleId, clearId: clear.id }));
	};

	await openReadiness({ scenario: "healthy", seed });

	expect(screen.getByRole("button", { name: "Don't set off" })).toHaveTextContent(/before the clear: P0301/);
});

it("exports each code with its urgency", async () => {
	await openReadiness({ scenario: "healthy", seed: seedCodeScans(OVERHEATING_SCAN) });

	await pressButton("Export text");

	expect(await screen.findByText(/CODES\sP0217 · .* · Pending · Fix Now/)).toBeOnTheScreen();
});

it("explains an electric car without asking for an adapter", async () => {
	await openReadiness({ scenario: "healthy", vehicle: { fuel: "electric" }, hasAdapter: false });

	expect(await findVerdict("Not applicable")).toBeOnTheScreen();
});

it("shows the tile as not known after a clear that no scan has followed", async () => {
	const seed = (storage, { id: vehicleId }) => {
		storage.codeScans.save(buildCodeScan({ vehicleId, startedAt: "2020-01-01T09:00:00.000Z" }));
		storage.clearRecords.save(buildClearRecord({ vehicleId, ecuResponses: [], scanAfter: null }));
	};
	await renderApp({ scenario: "healthy", seed });

	await pressButton("Daily");

	expect(await screen.findByRole("button", { name: "Readiness" })).toHaveTextContent(/Not known/);
});
