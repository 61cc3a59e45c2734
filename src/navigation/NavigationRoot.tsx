import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ConnectionPrompts } from "@/components/adapter/ConnectionPrompts";
import { OverlayHost } from "@/components/ui/OverlayHost";
import type { Theme } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { StackNavigator } from "./StackNavigator";

function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
	return {
		...DefaultTheme,
		dark: colorScheme === "dark",
		colors: {
			primary: colors.primary,
			background: colors.background,
			card: colors.card,
			text: colors.textPrimary,
			border: colors.outline,
			notification: colors.danger,
		},
	};
}

/** The screens, and above them the sheets and dialogs, which may navigate. */
export function NavigationRoot(): ReactNode {
	return (
		<NavigationContainer theme={createNavigationTheme(useTheme())} documentTitle={{ enabled: false }}>
			<OverlayHost>
				<StackNavigator />
				<ConnectionPrompts />
			</OverlayHost>
		</NavigationContainer>
	);
}
