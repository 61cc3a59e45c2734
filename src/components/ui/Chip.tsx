import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
	label: string;
	/** Leave it out for a chip that is an action rather than one of several choices. */
	isSelected?: boolean;
	onPress(): void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Touchable
			role={isSelected === undefined ? "button" : "radio"}
			aria-checked={isSelected}
			style={[styles.chip, isSelected && styles.selected]}
			onPress={onPress}
		>
			<Text variant="control" color={isSelected ? "primary" : "textPrimary"} numberOfLines={1}>
				{label}
			</Text>
		</Touchable>
	);
}

/** One line of chips that scrolls sideways to the edges of the screen. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			style={styles.scroller}
			contentContainerStyle={styles.scrollerContent}
		>
			{children}
		</ScrollView>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	chip: {
		minHeight: LAYOUT.minTouchTarget,
		maxWidth: 260,
		justifyContent: "center",
		paddingHorizontal: 16,
		borderRadius: RADII.round,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.card,
	},
	selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
	scroller: { flexGrow: 0, marginHorizontal: -LAYOUT.screenMargin },
	scrollerContent: { gap: 8, paddingHorizontal: LAYOUT.screenMargin },
}));
