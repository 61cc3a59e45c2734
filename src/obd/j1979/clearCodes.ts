import type { ClearBlocker, ClearConditions } from "@/domain/clear/clearConditions";
import type { EcuResponse } from "@/domain/clear/clearRecord";
import { listActiveCodes } from "@/domain/codes/codeChanges";
import { type CodeReading, isConclusive } from "@/domain/codes/codeScan";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import type { ElmResponse } from "../elm327/elmResponse";
import { CLEAR_CODES_REQUEST } from "../elm327/obdRequests";
import { readClearConditions } from "./clearConditionsReader";
import { readCodesOnChannel } from "./codeReader";
import { MONITOR_STATUS_PID } from "./monitorStatus";
import { getSupportingAddresses } from "./supportedPids";
import { readVinPattern, type VehicleSession } from "./vehicleSession";

const MAX_CONDITIONS_AGE_MS = 5000;

interface ClearOptions {
	/** The saved reading whose codes the user agreed to clear. */
	confirmedReading: CodeReading;
	/** Called once all checks have passed. The request is sent only if it returns true and they still hold. */
	recordAttempt(): boolean;
}

export type ClearAttempt =
	| { status: "sent"; ecuResponses: EcuResponse[] }
	| { status: "conditionsNotMet"; conditions: ClearConditions }
	| { status: "blocked"; blocker: ClearBlocker };

/** The only sender of service 04. The checks and the request are one job, and the request is never repeated. */
export function clearCodes(
	{ client, profile }: VehicleSession,
	{ confirmedReading, recordAttempt }: ClearOptions,
): Promise<ClearAttempt> {
	// The job takes no AbortSignal, because an abort would discard the response to a request that was sent.
	return client.runExclusive<ClearAttempt>(async (channel) => {
		const blocker = await findVehicleChange(channel, profile, confirmedReading);
		if (blocker) return { status: "blocked", blocker };
		const areConditionsValid = createValidityCheck(channel);
		const conditions = await readClearConditions(channel, profile);
		if (conditions !== "met") return { status: "conditionsNotMet", conditions };
		if (!recordAttempt()) return { status: "blocked", blocker: "saveFailed" };

		const response = await channel.requestObd(CLEAR_CODES_REQUEST, "longest", areConditionsValid);
		if (response.error === "notSent") return { status: "conditionsNotMet", conditions: "rpmUnknown" };
		return { status: "sent", ecuResponses: listEcuResponses(response, profile) };
	});
}

/** The conditions read after this call expire with time, and with a recovery: an engine start resets the adapter. */
function createValidityCheck(channel: ElmChannel): () => boolean {
	const expiryMs = performance.now() + MAX_CONDITIONS_AGE_MS;
	const recoveryCount = channel.getRecoveryCount();
	return () => performance.now() <= expiryMs && channel.getRecoveryCount() === recoveryCount;
}

/** The confirmation can stay open for minutes. The codes also tell apart cars with the same VIN pattern, or none. */
async function findVehicleChange(
	channel: ElmChannel,
	profile: VehicleProfile,
	confirmedReading: CodeReading,
): Promise<ClearBlocker | null> {
	const reading = await readCodesOnChannel(channel, profile);
	if ((await readVinPattern(channel)) !== profile.vinPattern) return "identityChanged";
	if (!isConclusive(reading.stored.state) || !isConclusive(reading.pending.state)) return "incompleteScan";
	const hasSameCodes = listActiveCodes(reading).sort().join() === listActiveCodes(confirmedReading).sort().join();
	return hasSameCodes ? null : "codesChanged";
}

/** Lists each ECU that responded, and each emissions ECU that did not. */
function listEcuResponses({ messages, negativeResponses }: ElmResponse, profile: VehicleProfile): EcuResponse[] {
	const respondingAddresses = [...messages, ...negativeResponses].map(({ address }) => address);
	const addresses = new Set([...getSupportingAddresses(profile, MONITOR_STATUS_PID), ...respondingAddresses]);
	return [...addresses].sort().map((address) => {
		const refusal = negativeResponses.find((response) => response.address === address);
		if (refusal) return { address, result: "refused", negativeResponseCode: refusal.code };
		return { address, result: respondingAddresses.includes(address) ? "accepted" : "noResponse" };
	});
}
