import {
	AndroidHaptics,
	NotificationFeedbackType,
	notificationAsync,
	performAndroidHapticsAsync,
	selectionAsync,
} from "expo-haptics";
import { createContext, use } from "react";
import { Platform } from "react-native";

export type HapticKind = "selection" | "success" | "warning" | "error";

export const HapticsEnabledProvider = createContext(true);

const NOTIFICATION_TYPES = {
	success: NotificationFeedbackType.Success,
	warning: NotificationFeedbackType.Warning,
	error: NotificationFeedbackType.Error,
};

function playHaptic(kind: HapticKind): void {
	if (kind !== "selection") void notificationAsync(NOTIFICATION_TYPES[kind]);
	// On Android, `selectionAsync` runs the vibration motor instead of the system's touch feedback.
	else if (Platform.OS === "android") void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
	else void selectionAsync();
}

function skipHaptic(): void {}

/** Returns a function that plays a haptic unless the user has turned haptics off. */
export function useHaptics(): (kind: HapticKind) => void {
	return use(HapticsEnabledProvider) ? playHaptic : skipHaptic;
}
