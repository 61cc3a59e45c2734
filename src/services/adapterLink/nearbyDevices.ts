import type { NearbyDevice } from "./adapterLink";
import type { Advertisement } from "./bleClient";
import { isKnownService } from "./gattLayouts";

const ADAPTER_NAME_PATTERN = /obd|elm ?327|v-?link|vgate|\bicar|veepeak|lelink|carista|unicarscan|konnwei|viecar/i;

/** Advertisements and scan responses carry different fields, so each one adds to what `previous` holds. */
export function mergeAdvertisement(previous: NearbyDevice | undefined, advertisement: Advertisement): NearbyDevice {
	// `localName` is what the device advertises now; the operating system caches `name`.
	const name = advertisement.localName?.trim() || previous?.name || advertisement.name?.trim() || null;
	const hasKnownService = advertisement.serviceUUIDs?.some(isKnownService) ?? false;
	return {
		bleId: advertisement.id,
		name,
		rssi: getValidRssi(advertisement) ?? previous?.rssi ?? null,
		isLikelyAdapter: previous?.isLikelyAdapter || hasKnownService || ADAPTER_NAME_PATTERN.test(name ?? ""),
	};
}

/** Both platforms report 127 when the signal strength is not available. */
function getValidRssi({ rssi }: Advertisement): number | null {
	return rssi !== null && rssi < 0 ? rssi : null;
}

/** Sorts by rank and otherwise keeps the discovery order. RSSI is ignored: it would move rows under a finger. */
export function sortDevices(devices: Iterable<NearbyDevice>): NearbyDevice[] {
	return [...devices].sort((first, second) => getSortRank(first) - getSortRank(second));
}

function getSortRank(device: NearbyDevice): number {
	if (device.isLikelyAdapter) return 0;
	return device.name === null ? 2 : 1;
}
