import { MODULE_SYSTEMS, type ModuleReading } from "@/domain/modules/moduleScan";
import type { ElmChannel } from "../elm327/elmChannel";
import { isCanProtocol } from "../frames/protocolFamily";
import type { VehicleSession } from "../j1979/vehicleSession";
import { createModuleDiscovery } from "./moduleDiscovery";
import { buildUnreadAttempt, type RequestModule, readModule } from "./moduleReader";
import { createReadingRecorder, type ReadingRecorder } from "./readingRecorder";
import { buildScanPlan, type ScanPlan, type ScanPlanOptions } from "./scanPlan";
import { ScanStoppedError } from "./scanStop";
import { createSpeedGuard, type SpeedGuard } from "./speedGuard";

const TIME_LIMIT_MS = 90_000;
const MAX_SEND_ATTEMPT_COUNT = 3;

export interface AddressProgress {
	isSearching: boolean;
	completedCount: number;
	totalCount: number;
}

export interface ScanModulesOptions extends ScanPlanOptions {
	signal?: AbortSignal;
	/** Called after each module, and once more when a cancel or an error ends the scan. */
	onProgress?(partial: ModuleReading): void;
	/** Called before each address, once the car is known to be stopped. */
	onAddress?(progress: AddressProgress): void;
}

interface AddressTask {
	isSearching: boolean;
	run(): Promise<void>;
}

/**
 * Reads the remembered modules, then those of the make's table, then those that the search finds.
 * Throws `ScanStoppedError` if the speed check fails before any module request; a later stop is in `stopReason`.
 */
export async function scanModules(session: VehicleSession, options: ScanModulesOptions): Promise<ModuleReading> {
	const { client, profile } = session;
	const { signal, onProgress, onAddress } = options;
	const plan = buildScanPlan(profile, options);
	const initialReading = buildInitialReading(session, plan);
	if (!isCanProtocol(profile.protocol)) return buildNotCanReading(initialReading);

	const recorder = createReadingRecorder(initialReading, onProgress);

	async function runScan(channel: ElmChannel): Promise<void> {
		const deadlineMs = performance.now() + TIME_LIMIT_MS;
		const speedGuard = createSpeedGuard(channel, { profile, responseIdBits: plan.table.responseIdBits, signal });
		const tasks = listAddressTasks(createGuardedRequest(channel, speedGuard, recorder), plan, recorder);

		await speedGuard.waitForStandstill();
		for (const [index, { isSearching, run }] of tasks.entries()) {
			if (performance.now() >= deadlineMs) throw new ScanStoppedError("timeLimit");
			onAddress?.({ isSearching, completedCount: index, totalCount: tasks.length });
			await run();
		}
		await speedGuard.recheckSpeed();
		recorder.commitSearchedIds();
	}

	try {
		await client.runExclusive((channel) => runScan(channel).finally(channel.restoreObdSettings), signal);
		return recorder.getReading();
	} catch (error) {
		const reading = recorder.getReading();
		if (reading.exchanges.length === 0) throw error;
		if (error instanceof ScanStoppedError) return { ...reading, stopReason: error.reason };
		onProgress?.(reading);
		throw error;
	}
}

/** Every module request of a scan goes through this, so none is sent after a speed check has expired. */
function createGuardedRequest(channel: ElmChannel, speedGuard: SpeedGuard, recorder: ReadingRecorder): RequestModule {
	return async (request, target) => {
		for (let attempt = 0; attempt < MAX_SEND_ATTEMPT_COUNT; attempt++) {
			if (speedGuard.isRecheckDue()) {
				await speedGuard.recheckSpeed();
				recorder.commitSearchedIds();
			}
			const response = await channel.requestModule(request, target, speedGuard.isCheckValid);
			if (response.error === "notSent") continue;
			recorder.recordExchange({
				requestId: target.requestId,
				request,
				response: response.text || `(${response.error})`,
			});
			return response;
		}
		throw new ScanStoppedError("speedUnknown");
	};
}

function listAddressTasks(requestModule: RequestModule, plan: ScanPlan, recorder: ReadingRecorder): AddressTask[] {
	const { table, rememberedModules, tableAddresses, search } = plan;
	const discovery = createModuleDiscovery(requestModule, plan, recorder);
	const searchRequestIds = search.state === "partial" ? search.remainingRequestIds : [];
	return [
		...rememberedModules.map((module) => ({
			isSearching: false,
			run: async () => recorder.recordModule(await readModule(requestModule, module, table)),
		})),
		...tableAddresses.map((address) => ({ isSearching: false, run: () => discovery.checkTableAddress(address) })),
		...searchRequestIds.map((requestId) => ({ isSearching: true, run: () => discovery.searchAddress(requestId) })),
	];
}

function buildInitialReading({ client, profile }: VehicleSession, plan: ScanPlan): ModuleReading {
	return {
		protocol: profile.protocol,
		adapterVersion: client.version,
		make: plan.make,
		search: plan.search,
		stopReason: null,
		modules: plan.rememberedModules.map((module) => ({ ...module, ...buildUnreadAttempt("notChecked") })),
		failedProbes: [],
		unreachableSystems: [...plan.table.unreachableSystems],
		exchanges: [],
	};
}

function buildNotCanReading(initialReading: ModuleReading): ModuleReading {
	const unreachableSystems = [...MODULE_SYSTEMS];
	return { ...initialReading, search: { state: "notRun" }, stopReason: "notCan", unreachableSystems };
}
