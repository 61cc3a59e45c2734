import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { describeFailingModules } from "@/domain/modules/moduleText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { useFailingModules } from "@/stores/results/moduleHooks";
import { MODULE_ICON, TONE_BY_CODE_STATUS } from "./moduleAppearance";

/** Renders nothing unless a module code is failing now. */
export function FailingModulesBadge({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const failingModules = useFailingModules(vehicle.id);
	if (failingModules.length === 0) return null;
	return (
		<Badge tone={TONE_BY_CODE_STATUS.failingNow} icon={MODULE_ICON} label={describeFailingModules(failingModules)} />
	);
}
