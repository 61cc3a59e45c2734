export function formatHex(value: number, digitCount: number): string {
	return value.toString(16).toUpperCase().padStart(digitCount, "0");
}

export function formatHexBytes(bytes: number[]): string {
	return bytes.map((byte) => formatHex(byte, 2)).join("");
}

export function parseHex(text: string): number {
	return Number.parseInt(text, 16);
}

/** Parses pairs of hexadecimal digits, with or without spaces between the pairs. */
export function parseHexBytes(text: string): number[] {
	return (text.match(/[0-9A-F]{2}/gi) ?? []).map(parseHex);
}

export function encodeAscii(text: string): number[] {
	return [...text].map((character) => character.charCodeAt(0));
}

/** Encodes `value` big-endian, rounded and clamped to the range of `byteCount` bytes. */
export function encodeUnsigned(value: number, byteCount: number): number[] {
	const clampedValue = Math.min(Math.max(Math.round(value), 0), 256 ** byteCount - 1);
	return parseHexBytes(formatHex(clampedValue, byteCount * 2));
}

export function padBytes(bytes: number[], length: number, paddingByte = 0): number[] {
	return Array.from({ length }, (_, index) => bytes[index] ?? paddingByte);
}

export function splitIntoChunks<Item>(items: Item[], chunkLength: number): Item[][] {
	return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
		items.slice(index * chunkLength, (index + 1) * chunkLength),
	);
}
