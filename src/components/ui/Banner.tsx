import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { LAYOUT, RADII, TONE_COLORS, type Tone } from "@/theme/tokens";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/useTheme";
import { Card } from "./Card";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
	tone: Tone;
	icon: LucideIcon;
	title: string;
	message: string;
	/** A short label opposite the title, such as a time. */
	label?: string;
	/** For the one answer that a screen exists to give. */
	isLarge?: boolean;
	action?: { label: string; onPress(): void };
	onPress?(): void;
}

/** A tinted card that states a verdict or a problem. */
export function Banner({
	tone,
	icon,
	title,
	message,
	label,
	isLarge = false,
	action,
	onPress,
}: BannerProps): ReactNode {
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const { foreground, background } = TONE_COLORS[tone];
	return (
		<Card style={[styles.banner, { backgroundColor: colors[background] }]} onPress={onPress}>
			<Row wrap gap={4} justify="space-between">
				<Row gap={9} style={styles.title}>
					<Icon icon={icon} color={foreground} size={isLarge ? 25 : 20} />
					<Text variant={isLarge ? "heading" : "subheading"} color={foreground}>
						{title}
					</Text>
				</Row>
				{label ? (
					<Text variant="label" color={foreground}>
						{label}
					</Text>
				) : null}
			</Row>
			<Text>{message}</Text>
			{action && (
				<Touchable style={styles.action} onPress={action.onPress}>
					<Text variant="control">{action.label}</Text>
				</Touchable>
			)}
		</Card>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	banner: { gap: 6, borderWidth: 0 },
	title: { flexShrink: 1 },
	action: {
		alignSelf: "flex-start",
		justifyContent: "center",
		minHeight: LAYOUT.minTouchTarget,
		marginTop: 4,
		paddingHorizontal: 16,
		borderRadius: RADII.tile,
		backgroundColor: colors.card,
	},
}));
