import { screen } from "@testing-library/react-native";
import { buildLogLines, disableLog, saveLogLines } from "@/test/adapterLogBuilders";
import { openTab, pressButton, renderApp } from "@/test/renderApp";

const seedTwoLines = (storage) => saveLogLines(storage, buildLogLines(2));

async function openLog(options) {
	const app = await renderApp(options);
	await openTab("Adapter");
	await pressButton("Adapter log");
	return app;
}

it("tells sent and received lines apart", async () => {
	await openLog({ seed: seedTwoLines });

	expect(await screen.findByLabelText("Sent 010C, 9:38:00")).toBeOnTheScreen();
	expect(screen.getByLabelText("Received 7E804410C0C80, 9:38:00")).toBeOnTheScreen();
});

it("exports lines that were still buffered when it opened", async () => {
	const { controls } = await openLog({ scenario: "misfire" });

	await pressButton("Export");

	expect(controls.getSharedFiles()[0].content).toMatch(/> ATZ\n.* < ELM327 v1\.4b\n/);
});

it("copies the log when sharing fails", async () => {
	const { controls } = await openLog({ seed: seedTwoLines });
	controls.setSharingAvailable(false);
	await pressButton("Export");
	await screen.findByText(/Couldn't share/);

	await pressButton("Copy");

	expect(controls.getClipboardText()).toContain("> 010C");
});

it("clears the log after confirmation", async () => {
	await openLog({ seed: seedTwoLines });

	await pressButton("Clear log");
	await pressButton("Clear it");

	expect(screen.getByText("Nothing logged yet")).toBeOnTheScreen();
});

it("keeps the log when the confirmation is cancelled", async () => {
	await openLog({ seed: seedTwoLines });

	await pressButton("Clear log");
	await pressButton("Cancel");

	expect(screen.getByText(/^2 lines/)).toBeOnTheScreen();
});

it("turns the log back on", async () => {
	await openLog({ seed: disableLog });

	await pressButton("Turn on the log");

	expect(screen.getByText("Nothing logged yet")).toBeOnTheScreen();
});
