import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { openSimulatedSession } from "@/test/simulatedSession";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { parseElmResponse } from "./elmResponse";

jest.useFakeTimers();

const VIN = "5NPDH4AE9GH739182";
const VIN_RESPONSE = "7E8 10 14 49 02 01 35 4E 50\r7E8 21 44 48 34 41 45 39 47\r7E8 22 48 37 33 39 31 38 32\r";

/** Returns each pair of adjacent serial number characters that `text` holds in hexadecimal. */
function findSerialFragments(text, vin) {
	const serialHex = Buffer.from(vin.slice(-6)).toString("hex").toUpperCase();
	const fragments = [0, 2, 4, 6, 8].map((offset) => serialHex.slice(offset, offset + 4));
	return fragments.filter((fragment) => text.replaceAll(" ", "").toUpperCase().includes(fragment));
}

it.each([
	["as the response to its request", "0902", VIN_RESPONSE],
	["in lower case", "0902", VIN_RESPONSE.toLowerCase()],
	["late, before another response", "010D", `${VIN_RESPONSE}7E8 03 41 0D 00`],
	["with headers off", "0902", "014\r0: 49 02 01 35 4E 50\r1: 44 48 34 41 45 39 47\r2: 48 37 33 39 31 38 32"],
	["with an error mark", "0902", "7E8 22 48 37 33 39 31 38 32 <DATA ERROR"],
	["with NUL bytes", "0902", VIN_RESPONSE.replaceAll(" 3", " 3\0")],
])("masks a VIN that arrives %s", (_, request, text) => {
	expect(findSerialFragments(parseElmResponse(request, text, "6").text, VIN)).toEqual([]);
});

it.each([
	["0902", "6"],
	["03", "6"],
	["190209", "7"],
	["ATI", null],
])("masks every piece of a VIN in the response to %s", (command, protocol) => {
	const indexes = [...VIN_RESPONSE].map((_, index) => index);
	const pieces = indexes.flatMap((start) => indexes.map((end) => VIN_RESPONSE.slice(start, end)));

	const text = pieces.map((piece) => parseElmResponse(command, piece, protocol).text).join("\n");

	expect(findSerialFragments(text, VIN)).toEqual([]);
});

it.each([
	["010C", "SEARCHING...\n7E8 04 41 0C 1A F8"],
	["03", "7E8 10 08 43 03 01 01 01 02\nBUFFER FULL"],
	["0902", "7E8 03 7F 09 12"],
])("keeps a response to %s that holds no VIN", (request, text) => {
	expect(parseElmResponse(request, text, "6").text).toBe(text);
});

describe.each(["misfire", "two-ecu-29bit", "kwp"])("the traffic log of the %s car", (scenarioName) => {
	it.each(["late", "duplicated", "truncated", "fragmented", "noise"])("hides a VIN with the %s fault", async (kind) => {
		const scenario = SCENARIOS[scenarioName];
		const prepareSimulator = (simulator) => simulator.injectFault({ kind, commandPattern: /^0902/, delayMs: 4500 });

		const { traffic } = await settleWithFakeTimers(openSimulatedSession(scenario, { prepareSimulator }));

		expect(findSerialFragments(traffic.map(({ text }) => text).join("\n"), scenario.vin)).toEqual([]);
	});
});
