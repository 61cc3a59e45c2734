import CircleParking from "lucide-react-native/icons/circle-parking";
import Lock from "lucide-react-native/icons/lock";
import ScanLine from "lucide-react-native/icons/scan-line";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { AdapterStatusButton } from "@/components/adapter/AdapterStatus";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { getMakeTable } from "@/obd/modules/makeTables";
import { resolveMake } from "@/obd/modules/scanPlan";
import { ModuleMap } from "./ModuleMap";

/** Replaces the results of a vehicle that has no module scan yet. */
export function ModuleIntro({ vehicle, onStart }: { vehicle: Vehicle; onStart(): void }): ReactNode {
	const make = resolveMake(vehicle.make, vehicle.vinPattern);
	const points = [
		{ key: "parked", icon: CircleParking },
		{ key: getMakeTable(make).isSupportedByName ? "supported" : "search", icon: Timer },
		{ key: "readOnly", icon: Lock },
	] as const;

	return (
		<Screen
			overline={getVehicleName(vehicle)}
			title={t("modules.title")}
			subtitle={t("modules.intro.message")}
			headerCenter={<AdapterStatusButton />}
			footer={<Button icon={ScanLine} label={t("modules.scanModules")} onPress={onStart} />}
		>
			<Card isRaised>
				<ModuleMap />
			</Card>
			<RowGroup>
				{points.map(({ key, icon }) => (
					<ItemRow
						key={key}
						leading={<IconTile icon={icon} tone="primary" />}
						title={t(`modules.intro.${key}.title`)}
						subtitle={t(`modules.intro.${key}.subtitle`, { make })}
					/>
				))}
			</RowGroup>
		</Screen>
	);
}
