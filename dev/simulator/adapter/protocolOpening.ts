import { PROTOCOLS, type Protocol } from "../protocols";
import type { ProtocolNumber } from "../scenarios/scenario";
import type { AdapterContext } from "./adapterSettings";
import type { CommandResult } from "./commandResult";

/** What the adapter prints while it connects to the bus. `protocol` is null if it could not. */
interface ProtocolOpening extends CommandResult {
	protocol: Protocol | null;
	waitMs: number;
}

const SEARCH_MS = 1500;
const K_LINE_INITIALIZATION_MS = 2500;
const FAILURE_LINES = { can: "CAN ERROR", kLine: "BUS INIT: ...ERROR", j1850: "NO DATA" };

function getInitializationMs({ family }: Protocol): number {
	return family === "kLine" ? K_LINE_INITIALIZATION_MS : 0;
}

function searchProtocols({ settings, bus }: AdapterContext): ProtocolOpening {
	const progressLine = "SEARCHING...";
	const number = bus.getActiveProtocol();
	if (number === null) return { protocol: null, progressLine, lines: ["UNABLE TO CONNECT"], waitMs: SEARCH_MS };
	settings.protocol = { number, isAutomatic: true };
	settings.isProtocolOpen = true;
	if (settings.isMemoryOn) settings.storedProtocol = settings.protocol;
	const protocol = PROTOCOLS[number];
	return { protocol, progressLine, lines: [], waitMs: SEARCH_MS + getInitializationMs(protocol) };
}

function isCompatible(protocol: Protocol, vehicleProtocol: ProtocolNumber | null): boolean {
	return vehicleProtocol !== null && PROTOCOLS[vehicleProtocol].bus === protocol.bus;
}

function initializeBus(protocol: Protocol, { settings, bus }: AdapterContext): ProtocolOpening {
	const waitMs = getInitializationMs(protocol);
	if (!isCompatible(protocol, bus.getActiveProtocol())) {
		return { protocol: null, lines: [FAILURE_LINES[protocol.family]], waitMs: waitMs + settings.timeoutMs };
	}
	settings.isProtocolOpen = true;
	return { protocol, lines: protocol.family === "kLine" ? ["BUS INIT: ...OK"] : [], waitMs };
}

export function openProtocol(context: AdapterContext): ProtocolOpening {
	const { number, isAutomatic } = context.settings.protocol;
	if (number === null) return searchProtocols(context);
	const protocol = PROTOCOLS[number];
	const vehicleProtocol = context.bus.getActiveProtocol();
	if (context.settings.isProtocolOpen) {
		// An open protocol stays open when the ignition goes off, so that requests end in NO DATA.
		const isUsable = vehicleProtocol === null || isCompatible(protocol, vehicleProtocol);
		return isUsable ? { protocol, lines: [], waitMs: 0 } : initializeBus(protocol, context);
	}
	return isAutomatic && number !== vehicleProtocol ? searchProtocols(context) : initializeBus(protocol, context);
}
