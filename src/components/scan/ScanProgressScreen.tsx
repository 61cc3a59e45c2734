import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { ConnectionProgress } from "@/components/adapter/ConnectionSteps";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Footnote } from "@/components/ui/Section";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { ScanningVehicle } from "./ScanningVehicle";

interface ScanProgressScreenProps {
	vehicle: Vehicle;
	/** Until this is true, the connection's steps take the position of `overline` and `children`. */
	isConnected: boolean;
	overline: string;
	/** From 0 to 1. */
	progress: number;
	children: ReactNode;
	onCancel(): void;
}

export function ScanProgressScreen({
	vehicle,
	isConnected,
	overline,
	progress,
	children,
	onCancel,
}: ScanProgressScreenProps): ReactNode {
	return (
		<Screen
			overline={isConnected ? overline : t("scan.connecting.overline")}
			title={isConnected ? t("scan.reading.title") : t("scan.connecting.title")}
			headerLeft={<RoundButton icon={X} label={t("scan.stop")} onPress={onCancel} />}
			headerCenter={<AdapterStatus />}
			footer={<Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />}
		>
			<ScanningVehicle paintColor={vehicle.paintColor} />
			<ProgressBar label={t("scan.reading.progress")} progress={progress} />
			{isConnected ? children : <ConnectionProgress />}
			{!isConnected && <Footnote>{t("scan.connecting.hint")}</Footnote>}
		</Screen>
	);
}
