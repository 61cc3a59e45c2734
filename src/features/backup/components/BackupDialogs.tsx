import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { t } from "@/i18n";
import { MAX_BACKUP_SIZE_MB } from "@/storage/backup/backupFormat";
import type { Backup } from "@/storage/backup/createBackup";
import type { BackupStore } from "@/stores/backupStore";
import { RestoreResultDialog } from "./RestoreResultDialog";

/** Shows the dialog, if any, of the store's current phase. */
export function BackupDialogs({ store }: { store: BackupStore }): ReactNode {
	const state = useStore(store);
	switch (state.phase) {
		case "confirmingOmissions":
			return <OmissionsDialog backup={state.backup} store={store} />;
		case "backupFailed":
			return (
				<Dialog
					icon={FileX}
					tone="warning"
					title={t(`backup.backupFailure.${state.failure}.title`)}
					message={t(`backup.backupFailure.${state.failure}.message`, { limitMb: MAX_BACKUP_SIZE_MB })}
					actions={<Button variant="secondary" label={t("common.close")} onPress={store.dismissOutcome} />}
					onClose={store.dismissOutcome}
				/>
			);
		case "restoreFinished":
			return <RestoreResultDialog result={state.result} onClose={store.dismissOutcome} />;
		case "restoreFailed":
			return (
				<Dialog
					icon={FileX}
					tone="warning"
					title={t(`backup.restoreFailure.${state.failure}.title`)}
					message={t("backup.nothingChanged", {
						reason: t(`backup.restoreFailure.${state.failure}.message`, { limitMb: MAX_BACKUP_SIZE_MB }),
					})}
					actions={
						<>
							<Button label={t("backup.chooseAnotherFile")} onPress={store.startRestore} />
							<Button variant="secondary" label={t("common.close")} onPress={store.dismissOutcome} />
						</>
					}
					onClose={store.dismissOutcome}
				/>
			);
		default:
			return null;
	}
}

function OmissionsDialog({ backup, store }: { backup: Backup; store: BackupStore }): ReactNode {
	const { areRecordingsOmitted, unreadableCount } = backup;
	const mainOmission = areRecordingsOmitted ? "recordings" : "unreadable";
	const paragraphs = [
		areRecordingsOmitted && t("backup.omission.recordings.message", { limitMb: MAX_BACKUP_SIZE_MB }),
		unreadableCount > 0 && t("backup.omission.unreadable.message", { count: unreadableCount }),
	];
	return (
		<Dialog
			icon={FileExclamationPoint}
			tone="warning"
			title={t(`backup.omission.${mainOmission}.title`)}
			message={paragraphs.filter(Boolean).join("\n\n")}
			actions={
				<>
					<Button label={t(`backup.omission.${mainOmission}.confirm`)} onPress={() => store.confirmBackup(backup)} />
					<Button variant="secondary" label={t("common.cancel")} onPress={store.dismissOutcome} />
				</>
			}
			onClose={store.dismissOutcome}
		/>
	);
}
