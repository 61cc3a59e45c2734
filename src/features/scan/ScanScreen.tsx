import type { ReactNode } from "react";
import { ReadingSteps } from "@/components/codes/ReadingSteps";
import { ConnectionFailedScreen } from "@/components/scan/ConnectionFailedScreen";
import { ScanProgressScreen } from "@/components/scan/ScanProgressScreen";
import { useScan } from "@/components/scan/useScan";
import { countReadSteps, EMPTY_CODE_READING, READING_STEPS } from "@/domain/codes/codeScan";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { createCodeScanStore } from "@/stores/scans/codeScanStore";

const RESULT_ROUTES = {
	codes: "CodeResults",
	fixCheck: "FixCheck",
	readiness: "Readiness",
	usedCar: "UsedCarCheck",
} as const;

export function ScanScreen({ navigation, route }: StackScreenProps<"Scan">): ReactNode {
	const { vehicleId, type } = route.params;
	const vehicle = useVehicle(vehicleId);
	const { scanState, restartScan, cancelScan } = useScan({
		vehicleId,
		createStore: (context) => createCodeScanStore(context, type),
		onFinish: (scan) => navigation.popTo(RESULT_ROUTES[type], { vehicleId: scan.vehicleId }),
	});

	if (!vehicle) return null;
	if (scanState.phase === "connectionFailed")
		return <ConnectionFailedScreen failure={scanState.failure} onRetry={restartScan} />;

	const isConnected = scanState.phase === "reading" || scanState.phase === "finished";
	const reading = (isConnected && scanState.scan?.reading) || EMPTY_CODE_READING;
	const stepCount = READING_STEPS.length;
	const readStepCount = countReadSteps(reading);
	const stepNumber = Math.min(readStepCount + 1, stepCount);

	return (
		<ScanProgressScreen
			vehicle={vehicle}
			isConnected={isConnected}
			overline={t("scan.reading.overline", { stepNumber, stepCount })}
			progress={readStepCount / stepCount}
			onCancel={cancelScan}
		>
			<ReadingSteps reading={reading} />
		</ScanProgressScreen>
	);
}
