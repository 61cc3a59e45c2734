import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "@/components/ui/Flex";
import { Icon, IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroupItem } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/Section";
import { Touchable } from "@/components/ui/Touchable";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import type { HistoryEntry } from "@/domain/history/historyEntry";
import { formatEntryMonth } from "@/domain/history/historyList";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import { useAppContext } from "@/stores/hooks";
import { LAYOUT } from "@/theme/tokens";
import { summarizeEntry } from "../entrySummary";
import { useEntryActions } from "../useEntryActions";

interface EntryRowProps {
	entry: HistoryEntry;
	vehicle: Vehicle;
	isFirstOfMonth: boolean;
	isLastOfMonth: boolean;
	onOpenMenu(): void;
}

export function EntryRow({ entry, vehicle, isFirstOfMonth, isLastOfMonth, onOpenMenu }: EntryRowProps): ReactNode {
	const { catalog } = useAppContext();
	const { openEntry } = useEntryActions(vehicle);
	const time = formatRelativeDateTime(entry.record.startedAt, useCurrentDate());
	const { icon, tone, title, detail } = summarizeEntry(entry, vehicle, catalog);

	return (
		<Column gap={8} style={isLastOfMonth && styles.lastOfMonth}>
			{isFirstOfMonth && <SectionLabel>{formatEntryMonth(entry)}</SectionLabel>}
			<RowGroupItem isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
				<Row gap={0}>
					<Column flex={1}>
						<ItemRow
							hasChevron={false}
							leading={<IconTile icon={icon} tone={tone} />}
							title={title}
							subtitle={joinSummary([time, detail])}
							onPress={() => openEntry(entry)}
						/>
					</Column>
					<Touchable style={styles.menuButton} aria-label={t("history.actions", { title, time })} onPress={onOpenMenu}>
						<Icon icon={Ellipsis} color="textTertiary" />
					</Touchable>
				</Row>
			</RowGroupItem>
		</Column>
	);
}

const styles = StyleSheet.create({
	lastOfMonth: { paddingBottom: LAYOUT.gap },
	menuButton: {
		width: LAYOUT.minTouchTarget,
		alignSelf: "stretch",
		alignItems: "center",
		justifyContent: "center",
		marginRight: -12,
	},
});
