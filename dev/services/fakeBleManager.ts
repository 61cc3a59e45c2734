import { createEmitter } from "@/lib/emitter";
import type { BleClient, BluetoothState } from "@/services/adapterLink/bleClient";
import {
	createBleError,
	createFakeGattConnection,
	type FakeGattConnection,
	type FakePeripheral,
} from "./fakeGattConnection";

export interface FakeBleManager extends BleClient {
	/** A state other than PoweredOn closes every connection. */
	setState(state: BluetoothState): void;
	isDeviceConnected(deviceId: string): boolean;
}

export function createFakeBleManager(
	peripherals: FakePeripheral[],
	onConnect?: (deviceId: string) => void,
): FakeBleManager {
	const stateChanges = createEmitter<BluetoothState>();
	const disconnections = createEmitter<string>();
	const connectionById = new Map<string, FakeGattConnection>();
	let state: BluetoothState = "PoweredOn";

	function getConnection(deviceId: string): FakeGattConnection {
		const connection = connectionById.get(deviceId);
		if (!connection) throw createBleError("DeviceNotConnected");
		return connection;
	}

	async function connectToDevice(deviceId: string): Promise<void> {
		if (state !== "PoweredOn") throw createBleError("BluetoothPoweredOff");
		const peripheral = peripherals.find(({ advertisement }) => advertisement.id === deviceId);
		if (!peripheral || !isPowered(peripheral)) throw createBleError("DeviceConnectionFailed");
		connectionById.get(deviceId)?.close();
		const connection = createFakeGattConnection(peripheral, () => {
			connectionById.delete(deviceId);
			disconnections.emit(deviceId);
		});
		connectionById.set(deviceId, connection);
		onConnect?.(deviceId);
	}

	return {
		setState: (nextState) => {
			state = nextState;
			stateChanges.emit(state);
			if (state !== "PoweredOn") for (const connection of connectionById.values()) connection.close();
		},
		isDeviceConnected: (deviceId) => connectionById.has(deviceId),
		onStateChange: (listener, emitCurrentState) => {
			if (emitCurrentState) void Promise.resolve().then(() => listener(state));
			return { remove: stateChanges.subscribe(listener) };
		},
		startDeviceScan: async (_serviceUuids, _options, listener) => {
			for (const { advertisement } of peripherals.filter(isPowered)) listener(null, advertisement);
		},
		stopDeviceScan: async () => undefined,
		connectToDevice,
		cancelDeviceConnection: async (deviceId) => getConnection(deviceId).close(),
		onDeviceDisconnected: (deviceId, listener) => ({
			remove: disconnections.subscribe((disconnectedId) => {
				if (disconnectedId === deviceId) listener();
			}),
		}),
		requestConnectionPriorityForDevice: async (deviceId) => getConnection(deviceId),
		requestMTUForDevice: async (deviceId, mtu) => ({ mtu: getConnection(deviceId).negotiateMtu(mtu) }),
		discoverAllServicesAndCharacteristicsForDevice: async (deviceId) => getConnection(deviceId),
		servicesForDevice: async (deviceId) => {
			const serviceUuids = new Set(getConnection(deviceId).characteristics.map(({ serviceUUID }) => serviceUUID));
			return [...serviceUuids].map((uuid) => ({ uuid }));
		},
		characteristicsForDevice: async (deviceId, serviceUuid) =>
			getConnection(deviceId).characteristics.filter(({ serviceUUID }) => serviceUUID === serviceUuid),
		monitorCharacteristicForDevice: (deviceId, _serviceUuid, _uuid, listener) =>
			getConnection(deviceId).monitor(listener),
		writeCharacteristicWithResponseForDevice: async (deviceId, _serviceUuid, uuid, base64) =>
			getConnection(deviceId).write(uuid, "isWritableWithResponse", base64),
		writeCharacteristicWithoutResponseForDevice: async (deviceId, _serviceUuid, uuid, base64) =>
			getConnection(deviceId).write(uuid, "isWritableWithoutResponse", base64),
	};
}

function isPowered(peripheral: FakePeripheral): boolean {
	return peripheral.getSerialDevice?.().isPluggedIn() ?? true;
}
