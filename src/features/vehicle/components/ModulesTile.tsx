import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { MODULE_ICON } from "@/components/modules/moduleAppearance";
import { countFailingCodes } from "@/domain/modules/failingModules";
import type { ModuleScan } from "@/domain/modules/moduleScan";
import { describeModuleCodes, describeReadCount } from "@/domain/modules/moduleText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useFailingModules, useModuleScan } from "@/stores/results/moduleHooks";
import type { Tone } from "@/theme/tokens";
import { DashboardTile } from "./DashboardTile";

function getTileState(scan: ModuleScan | null, failingCount: number): { tone: Tone; summary: string } {
	if (!scan) return { tone: "neutral", summary: t("modules.tile.notRead") };
	if (failingCount > 0) return { tone: "primary", summary: t("modules.tile.failing", { count: failingCount }) };

	const { reading } = scan;
	const hasCodes = reading.modules.some(({ codes }) => codes.length > 0);
	if (hasCodes) return { tone: "primary", summary: describeModuleCodes(reading) };
	if (reading.stopReason === "notCan") return { tone: "neutral", summary: t("modules.tile.notReachable") };
	return { tone: "neutral", summary: describeReadCount(reading) };
}

export function ModulesTile({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const scan = useModuleScan(vehicle.id);
	const failingCount = countFailingCodes(useFailingModules(vehicle.id));
	return (
		<DashboardTile
			{...getTileState(scan, failingCount)}
			icon={MODULE_ICON}
			title={t("modules.title")}
			onPress={() => navigation.navigate("ModuleResults", { vehicleId: vehicle.id })}
		/>
	);
}
