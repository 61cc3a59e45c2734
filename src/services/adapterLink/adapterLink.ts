import type { AdapterAddress } from "@/domain/adapter/adapter";
import type { AdapterTransport } from "@/obd/elm327/adapterTransport";

export interface NearbyDevice {
	bleId: string;
	name: string | null;
	rssi: number | null;
	/** True when the name or an advertised service matches a known adapter. */
	isLikelyAdapter: boolean;
}

export interface DeviceSearchOptions {
	signal: AbortSignal;
	/** Receives all devices found so far, likely adapters first. */
	onDevices(devices: NearbyDevice[]): void;
}

/** Bluetooth and Wi-Fi access to adapters. Its failures are `ConnectionError`s. */
export interface AdapterLink {
	/** Requests the Bluetooth permission, then calls `onStart` and searches until `signal` aborts. */
	searchDevices(options: DeviceSearchOptions, onStart?: () => void): Promise<void>;
	/** Requests the permissions that `address` needs and returns a transport that is not yet connected. */
	createTransport(address: AdapterAddress): Promise<AdapterTransport>;
	/** Calls `listener` when Bluetooth is turned on. Returns a function that removes `listener`. */
	onBluetoothEnabled(listener: () => void): () => void;
}
