import { buildKnownModules } from "@/domain/modules/knownModules";
import type { ModuleReading, ModuleScan, ModuleScanMode, StopReason } from "@/domain/modules/moduleScan";
import { type AddressProgress, scanModules } from "@/obd/modules/moduleScanner";
import { ScanStoppedError } from "@/obd/modules/scanStop";
import type { AppContext } from "@/stores/appContext";
import { createScanStore, type ReadRequest, type ScanStore } from "./scanStore";

interface ModuleScanOptions {
	mode: ModuleScanMode;
	/** Progress through the addresses, which is shown but never saved. */
	onAddress?(progress: AddressProgress): void;
	/** The speed check failed before any module request. Nothing is saved, and the store ends in "connectionFailed". */
	onBlocked?(reason: StopReason): void;
}

export function createModuleScanStore(
	context: AppContext,
	{ mode, onAddress, onBlocked }: ModuleScanOptions,
): ScanStore<ModuleScan> {
	const { knownModules, moduleScans } = context.storage;

	async function readVehicle({
		session,
		vehicle,
		signal,
		onProgress,
	}: ReadRequest<ModuleReading>): Promise<ModuleReading> {
		const ownerId = session.profile.vinPattern ?? vehicle.id;

		function rememberModules(reading: ModuleReading): void {
			knownModules.save(buildKnownModules(ownerId, reading));
		}

		try {
			const reading = await scanModules(session, {
				savedMake: vehicle.make,
				knownModules: knownModules.findLatest(ownerId),
				mode,
				signal,
				onAddress,
				onProgress: (partialReading) => {
					rememberModules(partialReading);
					onProgress(partialReading);
				},
			});
			rememberModules(reading);
			return reading;
		} catch (error) {
			if (error instanceof ScanStoppedError) onBlocked?.(error.reason);
			throw error;
		}
	}

	return createScanStore(context, {
		repository: moduleScans,
		readVehicle,
		buildScan: (metadata, reading) => ({ ...metadata, reading }),
	});
}
