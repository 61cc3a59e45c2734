import type { ModuleAddress } from "@/domain/modules/moduleScan";
import { FAMILY_BY_PROTOCOL } from "../frames/protocolFamily";
import { buildModuleTarget, buildSearchTarget, isExtendedId } from "./canIds";
import type { TableAddress } from "./makeTables";
import { identifyModule } from "./moduleName";
import { probeTableAddress, probeTarget } from "./moduleProbe";
import { type RequestModule, readModule } from "./moduleReader";
import type { ReadingRecorder } from "./readingRecorder";
import type { ScanPlan } from "./scanPlan";
import { ScanStoppedError } from "./scanStop";

const CONFIRMATION_WAIT_MS = 400;

/** Finds modules one address at a time, and reads each one as soon as it is found. */
export interface ModuleDiscovery {
	checkTableAddress(address: TableAddress): Promise<void>;
	searchAddress(requestId: string): Promise<void>;
}

export function createModuleDiscovery(
	requestModule: RequestModule,
	{ table, engineResponseId }: Pick<ScanPlan, "table" | "engineResponseId">,
	recorder: ReadingRecorder,
): ModuleDiscovery {
	const usesExtendedIds = FAMILY_BY_PROTOCOL[recorder.getReading().protocol] === "can29";
	/** The last two addresses that the search probed, newest first. */
	let recentRequestIds: string[] = [];

	async function readFoundModule({ requestId, responseId }: ModuleAddress): Promise<void> {
		const entry = table.addresses.find(
			(address) => address.requestId === requestId && address.responseId === responseId,
		);
		const { system, name } = entry
			? { system: entry.system, name: null }
			: await identifyModule(requestModule, { requestId, responseId }, table.nameRequests);
		const foundAt = new Date().toISOString();
		const module = { requestId, responseId, system, name, readRequest: null, foundAt };
		const readRequests = entry?.readRequest ? [entry.readRequest, ...table.readRequests] : table.readRequests;
		recorder.recordModule(await readModule(requestModule, module, { ...table, readRequests }));
	}

	/** A slow module's response arrives during the next probe, so an exact filter decides which address it has. */
	async function confirmResponse(responseId: string): Promise<void> {
		for (const requestId of recentRequestIds) {
			if (recorder.isIdInUse(requestId) || recorder.isIdInUse(responseId)) continue;
			const { outcome } = await probeTarget(
				requestModule,
				buildModuleTarget({ requestId, responseId }, CONFIRMATION_WAIT_MS),
			);
			if (outcome === "found") await readFoundModule({ requestId, responseId });
		}
	}

	/** Returns false when an error or an unconfirmed response leaves it unknown whether a module is there. */
	async function probeSearchAddress(requestId: string): Promise<boolean> {
		recentRequestIds = [requestId, ...recentRequestIds.slice(0, 1)];
		const result = await probeTarget(requestModule, buildSearchTarget(requestId, table.responseIdBits));
		if (result.outcome === "adapterUnsupported") {
			if (isExtendedId(requestId) === usesExtendedIds) throw new ScanStoppedError("adapterUnsupported");
			// The other ID width matters only where the make's own table uses it.
			return !table.addresses.some((address) => address.requestId === requestId);
		}
		if (result.outcome !== "found") return result.outcome === "noReply";
		const responseIds = result.responseIds.filter((responseId) => responseId !== engineResponseId);
		for (const responseId of responseIds) await confirmResponse(responseId);
		return responseIds.length === 0 || responseIds.some(recorder.isIdInUse);
	}

	return {
		checkTableAddress: async (address) => {
			const { system, requestId } = address;
			if (recorder.isIdInUse(requestId)) return;
			const { outcome } = await probeTableAddress(requestModule, address);
			if (outcome === "found") await readFoundModule(address);
			else recorder.recordFailedProbe({ system, requestId, outcome });
		},
		searchAddress: async (requestId) => {
			if (recorder.isIdInUse(requestId) || (await probeSearchAddress(requestId))) recorder.recordSearchedId(requestId);
		},
	};
}
