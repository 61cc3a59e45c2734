import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/domain/units/quantity";
import { t } from "@/i18n";
import { countStoredItems } from "@/storage/backup/itemCounts";
import { useStorageQuery } from "@/stores/hooks";
import { LAYOUT } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";

const SUMMARY_ITEM_TYPES = ["vehicles", "scans", "recordings"] as const;

export function BackupSummary(): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const itemCounts = useStorageQuery(countStoredItems);
	return (
		<Card isRaised>
			<Row>
				<IconTile icon={Archive} tone="primary" />
				<Text variant="subheading">{t("backup.summary.title")}</Text>
			</Row>
			<Text color="textSecondary">{t("backup.summary.message")}</Text>
			<Row wrap style={styles.counts}>
				{SUMMARY_ITEM_TYPES.map((itemType) => (
					<Column key={itemType} accessible gap={0} style={styles.count}>
						<Text variant="label" color="textTertiary">
							{t(`backup.item.${itemType}`)}
						</Text>
						<Text variant="value">{formatNumber(itemCounts[itemType])}</Text>
					</Column>
				))}
			</Row>
		</Card>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	counts: { marginTop: 2, paddingTop: LAYOUT.gap, borderTopWidth: 1, borderColor: colors.outline },
	count: { flexGrow: 1 },
}));
