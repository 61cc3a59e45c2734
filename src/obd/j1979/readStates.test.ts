import { openScriptedSession } from "@/test/scriptedAdapter";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { openSimulatedSession } from "@/test/simulatedSession";
import { overrideEngineEcu, SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { readCodes } from "./codeReader";

jest.useFakeTimers();

const PROFILE = {
	protocol: "6",
	vinPattern: null,
	ecus: ["7E8", "7E9"].map((address) => ({ address, supportedPids: ["01"] })),
};

const HEALTHY_SCRIPT = {
	"0100": "7E8 06 41 00 80 00 00 00\r7E9 06 41 00 80 00 00 00",
	"0101": "7E8 06 41 01 00 07 65 00\r7E9 06 41 01 00 04 00 00",
	"03": "7E8 02 43 00\r7E9 02 43 00",
	"07": "7E8 02 47 00\r7E9 02 47 00",
	"0A": "7E8 02 4A 00\r7E9 02 4A 00",
};

async function scanScript(overrides) {
	const { session } = await openScriptedSession(PROFILE, { ...HEALTHY_SCRIPT, ...overrides });
	return settleWithFakeTimers(readCodes(session));
}

it.each([
	["the engine is missing", "7E9 06 41 01 00 04 00 00"],
	["the engine's data is short", "7E8 04 41 01 00 07\r7E9 06 41 01 00 04 00 00"],
	["no ECU answers", "NO DATA"],
])("marks the emissions status incomplete when %s", async (_, text) => {
	expect((await scanScript({ "0101": text })).emissionsStatus.state).toBe("incomplete");
});

it("keeps the codes of a stored list that is shorter than the ECU's count", async () => {
	const { stored } = await scanScript({
		"0101": "7E8 06 41 01 82 07 65 00\r7E9 06 41 01 00 04 00 00",
		"03": "7E8 04 43 01 01 33\r7E9 04 43 01 07 00",
	});

	expect(stored).toEqual({ state: "incomplete", codes: ["P0133", "P0700"] });
});

it.each([
	[
		"stored",
		"incomplete",
		"an ECU gives neither count nor list",
		{ "0101": "7E8 06 41 01 00 07 65 00", "03": "7E8024300" },
	],
	["stored", "incomplete", "the count byte exceeds the codes", { "03": "7E8 04 43 02 01 33\r7E9024300" }],
	["stored", "complete", "silent ECUs counted no code", { "03": "NO DATA" }],
	["pending", "complete", "a responding car stays silent", { "07": "NO DATA" }],
	["pending", "incomplete", "only one attempt gets NO DATA", { "07": ["CAN ERROR", "NO DATA", "BUFFER FULL"] }],
	["pending", "incomplete", "one ECU stays silent", { "07": "7E9024700" }],
	["pending", "incomplete", "one ECU has left the bus", { "07": "NO DATA", "0100": "7E9 06 41 00 80 00 00 00" }],
	["pending", "incomplete", "one ECU is busy", { "07": "7E8037F0721\r7E9024700" }],
	["pending", "incomplete", "one ECU sends only response pending", { "07": "7E8037F0778\r7E9024700" }],
	["pending", "unsupported", "every ECU lacks the service", { "07": "7E8037F0711\r7E9037F0711" }],
	["permanent", "unsupported", "a responding car stays silent", { "0A": "NO DATA" }],
	["permanent", "unsupported", "the engine rejects the service", { "0A": "7E8037F0A11" }],
	["permanent", "complete", "only one ECU has the service", { "0A": "7E8024A00\r7E9037F0A11" }],
	["permanent", "incomplete", "silence follows a truncated list", { "0A": ["7E8 10 08 4A 03 01 01 01 02", "NO DATA"] }],
	["freezeFrames", "unsupported", "a car without codes stays silent", {}],
	["freezeFrames", "incomplete", "the request keeps failing", { "020200": "CAN ERROR" }],
])("marks %s as %s when %s", async (field, expectedState, _, overrides) => {
	expect((await scanScript(overrides))[field].state).toBe(expectedState);
});

it("reads a K-line list again when it could have lost its last line", async () => {
	const pendingCodes = ["P0101", "P0102", "P0103", "P0104"];
	const scenario = overrideEngineEcu(SCENARIOS.kwp, { pendingCodes });
	const { session, simulator } = await settleWithFakeTimers(openSimulatedSession(scenario));
	const firstLineLength = 22;
	simulator.injectFault({ kind: "truncated", keptLength: firstLineLength, commandPattern: /^07/ });

	const { pending } = await settleWithFakeTimers(readCodes(session));

	expect(pending).toEqual({ state: "complete", codes: pendingCodes });
});
