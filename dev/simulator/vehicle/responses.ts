import { encodeUnsigned, parseHex } from "../bytes";

const POSITIVE_RESPONSE_OFFSET = 0x40;
const NEGATIVE_RESPONSE = 0x7f;
const BITMAP_ID_COUNT = 0x20;

/** Negative response codes of ISO 14229. */
export const NRC = {
	serviceNotSupported: 0x11,
	subfunctionNotSupported: 0x12,
	incorrectLength: 0x13,
	busy: 0x21,
	conditionsNotCorrect: 0x22,
	requestOutOfRange: 0x31,
	securityAccessDenied: 0x33,
	responsePending: 0x78,
};

export function buildPositiveResponse(service: number, data: number[]): number[] {
	return [service + POSITIVE_RESPONSE_OFFSET, ...data];
}

export function buildNegativeResponse(service: number, responseCode: number): number[] {
	return [NEGATIVE_RESPONSE, service, responseCode];
}

export function isResponsePending(payload: number[]): boolean {
	return payload[0] === NEGATIVE_RESPONSE && payload[2] === NRC.responsePending;
}

/** Encodes a code such as "P0301" in two bytes. */
export function encodeTroubleCode(code: string): number[] {
	return encodeUnsigned(("PCBU".indexOf(code.charAt(0)) << 14) | parseHex(code.slice(1)), 2);
}

export function isBitmapId(id: number): boolean {
	return id % BITMAP_ID_COUNT === 0;
}

/** Encodes which of the 32 IDs after `baseId` are supported, or returns null if no later ID is. */
export function encodeSupportBitmap(baseId: number, supportedIds: number[]): number[] | null {
	const offsets = supportedIds.filter((id) => id > baseId).map((id) => id - baseId);
	if (offsets.length === 0) return null;
	// An ID beyond this range sets the last bit, which announces the next bitmap.
	const bitmap = offsets.reduce((bits, offset) => bits | (1 << Math.max(BITMAP_ID_COUNT - offset, 0)), 0);
	return encodeUnsigned(bitmap >>> 0, 4);
}
