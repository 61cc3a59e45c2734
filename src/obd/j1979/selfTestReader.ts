import type { SelfTestReading } from "@/domain/selfTests/selfTestScan";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import type { EcuMessage } from "../frames/ecuMessage";
import { isCanProtocol } from "../frames/protocolFamily";
import { isResponseIntact } from "./codeResponse";
import {
	BITMAP_MONITOR_IDS,
	decodeSupportedMonitorIds,
	decodeTestRecords,
	FIRST_BITMAP_MONITOR_ID,
	SELF_TEST_SERVICE,
} from "./selfTestRecords";
import { confirmVehicleResponds } from "./vehiclePresence";
import type { VehicleSession } from "./vehicleSession";

const MAX_ATTEMPT_COUNT = 3;

export interface ReadSelfTestsOptions {
	signal?: AbortSignal;
	/** Called with an "incomplete" reading after each monitor. */
	onProgress?(partial: SelfTestReading): void;
}

interface MonitorResponse<Item> {
	itemsByAddress: Map<string, Item[]>;
	hasEveryEcu: boolean;
	/** Whether no attempt was damaged, truncated or refused as busy. */
	isIntact: boolean;
}

interface MonitorSupport {
	monitorIdsByAddress: Map<string, string[]>;
	isComplete: boolean;
}

/** A monitor that fails stays in `unreadMonitorIds`. A lost link or a silent car throws `ConnectionError`. */
export async function readSelfTests(
	{ client, profile }: VehicleSession,
	{ signal, onProgress }: ReadSelfTestsOptions = {},
): Promise<SelfTestReading> {
	// Before CAN, each manufacturer defined its own test IDs and scalings.
	if (!isCanProtocol(profile.protocol)) return { state: "unsupportedProtocol", records: [], unreadMonitorIds: [] };
	return client.runExclusive(
		async (channel) => readMonitors(channel, await discoverMonitors(channel, profile), onProgress),
		signal,
	);
}

async function discoverMonitors(channel: ElmChannel, profile: VehicleProfile): Promise<MonitorSupport> {
	const allAddresses = profile.ecus.map(({ address }) => address);
	const firstResponse = await requestMonitor(channel, FIRST_BITMAP_MONITOR_ID, allAddresses, decodeSupportedMonitorIds);
	const monitorIdsByAddress = firstResponse.itemsByAddress;
	// An ECU without the service stays silent, which only an intact exchange tells from a lost response.
	let isComplete = firstResponse.hasEveryEcu || firstResponse.isIntact;

	for (const bitmapId of BITMAP_MONITOR_IDS) {
		const addresses = listSupportingAddresses(monitorIdsByAddress, bitmapId);
		if (addresses.length === 0) continue;
		const response = await requestMonitor(channel, bitmapId, addresses, decodeSupportedMonitorIds);
		for (const [address, monitorIds] of response.itemsByAddress) {
			monitorIdsByAddress.set(address, [...(monitorIdsByAddress.get(address) ?? []), ...monitorIds]);
		}
		isComplete &&= response.hasEveryEcu;
	}
	return { monitorIdsByAddress, isComplete };
}

async function readMonitors(
	channel: ElmChannel,
	{ monitorIdsByAddress, isComplete }: MonitorSupport,
	onProgress: ReadSelfTestsOptions["onProgress"],
): Promise<SelfTestReading> {
	const listedIds = new Set([...monitorIdsByAddress.values()].flat());
	const monitorIds = [...listedIds].filter((monitorId) => !BITMAP_MONITOR_IDS.includes(monitorId)).sort();
	let reading: SelfTestReading = { state: "incomplete", records: [], unreadMonitorIds: monitorIds };

	for (const monitorId of monitorIds) {
		const addresses = listSupportingAddresses(monitorIdsByAddress, monitorId);
		const { itemsByAddress, hasEveryEcu } = await requestMonitor(channel, monitorId, addresses, decodeTestRecords);
		reading = {
			...reading,
			records: reading.records.concat(...itemsByAddress.values()),
			unreadMonitorIds: reading.unreadMonitorIds.filter((id) => id !== monitorId || !hasEveryEcu),
		};
		onProgress?.(reading);
	}
	if (!isComplete || reading.unreadMonitorIds.length > 0) return reading;
	return { ...reading, state: monitorIds.length > 0 ? "complete" : "unsupported" };
}

function listSupportingAddresses(monitorIdsByAddress: Map<string, string[]>, monitorId: string): string[] {
	return [...monitorIdsByAddress]
		.filter(([, monitorIds]) => monitorIds.includes(monitorId))
		.map(([address]) => address);
}

/** Repeats the request until each of `expectedAddresses` has sent a message that `decodeMessage` accepts. */
async function requestMonitor<Item>(
	channel: ElmChannel,
	monitorId: string,
	expectedAddresses: string[],
	decodeMessage: (message: EcuMessage) => Item[] | null,
): Promise<MonitorResponse<Item>> {
	const itemsByAddress = new Map<string, Item[]>();
	let hasEveryEcu = false;
	let isIntact = true;

	for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && !hasEveryEcu; attempt++) {
		const response = await channel.requestObd(SELF_TEST_SERVICE + monitorId, attempt === 0 ? "adaptive" : "full");
		isIntact &&= isResponseIntact(response);
		for (const message of response.messages) {
			const items = decodeMessage(message);
			if (items) itemsByAddress.set(message.address, items);
			else isIntact = false;
		}
		hasEveryEcu = expectedAddresses.every((address) => itemsByAddress.has(address));
	}
	if (itemsByAddress.size === 0) await confirmVehicleResponds(channel);
	return { itemsByAddress, hasEveryEcu, isIntact };
}
