import { randomUUID } from "node:crypto";
import { buildBackupText } from "@/test/backupBuilders";
import { buildVehicle } from "@/test/builders";
import { createStorageFixture, restoreBackupText } from "@/test/storageFixture";
import { FORMAT_VERSION } from "../recordFormat";
import { MAX_BACKUP_BYTE_COUNT } from "./backupFormat";
import { readBackup } from "./readBackup";

const BACKUP_TEXT = buildBackupText();
const BACKUP = JSON.parse(BACKUP_TEXT);
const [SCAN] = BACKUP.records.codeScans;
const [CHUNK] = BACKUP.records.recordingChunks;
const OTHER_VEHICLE = buildVehicle();

function replaceRecords(records) {
	return JSON.stringify({ ...BACKUP, records: { ...BACKUP.records, ...records } });
}

async function restoreToEmptyStorage(text) {
	const { storage, getEntries } = createStorageFixture();
	const { status } = await restoreBackupText(storage, text);
	return { status, entries: getEntries() };
}

it.each([
	["no content", "empty", ""],
	["only a byte order mark and a line end", "empty", "\uFEFF\r\n"],
	["a CSV export", "wrongFile", "time,rpm\n0,800\n"],
	["another app's JSON", "wrongFile", '{"version":1,"records":{}}'],
	["JSON null", "wrongFile", "null"],
	["a page that only names a backup", "wrongFile", '<a download="telltale-backup">Sign in</a>'],
	["half a backup", "truncated", BACKUP_TEXT.slice(0, BACKUP_TEXT.length / 2)],
	["a backup without its last brace", "truncated", BACKUP_TEXT.trim().slice(0, -1)],
	["a newer layout", "newerVersion", JSON.stringify({ format: BACKUP.format, version: FORMAT_VERSION + 1 })],
	["a version that never existed", "damaged", JSON.stringify({ ...BACKUP, version: 0 })],
	["a backup without a version", "damaged", JSON.stringify({ ...BACKUP, version: undefined })],
	["a backup without records", "damaged", JSON.stringify({ ...BACKUP, records: undefined })],
	["an unknown record type", "damaged", replaceRecords({ invoices: [] })],
	["an invalid record after a valid one", "damaged", replaceRecords({ codeScans: [SCAN, { ...SCAN, reading: {} }] })],
	["a scan without its vehicle", "damaged", replaceRecords({ codeScans: [{ ...SCAN, vehicleId: randomUUID() }] })],
	[
		"remembered modules without their vehicle",
		"damaged",
		replaceRecords({ knownModules: [{ ownerId: "KMHD84LFG", make: "", search: { state: "complete" }, modules: [] }] }),
	],
	["chunks without their recording", "damaged", replaceRecords({ recordings: [] })],
	[
		"a chunk under another vehicle than its recording",
		"damaged",
		replaceRecords({
			vehicles: [...BACKUP.records.vehicles, OTHER_VEHICLE],
			recordingChunks: [{ ...CHUNK, vehicleId: OTHER_VEHICLE.id }],
		}),
	],
])("refuses %s as %s and writes nothing", async (_description, expectedStatus, text) => {
	const outcome = await restoreToEmptyStorage(text);

	expect(outcome).toEqual({ status: expectedStatus, entries: {} });
});

it("refuses an oversized file without reading it", async () => {
	const file = { byteCount: MAX_BACKUP_BYTE_COUNT + 1, readText: jest.fn() };

	const { status } = await readBackup(file, createStorageFixture().storage);

	expect(status).toBe("oversized");
	expect(file.readText).not.toHaveBeenCalled();
});

it.each([
	["a byte order mark", `\uFEFF${BACKUP_TEXT}`],
	["CRLF line ends", BACKUP_TEXT.replaceAll("\n", "\r\n")],
	["indentation", JSON.stringify(BACKUP, null, 2)],
	["its fields in another order", JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
])("restores the same records from a file with %s", async (_description, text) => {
	const { entries: expectedEntries } = await restoreToEmptyStorage(BACKUP_TEXT);

	const outcome = await restoreToEmptyStorage(text);

	expect(outcome).toEqual({ status: "restored", entries: expectedEntries });
});
