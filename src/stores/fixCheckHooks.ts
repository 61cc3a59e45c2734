import { type CodeReading, type CodeScan, EMPTY_CODE_READING } from "@/domain/codes/codeScan";
import { isFullyRead } from "@/domain/codes/openCodes";
import { type RatedCode, rateCodes } from "@/domain/codes/ratedCode";
import type { FixCheck } from "@/domain/fixCheck/fixCheck";
import { type FixCheckStatus, listCurrentFixChecks } from "@/domain/fixCheck/fixCheckStatus";
import { useAppContext, useStorageQuery, useVehicle } from "./hooks";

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

/** If the clear record has been deleted, the cleared codes are rated as stored codes without a freeze frame. */
export function useCodesBeforeClear({ vehicleId, clearId, codes }: FixCheck): RatedCode[] {
	const { catalog } = useAppContext();
	const vehicle = useVehicle(vehicleId);
	const record = useStorageQuery((storage) => storage.clearRecords.findById(vehicleId, clearId));
	const reading: CodeReading = record?.scanBefore.reading ?? {
		...EMPTY_CODE_READING,
		stored: { state: "complete", codes },
	};
	return vehicle ? rateCodes(reading, catalog, vehicle) : [];
}
