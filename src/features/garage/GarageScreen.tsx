import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { AdapterStatusButton } from "@/components/adapter/AdapterStatus";
import { useBatteryVoltagePolling } from "@/components/adapter/useBatteryVoltagePolling";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { StorageBanners } from "@/components/vehicle/StorageBanners";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import { t } from "@/i18n";
import { useVehicles } from "@/stores/hooks";
import { VehicleCard } from "./components/VehicleCard";

export function GarageScreen(): ReactNode {
	const navigation = useNavigation();
	const vehicles = useVehicles();
	useBatteryVoltagePolling();

	const addVehicle = (): void => navigation.navigate("VehicleEdit", {});

	return (
		<Screen
			title={t("garage.title")}
			headerLeft={<AdapterStatusButton />}
			headerRight={
				vehicles.length > 0 && <RoundButton icon={Plus} label={t("garage.addVehicle")} onPress={addVehicle} />
			}
		>
			<StorageBanners />
			{vehicles.map((vehicle) => (
				<VehicleCard
					key={vehicle.id}
					vehicle={vehicle}
					onPress={() => navigation.navigate("VehicleDashboard", { vehicleId: vehicle.id })}
				/>
			))}
			{vehicles.length === 0 && (
				<EmptyState
					illustration={<VehicleIllustration paintColor="silver" />}
					title={t("garage.empty.title")}
					message={t("garage.empty.message")}
				>
					<Button icon={Plus} label={t("garage.addVehicle")} onPress={addVehicle} />
					<Button
						variant="secondary"
						icon={BookOpen}
						label={t("garage.empty.lookUpCode")}
						onPress={() => navigation.navigate("Tabs", { screen: "Lookup" })}
					/>
				</EmptyState>
			)}
		</Screen>
	);
}
