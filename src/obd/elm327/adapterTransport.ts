import { ConnectionError } from "@/domain/adapter/connectionFailure";

export const DEFAULT_TIMEOUT_MS = 3000;

export type TransportState = "disconnected" | "connecting" | "connected";

export interface SendOptions {
	timeoutMs?: number;
	/** Called once, when `timeoutMs` expires, with the text received so far. Returns how much longer to wait. */
	getTimeoutExtensionMs?(receivedText: string): number;
}

/** A link to an ELM327 that exchanges one command for one response. */
export interface AdapterTransport {
	connect(): Promise<void>;
	/**
	 * Writes `command` and a carriage return, and resolves with the text received before the `>` prompt.
	 * Rejects with `ResponseTimeoutError`, `UnsolicitedOutputError` or a "connectionLost" `ConnectionError`.
	 */
	send(command: string, options?: SendOptions): Promise<string>;
	/** Writes one space, which stops a busy adapter, and waits briefly for the prompt that follows. */
	abortRequest(): Promise<void>;
	disconnect(): Promise<void>;
	/** Returns a function that removes `listener`. */
	onState(listener: (state: TransportState) => void): () => void;
}

export class ResponseTimeoutError extends ConnectionError {
	/** Not masked, so it is kept out of `message`. */
	readonly receivedText: string;

	constructor(command: string, timeoutMs: number, receivedText: string) {
		super("adapterNotResponding", `No prompt for command "${command}" within timeoutMs=${timeoutMs}`);
		this.name = "ResponseTimeoutError";
		this.receivedText = receivedText;
	}
}

/** The adapter printed text that no command asked for, so it may have reset. The command was not written. */
export class UnsolicitedOutputError extends ConnectionError {
	/** Not masked, so it is kept out of `message`. */
	readonly receivedText: string;

	constructor(command: string, receivedText: string) {
		super("adapterNotResponding", `Unsolicited output before command "${command}"`);
		this.name = "UnsolicitedOutputError";
		this.receivedText = receivedText;
	}
}
