import type { Protocol } from "@/domain/adapter/adapter";
import { ConnectionError, type ConnectionFailure } from "@/domain/adapter/connectionFailure";
import {
	type AdapterTransport,
	DEFAULT_TIMEOUT_MS,
	ResponseTimeoutError,
	UnsolicitedOutputError,
} from "./adapterTransport";
import { assertCommandAllowed, type Header } from "./allowlist";
import { type ElmResponse, parseElmResponse, type ResponseError } from "./elmResponse";
import { isEchoLine, splitLines } from "./responseText";
import { maskPossibleVin } from "./vinMask";

const RESPONSE_PENDING_TIMEOUT_MS = 10_000;

/** After these, the next prompt may belong to another command, or the adapter may have lost its settings. */
const DESYNCHRONIZING_ERRORS: (ResponseError | null)[] = [
	"timeout",
	"emptyResponse",
	"requestAborted",
	"lowVoltageReset",
	"internalError",
];

export interface TrafficLine {
	direction: "tx" | "rx";
	text: string;
}

/** The adapter must be resynchronised and initialised again. The interrupted action sent no request to the car. */
export class DesynchronizedError extends ConnectionError {
	constructor(message: string, failure: ConnectionFailure = "adapterNotResponding") {
		super(failure, message);
		this.name = "DesynchronizedError";
	}
}

/** What is known about the adapter since its last reset. */
export interface AdapterState {
	isSynchronized: boolean;
	isConfigured: boolean;
	/** Whether the last response repeated its command. */
	hasEcho: boolean;
	header: Header;
	/** The last value sent for each setting, so that an unchanged setting costs no round trip. */
	settings: Map<string, { value: string; isAccepted: boolean }>;
	hasModuleSettings: boolean;
}

interface ExchangeOptions {
	protocol?: Protocol;
	timeoutMs?: number;
}

export interface ElmConnection {
	state: AdapterState;
	/** The `performance.now()` time of the latest command. */
	lastSendTimeMs: number;
	recoveryCount: number;
	/** The only caller of `transport.send`: applies the allowlist, logs, and detects a loss of synchronisation. */
	exchangeCommand(command: string, options?: ExchangeOptions): Promise<ElmResponse>;
}

export function createAdapterState(): AdapterState {
	return {
		isSynchronized: true,
		isConfigured: false,
		hasEcho: true,
		header: { kind: "unknown" },
		settings: new Map(),
		hasModuleSettings: false,
	};
}

export function createElmConnection(
	transport: AdapterTransport,
	onTraffic: (line: TrafficLine) => void,
): ElmConnection {
	const connection: ElmConnection = {
		state: createAdapterState(),
		lastSendTimeMs: 0,
		recoveryCount: 0,
		exchangeCommand,
	};

	function logReceivedLines(maskedLines: string[]): void {
		for (const text of maskedLines) onTraffic({ direction: "rx", text });
	}

	async function sendCommand(
		command: string,
		{ protocol, timeoutMs = DEFAULT_TIMEOUT_MS }: ExchangeOptions,
	): Promise<{ text: string; hasTimedOut: boolean }> {
		const getTimeoutExtensionMs = (text: string): number =>
			parseElmResponse(command, text, protocol ?? null).isPending ? RESPONSE_PENDING_TIMEOUT_MS - timeoutMs : 0;
		try {
			return { text: await transport.send(command, { timeoutMs, getTimeoutExtensionMs }), hasTimedOut: false };
		} catch (error) {
			connection.state.isSynchronized = false;
			if (error instanceof ResponseTimeoutError) return { text: error.receivedText, hasTimedOut: true };
			if (!(error instanceof UnsolicitedOutputError)) throw error;
			logReceivedLines(maskPossibleVin(splitLines(error.receivedText), []));
			throw new DesynchronizedError(error.message);
		}
	}

	async function exchangeCommand(command: string, options: ExchangeOptions = {}): Promise<ElmResponse> {
		const { state } = connection;
		assertCommandAllowed(command, state.isSynchronized ? state.header : { kind: "unknown" });
		onTraffic({ direction: "tx", text: command });
		connection.lastSendTimeMs = performance.now();
		const { text, hasTimedOut } = await sendCommand(command, options);
		const response = parseElmResponse(command, text, options.protocol ?? null);
		logReceivedLines(splitLines(response.text));

		const hasEcho = splitLines(text).some((line) => isEchoLine(line, command));
		// The echo comes back only with the default settings, which reveals a reset whose banner was lost.
		if (state.isConfigured && hasEcho && !state.hasEcho) response.error = "lowVoltageReset";
		if (hasTimedOut) response.error = "timeout";
		state.hasEcho = hasEcho;
		if (DESYNCHRONIZING_ERRORS.includes(response.error)) state.isSynchronized = false;
		return response;
	}

	return connection;
}
