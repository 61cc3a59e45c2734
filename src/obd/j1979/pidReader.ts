import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import type { ResponseWait } from "../elm327/responseTiming";
import { isCanProtocol } from "../frames/protocolFamily";
import { type Backoff, createBackoff } from "./backoff";
import { buildPidRequest, type PidRecord, type PidService, splitPidRecords } from "./pidRecords";
import { createResponseCounter } from "./responseCount";
import { confirmVehicleResponds } from "./vehiclePresence";

/** A request must fit one CAN frame. */
const MAX_PIDS_PER_REQUEST: Record<PidService, number> = { "01": 6, "02": 3 };

export interface PidReaderOptions {
	profile: VehicleProfile;
	service: PidService;
	/** Whether a request may end in a response-count digit, which cuts off an ECU that the profile does not list. */
	usesResponseCount: boolean;
}

/** Returns whether `records` hold everything that the caller expects for `pid`. */
export type IsPidAnswered = (pid: string, records: PidRecord[]) => boolean;

/**
 * Reads PIDs with three optimisations: several PIDs per request, a response-count digit and the shortest wait.
 * Whatever is missing is asked for again without them, and an optimisation that lost a value is suspended.
 */
export interface PidReader {
	/** Groups `pids` into requests of even size. */
	splitIntoBatches(pids: string[]): string[][];
	readBatch(channel: ElmChannel, pids: string[], isAnswered: IsPidAnswered): Promise<PidRecord[]>;
	readAll(channel: ElmChannel, pids: string[], isAnswered: IsPidAnswered): Promise<PidRecord[]>;
}

export function createPidReader({ profile, service, usesResponseCount }: PidReaderOptions): PidReader {
	const responseCounter = createResponseCounter(profile, service);
	const multiPid = createBackoff();
	const responseCount = createBackoff();
	const shortWait = createBackoff();
	/** PIDs that the fallbacks could not read either get them less often, so that they do not slow the others. */
	const fallbacksBySilentPid = new Map<string, Backoff>();

	function splitIntoBatches(pids: string[]): string[][] {
		const maxSize = isCanProtocol(profile.protocol) && multiPid.tryUse() ? MAX_PIDS_PER_REQUEST[service] : 1;
		const batchCount = Math.ceil(pids.length / maxSize);
		const getStartIndex = (batchIndex: number): number => Math.ceil((batchIndex * pids.length) / batchCount);
		return Array.from({ length: batchCount }, (_, index) => pids.slice(getStartIndex(index), getStartIndex(index + 1)));
	}

	async function requestPids(
		channel: ElmChannel,
		pids: string[],
		wait: ResponseWait,
		digit = "",
	): Promise<PidRecord[]> {
		const { messages } = await channel.requestObd(buildPidRequest(service, pids) + digit, wait);
		if (wait === "full") responseCounter.observeResponse(pids, messages);
		return messages.flatMap((message) => splitPidRecords(message, service, pids));
	}

	async function readBatch(channel: ElmChannel, pids: string[], isAnswered: IsPidAnswered): Promise<PidRecord[]> {
		const digit = usesResponseCount && responseCount.tryUse() ? responseCounter.getDigit(pids) : "";
		const records = await requestPids(channel, pids, shortWait.tryUse() ? "shortest" : "adaptive", digit);
		const isMissing = (pid: string): boolean => !isAnswered(pid, records);
		const retryPids = pids.filter(isMissing).filter((pid) => fallbacksBySilentPid.get(pid)?.tryUse() ?? true);
		if (retryPids.length === 0) return records;

		if (records.length === 0) await confirmVehicleResponds(channel);
		records.push(...(await requestPids(channel, pids, "full")));
		const missingPids = retryPids.filter(isMissing);
		if (missingPids.length < retryPids.length) (digit === "" ? shortWait : responseCount).reportFailure();
		if (pids.length === 1) {
			missingPids.forEach(reportSilentPid);
			return records;
		}

		for (const pid of missingPids) records.push(...(await readBatch(channel, [pid], isAnswered)));
		if (!missingPids.every(isMissing)) multiPid.reportFailure();
		return records;
	}

	function reportSilentPid(pid: string): void {
		const fallbacks = fallbacksBySilentPid.get(pid) ?? createBackoff();
		fallbacks.reportFailure();
		fallbacksBySilentPid.set(pid, fallbacks);
	}

	async function readAll(channel: ElmChannel, pids: string[], isAnswered: IsPidAnswered): Promise<PidRecord[]> {
		const records: PidRecord[] = [];
		for (const batch of splitIntoBatches(pids)) records.push(...(await readBatch(channel, batch, isAnswered)));
		return records;
	}

	return { splitIntoBatches, readBatch, readAll };
}
