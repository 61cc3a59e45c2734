import { MAX_BACKUP_BYTE_COUNT } from "@/storage/backup/backupFormat";
import { buildCodeScan, buildVehicle } from "./builders";
import { buildRecording, seedRecording } from "./recordingBuilders";
import { createBackupText, createStorageFixture } from "./storageFixture";

/** Saves `vehicle` with `scanCount` scans, an hour apart, and a recording of two chunks. */
export function seedHistory(storage, vehicle = buildVehicle(), scanCount = 3) {
	storage.vehicles.save(vehicle);
	const scans = Array.from({ length: scanCount }, (_, hour) =>
		buildCodeScan({ vehicleId: vehicle.id, startedAt: new Date(Date.UTC(2026, 0, 1, hour)).toISOString() }),
	);
	for (const scan of scans) storage.codeScans.save(scan);
	const recording = seedRecording(storage, buildRecording({ vehicleId: vehicle.id, durationMs: 8000 }));
	return { vehicle, scans, recording };
}

/** The backup of a phone that holds one `seedHistory`. */
export function buildBackupText(vehicle, scanCount) {
	const { storage } = createStorageFixture();
	seedHistory(storage, vehicle, scanCount);
	return createBackupText(storage);
}

/** Pads the profile of `vehicle` until a full backup is `excessByteCount` bytes over the size limit. */
export function padBackup(storage, vehicle, excessByteCount) {
	function saveProfile(address) {
		const profile = { protocol: "6", vinPattern: null, ecus: [{ address, supportedPids: [] }] };
		storage.vehicleProfiles.save({ vehicleId: vehicle.id, profile });
	}

	saveProfile("");
	saveProfile("0".repeat(MAX_BACKUP_BYTE_COUNT + excessByteCount - Buffer.byteLength(createBackupText(storage))));
}
