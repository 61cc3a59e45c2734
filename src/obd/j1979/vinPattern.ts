import type { Bytes } from "../frames/bytes";
import type { EcuMessage } from "../frames/ecuMessage";

/** Captures characters 1-8 and 10. ECUs pad either end with 00, FF or spaces, and may put an item count first. */
const PADDED_VIN = /^[^A-Z0-9]*([A-Z0-9]{8})[A-Z0-9]([A-Z0-9])[A-Z0-9]{7}[^A-Z0-9]*$/i;
const UNPROGRAMMED_PATTERN = /^(.)\1+$/;
const VIN_LENGTH = 17;
const SEQUENCE_NUMBERS = [1, 2, 3, 4, 5];
const LEGACY_MESSAGE_LENGTH = 7;

/** Returns the pattern of the first whole VIN in the responses to `0902`. The rest of the VIN is dropped here. */
export function decodeVinPattern(messages: EcuMessage[]): string | null {
	for (const vinBytes of listVinBytes(messages)) {
		const match = PADDED_VIN.exec(String.fromCharCode(...vinBytes));
		const pattern = match?.slice(1).join("").toUpperCase();
		if (pattern && !UNPROGRAMMED_PATTERN.test(pattern)) return pattern;
	}
	return null;
}

/** Tells a VIN that was cut short from one that the ECU left blank. */
export function isVinTruncated(messages: EcuMessage[]): boolean {
	return listVinBytes(messages).every((vinBytes) => vinBytes.length < VIN_LENGTH);
}

function listVinBytes(messages: EcuMessage[]): Bytes[] {
	return [...new Set(messages.map(({ address }) => address))].map((address) =>
		joinVinBytes(messages.filter((message) => message.address === address).map(({ bytes }) => bytes)),
	);
}

/** CAN carries the VIN in one message. K-line and J1850 use five, each with a sequence number and four bytes. */
function joinVinBytes(payloads: Bytes[]): Bytes {
	const wholeMessage = payloads.find((bytes) => bytes.length > LEGACY_MESSAGE_LENGTH);
	if (wholeMessage) return wholeMessage.slice(2);
	return SEQUENCE_NUMBERS.flatMap((number) => payloads.find((bytes) => bytes[2] === number)?.slice(3) ?? []);
}
