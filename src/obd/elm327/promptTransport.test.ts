import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { UnsolicitedOutputError } from "./adapterTransport";
import { createPromptTransport } from "./promptTransport";

jest.useFakeTimers();

function createLink() {
	return { write: jest.fn(async () => undefined), close: jest.fn(async () => undefined) };
}

async function connectTransport() {
	const link = createLink();
	const openLink = jest.fn(async () => link);
	const transport = createPromptTransport(openLink);
	await transport.connect();
	return { transport, link, handlers: openLink.mock.calls[0][0] };
}

it("joins fragments up to the prompt", async () => {
	const { transport, handlers } = await connectTransport();

	const response = transport.send("ATE0");
	for (const fragment of ["O", "K\r", "\r>"]) handlers.onText(fragment);

	expect(await response).toBe("OK\r\r");
});

it("times out after 3 s without a prompt", async () => {
	const { transport } = await connectTransport();

	const response = settleWithFakeTimers(transport.send("010C"));

	await expect(response).rejects.toThrow('No prompt for command "010C" within timeoutMs=3000');
});

it("keeps waiting for the extension that the caller grants", async () => {
	const { transport, handlers } = await connectTransport();
	setTimeout(() => handlers.onText("OK>"), 9000);

	const response = await settleWithFakeTimers(transport.send("03", { getTimeoutExtensionMs: () => 7000 }));

	expect(response).toBe("OK");
});

it("does not write a command after unsolicited output", async () => {
	const { transport, link, handlers } = await connectTransport();
	handlers.onText("\rELM327 v2.2\r\r>");

	await expect(transport.send("0104")).rejects.toThrow(UnsolicitedOutputError);

	expect(link.write).not.toHaveBeenCalled();
});

it("does not write a second command before the prompt", async () => {
	const { transport, link, handlers } = await connectTransport();
	transport.send("010C");

	await expect(transport.send("0104")).rejects.toThrow("already in flight");
	handlers.onText(">");

	expect(link.write.mock.calls).toEqual([["010C\r"]]);
});

it("aborts with one space and no carriage return", async () => {
	const { transport, link } = await connectTransport();

	await settleWithFakeTimers(transport.abortRequest());

	expect(link.write.mock.calls).toEqual([[" "]]);
});

it("reports a lost connection when the link closes during a command", async () => {
	const { transport, handlers } = await connectTransport();

	const response = transport.send("03");
	handlers.onClose();

	await expect(response).rejects.toMatchObject({ failure: "connectionLost" });
});

it("reports a lost connection when a write fails", async () => {
	const { transport, link } = await connectTransport();
	link.write.mockRejectedValue(new Error("Write failed"));

	await expect(transport.send("03")).rejects.toMatchObject({ failure: "connectionLost" });
});

it("closes a link that opens after disconnect()", async () => {
	const link = createLink();
	const transport = createPromptTransport(() => new Promise((resolve) => setTimeout(resolve, 500, link)));

	const connection = transport.connect();
	await transport.disconnect();

	await expect(settleWithFakeTimers(connection)).rejects.toMatchObject({ failure: "connectionLost" });
	expect(link.close).toHaveBeenCalledTimes(1);
});

it("reports each state once", async () => {
	const transport = createPromptTransport(async () => createLink());
	const states = [];
	transport.onState((state) => states.push(state));

	await transport.connect();
	await transport.disconnect();
	await transport.disconnect();

	expect(states).toEqual(["connecting", "connected", "disconnected"]);
});
