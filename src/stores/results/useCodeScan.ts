import type { CodeScan } from "@/domain/codes/codeScan";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { useStorageQuery } from "@/stores/hooks";

/** Returns the scan `scanId` or, without one, the vehicle's latest scan of any type, exactly as it was read. */
export function useCodeScan(vehicle: Vehicle | null, scanId?: string): CodeScan | null {
	return useStorageQuery(({ codeScans }) => {
		if (!vehicle) return null;
		return scanId ? codeScans.findById(vehicle.id, scanId) : codeScans.findLatest(vehicle.id);
	});
}
