import type { LucideIcon } from "lucide-react-native";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import KeyRound from "lucide-react-native/icons/key-round";
import Unplug from "lucide-react-native/icons/unplug";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useEffect, useState } from "react";
import { Banner } from "@/components/ui/Banner";
import { useOnForeground } from "@/components/ui/useOnForeground";
import type { ConnectionFailure } from "@/domain/adapter/connectionFailure";
import { t } from "@/i18n";
import type { SettingsPage } from "@/services/services";
import { useAppContext } from "@/stores/hooks";

const SETTINGS_PAGES: Partial<Record<ConnectionFailure, SettingsPage>> = {
	bluetoothPermissionDenied: "app",
	bluetoothOff: "bluetooth",
	locationServicesOff: "location",
};

const FAILURE_ICONS: Partial<Record<ConnectionFailure, LucideIcon>> = {
	bluetoothPermissionDenied: BluetoothOff,
	bluetoothOff: BluetoothOff,
	bluetoothUnsupported: BluetoothOff,
	wifiUnreachable: WifiOff,
	vehicleNotResponding: KeyRound,
};

interface ConnectionFailureBannerProps {
	failure: ConnectionFailure;
	/** Called when Bluetooth is turned on, or the user returns from the system settings. */
	onRetry(): void;
}

export function ConnectionFailureBanner({ failure, onRetry }: ConnectionFailureBannerProps): ReactNode {
	const { services } = useAppContext();
	const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
	const settingsPage = SETTINGS_PAGES[failure];

	// Android's permission prompt also backgrounds the app, so retrying on every return would prompt in a loop.
	useOnForeground(() => {
		if (!hasOpenedSettings) return;
		setHasOpenedSettings(false);
		onRetry();
	});

	useEffect(() => {
		if (failure === "bluetoothOff") return services.adapterLink.onBluetoothEnabled(onRetry);
	}, [failure, onRetry, services]);

	function openSettings(page: SettingsPage): void {
		setHasOpenedSettings(true);
		void services.openSystemSettings(page);
	}

	return (
		<Banner
			tone="warning"
			icon={FAILURE_ICONS[failure] ?? Unplug}
			title={t(`connection.failure.${failure}.title`)}
			message={t(`connection.failure.${failure}.message`)}
			action={settingsPage && { label: t("connection.openSettings"), onPress: () => openSettings(settingsPage) }}
		/>
	);
}
