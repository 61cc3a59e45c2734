import { SUPPORTED_PIDS_REQUEST } from "./obdRequests";

/** Where the adapter would send a request. */
export type Header =
	/** The adapter is not initialised, or it did not acknowledge the last `ATSH`. */
	| { kind: "unknown" }
	/** The functional header on an adapter that rejected `ATCAF1`. Without formatting, `0104` clears the codes. */
	| { kind: "unverified" }
	| { kind: "functional" }
	| { kind: "module"; requestId: string };

export class ForbiddenCommandError extends Error {
	constructor(command: string, header: Header) {
		super(`Command ${JSON.stringify(command)} is not allowed with header=${JSON.stringify(header)}`);
		this.name = "ForbiddenCommandError";
	}
}

const AT_COMMANDS = [
	/^AT(Z|D|I|E0|S0|H1|CAF1|M0|RV|DPN|SP0|PC|FCSD300000|FCSM1)$/,
	/^ATTP[1-9]$/,
	/^ATAT[0-2]$/,
	/^ATST[0-9A-F]{2}$/,
	/^AT(CRA|CF|CM)([0-9A-F]{3}|[0-9A-F]{8})$/,
];

/** Up to six PIDs, and an optional response-count digit. */
const CURRENT_DATA_REQUEST = /^01([0-9A-F]{2}){1,6}[1-9A-F]?$/;

const FUNCTIONAL_REQUESTS = [
	CURRENT_DATA_REQUEST,
	/^02([0-9A-F]{2}00){1,3}[1-9A-F]?$/,
	/^(03|04|07|0A)$/,
	/^(06|09)[0-9A-F]{2}$/,
];

const PROBE_REQUESTS = ["3E00", "3E"];
const READ_CODES_REQUESTS = ["190208", "190209", "19020D", "1800FF00", "1380", "1381", "13B0"];
const READ_NAME_REQUESTS = ["22F197", "22F100", "090A"];
const MODULE_REQUESTS = [...PROBE_REQUESTS, ...READ_CODES_REQUESTS, ...READ_NAME_REQUESTS];

const ENGINE_REQUEST_IDS = ["7E0", "18DA0EF1", "18DA10F1", "18DA11F1"];

/** 11-bit IDs 700 to 7E7. Higher IDs carry OBD responses and airbag deployment; lower ones, control traffic. */
const MODULE_ID_PATTERN = /^(7[0-9A-D][0-9A-F]|7E[0-7]|18DA[0-9A-F]{2}F1)$/;

const NEVER_PROBE_IDS = [
	// Functional, tester and broadcast addresses.
	...["700", "703", "7DF", "18DA33F1", "18DAF1F1", "18DAFFF1"],
	// Steering angle sensors read the length byte of a request as a calibration command.
	...["7C0", "7C2"],
	// Normal traffic on some cars.
	...["704", "7D0"],
];

/** `requestId` is a whole CAN ID in upper case: "713" or "18DA28F1". */
export function isPermittedRequestId(requestId: string): boolean {
	return MODULE_ID_PATTERN.test(requestId) && !NEVER_PROBE_IDS.includes(requestId);
}

/** Matches whole commands in upper case without spaces, so an empty command or an embedded CR never passes. */
export function isCommandAllowed(command: string, header: Header): boolean {
	if (command.startsWith("AT")) return isAtCommandAllowed(command);
	switch (header.kind) {
		case "unknown":
			return false;
		case "unverified":
			return command === SUPPORTED_PIDS_REQUEST;
		case "functional":
			return FUNCTIONAL_REQUESTS.some((pattern) => pattern.test(command));
		case "module":
			return isPermittedRequestId(header.requestId) && isModuleRequestAllowed(command, header.requestId);
	}
}

export function assertCommandAllowed(command: string, header: Header): void {
	if (!isCommandAllowed(command, header)) throw new ForbiddenCommandError(command, header);
}

/** Like `assertCommandAllowed`, for a command that must be a request to the car. */
export function assertRequestAllowed(request: string, header: Header): void {
	if (request.startsWith("AT")) throw new ForbiddenCommandError(request, header);
	assertCommandAllowed(request, header);
}

function isAtCommandAllowed(command: string): boolean {
	// A 29-bit header is set without its priority byte, which stays at the default of 18.
	if (/^ATSH.{6}$/.test(command)) return isPermittedRequestId(command.replace("ATSH", "18"));
	if (/^ATSH.{3}$/.test(command)) return isPermittedRequestId(command.replace("ATSH", ""));
	if (command.startsWith("ATFCSH")) return isPermittedRequestId(command.replace("ATFCSH", ""));
	return AT_COMMANDS.some((pattern) => pattern.test(command));
}

function isModuleRequestAllowed(command: string, requestId: string): boolean {
	if (MODULE_REQUESTS.includes(command)) return true;
	return ENGINE_REQUEST_IDS.includes(requestId) && CURRENT_DATA_REQUEST.test(command);
}
