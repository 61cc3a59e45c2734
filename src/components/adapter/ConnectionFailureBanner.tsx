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
import { useAppContext } from "@/stores/hooks";

const FAILURES_FIXED_IN_SETTINGS: ConnectionFailure[] = [
	"bluetoothPermissionDenied",
	"bluetoothOff",
	"locationServicesOff",
];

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

	// Android's permission prompt also backgrounds the app, so retrying on every return would prompt in a loop.
	useOnForeground(() => {
		if (!hasOpenedSettings) return;
		setHasOpenedSettings(false);
		onRetry();
	});

	useEffect(() => {
		if (failure === "bluetoothOff") return services.adapterLink.onBluetoothEnabled(onRetry);
	}, [failure, onRetry, services]);

	function openSettings(): void {
		setHasOpenedSettings(true);
		void services.openSystemSettings();
	}

	return (
		<Banner
			tone="warning"
			icon={FAILURE_ICONS[failure] ?? Unplug}
			title={t(`connection.failure.${failure}.title`)}
			message={t(`connection.failure.${failure}.message`)}
			action={
				FAILURES_FIXED_IN_SETTINGS.includes(failure)
					? { label: t("connection.openSettings"), onPress: openSettings }
					: undefined
			}
		/>
	);
}
