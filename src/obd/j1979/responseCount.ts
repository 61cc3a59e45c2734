import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { EcuMessage } from "../frames/ecuMessage";
import { getFrameCount } from "../frames/isoTp";
import { getRecordLength, type PidService } from "./pidRecords";

const MAX_RESPONSE_COUNT = 0xf;

/** An ECU can answer these whatever its service 01 bitmap says. */
const UNLISTED_PIDS = ["00", "02"];

/**
 * The digit after a request makes the adapter stop listening after that many frames, summed over all ECUs.
 * Too high a count costs time but too low a count loses data, so the larger of two estimates is used.
 */
export interface ResponseCounter {
	/** Returns an empty string when the count does not fit one digit. */
	getDigit(pids: string[]): string;
	/** Learns from a response that no digit cut short. */
	observeResponse(pids: string[], messages: EcuMessage[]): void;
}

export function createResponseCounter(profile: VehicleProfile, service: PidService): ResponseCounter {
	const observedCounts = new Map<string, number>();

	function predictFrameCount(pids: string[]): number {
		const messageLengths = profile.ecus
			.map(({ supportedPids }) => pids.filter((pid) => supportedPids.includes(pid) || UNLISTED_PIDS.includes(pid)))
			.filter((answeredPids) => answeredPids.length > 0)
			.map((answeredPids) => answeredPids.reduce((length, pid) => length + (getRecordLength(service, pid) ?? 0), 1));
		return countFrames(messageLengths);
	}

	return {
		getDigit: (pids) => {
			const count = Math.max(predictFrameCount(pids), observedCounts.get(pids.join()) ?? 0);
			return count > 0 && count <= MAX_RESPONSE_COUNT ? count.toString(16).toUpperCase() : "";
		},
		observeResponse: (pids, messages) => {
			observedCounts.set(pids.join(), countFrames(messages.map(({ bytes }) => bytes.length)));
		},
	};
}

function countFrames(messageLengths: number[]): number {
	return messageLengths.reduce((count, length) => count + getFrameCount(length), 0);
}
