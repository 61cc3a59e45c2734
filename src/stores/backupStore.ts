import { format } from "date-fns/format";
import { createStore, type StoreApi } from "zustand/vanilla";
import { t } from "@/i18n";
import { waitForRender } from "@/lib/waitForRender";
import { type Backup, createBackup } from "@/storage/backup/createBackup";
import { type BackupRejection, readBackup } from "@/storage/backup/readBackup";
import { type RestoreResult, restoreRecords } from "@/storage/backup/restoreRecords";
import type { CoreContext } from "./appContext";
import { mergeFixChecks } from "./fixCheck/fixCheckMerge";

type BackupState =
	| { phase: "idle" }
	| { phase: "backingUp" }
	/** `backup` lacks some records, and is shared only if the user accepts that. */
	| { phase: "confirmingOmissions"; backup: Backup }
	| { phase: "backupFailed"; failure: "tooLarge" | "shareFailed" }
	| { phase: "restoring" }
	| { phase: "restoreFinished"; result: RestoreResult }
	/** Storage is unchanged. */
	| { phase: "restoreFailed"; failure: BackupRejection | "unreadableFile" };

/** The methods never reject: the state holds the outcome. */
export interface BackupStore extends StoreApi<BackupState> {
	startBackup(): Promise<void>;
	confirmBackup(backup: Backup): Promise<void>;
	startRestore(): Promise<void>;
	dismissOutcome(): void;
}

export function createBackupStore({ storage, services }: CoreContext): BackupStore {
	const store = createStore<BackupState>(() => ({ phase: "idle" }));

	async function runExclusively(phase: "backingUp" | "restoring", task: () => Promise<BackupState>): Promise<void> {
		const currentPhase = store.getState().phase;
		if (currentPhase === "backingUp" || currentPhase === "restoring") return;
		store.setState({ phase }, true);
		store.setState(await task(), true);
	}

	async function shareBackup({ chunks }: Backup): Promise<BackupState> {
		const baseName = t("backup.fileName", { date: format(new Date(), "yyyy-MM-dd") });
		try {
			await services.files.shareTextFile({ baseName, extension: "json", chunks });
			return { phase: "idle" };
		} catch {
			return { phase: "backupFailed", failure: "shareFailed" };
		}
	}

	async function backUpStorage(): Promise<BackupState> {
		await waitForRender();
		const backup = createBackup(storage, new Date());
		if (backup === null) return { phase: "backupFailed", failure: "tooLarge" };
		if (backup.areRecordingsOmitted || backup.unreadableCount > 0) return { phase: "confirmingOmissions", backup };
		return shareBackup(backup);
	}

	async function restorePickedFile(): Promise<BackupState> {
		try {
			const file = await services.files.pickFile();
			if (file === null) return { phase: "idle" };
			const backup = await readBackup(file, storage);
			if (backup.status !== "valid") return { phase: "restoreFailed", failure: backup.status };
			const result = restoreRecords(storage, backup.records);
			mergeFixChecks(storage, backup.records);
			return { phase: "restoreFinished", result };
		} catch {
			return { phase: "restoreFailed", failure: "unreadableFile" };
		}
	}

	return {
		...store,
		startBackup: () => runExclusively("backingUp", backUpStorage),
		confirmBackup: (backup) => runExclusively("backingUp", () => shareBackup(backup)),
		startRestore: () => runExclusively("restoring", restorePickedFile),
		dismissOutcome: () => store.setState({ phase: "idle" }, true),
	};
}
