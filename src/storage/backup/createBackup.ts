import { FORMAT_VERSION } from "../recordFormat";
import type { Storage } from "../storage";
import {
	BACKUP_FORMAT_NAME,
	BACKUP_REPOSITORY_NAMES,
	type BackupRepositoryName,
	getBackupRepository,
	MAX_BACKUP_BYTE_COUNT,
} from "./backupFormat";
import { createReferenceCheck } from "./references";

const NAMES_WITHOUT_RECORDINGS = BACKUP_REPOSITORY_NAMES.filter(
	(name) => name !== "recordings" && name !== "recordingChunks",
);

export interface Backup {
	/** The file's content, in parts. */
	chunks: string[];
	/** True when the recordings would take the file over the size limit. */
	areRecordingsOmitted: boolean;
	/** The unreadable records. They are omitted, and so is whatever belongs to them. */
	unreadableCount: number;
}

/** Returns null when the file exceeds `MAX_BACKUP_BYTE_COUNT` even without recordings. */
export function createBackup(storage: Storage, createdAt: Date): Backup | null {
	function buildBackup(names: BackupRepositoryName[]): Backup | null {
		const chunks = collectWithinLimit(serializeBackup(storage, names, createdAt));
		if (chunks === null) return null;
		const unreadableCount = names.reduce((total, name) => total + storage[name].countUnreadable(), 0);
		return { chunks, areRecordingsOmitted: !names.includes("recordings"), unreadableCount };
	}

	return buildBackup(BACKUP_REPOSITORY_NAMES) ?? buildBackup(NAMES_WITHOUT_RECORDINGS);
}

/** Yields a JSON document with one record a line. */
function* serializeBackup(storage: Storage, names: BackupRepositoryName[], createdAt: Date): Iterable<string> {
	const hasValidReferences = createReferenceCheck({
		vehicles: storage.vehicles.listAll(),
		recordings: storage.recordings.listAll(),
	});

	yield `{"format":"${BACKUP_FORMAT_NAME}","version":${FORMAT_VERSION},"createdAt":"${createdAt.toISOString()}","records":{`;
	for (const [index, name] of names.entries()) {
		yield `${index === 0 ? "" : ","}\n"${name}":[`;
		let separator = "";
		for (const record of getBackupRepository(storage, name).streamAll()) {
			if (!hasValidReferences(record)) continue;
			yield `${separator}\n${JSON.stringify(record)}`;
			separator = ",";
		}
		yield "]";
	}
	yield "}}\n";
}

/** Stops reading `chunks`, and returns null, as soon as they exceed the size limit. */
function collectWithinLimit(chunks: Iterable<string>): string[] | null {
	const encoder = new TextEncoder();
	const collectedChunks: string[] = [];
	let byteCount = 0;
	for (const chunk of chunks) {
		byteCount += encoder.encode(chunk).length;
		if (byteCount > MAX_BACKUP_BYTE_COUNT) return null;
		collectedChunks.push(chunk);
	}
	return collectedChunks;
}
