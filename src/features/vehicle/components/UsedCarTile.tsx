import { useNavigation } from "@react-navigation/native";
import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactNode } from "react";
import { USED_CAR_APPEARANCE } from "@/components/usedCar/usedCarAppearance";
import { evaluateUsedCar } from "@/domain/usedCar/usedCarCheck";
import { summarizeUsedCarVerdict } from "@/domain/usedCar/usedCarText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useCodeScan } from "@/stores/results/useCodeScan";
import { DashboardTile } from "./DashboardTile";

export function UsedCarTile({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const scan = useCodeScan(vehicle);
	const verdict = scan?.type === "usedCar" ? evaluateUsedCar(scan).verdict : null;

	return (
		<DashboardTile
			icon={ScanSearch}
			tone={verdict ? USED_CAR_APPEARANCE[verdict].tone : "neutral"}
			title={t("usedCar.tile.title")}
			summary={verdict ? summarizeUsedCarVerdict(verdict) : t("usedCar.tile.notChecked")}
			onPress={() => navigation.navigate("UsedCarCheck", { vehicleId: vehicle.id })}
		/>
	);
}
