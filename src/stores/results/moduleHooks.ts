import { type FailingModule, listFailingModules } from "@/domain/modules/failingModules";
import type { ModuleScan } from "@/domain/modules/moduleScan";
import { listCurrentModuleScans } from "@/storage/queries";
import { useStorageQuery } from "@/stores/hooks";

/** Returns the module scan `scanId` or, without one, the vehicle's latest. */
export function useModuleScan(vehicleId: string, scanId?: string): ModuleScan | null {
	return useStorageQuery(({ moduleScans }) =>
		scanId ? moduleScans.findById(vehicleId, scanId) : moduleScans.findLatest(vehicleId),
	);
}

export function useFailingModules(vehicleId: string): FailingModule[] {
	return listFailingModules(useStorageQuery((storage) => listCurrentModuleScans(storage, vehicleId)));
}
