import { useNavigation } from "@react-navigation/native";
import CarFront from "lucide-react-native/icons/car-front";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/Dialog";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { VehicleRow } from "@/components/vehicle/VehicleRow";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import type { IdentityQuestion } from "@/stores/connection/vehicleAccess";
import { useVehicles } from "@/stores/hooks";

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
	const navigation = useNavigation();
	const vehicles = useVehicles();
	const [mismatchedVehicle, setMismatchedVehicle] = useState<Vehicle | null>(null);
	const name = getVehicleName(requestedVehicle);
	const message =
		vinPattern === null ? t("connection.identity.noVin", { name }) : t("connection.identity.otherVin", { name });

	function selectVehicle(vehicle: Vehicle): void {
		const replacesPattern = vinPattern !== null && vehicle.vinPattern !== null && vehicle.vinPattern !== vinPattern;
		if (replacesPattern) setMismatchedVehicle(vehicle);
		else onSelect(vehicle);
	}

	function addVehicle(): void {
		onClose();
		navigation.reset({ routes: [{ name: "Tabs" }, { name: "VehicleEdit", params: {} }] });
	}

	if (mismatchedVehicle) {
		return (
			<ConfirmDialog
				icon={CarFront}
				title={t("connection.identity.mismatch.title", { name: getVehicleName(mismatchedVehicle) })}
				message={t("connection.identity.mismatch.message")}
				confirmLabel={t("connection.identity.mismatch.confirm")}
				onConfirm={() => onSelect(mismatchedVehicle)}
				onCancel={() => setMismatchedVehicle(null)}
			/>
		);
	}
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
						onPress={() => selectVehicle(vehicle)}
					/>
				))}
			</RowGroup>
			<Button variant="secondary" icon={Plus} label={t("connection.identity.addVehicle")} onPress={addVehicle} />
		</Sheet>
	);
}
