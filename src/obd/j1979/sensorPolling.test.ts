import { AbortError } from "@/lib/abort";
import { openScriptedSession } from "@/test/scriptedAdapter";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { openSimulatedSession } from "@/test/simulatedSession";
import { overrideEngineEcu, SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { readCodes } from "./codeReader";
import { pollSensors } from "./sensorPolling";
import { readSensorValues } from "./sensorReader";

jest.useFakeTimers();

const FIXED_DATA = {
	"04": "33",
	"05": "82",
	"06": "60",
	"07": "A0",
	"0C": "0C80",
	"0D": "0C",
	"0E": "94",
	"42": "36B0",
};
const FIXED_VALUES = {
	"04": [20],
	"05": [90],
	"06": [-25],
	"07": [25],
	"0C": [800],
	"0D": [12],
	"0E": [10],
	"42": [14],
};
const TWO_ECU_PROFILE = {
	protocol: "6",
	vinPattern: null,
	ecus: ["7E8", "7E9"].map((address) => ({ address, supportedPids: ["0C", "0D"] })),
};

function openSession(scenario = SCENARIOS.misfire) {
	return settleWithFakeTimers(openSimulatedSession(scenario, { latencyProfile: "ble30" }));
}

async function pollForMs(session, pids, durationMs, options = {}) {
	const result = { samples: [], conditions: null, error: null };
	const controller = new AbortController();
	const onSamples = (samples, conditions) => {
		result.samples.push(...samples);
		result.conditions = conditions;
	};
	setTimeout(() => controller.abort(), durationMs);
	const polling = pollSensors(session, { pids, signal: controller.signal, onSamples, ...options });
	result.error = await settleWithFakeTimers(polling).catch((error) => error);
	return result;
}

function getDistinctValues(samples) {
	const getValues = (pid) => samples.filter((sample) => sample.pid === pid).map(({ value }) => value);
	return Object.fromEntries(samples.map(({ pid }) => [pid, [...new Set(getValues(pid))]]));
}

describe.each(["two-ecu-29bit", "defective-clone"])("in the %s scenario", (name) => {
	const allSpeedUps = { hasTwoByteRequestLimit: false, hasNoResponseCount: false };

	it.each([
		["with every speed-up", {}, {}],
		["without multi-PID requests", { hasTwoByteRequestLimit: true }, {}],
		["without the response count", { hasNoResponseCount: true }, {}],
		["without the shortest wait", { unsupportedCommands: ["ATAT2"] }, {}],
		["without the slow-sensor interval", {}, { slowIntervalMs: 0 }],
		[
			"with neither multi-PID requests nor the response count",
			{ hasTwoByteRequestLimit: true, hasNoResponseCount: true },
			{},
		],
	])("reads the same values, with no gap, %s", async (_, defects, options) => {
		const adapterDefects = { ...SCENARIOS[name].adapterDefects, ...allSpeedUps, ...defects };
		const { session } = await openSession(
			overrideEngineEcu({ ...SCENARIOS[name], adapterDefects }, { fixedPidData: FIXED_DATA }),
		);

		const { samples } = await pollForMs(session, Object.keys(FIXED_DATA), 6000, options);

		expect(getDistinctValues(samples)).toEqual(FIXED_VALUES);
	});
});

it("counts the frames of every ECU in the response count", async () => {
	const { session, commands } = await openSession(SCENARIOS["two-ecu-29bit"]);

	await pollForMs(session, ["04", "0C", "0D"], 500);

	expect(commands.at(-1)).toBe("01040C0D3");
});

it("raises the response count for an ECU that answers a PID that it did not list", async () => {
	const profile = { ...TWO_ECU_PROFILE, ecus: TWO_ECU_PROFILE.ecus.slice(0, 1) };
	const script = { "010D1": "7E9 03 41 0D 07", "010D": "7E9 03 41 0D 07\r7E8 03 41 0D 08" };
	const { session, commands } = await openScriptedSession(profile, { ...script, "0100": "7E8 06 41 00 00 18 00 00" });

	await pollForMs(session, ["0D"], 2000);

	expect(commands.at(-1)).toBe("010D2");
});

it("requests one PID at a time on K-line", async () => {
	const { session, commands } = await openSession(SCENARIOS["k-line"]);

	await pollForMs(session, ["0C", "0D"], 1000);

	expect(commands.slice(-2).sort()).toEqual(["010C1", "010D1"]);
});

it("reports a gap instead of another ECU's value when the source is silent", async () => {
	const { session } = await openScriptedSession(TWO_ECU_PROFILE, {
		"010D": "7E9 03 41 0D 07",
		"0100": "7E9 06 41 00 00 18 00 00",
	});

	const { samples } = await pollForMs(session, ["0D"], 200);

	expect(getDistinctValues(samples)).toEqual({ "0D": [null] });
});

it("reads a slow sensor once a second", async () => {
	const { session } = await openSession();

	const { samples } = await pollForMs(session, ["05", "0C"], 2500);

	expect(samples.filter(({ pid }) => pid === "05")).toHaveLength(3);
});

it("gives samples only for the selected PIDs that the car supports", async () => {
	const { session } = await openSession();

	const { samples } = await pollForMs(session, ["07", "9A"], 500);

	expect(Object.keys(getDistinctValues(samples))).toEqual(["07"]);
});

it.each([
	[
		{ "03": "0200", "05": "82" },
		{ closedLoop: true, engineWarm: true },
	],
	[
		{ "03": "0100", "05": "3C" },
		{ closedLoop: false, engineWarm: false },
	],
])("reads the conditions of a fuel trim's normal range from %j", async (fixedPidData, expected) => {
	const { session } = await openSession(overrideEngineEcu(SCENARIOS.misfire, { fixedPidData }));

	expect((await pollForMs(session, ["07"], 500)).conditions).toMatchObject(expected);
});

it("lets a scan finish while it polls", async () => {
	const { session, commands } = await openSession();
	const onReading = jest.fn();
	setTimeout(() => readCodes(session).then(onReading), 200);

	await pollForMs(session, ["0C"], 3000);

	expect(onReading.mock.calls[0][0].stored).toEqual({ state: "complete", codes: ["P0171", "P0301"] });
	expect(commands.at(-1)).toBe("010C1");
});

it.each([
	["disconnect", "connectionLost"],
	["ignitionOff", "vehicleNotResponding"],
])("throws after %s", async (kind, failure) => {
	const { session, simulator } = await openSession();
	simulator.injectFault({ kind, commandIndex: 5 });

	expect((await pollForMs(session, ["0C"], 5000)).error).toMatchObject({ failure });
});

it("ends with AbortError when cancelled with nothing to poll", async () => {
	const { session } = await openSession();

	expect((await pollForMs(session, [], 100)).error).toBeInstanceOf(AbortError);
});

it("reads values once, with null for an unsupported PID", async () => {
	const { client, profile } = (await openSession(overrideEngineEcu(SCENARIOS.misfire, { fixedPidData: FIXED_DATA })))
		.session;

	const values = client.runExclusive((channel) => readSensorValues(channel, profile, ["0D", "9A", "0C"]));

	expect(await settleWithFakeTimers(values)).toEqual([12, null, 800]);
});
