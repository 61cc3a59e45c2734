import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import HardDrive from "lucide-react-native/icons/hard-drive";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { ValueRow } from "@/components/ui/ValueRow";
import { formatNumber } from "@/domain/units/quantity";
import { t } from "@/i18n";
import { ITEM_TYPES } from "@/storage/backup/itemCounts";
import type { RestoreResult } from "@/storage/backup/restoreRecords";
import type { Tone } from "@/theme/tokens";

const STATUS_APPEARANCE: Record<RestoreResult["status"], { icon: LucideIcon; tone: Tone }> = {
	restored: { icon: CircleCheck, tone: "success" },
	nothingMissing: { icon: CircleCheck, tone: "primary" },
	storageFull: { icon: HardDrive, tone: "warning" },
};

export function RestoreResultDialog({ result, onClose }: { result: RestoreResult; onClose(): void }): ReactNode {
	const { status, addedCounts } = result;
	const addedTypes = ITEM_TYPES.filter((itemType) => addedCounts[itemType] > 0);
	return (
		<Dialog
			{...STATUS_APPEARANCE[status]}
			title={t(`backup.result.${status}.title`)}
			message={t(`backup.result.${status}.message`)}
			actions={<Button label={status === "storageFull" ? t("common.close") : t("common.done")} onPress={onClose} />}
			onClose={onClose}
		>
			{addedTypes.length > 0 && (
				<Section label={t("backup.added")}>
					<RowGroup>
						{addedTypes.map((itemType) => (
							<ValueRow
								key={itemType}
								label={t(`backup.item.${itemType}`)}
								value={formatNumber(addedCounts[itemType])}
							/>
						))}
					</RowGroup>
				</Section>
			)}
		</Dialog>
	);
}
