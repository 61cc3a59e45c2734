import { createObservation, type FixCheck, type Observation } from "@/domain/fixCheck/fixCheck";
import { addObservation } from "@/domain/fixCheck/fixCheckStatus";
import type { BackupRecords } from "@/storage/backup/backupFormat";
import type { Storage } from "@/storage/storage";

/** A restore replaces no record, so each stored Fix Check needs the scans in `records` that it has not observed. */
export function mergeFixChecks(storage: Storage, records: BackupRecords): void {
	for (const fixCheck of storage.fixChecks.listAll()) {
		const mergedFixCheck = listBackupObservations(fixCheck, records)
			.sort(compareScanTimes)
			.reduce(insertObservation, fixCheck);
		if (mergedFixCheck !== fixCheck) storage.fixChecks.saveOrRetain(mergedFixCheck);
	}
}

/** Prefers the backup's copy of `fixCheck`, which also holds the observations of deleted scans. */
function listBackupObservations(
	fixCheck: FixCheck,
	{ fixChecks, codeScans, clearRecords }: BackupRecords,
): Observation[] {
	const backupCopy = fixChecks.find(({ id }) => id === fixCheck.id);
	if (backupCopy) return [...backupCopy.observations];

	const [baseline] = fixCheck.observations;
	const afterClearScanIds = new Set(clearRecords.map(({ scanAfter }) => scanAfter?.id));
	return codeScans
		.filter(({ vehicleId, startedAt }) => vehicleId === fixCheck.vehicleId && startedAt > baseline.scannedAt)
		.map((scan) => createObservation(scan, { isAfterClear: afterClearScanIds.has(scan.id) }));
}

/** Keeps the observations in time order, because the scans of two phones can interleave. */
function insertObservation(fixCheck: FixCheck, observation: Observation): FixCheck {
	if (fixCheck.observations.some(({ scanId }) => scanId === observation.scanId)) return fixCheck;
	const updatedFixCheck = addObservation(fixCheck, observation);
	if (!updatedFixCheck) return fixCheck;
	const [baseline, ...laterObservations] = updatedFixCheck.observations;
	return { ...fixCheck, observations: [baseline, ...laterObservations.sort(compareScanTimes)] };
}

function compareScanTimes(left: Observation, right: Observation): number {
	return Date.parse(left.scannedAt) - Date.parse(right.scannedAt);
}
