/** An error that the adapter reports in words. */
export type AdapterError =
	| "lowVoltageReset"
	| "internalError"
	| "requestAborted"
	| "bufferFull"
	| "unableToConnect"
	| "canError"
	| "dataError"
	| "busInitError"
	| "unknownCommand"
	| "noData";

/** In order of precedence. Clones print dots or data on the same line, so most patterns match part of a line. */
const ERROR_PATTERNS: [AdapterError, RegExp][] = [
	["lowVoltageReset", /LV ?RESET/i],
	["internalError", /ERR ?\d\d|(ACT|LP) ?ALERT/i],
	["requestAborted", /STOPPED/i],
	["bufferFull", /BUFFER ?FULL/i],
	["unableToConnect", /UNABLE ?TO ?CONNECT|NOT ?CONNECTED/i],
	["canError", /CAN ?ERROR/i],
	["dataError", /(DATA|RX) ?ERROR/i],
	["busInitError", /ERROR|BUS ?BUSY/i],
	["unknownCommand", /^\?$/],
	["noData", /NO ?DATA/i],
];

const BANNER_PATTERN = /ELM ?327|\bv\d+\.\d/i;

/** Splits adapter output into non-empty lines, without prompts, NUL and other line noise. */
export function splitLines(text: string): string[] {
	return text
		.split(/[\r\n>]/)
		.map((line) => line.replace(/[^ -~]/g, "").trim())
		.filter((line) => line !== "");
}

export function findAdapterError(lines: string[]): AdapterError | null {
	return ERROR_PATTERNS.find(([, pattern]) => lines.some((line) => pattern.test(line)))?.[0] ?? null;
}

/** Returns the version line that follows a reset or `ATI`, such as "ELM327 v1.5". */
export function findBanner(lines: string[]): string | null {
	return lines.find((line) => BANNER_PATTERN.test(line)) ?? null;
}

/** The echo may end in a response-count digit. */
export function isEchoLine(line: string, command: string): boolean {
	const compactLine = line.replaceAll(" ", "").toUpperCase();
	return compactLine === command || compactLine.slice(0, -1) === command;
}
