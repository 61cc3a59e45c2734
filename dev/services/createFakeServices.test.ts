import { z } from "zod";
import { SCENARIOS } from "../simulator/scenarios/scenarios";
import { createFakeServices } from "./createFakeServices";

const BLE_ADDRESS = { transport: "ble", bleId: "diesel" } as const;
const WIFI_ADDRESS = { transport: "wifi", host: "127.0.0.1", port: 35000 } as const;

async function connectTransport(address) {
	const { services, controls } = createFakeServices();
	const transport = await services.adapterLink.createTransport(address);
	await transport.connect();
	return { transport, controls };
}

beforeEach(() => jest.useFakeTimers());

it("lists one likely adapter per scenario", async () => {
	const onDevices = jest.fn();

	void createFakeServices().services.adapterLink.searchDevices({ signal: new AbortController().signal, onDevices });
	await jest.runAllTimersAsync();

	const adapters = onDevices.mock.lastCall[0].filter((device) => device.isLikelyAdapter);
	expect(adapters.map((device) => device.bleId)).toEqual(Object.keys(SCENARIOS));
});

describe.each([
	{ address: BLE_ADDRESS, scenarioName: "diesel", controlName: "setBluetoothEnabled", failure: "bluetoothOff" },
	{ address: WIFI_ADDRESS, scenarioName: "misfire", controlName: "setWifiReachable", failure: "wifiUnreachable" },
] as const)("over $address.transport", ({ address, scenarioName, controlName, failure }) => {
	it("exchanges a command with the simulator", async () => {
		const { transport } = await connectTransport(address);

		const response = transport.send("ATI");
		await jest.runAllTimersAsync();

		expect(await response).toContain("ELM327");
	});

	it("makes the connected simulator the active one", async () => {
		const { controls } = await connectTransport(address);

		expect(controls.getActiveSimulator()).toBe(controls.getSimulator(scenarioName));
	});

	it("drops the link when the adapter is unplugged", async () => {
		const { transport, controls } = await connectTransport(address);

		controls.getActiveSimulator().unplug();

		await expect(transport.send("ATI")).rejects.toMatchObject({ failure: "connectionLost" });
	});

	it(`cannot reconnect after ${controlName}(false)`, async () => {
		const { transport, controls } = await connectTransport(address);

		controls[controlName](false);

		await expect(transport.connect()).rejects.toMatchObject({ failure });
	});
});

it("picks the last shared JSON file by default", async () => {
	const { files } = createFakeServices().services;
	await files.shareTextFile({ baseName: "backup", extension: "json", chunks: ["{", "}"] });
	await files.shareTextFile({ baseName: "log", extension: "txt", chunks: ["ATZ"] });

	const pickedFile = await files.pickFile();

	expect(await pickedFile?.readText()).toBe("{}");
});

it("creates valid UUIDs", () => {
	const id = createFakeServices().services.createId();

	expect(z.uuid().safeParse(id).success).toBe(true);
});
