import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { ItemRow, RowNumber } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote, Section } from "@/components/ui/Section";
import { buildCarDisplayRows } from "@/domain/carDisplay/carDisplayRows";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useAppContext, useVehicles } from "@/stores/hooks";
import { HeadUnitPreview } from "./components/HeadUnitPreview";
import { VehicleChoice } from "./components/VehicleChoice";

const SETUP_STEPS = ["connect", "openOnPhone", "openInCar"] as const;

export function CarDisplayScreen({ navigation }: StackScreenProps<"CarDisplay">): ReactNode {
	const { carDisplayStore, catalog } = useAppContext();
	const rows = buildCarDisplayRows(useStore(carDisplayStore), catalog);
	const vehicles = useVehicles();
	const hasVehicles = vehicles.length > 0;

	return (
		<Screen
			title={t("carDisplay.title")}
			subtitle={t("carDisplay.subtitle")}
			footer={
				!hasVehicles && (
					<Button
						icon={Plus}
						label={t("carDisplay.addVehicle")}
						onPress={() => navigation.navigate("VehicleEdit", {})}
					/>
				)
			}
		>
			{hasVehicles && <VehicleChoice vehicles={vehicles} />}
			<HeadUnitPreview rows={rows} />
			<Footnote>{t("carDisplay.setup.note")}</Footnote>
			<Section label={t("carDisplay.setup.title")}>
				<RowGroup>
					{SETUP_STEPS.map((step, index) => (
						<ItemRow key={step} leading={<RowNumber index={index} />} title={t(`carDisplay.setup.${step}`)} />
					))}
				</RowGroup>
			</Section>
		</Screen>
	);
}
