import fc from "fast-check";
import { isCommandAllowed, isPermittedRequestId } from "./allowlist";

const FUNCTIONAL = { kind: "functional" };
const BODY_MODULE = { kind: "module", requestId: "726" };
const ENGINE_MODULE = { kind: "module", requestId: "7E0" };

function listHexValues(count, digitCount) {
	return Array.from({ length: count }, (_, value) => value.toString(16).toUpperCase().padStart(digitCount, "0"));
}

const BYTES = listHexValues(256, 2);
const STANDARD_IDS = listHexValues(2048, 3);
const PARAMETERS = ["", ...BYTES, "0200", "0209", "F197", "00FF00", "FFFFFF"];

it.each([
	["the functional header", FUNCTIONAL, ["01", "02", "03", "04", "06", "07", "09", "0A"]],
	["a body module", BODY_MODULE, ["09", "13", "18", "19", "22", "3E"]],
	["the engine ECU", ENGINE_MODULE, ["01", "09", "13", "18", "19", "22", "3E"]],
	["a never-probe ID", { kind: "module", requestId: "7C0" }, []],
	["an unknown header", { kind: "unknown" }, []],
])("allows only the expected services, of all 256, for %s", (_, header, expected) => {
	const services = BYTES.filter((service) => PARAMETERS.some((data) => isCommandAllowed(service + data, header)));

	expect(services).toEqual(expected);
});

it.each(["ATSH", "ATFCSH"])("allows %s only for the diagnostic IDs, of all 2,048", (command) => {
	const neverProbeIds = ["700", "703", "704", "7C0", "7C2", "7D0", "7DF"];

	const ids = STANDARD_IDS.filter((id) => isCommandAllowed(command + id, FUNCTIONAL));

	expect(ids).toEqual(STANDARD_IDS.slice(0x700, 0x7e8).filter((id) => !neverProbeIds.includes(id)));
});

it("rejects the functional, tester and broadcast 29-bit targets", () => {
	const targets = BYTES.filter((target) => !isCommandAllowed(`ATSHDA${target}F1`, FUNCTIONAL));

	expect(targets).toEqual(["33", "F1", "FF"]);
});

it.each(["17F00010", "18DB33F1", "14DA28F1", "18DA28F2", "7e0", "0713"])("rejects the request ID %s", (requestId) => {
	expect(isPermittedRequestId(requestId)).toBe(false);
});

it("allows only 0100 until formatting is verified", () => {
	const pids = BYTES.filter((pid) => isCommandAllowed(`01${pid}`, { kind: "unverified" }));

	expect(pids).toEqual(["00"]);
});

it.each(["04", "14FFFFFF", "1003", "1101", "2701", "2EF19700", "3E80", "22F190", "0902", "1904"])(
	"rejects %s to a module",
	(request) => {
		expect(isCommandAllowed(request, BODY_MODULE)).toBe(false);
	},
);

it.each([
	...["", " ", "\r", "0100\r04", "0100\n", "041", "031", "09025", "at z"],
	...["ATCAF0", "ATCEA40", "ATMA", "ATPP0CSV23", "ATSP6", "ATSP00", "ATM1", "ATTPB", "ATLP", "ATCP14", "STI"],
	...["ATFCSD0104", "ATSH0007C0", "ATSH18DB33F1"],
])("rejects the command %j", (command) => {
	expect(isCommandAllowed(command, FUNCTIONAL)).toBe(false);
});

it("rejects any command with an embedded carriage return", () => {
	const commandArbitrary = fc.oneof(fc.constantFrom("0100", "03", "04", "ATI", "ATSH7", "3E00"), fc.string());
	const headerArbitrary = fc.constantFrom(FUNCTIONAL, BODY_MODULE, ENGINE_MODULE);
	const property = fc.property(commandArbitrary, commandArbitrary, headerArbitrary, (first, second, header) => {
		expect(isCommandAllowed(`${first}\r${second}`, header)).toBe(false);
	});

	fc.assert(property, { seed: 327, numRuns: 1000 });
});
