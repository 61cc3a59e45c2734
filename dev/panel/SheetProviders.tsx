import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { Services } from "@/services/services";
import { createStorage } from "@/storage/storage";
import { createSettingsStore } from "@/stores/settingsStore";
import { THEMES } from "@/theme/tokens";
import { ThemeProvider } from "@/theme/useTheme";

/** The providers that a sheet needs outside `App`. It reads the app's theme setting when it mounts. */
export function SheetProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
	const [{ theme }] = useState(() =>
		createSettingsStore(createStorage(services.keyValueStore), services.locale).getState(),
	);
	const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
	return (
		<GestureHandlerRootView style={StyleSheet.absoluteFill}>
			<SafeAreaProvider>
				<ThemeProvider value={THEMES[theme === "system" ? systemColorScheme : theme]}>
					<BottomSheetModalProvider>{children}</BottomSheetModalProvider>
				</ThemeProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
