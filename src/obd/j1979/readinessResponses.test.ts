import { evaluateReadiness } from "@/domain/readiness/readiness";
import { buildCodeScan, buildVehicle } from "@/test/builders";
import { openScriptedSession } from "@/test/scriptedAdapter";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { readCodes } from "./codeReader";

jest.useFakeTimers();

const PROFILE = {
	protocol: "6",
	vinPattern: null,
	ecus: ["7E8", "7E9"].map((address) => ({ address, supportedPids: ["01"] })),
};

const READY_ENGINE = "7E8 06 41 01 00 07 E5 00";
const NOT_READY_ENGINE = "7E8 06 41 01 00 07 E5 25";
const TRUNCATED_ENGINE = "7E8 05 41 01 00 07 E5";
const TRANSMISSION = "7E9 06 41 01 00 04 00 00";
const TRANSMISSION_WITH_MIL_ON = "7E9 06 41 01 80 04 00 00";

it.each([
	["pass", "both ECUs are ready", [READY_ENGINE, TRANSMISSION]],
	["notReady", "an ECU without monitors answers last", [NOT_READY_ENGINE, TRANSMISSION]],
	["notReady", "an ECU without monitors answers first", [TRANSMISSION, NOT_READY_ENGINE]],
	["fail", "only the second ECU has the light on", [READY_ENGINE, TRANSMISSION_WITH_MIL_ON]],
	["unknown", "only the ECU without monitors answers", [TRANSMISSION]],
	["unknown", "the second ECU is silent", [READY_ENGINE]],
	["unknown", "the engine's PID 01 lacks byte D", [TRUNCATED_ENGINE, TRANSMISSION]],
	["unknown", "no ECU answers PID 01", ["NO DATA"]],
])("gives the verdict %s when %s", async (expectedKind, _, responseLines) => {
	const { session } = await openScriptedSession(PROFILE, {
		"0100": "7E8 06 41 00 80 00 00 00\r7E9 06 41 00 80 00 00 00",
		"0101": responseLines.join("\r"),
	});

	const reading = await settleWithFakeTimers(readCodes(session));

	expect(evaluateReadiness(buildCodeScan({ reading }), buildVehicle()).verdict.kind).toBe(expectedKind);
});
