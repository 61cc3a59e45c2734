import { createObservation } from "@/domain/fixCheck/fixCheck";
import { addObservation, evaluateFixCheck } from "@/domain/fixCheck/fixCheckStatus";
import { createBackupStore } from "@/stores/backupStore";
import { buildVehicle } from "@/test/builders";
import { buildFixCheck, buildScanAtDistance } from "@/test/fixCheckBuilders";
import { createBackupText, createStorageFixture } from "@/test/storageFixture";
import { createTestContext } from "@/test/testContext";

const vehicle = buildVehicle();

const getMonthStart = (month) => new Date(Date.UTC(2026, month)).toISOString();

function buildScanInMonth(month, stored = []) {
	return buildScanAtDistance(100 * month, { stored, scan: { vehicleId: vehicle.id, startedAt: getMonthStart(month) } });
}

const HELD_FIX_CHECK = buildFixCheck({
	vehicleId: vehicle.id,
	startedAt: getMonthStart(1),
	laterScans: [2, 4, 6].map((month) => buildScanInMonth(month)),
});
const FAULT_SCAN = buildScanInMonth(7, ["P0301"]);
const RETURNED_FIX_CHECK = addObservation(HELD_FIX_CHECK, createObservation(FAULT_SCAN, { isAfterClear: false }));

function saveRecords(storage, { codeScans = [], fixChecks = [] }) {
	storage.vehicles.save(vehicle);
	codeScans.forEach(storage.codeScans.save);
	fixChecks.forEach(storage.fixChecks.save);
}

/** Restores `backupRecords` to a phone that has `HELD_FIX_CHECK`. */
async function restoreBackup(backupRecords) {
	const source = createStorageFixture();
	saveRecords(source.storage, backupRecords);
	const { context, controls, keyValueStore } = createTestContext({
		seed: (storage) => saveRecords(storage, { fixChecks: [HELD_FIX_CHECK] }),
	});
	controls.setFileToPick(createBackupText(source.storage));
	const store = createBackupStore(context);
	await store.startRestore();
	return { store, keyValueStore, fixCheck: context.storage.fixChecks.findLatest(vehicle.id) };
}

it.each([
	["a later state of it", "returned", { codeScans: [FAULT_SCAN], fixChecks: [RETURNED_FIX_CHECK] }],
	["a later state of it whose scan was deleted", "returned", { fixChecks: [RETURNED_FIX_CHECK] }],
	["only a later scan with the code", "returned", { codeScans: [FAULT_SCAN] }],
	["only a scan from before the clear", "held", { codeScans: [buildScanInMonth(0, ["P0301"])] }],
])("a held Fix Check, after a restore of %s, is %s", async (_description, expectedState, backupRecords) => {
	const { fixCheck } = await restoreBackup(backupRecords);

	expect(evaluateFixCheck(fixCheck).decidingCode.state).toBe(expectedState);
});

it("inserts a restored scan in time order", async () => {
	const { fixCheck } = await restoreBackup({ codeScans: [buildScanInMonth(3, ["P0301"])] });

	expect(fixCheck.observations.map(({ scannedAt }) => scannedAt)).toEqual([1, 2, 3, 4, 6].map(getMonthStart));
});

it("writes nothing in a second restore", async () => {
	const { store, keyValueStore } = await restoreBackup({ codeScans: [FAULT_SCAN] });
	const setSpy = jest.spyOn(keyValueStore, "set");

	await store.startRestore();

	expect(store.getState().result.status).toBe("nothingMissing");
	expect(setSpy).not.toHaveBeenCalled();
});
