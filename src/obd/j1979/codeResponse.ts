import type { Protocol } from "@/domain/adapter/adapter";
import type { ElmResponse, ResponseError } from "../elm327/elmResponse";
import { decodeCodeMessage } from "./troubleCodes";

/** Service not supported, sub-function not supported and request out of range. */
const UNSUPPORTED_RESPONSE_CODES = [0x11, 0x12, 0x31];
const INTACT_RESPONSE_ERRORS: (ResponseError | null)[] = [null, "noData", "negativeResponse"];

/** One response to service 03, 07 or 0A. */
export interface CodeResponse {
	/** Has an entry, which may be empty, for each ECU that sent a valid list. */
	codesByAddress: Map<string, string[]>;
	/** ECUs that sent a valid list, or said that they lack the service. */
	answeredAddresses: string[];
	/** ECUs that sent anything. */
	heardAddresses: string[];
	isIntact: boolean;
}

/** Returns whether nothing was lost, damaged, or refused for a reason other than lack of support. */
export function isResponseIntact({ error, negativeResponses }: ElmResponse): boolean {
	return (
		INTACT_RESPONSE_ERRORS.includes(error) &&
		negativeResponses.every(({ code }) => UNSUPPORTED_RESPONSE_CODES.includes(code))
	);
}

export function decodeCodeResponse(response: ElmResponse, protocol: Protocol): CodeResponse {
	const { messages, negativeResponses, incompleteAddresses } = response;
	// A repeated line must not make up for a lost one when the codes are counted.
	const distinctMessages = new Map(messages.map((message) => [`${message.address}:${message.bytes}`, message]));
	const lists = [...distinctMessages.values()].map(({ address, bytes }) => ({
		address,
		codes: decodeCodeMessage(bytes, protocol),
	}));
	const codesByAddress = new Map<string, string[]>();
	for (const { address, codes } of lists) {
		if (codes) codesByAddress.set(address, [...(codesByAddress.get(address) ?? []), ...codes]);
	}
	const unsupported = negativeResponses.filter(({ code }) => UNSUPPORTED_RESPONSE_CODES.includes(code));
	return {
		codesByAddress,
		answeredAddresses: [...codesByAddress.keys(), ...unsupported.map(({ address }) => address)],
		heardAddresses: [...[...messages, ...negativeResponses].map(({ address }) => address), ...incompleteAddresses],
		isIntact: isResponseIntact(response) && lists.every(({ codes }) => codes !== null),
	};
}
