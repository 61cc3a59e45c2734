import type { LucideIcon } from "lucide-react-native";
import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { type ColorName, LAYOUT, RADII } from "@/theme/tokens";
import type { TextVariant } from "@/theme/typography";
import { useIsNarrowLayout } from "@/theme/useIsNarrowLayout";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "destructive" | "text" | "destructiveText";

const LABEL_APPEARANCE: Record<ButtonVariant, { color: ColorName; textVariant: TextVariant }> = {
	primary: { color: "textOnFill", textVariant: "subheading" },
	destructive: { color: "textOnFill", textVariant: "subheading" },
	secondary: { color: "textPrimary", textVariant: "row" },
	text: { color: "primary", textVariant: "row" },
	destructiveText: { color: "danger", textVariant: "row" },
};

interface ButtonProps {
	label: string;
	variant?: ButtonVariant;
	icon?: LucideIcon;
	isDisabled?: boolean;
	isLoading?: boolean;
	onPress(): void;
}

export function Button({ label, variant = "primary", icon, isDisabled, isLoading, onPress }: ButtonProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const { color, textVariant } = LABEL_APPEARANCE[variant];
	return (
		<Touchable
			style={[styles.button, styles[variant]]}
			disabled={isDisabled || isLoading}
			aria-busy={isLoading}
			onPress={onPress}
		>
			{isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
			<Text variant={textVariant} color={color} align="center">
				{label}
			</Text>
		</Touchable>
	);
}

/** Buttons of equal width side by side, or stacked where they would not fit. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const isNarrow = useIsNarrowLayout();
	if (isNarrow) return <Column gap={8}>{children}</Column>;
	return (
		<Row gap={10} align="stretch">
			{Children.map(children, (button) => button && <View style={styles.groupItem}>{button}</View>)}
		</Row>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	button: {
		minHeight: LAYOUT.buttonHeight,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 9,
		paddingHorizontal: 14,
		paddingVertical: 8,
		borderRadius: RADII.control,
	},
	primary: { backgroundColor: colors.primaryFill },
	destructive: { backgroundColor: colors.dangerFill },
	secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
	text: { minHeight: LAYOUT.minTouchTarget },
	destructiveText: { minHeight: LAYOUT.minTouchTarget },
	groupItem: { flex: 1 },
}));
