import fc from "fast-check";
import { z } from "zod";
import { parseElmResponse } from "@/obd/elm327/elmResponse";
import { connectTerminal } from "../../../../dev/simulator/terminal.test.support";
import { FUZZ_PARAMETERS } from "../runSize";
import { TEST_CARS } from "../testCars";
import { buildMutatedArbitrary } from "./mutations";

jest.useFakeTimers();

const CAR = TEST_CARS["two-ecu-engine-fault"];
const PROTOCOLS = [..."123456789"];
const REQUESTS = ["0100", "0101", "010C", "020200", "03", "04", "07", "0601", "0902"];
/** The two halves of the serial number of `CAR.vin`, in hexadecimal. */
const VIN_SERIAL_PATTERN = /353237|343631/;

const addressSchema = z.string().regex(/^([0-9A-F]{2,3}|[0-9A-F]{8})$/);
const byteSchema = z.int().min(0).max(0xff);
const responseSchema = z
	.object({
		messages: z.array(z.object({ address: addressSchema, bytes: z.array(byteSchema).min(1) })),
		negativeResponses: z.array(z.object({ address: addressSchema, code: byteSchema })),
		incompleteAddresses: z.array(addressSchema),
		error: z.string().nullable(),
	})
	.refine(({ messages, error }) => messages.length > 0 || error !== null, "Expected a message or an error");

const tokenArbitrary = fc.oneof(
	{ arbitrary: fc.constantFrom(..."0123456789ABCDEF \r"), weight: 12 },
	{
		arbitrary: fc.constantFrom("\r7E8", "\r18DAF110", "\r486B10", "\r83F110", "41", "43", "7F", "10", "21"),
		weight: 6,
	},
	fc.constantFrom("NO DATA", "SEARCHING...", "BUS INIT: ", "OK", "?", ">"),
	fc.nat(0xff).map((charCode) => String.fromCharCode(charCode)),
);

/** Generates mutations of the simulator's response to each of `requests`, on every protocol. */
function buildMutatedExchangeArbitrary(requests, mutationNames) {
	const arbitraries = PROTOCOLS.flatMap((protocol) => {
		const { sendCommands } = connectTerminal({ ...CAR, protocol });
		return requests.map((request) =>
			buildMutatedArbitrary([...sendCommands(request)], tokenArbitrary, mutationNames).map((tokens) => ({
				protocol,
				request,
				text: tokens.join(""),
			})),
		);
	});
	return fc.oneof(...arbitraries);
}

const randomExchangeArbitrary = fc.record({
	protocol: fc.constantFrom(...PROTOCOLS),
	request: fc.constantFrom(...REQUESTS),
	text: fc.array(tokenArbitrary, { maxLength: 40, size: "max" }).map((tokens) => tokens.join("")),
});

it("parses any text into well-formed messages or an error", () => {
	const exchangeArbitrary = fc.oneof(randomExchangeArbitrary, buildMutatedExchangeArbitrary(REQUESTS));
	const property = fc.property(exchangeArbitrary, ({ protocol, request, text }) => {
		const response = parseElmResponse(request, text, protocol);

		return responseSchema.safeParse(response).success;
	});

	fc.assert(property, FUZZ_PARAMETERS);
});

it("masks the serial number in a damaged VIN response that arrives after any request", () => {
	// Inserted digits could form a valid frame of another service, which is not masked.
	const exchangeArbitrary = buildMutatedExchangeArbitrary(
		["0902"],
		["remove", "removeHead", "removeTail", "repeatTail"],
	);
	const property = fc.property(exchangeArbitrary, fc.constantFrom(...REQUESTS), ({ protocol, text }, request) => {
		const response = parseElmResponse(request, text, protocol);

		return !VIN_SERIAL_PATTERN.test(response.text.replaceAll(" ", ""));
	});

	fc.assert(property, FUZZ_PARAMETERS);
});
