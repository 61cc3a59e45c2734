import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { getClearOutcome } from "@/domain/clear/clearOutcome";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useCurrentFixChecks } from "@/stores/fixCheck/fixCheckHooks";
import { useStorageQuery } from "@/stores/hooks";
import { FixCheckCard } from "./FixCheckCard";
import { CLEAR_OUTCOME_APPEARANCE } from "./fixCheckAppearance";

/** An unverified clear, else the current Fix Check of highest precedence. Renders nothing without either. */
export function CurrentFixCheckCard({ vehicle: { id: vehicleId } }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const [status] = useCurrentFixChecks(vehicleId, useCurrentDate());
	const latestClear = useStorageQuery((storage) => storage.clearRecords.findLatest(vehicleId));

	if (latestClear && getClearOutcome(latestClear) === "unknown") {
		return (
			<Banner
				{...CLEAR_OUTCOME_APPEARANCE.unknown}
				title={t("clear.outcome.unknown.summary")}
				message={t("clear.outcome.unknown.message")}
				onPress={() => navigation.navigate("ClearResult", { vehicleId, clearId: latestClear.id })}
			/>
		);
	}
	if (!status) return null;
	return (
		<FixCheckCard
			status={status}
			onPress={() => navigation.navigate("FixCheck", { vehicleId, fixCheckId: status.fixCheck.id })}
		/>
	);
}
