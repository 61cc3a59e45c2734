import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppContext, useConnection } from "@/stores/hooks";

const POLLING_INTERVAL_MS = 15_000;

/** Keeps the battery voltage current while the calling screen is focused. */
export function useBatteryVoltagePolling(): void {
	const { refreshBatteryVoltage } = useAppContext().connectionStore;
	const isConnected = useConnection().status === "connected";
	const isFocused = useIsFocused();

	useEffect(() => {
		if (!isConnected || !isFocused) return;
		void refreshBatteryVoltage();
		const timer = setInterval(refreshBatteryVoltage, POLLING_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [isConnected, isFocused, refreshBatteryVoltage]);
}
