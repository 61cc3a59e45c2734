import { useNavigation } from "@react-navigation/native";
import Activity from "lucide-react-native/icons/activity";
import type { ReactNode } from "react";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { getSupportedSensors } from "@/obd/j1979/supportedPids";
import { useStorageQuery } from "@/stores/hooks";
import { DashboardTile } from "./DashboardTile";

export function LiveDataTile({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const profile = useStorageQuery((storage) => storage.vehicleProfiles.findLatest(vehicle.id))?.profile;
	return (
		<DashboardTile
			icon={Activity}
			tone="primary"
			title={t("liveData.title")}
			summary={
				profile ? t("liveData.sensorCount", { count: getSupportedSensors(profile).length }) : t("liveData.tileSummary")
			}
			onPress={() => navigation.navigate("LiveData", { vehicleId: vehicle.id })}
		/>
	);
}
