import type { ChipOutput } from "../adapter/elm327";
import { splitIntoChunks } from "../bytes";
import type { Transmission } from "./outputQueue";

export const LATENCY_PROFILES = ["none", "ble30", "ble15", "wifi"] as const;
export type LatencyProfile = (typeof LATENCY_PROFILES)[number];

const WIFI_ROUND_TRIP_MS = 10;
const BLE_INTERVALS_MS = { ble30: 30, ble15: 15 };
const BLE_BYTES_PER_INTERVAL = 80;
const BLE_NOTIFICATION_LENGTH = 20;

/** Returns the time from the phone's write until it has received `text`. */
function getArrivalMs({ text, elapsedMs }: ChipOutput, profile: LatencyProfile): number {
	if (profile === "none") return 0;
	if (profile === "wifi") return WIFI_ROUND_TRIP_MS + elapsedMs;
	const intervalMs = BLE_INTERVALS_MS[profile];
	const intervalCount = Math.ceil(Math.max(elapsedMs / intervalMs, text.length / BLE_BYTES_PER_INTERVAL));
	// The write itself waits for one connection interval.
	return intervalMs * (1 + intervalCount);
}

export function scheduleOutputs(outputs: ChipOutput[], profile: LatencyProfile): Transmission[] {
	let previousArrivalMs = 0;
	return outputs.map((output) => {
		const delayMs = getArrivalMs(output, profile) - previousArrivalMs;
		previousArrivalMs += delayMs;
		return { text: output.text, delayMs, isAbortable: true };
	});
}

export function splitIntoPackets(text: string, profile: LatencyProfile): string[] {
	if (!(profile in BLE_INTERVALS_MS)) return [text];
	return splitIntoChunks([...text], BLE_NOTIFICATION_LENGTH).map((characters) => characters.join(""));
}
