import { type Bytes, formatHexBytes, parseHexBytes, readUnsigned } from "./bytes";
import type { ParsedMessage } from "./ecuMessage";

const LINE_PATTERN = /^[0-9A-F]{6,}$/;
const HEADER_LENGTH = 3;
const SOURCE_ADDRESS_OFFSET = 2;
const KWP_ADDRESSED_FORMAT = 0x80;
const KWP_LENGTH_MASK = 0x3f;
const J1850_CRC_POLYNOMIAL = 0x1d;

/** Parses one K-line or J1850 line. Returns null when it is not a frame or its checksum is wrong. */
export function parseLegacyFrame(line: string, lineIndex: number, family: "kLine" | "j1850"): ParsedMessage | null {
	if (!LINE_PATTERN.test(line)) return null;
	const frame = parseHexBytes(line);
	const source = { address: formatHexBytes([readUnsigned(frame, SOURCE_ADDRESS_OFFSET)]), lineIndexes: [lineIndex] };
	const kwpHeader = family === "kLine" ? parseKwpHeader(frame) : null;
	const bytes = frame.slice(kwpHeader?.headerLength ?? HEADER_LENGTH, -1);
	if (bytes.length < Math.max(1, kwpHeader?.dataLength ?? 0)) return { ...source, bytes, isComplete: false };

	const computeChecksum = family === "kLine" ? computeSum : computeJ1850Crc;
	// A lost digit shifts every later byte, and the checksum then matches by chance once in 256 lines.
	if (line.length % 2 !== 0 || computeChecksum(frame.slice(0, -1)) !== frame.at(-1)) return null;
	return { ...source, bytes, isComplete: true };
}

/** ISO 14230 puts the data length in the format byte or, when that holds 0, in a fourth header byte. */
function parseKwpHeader(frame: Bytes): { headerLength: number; dataLength: number } | null {
	const formatByte = readUnsigned(frame, 0);
	if ((formatByte & KWP_ADDRESSED_FORMAT) === 0) return null;
	const dataLength = formatByte & KWP_LENGTH_MASK;
	if (dataLength > 0) return { headerLength: HEADER_LENGTH, dataLength };
	return { headerLength: HEADER_LENGTH + 1, dataLength: readUnsigned(frame, HEADER_LENGTH) };
}

function computeSum(bytes: Bytes): number {
	return bytes.reduce((sum, byte) => sum + byte, 0) & 0xff;
}

function computeJ1850Crc(bytes: Bytes): number {
	let crc = 0xff;
	for (const byte of bytes) {
		crc ^= byte;
		for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
			crc = (crc & 0x80 ? (crc << 1) ^ J1850_CRC_POLYNOMIAL : crc << 1) & 0xff;
		}
	}
	return crc ^ 0xff;
}
