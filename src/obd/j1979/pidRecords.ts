import { type Bytes, formatHexBytes } from "../frames/bytes";
import type { EcuMessage } from "../frames/ecuMessage";
import { findSensor } from "./sensorTable";

/** Service 01 reads current values, and service 02 the values of the freeze frame. */
export type PidService = "01" | "02";

/** One ECU's data for one PID. */
export interface PidRecord {
	address: string;
	pid: string;
	bytes: Bytes;
}

/** The lengths of the PIDs that hold flags, bitmaps or codes rather than a sensor value. */
const STATUS_PID_LENGTHS = [
	{ byteCount: 1, pids: ["12", "13", "1C", "1D", "1E", "51", "5F"] },
	{ byteCount: 2, pids: ["02", "03", "65"] },
	{ byteCount: 4, pids: ["00", "01", "20", "40", "41", "4F", "50", "60", "80", "A0", "C0"] },
];

/** Service 02 follows each PID with a frame number, in the request and in the response. */
const FRAME_NUMBER_BY_SERVICE: Record<PidService, Bytes> = { "01": [], "02": [0] };

export function buildPidRequest(service: PidService, pids: string[]): string {
	return service + pids.map((pid) => pid + formatHexBytes(FRAME_NUMBER_BY_SERVICE[service])).join("");
}

/** Returns the bytes that `pid` and its data take in a response, or null for a PID of unknown length. */
export function getRecordLength(service: PidService, pid: string): number | null {
	const definition = findSensor(pid) ?? STATUS_PID_LENGTHS.find(({ pids }) => pids.includes(pid));
	return definition ? getDataOffset(service) + definition.byteCount : null;
}

function getDataOffset(service: PidService): number {
	return 1 + FRAME_NUMBER_BY_SERVICE[service].length;
}

/**
 * Splits a response to `pids` into records. Only the known lengths delimit them, so a message that does not split
 * exactly gives no record at all rather than a value under the wrong PID.
 */
export function splitPidRecords({ address, bytes }: EcuMessage, service: PidService, pids: string[]): PidRecord[] {
	const records: PidRecord[] = [];
	const remainingPids = new Set(pids);
	let remainingBytes = bytes.slice(1);
	do {
		const pid = formatHexBytes(remainingBytes.slice(0, 1));
		const length = getRecordLength(service, pid);
		if (!remainingPids.delete(pid) || length === null || remainingBytes.length < length) return [];
		records.push({ address, pid, bytes: remainingBytes.slice(getDataOffset(service), length) });
		remainingBytes = remainingBytes.slice(length);
		// Some ECUs append zeros, or an optional byte that is unambiguous only after a single PID.
	} while (pids.length > 1 && remainingBytes.some((byte) => byte !== 0));
	return records;
}

export function findRecord(records: PidRecord[], pid: string, address: string | undefined): PidRecord | null {
	return records.find((record) => record.pid === pid && record.address === address) ?? null;
}

export function decodeSensorValue(record: PidRecord | null): number | null {
	return record && (findSensor(record.pid)?.decode(record.bytes) ?? null);
}
