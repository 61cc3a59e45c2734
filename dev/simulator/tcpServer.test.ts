import { once } from "node:events";
import { connect, type Socket } from "node:net";
import { SCENARIOS } from "./scenarios/scenarios";
import { createSimulator, type Simulator } from "./simulator";
import { type SimulatorServer, startSimulatorServer } from "./tcpServer";

let simulator: Simulator;
let server: SimulatorServer;

beforeEach(async () => {
	simulator = createSimulator({ scenario: SCENARIOS["defective-clone"] });
	server = await startSimulatorServer({ port: 0, simulator });
});
afterEach(() => server.close());

async function sendCommand(socket: Socket, command: string) {
	socket.write(`${command}\r`);
	const [data] = await once(socket, "data");
	return data.toString("latin1");
}

async function connectClient() {
	const socket = connect(server.port, "127.0.0.1");
	await sendCommand(socket, "ATE0");
	return socket;
}

it("sends a character above 7F as one byte", async () => {
	const socket = await connectClient();

	expect(await sendCommand(socket, "ATZ")).toBe("\xFC\r\rELM327 v1.5\r\r>");
});

it("closes a second connection and keeps the first", async () => {
	const firstSocket = await connectClient();

	await once(connect(server.port, "127.0.0.1"), "close");

	expect(await sendCommand(firstSocket, "ATI")).toBe("ELM327 v1.5\r\r>");
});

it("accepts a new client after the first has disconnected", async () => {
	const firstSocket = await connectClient();
	await once(firstSocket.end(), "close");

	const secondSocket = await connectClient();

	expect(await sendCommand(secondSocket, "ATI")).toBe("ELM327 v1.5\r\r>");
});

it("closes the connection when the adapter is unplugged", async () => {
	const socket = await connectClient();

	simulator.unplug();
	await once(socket, "close");

	expect(socket.readableEnded).toBe(true);
});

it("rejects a port that is in use", async () => {
	await expect(startSimulatorServer({ port: server.port, simulator })).rejects.toMatchObject({ code: "EADDRINUSE" });
});
