import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "@/components/ui/ToastHost";
import { ErrorBoundary } from "@/features/errors/ErrorBoundary";
import { EntitlementGate } from "@/features/purchase/EntitlementGate";
import { NavigationRoot } from "@/navigation/NavigationRoot";
import type { Services } from "@/services/services";
import { createAppContext } from "@/stores/appContext";
import { AppContextProvider } from "@/stores/hooks";
import { AppearanceProvider } from "@/theme/AppearanceProvider";
import { FONT_ASSETS } from "@/theme/typography";
import { useAppLifecycle } from "./useAppLifecycle";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
	const [context] = useState(() => createAppContext(services));
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const isReady = areFontsLoaded || fontError !== null;

	useEffect(() => {
		if (isReady) SplashScreen.hide();
	}, [isReady]);

	useAppLifecycle(context);

	if (!isReady) return null;
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<AppContextProvider value={context}>
						<AppearanceProvider>
							<ErrorBoundary>
								<EntitlementGate>
									<NavigationRoot />
								</EntitlementGate>
							</ErrorBoundary>
							<ToastHost />
						</AppearanceProvider>
					</AppContextProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
