import fc from "fast-check";
import { decodeExchange } from "./decodeExchange";

function decodeText(protocol, request, text) {
	return decodeExchange({ protocol, request, response: `${text}\r\r>` });
}

it.each([
	["skips the CAN count byte", "6", "03", "7E806430201160125", ["P0116", "P0125"]],
	["keeps hexadecimal digits", "6", "03", "7E80443010A7F", ["P0A7F"]],
	["ignores the echo", "6", "07", "07\r7E8 02 47 00\r7EB 02 47 00", []],
	["does not join the empty lists of two ECUs", "8", "03", "7EC024300\r7E8024300", []],
	["reads past an empty 29-bit list", "9", "03", "18 DA F1 1A 02 43 00\r18 DA F1 0E 04 43 01 21 87", ["P2187"]],
	["ignores unrelated frames", "6", "07", "7E803410582\r7E80447010456\r7E803410D10", ["P0456"]],
	["keeps a list beside a refusal", "6", "0A", "7EA037F0A12\r7E8044A010430", ["P0430"]],
	["reads the list after response pending", "6", "03", "7E8037F0378\r7E80443010302", ["P0302"]],
	["reads lower case", "6", "03", "7e8044301c1a0", ["U01A0"]],
	["removes NUL bytes and accepts mixed line ends", "6", "03", "03\r7E8 04 43 01 0\x003 02\r\n", ["P0302"]],
	[
		"reassembles interleaved lists",
		"6",
		"03",
		"7E81008430301010102\r7E91008430307010702\r7E8210103AAAAAAAAAA\r7E92107035555555555",
		["P0101", "P0102", "P0103", "P0701", "P0702", "P0703"],
	],
	["treats K-line zero pairs as padding", "3", "07", "48 6B 12 47 00 00 00 00 00 00 0C", []],
	["accepts the CRC of J1850 VPW", "2", "03", "48 6B 10 43 01 71 01 74 00 00 FF", ["P0171", "P0174"]],
	["does not split at a code byte of 43", "1", "03", "41 6B 10 43 04 43 43 10 92 34 3F", ["B1234", "C0310", "P0443"]],
	[
		"keeps every line of one ECU",
		"5",
		"03",
		"87 F1 11 43 01 05 01 10 01 15 F9\r87 F1 11 43 01 20 00 00 00 00 ED",
		["P0105", "P0110", "P0115", "P0120"],
	],
	["reads a K-line list that has a count byte", "5", "03", "84 F1 11 43 01 03 00 CD", ["P0300"]],
	["skips the frame number of a freeze frame", "4", "020200", "85 F1 11 42 02 00 03 04 D2", ["P0304"]],
	["reads code 0000 as no freeze frame", "6", "020200", "7E8054202000000", []],
])("%s", (_, protocol, request, text, dtcs) => {
	expect(decodeText(protocol, request, text)).toEqual({ dtcs });
});

it.each([
	[
		"unites the bitmaps of two ECUs",
		"5",
		"86 F1 11 41 00 98 00 00 00 61\r86 F1 18 41 00 80 08 00 01 59",
		["01", "04", "05", "0D", "20"],
	],
	["does not read a PWM header as service 41", "1", "41 6B 10 41 00 80 10 00 00 B1", ["01", "0C"]],
	["reads past a successful bus initialisation", "3", "BUS INIT: OK\r48 6B 11 41 00 80 00 00 00 85", ["01"]],
	["reads data on the line of the search message", "6", "SEARCHING...7E8 06 41 00 80 00 00 00", ["01"]],
])("%s", (_, protocol, text, supportedPids) => {
	expect(decodeText(protocol, "0100", text)).toEqual({ supportedPids });
});

it.each([
	[
		"selects the diesel monitors",
		"7E8064101000F4B40",
		{ monitors: { boostPressure: "complete", particulateFilter: "incomplete" } },
	],
	[
		"reports diesel if any ECU does",
		"7E806410100040000\r7EA064101000C0000",
		{ ignitionType: "compression", monitors: { egr: "unsupported" } },
	],
	["separates the warning light from the count", "7E806410183076500", { milOn: true, dtcCount: 3 }],
	[
		"merges monitors over all ECUs",
		"7E806410100040000\r7EA06410100070100\r7EC06410100040000",
		{ monitors: { catalyst: "complete" } },
	],
	[
		"reads a set status bit as incomplete",
		"7E806410100176505",
		{ monitors: { misfire: "incomplete", catalyst: "incomplete", oxygenSensor: "complete" } },
	],
	[
		"lets one ECU's incomplete monitor prevail",
		"7E806410100070100\r7E906410100040101",
		{ monitors: { catalyst: "incomplete" } },
	],
	[
		"ignores the status bit of an unsupported monitor",
		"7E806410100070100\r7E9064101000400FF",
		{ monitors: { catalyst: "complete" } },
	],
])("%s", (_, text, expected) => {
	expect(decodeText("6", "0101", text)).toMatchObject(expected);
});

it.each([
	["takes the value of the lowest address", "010D", "7E903410D31\r7E803410D30", { values: { "0D": 48 } }],
	["ignores padding", "010D1", "7E803410D3000000000", { values: { "0D": 48 } }],
	["splits several PIDs in any order", "010C0D", "7E806410D0C0C0C80", { values: { "0C": 800, "0D": 12 } }],
	["ignores the optional byte of a single PID", "0106", "7E8044106A080", { values: { "06": 25 } }],
	[
		"gives no value when a message does not split exactly",
		"010607",
		"7E8074106A007076080",
		{ error: "incompleteResponse" },
	],
	["gives no value for short data", "010C", "7E803410C0C", { error: "incompleteResponse" }],
])("%s", (_, request, text, expected) => {
	expect(decodeText("6", request, text)).toEqual(expected);
});

describe("the VIN pattern", () => {
	const lastFrames = "7E8 21 46 57 31 45 54 35 44\r7E8 22 46 43 31 30 33 31 30";

	it.each([
		["follows the CAN item count", "6", `7E8 10 14 49 02 01 31 46 54\r${lastFrames}`, "1FTFW1ETD"],
		["ignores trailing padding", "6", `7E8 10 17 49 02 01 31 46 54\r${lastFrames}\r7E8 23 00 20 FF`, "1FTFW1ETD"],
		[
			"ignores leading padding",
			"6",
			"7E81017490201000000\r7E82131465446573145\r7E82254354446433130\r7E823333130",
			"1FTFW1ETD",
		],
		[
			"keeps a 0 in place of the model year",
			"5",
			[
				"87 F1 11 49 02 01 00 00 00 56 2B",
				"87 F1 11 49 02 02 46 31 42 42 D1",
				"87 F1 11 49 02 03 30 35 43 46 C5",
				"87 F1 11 49 02 04 30 32 37 36 A7",
				"87 F1 11 49 02 05 35 34 39 38 B3",
			].join("\r"),
			"VF1BB05C0",
		],
		[
			"excludes printable J1850 header bytes",
			"2",
			[
				"48 6B 10 49 02 01 00 00 00 32 4E",
				"48 6B 10 49 02 02 47 31 57 46 BD",
				"48 6B 10 49 02 03 35 32 45 38 54",
				"48 6B 10 49 02 04 34 39 37 36 57",
				"48 6B 10 49 02 05 35 34 39 38 6C",
			].join("\r"),
			"2G1WF52E4",
		],
		["is null for a blank VIN", "6", "7E81014490201FFFFFF\r7E821FFFFFFFFFFFFFF\r7E822FFFFFFFFFFFFFF", null],
	])("%s", (_, protocol, text, vinPattern) => {
		expect(decodeText(protocol, "0902", text)).toEqual({ vinPattern });
	});

	it("is an error when K-line messages are missing", () => {
		expect(decodeText("5", "0902", "87 F1 11 49 02 01 00 00 00 56 2B")).toEqual({ error: "incompleteResponse" });
	});
});

it.each([
	["a service that the car lacks", "0A", "7EA 03 7F 0A 11", 0x11],
	["a refused bitmap", "0100", "7E9 03 7F 01 22", 0x22],
	["a clear that one ECU refuses", "04", "7E80144\r7EA037F0422", 0x22],
])("reports %s as a negative response", (_, request, text, negativeResponseCode) => {
	expect(decodeText("6", request, text)).toEqual({ error: "negativeResponse", negativeResponseCode });
});

it.each([
	["NO DATA", "noData"],
	["?", "unknownCommand"],
	["SEARCHING...\r..UNABLE TO CONNECT", "unableToConnect"],
	["NOT CONNECTED", "unableToConnect"],
	["03\rSEARCHING...\rSTOPPED", "requestAborted"],
	["BUS INIT: ...ERROR", "busInitError"],
	["BUS BUSY", "busInitError"],
	["03\rCAN ERROR", "canError"],
	["7E8 10 0A 43 04 01 01 01 02\rBUFFER FULL", "bufferFull"],
	["LV RESET", "lowVoltageReset"],
	["ELM327 v2.1", "lowVoltageReset"],
	["7E8 04 43 01 01 33 <DATA ERROR", "dataError"],
	["7E8 04 43 01 <RX ERROR", "dataError"],
	["7E8 03 41 0D 00", "dataError"],
	["03\rERR94", "internalError"],
	["", "emptyResponse"],
	["7E8 10 0A 43 04 01 01 01 02", "incompleteResponse"],
	["7E8 02 43 00\r7E9 21 07 03 00 00 00 00 00", "incompleteResponse"],
	["7E8 03 7F 03 78", "incompleteResponse"],
	["7E8 04 43 02 01 33", "incompleteResponse"],
])("reports %j as %s", (text, error) => {
	expect(decodeText("6", "03", text)).toEqual({ error });
});

it.each([
	["a banner after an invalid byte", "ATZ", "\xFC\rELM327 v2.1"],
	["an acknowledgement", "ATH1", "ATH1\rOK"],
	["a clear", "04", "7E8037F0478\r7E80144"],
])("accepts %s", (_, request, text) => {
	expect(decodeText("6", request, text)).toEqual({});
});

it("returns a result for any response", () => {
	const token = fc.constantFrom(
		"7E8",
		"18DAF110",
		"486B10",
		"\r",
		"\r7E8",
		"02",
		"06",
		"10",
		"21",
		"41",
		"43",
		"49",
		"7F",
		"01",
	);
	const textArbitrary = fc.array(fc.oneof({ arbitrary: token, weight: 20 }, fc.string({ unit: "binary" })), {
		size: "medium",
	});
	const requestArbitrary = fc.constantFrom("0100", "0101", "010C0D", "020200", "03", "04", "0902", "ATZ");
	const property = fc.property(
		fc.constantFrom(..."123456789"),
		requestArbitrary,
		textArbitrary,
		(protocol, request, tokens) => {
			expect(() => decodeText(protocol, request, tokens.join(""))).not.toThrow();
		},
	);

	fc.assert(property, { seed: 1979, numRuns: 2000 });
});

it.each([
	["6", "7E8100A430401330171\r7E82103010420AAAAAA", ["P0133", "P0171", "P0301", "P0420"]],
	["3", "48 6B 10 43 01 33 01 71 03 01 B0", ["P0133", "P0171", "P0301"]],
])("gives the whole list or an error for every truncation on protocol %s", (protocol, text, dtcs) => {
	const results = [...text].map((_, index) => decodeText(protocol, "03", text.slice(0, index + 1)));

	const lists = results.filter(({ error }) => !error).map((result) => result.dtcs.join());
	expect(new Set(lists)).toEqual(new Set([dtcs.join()]));
});
