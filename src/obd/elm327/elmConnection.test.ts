import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { ForbiddenCommandError } from "./allowlist";
import { createElmConnection } from "./elmConnection";
import { createPromptTransport } from "./promptTransport";

jest.useFakeTimers();

/** The adapter prints `firstText` at once, and the final response after `delayMs`. */
async function connectSlowAdapter(firstText, delayMs) {
	const transport = createPromptTransport(async ({ onText }) => ({
		write: async () => {
			onText(firstText);
			setTimeout(() => onText("7E8024300\r\r>"), delayMs);
		},
		close: async () => undefined,
	}));
	await transport.connect();
	const connection = createElmConnection(transport, () => undefined);
	connection.state.header = { kind: "functional" };
	return connection;
}

it.each([
	["7E8037F0378\r", 9900, null],
	["7E8037F0378\r", 10_100, "timeout"],
	["", 3100, "timeout"],
])("after %j, a response that takes %i ms has error=%s", async (firstText, delayMs, expected) => {
	const connection = await connectSlowAdapter(firstText, delayMs);

	const response = await settleWithFakeTimers(connection.exchangeCommand("03", { protocol: "6" }));

	expect(response.error).toBe(expected);
});

it("refuses a request after a timeout until the adapter is initialised again", async () => {
	const connection = await connectSlowAdapter("", 5000);

	await settleWithFakeTimers(connection.exchangeCommand("03", { protocol: "6" }));

	await expect(connection.exchangeCommand("0104", { protocol: "6" })).rejects.toThrow(ForbiddenCommandError);
});
