import { useEffect } from "react";
import { AppState } from "react-native";

export function useOnForeground(onForeground: () => void): void {
	useEffect(() => {
		const subscription = AppState.addEventListener("change", (status) => {
			if (status === "active") onForeground();
		});
		return () => subscription.remove();
	}, [onForeground]);
}
