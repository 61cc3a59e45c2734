import { isResponsePending } from "../vehicle/responses";
import type { BusMessage } from "../vehicle/vehicleBus";
import type { AdapterContext, AdapterSettings } from "./adapterSettings";
import type { CommandResult } from "./commandResult";

/** One frame from the bus, as the adapter would print it. */
export interface ReceivedFrame {
	message: BusMessage;
	lines: string[];
}

export interface Exchange {
	frames: ReceivedFrame[];
	/** The time that the request and its responses occupy the bus. */
	busTimeMs: number;
}

const ECU_RESPONSE_MS = 10;
const RESPONSE_PENDING_TIMEOUT_MS = 5000;
/** Indexed by the `ATAT` mode, and capped by the `ATST` timeout. */
const ADAPTIVE_WAITS_MS = [Number.POSITIVE_INFINITY, 40, 25];

function getAdaptiveWaitMs({ adaptiveTimingMode, timeoutMs }: AdapterSettings): number {
	return Math.min(ADAPTIVE_WAITS_MS[adaptiveTimingMode] ?? timeoutMs, timeoutMs);
}

/** Listens until the timeout expires or `responseCount` frames have arrived. Later frames are lost. */
export function collectResponses(exchange: Exchange, responseCount: number, context: AdapterContext): CommandResult {
	const { settings, defects } = context;
	const lines: string[] = [];
	let remainingCount = responseCount;
	let lastArrivalMs = 0;
	let trailingWaitMs = settings.timeoutMs;
	for (const frame of exchange.frames) {
		const arrivalMs = ECU_RESPONSE_MS + frame.message.extraDelayMs;
		if (remainingCount === 0 || arrivalMs - lastArrivalMs > trailingWaitMs) break;
		lines.push(...frame.lines);
		lastArrivalMs = arrivalMs;
		if (isResponsePending(frame.message.payload) && !defects.hasNoResponsePendingWait) {
			trailingWaitMs = RESPONSE_PENDING_TIMEOUT_MS;
		} else {
			remainingCount -= 1;
			trailingWaitMs = remainingCount === 0 ? 0 : getAdaptiveWaitMs(settings);
		}
	}
	return {
		lines: lines.length > 0 ? lines : ["NO DATA"],
		waitMs: exchange.busTimeMs + Math.max(lastArrivalMs, ECU_RESPONSE_MS),
		trailingWaitMs,
	};
}
