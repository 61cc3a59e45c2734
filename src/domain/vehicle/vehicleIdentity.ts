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
	const { vinPattern } = connectedProfile;
	if (vehicle.vinPattern !== null) return vehicle.vinPattern !== vinPattern;

	const matchesOtherVehicle = allVehicles.some((other) => other.id !== vehicle.id && other.vinPattern === vinPattern);
	if (!savedProfile) return vinPattern !== null && matchesOtherVehicle;
	return matchesOtherVehicle || !isSameCar(savedProfile, connectedProfile);
}

/** Cars that report no VIN are told apart by their ECUs and supported PIDs. */
export function isSameCar(expected: VehicleProfile, actual: VehicleProfile): boolean {
	if (expected.protocol !== actual.protocol || expected.vinPattern !== actual.vinPattern) return false;
	return expected.vinPattern !== null || JSON.stringify(expected.ecus) === JSON.stringify(actual.ecus);
}
