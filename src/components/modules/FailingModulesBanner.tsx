import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { describeFailingModules, formatFailingSystems } from "@/domain/modules/moduleText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDay } from "@/lib/dateFormat";
import { useFailingModules } from "@/stores/results/moduleHooks";
import { MODULE_ICON } from "./moduleAppearance";

/** Goes beside the engine's headline. Renders nothing unless a module code is failing now. */
export function FailingModulesBanner({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const failingModules = useFailingModules(vehicle.id);
	const currentDate = useCurrentDate();
	const [latestFailure] = failingModules;
	if (!latestFailure) return null;

	return (
		<Banner
			tone="primary"
			icon={MODULE_ICON}
			title={describeFailingModules(failingModules)}
			message={t("modules.failing.message", { systems: formatFailingSystems(failingModules) })}
			label={formatRelativeDay(latestFailure.scan.startedAt, currentDate)}
			onPress={() => navigation.navigate("ModuleResults", { vehicleId: vehicle.id })}
		/>
	);
}
