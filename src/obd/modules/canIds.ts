import type { ModuleAddress } from "@/domain/modules/moduleScan";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { isCommandAllowed } from "../elm327/allowlist";
import type { ModuleTarget } from "../elm327/moduleTarget";
import { formatHexBytes } from "../frames/bytes";

const STANDARD_RESPONSE_OFFSET = 8;
const EXTENDED_RESPONSE_RANGE = { filter: "18DAF100", mask: "1FFFFF00" };
const HEX_BYTES = Array.from({ length: 0x100 }, (_, byte) => formatHexBytes([byte]));

/** A module must start its response within 50 ms. */
const SEARCH_WAIT_MS = 72;
const MODULE_WAIT_MS = 100;

/** The diagnostic ranges, before any exclusion. */
export const STANDARD_REQUEST_IDS = HEX_BYTES.map((byte) => `7${byte}`);
export const EXTENDED_REQUEST_IDS = HEX_BYTES.map((byte) => `18DA${byte}F1`);

export function isExtendedId(canId: string): boolean {
	return canId.length > 3;
}

/** Returns the response ID by the OBD convention, which many modules do not follow. */
export function getDefaultResponseId(requestId: string): string {
	if (isExtendedId(requestId)) return `18DAF1${requestId.slice(4, 6)}`;
	return (Number.parseInt(requestId, 16) + STANDARD_RESPONSE_OFFSET).toString(16).toUpperCase();
}

/** The engine ECU is the only one that the allowlist lets a physical service 01 request reach. */
export function findEngineRequestId({ ecus }: VehicleProfile): string | undefined {
	return [...STANDARD_REQUEST_IDS, ...EXTENDED_REQUEST_IDS]
		.filter((requestId) => ecus.some(({ address }) => address === getDefaultResponseId(requestId)))
		.find((requestId) => isCommandAllowed("0100", { kind: "module", requestId }));
}

/** Addresses a module whose response ID is known. */
export function buildModuleTarget(
	{ requestId, responseId }: ModuleAddress,
	responseWaitMs = MODULE_WAIT_MS,
): ModuleTarget {
	return { requestId, responseFilter: { kind: "exact", responseId }, responseWaitMs };
}

/** Listens to every 29-bit response ID, or to every 11-bit ID that has `responseIdBits` set. */
export function buildSearchTarget(requestId: string, responseIdBits: string): ModuleTarget {
	const range = isExtendedId(requestId) ? EXTENDED_RESPONSE_RANGE : { filter: responseIdBits, mask: responseIdBits };
	return { requestId, responseFilter: { kind: "range", ...range }, responseWaitMs: SEARCH_WAIT_MS };
}
