import type { Adapter } from "@/domain/adapter/adapter";
import type { CodeScan } from "@/domain/codes/codeScan";
import { isFullyRead } from "@/domain/codes/openCodes";
import { APP_OWNER_ID } from "./repositories";
import type { Storage } from "./storage";

/** Returns the scans that decide a vehicle's open codes, newest first, without reading the older ones. */
export function listOpenCodeScans(storage: Storage, vehicleId: string): CodeScan[] {
	return storage.codeScans.list(vehicleId, isFullyRead);
}

export function findRememberedAdapter(storage: Storage): Adapter | null {
	return storage.adapters.findLatest(APP_OWNER_ID);
}
