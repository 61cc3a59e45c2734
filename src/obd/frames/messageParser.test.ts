import fc from "fast-check";
import { formatHexBytes } from "./bytes";
import { getFrameCount } from "./isoTp";
import { parseMessages } from "./messageParser";

const SEED = { seed: 15_765 };

function listCompleteMessages(lines, protocol) {
	return parseMessages(lines, protocol)
		.messages.filter(({ isComplete }) => isComplete)
		.map(({ address, bytes }) => `${address}:${formatHexBytes(bytes)}`);
}

function encodeCanLines(address, payload) {
	const formatLine = (data) => address + formatHexBytes(data).padEnd(16, "A");
	if (payload.length <= 7) return [formatLine([payload.length, ...payload])];
	const lines = [formatLine([0x10 | (payload.length >> 8), payload.length & 0xff, ...payload.slice(0, 6)])];
	for (let offset = 6; offset < payload.length; offset += 7) {
		lines.push(formatLine([0x20 | (lines.length % 16), ...payload.slice(offset, offset + 7)]));
	}
	return lines;
}

const payloadArbitrary = fc.array(fc.nat(255), { minLength: 1, maxLength: 300, size: "max" });

it.each([
	["an 11-bit frame without its padding", "6", "7E8 03 41 0D 2A 00 00 00 00", "7E8:410D2A"],
	["a 29-bit frame", "7", "18 DA F1 0E 03 41 0D 2A", "18DAF10E:410D2A"],
	["a lower-case frame", "8", "7ea03410d2a", "7EA:410D2A"],
	["an ISO 9141 frame", "3", "48 6B 11 41 0D 2A 3C", "11:410D2A"],
	["a KWP frame with its length in the format byte", "5", "83 F1 11 41 0D 2A FD", "11:410D2A"],
	["a KWP frame with a length byte", "4", "80 F1 11 03 41 0D 2A FD", "11:410D2A"],
	["a J1850 frame, which ends in a CRC", "2", "48 6B 10 42 0D 00 54 CC", "10:420D0054"],
])("parses %s", (_, protocol, line, expected) => {
	expect(listCompleteMessages([line], protocol)).toEqual([expected]);
});

it.each([
	["a single frame shorter than its length byte", "6", ["7E8 04 41 0C 1A"]],
	["a frame that lost one digit", "6", ["7E8 04 43 01 1 33 00 00 00"]],
	["a first frame alone", "6", ["7E8 10 08 43 03 01 01 01 02"]],
	["a consecutive frame alone", "6", ["7E8 21 01 03 00 00 00 00 00"]],
	["a skipped sequence number", "6", ["7E8 10 08 43 03 01 01 01 02", "7E8 22 01 03 00 00 00 00 00"]],
	["a short first frame", "6", ["7E8 10 08 43 03 01 01", "7E8 21 01 03 00 00 00 00 00"]],
	["a line printed with headers off", "6", ["43 01 01 33"]],
	["a wrong checksum", "3", ["48 6B 11 41 0D 2B 3C"]],
	["a KWP frame shorter than its header says", "5", ["87 F1 11 43 01 33"]],
])("yields no complete message for %s", (_, protocol, lines) => {
	expect(listCompleteMessages(lines, protocol)).toEqual([]);
});

it("rejects a K-line frame with an unpaired digit even when its checksum matches", () => {
	expect(listCompleteMessages(["48 6B 11 41 0D 2A 3C 5"], "3")).toEqual([]);
});

it("reassembles any two interleaved messages", () => {
	const property = fc.property(payloadArbitrary, payloadArbitrary, (first, second) => {
		const lines = [...encodeCanLines("7E8", first).entries(), ...encodeCanLines("7EA", second).entries()]
			.sort(([left], [right]) => left - right)
			.map(([, line]) => line);

		expect(listCompleteMessages(lines, "6")).toEqual([`7E8:${formatHexBytes(first)}`, `7EA:${formatHexBytes(second)}`]);
	});

	fc.assert(property, SEED);
});

it("never completes a message that lost a frame", () => {
	const property = fc.property(payloadArbitrary, fc.nat(), (payload, lostIndex) => {
		const lines = encodeCanLines("7E8", payload);
		lines.splice(lostIndex % lines.length, 1);

		expect(listCompleteMessages(lines, "6")).toEqual([]);
	});

	fc.assert(property, SEED);
});

it("predicts the frame count of any payload", () => {
	const property = fc.property(payloadArbitrary, (payload) => {
		expect(getFrameCount(payload.length)).toBe(encodeCanLines("7E8", payload).length);
	});

	fc.assert(property, SEED);
});
