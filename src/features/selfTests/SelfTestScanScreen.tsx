import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { ConnectionProgress } from "@/components/adapter/ConnectionSteps";
import { ConnectionFailedScreen } from "@/components/scan/ConnectionFailedScreen";
import { ScanningVehicle } from "@/components/scan/ScanningVehicle";
import { useScan } from "@/components/scan/useScan";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import type { SelfTestReading } from "@/domain/selfTests/selfTestScan";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { createSelfTestScanStore } from "@/stores/selfTestScanStore";
import { SystemSteps } from "./components/SystemSteps";

function getProgress({ records, unreadMonitorIds }: SelfTestReading): number {
	const readCount = new Set(records.map(({ monitorId }) => monitorId)).size;
	return unreadMonitorIds.length === 0 ? 1 : readCount / (readCount + unreadMonitorIds.length);
}

export function SelfTestScanScreen({ navigation, route }: StackScreenProps<"SelfTestScan">): ReactNode {
	const { vehicleId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const { scanState, restartScan, cancelScan } = useScan({
		vehicleId,
		createStore: createSelfTestScanStore,
		onFinish: (scan) => navigation.popTo("SelfTests", { vehicleId: scan.vehicleId }),
	});

	if (!vehicle) return null;
	if (scanState.phase === "connectionFailed") {
		return <ConnectionFailedScreen failure={scanState.failure} onRetry={restartScan} />;
	}

	const isConnected = scanState.phase === "reading" || scanState.phase === "finished";
	const scan = isConnected ? scanState.scan : null;

	return (
		<Screen
			overline={isConnected ? t("selfTests.title") : t("scan.connecting.overline")}
			title={isConnected ? t("scan.reading.title") : t("scan.connecting.title")}
			headerLeft={<RoundButton icon={X} label={t("scan.stop")} onPress={cancelScan} />}
			headerCenter={<AdapterStatus />}
			footer={<Button variant="secondary" label={t("common.cancel")} onPress={cancelScan} />}
		>
			<ScanningVehicle paintColor={vehicle.paintColor} />
			<ProgressBar label={t("scan.reading.progress")} progress={scan ? getProgress(scan.reading) : 0} />
			{isConnected ? <SystemSteps scan={scan} /> : <ConnectionProgress />}
		</Screen>
	);
}
