import { createEmitter } from "@/lib/emitter";
import { createFakeBleManager } from "../../../dev/services/fakeBleManager";
import { buildAdapterPeripheral } from "../../../dev/services/fakePeripherals";
import { BATTERY_SERVICE, buildGattService, getFullUuid, SERIAL_SERVICE } from "../../../dev/services/gattProfiles";
import { createBleTransport } from "./bleTransport";

const DEVICE_ID = "adapter";
const VLINKER_SERVICE_UUID = "e7810a71-73ae-499d-8c15-faa9aef0c3f2";
const VLINKER_UUID = "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f";
const VENDOR_SERVICE = buildGattService("ae00", { ae01: ["write"], ae02: ["notify"] });

/** The peripheral echoes each write and appends a prompt to a carriage return. */
function setUpTransport({ characteristics = SERIAL_SERVICE, maxMtu = 23 } = {}) {
	const output = createEmitter<string>();
	const unplug = createEmitter();
	const write = jest.fn((text: string) => output.emit(text.replace("\r", "\r>")));
	const device = { write, onOutput: output.subscribe, onUnplug: unplug.subscribe, isPluggedIn: () => true };
	const peripheral = buildAdapterPeripheral({ id: DEVICE_ID, name: "OBDII", rssi: -50 }, () => device);
	const bleManager = createFakeBleManager([{ ...peripheral, characteristics, maxMtu }]);
	const transport = createBleTransport(bleManager, DEVICE_ID);
	const onState = jest.fn();
	transport.onState(onState);
	return { transport, bleManager, write, onState, unplugAdapter: unplug.emit };
}

describe("GATT layout selection", () => {
	it.each([
		{
			adapter: "OBDLink CX",
			characteristics: [
				...buildGattService("fef5", { "5f78df94-798c-46f5-990a-b3eb6a065c88": ["notify", "write"] }),
				...buildGattService("fff0", { fff1: ["notify"], fff2: ["write", "writeWithoutResponse"] }),
			],
			expectedUuids: ["fff0", "fff1", "fff2"],
		},
		{
			adapter: "Vgate iCar Pro BLE 4.0",
			characteristics: [
				...buildGattService(VLINKER_SERVICE_UUID, { [VLINKER_UUID]: ["notify", "write"] }),
				...buildGattService("18f0", { "2af0": ["notify", "indicate"], "2af1": ["write", "writeWithoutResponse"] }),
			],
			expectedUuids: ["18f0", "2af0", "2af1"],
		},
		{
			adapter: "Veepeak OBDCheck BLE",
			characteristics: [...VENDOR_SERVICE, ...buildGattService("fff0", { fff1: ["notify", "write"], fff2: ["write"] })],
			expectedUuids: ["fff0", "fff1", "fff2"],
		},
		{
			adapter: "vLinker MC+",
			characteristics: buildGattService(VLINKER_SERVICE_UUID, { [VLINKER_UUID]: ["notify", "write"] }),
			expectedUuids: [VLINKER_SERVICE_UUID, VLINKER_UUID, VLINKER_UUID],
		},
		{
			adapter: "LELink",
			characteristics: buildGattService("ffe0", { ffee: ["write"], ffe1: ["notify", "write"] }),
			expectedUuids: ["ffe0", "ffe1", "ffe1"],
		},
		{
			adapter: "a clone with a known service and other characteristics",
			characteristics: [...VENDOR_SERVICE, ...buildGattService("ffe0", { ffe1: ["notify"], ffe2: ["write"] })],
			expectedUuids: ["ffe0", "ffe1", "ffe2"],
		},
		{
			adapter: "a clone with an unknown service after a firmware update service",
			characteristics: [
				...buildGattService("fe59", { "0001": ["notify", "write"] }),
				...buildGattService("beef", { bee1: ["write"], bee2: ["indicate"] }),
			],
			expectedUuids: ["beef", "bee2", "bee1"],
		},
	])("uses the serial characteristics of $adapter", async ({ characteristics, expectedUuids }) => {
		const [serviceUuid, notifyUuid, writeUuid] = expectedUuids.map(getFullUuid);
		const { transport, bleManager } = setUpTransport({ characteristics });
		const monitor = jest.spyOn(bleManager, "monitorCharacteristicForDevice");
		const write = jest.spyOn(bleManager, "writeCharacteristicWithResponseForDevice");

		await transport.connect();
		await transport.send("ATI");

		expect(monitor).toHaveBeenCalledWith(DEVICE_ID, serviceUuid, notifyUuid, expect.any(Function));
		expect(write).toHaveBeenCalledWith(DEVICE_ID, serviceUuid, writeUuid, btoa("ATI\r"));
	});

	it("rejects and disconnects a device that has no serial service", async () => {
		const { transport, bleManager } = setUpTransport({ characteristics: BATTERY_SERVICE });

		await expect(transport.connect()).rejects.toMatchObject({ failure: "notAnAdapter" });

		expect(bleManager.isDeviceConnected(DEVICE_ID)).toBe(false);
	});
});

describe("send", () => {
	const longCommand = "0123456789".repeat(3);

	it("writes without a response when the characteristic supports nothing else", async () => {
		const characteristics = buildGattService("fff0", { fff1: ["notify"], fff2: ["writeWithoutResponse"] });
		const { transport } = setUpTransport({ characteristics });
		await transport.connect();

		expect(await transport.send("ATI")).toBe("ATI\r");
	});

	it.each([
		{ maxMtu: 23, expectedLengths: [20, 11] },
		{ maxMtu: 247, expectedLengths: [31] },
	])("writes chunks of $expectedLengths bytes at MTU $maxMtu", async ({ maxMtu, expectedLengths }) => {
		const { transport, write } = setUpTransport({ maxMtu });
		await transport.connect();

		await transport.send(longCommand);

		expect(write.mock.calls.map(([chunk]) => chunk.length)).toEqual(expectedLengths);
	});

	it("uses the default MTU when the adapter refuses the MTU request", async () => {
		const { transport, bleManager } = setUpTransport();
		jest.spyOn(bleManager, "requestMTUForDevice").mockRejectedValue(new Error("DeviceMTUChangeFailed"));
		await transport.connect();

		expect(await transport.send(longCommand)).toBe(`${longCommand}\r`);
	});
});

describe("connection lifecycle", () => {
	it("fails with bleUnreachable for a device that is out of range", async () => {
		const transport = createBleTransport(createFakeBleManager([]), DEVICE_ID);

		await expect(transport.connect()).rejects.toMatchObject({ failure: "bleUnreachable" });
	});

	it("reports one disconnection when the adapter is unplugged", async () => {
		const { transport, onState, unplugAdapter } = setUpTransport();
		await transport.connect();

		unplugAdapter();

		expect(onState.mock.calls.flat()).toEqual(["connecting", "connected", "disconnected"]);
	});

	it("rejects the command in flight when Bluetooth is turned off", async () => {
		const { transport, bleManager, write } = setUpTransport();
		write.mockImplementation(() => undefined);
		await transport.connect();
		const response = transport.send("0100");

		bleManager.setState("PoweredOff");

		await expect(response).rejects.toMatchObject({ failure: "connectionLost" });
	});

	it("releases the device on disconnect", async () => {
		const { transport, bleManager } = setUpTransport();
		await transport.connect();

		await transport.disconnect();

		expect(bleManager.isDeviceConnected(DEVICE_ID)).toBe(false);
	});

	it("cancels a pending connection attempt on disconnect", async () => {
		const { transport, bleManager } = setUpTransport();
		jest.spyOn(bleManager, "connectToDevice").mockReturnValue(new Promise(() => undefined));
		const cancelDeviceConnection = jest.spyOn(bleManager, "cancelDeviceConnection");
		void transport.connect();

		await transport.disconnect();

		expect(cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
	});

	it("connects again after a lost connection", async () => {
		const { transport, unplugAdapter } = setUpTransport();
		await transport.connect();
		unplugAdapter();

		await transport.connect();

		expect(await transport.send("ATI")).toBe("ATI\r");
	});
});
