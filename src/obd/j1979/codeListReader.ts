import type { CodeKind, CodeList, ReadState } from "@/domain/codes/codeScan";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import { isCanProtocol } from "../frames/protocolFamily";
import { type CodeResponse, decodeCodeResponse } from "./codeResponse";
import { MONITOR_STATUS_PID } from "./monitorStatus";
import { getSupportingAddresses } from "./supportedPids";
import { confirmVehicleResponds } from "./vehiclePresence";

export const REQUEST_BY_CODE_KIND: Record<CodeKind, string> = { stored: "03", pending: "07", permanent: "0A" };

const MAX_ATTEMPT_COUNT = 3;
/** A response that could hide a loss is accepted the second time, if every ECU still answers other requests. */
const REQUIRED_CONFIRMATION_COUNT = 2;
const LEGACY_CODES_PER_MESSAGE = 3;

export interface CodeListResult {
	list: CodeList;
	/** The ECUs that sent a list, even an empty one. */
	listingAddresses: string[];
}

/** Each ECU must list as many codes as it counted in PID 01. One whose count is unknown must send a list. */
export function readStoredCodes(
	channel: ElmChannel,
	profile: VehicleProfile,
	dtcCountByAddress: Map<string, number>,
): Promise<CodeListResult> {
	const addresses = [...getSupportingAddresses(profile, MONITOR_STATUS_PID), ...dtcCountByAddress.keys()];
	const hasExpectedCodes = ({ codesByAddress }: CodeResponse): boolean =>
		(addresses.length > 0 || codesByAddress.size > 0) &&
		addresses.every((address) => {
			const count = dtcCountByAddress.get(address);
			return count === undefined ? codesByAddress.has(address) : (codesByAddress.get(address)?.length ?? 0) >= count;
		});
	return readCodeList(channel, profile, "stored", hasExpectedCodes);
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
	return (await readCodeList(channel, profile, "pending", hasExpectedCodes)).list;
}

export async function readPermanentCodes(channel: ElmChannel, profile: VehicleProfile): Promise<CodeList> {
	return (await readCodeList(channel, profile, "permanent", () => true)).list;
}

/** Repeats the request until one response is conclusive. Codes from every attempt are kept. */
async function readCodeList(
	channel: ElmChannel,
	profile: VehicleProfile,
	kind: CodeKind,
	hasExpectedCodes: (response: CodeResponse) => boolean,
): Promise<CodeListResult> {
	const emissionsAddresses = getSupportingAddresses(profile, MONITOR_STATUS_PID);
	const responses: CodeResponse[] = [];
	const isCan = isCanProtocol(profile.protocol);
	let confirmationCount = 0;
	while (responses.length < MAX_ATTEMPT_COUNT) {
		const wait = responses.length === 0 && isCan ? "shortest" : "full";
		const response = decodeCodeResponse(await channel.requestObd(REQUEST_BY_CODE_KIND[kind], wait), profile.protocol);
		responses.push(response);

		const { isIntact, answeredAddresses } = response;
		const heardAddresses = responses.flatMap((attempt) => attempt.heardAddresses);
		const isValid = isIntact && includesAll(answeredAddresses, heardAddresses) && hasExpectedCodes(response);
		const hasSilentEcu = answeredAddresses.length === 0 || !includesAll(answeredAddresses, emissionsAddresses);
		const couldHideLoss = hasSilentEcu || (!isCan && hasFullLastMessage(response));
		if (isValid && !couldHideLoss) return mergeResponses(responses, getConclusiveState(kind, response));

		const respondingAddresses = await confirmVehicleResponds(channel);
		if (isValid && includesAll(respondingAddresses, emissionsAddresses)) confirmationCount++;
		if (confirmationCount === REQUIRED_CONFIRMATION_COUNT) {
			return mergeResponses(responses, getConclusiveState(kind, response));
		}
	}
	return mergeResponses(responses, "incomplete");
}

/** A K-line or J1850 list has no length, so a full last message may have been followed by one that was lost. */
function hasFullLastMessage({ codesByAddress }: CodeResponse): boolean {
	return [...codesByAddress.values()].some(({ length }) => length > 0 && length % LEGACY_CODES_PER_MESSAGE === 0);
}

/** Most cars before 2010 keep no permanent codes, and ignore the request for them. */
function getConclusiveState(kind: CodeKind, { codesByAddress, answeredAddresses }: CodeResponse): ReadState {
	if (codesByAddress.size > 0) return "complete";
	return kind === "permanent" || answeredAddresses.length > 0 ? "unsupported" : "complete";
}

function mergeResponses(responses: CodeResponse[], state: ReadState): CodeListResult {
	const lists = responses.flatMap(({ codesByAddress }) => [...codesByAddress]);
	return {
		list: { state, codes: [...new Set(lists.flatMap(([, codes]) => codes))].sort() },
		listingAddresses: [...new Set(lists.map(([address]) => address))],
	};
}

function includesAll(addresses: string[], expectedAddresses: string[]): boolean {
	return expectedAddresses.every((address) => addresses.includes(address));
}
