import type { CodeKind, CodeList } from "@/domain/codes/codeScan";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import { isCanProtocol } from "../frames/protocolFamily";
import { type CodeResponse, decodeCodeResponse } from "./codeResponse";
import { MONITOR_STATUS_PID } from "./monitorStatus";
import { getSupportingAddresses } from "./supportedPids";
import { confirmVehicleResponds } from "./vehiclePresence";

export const REQUEST_BY_CODE_KIND: Record<CodeKind, string> = { stored: "03", pending: "07", permanent: "0A" };

const MAX_ATTEMPT_COUNT = 3;
/** An ECU that is silent this many times, while it answers other requests, has nothing to report. */
const CONCLUSIVE_SILENCE_COUNT = 2;

export interface StoredCodesResult {
	stored: CodeList;
	/** The ECUs that sent a list, even an empty one. */
	listingAddresses: string[];
}

interface ListResult {
	isComplete: boolean;
	codes: string[];
	listingAddresses: string[];
}

/** Each ECU must list as many codes as it counted in PID 01. One whose count is unknown must send a list. */
export async function readStoredCodes(
	channel: ElmChannel,
	profile: VehicleProfile,
	dtcCountByAddress: Map<string, number>,
): Promise<StoredCodesResult> {
	const addresses = [...getSupportingAddresses(profile, MONITOR_STATUS_PID), ...dtcCountByAddress.keys()];
	const hasExpectedCodes = ({ codesByAddress }: CodeResponse): boolean =>
		(addresses.length > 0 || codesByAddress.size > 0) &&
		addresses.every((address) => {
			const count = dtcCountByAddress.get(address);
			return count === undefined ? codesByAddress.has(address) : (codesByAddress.get(address)?.length ?? 0) >= count;
		});
	const result = await readCodeList(channel, profile, "stored", hasExpectedCodes);
	return { stored: toCodeList(result), listingAddresses: result.listingAddresses };
}

/**
 * Silence from the whole car means that it reports no pending codes. But where one CAN ECU sends a list, so must
 * each of `storedListingAddresses`.
 */
export async function readPendingCodes(
	channel: ElmChannel,
	profile: VehicleProfile,
	storedListingAddresses: string[],
): Promise<CodeList> {
	const expectedAddresses = isCanProtocol(profile.protocol) ? storedListingAddresses : [];
	const hasExpectedCodes = ({ answeredAddresses }: CodeResponse): boolean =>
		answeredAddresses.length === 0 || includesAll(answeredAddresses, expectedAddresses);
	return toCodeList(await readCodeList(channel, profile, "pending", hasExpectedCodes));
}

/** Most cars before 2010 keep no permanent codes, which reads as "unsupported". */
export async function readPermanentCodes(channel: ElmChannel, profile: VehicleProfile): Promise<CodeList> {
	const result = await readCodeList(channel, profile, "permanent", () => true);
	const isUnsupported = result.isComplete && result.listingAddresses.length === 0;
	return isUnsupported ? { state: "unsupported", codes: [] } : toCodeList(result);
}

/** Repeats the request until one response is conclusive. Codes from every attempt are kept. */
async function readCodeList(
	channel: ElmChannel,
	profile: VehicleProfile,
	kind: CodeKind,
	hasExpectedCodes: (response: CodeResponse) => boolean,
): Promise<ListResult> {
	const emissionsAddresses = getSupportingAddresses(profile, MONITOR_STATUS_PID);
	const responses: CodeResponse[] = [];
	let silenceCount = 0;
	while (responses.length < MAX_ATTEMPT_COUNT) {
		// A K-line or J1850 list has no length, so a short wait could cut it off unnoticed.
		const wait = responses.length === 0 && isCanProtocol(profile.protocol) ? "shortest" : "full";
		const response = decodeCodeResponse(await channel.requestObd(REQUEST_BY_CODE_KIND[kind], wait), profile.protocol);
		responses.push(response);

		const { isIntact, answeredAddresses } = response;
		const heardAddresses = responses.flatMap((attempt) => attempt.heardAddresses);
		const isValid = isIntact && includesAll(answeredAddresses, heardAddresses) && hasExpectedCodes(response);
		const hasSilentEcu = answeredAddresses.length === 0 || !includesAll(answeredAddresses, emissionsAddresses);
		if (isValid && !hasSilentEcu) return mergeResponses(responses, true);

		const respondingAddresses = await confirmVehicleResponds(channel);
		if (isValid && includesAll(respondingAddresses, emissionsAddresses)) silenceCount++;
		if (silenceCount === CONCLUSIVE_SILENCE_COUNT) return mergeResponses(responses, true);
	}
	return mergeResponses(responses, false);
}

function mergeResponses(responses: CodeResponse[], isComplete: boolean): ListResult {
	const lists = responses.flatMap(({ codesByAddress }) => [...codesByAddress]);
	return {
		isComplete,
		codes: [...new Set(lists.flatMap(([, codes]) => codes))].sort(),
		listingAddresses: [...new Set(lists.map(([address]) => address))],
	};
}

function toCodeList({ isComplete, codes }: ListResult): CodeList {
	return { state: isComplete ? "complete" : "incomplete", codes };
}

function includesAll(addresses: string[], expectedAddresses: string[]): boolean {
	return expectedAddresses.every((address) => addresses.includes(address));
}
