import { useNavigation } from "@react-navigation/native";
import Engine from "lucide-react-native/icons/engine";
import type { ReactNode } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { type Diagnosis, isFaultFree } from "@/domain/codes/diagnosis";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useDiagnosis } from "@/stores/results/useDiagnosis";
import { DashboardTile } from "./DashboardTile";

function getSummary(diagnosis: Diagnosis | null): string {
	if (!diagnosis) return t("dashboard.codesTile.notScanned");
	if (diagnosis.codes.length > 0) return t("dashboard.codesTile.open", { count: diagnosis.codes.length });
	return isFaultFree(diagnosis.headline) ? t("dashboard.codesTile.none") : t("dashboard.codesTile.notKnown");
}

export function CodesTile({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const diagnosis = useDiagnosis(vehicle);

	function openCodes(): void {
		if (diagnosis) navigation.navigate("CodeResults", { vehicleId: vehicle.id });
		else navigation.navigate("Scan", { vehicleId: vehicle.id, type: "codes" });
	}

	return (
		<DashboardTile
			icon={Engine}
			tone={diagnosis ? URGENCY_APPEARANCE[diagnosis.headline.kind].tone : "neutral"}
			title={t("dashboard.codesTile.title")}
			summary={getSummary(diagnosis)}
			onPress={openCodes}
		/>
	);
}
