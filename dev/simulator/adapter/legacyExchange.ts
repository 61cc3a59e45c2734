import { formatHex, parseHexBytes } from "../bytes";
import type { Protocol } from "../protocols";
import type { BusMessage } from "../vehicle/vehicleBus";
import type { AdapterContext, AdapterSettings } from "./adapterSettings";
import { formatLine } from "./commandResult";
import type { Exchange } from "./responseWindow";

const J1850_CRC_POLYNOMIAL = 0x1d;
const KWP_LENGTH_BITS = 0x3f0000;
const HEADER_AND_CHECKSUM_LENGTH = 4;
const K_LINE_BYTE_MS = 0.96;
const K_LINE_REQUEST_GAP_MS = 59;

function isKwp({ bus }: Protocol): boolean {
	return bus === "kwpSlowInit" || bus === "kwpFastInit";
}

function computeJ1850Crc(bytes: number[]): number {
	let crc = 0xff;
	for (const byte of bytes) {
		crc ^= byte;
		for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
			crc = ((crc << 1) ^ (crc & 0x80 ? J1850_CRC_POLYNOMIAL : 0)) & 0xff;
		}
	}
	return crc ^ 0xff;
}

function computeAdditiveChecksum(bytes: number[]): number {
	return bytes.reduce((sum, byte) => sum + byte, 0) & 0xff;
}

function buildFrame({ responseHeader, payload }: BusMessage, protocol: Protocol): number[] {
	const [formatByte = 0, ...addresses] = parseHexBytes(responseHeader);
	// A KWP format byte also holds the payload length.
	const bytes = [isKwp(protocol) ? formatByte | payload.length : formatByte, ...addresses, ...payload];
	return [...bytes, protocol.family === "j1850" ? computeJ1850Crc(bytes) : computeAdditiveChecksum(bytes)];
}

function getRequestHeader(protocol: Protocol, { header }: AdapterSettings): string {
	if (header === null) return protocol.functionalHeader;
	return formatHex(isKwp(protocol) ? header & ~KWP_LENGTH_BITS : header, 6);
}

function getKLineTimeMs(payloads: number[][]): number {
	const byteCount = payloads.reduce((count, payload) => count + payload.length + HEADER_AND_CHECKSUM_LENGTH, 0);
	return K_LINE_REQUEST_GAP_MS + byteCount * K_LINE_BYTE_MS;
}

/** Exchanges frames on J1850 or K-line, where each message is one frame. */
export function exchangeLegacyFrames(requestBytes: number[], protocol: Protocol, context: AdapterContext): Exchange {
	const { settings, bus } = context;
	const messages = bus.sendRequest(getRequestHeader(protocol, settings), requestBytes);
	const frames = messages.map((message) => ({
		message,
		lines: [formatLine([], settings.hasHeaders ? buildFrame(message, protocol) : message.payload, settings)],
	}));
	const payloads = [requestBytes, ...messages.map((message) => message.payload)];
	return { frames, busTimeMs: protocol.family === "kLine" ? getKLineTimeMs(payloads) : 0 };
}
