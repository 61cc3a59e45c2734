import { screen } from "@testing-library/react-native";
import { MAX_BACKUP_BYTE_COUNT } from "@/storage/backup/backupFormat";
import { buildBackupText, padBackup, seedHistory } from "@/test/backupBuilders";
import { openTab, pressButton, renderApp } from "@/test/renderApp";
import { createMemoryKeyValueStore } from "../../../dev/services/fakeKeyValueStore";

const BACKUP_TEXT = buildBackupText();

async function openBackup(options) {
	const testServices = await renderApp(options);
	await openTab("Settings");
	await pressButton("Backup and restore");
	return testServices;
}

it("shows a restored vehicle in the Garage", async () => {
	const { controls } = await openBackup();
	controls.setFileToPick(BACKUP_TEXT);

	await pressButton("Restore from a file");
	await pressButton("Done");
	await pressButton("Back");
	await openTab("Garage");

	expect(await screen.findByText("Daily")).toBeOnTheScreen();
});

it("has nothing to add from the backup that it has just shared", async () => {
	await openBackup({ scenario: "misfire", seed: seedHistory });
	await pressButton("Back up now");

	await pressButton("Restore from a file");

	expect(await screen.findByText("Nothing to add")).toBeOnTheScreen();
});

it.each([
	["Not a Telltale backup", "time,rpm"],
	["This file is empty", ""],
	["This backup is incomplete", BACKUP_TEXT.slice(0, 500)],
	["Update Telltale first", '{"format":"telltale-backup","version":99}'],
	["This backup is damaged", BACKUP_TEXT.replace('"petrol"', '"steam"')],
	["This file is too large", " ".repeat(MAX_BACKUP_BYTE_COUNT + 1)],
])('refuses a file with "%s"', async (expectedTitle, text) => {
	const { controls } = await openBackup();
	controls.setFileToPick(text);

	await pressButton("Restore from a file");

	expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it("says how to finish a restore that ran out of space", async () => {
	const { controls } = await openBackup();
	controls.setFileToPick(BACKUP_TEXT);
	controls.setStorageFull(true);

	await pressButton("Restore from a file");

	expect(await screen.findByText(/restore the same file to add the rest/)).toBeOnTheScreen();
});

it("offers a backup without recordings when they exceed the limit", async () => {
	const { controls } = await openBackup({ seed: (storage) => padBackup(storage, seedHistory(storage).vehicle, 1) });

	await pressButton("Back up now");
	await pressButton("Back up without recordings");

	expect(controls.getSharedFiles().map(({ content }) => content.includes('"recordings"'))).toEqual([false]);
});

it("warns about unreadable records before it shares anything", async () => {
	const keyValueStore = createMemoryKeyValueStore();
	const { controls } = await openBackup({
		scenario: "misfire",
		keyValueStore,
		seed: (_storage, vehicle) => keyValueStore.set(`codeScan/${vehicle.id}/2026`, "unreadable"),
	});

	await pressButton("Back up now");

	expect(await screen.findByText(/1 saved item can't be opened, so the backup leaves out/)).toBeOnTheScreen();
	expect(controls.getSharedFiles()).toEqual([]);
});
