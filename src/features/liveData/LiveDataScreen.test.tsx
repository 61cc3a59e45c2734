import { act, screen } from "@testing-library/react-native";
import { Screen } from "@/components/ui/Screen";
import { createStorage } from "@/storage/storage";
import { changeAppState } from "@/test/appState";
import { buildCodeScan, buildReading } from "@/test/builders";
import { advanceTime, enterText, pressButton, pressControl, renderApp } from "@/test/renderApp";

async function openLiveData(options) {
	const app = await renderApp({ scenario: "misfire", ...options });
	await pressButton("Daily");
	await pressButton("Live Data");
	await advanceTime(500);
	return app;
}

async function startRecording() {
	const app = await openLiveData();
	await pressButton("Record");
	await advanceTime(1000);
	return { ...app, readRecording: () => createStorage(app.keyValueStore).recordings.findLatest(app.vehicle.id) };
}

describe("watching", () => {
	it("shows each sensor's value and what it means", async () => {
		await openLiveData();

		expect(screen.getByRole("button", { name: "Coolant" })).toHaveTextContent(/^Coolant\d\d°CNormal$/);
		expect(screen.getByRole("button", { name: "Long fuel trim" })).toHaveTextContent(/\+1\d\.\d%High: running lean$/);
	});

	it("names the vehicle", async () => {
		await openLiveData();

		expect(screen.getByText("Daily")).toBeOnTheScreen();
	});

	it("does not render the screen again for a sample", async () => {
		await openLiveData();
		const getScreenProps = () => screen.UNSAFE_getAllByType(Screen).at(-1).props;
		const initialProps = getScreenProps();

		await advanceTime(1000);

		expect(getScreenProps() === initialProps).toBe(true);
	});

	it("charts a sensor when its tile is pressed", async () => {
		await openLiveData();

		await pressButton("Coolant");

		expect(screen.getByRole("img", { name: /Coolant temperature: \d+ to \d+ °C. Engine speed/ })).toBeOnTheScreen();
	});

	it("opens from a code with that code's sensors", async () => {
		const reading = buildReading({ stored: ["P0171"] });
		await renderApp({
			scenario: "misfire",
			seed: (storage, { id }) => storage.codeScans.save(buildCodeScan({ vehicleId: id, reading })),
		});
		await pressButton("Daily");
		await pressButton("1 open");
		await pressButton(/P0171/);

		await pressButton("Watch related sensors");

		expect(await screen.findByRole("img", { name: /Short-term fuel trim.*Long-term fuel trim/ })).toBeOnTheScreen();
	});

	it("explains a car that does not answer", async () => {
		await openLiveData({ scenario: "ignition-off" });

		expect(await screen.findByText("The car isn't answering")).toBeOnTheScreen();
	});
});

describe("a disconnected adapter", () => {
	it("leaves no value looking normal", async () => {
		const { simulator } = await openLiveData();

		await act(async () => simulator.unplug());
		await advanceTime(200);

		expect(screen.getByText("Adapter disconnected")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Coolant" })).toHaveTextContent(/°CNot updating$/);
	});

	it("reconnects on Retry after the automatic attempts have failed", async () => {
		const { simulator } = await openLiveData();
		await act(async () => simulator.unplug());
		await advanceTime(20_000);
		simulator.plugIn();

		await pressButton("Retry");
		await advanceTime(1000);

		expect(screen.getByRole("button", { name: "Coolant" })).toHaveTextContent(/Normal$/);
	});
});

describe("the sensor picker", () => {
	it("searches only the sensors that the car supports", async () => {
		await openLiveData();
		await pressButton("Choose sensors");

		await enterText("Search sensors", "oxygen");

		expect(screen.getAllByRole("checkbox")).toHaveLength(2);
	});

	it("applies a preset", async () => {
		await openLiveData();
		await pressButton("Choose sensors");

		await pressControl("radio", "Charging");
		await pressButton("Done");

		expect(await screen.findByRole("img", { name: /Battery voltage: 14/ })).toBeOnTheScreen();
	});

	it("keeps the last selected sensor", async () => {
		await openLiveData({ seed: (storage, { id }) => storage.sensorSelections.save({ vehicleId: id, pids: ["04"] }) });
		await pressButton("Choose sensors");

		await pressControl("checkbox", "Engine load");

		expect(screen.getByRole("checkbox", { name: "Engine load" })).toBeChecked();
	});

	it("stops the polling while it covers the chart", async () => {
		const { simulator } = await openLiveData();
		await pressButton("Choose sensors");
		const onBusRequest = jest.fn();
		simulator.onBusRequest(onBusRequest);

		await advanceTime(2000);

		expect(onBusRequest).not.toHaveBeenCalled();
	});
});

describe("recording", () => {
	it("replays a stopped recording with its marker", async () => {
		await startRecording();

		await pressButton("Mark moment");
		await pressButton("Stop and save");
		await pressButton("Replay");

		expect(await screen.findByRole("radio", { name: "Marker 1 · 00:01" })).toBeOnTheScreen();
	});

	it("saves when the app goes to the background", async () => {
		const { readRecording } = await startRecording();

		await changeAppState("background");

		expect(readRecording().durationMs).toBe(1000);
	});

	it.each([
		["Save and leave", "complete"],
		["Keep recording", "interrupted"],
	])("asks before leaving, and after %j the recording is %s", async (answer, expectedStatus) => {
		const { readRecording } = await startRecording();

		await pressButton("Back");
		await pressButton(answer);

		expect(readRecording().status).toBe(expectedStatus);
	});

	it("says that a full disk stopped the recording", async () => {
		const { controls } = await startRecording();

		controls.setStorageFull(true);
		await advanceTime(3000);

		expect(screen.getByText(/^The recording has stopped/)).toBeOnTheScreen();
	});
});
