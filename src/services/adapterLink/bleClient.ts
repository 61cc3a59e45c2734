import type { Characteristic, ConnectionOptions, Device, ScanOptions, State, Subscription } from "react-native-ble-plx";
import { ConnectionError, type ConnectionFailure } from "@/domain/adapter/connectionFailure";

export type BluetoothState = `${State}`;
export type Advertisement = Pick<Device, "id" | "name" | "localName" | "rssi" | "serviceUUIDs">;
export type GattCharacteristic = Pick<
	Characteristic,
	"uuid" | "serviceUUID" | "isNotifiable" | "isIndicatable" | "isWritableWithResponse" | "isWritableWithoutResponse"
>;

export type BleListener<Value> = (error: Error | null, value: Value | null) => void;
type WriteCharacteristic = (deviceId: string, serviceUuid: string, uuid: string, base64: string) => Promise<unknown>;

/** The part of react-native-ble-plx's `BleManager` that the app calls. Only types are imported, so it runs in Node. */
export interface BleClient {
	onStateChange(listener: (state: BluetoothState) => void, emitCurrentState?: boolean): Subscription;
	startDeviceScan(serviceUuids: null, options: ScanOptions, listener: BleListener<Advertisement>): Promise<void>;
	stopDeviceScan(): Promise<void>;
	connectToDevice(deviceId: string, options: ConnectionOptions): Promise<unknown>;
	cancelDeviceConnection(deviceId: string): Promise<unknown>;
	onDeviceDisconnected(deviceId: string, listener: () => void): Subscription;
	requestConnectionPriorityForDevice(deviceId: string, priority: number): Promise<unknown>;
	requestMTUForDevice(deviceId: string, mtu: number): Promise<{ mtu: number }>;
	discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<unknown>;
	servicesForDevice(deviceId: string): Promise<{ uuid: string }[]>;
	characteristicsForDevice(deviceId: string, serviceUuid: string): Promise<GattCharacteristic[]>;
	monitorCharacteristicForDevice(
		deviceId: string,
		serviceUuid: string,
		uuid: string,
		listener: BleListener<{ value: string | null }>,
	): Subscription;
	writeCharacteristicWithResponseForDevice: WriteCharacteristic;
	writeCharacteristicWithoutResponseForDevice: WriteCharacteristic;
}

/** The keys are values of the library's `BleErrorCode`. */
const FAILURE_BY_ERROR_CODE: Partial<Record<number, ConnectionFailure>> = {
	100: "bluetoothUnsupported",
	101: "bluetoothPermissionDenied",
	102: "bluetoothOff",
	601: "locationServicesOff",
};

/** Converts a `BleError` to a `ConnectionError` with `message`. */
export function convertBleError(error: unknown, message: string): ConnectionError {
	if (error instanceof ConnectionError) return error;
	const errorCode = error instanceof Error && "errorCode" in error ? Number(error.errorCode) : Number.NaN;
	const failure = FAILURE_BY_ERROR_CODE[errorCode] ?? "bleUnreachable";
	return new ConnectionError(failure, `${message}: ${String(error)}`, { cause: error });
}
