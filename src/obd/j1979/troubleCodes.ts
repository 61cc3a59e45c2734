import type { Protocol } from "@/domain/adapter/adapter";
import { type Bytes, formatHexBytes, readUnsigned } from "../frames/bytes";
import { isCanProtocol } from "../frames/protocolFamily";

const SYSTEM_LETTERS = "PCBU";
const CODE_LENGTH = 2;

/** Decodes the first two bytes as an SAE code. Returns null for 0000, which is padding. */
export function decodeTroubleCode(bytes: Bytes): string | null {
	const [highByte = 0, lowByte = 0] = bytes;
	if (highByte === 0 && lowByte === 0) return null;
	return SYSTEM_LETTERS.charAt(highByte >> 6) + formatHexBytes([highByte & 0x3f, lowByte]);
}

/** Decodes one message of service 03, 07 or 0A. Returns null when its length contradicts its content. */
export function decodeCodeMessage(bytes: Bytes, protocol: Protocol): string[] | null {
	// Some K-line ECUs use the CAN format, which makes the length even.
	const hasCountByte = isCanProtocol(protocol) || bytes.length % CODE_LENGTH === 0;
	const codeBytes = bytes.slice(hasCountByte ? 2 : 1);
	const pairCount = Math.floor(codeBytes.length / CODE_LENGTH);
	const codes = Array.from({ length: pairCount }, (_, index) =>
		decodeTroubleCode(codeBytes.slice(index * CODE_LENGTH)),
	).filter((code) => code !== null);

	const hasHalfCode = readUnsigned(codeBytes, pairCount * CODE_LENGTH) !== 0;
	if (hasHalfCode) return null;
	if (!hasCountByte) return codes;
	const declaredCount = bytes[1];
	return declaredCount !== undefined && codes.length <= declaredCount && declaredCount <= pairCount ? codes : null;
}
