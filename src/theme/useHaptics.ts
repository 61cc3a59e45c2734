import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import { createContext, use } from "react";

export type HapticKind = "selection" | "success" | "warning" | "error";

export const HapticsEnabledProvider = createContext(true);

const NOTIFICATION_TYPES = {
	success: NotificationFeedbackType.Success,
	warning: NotificationFeedbackType.Warning,
	error: NotificationFeedbackType.Error,
};

function playHaptic(kind: HapticKind): void {
	void (kind === "selection" ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]));
}

function skipHaptic(): void {}

/** Returns a function that plays a haptic unless the user has turned haptics off. */
export function useHaptics(): (kind: HapticKind) => void {
	return use(HapticsEnabledProvider) ? playHaptic : skipHaptic;
}
