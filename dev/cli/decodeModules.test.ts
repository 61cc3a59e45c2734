import { decodeExchange, exchangeSchema } from "./decodeExchange";

it.each([
	[{ request: "19 02 09", response: "7D9 07 59 02 FF 52 06 01 09\r>" }, { moduleDtcs: [{ code: "C1206" }] }],
	[
		{ request: "190209", response: "77D0759021900400A08\r>", codeFormat: "rawHex" },
		{ moduleDtcs: [{ code: "00400A" }] },
	],
	[
		{ request: "1800FF00", response: "7EA025800\r7EB0558010A80E0\r>", responseId: "7eb" },
		{ moduleDtcs: [{ code: "P0A80" }] },
	],
	[{ request: "13B0", response: "7EA025300\r>" }, { moduleDtcs: [] }],
	[
		{ request: "190209", response: "7D9037F1933\r>" },
		{ error: "negativeResponse", negativeResponseCode: 0x33 },
	],
	[{ request: "190209", response: "7D9035902FF\r7DA100B5902FF520601\r>" }, { error: "incompleteResponse" }],
	[{ request: "190209", response: "NO DATA\r>" }, { error: "noData" }],
])("decodes the module exchange %j", (exchange, expected) => {
	expect(decodeExchange(exchangeSchema.parse({ protocol: "6", ...exchange }))).toMatchObject(expected);
});
