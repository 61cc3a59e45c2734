import type { CodeScan } from "@/domain/codes/codeScan";
import { useStorageQuery } from "./hooks";

/** Returns the scan `scanId` or, without one, the vehicle's latest scan of any type, exactly as it was read. */
export function useCodeScan(vehicleId: string, scanId?: string): CodeScan | null {
	return useStorageQuery(({ codeScans }) =>
		scanId ? codeScans.findById(vehicleId, scanId) : codeScans.findLatest(vehicleId),
	);
}
