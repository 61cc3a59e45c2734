import type { Repositories } from "../repositories";
import type { Repository } from "../repository";

export const BACKUP_FORMAT_NAME = "telltale-backup";

/** A restore holds the whole file and its parsed records in memory. */
export const MAX_BACKUP_SIZE_MB = 25;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_SIZE_MB * 1_000_000;

/** Settings, the adapter and the log belong to one phone; docs/privacy-and-storage.md gives the reasons. */
export type BackupRepositoryName = Exclude<keyof Repositories, "settings" | "adapters" | "logBatches">;

export type BackupRecords = { [Name in BackupRepositoryName]: ReturnType<Repositories[Name]["listAll"]> };
export type BackupRecord = BackupRecords[BackupRepositoryName][number];

/** In restore order. Vehicles precede their records, and a recording appears only once its samples are stored. */
export const BACKUP_REPOSITORY_NAMES: BackupRepositoryName[] = [
	"vehicles",
	"codeScans",
	"clearRecords",
	"fixChecks",
	"moduleScans",
	"selfTestScans",
	"vehicleProfiles",
	"knownModules",
	"sensorSelections",
	"recordingChunks",
	"recordings",
];

export function getBackupRepository(repositories: Repositories, name: BackupRepositoryName): Repository<BackupRecord> {
	return repositories[name];
}
