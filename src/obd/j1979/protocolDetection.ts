import type { Protocol } from "@/domain/adapter/adapter";
import { ConnectionError } from "@/domain/adapter/connectionFailure";
import type { ElmChannel } from "../elm327/elmChannel";
import { SUPPORTED_PIDS_REQUEST } from "../elm327/obdRequests";

/** Quick and common protocols come first. K-line is last because each attempt takes seconds. */
const MANUAL_SEARCH_ORDER: Protocol[] = ["6", "8", "1", "7", "9", "2", "3", "4", "5"];

/** Finds and selects the car's protocol. Some cars fail the automatic search but connect when a protocol is named. */
export async function detectProtocol(channel: ElmChannel, likelyProtocol: Protocol | null): Promise<Protocol> {
	if (likelyProtocol && (await probeProtocol(channel, likelyProtocol))) return likelyProtocol;

	const foundProtocol = await channel.searchProtocol();
	for (const protocol of foundProtocol ? [foundProtocol, ...MANUAL_SEARCH_ORDER] : MANUAL_SEARCH_ORDER) {
		if (await probeProtocol(channel, protocol)) return protocol;
	}
	throw new ConnectionError("vehicleNotResponding", `No ECU responded to "${SUPPORTED_PIDS_REQUEST}" on any protocol`);
}

/** A refusal proves the protocol too. */
async function probeProtocol(channel: ElmChannel, protocol: Protocol): Promise<boolean> {
	channel.selectProtocol(protocol);
	const { messages, negativeResponses } = await channel.requestObd(SUPPORTED_PIDS_REQUEST, "full");
	return messages.length + negativeResponses.length > 0;
}
