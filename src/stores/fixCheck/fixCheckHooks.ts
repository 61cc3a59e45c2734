import { type CodeReading, type CodeScan, EMPTY_CODE_READING } from "@/domain/codes/codeScan";
import { isFullyRead } from "@/domain/codes/openCodes";
import { rateCodes } from "@/domain/codes/ratedCode";
import type { FixCheck } from "@/domain/fixCheck/fixCheck";
import { type FixCheckStatus, listCurrentFixChecks, listUntestedFixNowCodes } from "@/domain/fixCheck/fixCheckStatus";
import { useAppContext, useStorageQuery, useVehicle } from "@/stores/hooks";

/** In order of precedence. */
export function useCurrentFixChecks(vehicleId: string, now: Date): FixCheckStatus[] {
	const fixChecks = useStorageQuery((storage) => storage.fixChecks.list(vehicleId));
	return listCurrentFixChecks(fixChecks, now);
}

/** Returns the latest scan, then the scans that decide which codes were open before it. */
export function useScansToCompare(vehicleId: string): CodeScan[] {
	return useStorageQuery(({ codeScans }) => {
		const latestScan = codeScans.findLatest(vehicleId);
		return codeScans.list(vehicleId, (scan) => scan !== latestScan && isFullyRead(scan));
	});
}

/** Returns the distinct codes of `statuses` that were rated fixNow before their clear and have no clean scan yet. */
export function useUntestedFixNowCodes(vehicleId: string, statuses: FixCheckStatus[]): string[] {
	const { catalog } = useAppContext();
	const vehicle = useVehicle(vehicleId);
	const clearRecords = useStorageQuery((storage) =>
		statuses.map(({ fixCheck }) => storage.clearRecords.findById(vehicleId, fixCheck.clearId)),
	);
	if (!vehicle) return [];

	const codes = statuses.flatMap((status, index) => {
		const reading = clearRecords[index]?.scanBefore.reading ?? buildFallbackReading(status.fixCheck);
		return listUntestedFixNowCodes(status, rateCodes(reading, catalog, vehicle));
	});
	return [...new Set(codes)];
}

/** Replaces the reading of a deleted clear record: the cleared codes as stored codes, without a freeze frame. */
function buildFallbackReading({ codes }: FixCheck): CodeReading {
	return { ...EMPTY_CODE_READING, stored: { state: "complete", codes } };
}
