import type { ModuleCode } from "@/domain/modules/moduleScan";
import type { ElmResponse, ResponseError } from "../elm327/elmResponse";
import { type CodeFormat, decodeModuleCodes } from "./moduleCodes";

/** These describe the messages of some ECU, which may not be the one that was asked. */
const PER_ECU_ERRORS: ResponseError[] = ["incompleteResponse", "negativeResponse"];

export type ModuleResponse =
	| { kind: "codes"; codes: ModuleCode[] }
	| { kind: "negative"; responseCode: number }
	| { kind: "error"; error: ResponseError };

/** Decodes what the module at `responseId` sent in response to a read-codes request. */
export function decodeModuleResponse(response: ElmResponse, responseId: string, format: CodeFormat): ModuleResponse {
	const { error, messages, negativeResponses, incompleteAddresses } = response;
	if (error && !PER_ECU_ERRORS.includes(error)) return { kind: "error", error };
	if (incompleteAddresses.includes(responseId)) return { kind: "error", error: "incompleteResponse" };

	const payloads = messages.filter(({ address }) => address === responseId).map(({ bytes }) => bytes);
	if (payloads.length > 0) {
		const codes = decodeModuleCodes(payloads, format);
		return codes ? { kind: "codes", codes } : { kind: "error", error: "incompleteResponse" };
	}
	const refusal = negativeResponses.find(({ address }) => address === responseId);
	return refusal ? { kind: "negative", responseCode: refusal.code } : { kind: "error", error: "noData" };
}
