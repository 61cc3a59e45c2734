export type Bytes = readonly number[];

/** Parses pairs of hexadecimal digits. A final unpaired digit is ignored. */
export function parseHexBytes(hex: string): number[] {
	return (hex.match(/../g) ?? []).map((pair) => Number.parseInt(pair, 16));
}

export function formatHexBytes(bytes: Bytes): string {
	return bytes.map((byte) => byte.toString(16).toUpperCase().padStart(2, "0")).join("");
}

/** Reads a big-endian unsigned integer. */
export function readUnsigned(bytes: Bytes, offset: number, byteCount = 1): number {
	return bytes.slice(offset, offset + byteCount).reduce((value, byte) => value * 256 + byte, 0);
}

/** Reads a big-endian two's complement 16-bit integer. */
export function readSigned16(bytes: Bytes, offset: number): number {
	const value = readUnsigned(bytes, offset, 2);
	return value < 0x8000 ? value : value - 0x10000;
}

/** Bit 0 is the least significant. */
export function isBitSet(byte: number, bitIndex: number): boolean {
	return (byte & (1 << bitIndex)) !== 0;
}
