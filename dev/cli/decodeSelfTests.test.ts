import { parseElmResponse } from "@/obd/elm327/elmResponse";
import { decodeSelfTests } from "./decodeSelfTests";

const decodeResponse = (request, text) => decodeSelfTests(parseElmResponse(request, text, "6"), "6");

it.each([
	["0B", 20],
	["0C", 200],
	["11", 2000],
	["2F", 0.2],
])("prints a raw 20 in scaling %s as %d mV, ms or percent", (scalingId, expectedValue) => {
	const { values } = decodeResponse("0621", `7E8 10 0A 46 21 80 ${scalingId} 00 14\r7E8 21 00 00 01 00 00 00 00\r>`);

	expect(values["2180"]).toBeCloseTo(expectedValue);
});

it("merges the bitmaps of several ECUs", () => {
	const result = decodeResponse("06A0", "7E8 06 46 A0 60 00 00 00\r7E9 06 46 A0 C0 00 00 00\r>");

	expect(result).toEqual({ supportedPids: ["A1", "A2", "A3"] });
});

it("ignores the last bit of the last bitmap", () => {
	expect(decodeResponse("06E0", "7E8 06 46 E0 00 00 00 03\r>")).toEqual({ supportedPids: ["FF"] });
});

it("returns null for a message that ends within a record", () => {
	expect(decodeResponse("0621", "7E8 07 46 21 80 0B 00 14 00\r>")).toBeNull();
});
