import { ConnectionError } from "@/domain/adapter/connectionFailure";
import { createEmitter } from "@/lib/emitter";
import {
	type AdapterTransport,
	DEFAULT_TIMEOUT_MS,
	ResponseTimeoutError,
	type SendOptions,
	type TransportState,
	UnsolicitedOutputError,
} from "./adapterTransport";

const PROMPT = ">";
const ABORT_TIMEOUT_MS = 1000;
const VISIBLE_CHARACTER = /[!-~]/;

export interface LinkHandlers {
	onText(text: string): void;
	onClose(): void;
}

/** An open byte stream to the adapter. */
export interface TextLink {
	write(text: string): Promise<void>;
	close(): Promise<void>;
}

/** Adds `>` prompt framing and timeouts to the byte stream that `openLink` opens. */
export function createPromptTransport(openLink: (handlers: LinkHandlers) => Promise<TextLink>): AdapterTransport {
	const stateChanges = createEmitter<TransportState>();
	/** One object per `connect()` call, so that the events of an earlier link are ignored. */
	let connection: { link: TextLink | null } | null = null;
	let receivedText = "";
	let promptWaiter: { resolve(hasPrompt: boolean): void; reject(error: Error): void } | null = null;

	function takeReceivedText(endIndex = receivedText.length): string {
		const text = receivedText.slice(0, endIndex);
		receivedText = receivedText.slice(endIndex + PROMPT.length);
		return text;
	}

	function markDisconnected(cause?: unknown): void {
		if (!connection) return;
		connection = null;
		promptWaiter?.reject(new ConnectionError("connectionLost", "The link closed during a command", { cause }));
		stateChanges.emit("disconnected");
	}

	async function connect(): Promise<void> {
		if (connection) throw new Error("connect() was called on a transport that is not disconnected");
		const attempt: { link: TextLink | null } = { link: null };
		connection = attempt;
		receivedText = "";
		stateChanges.emit("connecting");
		const onClose = (): void => {
			if (connection === attempt) markDisconnected();
		};
		const onText = (text: string): void => {
			if (connection !== attempt) return;
			receivedText += text;
			if (text.includes(PROMPT)) promptWaiter?.resolve(true);
		};
		try {
			attempt.link = await openLink({ onText, onClose });
		} catch (error) {
			onClose();
			throw error;
		}
		if (connection !== attempt) {
			await attempt.link.close();
			throw new ConnectionError("connectionLost", "The link closed while it was opening");
		}
		stateChanges.emit("connected");
	}

	async function closeLink(cause?: unknown): Promise<void> {
		const link = connection?.link;
		markDisconnected(cause);
		// Closing a link that has already dropped can fail, which leaves nothing to release.
		await link?.close().catch(() => undefined);
	}

	function getIdleLink(): TextLink {
		if (!connection?.link) throw new ConnectionError("connectionLost", "The link is not connected");
		if (promptWaiter) throw new Error("A command is already in flight");
		return connection.link;
	}

	/** The write is not awaited: the prompt is its acknowledgement, and a stalled write must time out too. */
	function startWrite(link: TextLink, text: string): void {
		link.write(text).catch((error: unknown) => (connection?.link === link ? closeLink(error) : undefined));
	}

	async function waitForPrompt(timeoutMs: number): Promise<boolean> {
		if (receivedText.includes(PROMPT)) return true;
		if (!connection) throw new ConnectionError("connectionLost", "The link closed during a command");
		let timer: ReturnType<typeof setTimeout> | undefined;
		try {
			return await new Promise<boolean>((resolve, reject) => {
				promptWaiter = { resolve, reject };
				timer = setTimeout(() => resolve(false), timeoutMs);
			});
		} finally {
			clearTimeout(timer);
			promptWaiter = null;
		}
	}

	async function send(command: string, options: SendOptions = {}): Promise<string> {
		const { timeoutMs = DEFAULT_TIMEOUT_MS, getTimeoutExtensionMs } = options;
		const link = getIdleLink();
		const unsolicitedText = takeReceivedText();
		if (VISIBLE_CHARACTER.test(unsolicitedText)) throw new UnsolicitedOutputError(command, unsolicitedText);

		startWrite(link, `${command}\r`);
		if (!(await waitForPrompt(timeoutMs))) {
			const extensionMs = getTimeoutExtensionMs?.(receivedText) ?? 0;
			const hasPrompt = extensionMs > 0 && (await waitForPrompt(extensionMs));
			if (!hasPrompt) throw new ResponseTimeoutError(command, timeoutMs + extensionMs, takeReceivedText());
		}
		return takeReceivedText(receivedText.indexOf(PROMPT));
	}

	async function abortRequest(): Promise<void> {
		startWrite(getIdleLink(), " ");
		await waitForPrompt(ABORT_TIMEOUT_MS);
		receivedText = "";
	}

	return { connect, send, abortRequest, disconnect: () => closeLink(), onState: stateChanges.subscribe };
}
