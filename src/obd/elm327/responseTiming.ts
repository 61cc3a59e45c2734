import { applySetting, assumeSetting } from "./atCommands";
import type { ElmConnection } from "./elmConnection";

/** The arguments of `ATAT` and of `ATST`, whose unit is 4 ms. */
export interface ResponseTiming {
	adaptiveMode: "0" | "1" | "2";
	timeoutUnits: string;
}

/** How long the adapter listens for further ECUs before it prints the prompt. */
export const RESPONSE_TIMINGS = {
	/** Can miss a slow ECU, so the caller must know which ECUs to expect. */
	shortest: { adaptiveMode: "2", timeoutUnits: "32" },
	/** The adapter's default. */
	adaptive: { adaptiveMode: "1", timeoutUnits: "32" },
	/** About 200 ms. */
	full: { adaptiveMode: "0", timeoutUnits: "32" },
	/** About 1 s. */
	longest: { adaptiveMode: "0", timeoutUnits: "FF" },
} satisfies Record<string, ResponseTiming>;

export type ResponseWait = keyof typeof RESPONSE_TIMINGS;

/** Timing is optional: an adapter that rejects it still works at its default. */
export async function applyTiming(connection: ElmConnection, timing: ResponseTiming): Promise<void> {
	await applySetting(connection, "ATAT", timing.adaptiveMode);
	await applySetting(connection, "ATST", timing.timeoutUnits);
}

export function assumeDefaultTiming(connection: ElmConnection): void {
	assumeSetting(connection, "ATAT", RESPONSE_TIMINGS.adaptive.adaptiveMode);
	assumeSetting(connection, "ATST", RESPONSE_TIMINGS.adaptive.timeoutUnits);
}
