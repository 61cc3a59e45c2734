import { z } from "zod";
import type { PickedFile } from "@/services/files/fileService";
import { FORMAT_VERSION, unwrapRecord } from "../recordFormat";
import type { Repositories } from "../repositories";
import {
	BACKUP_FORMAT_NAME,
	BACKUP_REPOSITORY_NAMES,
	type BackupRecords,
	getBackupRepository,
	MAX_BACKUP_BYTE_COUNT,
} from "./backupFormat";
import { createReferenceCheck } from "./references";

export type BackupRejection = "oversized" | "empty" | "wrongFile" | "truncated" | "newerVersion" | "damaged";

type BackupReadResult = { status: "valid"; records: BackupRecords } | { status: BackupRejection };

// Every format version must keep `format` and `version`, so that an older app can tell what the file is.
const signatureSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME) });
const newerVersionSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });

const contentSchema = z.object({
	version: z.int(),
	records: z.partialRecord(z.enum(BACKUP_REPOSITORY_NAMES), z.array(z.unknown())),
});

/** Validates the whole of `file` and writes nothing. Rejects only when the file cannot be read. */
export async function readBackup(file: PickedFile, repositories: Repositories): Promise<BackupReadResult> {
	if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return { status: "oversized" };

	// `trim` also removes a byte order mark.
	const text = (await file.readText()).trim();
	if (text === "") return { status: "empty" };

	const content = parseJson(text);
	if (content === undefined) return { status: hasBackupSignature(text) ? "truncated" : "wrongFile" };
	if (!signatureSchema.safeParse(content).success) return { status: "wrongFile" };
	if (newerVersionSchema.safeParse(content).success) return { status: "newerVersion" };

	const records = parseRecords(content, repositories);
	if (records === null || !Object.values(records).flat().every(createReferenceCheck(records))) {
		return { status: "damaged" };
	}
	return { status: "valid", records };
}

/** Returns undefined, which no JSON text represents, for invalid `text`. */
function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
}

function hasBackupSignature(text: string): boolean {
	return text.startsWith("{") && text.includes(`"${BACKUP_FORMAT_NAME}"`);
}

/** Returns null when any record does not match its schema. */
function parseRecords(content: unknown, repositories: Repositories): BackupRecords | null {
	try {
		const { version, records } = contentSchema.parse(content);
		const entries = BACKUP_REPOSITORY_NAMES.map((name) => {
			const { schema } = getBackupRepository(repositories, name);
			return [name, (records[name] ?? []).map((record) => unwrapRecord({ version, record }, schema))];
		});
		return Object.fromEntries(entries);
	} catch {
		return null;
	}
}
