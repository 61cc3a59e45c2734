import Pencil from "lucide-react-native/icons/pencil";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { AdapterStatusButton } from "@/components/adapter/AdapterStatus";
import { useBatteryVoltagePolling } from "@/components/adapter/useBatteryVoltagePolling";
import { CurrentFixCheckCard } from "@/components/fixCheck/CurrentFixCheckCard";
import { FailingModulesBanner } from "@/components/modules/FailingModulesBanner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { StorageBanners } from "@/components/vehicle/StorageBanners";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import { formatVehicleModel, getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { CodesTile } from "./components/CodesTile";
import { HeadlineBanner } from "./components/HeadlineBanner";
import { HistoryTile } from "./components/HistoryTile";
import { LiveDataTile } from "./components/LiveDataTile";
import { ModulesTile } from "./components/ModulesTile";
import { ReadinessTile } from "./components/ReadinessTile";
import { SelfTestsTile } from "./components/SelfTestsTile";
import { UsedCarTile } from "./components/UsedCarTile";

export function VehicleDashboardScreen({ navigation, route }: StackScreenProps<"VehicleDashboard">): ReactNode {
	const { vehicleId } = route.params;
	const vehicle = useVehicle(vehicleId);
	useBatteryVoltagePolling();
	if (!vehicle) return null;

	return (
		<Screen
			overline={joinSummary([formatVehicleModel(vehicle), vehicle.engine])}
			title={getVehicleName(vehicle)}
			headerCenter={<AdapterStatusButton />}
			headerRight={
				<RoundButton
					icon={Pencil}
					label={t("vehicle.editTitle")}
					onPress={() => navigation.navigate("VehicleEdit", { vehicleId })}
				/>
			}
			footer={
				<Button
					icon={ScanLine}
					label={t("dashboard.scanNow")}
					onPress={() => navigation.navigate("Scan", { vehicleId, type: "codes" })}
				/>
			}
		>
			<VehicleIllustration paintColor={vehicle.paintColor} maxWidth={270} />
			<HeadlineBanner vehicle={vehicle} />
			<FailingModulesBanner vehicle={vehicle} />
			<StorageBanners />
			<CurrentFixCheckCard vehicle={vehicle} />
			<Row wrap gap={10} align="stretch">
				<CodesTile vehicle={vehicle} />
				<ReadinessTile vehicle={vehicle} />
				<LiveDataTile vehicle={vehicle} />
				<ModulesTile vehicle={vehicle} />
				<SelfTestsTile vehicle={vehicle} />
				<UsedCarTile vehicle={vehicle} />
				<HistoryTile vehicle={vehicle} />
			</Row>
		</Screen>
	);
}
