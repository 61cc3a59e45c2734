import type { AdapterAddress } from "./adapter";

export interface CompatibleAdapter {
	name: string;
	transport: AdapterAddress["transport"];
	/** The name in the Bluetooth search. Null for a Wi-Fi adapter, and where no source states it. */
	advertisedName: string | null;
	/** Set when the adapter ships in Bluetooth Classic mode and its maker's app switches it to BLE. */
	needsBleModeSwitch?: true;
}

export interface RecommendedAdapter extends CompatibleAdapter {
	/** Ford and GM vehicles used J1850 before they moved to CAN. */
	missingProtocols: readonly "j1850"[];
	/** The ISO date on which the adapter passed the hardware checklist in docs/release.md. */
	hardwareTestDate: string | null;
}

export interface IncompatibleAdapter {
	name: string;
	reason: "classicOnly" | "vendorLocked";
}

export const RECOMMENDED_ADAPTERS: readonly RecommendedAdapter[] = [
	{
		name: "OBDLink CX",
		transport: "ble",
		advertisedName: "OBDLink CX",
		missingProtocols: ["j1850"],
		hardwareTestDate: null,
	},
	{
		name: "Vgate iCar Pro BLE 4.0",
		transport: "ble",
		advertisedName: "IOS-Vlink",
		missingProtocols: [],
		hardwareTestDate: null,
	},
	{
		name: "Veepeak OBDCheck BLE",
		transport: "ble",
		advertisedName: "VEEPEAK",
		missingProtocols: [],
		hardwareTestDate: null,
	},
];

/** Adapters that users of other ELM327 apps report as working. */
export const REPORTED_ADAPTERS: readonly CompatibleAdapter[] = [
	{ name: "Vgate vLinker MC+", transport: "ble", advertisedName: "vLinker MC-IOS" },
	{ name: "Vgate vLinker BM+", transport: "ble", advertisedName: null },
	{ name: "Vgate vLinker FS", transport: "ble", advertisedName: null, needsBleModeSwitch: true },
	{ name: "Vgate vLinker MS", transport: "ble", advertisedName: null, needsBleModeSwitch: true },
	{ name: "Vgate iCar Pro 2S", transport: "ble", advertisedName: null },
	{ name: "Veepeak OBDCheck BLE+", transport: "ble", advertisedName: null },
	{ name: "LELink", transport: "ble", advertisedName: "OBDBLE" },
	{ name: "Carista", transport: "ble", advertisedName: null },
	{ name: "UniCarScan", transport: "ble", advertisedName: null },
	{ name: "Vgate iCar Pro Wi-Fi", transport: "wifi", advertisedName: null },
	{ name: "Veepeak Mini WiFi", transport: "wifi", advertisedName: null },
];

export const INCOMPATIBLE_ADAPTERS: readonly IncompatibleAdapter[] = [
	{ name: "OBDLink LX", reason: "classicOnly" },
	{ name: "OBDLink MX+", reason: "classicOnly" },
	{ name: "Vgate iCar Pro Bluetooth 3.0", reason: "classicOnly" },
	{ name: "KONNWEI KW902", reason: "classicOnly" },
	{ name: "BlueDriver", reason: "vendorLocked" },
];

/** An adapter is "tested" only once it has a `hardwareTestDate`. */
export function getRecommendationStatus(adapter: RecommendedAdapter): "tested" | "recommended" {
	return adapter.hardwareTestDate === null ? "recommended" : "tested";
}
