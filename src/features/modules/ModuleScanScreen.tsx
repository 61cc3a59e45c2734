import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { ConnectionProgress } from "@/components/adapter/ConnectionSteps";
import { ConnectionFailedScreen } from "@/components/scan/ConnectionFailedScreen";
import { useScan } from "@/components/scan/useScan";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import type { ScreenTitleProps } from "@/components/ui/ScreenTitle";
import type { StopReason } from "@/domain/modules/moduleScan";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import type { AddressProgress } from "@/obd/modules/moduleScanner";
import { createModuleScanStore } from "@/stores/scans/moduleScanStore";
import { ModuleMap } from "./components/ModuleMap";
import { ScanBlockedScreen } from "./components/ScanBlockedScreen";
import { ScanProgress } from "./components/ScanProgress";

function getTitleProps(isConnected: boolean, progress: AddressProgress | null): ScreenTitleProps {
	if (!isConnected) return { overline: t("scan.connecting.overline"), title: t("scan.connecting.title") };
	if (!progress) return { overline: t("modules.progress.keepParked"), title: t("modules.progress.checkingStopped") };

	const { isSearching, completedCount, totalCount } = progress;
	return {
		overline: t("modules.progress.overline", { addressNumber: completedCount + 1, addressCount: totalCount }),
		title: isSearching ? t("modules.progress.searching") : t("modules.progress.reading"),
	};
}

export function ModuleScanScreen({ navigation, route }: StackScreenProps<"ModuleScan">): ReactNode {
	const { vehicleId, mode = "automatic" } = route.params;
	const [progress, setProgress] = useState<AddressProgress | null>(null);
	const [blockReason, setBlockReason] = useState<StopReason | null>(null);
	const { scanState, restartScan, cancelScan } = useScan({
		vehicleId,
		createStore: (context) =>
			createModuleScanStore(context, { mode, onAddress: setProgress, onBlocked: setBlockReason }),
		onFinish: (scan) => navigation.popTo("ModuleResults", { vehicleId: scan.vehicleId }),
	});

	function retryScan(): void {
		setProgress(null);
		setBlockReason(null);
		restartScan();
	}

	if (blockReason) return <ScanBlockedScreen reason={blockReason} onRetry={retryScan} />;
	if (scanState.phase === "connectionFailed") {
		return <ConnectionFailedScreen failure={scanState.failure} onRetry={retryScan} />;
	}

	const isConnected = scanState.phase === "reading" || scanState.phase === "finished";
	const reading = isConnected ? scanState.scan?.reading : undefined;

	return (
		<Screen
			{...getTitleProps(isConnected, progress)}
			headerLeft={<RoundButton icon={X} label={t("scan.stop")} onPress={cancelScan} />}
			headerCenter={<AdapterStatus />}
			footer={<Button variant="secondary" label={t("common.cancel")} onPress={cancelScan} />}
		>
			<Card isRaised>
				<ModuleMap reading={reading} />
				<ProgressBar
					label={t("scan.reading.progress")}
					progress={progress ? progress.completedCount / progress.totalCount : 0}
				/>
			</Card>
			{isConnected ? <ScanProgress progress={progress} modules={reading?.modules ?? []} /> : <ConnectionProgress />}
		</Screen>
	);
}
