import { EventEmitter, once } from "node:events";
import { type AddressInfo, createConnection, createServer } from "node:net";
import { createTcpTransport } from "./tcpTransport";

const ENDPOINT = { host: "127.0.0.1", port: 35000 };

function setUpTransport() {
	const socket = Object.assign(new EventEmitter(), { setEncoding: jest.fn(), write: jest.fn(), destroy: jest.fn() });
	const createSocket = jest.fn((_options, onConnect) => socket.once("connect", onConnect));
	return { transport: createTcpTransport(createSocket, ENDPOINT), socket, createSocket };
}

async function setUpConnectedTransport() {
	const context = setUpTransport();
	const connection = context.transport.connect();
	context.socket.emit("connect");
	await connection;
	return context;
}

afterEach(() => jest.useRealTimers());

it("reads each byte as one character from a loopback socket", async () => {
	const server = createServer((socket) => socket.on("data", () => socket.write("\xfcELM327 v1.5\r>", "latin1")));
	await once(server.listen(0, ENDPOINT.host), "listening");
	const { port } = server.address() as AddressInfo;
	const transport = createTcpTransport(createConnection, { ...ENDPOINT, port });
	await transport.connect();

	const response = await transport.send("ATZ");
	await transport.disconnect();
	await once(server.close(), "close");

	expect(response).toBe("\xfcELM327 v1.5\r");
});

it("binds the socket to the Wi-Fi interface with a connect timeout", async () => {
	const { createSocket } = await setUpConnectedTransport();

	expect(createSocket.mock.calls[0][0]).toEqual({ ...ENDPOINT, interface: "wifi", connectTimeout: 6000 });
});

it("fails with wifiUnreachable on an error before the connection", async () => {
	const { transport, socket } = setUpTransport();
	const connection = transport.connect();

	socket.emit("error", new Error("Interface wifi unreachable"));

	await expect(connection).rejects.toMatchObject({ failure: "wifiUnreachable" });
});

it("fails with wifiUnreachable when the socket emits no event", async () => {
	jest.useFakeTimers();
	const connection = setUpTransport().transport.connect();

	jest.advanceTimersByTime(6000);

	await expect(connection).rejects.toMatchObject({ failure: "wifiUnreachable" });
});

it.each(["end", "close", "error"])("destroys the socket on its %s event", async (eventName) => {
	const { socket } = await setUpConnectedTransport();

	socket.emit(eventName);

	expect(socket.destroy).toHaveBeenCalled();
});

it("rejects the command in flight when the adapter closes the socket", async () => {
	const { transport, socket } = await setUpConnectedTransport();
	const response = transport.send("0100");

	socket.emit("end");

	await expect(response).rejects.toMatchObject({ failure: "connectionLost" });
});

it("does not write after the adapter closes the socket", async () => {
	const { transport, socket } = await setUpConnectedTransport();
	socket.emit("end");

	await expect(transport.send("0100")).rejects.toMatchObject({ failure: "connectionLost" });

	expect(socket.write).not.toHaveBeenCalled();
});
