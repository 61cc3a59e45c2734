import { listOwnerIds } from "../storage";
import type { BackupRecord, BackupRecords } from "./backupFormat";

/**
 * Returns a predicate that is true when `vehicles` and `recordings` hold what a record belongs to. Writing and
 * restoring share it, so that no backup holds a record that a restore would refuse.
 */
export function createReferenceCheck({
	vehicles,
	recordings,
}: Pick<BackupRecords, "vehicles" | "recordings">): (record: BackupRecord) => boolean {
	const ownerIds = new Set(vehicles.flatMap(listOwnerIds));
	const vehicleIdByRecordingId = new Map(recordings.map(({ id, vehicleId }) => [id, vehicleId]));

	return (record) => {
		if ("recordingId" in record && vehicleIdByRecordingId.get(record.recordingId) !== record.vehicleId) return false;
		if ("ownerId" in record) return ownerIds.has(record.ownerId);
		return !("vehicleId" in record) || ownerIds.has(record.vehicleId);
	};
}
