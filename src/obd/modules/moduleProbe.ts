import type { ModuleAddress } from "@/domain/modules/moduleScan";
import type { ElmResponse, ResponseError } from "../elm327/elmResponse";
import type { ModuleTarget } from "../elm327/moduleTarget";
import { buildModuleTarget } from "./canIds";
import { NRC, type RequestModule } from "./moduleReader";

const TESTER_PRESENT_REQUEST = "3E00";
/** Some KWP modules ignore tester present with a subfunction. */
const BARE_TESTER_PRESENT_REQUEST = "3E";

/** Normal traffic parses as damaged or incomplete frames, and a gateway reports silence as a negative response. */
const SILENCE_ERRORS: (ResponseError | null)[] = ["noData", "dataError", "incompleteResponse", "negativeResponse"];

/** The digits after the CAN ID in the longest response to a probe, a refusal such as `03 7F 3E 12`. */
const PROBE_RESPONSE_DIGIT_COUNT = 8;

export type ProbeResult =
	{ outcome: "found"; responseIds: string[] } | { outcome: "noReply" | "incomplete" | "adapterUnsupported" };

/** Asks whether a module is present. Unless it finds one or gets a clean NO DATA, it asks once more. */
export async function probeTarget(
	requestModule: RequestModule,
	target: ModuleTarget,
	request = TESTER_PRESENT_REQUEST,
): Promise<ProbeResult> {
	const response = await requestModule(request, target);
	const result = classifyProbeResponse(response, target);
	if (result.outcome === "found" || response.error === "noData") return result;
	return classifyProbeResponse(await requestModule(request, target), target);
}

export async function probeTableAddress(requestModule: RequestModule, address: ModuleAddress): Promise<ProbeResult> {
	const target = buildModuleTarget(address);
	const result = await probeTarget(requestModule, target);
	return result.outcome === "noReply" ? probeTarget(requestModule, target, BARE_TESTER_PRESENT_REQUEST) : result;
}

function classifyProbeResponse(response: ElmResponse, { requestId, responseFilter }: ModuleTarget): ProbeResult {
	const { messages, negativeResponses, incompleteAddresses, isPending, error } = response;
	const refusals = negativeResponses.filter(({ code }) => code !== NRC.noResponseFromSubnet);
	const addresses = [...messages, ...refusals].map(({ address }) => address);
	if (isPending) addresses.push(...incompleteAddresses);
	// Some clones acknowledge a filter and then ignore it.
	const responseIds = addresses.filter(
		(address) => responseFilter.kind === "range" || address === responseFilter.responseId,
	);

	if (responseIds.length > 0) return { outcome: "found", responseIds };
	if (error === "unknownCommand") return { outcome: "adapterUnsupported" };
	const isSilent = SILENCE_ERRORS.includes(error) && !isPossiblyTruncated(response, requestId);
	return { outcome: isSilent ? "noReply" : "incomplete" };
}

/** Output shorter than a probe response may be the start of one, so it does not prove that no module is there. */
function isPossiblyTruncated({ error, text }: ElmResponse, requestId: string): boolean {
	return error !== "noData" && text.replace(/\s/g, "").length < requestId.length + PROBE_RESPONSE_DIGIT_COUNT;
}
