import { ConnectionError } from "@/domain/adapter/connectionFailure";
import type { AdapterTransport } from "@/obd/elm327/adapterTransport";
import { createPromptTransport, type LinkHandlers, type TextLink } from "@/obd/elm327/promptTransport";

const CONNECT_TIMEOUT_MS = 6000;

export interface TcpEndpoint {
	host: string;
	port: number;
}

/** The socket methods that react-native-tcp-socket and node:net have in common. */
export interface TcpSocket {
	setEncoding(encoding: "latin1"): unknown;
	on(event: "data" | "error" | "end" | "close", listener: (payload?: unknown) => void): unknown;
	write(text: string): unknown;
	destroy(): unknown;
}

export type CreateConnection = (
	options: TcpEndpoint & { connectTimeout: number; interface: "wifi" },
	onConnect: () => void,
) => TcpSocket;

/** After a failed connection attempt, a second one is made if `shouldRetry` resolves with true. */
export function createTcpTransport(
	createConnection: CreateConnection,
	endpoint: TcpEndpoint,
	shouldRetry?: () => Promise<boolean>,
): AdapterTransport {
	return createPromptTransport(async (handlers) => {
		try {
			return await openLink(createConnection, endpoint, handlers);
		} catch (error) {
			if (await shouldRetry?.()) return openLink(createConnection, endpoint, handlers);
			throw error;
		}
	});
}

function openLink(
	createConnection: CreateConnection,
	{ host, port }: TcpEndpoint,
	{ onText, onClose }: LinkHandlers,
): Promise<TextLink> {
	return new Promise((resolve, reject) => {
		let state: "connecting" | "open" | "closed" = "connecting";
		// Without `interface`, Android routes around a Wi-Fi network that has no internet access.
		const socket = createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS, interface: "wifi" }, () => {
			if (state !== "connecting") return;
			state = "open";
			clearTimeout(connectTimer);
			resolve({ write: writeText, close: async () => destroySocket() });
		});
		// Node ignores `connectTimeout`, and iOS can emit no event while its local network prompt is shown.
		const connectTimer = setTimeout(
			() => handleSocketEnd(new Error(`No connection within timeoutMs=${CONNECT_TIMEOUT_MS}`)),
			CONNECT_TIMEOUT_MS,
		);
		socket.setEncoding("latin1");
		socket.on("data", (text) => onText(String(text)));
		socket.on("error", handleSocketEnd);
		socket.on("end", handleSocketEnd);
		socket.on("close", handleSocketEnd);

		function handleSocketEnd(cause: unknown): void {
			const previousState = state;
			destroySocket();
			if (previousState === "open") onClose();
			if (previousState === "connecting") {
				reject(new ConnectionError("wifiUnreachable", `TCP connection to ${host}:${port} failed`, { cause }));
			}
		}

		// On Android, a write that reaches a removed native socket crashes the app. `destroy` blocks it in JavaScript.
		function destroySocket(): void {
			state = "closed";
			clearTimeout(connectTimer);
			socket.destroy();
		}

		async function writeText(text: string): Promise<void> {
			socket.write(text);
		}
	});
}
