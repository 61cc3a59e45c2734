import { ConnectionError, type ConnectionFailure } from "@/domain/adapter/connectionFailure";
import type { BleClient, BluetoothState } from "./bleClient";

const STATE_TIMEOUT_MS = 5000;

const FAILURE_BY_STATE: Record<Exclude<BluetoothState, "PoweredOn">, ConnectionFailure> = {
	PoweredOff: "bluetoothOff",
	Resetting: "bluetoothOff",
	Unknown: "bluetoothOff",
	Unauthorized: "bluetoothPermissionDenied",
	Unsupported: "bluetoothUnsupported",
};

export async function assertBluetoothEnabled(bleManager: BleClient): Promise<void> {
	const state = await waitForStableState(bleManager);
	if (state !== "PoweredOn") throw new ConnectionError(FAILURE_BY_STATE[state], `Bluetooth state is ${state}`);
}

/** iOS reports Unknown just after the manager is created, and Android reports Resetting while the radio switches. */
function waitForStableState(bleManager: BleClient): Promise<BluetoothState> {
	return new Promise((resolve) => {
		const timer = setTimeout(() => resolveState("Unknown"), STATE_TIMEOUT_MS);
		const subscription = bleManager.onStateChange((state) => {
			if (state !== "Unknown" && state !== "Resetting") resolveState(state);
		}, true);

		function resolveState(state: BluetoothState): void {
			clearTimeout(timer);
			subscription.remove();
			resolve(state);
		}
	});
}

/** Calls `listener` on each change from PoweredOff to PoweredOn, which excludes the manager's initial state. */
export function watchBluetoothEnabled(bleManager: BleClient, listener: () => void): void {
	let isPoweredOff = false;
	bleManager.onStateChange((state) => {
		if (state === "PoweredOff") isPoweredOff = true;
		if (state === "PoweredOn" && isPoweredOff) {
			isPoweredOff = false;
			listener();
		}
	}, true);
}
