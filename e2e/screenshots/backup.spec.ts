import { createMemoryKeyValueStore } from "../../dev/services/fakeKeyValueStore";
import { buildBackupText, padBackup, seedHistory } from "../../src/test/backupBuilders";
import { buildVehicle } from "../../src/test/builders";
import { test } from "../support/app";

const BACKUP_TEXT = buildBackupText(buildVehicle(), 24);

const REFUSED_FILES = {
	"wrong-file": "time,rpm",
	"empty-file": "",
	truncated: BACKUP_TEXT.slice(0, 500),
	newer: '{"format":"telltale-backup","version":99}',
	damaged: BACKUP_TEXT.replace('"petrol"', '"steam"'),
};

async function openBackup(app, options) {
	await app.launchApp(options);
	await app.openTab("Settings");
	await app.pressButton("Backup and restore");
}

async function restoreFile(app, text) {
	await app.runWithControls(`(controls) => controls.setFileToPick(${JSON.stringify(text)})`);
	await app.pressButton("Restore from a file");
}

test("restoring on a new phone", async ({ app }) => {
	await openBackup(app);
	await app.saveScreenshot("backup-empty");

	for (const [name, text] of Object.entries(REFUSED_FILES)) {
		await restoreFile(app, text);
		await app.saveScreenshot(`backup-${name}`);
		await app.pressButton("Close");
	}

	await restoreFile(app, BACKUP_TEXT);
	await app.saveScreenshot("backup-restored");
	await app.pressButton("Done");
	await app.saveScreenshot("backup");

	await restoreFile(app, BACKUP_TEXT);
	await app.saveScreenshot("backup-nothing-missing");
	await app.pressButton("Done");

	await app.runWithControls((controls) => controls.setStorageFull(true));
	await restoreFile(app, buildBackupText());
	await app.saveScreenshot("backup-storage-full");
});

test("a backup with omissions", async ({ app }) => {
	const keyValueStore = createMemoryKeyValueStore();
	await openBackup(app, {
		keyValueStore,
		seed: (storage) => {
			const { vehicle } = seedHistory(storage);
			padBackup(storage, vehicle, 1);
			keyValueStore.set(`codeScan/${vehicle.id}/2025`, "unreadable");
		},
	});
	await app.pressButton("Back up now");
	await app.getText("Too large with recordings").waitFor();
	await app.saveScreenshot("backup-omissions");

	await app.runWithControls((controls) => controls.setSharingAvailable(false));
	await app.pressButton("Back up without recordings");
	await app.saveScreenshot("backup-share-failed");
});
