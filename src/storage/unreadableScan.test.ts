import { EMPTY_CODE_READING } from "@/domain/codes/codeScan";
import { buildCodeScan, buildVehicle } from "@/test/builders";
import { createBackupText, createStorageFixture } from "@/test/storageFixture";
import { listOpenCodeScans } from "./queries";

const vehicle = buildVehicle();
const [olderScan, unreadableScan, newerScan] = ["01", "02", "03"].map((month) =>
	buildCodeScan({ vehicleId: vehicle.id, startedAt: `2026-${month}-01T09:00:00.000Z` }),
);
const FALLBACK_SCAN = { ...unreadableScan, status: "failed", reading: EMPTY_CODE_READING };

function createStorageWithUnreadableScan() {
	const { startedAt, id } = unreadableScan;
	const { storage } = createStorageFixture({ [`codeScan/${vehicle.id}/${startedAt}_${id}`]: "{" });
	storage.vehicles.save(vehicle);
	storage.codeScans.save(olderScan);
	return storage;
}

it("returns a failed scan, not an older one, for an unreadable latest scan", () => {
	expect(createStorageWithUnreadableScan().codeScans.findLatest(vehicle.id)).toEqual(FALLBACK_SCAN);
});

it("still lists the older scan, whose codes stay open", () => {
	expect(listOpenCodeScans(createStorageWithUnreadableScan(), vehicle.id)).toEqual([FALLBACK_SCAN, olderScan]);
});

it("ignores the unreadable scan after a newer complete scan", () => {
	const storage = createStorageWithUnreadableScan();

	storage.codeScans.save(newerScan);

	expect(listOpenCodeScans(storage, vehicle.id)).toEqual([newerScan]);
});

it("does not put the fallback in a backup", () => {
	const storage = createStorageWithUnreadableScan();
	storage.codeScans.findLatest(vehicle.id);

	expect(createBackupText(storage)).not.toContain(unreadableScan.id);
});
