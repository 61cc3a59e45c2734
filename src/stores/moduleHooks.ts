import { type FailingModule, isEveryModuleCurrent, listFailingModules } from "@/domain/modules/failingModules";
import type { ModuleScan } from "@/domain/modules/moduleScan";
import { useStorageQuery } from "./hooks";

/** Returns the module scan `scanId` or, without one, the vehicle's latest. */
export function useModuleScan(vehicleId: string, scanId?: string): ModuleScan | null {
	return useStorageQuery(({ moduleScans }) =>
		scanId ? moduleScans.findById(vehicleId, scanId) : moduleScans.findLatest(vehicleId),
	);
}

export function useFailingModules(vehicleId: string): FailingModule[] {
	return listFailingModules(useStorageQuery(({ moduleScans }) => moduleScans.list(vehicleId, isEveryModuleCurrent)));
}
