import { padBytes, splitIntoChunks } from "../bytes";

export interface IsoTpFrame {
	type: "single" | "first" | "consecutive";
	/** Protocol control information: the type with the length or the sequence number. */
	pci: number[];
	data: number[];
	padding: number[];
}

export const CAN_FRAME_LENGTH = 8;
export const SINGLE_FRAME_CAPACITY = 7;
export const SEQUENCE_NUMBER_COUNT = 16;
const FIRST_FRAME_CAPACITY = 6;
const CONSECUTIVE_FRAME_CAPACITY = 7;
const FIRST_FRAME_PCI = 0x10;
const CONSECUTIVE_FRAME_PCI = 0x20;
/** Not zero, so that a client which ignores the declared length decodes a visibly wrong value. */
const PADDING_BYTE = 0xaa;

function buildFrame(type: IsoTpFrame["type"], pci: number[], data: number[]): IsoTpFrame {
	return { type, pci, data, padding: padBytes([], CAN_FRAME_LENGTH - pci.length - data.length, PADDING_BYTE) };
}

export function segmentPayload(payload: number[]): IsoTpFrame[] {
	const { length } = payload;
	if (length <= SINGLE_FRAME_CAPACITY) return [buildFrame("single", [length], payload)];
	return [
		buildFrame("first", [FIRST_FRAME_PCI | (length >> 8), length & 0xff], payload.slice(0, FIRST_FRAME_CAPACITY)),
		...splitIntoChunks(payload.slice(FIRST_FRAME_CAPACITY), CONSECUTIVE_FRAME_CAPACITY).map((data, index) =>
			buildFrame("consecutive", [CONSECUTIVE_FRAME_PCI | ((index + 1) % SEQUENCE_NUMBER_COUNT)], data),
		),
	];
}

/** Returns the payload that an ECU reads from a zero-padded raw frame, or null if it is not a single frame. */
export function readSingleFrame([length = 0, ...data]: number[]): number[] | null {
	return length >= 1 && length <= SINGLE_FRAME_CAPACITY ? padBytes(data, length) : null;
}
