import net from "node:net";
import { screen } from "@testing-library/react-native";
import { createStorage } from "@/storage/storage";
import { advanceTime, pressButton, renderApp, startScan } from "../renderApp";

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];

const networkCall = jest.fn(() => {
	throw new Error("A network API was called in airplane mode");
});

beforeAll(() => {
	for (const name of NETWORK_GLOBALS) globalThis[name] = networkCall;
	jest.spyOn(net.Socket.prototype, "connect").mockImplementation(networkCall);
});

afterAll(() => net.Socket.prototype.connect.mockRestore());

// The app could catch the thrown error, so the calls are also counted.
afterEach(() => expect(networkCall).not.toHaveBeenCalled());

describe("acceptance check 10", () => {
	it("reads and explains codes without the network", async () => {
		await renderApp({ scenario: "misfire" });

		await startScan();

		expect(await screen.findByText("Engine running lean (bank 1)")).toBeOnTheScreen();
	});

	it("records live data without the network", async () => {
		const { keyValueStore, vehicle } = await renderApp({ scenario: "misfire", latencyProfile: "ble30" });
		await pressButton("Daily");
		await pressButton("Live Data");
		await pressButton("Record");
		await advanceTime(1000);

		await pressButton("Stop and save");

		expect(createStorage(keyValueStore).recordingChunks.count(vehicle.id)).toBeGreaterThan(0);
	});

	it("exports a report without the network", async () => {
		const { controls } = await renderApp({ scenario: "misfire" });
		await startScan();
		await pressButton("Report for the mechanic");

		await pressButton("Share PDF");

		expect(controls.getSharedFiles()).toMatchObject([
			{ name: expect.stringMatching(/\.pdf$/), content: expect.stringContaining("P0301") },
		]);
	});
});
