import { openScriptedSession } from "@/test/scriptedAdapter";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { openSimulatedSession } from "@/test/simulatedSession";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { ForbiddenCommandError } from "./allowlist";

jest.useFakeTimers();

const PROFILE = { protocol: "6", vinPattern: null, ecus: [] };
const MODULE = { readRequest: "1902", codeRecords: ["40350009", "40400008"] };
const SCENARIO = {
	...SCENARIOS.misfire,
	isEngineRunning: false,
	modules: [{ ...MODULE, requestHeader: "713", responseHeader: "77D" }],
};

function buildTarget(requestId = "713", responseId = "77D") {
	return { requestId, responseFilter: { kind: "exact", responseId }, responseWaitMs: 400 };
}

async function openChannel(overrides = {}) {
	const opening = openSimulatedSession({ ...SCENARIO, ...overrides }, { latencyProfile: "ble30" });
	const { session, simulator, commands, busRequests } = await settleWithFakeTimers(opening);
	commands.length = 0;
	busRequests.length = 0;
	const runJob = (job) => settleWithFakeTimers(session.client.runExclusive(job));
	return {
		simulator,
		commands,
		busRequests,
		requestObd: (request) => runJob((channel) => channel.requestObd(request)),
		requestModule: (request, target = buildTarget()) => runJob((channel) => channel.requestModule(request, target)),
	};
}

describe("OBD requests", () => {
	it.each(["", "1101", "ATZ"])("sends nothing for %j", async (request) => {
		const { requestObd, commands } = await openChannel();

		await expect(requestObd(request)).rejects.toThrow(ForbiddenCommandError);

		expect(commands).toEqual([]);
	});

	it("follows 04 with ATI", async () => {
		const { requestObd, commands } = await openChannel();

		await requestObd("04");

		expect(commands.slice(-2)).toEqual(["04", "ATI"]);
	});

	it.each([{ kind: "noResponse" }, { kind: "adapterReset" }, { kind: "errorMessage", message: "7E8037F0478" }])(
		"does not repeat 04 after %j",
		async (fault) => {
			const { simulator, requestObd, commands } = await openChannel();
			simulator.injectFault({ ...fault, commandPattern: /^04$/ });

			await requestObd("04");

			expect(commands.filter((command) => command === "04")).toHaveLength(1);
		},
	);

	it("repeats a read with the longest wait when only response pending arrives", async () => {
		const { session, commands } = await openScriptedSession(PROFILE, { "03": ["7E8037F0378", "7E8024300"] });

		await session.client.runExclusive((channel) => channel.requestObd("03"));

		expect(commands.slice(-4)).toEqual(["03", "ATAT0", "ATSTFF", "03"]);
	});

	it.each([
		["7E8064100BE3EB810", ["0100", "0104"]],
		["NO DATA", ["0100"]],
	])("after a rejected ATCAF1, with %s as the response to 0100, sends %j", async (text, expected) => {
		const { session, commands } = await openScriptedSession(PROFILE, { ATCAF1: "?", "0100": text });

		await session.client.runExclusive((channel) => channel.requestObd("0104"));

		expect(commands.filter((command) => !command.startsWith("AT"))).toEqual(expected);
	});
});

describe("module requests", () => {
	it.each([
		["a complete adapter", []],
		["an adapter without ATCRA", ["ATCRA"]],
	])("reads a multi-frame response on %s", async (_, unsupportedCommands) => {
		const { requestModule } = await openChannel({ adapterDefects: { unsupportedCommands } });

		expect(await requestModule("190209")).toMatchObject({ error: null, messages: [{ address: "77D" }] });
	});

	it("reads a 29-bit module", async () => {
		const modules = [{ ...MODULE, requestHeader: "18DA28F1", responseHeader: "18DAF128" }];
		const { requestModule } = await openChannel({ protocol: "7", modules });

		const response = await requestModule("190209", buildTarget("18DA28F1", "18DAF128"));

		expect(response).toMatchObject({ error: null, messages: [{ address: "18DAF128" }] });
	});

	it("reports an incomplete response on an adapter without flow control commands", async () => {
		const { requestModule } = await openChannel({ adapterDefects: { unsupportedCommands: ["ATFCSH"] } });

		expect((await requestModule("190209")).error).toBe("incompleteResponse");
	});

	it("sends only the header and the request for the next address of a search", async () => {
		const { requestModule, commands } = await openChannel();
		const target = { responseFilter: { kind: "range", filter: "700", mask: "700" }, responseWaitMs: 64 };

		await requestModule("3E00", { ...target, requestId: "712" });
		await requestModule("3E00", { ...target, requestId: "713" });

		expect(commands.slice(-3)).toEqual(["3E00", "ATSH713", "3E00"]);
	});

	it("sends nothing after a rejected ATSH", async () => {
		const { requestModule, busRequests } = await openChannel({ adapterDefects: { unsupportedCommands: ["ATSH"] } });

		const response = await requestModule("190209");

		expect(response.error).toBe("unknownCommand");
		expect(busRequests).toEqual([]);
	});

	it.each([
		["a clear", "04", "713"],
		["a probe of the steering angle sensor", "3E00", "7C0"],
	])("sends nothing for %s", async (_, request, requestId) => {
		const { requestModule, commands } = await openChannel();

		await expect(requestModule(request, buildTarget(requestId))).rejects.toThrow(ForbiddenCommandError);

		expect(commands).toEqual([]);
	});

	it("addresses the module again after an adapter reset", async () => {
		const { simulator, requestModule, busRequests } = await openChannel();
		simulator.injectFault({ kind: "adapterReset", commandPattern: /^ATFCSM/ });

		await requestModule("190209");

		expect(busRequests).toEqual([{ header: "713", data: "190209" }]);
	});

	it("removes the module's header and filter before the next OBD request", async () => {
		const { requestModule, requestObd, busRequests } = await openChannel();
		await requestModule("190209");

		const response = await requestObd("03");

		expect(busRequests.at(-1)).toEqual({ header: "7DF", data: "03" });
		expect(response.messages).toMatchObject([{ address: "7E8" }]);
	});
});

it("addresses a module after the adapter has rejected ATSH once", async () => {
	const { simulator, requestModule } = await openChannel();
	simulator.injectFault({ kind: "errorMessage", message: "?", commandPattern: /^ATSH/ });

	const { error } = await requestModule("3E00");

	expect(error).toBeNull();
});
