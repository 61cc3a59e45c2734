import type { Vehicle } from "./vehicle";
import type { VehicleProfile } from "./vehicleProfile";

interface IdentityEvidence {
	/** The vehicle that the user has open. */
	vehicle: Vehicle;
	/** The profile from that vehicle's previous connection. */
	savedProfile: VehicleProfile | null;
	connectedProfile: VehicleProfile;
	allVehicles: Vehicle[];
}

/** True when the connected car may not be `vehicle`, so that the user must say which vehicle it is. */
export function isIdentityUncertain({
	vehicle,
	savedProfile,
	connectedProfile,
	allVehicles,
}: IdentityEvidence): boolean {
	const { vinPattern, protocol } = connectedProfile;
	if (vehicle.vinPattern !== null) return vehicle.vinPattern !== vinPattern;
	if (savedProfile) return savedProfile.vinPattern !== vinPattern || savedProfile.protocol !== protocol;
	return vinPattern !== null && allVehicles.some((otherVehicle) => otherVehicle.vinPattern === vinPattern);
}
