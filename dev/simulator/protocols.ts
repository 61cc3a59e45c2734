import { formatHex } from "./bytes";
import type { Ecu, ProtocolNumber } from "./scenarios/scenario";

/** The physical addresses of one ECU or module, in hexadecimal. */
export interface NodeHeaders {
	requestHeader: string;
	responseHeader: string;
}

export interface Protocol {
	/** Protocols with the same `bus` can exchange frames; the others are electrically incompatible. */
	bus: "pwm" | "vpw" | "iso9141" | "kwpSlowInit" | "kwpFastInit" | "can500" | "can250";
	family: "j1850" | "kLine" | "can";
	functionalHeader: string;
	getEcuHeaders(ecu: Ecu): NodeHeaders;
}

export const CAN_RESPONSE_ID_OFFSET = 8;

/** Returns a `getEcuHeaders` that replaces `xx` in both templates with the ECU's node address. */
function createHeaderGetter(requestTemplate: string, responseTemplate: string): Protocol["getEcuHeaders"] {
	return ({ nodeAddress }) => ({
		requestHeader: requestTemplate.replace("xx", formatHex(nodeAddress, 2)),
		responseHeader: responseTemplate.replace("xx", formatHex(nodeAddress, 2)),
	});
}

function getCan11Headers({ canId }: Ecu): NodeHeaders {
	return { requestHeader: formatHex(canId, 3), responseHeader: formatHex(canId + CAN_RESPONSE_ID_OFFSET, 3) };
}

const PWM_HEADERS = { functionalHeader: "616AF1", getEcuHeaders: createHeaderGetter("C4xxF1", "416Bxx") };
const VPW_AND_ISO_HEADERS = { functionalHeader: "686AF1", getEcuHeaders: createHeaderGetter("6CxxF1", "486Bxx") };
const KWP_HEADERS = { functionalHeader: "C033F1", getEcuHeaders: createHeaderGetter("80xxF1", "80F1xx") };
const CAN_11_HEADERS = { functionalHeader: "7DF", getEcuHeaders: getCan11Headers };
const CAN_29_HEADERS = { functionalHeader: "18DB33F1", getEcuHeaders: createHeaderGetter("18DAxxF1", "18DAF1xx") };

export const PROTOCOLS: Record<ProtocolNumber, Protocol> = {
	"1": { bus: "pwm", family: "j1850", ...PWM_HEADERS },
	"2": { bus: "vpw", family: "j1850", ...VPW_AND_ISO_HEADERS },
	"3": { bus: "iso9141", family: "kLine", ...VPW_AND_ISO_HEADERS },
	"4": { bus: "kwpSlowInit", family: "kLine", ...KWP_HEADERS },
	"5": { bus: "kwpFastInit", family: "kLine", ...KWP_HEADERS },
	"6": { bus: "can500", family: "can", ...CAN_11_HEADERS },
	"7": { bus: "can500", family: "can", ...CAN_29_HEADERS },
	"8": { bus: "can250", family: "can", ...CAN_11_HEADERS },
	"9": { bus: "can250", family: "can", ...CAN_29_HEADERS },
};

export function isProtocolNumber(text: string): text is ProtocolNumber {
	return text in PROTOCOLS;
}
