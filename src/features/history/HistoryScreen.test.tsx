import { screen } from "@testing-library/react-native";
import { createStorage } from "@/storage/storage";
import { buildCodeScan, buildReading } from "@/test/builders";
import { buildRecording, seedRecording } from "@/test/recordingBuilders";
import { pressButton, pressControl, renderApp } from "@/test/renderApp";

function seedHistory(storage, { id: vehicleId }) {
	storage.codeScans.save(
		buildCodeScan({ vehicleId, startedAt: "2026-11-15T12:00:00.000Z", reading: buildReading({ stored: ["P0171"] }) }),
	);
	storage.codeScans.save(buildCodeScan({ vehicleId, startedAt: "2026-12-15T12:00:00.000Z" }));
	seedRecording(storage, buildRecording({ vehicleId, startedAt: "2026-12-16T12:00:00.000Z" }));
}

async function openHistory(seed = seedHistory) {
	const app = await renderApp({ scenario: "misfire", seed });
	await pressButton("Daily");
	await pressButton("History");
	return app;
}

it("says what will appear when it is empty", async () => {
	await openHistory(() => {});

	expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});

it("groups the entries by month, newest first", async () => {
	await openHistory();

	const headings = await screen.findAllByRole("heading", { name: /2026$/ });

	expect(headings.map(({ props }) => props.children)).toEqual(["December 2026", "November 2026"]);
});

it("shows which codes are gone since the previous scan", async () => {
	await openHistory();

	expect(await screen.findByText(/P0171 is gone/)).toBeOnTheScreen();
});

it("hides the entries that the filter excludes", async () => {
	await openHistory();

	await pressControl("radio", "Live");

	expect(screen.getAllByLabelText(/^Export or delete/)).toHaveLength(1);
});

it("opens an earlier scan as it was", async () => {
	await openHistory();

	await pressButton("1 code · Fix Soon");

	expect(await screen.findByRole("button", { name: "P0171" })).toBeOnTheScreen();
});

it("exports an entry as text", async () => {
	const { controls } = await openHistory();
	await pressButton(/^Export or delete: 1 code/);
	await pressButton("Export text");

	await pressButton("Share");

	expect(controls.getSharedFiles()[0].content).toMatch(/P0171 · .*: Fix Soon/);
});

it("deletes a recording's samples with its entry", async () => {
	const { keyValueStore, vehicle } = await openHistory();
	await pressButton(/^Export or delete: Recording/);
	await pressButton("Delete");

	await pressButton("Delete");

	const { recordings, recordingChunks } = createStorage(keyValueStore);
	expect([recordings.count(vehicle.id), recordingChunks.count(vehicle.id)]).toEqual([0, 0]);
});
