import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import type { ElmClient } from "../elm327/elmClient";
import { VIN_REQUEST } from "../elm327/obdRequests";
import type { ResponseWait } from "../elm327/responseTiming";
import { discoverEcus, hasEveryBitmap } from "./ecuDiscovery";
import { detectProtocol } from "./protocolDetection";
import { confirmVehicleResponds } from "./vehiclePresence";
import { decodeVinPattern } from "./vinPattern";

export interface VehicleSession {
	client: ElmClient;
	profile: VehicleProfile;
}

export interface VehicleSessionOptions {
	/** The profile of the car that the adapter is expected to be in. */
	cachedProfile: VehicleProfile | null;
	signal?: AbortSignal;
}

/** Identifies the connected car. The VIN is always read, and discovery is skipped if it confirms `cachedProfile`. */
export function openVehicleSession(
	client: ElmClient,
	{ cachedProfile, signal }: VehicleSessionOptions,
): Promise<VehicleSession> {
	return client.runExclusive(async (channel) => {
		if (cachedProfile && (await confirmProfile(channel, cachedProfile))) return { client, profile: cachedProfile };

		const protocol = await detectProtocol(channel, cachedProfile?.protocol ?? null);
		const ecus = await discoverEcus(channel);
		return { client, profile: { protocol, ecus, vinPattern: await readVinPattern(channel) } };
	}, signal);
}

async function confirmProfile(channel: ElmChannel, profile: VehicleProfile): Promise<boolean> {
	if (profile.vinPattern === null || !hasEveryBitmap(profile.ecus)) return false;
	channel.selectProtocol(profile.protocol);
	return (await requestVinPattern(channel, "shortest")) === profile.vinPattern;
}

/** Returns null only for a car that still responds. Many cars before 2005 report no VIN. */
export async function readVinPattern(channel: ElmChannel): Promise<string | null> {
	const vinPattern = (await requestVinPattern(channel, "full")) ?? (await requestVinPattern(channel, "full"));
	if (vinPattern === null) await confirmVehicleResponds(channel);
	return vinPattern;
}

async function requestVinPattern(channel: ElmChannel, responseWait: ResponseWait): Promise<string | null> {
	return decodeVinPattern((await channel.requestObd(VIN_REQUEST, responseWait)).messages);
}
