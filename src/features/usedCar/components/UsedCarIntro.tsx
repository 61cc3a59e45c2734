import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Engine from "lucide-react-native/icons/engine";
import Eraser from "lucide-react-native/icons/eraser";
import EyeOff from "lucide-react-native/icons/eye-off";
import Plus from "lucide-react-native/icons/plus";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useState } from "react";
import { AdapterStatusButton } from "@/components/adapter/AdapterStatus";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote, Section } from "@/components/ui/Section";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import { formatVehicleModel, getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { useVehicles } from "@/stores/hooks";
import { useCodeScan } from "@/stores/results/useCodeScan";

const CHECKED_SIGNS = [
	{ sign: "recentClear", icon: Eraser },
	{ sign: "hiddenCodes", icon: EyeOff },
	{ sign: "warningLight", icon: Engine },
] as const;

/** Returns the newest vehicle that was added since the calling component mounted. */
function useAddedVehicle(): Vehicle | undefined {
	const vehicles = useVehicles();
	const [initialIds] = useState(() => vehicles.map(({ id }) => id));
	return vehicles.filter(({ id }) => !initialIds.includes(id)).at(-1);
}

/** Explains the check. A vehicle that the user adds from here replaces `initialVehicle` as its subject. */
export function UsedCarIntro({ initialVehicle }: { initialVehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const currentDate = useCurrentDate();
	const vehicle = useAddedVehicle() ?? initialVehicle;
	const latestScan = useCodeScan(vehicle);

	return (
		<Screen
			title={t("usedCar.title")}
			subtitle={t("usedCar.intro.subtitle")}
			headerCenter={<AdapterStatusButton />}
			footer={
				<Button
					icon={ScanLine}
					label={t("usedCar.scanCar")}
					onPress={() => navigation.navigate("Scan", { vehicleId: vehicle.id, type: "usedCar" })}
				/>
			}
		>
			<Section label={t("usedCar.intro.savedTo")}>
				<RowGroup isRaised>
					<ItemRow
						leading={<VehicleIllustration paintColor={vehicle.paintColor} maxWidth={96} />}
						title={getVehicleName(vehicle)}
						subtitle={formatVehicleModel(vehicle)}
					/>
					<ItemRow
						leading={<IconTile icon={Plus} tone="primary" />}
						title={t("usedCar.intro.otherCar.title")}
						subtitle={t("usedCar.intro.otherCar.message")}
						onPress={() => navigation.navigate("VehicleEdit", {})}
					/>
				</RowGroup>
				{vehicle.fuel === "electric" && <Footnote>{t("usedCar.intro.electric")}</Footnote>}
			</Section>
			<Section label={t("usedCar.intro.looksFor")}>
				<RowGroup>
					{CHECKED_SIGNS.map(({ sign, icon }) => (
						<ItemRow
							key={sign}
							leading={<IconTile icon={icon} />}
							title={t(`usedCar.intro.${sign}.title`)}
							subtitle={t(`usedCar.intro.${sign}.message`)}
						/>
					))}
				</RowGroup>
				<Footnote>{t("usedCar.intro.instructions")}</Footnote>
			</Section>
			{latestScan && (
				<RowGroup>
					<ItemRow
						leading={<IconTile icon={Clock} />}
						title={t("usedCar.intro.latestScan")}
						subtitle={formatRelativeDateTime(latestScan.startedAt, currentDate)}
						onPress={() => navigation.navigate("UsedCarCheck", { vehicleId: vehicle.id, scanId: latestScan.id })}
					/>
				</RowGroup>
			)}
		</Screen>
	);
}
