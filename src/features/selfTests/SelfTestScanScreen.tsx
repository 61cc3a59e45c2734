import type { ReactNode } from "react";
import { ConnectionFailedScreen } from "@/components/scan/ConnectionFailedScreen";
import { ScanProgressScreen } from "@/components/scan/ScanProgressScreen";
import { useScan } from "@/components/scan/useScan";
import type { SelfTestReading } from "@/domain/selfTests/selfTestScan";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { createSelfTestScanStore } from "@/stores/scans/selfTestScanStore";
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
		<ScanProgressScreen
			vehicle={vehicle}
			isConnected={isConnected}
			overline={t("selfTests.title")}
			progress={scan ? getProgress(scan.reading) : 0}
			onCancel={cancelScan}
		>
			<SystemSteps scan={scan} />
		</ScanProgressScreen>
	);
}
