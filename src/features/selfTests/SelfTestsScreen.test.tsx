import { screen } from "@testing-library/react-native";
import { pressButton, pressControl, renderApp } from "@/test/renderApp";
import { buildMisfireRecords, buildSelfTestScan } from "@/test/selfTestBuilders";

async function openSelfTests() {
	await pressButton("Daily");
	await pressButton("Self-tests");
}

async function readSelfTests() {
	await openSelfTests();
	await pressButton("Scan now");
}

function createScanSeed(scanFields) {
	return (storage, vehicle) =>
		storage.selfTestScans.save(
			buildSelfTestScan({ ...scanFields, vehicleId: vehicle.id, startedAt: "2020-01-01T09:00:00.000Z" }),
		);
}

it("shows each cylinder's misfires with the change since the previous reading", async () => {
	await renderApp({ scenario: "misfire", seed: createScanSeed({ records: buildMisfireRecords([20]) }) });
	await openSelfTests();

	await pressButton("Scan again");

	expect(await screen.findByRole("img", { name: /^Cylinder 1 .*: 184 · Failed .* Up 164$/ })).toBeOnTheScreen();
});

it("switches the bars to the average", async () => {
	await renderApp({ scenario: "misfire" });
	await readSelfTests();

	await pressControl("radio", "10-drive average");

	expect(screen.getByRole("img", { name: /^Cylinder 1 .*average: 128/ })).toBeOnTheScreen();
});

it("opens the tests of a system", async () => {
	await renderApp({ scenario: "healthy" });
	await readSelfTests();

	await pressButton("Oxygen sensors");

	expect(screen.getByLabelText("Time to switch to lean: Not run")).toBeOnTheScreen();
});

it("labels a reading that lost its connection as not fully read", async () => {
	const { simulator } = await renderApp({ scenario: "healthy" });
	simulator.injectFault({ kind: "disconnect", commandPattern: /^06A3/ });

	await readSelfTests();

	expect(await screen.findByRole("button", { name: "Misfires" })).toHaveTextContent(/Not fully read/);
});

it("labels an incomplete reading beside a failed verdict", async () => {
	const seed = createScanSeed({ state: "incomplete", records: buildMisfireRecords([200]) });
	await renderApp({ scenario: "misfire", seed });

	await openSelfTests();

	expect(screen.getByText("1 test failed")).toBeOnTheScreen();
	expect(screen.getByText("Not fully read")).toBeOnTheScreen();
});

it("explains why a car without CAN has no results", async () => {
	await renderApp({ scenario: "kwp" });

	await readSelfTests();

	expect(await screen.findByText(/need the CAN connection/)).toBeOnTheScreen();
});

it("says beside counted misfires that a flashing light means stop", async () => {
	await renderApp({ scenario: "misfire", seed: createScanSeed({ records: buildMisfireRecords([3]) }) });

	await openSelfTests();

	expect(screen.getByText("A flashing or red light means stop.")).toBeOnTheScreen();
});
