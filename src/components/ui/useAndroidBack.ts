import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` for Android's back button, in place of leaving the screen. */
export function useAndroidBack(onBack: () => void): void {
	useEffect(() => {
		if (Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onBack();
			return true;
		});
		return () => subscription.remove();
	}, [onBack]);
}
