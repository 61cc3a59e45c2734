import type { Protocol } from "@/domain/adapter/adapter";
import { parseHexBytes, readUnsigned } from "../frames/bytes";
import type { EcuMessage, ParsedMessage } from "../frames/ecuMessage";
import { parseMessages } from "../frames/messageParser";
import { CLEAR_CODES_REQUEST, VIN_REQUEST } from "./obdRequests";
import { classifyMessage, type MessageKind } from "./responseMatching";
import { type AdapterError, findAdapterError, findBanner, isEchoLine, splitLines } from "./responseText";
import { maskPossibleVin } from "./vinMask";

const PROGRESS_PREFIX = /^(SEARCHING|BUS ?INIT:?)?[ .]*(OK)?/i;
const HEX_DIGIT = /[0-9A-F]/i;
const BANNER_COMMANDS = ["ATZ", "ATWS", "ATD", "ATI"];

export type ResponseError =
	AdapterError | "notSent" | "timeout" | "emptyResponse" | "incompleteResponse" | "negativeResponse";

export interface NegativeResponse {
	address: string;
	code: number;
}

export interface ElmResponse {
	/** Complete positive responses to the request, by ascending address. They are valid even when `error` is set. */
	messages: EcuMessage[];
	/** Final refusals. Response pending (code 78) is not one. */
	negativeResponses: NegativeResponse[];
	/** ECUs that sent a truncated message, or only response pending. */
	incompleteAddresses: string[];
	/** An ECU sent response pending and no final response. */
	isPending: boolean;
	/** "negativeResponse" means that no ECU accepted the request or, for a clear, that any ECU refused it. */
	error: ResponseError | null;
	/** The adapter's output, one line per frame, with everything that could be part of a VIN masked. */
	text: string;
}

type ClassifiedMessage = ParsedMessage & { kind: MessageKind };

/** Parses the response to `command`. `protocol` is null for an AT command and during the protocol search. */
export function parseElmResponse(command: string, receivedText: string, protocol: Protocol | null): ElmResponse {
	const lines = splitLines(receivedText).filter((line) => !isEchoLine(line, command));
	const dataLines = lines.map((line) => line.replace(PROGRESS_PREFIX, ""));
	const { messages, otherLines } = protocol ? parseMessages(dataLines, protocol) : { messages: [], otherLines: [] };
	const request = parseHexBytes(command);
	const related = messages
		.map((message) => ({ ...message, kind: classifyMessage(message, request) }))
		.filter(({ kind }) => kind !== "unrelated")
		.sort((first, second) => Number.parseInt(first.address, 16) - Number.parseInt(second.address, 16));

	const content = groupMessages(related);
	const textError = findTextError(command, lines);
	const isBlank = (protocol ? dataLines : lines).every((line) => line === "");
	const hasDamagedLine = otherLines.some((line) => HEX_DIGIT.test(line) && !findAdapterError([line]));
	const text = maskPossibleVin(lines, getSafeLineIndexes(command, related)).join("\n");

	if (textError && textError !== "noData") return { ...content, text, error: textError };
	if (isBlank) return { ...content, text, error: "emptyResponse" };
	if (hasDamagedLine) return { ...content, text, error: "dataError" };
	if (related.length > 0) return { ...content, text, error: findMessageError(command, content) };
	// Frames that all answer some other request are not the same as silence.
	return { ...content, text, error: textError ?? (protocol ? "dataError" : null) };
}

type ResponseContent = Omit<ElmResponse, "error" | "text">;

function groupMessages(related: ClassifiedMessage[]): ResponseContent {
	const selectKinds = (...kinds: MessageKind[]): ClassifiedMessage[] =>
		related.filter(({ kind }) => kinds.includes(kind));
	const finishedAddresses = selectKinds("positive", "negative").map(({ address }) => address);
	const pending = selectKinds("pending").filter(({ address }) => !finishedAddresses.includes(address));
	return {
		messages: selectKinds("positive").map(({ address, bytes }) => ({ address, bytes })),
		negativeResponses: selectKinds("negative").map(({ address, bytes }) => ({ address, code: readUnsigned(bytes, 2) })),
		incompleteAddresses: [...new Set([...selectKinds("incomplete"), ...pending].map(({ address }) => address))],
		isPending: pending.length > 0,
	};
}

function findTextError(command: string, lines: string[]): AdapterError | null {
	const hasRestarted = !BANNER_COMMANDS.includes(command) && findBanner(lines) !== null;
	const error = findAdapterError(lines);
	return hasRestarted && error !== "internalError" ? "lowVoltageReset" : error;
}

function findMessageError(command: string, content: ResponseContent): ResponseError | null {
	if (content.incompleteAddresses.length > 0) return "incompleteResponse";
	if (content.negativeResponses.length === 0) return null;
	return content.messages.length === 0 || command === CLEAR_CODES_REQUEST ? "negativeResponse" : null;
}

/** Returns the lines whose service byte proves that they are not part of a VIN. */
function getSafeLineIndexes(command: string, related: ClassifiedMessage[]): number[] {
	return related
		.filter(({ bytes }) => bytes.length > 0)
		.filter(({ kind }) => command !== VIN_REQUEST || kind === "negative" || kind === "pending")
		.flatMap(({ lineIndexes }) => lineIndexes);
}
