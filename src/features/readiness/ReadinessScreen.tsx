import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import PlugZap from "lucide-react-native/icons/plug-zap";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { isReadinessApplicable } from "@/domain/readiness/readiness";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { useDiagnosis } from "@/stores/results/useDiagnosis";
import { useReadiness } from "@/stores/results/useReadiness";
import { ReadinessResult } from "./components/ReadinessResult";

export function ReadinessScreen({ navigation, route }: StackScreenProps<"Readiness">): ReactNode {
	const { vehicleId, scanId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const readiness = useReadiness(vehicle, scanId);
	const diagnosis = useDiagnosis(vehicle, scanId);
	if (!vehicle) return null;

	function startScan(): void {
		navigation.navigate("Scan", { vehicleId, type: "readiness" });
	}

	if (!isReadinessApplicable(vehicle)) {
		return (
			<Screen overline={getVehicleName(vehicle)} title={t("readiness.title")}>
				<EmptyState
					illustration={<IconTile icon={PlugZap} size="large" />}
					title={t("readiness.verdict.notApplicable")}
					message={t("readiness.reason.electric")}
				/>
			</Screen>
		);
	}

	if (!readiness || !diagnosis) {
		return (
			<Screen
				overline={getVehicleName(vehicle)}
				title={t("readiness.title")}
				footer={<Button icon={ScanLine} label={t("dashboard.scanNow")} onPress={startScan} />}
			>
				<EmptyState
					illustration={<IconTile icon={ClipboardCheck} tone="primary" size="large" />}
					title={t("readiness.notScanned.title")}
					message={t("readiness.notScanned.message")}
				/>
			</Screen>
		);
	}

	return (
		<ReadinessResult
			vehicle={vehicle}
			readiness={readiness}
			diagnosis={diagnosis}
			onOpenCodes={() => navigation.navigate("CodeResults", { vehicleId, scanId })}
			onRescan={startScan}
		/>
	);
}
