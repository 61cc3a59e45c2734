import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Touchable } from "./Touchable";

interface CardProps {
	/** A raised card holds the main subject of its screen. */
	isRaised?: boolean;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
	onPress?(): void;
}

export function Card({ isRaised = false, style, children, onPress }: CardProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const cardStyle = [styles.card, isRaised ? styles.raised : styles.outlined, style];
	if (!onPress) return <View style={cardStyle}>{children}</View>;
	return (
		<Touchable style={cardStyle} onPress={onPress}>
			{children}
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	card: { gap: 10, padding: LAYOUT.cardPadding, backgroundColor: colors.card },
	outlined: { borderRadius: RADII.card, borderWidth: 1, borderColor: colors.outline },
	raised: { borderRadius: RADII.raisedCard, boxShadow: shadows.raised },
}));
