import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ItemRowProps {
	title: string;
	/** A monospaced identifier above the title. */
	overline?: string;
	subtitle?: string;
	leading?: ReactNode;
	/** Wraps below the title when the two do not fit side by side. */
	trailing?: ReactNode;
	/** By default, a pressable row has a chevron unless it has `trailing`. */
	hasChevron?: boolean;
	onPress?(): void;
}

export function ItemRow({
	title,
	overline,
	subtitle,
	leading,
	trailing,
	hasChevron = !trailing,
	onPress,
}: ItemRowProps): ReactNode {
	const content = (
		<>
			{leading}
			<View style={styles.body}>
				<Column gap={1} style={styles.text}>
					{overline ? (
						<Text variant="monoCaption" color="textTertiary">
							{overline}
						</Text>
					) : null}
					<Text variant="row">{title}</Text>
					{subtitle ? (
						<Text variant="caption" color="textTertiary">
							{subtitle}
						</Text>
					) : null}
				</Column>
				{trailing}
			</View>
		</>
	);

	if (!onPress) return <View style={styles.row}>{content}</View>;
	return (
		<Touchable style={styles.row} onPress={onPress}>
			{content}
			{hasChevron && <Icon icon={ChevronRight} color="textTertiary" size={18} />}
		</Touchable>
	);
}

/** The `leading` of a row in a numbered list. */
export function RowNumber({ index }: { index: number }): ReactNode {
	return (
		<Text variant="mono" color="textTertiary">
			{index + 1}
		</Text>
	);
}

/** A `trailing` of a few muted words. */
export function RowNote({ children }: { children: string }): ReactNode {
	return (
		<Text variant="caption" color="textTertiary">
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 54, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 11 },
	body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12, rowGap: 6 },
	// Yoga ignores `flexBasis` on a row's only flexible child if it also shrinks.
	text: { flexGrow: 1, flexBasis: "50%" },
});
