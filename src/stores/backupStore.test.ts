import { padBackup, seedHistory } from "@/test/backupBuilders";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { createTestContext } from "@/test/testContext";
import { createBackupStore } from "./backupStore";

jest.useFakeTimers({ now: new Date(2027, 2, 4, 12) });

function createBackupFixture() {
	const fixture = createTestContext({ scenario: "misfire", seed: seedHistory });
	return { ...fixture, store: createBackupStore(fixture.context) };
}

it("shares a file that is named after the day", async () => {
	const { store, controls } = createBackupFixture();

	await settleWithFakeTimers(store.startBackup());

	expect(controls.getSharedFiles()).toMatchObject([{ name: "Telltale-backup-2027-03-04.json" }]);
});

it("ignores a second start while a backup is running", async () => {
	const { store, controls } = createBackupFixture();

	await settleWithFakeTimers(Promise.all([store.startBackup(), store.startBackup()]));

	expect(controls.getSharedFiles()).toHaveLength(1);
});

it("reports a backup that could not be shared", async () => {
	const { store, controls } = createBackupFixture();
	controls.setSharingAvailable(false);

	await settleWithFakeTimers(store.startBackup());

	expect(store.getState()).toEqual({ phase: "backupFailed", failure: "shareFailed" });
});

it("writes no file when the history is too large without recordings", async () => {
	const { store, controls, context, vehicle } = createBackupFixture();
	padBackup(context.storage, vehicle, 100_000);

	await settleWithFakeTimers(store.startBackup());

	expect(store.getState()).toEqual({ phase: "backupFailed", failure: "tooLarge" });
	expect(controls.getTemporaryFileNames()).toEqual([]);
});

it("returns to idle when the user cancels the picker", async () => {
	const { store, controls } = createBackupFixture();
	controls.setFileToPick(null);

	await store.startRestore();

	expect(store.getState()).toEqual({ phase: "idle" });
});

it("reports a picked file that cannot be read as text", async () => {
	const { store, services } = createBackupFixture();
	services.files.pickFile = async () => ({ byteCount: 100, readText: () => Promise.reject(new Error("Not UTF-8")) });

	await store.startRestore();

	expect(store.getState()).toEqual({ phase: "restoreFailed", failure: "unreadableFile" });
});
