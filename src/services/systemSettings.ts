import { Linking, Platform } from "react-native";
import type { SettingsPage } from "./services";

const ANDROID_INTENTS = {
	bluetooth: "android.settings.BLUETOOTH_SETTINGS",
	location: "android.settings.LOCATION_SOURCE_SETTINGS",
};

/** iOS lets an app open only its own page. */
export function openSystemSettings(page: SettingsPage): Promise<void> {
	if (Platform.OS === "android" && page !== "app") return Linking.sendIntent(ANDROID_INTENTS[page]);
	return Linking.openSettings();
}
