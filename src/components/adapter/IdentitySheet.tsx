import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { VehicleRow } from "@/components/vehicle/VehicleRow";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useVehicles } from "@/stores/hooks";
import type { IdentityQuestion } from "@/stores/vehicleAccess";

interface IdentitySheetProps {
	question: IdentityQuestion;
	onSelect(vehicle: Vehicle): void;
	onClose(): void;
}

export function IdentitySheet({
	question: { requestedVehicle, vinPattern },
	onSelect,
	onClose,
}: IdentitySheetProps): ReactNode {
	const vehicles = useVehicles();
	const name = getVehicleName(requestedVehicle);
	const message =
		vinPattern === null ? t("connection.identity.noVin", { name }) : t("connection.identity.otherVin", { name });

	return (
		<Sheet title={t("connection.identity.title")} message={message} onClose={onClose}>
			<RowGroup>
				{vehicles.map((vehicle) => (
					<VehicleRow
						key={vehicle.id}
						vehicle={vehicle}
						trailing={
							vinPattern !== null &&
							vehicle.vinPattern === vinPattern && <Badge tone="primary" label={t("connection.identity.match")} />
						}
						onPress={() => onSelect(vehicle)}
					/>
				))}
			</RowGroup>
			<Footnote>{t("connection.identity.newVehicleHint")}</Footnote>
		</Sheet>
	);
}
