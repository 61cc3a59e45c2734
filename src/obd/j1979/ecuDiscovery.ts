import { ConnectionError } from "@/domain/adapter/connectionFailure";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import { buildPidRequest, findRecord, type PidRecord, splitPidRecords } from "./pidRecords";
import { BITMAP_PIDS, decodeSupportBitmap, FIRST_BITMAP_PID, getSupportingAddresses } from "./supportedPids";

type Ecus = VehicleProfile["ecus"];

const MAX_ATTEMPT_COUNT = 3;
/** Nothing says how many ECUs a car has, so two undamaged responses are combined. */
const ENUMERATION_RESPONSE_COUNT = 2;
const MAX_ENUMERATION_ATTEMPT_COUNT = 5;

/** Lists the emissions ECUs and the service 01 PIDs that each supports. */
export async function discoverEcus(channel: ElmChannel): Promise<Ecus> {
	const records = await enumerateEcus(channel);
	for (const pid of BITMAP_PIDS) {
		const expectedAddresses = getSupportingAddresses({ ecus: buildEcus(records) }, pid);
		const isAnswered = (): boolean => expectedAddresses.every((address) => findRecord(records, pid, address) !== null);
		for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && !isAnswered(); attempt++) {
			records.push(...(await requestBitmap(channel, pid)).records);
		}
	}
	return buildEcus(records);
}

/** A bitmap PID stays in an ECU's list only while that bitmap is announced and has not arrived. */
export function hasEveryBitmap(ecus: Ecus): boolean {
	return ecus.every(({ supportedPids }) => !supportedPids.some((pid) => BITMAP_PIDS.includes(pid)));
}

async function enumerateEcus(channel: ElmChannel): Promise<PidRecord[]> {
	const records: PidRecord[] = [];
	let intactCount = 0;
	for (
		let attempt = 0;
		attempt < MAX_ENUMERATION_ATTEMPT_COUNT && intactCount < ENUMERATION_RESPONSE_COUNT;
		attempt++
	) {
		const response = await requestBitmap(channel, FIRST_BITMAP_PID);
		records.push(...response.records);
		if (response.isIntact) intactCount++;
	}
	if (records.length === 0) throw new ConnectionError("vehicleNotResponding", "No ECU listed its supported PIDs");
	return records;
}

async function requestBitmap(channel: ElmChannel, pid: string): Promise<{ records: PidRecord[]; isIntact: boolean }> {
	const { messages, error } = await channel.requestObd(buildPidRequest("01", [pid]), "full");
	return { records: messages.flatMap((message) => splitPidRecords(message, "01", [pid])), isIntact: error === null };
}

function buildEcus(records: PidRecord[]): Ecus {
	return [...new Set(records.map(({ address }) => address))].sort().map((address) => {
		const bitmaps = records.filter((record) => record.address === address);
		const pids = new Set(bitmaps.flatMap(({ pid, bytes }) => decodeSupportBitmap(pid, bytes)));
		for (const { pid } of bitmaps) pids.delete(pid);
		return { address, supportedPids: [...pids].sort() };
	});
}
