import type { Permission, PermissionStatus } from "react-native-permissions";
import { ConnectionError } from "@/domain/adapter/connectionFailure";

/** The part of React Native's `Platform` that selects permissions. On Android, `Version` is the API level. */
export interface PlatformVersion {
	OS: string;
	Version: string | number;
}

export type RequestPermissions = (permissions: Permission[]) => Promise<Record<string, PermissionStatus>>;

const ANDROID_12_API_LEVEL = 31;

export async function requestBluetoothPermission(
	requestPermissions: RequestPermissions,
	platform: PlatformVersion,
): Promise<void> {
	const statuses = await requestPermissions(getBluetoothPermissions(platform));
	// "unavailable" is not a denial: iOS reports it while Bluetooth is off, which the state check detects next.
	if (Object.values(statuses).some((status) => status === "denied" || status === "blocked")) {
		throw new ConnectionError("bluetoothPermissionDenied", `Permission statuses are ${JSON.stringify(statuses)}`);
	}
}

function getBluetoothPermissions(platform: PlatformVersion): Permission[] {
	if (platform.OS === "ios") return ["ios.permission.BLUETOOTH"];
	if (Number(platform.Version) < ANDROID_12_API_LEVEL) return ["android.permission.ACCESS_FINE_LOCATION"];
	return ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"];
}
