import { AbortError } from "@/lib/abort";
import { createScriptedAdapter } from "@/test/scriptedAdapter";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { openSimulatedSession } from "@/test/simulatedSession";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { connectElmClient } from "./elmClient";

jest.useFakeTimers();

const STOPPED_SPEED_MESSAGES = [{ address: "7E8", bytes: [0x41, 0x0d, 0] }];

async function connectScripted(script, knownVersion = null) {
	const { transport, commands } = createScriptedAdapter(script);
	const client = await settleWithFakeTimers(connectElmClient({ transport, knownVersion, onTraffic: () => undefined }));
	return { client, commands };
}

async function connectSimulated(scenario = SCENARIOS.misfire) {
	const { session, ...simulation } = await settleWithFakeTimers(
		openSimulatedSession(scenario, { latencyProfile: "ble30" }),
	);
	const requestObd = (request) =>
		settleWithFakeTimers(session.client.runExclusive((channel) => channel.requestObd(request)));
	return { ...simulation, client: session.client, requestObd };
}

describe("initialisation", () => {
	it("restarts an unknown adapter", async () => {
		const { commands } = await connectScripted({});

		expect(commands).toEqual(["ATZ", "ATE0", "ATS0", "ATH1", "ATCAF1"]);
	});

	it("only restores the defaults of a remembered adapter", async () => {
		const { commands } = await connectScripted({ ATE0: "ATE0\rOK" }, "ELM327 v2.2");

		expect(commands).toEqual(["ATD", "ATE0", "ATS0", "ATH1", "ATCAF1"]);
	});

	it.each([
		["rejects ATD", { ATD: "?", ATE0: "ATE0\rOK" }],
		["acknowledges ATD but keeps its settings", { ATE0: "OK" }],
	])("restarts a remembered adapter that %s", async (_, script) => {
		const { commands } = await connectScripted(script, "ELM327 v2.2");

		expect(commands).toContain("ATZ");
	});

	it.each(["STOPPED", "", "OK", "\xFC\r\rELM327 v2.2"])(
		"reads the version when the first response is %j",
		async (text) => {
			const { client } = await connectScripted({ ATZ: [text, "ELM327 v2.2"] });

			expect(client.version).toBe("ELM327 v2.2");
		},
	);

	it.each([
		["has no version", { ATZ: "Hello", ATI: "Hello" }],
		["cannot print headers", { ATH1: "?" }],
	])("rejects a device that %s", async (_, script) => {
		await expect(connectScripted(script)).rejects.toMatchObject({ failure: "notAnAdapter" });
	});
});

it.each([
	["12.6V", 12.6],
	["0.0V", null],
	["?", null],
])("reads the battery voltage %s as %s", async (text, expected) => {
	const { client } = await connectScripted({ ATRV: text });

	expect(await client.readBatteryVoltage()).toBe(expected);
});

describe("recovery", () => {
	it.each([
		{ kind: "noResponse" },
		{ kind: "late", delayMs: 3500 },
		{ kind: "late", delayMs: 6000 },
		{ kind: "duplicated" },
		{ kind: "adapterReset" },
		{ kind: "lowVoltageReset" },
	])("matches the next response to its request after %j", async (fault) => {
		const { client, simulator } = await connectSimulated();
		simulator.injectFault(fault);

		const response = await settleWithFakeTimers(
			client.runExclusive(async (channel) => {
				await channel.requestObd("010C");
				await new Promise((resolve) => setTimeout(resolve, 5));
				return channel.requestObd("010D");
			}),
		);

		expect(response.messages).toEqual(STOPPED_SPEED_MESSAGES);
	});

	it.each(["adapterReset", "lowVoltageReset"])("does not turn 0104 into a clear after %s", async (kind) => {
		const { simulator, busRequests, requestObd } = await connectSimulated(SCENARIOS["caf0-default"]);
		simulator.injectFault({ kind });

		await requestObd("010C");
		await requestObd("0104");

		expect(busRequests.at(-1)).toEqual({ header: "7DF", data: "0104" });
	});

	it("detects a reset without a banner by the returning echo", async () => {
		const { simulator, busRequests, requestObd } = await connectSimulated(SCENARIOS["caf0-default"]);
		simulator.plugIn();

		await requestObd("010C");
		await requestObd("0104");

		expect(busRequests.at(-1)).toEqual({ header: "7DF", data: "0104" });
	});

	it("gives up on an adapter that no longer responds", async () => {
		const { client, simulator } = await connectSimulated();
		simulator.onCommand(() => simulator.injectFault({ kind: "noResponse" }));

		const voltage = settleWithFakeTimers(client.readBatteryVoltage());

		await expect(voltage).rejects.toMatchObject({ failure: "adapterNotResponding" });
	});
});

describe("queue", () => {
	const requestTwice = (request) => async (channel) => {
		await channel.requestObd(request);
		return channel.requestObd(request);
	};

	it("gives each job the adapter until it settles", async () => {
		const { client, commands } = await connectSimulated();

		await settleWithFakeTimers(Promise.all(["03", "07"].map((request) => client.runExclusive(requestTwice(request)))));

		expect(commands.slice(-4)).toEqual(["03", "03", "07", "07"]);
	});

	it("runs the next job after one that throws", async () => {
		const { client, requestObd } = await connectSimulated();

		await expect(client.runExclusive(() => Promise.reject(new Error("Job failed")))).rejects.toThrow("Job failed");

		expect((await requestObd("010D")).messages).toEqual(STOPPED_SPEED_MESSAGES);
	});

	it("lets only the request in flight finish after a cancel", async () => {
		const { client, simulator, commands, requestObd } = await connectSimulated();
		const controller = new AbortController();
		simulator.onBusRequest(() => controller.abort());

		const [cancelled] = await Promise.allSettled([
			client.runExclusive(requestTwice("03"), controller.signal),
			requestObd("010D"),
		]);

		expect(cancelled.reason).toBeInstanceOf(AbortError);
		expect(commands.slice(commands.indexOf("03"))).toEqual(["03", "010D"]);
	});
});
