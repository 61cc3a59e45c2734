import type { Protocol } from "@/domain/adapter/adapter";
import type { ParsedMessage } from "./ecuMessage";
import { assembleCanMessages, parseCanFrame } from "./isoTp";
import { parseLegacyFrame } from "./legacyFrame";
import { FAMILY_BY_PROTOCOL } from "./protocolFamily";

export interface ParsedLines {
	messages: ParsedMessage[];
	/** The lines that are not frames: status text, or damaged data. */
	otherLines: string[];
}

/** Turns lines that the adapter printed with headers on into per-ECU messages. Case and spaces are ignored. */
export function parseMessages(lines: string[], protocol: Protocol): ParsedLines {
	const family = FAMILY_BY_PROTOCOL[protocol];
	const compactLines = lines.map((line) => line.replaceAll(" ", "").toUpperCase());
	if (family === "can11" || family === "can29") {
		const frames = compactLines.map((line, index) => parseCanFrame(line, index, family));
		return {
			messages: assembleCanMessages(frames.filter((frame) => frame !== null)),
			otherLines: lines.filter((_, index) => frames[index] === null),
		};
	}
	const messages = compactLines.map((line, index) => parseLegacyFrame(line, index, family));
	return {
		messages: messages.filter((message) => message !== null),
		otherLines: lines.filter((_, index) => messages[index] === null),
	};
}
