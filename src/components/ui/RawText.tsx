import type { ReactNode } from "react";
import { View } from "react-native";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Text } from "./Text";

/** A block of selectable monospaced text. */
export function RawText({ children }: { children: string }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.block}>
			<Text selectable variant="monoCaption" color="textSecondary">
				{children}
			</Text>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	block: { padding: LAYOUT.cardPadding, borderRadius: RADII.card, backgroundColor: colors.inset },
}));
