import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { useAppContext, useSettings } from "@/stores/hooks";
import { THEMES } from "./tokens";
import { HapticsEnabledProvider } from "./useHaptics";
import { ThemeProvider } from "./useTheme";

/** Applies the user's theme and haptics settings. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
	const { services } = useAppContext();
	const settings = useSettings();
	const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
	const theme = THEMES[settings.theme === "system" ? systemColorScheme : settings.theme];

	useEffect(() => services.setNativeTheme(settings.theme), [services, settings.theme]);

	useEffect(() => {
		void setBackgroundColorAsync(theme.colors.background);
	}, [theme]);

	return (
		<ThemeProvider value={theme}>
			<StatusBar style={theme.colorScheme === "dark" ? "light" : "dark"} />
			<HapticsEnabledProvider value={settings.isHapticsEnabled}>{children}</HapticsEnabledProvider>
		</ThemeProvider>
	);
}
