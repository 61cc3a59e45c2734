import { screen } from "@testing-library/react-native";
import { buildRecording, seedRecording } from "@/test/recordingBuilders";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test/renderApp";

const MARKER_TIME_MS = 5000;

function getValue(pid, timeMs) {
	if (pid === "05") return 90;
	return timeMs === MARKER_TIME_MS ? 210 : 800;
}

async function openRecording() {
	const app = await renderApp({
		scenario: "misfire",
		seed: (storage, { id }) =>
			seedRecording(storage, buildRecording({ vehicleId: id, markerTimesMs: [MARKER_TIME_MS] }), { getValue }),
	});
	await pressButton("Daily");
	await pressButton("Live Data");
	await pressButton("01:00 · 2 sensors · 1 marker");
	return app;
}

it("shows the whole recording, including a one-sample spike", async () => {
	await openRecording();

	expect(screen.getByRole("img")).toHaveAccessibleName(
		"Chart from 00:00 to 01:00. Engine speed: 210 to 800 rpm. Coolant temperature: 90 to 90 °C.",
	);
});

it("pans a zoomed chart with a button", async () => {
	await openRecording();
	await pressButton("Zoom in");

	await pressButton("Show later");

	expect(screen.getByRole("img")).toHaveAccessibleName(/^Chart from 00:22 to 00:52. Engine speed: 800 to 800/);
});

it("reads out the values at a marker", async () => {
	await openRecording();

	await pressControl("radio", "Marker 1 · 00:05");

	expect(screen.getByRole("timer")).toHaveTextContent("00:05.0");
	expect(screen.getByText("210")).toBeOnTheScreen();
});

it("exports every sample as CSV", async () => {
	const { controls } = await openRecording();

	await pressButton("Export CSV");
	await advanceTime(100);

	const [{ content }] = controls.getSharedFiles();
	expect(content.match(/^\d+\.\d{3},(800|210),90,/gm)).toHaveLength(600);
});

it("deletes the recording after a confirmation", async () => {
	const { keyValueStore } = await openRecording();

	await pressButton("Delete recording");
	await pressButton("Delete");

	expect(keyValueStore.getAllKeys().filter((key) => key.startsWith("recording"))).toEqual([]);
});
