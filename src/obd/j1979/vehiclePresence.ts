import { ConnectionError } from "@/domain/adapter/connectionFailure";
import type { ElmChannel } from "../elm327/elmChannel";
import { SUPPORTED_PIDS_REQUEST } from "../elm327/obdRequests";

/**
 * Tells "nothing to report" from "no longer there" after a silence.
 * Returns the addresses of the ECUs that still respond, and throws when none does.
 */
export async function confirmVehicleResponds(channel: ElmChannel): Promise<string[]> {
	let response = await channel.requestObd(SUPPORTED_PIDS_REQUEST, "full");
	if (response.messages.length === 0) {
		// Some K-line ECUs end the session after an unsupported request.
		await channel.closeBusSession();
		response = await channel.requestObd(SUPPORTED_PIDS_REQUEST, "full");
	}
	if (response.messages.length > 0) return response.messages.map(({ address }) => address);

	const failure = response.error === "timeout" ? "adapterNotResponding" : "vehicleNotResponding";
	throw new ConnectionError(failure, `No ECU responded to "${SUPPORTED_PIDS_REQUEST}": error=${response.error}`);
}
