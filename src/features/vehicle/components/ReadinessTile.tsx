import { useNavigation } from "@react-navigation/native";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import type { ReactNode } from "react";
import { READINESS_APPEARANCE } from "@/components/readiness/readinessAppearance";
import { isReadinessApplicable } from "@/domain/readiness/readiness";
import { summarizeReadinessVerdict } from "@/domain/readiness/readinessText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useReadiness } from "@/stores/results/useReadiness";
import { DashboardTile } from "./DashboardTile";

export function ReadinessTile({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const verdict = useReadiness(vehicle)?.verdict;
	const isApplicable = isReadinessApplicable(vehicle);
	const summaryWithoutScan = isApplicable ? t("readiness.notScanned.summary") : t("readiness.verdict.notApplicable");

	function openReadiness(): void {
		if (isApplicable && !verdict) navigation.navigate("Scan", { vehicleId: vehicle.id, type: "readiness" });
		else navigation.navigate("Readiness", { vehicleId: vehicle.id });
	}

	return (
		<DashboardTile
			icon={ClipboardCheck}
			tone={verdict ? READINESS_APPEARANCE[verdict.kind].tone : "neutral"}
			title={t("readiness.title")}
			summary={verdict ? summarizeReadinessVerdict(verdict) : summaryWithoutScan}
			onPress={openReadiness}
		/>
	);
}
