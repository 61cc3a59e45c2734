import { createEmitter } from "@/lib/emitter";
import type { AdapterLink } from "./adapterLink";
import type { BleClient } from "./bleClient";
import { createBleTransport } from "./bleTransport";
import { type PlatformVersion, type RequestPermissions, requestBluetoothPermission } from "./bluetoothPermission";
import { assertBluetoothEnabled, watchBluetoothEnabled } from "./bluetoothState";
import { createDeviceSearch, type SearchDevices } from "./deviceSearch";
import { type AppStateSource, waitForLocalNetworkPrompt } from "./localNetworkPrompt";
import { type CreateConnection, createTcpTransport } from "./tcpTransport";

export interface AdapterLinkLibraries {
	/** Called on first use of Bluetooth, because creating the manager shows the iOS permission prompt. */
	createBleManager(): BleClient;
	createConnection: CreateConnection;
	requestPermissions: RequestPermissions;
	platform: PlatformVersion;
	appState: AppStateSource;
}

interface Bluetooth {
	bleManager: BleClient;
	searchDevices: SearchDevices;
}

export function createAdapterLink(libraries: AdapterLinkLibraries): AdapterLink {
	const { createBleManager, createConnection, requestPermissions, platform, appState } = libraries;
	const bluetoothEnabled = createEmitter();
	let bluetooth: Bluetooth | undefined;
	let permissionRequest: Promise<void> | undefined;

	function initializeBluetooth(): Bluetooth {
		const bleManager = createBleManager();
		watchBluetoothEnabled(bleManager, bluetoothEnabled.emit);
		return { bleManager, searchDevices: createDeviceSearch(bleManager) };
	}

	async function acquireBluetooth(): Promise<Bluetooth> {
		// Concurrent callers share one request: on Android, React Native keeps only one pending result callback.
		permissionRequest ??= requestBluetoothPermission(requestPermissions, platform).finally(() => {
			permissionRequest = undefined;
		});
		await permissionRequest;
		bluetooth ??= initializeBluetooth();
		await assertBluetoothEnabled(bluetooth.bleManager);
		return bluetooth;
	}

	return {
		searchDevices: async (options, onStart) => {
			const { searchDevices } = await acquireBluetooth();
			if (!options.signal.aborted) onStart?.();
			await searchDevices(options);
		},
		createTransport: async (address) => {
			if (address.transport === "wifi") {
				return createTcpTransport(createConnection, address, () => waitForLocalNetworkPrompt(appState));
			}
			const { bleManager } = await acquireBluetooth();
			return createBleTransport(bleManager, address.bleId);
		},
		onBluetoothEnabled: bluetoothEnabled.subscribe,
	};
}
