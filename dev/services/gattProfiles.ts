import type { GattCharacteristic } from "@/services/adapterLink/bleClient";
import { expandUuid } from "@/services/adapterLink/gattLayouts";

type GattProperty = "notify" | "indicate" | "write" | "writeWithoutResponse";

/** Builds the characteristics of one service. A UUID of four digits is expanded to 128 bits. */
export function buildGattService(
	serviceUuid: string,
	propertiesByUuid: Record<string, GattProperty[]>,
): GattCharacteristic[] {
	return Object.entries(propertiesByUuid).map(([uuid, properties]) => ({
		serviceUUID: getFullUuid(serviceUuid),
		uuid: getFullUuid(uuid),
		isNotifiable: properties.includes("notify"),
		isIndicatable: properties.includes("indicate"),
		isWritableWithResponse: properties.includes("write"),
		isWritableWithoutResponse: properties.includes("writeWithoutResponse"),
	}));
}

export function getFullUuid(uuid: string): string {
	return uuid.length === 4 ? expandUuid(uuid) : uuid;
}

export const SERIAL_SERVICE = buildGattService("fff0", { fff1: ["notify"], fff2: ["write", "writeWithoutResponse"] });
export const BATTERY_SERVICE = buildGattService("180f", { "2a19": ["notify"] });
