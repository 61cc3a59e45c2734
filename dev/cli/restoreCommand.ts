import { readFile, stat } from "node:fs/promises";
import { z } from "zod";
import { readBackup } from "@/storage/backup/readBackup";
import { restoreRecords } from "@/storage/backup/restoreRecords";
import { createStorage } from "@/storage/storage";
import { createMemoryKeyValueStore } from "../services/fakeKeyValueStore";
import { parseOptions } from "./options";

const optionsSchema = z.object({ file: z.string("Expected the path of a backup file") });

/** Restores a backup file into empty in-memory storage, and prints the counts and the vehicles that were added. */
export async function runRestoreCommand(args: string[]): Promise<void> {
	const { file: path } = parseOptions(args, optionsSchema);
	const storage = createStorage(createMemoryKeyValueStore());
	const { size } = await stat(path);

	const backup = await readBackup({ byteCount: size, readText: () => readFile(path, "utf8") }, storage);
	if (backup.status !== "valid") throw new Error(`Refused file "${path}" with status=${backup.status}`);
	console.log(JSON.stringify({ ...restoreRecords(storage, backup.records), vehicles: storage.vehicles.listAll() }));
}
