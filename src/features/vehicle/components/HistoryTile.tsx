import { useNavigation } from "@react-navigation/native";
import HistoryIcon from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { useStorageQuery } from "@/stores/hooks";
import { DashboardTile } from "./DashboardTile";

export function HistoryTile({ vehicle: { id: vehicleId } }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const scanCount = useStorageQuery(
		({ codeScans, moduleScans, selfTestScans }) =>
			codeScans.count(vehicleId) + moduleScans.count(vehicleId) + selfTestScans.count(vehicleId),
	);
	const recordingCount = useStorageQuery(({ recordings }) => recordings.count(vehicleId));
	const summary = joinSummary([
		scanCount > 0 && t("history.tile.scanCount", { count: scanCount }),
		recordingCount > 0 && t("history.tile.recordingCount", { count: recordingCount }),
	]);

	return (
		<DashboardTile
			icon={HistoryIcon}
			tone="neutral"
			title={t("history.title")}
			summary={summary || t("history.tile.empty")}
			onPress={() => navigation.navigate("History", { vehicleId })}
		/>
	);
}
