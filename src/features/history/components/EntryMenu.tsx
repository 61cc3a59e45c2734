import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "@/components/ui/Dialog";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import type { HistoryEntry } from "@/domain/history/historyEntry";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { useAppContext } from "@/stores/hooks";
import { deleteHistoryEntry } from "@/stores/results/historyRecords";
import { summarizeEntry } from "../entrySummary";
import { useEntryActions } from "../useEntryActions";

interface EntryMenuProps {
	entry: HistoryEntry;
	vehicle: Vehicle;
	onClose(): void;
}

export function EntryMenu({ entry, vehicle, onClose }: EntryMenuProps): ReactNode {
	const { catalog, storage } = useAppContext();
	const { exportEntry } = useEntryActions(vehicle);
	const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

	function exportAndClose(): void {
		onClose();
		exportEntry(entry);
	}

	function deleteAndClose(): void {
		onClose();
		deleteHistoryEntry(storage, entry);
	}

	if (isConfirmingDelete) {
		return (
			<ConfirmDialog
				icon={Trash}
				title={t("history.delete.title")}
				message={t("history.delete.message")}
				confirmLabel={t("common.delete")}
				onConfirm={deleteAndClose}
				onCancel={onClose}
			/>
		);
	}
	return (
		<Sheet
			title={summarizeEntry(entry, vehicle, catalog).title}
			message={formatDateTime(entry.record.startedAt)}
			onClose={onClose}
		>
			<RowGroup>
				<ItemRow
					leading={<IconTile icon={Share} />}
					title={entry.kind === "recording" ? t("recordings.exportCsv") : t("common.exportText")}
					onPress={exportAndClose}
				/>
				<ItemRow
					leading={<IconTile icon={Trash} tone="danger" />}
					title={t("common.delete")}
					onPress={() => setIsConfirmingDelete(true)}
				/>
			</RowGroup>
		</Sheet>
	);
}
