import type { ModuleIdentity, ModuleOutcome, ModuleResult, ReadRequest } from "@/domain/modules/moduleScan";
import type { ElmResponse } from "../elm327/elmResponse";
import type { ModuleTarget } from "../elm327/moduleTarget";
import { buildModuleTarget } from "./canIds";
import type { MakeTable } from "./makeTables";
import type { CodeFormat } from "./moduleCodes";
import { decodeModuleResponse } from "./moduleResponse";

/** Negative response codes of ISO 14229. */
export const NRC = {
	serviceNotSupported: 0x11,
	subfunctionNotSupported: 0x12,
	incorrectLength: 0x13,
	busy: 0x21,
	noResponseFromSubnet: 0x25,
	requestOutOfRange: 0x31,
};

/** These reject only the form of a request, so another mask or service may succeed. */
const WRONG_REQUEST_CODES: (number | null)[] = [
	NRC.serviceNotSupported,
	NRC.subfunctionNotSupported,
	NRC.incorrectLength,
	NRC.requestOutOfRange,
];

/** The adapter's maximum. Chips before v2.1 wait no longer than this after response pending. */
const RETRY_WAIT_MS = 1020;
const MAX_BUSY_RETRY_COUNT = 2;

export type RequestModule = (request: string, target: ModuleTarget) => Promise<ElmResponse>;

type ReadAttempt = Pick<ModuleResult, "outcome" | "negativeResponseCode" | "codes">;

/** Tries the make's read requests until one returns the codes, starting with the one that last did. */
export async function readModule(
	requestModule: RequestModule,
	module: ModuleIdentity,
	{ readRequests, codeFormat }: MakeTable,
): Promise<ModuleResult> {
	const requests = new Set(module.readRequest ? [module.readRequest, ...readRequests] : readRequests);
	const unsupportedServices = new Set<string>();
	const refusals: ReadAttempt[] = [];

	for (const request of requests) {
		const service = request.slice(0, 2);
		if (unsupportedServices.has(service)) continue;

		const attempt = await requestCodes(requestModule, module, request, codeFormat);
		if (attempt.outcome === "read") return { ...module, ...attempt, readRequest: request };

		if (WRONG_REQUEST_CODES.includes(attempt.negativeResponseCode)) refusals.push(attempt);
		else if (attempt.outcome !== "noReply") return { ...module, ...attempt };
		if (isServiceUnsupported(attempt)) unsupportedServices.add(service);
	}
	const mostSpecificRefusal = refusals.find((refusal) => !isServiceUnsupported(refusal)) ?? refusals[0];
	return { ...module, ...(mostSpecificRefusal ?? buildUnreadAttempt("noReply")) };
}

export function buildUnreadAttempt(outcome: ModuleOutcome): ReadAttempt {
	return { outcome, negativeResponseCode: null, codes: [] };
}

/** Some modules ignore a service that they lack. */
function isServiceUnsupported({ outcome, negativeResponseCode }: ReadAttempt): boolean {
	return outcome === "noReply" || negativeResponseCode === NRC.serviceNotSupported;
}

async function requestCodes(
	requestModule: RequestModule,
	module: ModuleIdentity,
	request: ReadRequest,
	format: CodeFormat,
): Promise<ReadAttempt> {
	const attemptRead = async (responseWaitMs?: number): Promise<ReadAttempt> =>
		classifyResponse(
			await requestModule(request, buildModuleTarget(module, responseWaitMs)),
			module.responseId,
			format,
		);

	let attempt = await attemptRead();
	for (let retryCount = 0; retryCount < getMaxRetryCount(attempt); retryCount++) {
		const retry = await attemptRead(RETRY_WAIT_MS);
		// Silence must not replace a truncated response, or another service's empty list could stand in for it.
		if (retry.outcome !== "noReply") attempt = retry;
	}
	return attempt;
}

function getMaxRetryCount({ outcome, negativeResponseCode }: ReadAttempt): number {
	if (negativeResponseCode === NRC.busy) return MAX_BUSY_RETRY_COUNT;
	return outcome === "read" || outcome === "refused" ? 0 : 1;
}

function classifyResponse(response: ElmResponse, responseId: string, format: CodeFormat): ReadAttempt {
	const decoded = decodeModuleResponse(response, responseId, format);
	if (decoded.kind === "codes") return { outcome: "read", negativeResponseCode: null, codes: decoded.codes };
	if (decoded.kind === "negative") {
		if (decoded.responseCode === NRC.noResponseFromSubnet) return buildUnreadAttempt("noReply");
		return { outcome: "refused", negativeResponseCode: decoded.responseCode, codes: [] };
	}
	if (decoded.error === "noData") return buildUnreadAttempt("noReply");
	const isAdapterLimit = decoded.error === "unknownCommand" || isFlowControlMissing(response, responseId);
	return buildUnreadAttempt(isAdapterLimit ? "adapterUnsupported" : "incomplete");
}

/** A module stops after its first frame when the adapter sends no flow control frame to it. */
function isFlowControlMissing({ error, text }: ElmResponse, responseId: string): boolean {
	return (
		error === "incompleteResponse" && new RegExp(`${responseId}1[0-9A-F]{15}$`, "i").test(text.replaceAll(" ", ""))
	);
}
