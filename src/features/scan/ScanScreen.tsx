import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { ConnectionProgress } from "@/components/adapter/ConnectionSteps";
import { ReadingSteps } from "@/components/codes/ReadingSteps";
import { ConnectionFailedScreen } from "@/components/scan/ConnectionFailedScreen";
import { ScanningVehicle } from "@/components/scan/ScanningVehicle";
import { useScan } from "@/components/scan/useScan";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Footnote } from "@/components/ui/Section";
import { countReadSteps, EMPTY_CODE_READING, READING_STEPS } from "@/domain/codes/codeScan";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { createCodeScanStore } from "@/stores/codeScanStore";
import { useVehicle } from "@/stores/hooks";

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
		<Screen
			overline={isConnected ? t("scan.reading.overline", { stepNumber, stepCount }) : t("scan.connecting.overline")}
			title={isConnected ? t("scan.reading.title") : t("scan.connecting.title")}
			headerLeft={<RoundButton icon={X} label={t("scan.stop")} onPress={cancelScan} />}
			headerCenter={<AdapterStatus />}
			footer={<Button variant="secondary" label={t("common.cancel")} onPress={cancelScan} />}
		>
			<ScanningVehicle paintColor={vehicle.paintColor} />
			<ProgressBar label={t("scan.reading.progress")} progress={readStepCount / stepCount} />
			{isConnected ? <ReadingSteps reading={reading} /> : <ConnectionProgress />}
			{!isConnected && <Footnote>{t("scan.connecting.hint")}</Footnote>}
		</Screen>
	);
}
