import type { Adapter } from "@/domain/adapter/adapter";
import type { CodeScan } from "@/domain/codes/codeScan";
import { isFullyRead } from "@/domain/codes/openCodes";
import { isEveryModuleCurrent } from "@/domain/modules/failingModules";
import type { ModuleScan } from "@/domain/modules/moduleScan";
import { APP_OWNER_ID } from "./repositories";
import type { Storage } from "./storage";

/** Returns the scans that decide a vehicle's open codes, newest first, without reading the older ones. */
export function listOpenCodeScans(storage: Storage, vehicleId: string): CodeScan[] {
	const readableScans = storage.codeScans.list(vehicleId, isFullyRead);
	// Only `findLatest` has a fallback for an unreadable scan.
	const latestScan = storage.codeScans.findLatest(vehicleId);
	return latestScan && latestScan !== readableScans[0] ? [latestScan, ...readableScans] : readableScans;
}

/** Returns the scans that decide a vehicle's failing modules, newest first, without reading the older ones. */
export function listCurrentModuleScans(storage: Storage, vehicleId: string): ModuleScan[] {
	return storage.moduleScans.list(vehicleId, isEveryModuleCurrent);
}

export function findRememberedAdapter(storage: Storage): Adapter | null {
	return storage.adapters.findLatest(APP_OWNER_ID);
}
