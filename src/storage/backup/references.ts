import { vinPatternSchema } from "@/domain/vehicle/vehicle";
import type { BackupRecord, BackupRecords } from "./backupFormat";

/**
 * Returns a predicate that is true when `vehicles` and `recordings` hold what a record belongs to. Writing and
 * restoring share it, so that no backup holds a record that a restore would refuse.
 */
export function createReferenceCheck({
	vehicles,
	recordings,
}: Pick<BackupRecords, "vehicles" | "recordings">): (record: BackupRecord) => boolean {
	const vehicleIds = new Set(vehicles.map(({ id }) => id));
	const vehicleIdByRecordingId = new Map(recordings.map(({ id, vehicleId }) => [id, vehicleId]));

	return (record) => {
		if ("recordingId" in record && vehicleIdByRecordingId.get(record.recordingId) !== record.vehicleId) return false;
		if ("ownerId" in record)
			return vehicleIds.has(record.ownerId) || vinPatternSchema.safeParse(record.ownerId).success;
		return !("vehicleId" in record) || vehicleIds.has(record.vehicleId);
	};
}
