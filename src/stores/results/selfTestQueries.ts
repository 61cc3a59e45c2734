import { evaluateSelfTests, type SelfTestEvaluation } from "@/domain/selfTests/evaluation";
import type { SelfTestScan } from "@/domain/selfTests/selfTestScan";
import type { Storage } from "@/storage/storage";
import { useStorageQuery } from "@/stores/hooks";

/** Returns the latest scan before `scan` that has results, without reading the older ones. */
export function findPreviousSelfTestScan(storage: Storage, scan: SelfTestScan): SelfTestScan | null {
	const isPrevious = ({ startedAt, reading }: SelfTestScan): boolean =>
		startedAt < scan.startedAt && reading.records.length > 0;
	return storage.selfTestScans.list(scan.vehicleId, isPrevious).find(isPrevious) ?? null;
}

/** Evaluates the scan `scanId` or, without one, the vehicle's latest. Null without a scan. */
export function useSelfTestEvaluation(vehicleId: string, scanId?: string): SelfTestEvaluation | null {
	const scan = useStorageQuery(({ selfTestScans }) =>
		scanId ? selfTestScans.findById(vehicleId, scanId) : selfTestScans.findLatest(vehicleId),
	);
	const previousScan = useStorageQuery((storage) => scan && findPreviousSelfTestScan(storage, scan));
	return scan && evaluateSelfTests(scan, previousScan);
}
