import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useAppContext, useSettings, useVehicle } from "@/stores/hooks";

export function VehicleChoice({ vehicles }: { vehicles: Vehicle[] }): ReactNode {
	const { settingsStore } = useAppContext();
	const selectedVehicle = useVehicle(useSettings().carDisplayVehicleId ?? undefined);
	return (
		<Section label={t("carDisplay.vehicleSection")}>
			<View role="radiogroup" aria-label={t("carDisplay.vehicleSection")}>
				<ChipScroller>
					<Chip
						label={t("carDisplay.lastScanned")}
						isSelected={selectedVehicle === null}
						onPress={() => settingsStore.updateSettings({ carDisplayVehicleId: null })}
					/>
					{vehicles.map((vehicle) => (
						<Chip
							key={vehicle.id}
							label={getVehicleName(vehicle)}
							isSelected={vehicle.id === selectedVehicle?.id}
							onPress={() => settingsStore.updateSettings({ carDisplayVehicleId: vehicle.id })}
						/>
					))}
				</ChipScroller>
			</View>
		</Section>
	);
}
