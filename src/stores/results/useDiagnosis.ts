import { type Diagnosis, diagnoseScan } from "@/domain/codes/diagnosis";
import { mergeOpenCodes } from "@/domain/codes/openCodes";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { listOpenCodeScans } from "@/storage/queries";
import { useAppContext, useStorageQuery } from "@/stores/hooks";

/** Diagnoses the scan `scanId` as it was read or, without one, the vehicle's open codes. Null without a scan. */
export function useDiagnosis(vehicle: Vehicle | null, scanId?: string): Diagnosis | null {
	const { catalog } = useAppContext();
	const openCodeScans = useStorageQuery((storage) => (vehicle ? listOpenCodeScans(storage, vehicle.id) : []));
	const savedScan = useStorageQuery((storage) =>
		vehicle && scanId ? storage.codeScans.findById(vehicle.id, scanId) : null,
	);
	const scan = scanId ? savedScan : mergeOpenCodes(openCodeScans);
	return vehicle && scan && diagnoseScan(scan, catalog, vehicle);
}
