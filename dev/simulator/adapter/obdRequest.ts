import { parseHex, parseHexBytes } from "../bytes";
import type { AdapterContext } from "./adapterSettings";
import { exchangeCanFrames } from "./canExchange";
import { type CommandResult, UNKNOWN_COMMAND_RESULT } from "./commandResult";
import { CAN_FRAME_LENGTH, SINGLE_FRAME_CAPACITY } from "./isoTp";
import { exchangeLegacyFrames } from "./legacyExchange";
import { openProtocol } from "./protocolOpening";
import { collectResponses } from "./responseWindow";

interface ObdRequest {
	bytes: number[];
	/** Infinity without a response-count digit. */
	responseCount: number;
}

const REQUEST_PATTERN = /^((?:[\dA-F]{2})+)([\dA-F])?$/;

function parseRequest(command: string, { settings, defects }: AdapterContext): ObdRequest | null {
	const [, hexBytes, countDigit] = REQUEST_PATTERN.exec(command) ?? [];
	if (!hexBytes || (countDigit && defects.hasNoResponseCount)) return null;
	const bytes = parseHexBytes(hexBytes);
	if (bytes.length > (settings.isAutoFormatOn ? SINGLE_FRAME_CAPACITY : CAN_FRAME_LENGTH)) return null;
	return {
		bytes: defects.hasTwoByteRequestLimit ? bytes.slice(0, 2) : bytes,
		responseCount: parseHex(countDigit ?? "0") || Number.POSITIVE_INFINITY,
	};
}

export function executeObdRequest(command: string, context: AdapterContext): CommandResult {
	const request = parseRequest(command, context);
	if (!request) return UNKNOWN_COMMAND_RESULT;
	const { protocol, ...opening } = openProtocol(context);
	if (!protocol) return opening;
	const exchangeFrames = protocol.family === "can" ? exchangeCanFrames : exchangeLegacyFrames;
	const exchange = exchangeFrames(request.bytes, protocol, context);
	const { lines, waitMs = 0, trailingWaitMs } = collectResponses(exchange, request.responseCount, context);
	return { ...opening, lines: [...opening.lines, ...lines], waitMs: opening.waitMs + waitMs, trailingWaitMs };
}
