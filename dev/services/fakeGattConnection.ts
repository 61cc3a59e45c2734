import { createEmitter } from "@/lib/emitter";
import type { Advertisement, BleListener, GattCharacteristic } from "@/services/adapterLink/bleClient";
import type { SerialDevice } from "./serialDevice";

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTE_COUNT = 3;

/** Values of react-native-ble-plx's `BleErrorCode`. */
const BLE_ERROR_CODES = {
	OperationCancelled: 2,
	BluetoothPoweredOff: 102,
	DeviceConnectionFailed: 200,
	DeviceDisconnected: 201,
	DeviceNotConnected: 205,
	CharacteristicWriteFailed: 401,
};

export interface FakePeripheral {
	advertisement: Advertisement;
	characteristics: GattCharacteristic[];
	maxMtu: number;
	/** Undefined for a peripheral that is not an adapter. */
	getSerialDevice?(): SerialDevice;
}

export interface FakeGattConnection {
	characteristics: GattCharacteristic[];
	negotiateMtu(requestedMtu: number): number;
	monitor(listener: BleListener<{ value: string }>): { remove(): void };
	write(uuid: string, property: "isWritableWithResponse" | "isWritableWithoutResponse", base64: string): void;
	close(): void;
}

export function createBleError(name: keyof typeof BLE_ERROR_CODES): Error {
	return Object.assign(new Error(name), { name: "BleError", errorCode: BLE_ERROR_CODES[name] });
}

export function createFakeGattConnection(peripheral: FakePeripheral, onClose: () => void): FakeGattConnection {
	const { characteristics, maxMtu } = peripheral;
	const serialDevice = peripheral.getSerialDevice?.();
	const notifications = createEmitter<string | Error>();
	const unsubscribeOutput = serialDevice?.onOutput(emitNotifications);
	const unsubscribeUnplug = serialDevice?.onUnplug(closeConnection);
	let payloadLength = DEFAULT_MTU - ATT_HEADER_BYTE_COUNT;

	function emitNotifications(text: string): void {
		for (let offset = 0; offset < text.length; offset += payloadLength) {
			notifications.emit(btoa(text.slice(offset, offset + payloadLength)));
		}
	}

	function closeConnection(): void {
		unsubscribeOutput?.();
		unsubscribeUnplug?.();
		onClose();
		notifications.emit(createBleError("DeviceDisconnected"));
	}

	return {
		characteristics,
		negotiateMtu: (requestedMtu) => {
			const mtu = Math.min(requestedMtu, maxMtu);
			payloadLength = mtu - ATT_HEADER_BYTE_COUNT;
			return mtu;
		},
		monitor: (listener) => {
			const unsubscribe = notifications.subscribe((value) =>
				typeof value === "string" ? listener(null, { value }) : listener(value, null),
			);
			return {
				remove: () => {
					unsubscribe();
					listener(createBleError("OperationCancelled"), null);
				},
			};
		},
		write: (uuid, property, base64) => {
			const text = atob(base64);
			const isPermitted = characteristics.some((candidate) => candidate.uuid === uuid && candidate[property]);
			if (!isPermitted || text.length > payloadLength) throw createBleError("CharacteristicWriteFailed");
			serialDevice?.write(text);
		},
		close: closeConnection,
	};
}
