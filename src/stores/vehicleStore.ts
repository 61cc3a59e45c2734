import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { APP_OWNER_ID } from "@/storage/repositories";
import type { Storage } from "@/storage/storage";

interface VehicleState {
	/** In the order in which they were added. */
	vehicles: Vehicle[];
}

export interface VehicleStore extends StoreApi<VehicleState> {
	/** Returns false when the write fails. */
	saveVehicle(vehicle: Vehicle): boolean;
	/** Deletes `vehicle` and every record that belongs to it. */
	deleteVehicle(vehicle: Vehicle): void;
}

export function createVehicleStore(storage: Storage): VehicleStore {
	const readVehicles = (): Vehicle[] =>
		storage.vehicles.listAll().sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
	const store = createStore<VehicleState>(() => ({ vehicles: readVehicles() }));

	storage.onChange(() => {
		const vehicles = readVehicles();
		if (!shallow(vehicles, store.getState().vehicles)) store.setState({ vehicles });
	});

	/** Removes the modules remembered under `vinPattern` once no vehicle has that pattern. */
	function releaseVinPattern(vinPattern: string | null): void {
		const isInUse = readVehicles().some((vehicle) => vehicle.vinPattern === vinPattern);
		if (vinPattern !== null && !isInUse) storage.removeOwner(vinPattern);
	}

	return {
		...store,
		saveVehicle: (vehicle) => {
			const previousVinPattern = storage.vehicles.findLatest(vehicle.id)?.vinPattern ?? null;
			const isSaved = storage.vehicles.save(vehicle);
			releaseVinPattern(previousVinPattern);
			return isSaved;
		},
		deleteVehicle: (vehicle) => {
			storage.removeOwner(vehicle.id);
			// Traffic from before a vehicle was chosen, such as a VIN read, can be from this one.
			storage.logBatches.removeByOwner(APP_OWNER_ID);
			releaseVinPattern(vehicle.vinPattern);
		},
	};
}
