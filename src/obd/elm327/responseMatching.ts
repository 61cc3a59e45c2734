import { type Bytes, readUnsigned } from "../frames/bytes";
import type { ParsedMessage } from "../frames/ecuMessage";

const POSITIVE_RESPONSE_OFFSET = 0x40;
const NEGATIVE_RESPONSE_SERVICE = 0x7f;
const RESPONSE_PENDING_CODE = 0x78;

const CURRENT_DATA_SERVICE = 0x01;
const FREEZE_FRAME_SERVICE = 0x02;
const MONITOR_TEST_SERVICE = 0x06;
const VEHICLE_INFORMATION_SERVICE = 0x09;
const READ_DTC_INFORMATION_SERVICE = 0x19;
const READ_DATA_BY_IDENTIFIER_SERVICE = 0x22;

export type MessageKind = "positive" | "negative" | "pending" | "incomplete" | "unrelated";

/** A message counts only if its service and parameter match `request`. Missing bytes might have matched. */
export function classifyMessage({ bytes, isComplete }: ParsedMessage, request: Bytes): MessageKind {
	const service = readUnsigned(request, 0);
	if (bytes[0] === NEGATIVE_RESPONSE_SERVICE) {
		if (!matchesPrefix(bytes, [NEGATIVE_RESPONSE_SERVICE, service])) return "unrelated";
		if (bytes[2] === undefined) return "incomplete";
		return bytes[2] === RESPONSE_PENDING_CODE ? "pending" : "negative";
	}
	const prefix = getEchoedParameters(service, request.slice(1))
		.map((parameters) => [service + POSITIVE_RESPONSE_OFFSET, ...parameters])
		.find((candidate) => matchesPrefix(bytes, candidate));
	if (!prefix) return "unrelated";
	return isComplete && bytes.length >= prefix.length ? "positive" : "incomplete";
}

function matchesPrefix(bytes: Bytes, prefix: Bytes): boolean {
	return bytes.slice(0, prefix.length).every((byte, index) => byte === prefix[index]);
}

/** Returns the alternatives for the bytes that follow the service byte of a positive response. */
function getEchoedParameters(service: number, parameters: Bytes): Bytes[] {
	switch (service) {
		case CURRENT_DATA_SERVICE:
		case MONITOR_TEST_SERVICE:
		case VEHICLE_INFORMATION_SERVICE:
			return parameters.map((identifier) => [identifier]);
		case FREEZE_FRAME_SERVICE:
			return parameters.filter((_, index) => index % 2 === 0).map((pid) => [pid]);
		case READ_DTC_INFORMATION_SERVICE:
			return [parameters.slice(0, 1)];
		case READ_DATA_BY_IDENTIFIER_SERVICE:
			return [parameters.slice(0, 2)];
		default:
			return [[]];
	}
}
