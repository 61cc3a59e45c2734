import { type CodeReading, EMPTY_CODE_READING } from "@/domain/codes/codeScan";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import { readPendingCodes, readPermanentCodes, readStoredCodes } from "./codeListReader";
import { readEmissionsStatus } from "./emissionsReader";
import { readFreezeFrames } from "./freezeFrameReader";
import type { VehicleSession } from "./vehicleSession";

export interface ReadCodesOptions {
	signal?: AbortSignal;
	/** Called after each field, with the later fields still "notRead". */
	onProgress?(partial: CodeReading): void;
}

/** A step that fails is marked "incomplete". A lost link, a dead adapter or a silent car throws `ConnectionError`. */
export function readCodes(
	session: VehicleSession,
	{ signal, onProgress }: ReadCodesOptions = {},
): Promise<CodeReading> {
	return session.client.runExclusive((channel) => readCodesOnChannel(channel, session.profile, onProgress), signal);
}

/** `readCodes` for a job that already has the adapter. */
export async function readCodesOnChannel(
	channel: ElmChannel,
	profile: VehicleProfile,
	onProgress?: ReadCodesOptions["onProgress"],
): Promise<CodeReading> {
	let reading = EMPTY_CODE_READING;
	function reportField(field: Partial<CodeReading>): void {
		reading = { ...reading, ...field };
		onProgress?.(reading);
	}

	const { emissionsStatus, dtcCountByAddress } = await readEmissionsStatus(channel, profile);
	reportField({ emissionsStatus });
	const { list: stored, listingAddresses } = await readStoredCodes(channel, profile, dtcCountByAddress);
	reportField({ stored });
	reportField({ pending: await readPendingCodes(channel, profile, listingAddresses) });
	reportField({ permanent: await readPermanentCodes(channel, profile) });
	reportField({ freezeFrames: await readFreezeFrames(channel, profile, dtcCountByAddress) });
	return reading;
}
