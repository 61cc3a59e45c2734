import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Card } from "./Card";

/** A card that puts a hairline between its children. */
export function RowGroup({ isRaised, children }: { isRaised?: boolean; children: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Card isRaised={isRaised} style={styles.group}>
			{Children.map(Children.toArray(children), (row, index) => (
				<View style={index > 0 && styles.divider}>{row}</View>
			))}
		</Card>
	);
}

interface RowGroupItemProps {
	isFirst: boolean;
	isLast: boolean;
	children: ReactNode;
}

/** One row's share of a `RowGroup`, for a virtualised list in which the rows have no common parent. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
			<View style={!isFirst && styles.divider}>{children}</View>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	group: { gap: 0, paddingVertical: 0 },
	divider: { borderTopWidth: 1, borderColor: colors.outline },
	item: {
		paddingHorizontal: LAYOUT.cardPadding,
		borderLeftWidth: 1,
		borderRightWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.card,
	},
	firstItem: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
	lastItem: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
