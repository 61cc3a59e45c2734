import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type ColorName, LAYOUT, RADII } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Card } from "./Card";
import { Text } from "./Text";

/** The header has a fixed height. */
const MAX_FONT_SCALE = 1.3;

interface StatusPillProps {
	dotColor: ColorName;
	label: string;
	value?: string;
	onPress?(): void;
}

export function StatusPill({ dotColor, label, value, onPress }: StatusPillProps): ReactNode {
	const { colors } = useTheme();
	return (
		<Card style={styles.pill} onPress={onPress}>
			<View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
			<Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
				{label}
			</Text>
			{value ? (
				<Text variant="monoCaption" color="textTertiary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
					{value}
				</Text>
			) : null}
		</Card>
	);
}

const styles = StyleSheet.create({
	pill: {
		maxWidth: "100%",
		minHeight: LAYOUT.minTouchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingVertical: 0,
		borderRadius: RADII.round,
	},
	dot: { width: 8, height: 8, borderRadius: RADII.round },
	value: { flexShrink: 0 },
});
