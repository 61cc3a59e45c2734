import { type AddressInfo, createServer, type Socket } from "node:net";
import type { Simulator } from "./simulator";

export interface SimulatorServer {
	port: number;
	close(): Promise<void>;
}

interface SimulatorServerOptions {
	/** 0 selects a free port. */
	port: number;
	simulator: Simulator;
}

const LOOPBACK_HOST = "127.0.0.1";
/** Maps each byte to one character, so that bytes above 7F stay single bytes. */
const ENCODING = "latin1";

function attachClient(socket: Socket, simulator: Simulator): void {
	const removeOutputListener = simulator.onOutput((text) => socket.write(text, ENCODING));
	const removeUnplugListener = simulator.onUnplug(() => socket.destroy());
	socket.on("data", (data) => simulator.write(data.toString(ENCODING)));
	socket.on("error", () => socket.destroy());
	socket.on("close", () => {
		removeOutputListener();
		removeUnplugListener();
	});
}

/** Serves `simulator` as a Wi-Fi adapter does. It drops a second client, and any client while unplugged. */
export async function startSimulatorServer({ port, simulator }: SimulatorServerOptions): Promise<SimulatorServer> {
	let client: Socket | undefined;
	const server = createServer({ noDelay: true }, (socket) => {
		if (client?.readable || !simulator.isPluggedIn()) {
			socket.destroy();
			return;
		}
		client = socket;
		attachClient(socket, simulator);
	});
	await new Promise<void>((resolve, reject) => {
		server.once("error", reject);
		server.listen(port, LOOPBACK_HOST, resolve);
	});
	return {
		port: (server.address() as AddressInfo).port,
		close: () =>
			new Promise((resolve) => {
				client?.destroy();
				server.close(() => resolve());
			}),
	};
}
