import type { Protocol } from "@/domain/adapter/adapter";
import { formatHexBytes } from "../frames/bytes";
import { isCanProtocol } from "../frames/protocolFamily";
import { applySetting } from "./atCommands";
import type { ElmConnection } from "./elmConnection";
import { applyTiming } from "./responseTiming";

const STANDARD_ID_LENGTH = 3;
const TIMEOUT_UNIT_MS = 4;
const MAX_TIMEOUT_UNITS = 0xff;

export type ResponseFilter =
	/** One module. Flow control is set up, so that the response can span several frames. */
	| { kind: "exact"; responseId: string }
	/** Every ID whose `mask` bits equal those of `filter`. For single-frame responses from an unknown ID. */
	| { kind: "range"; filter: string; mask: string };

/** CAN IDs are whole and in upper case: "713" or "18DA28F1". */
export interface ModuleTarget {
	requestId: string;
	responseFilter: ResponseFilter;
	/** How long the adapter listens after the request and after each frame, up to about 1,020 ms. */
	responseWaitMs: number;
}

/** Returns the CAN protocol that has the bit rate of `obdProtocol` and the ID width of `requestId`. */
export function getModuleProtocol(obdProtocol: Protocol, requestId: string): Protocol {
	if (!isCanProtocol(obdProtocol)) throw new Error(`Module requests need CAN, but protocol=${obdProtocol}`);
	const isHighSpeed = obdProtocol === "6" || obdProtocol === "7";
	if (requestId.length === STANDARD_ID_LENGTH) return isHighSpeed ? "6" : "8";
	return isHighSpeed ? "7" : "9";
}

/** Sends the settings that differ from the current ones. Returns false if the adapter rejected an essential one. */
export async function applyModuleTarget(
	connection: ElmConnection,
	protocol: Protocol,
	{ requestId, responseFilter, responseWaitMs }: ModuleTarget,
): Promise<boolean> {
	connection.state.hasModuleSettings = true;
	connection.state.header = { kind: "unknown" };
	const isAddressed =
		(await applySetting(connection, "ATTP", protocol)) &&
		// `ATSH` takes the last three bytes of a 29-bit ID.
		(await applySetting(connection, "ATSH", requestId.slice(-6))) &&
		(await applyResponseFilter(connection, responseFilter));
	if (!isAddressed) return false;

	if (responseFilter.kind === "exact") await applyFlowControl(connection, requestId);
	const timeoutUnits = Math.min(Math.ceil(responseWaitMs / TIMEOUT_UNIT_MS), MAX_TIMEOUT_UNITS);
	await applyTiming(connection, { adaptiveMode: "0", timeoutUnits: formatHexBytes([timeoutUnits]) });
	connection.state.header = { kind: "module", requestId };
	return true;
}

/** `ATCRA` overwrites the registers of `ATCF` and `ATCM`, and they overwrite its value. */
async function applyResponseFilter(connection: ElmConnection, filter: ResponseFilter): Promise<boolean> {
	if (filter.kind === "range") return applyFilterAndMask(connection, filter.filter, filter.mask);
	if (await applySetting(connection, "ATCRA", filter.responseId)) {
		connection.state.settings.delete("ATCF");
		connection.state.settings.delete("ATCM");
		return true;
	}
	const exactMask = filter.responseId.length === STANDARD_ID_LENGTH ? "7FF" : "1FFFFFFF";
	return applyFilterAndMask(connection, filter.responseId, exactMask);
}

async function applyFilterAndMask(connection: ElmConnection, filter: string, mask: string): Promise<boolean> {
	connection.state.settings.delete("ATCRA");
	return (await applySetting(connection, "ATCF", filter)) && (await applySetting(connection, "ATCM", mask));
}

/** An adapter that rejects this still reads single frames. A longer response then arrives as incomplete. */
async function applyFlowControl(connection: ElmConnection, requestId: string): Promise<void> {
	const isFrameSet =
		(await applySetting(connection, "ATFCSH", requestId)) && (await applySetting(connection, "ATFCSD", "300000"));
	if (isFrameSet) await applySetting(connection, "ATFCSM", "1");
}
