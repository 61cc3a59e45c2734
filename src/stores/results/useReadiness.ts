import { evaluateCurrentReadiness, evaluateReadiness, type Readiness } from "@/domain/readiness/readiness";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { useStorageQuery } from "@/stores/hooks";
import { useCodeScan } from "./useCodeScan";

/** Evaluates the scan `scanId` as it was read or, without one, the vehicle's current state. Null without a scan. */
export function useReadiness(vehicle: Vehicle | null, scanId?: string): Readiness | null {
	const scan = useCodeScan(vehicle, scanId);
	const latestClear = useStorageQuery(({ clearRecords }) => vehicle && clearRecords.findLatest(vehicle.id));
	if (!vehicle || !scan) return null;
	return scanId ? evaluateReadiness(scan, vehicle) : evaluateCurrentReadiness(scan, vehicle, latestClear);
}
