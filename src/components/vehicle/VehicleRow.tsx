import type { ReactNode } from "react";
import { ItemRow } from "@/components/ui/ItemRow";
import { formatVehicleModel, getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { VehicleIllustration } from "./VehicleIllustration";

interface VehicleRowProps {
	vehicle: Vehicle;
	trailing?: ReactNode;
	onPress(): void;
}

export function VehicleRow({ vehicle, ...rowProps }: VehicleRowProps): ReactNode {
	return (
		<ItemRow
			leading={<VehicleIllustration paintColor={vehicle.paintColor} maxWidth={64} />}
			title={getVehicleName(vehicle)}
			subtitle={formatVehicleModel(vehicle)}
			{...rowProps}
		/>
	);
}
