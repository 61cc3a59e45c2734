import type { DeviceSearchOptions, NearbyDevice } from "./adapterLink";
import { type Advertisement, type BleClient, convertBleError } from "./bleClient";
import { assertBluetoothEnabled } from "./bluetoothState";
import { mergeAdvertisement, sortDevices } from "./nearbyDevices";

const UPDATE_INTERVAL_MS = 300;
/** `ScanMode.LowLatency`. Android's default mode listens for a tenth of the time. */
const LOW_LATENCY_SCAN_MODE = 2;

export type SearchDevices = (options: DeviceSearchOptions) => Promise<void>;

interface SearchListener {
	onDevices(devices: NearbyDevice[]): void;
	onError(error: unknown): void;
}

interface NativeScan {
	getDevices(): NearbyDevice[];
	stop(): void;
}

/** The manager supports one scan at a time, so concurrent searches share it and the last one to end stops it. */
export function createDeviceSearch(bleManager: BleClient): SearchDevices {
	const listeners = new Set<SearchListener>();
	let scan: NativeScan | null = null;

	function addListener(listener: SearchListener): void {
		listeners.add(listener);
		if (scan) listener.onDevices(scan.getDevices());
		scan ??= startNativeScan(bleManager, {
			onDevices: (devices) => {
				for (const { onDevices } of [...listeners]) onDevices(devices);
			},
			onError: (error) => {
				for (const { onError } of [...listeners]) onError(error);
			},
		});
	}

	function removeListener(listener: SearchListener): void {
		listeners.delete(listener);
		if (listeners.size > 0) return;
		scan?.stop();
		scan = null;
	}

	return ({ signal, onDevices }) =>
		new Promise((resolve, reject) => {
			if (signal.aborted) return resolve();
			const listener: SearchListener = {
				onDevices,
				onError: (error) => {
					removeListener(listener);
					reject(convertBleError(error, "BLE scan failed"));
				},
			};
			signal.addEventListener("abort", () => {
				removeListener(listener);
				resolve();
			});
			addListener(listener);
		});
}

function startNativeScan(bleManager: BleClient, { onDevices, onError }: SearchListener): NativeScan {
	const deviceById = new Map<string, NearbyDevice>();
	let updateTimer: ReturnType<typeof setTimeout> | undefined;

	function getDevices(): NearbyDevice[] {
		return sortDevices(deviceById.values());
	}

	function addAdvertisement(advertisement: Advertisement): void {
		deviceById.set(advertisement.id, mergeAdvertisement(deviceById.get(advertisement.id), advertisement));
		updateTimer ??= setTimeout(() => {
			updateTimer = undefined;
			onDevices(getDevices());
		}, UPDATE_INTERVAL_MS);
	}

	const stateSubscription = bleManager.onStateChange(() => assertBluetoothEnabled(bleManager).catch(onError));
	// No service filter: some adapters do not advertise their service.
	bleManager
		.startDeviceScan(null, { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE }, (error, advertisement) => {
			if (error) onError(error);
			else if (advertisement) addAdvertisement(advertisement);
		})
		.catch(onError);

	return {
		getDevices,
		stop: () => {
			clearTimeout(updateTimer);
			stateSubscription.remove();
			void bleManager.stopDeviceScan();
		},
	};
}
