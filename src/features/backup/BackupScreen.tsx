import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import LockOpen from "lucide-react-native/icons/lock-open";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon, IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote } from "@/components/ui/Section";
import { t } from "@/i18n";
import { MAX_BACKUP_SIZE_MB } from "@/storage/backup/backupFormat";
import { createBackupStore } from "@/stores/backupStore";
import { useAppContext, useVehicles } from "@/stores/hooks";
import { BackupDialogs } from "./components/BackupDialogs";
import { BackupSummary } from "./components/BackupSummary";

const NOTES = [
	{ name: "merge", icon: CopyPlus },
	{ name: "scope", icon: Smartphone },
	{ name: "access", icon: LockOpen },
] as const;

export function BackupScreen(): ReactNode {
	const context = useAppContext();
	const [store] = useState(() => createBackupStore(context));
	const { phase } = useStore(store);
	const hasVehicles = useVehicles().length > 0;

	const actions = (
		<>
			{hasVehicles && (
				<Button
					icon={Share}
					label={t("backup.backUp")}
					isLoading={phase === "backingUp"}
					isDisabled={phase === "restoring"}
					onPress={store.startBackup}
				/>
			)}
			<Button
				variant={hasVehicles ? "secondary" : "primary"}
				icon={ArchiveRestore}
				label={t("backup.restore")}
				isLoading={phase === "restoring"}
				isDisabled={phase === "backingUp"}
				onPress={store.startRestore}
			/>
		</>
	);

	return (
		<Screen title={t("backup.title")} footer={actions}>
			{hasVehicles ? (
				<>
					<BackupSummary />
					<RowGroup>
						{NOTES.map(({ name, icon }) => (
							<ItemRow
								key={name}
								leading={<Icon icon={icon} />}
								title={t(`backup.note.${name}.title`)}
								subtitle={t(`backup.note.${name}.text`)}
							/>
						))}
					</RowGroup>
					<Footnote>{t("backup.sizeLimit", { limitMb: MAX_BACKUP_SIZE_MB })}</Footnote>
				</>
			) : (
				<EmptyState
					illustration={<IconTile icon={ArchiveRestore} tone="primary" size="large" />}
					title={t("backup.empty.title")}
					message={t("backup.empty.message")}
				/>
			)}
			<BackupDialogs store={store} />
		</Screen>
	);
}
