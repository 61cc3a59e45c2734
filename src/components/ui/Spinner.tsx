import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** A decorative spinner. The text beside it says what is happening. */
export function Spinner({ color = "primary" }: { color?: ColorName }): ReactNode {
	const { colors } = useTheme();
	return <ActivityIndicator aria-hidden color={colors[color]} style={{ width: 22, height: 22 }} />;
}
