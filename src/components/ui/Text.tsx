import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/theme/tokens";
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
	align?: "center" | "right";
}

export function Text({ variant = "body", color = "textPrimary", align, style, ...props }: TextProps): ReactNode {
	const { colors } = useTheme();
	return (
		<NativeText
			maxFontSizeMultiplier={getMaxFontScale(variant)}
			style={[
				TEXT_STYLES[variant],
				{ color: colors[color], textAlign: align, flexShrink: 1 },
				// iOS does not scale a fixed line height when it shrinks text to fit.
				props.adjustsFontSizeToFit && { lineHeight: undefined },
				style,
			]}
			{...props}
		/>
	);
}
