import { loadCatalog } from "@/domain/catalog/catalog";
import type { Catalog } from "@/domain/catalog/codeInfo";
import type { Services } from "@/services/services";
import { createStorage, type Storage } from "@/storage/storage";
import { type ConnectionStore, createConnectionStore } from "./connectionStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";
import { createVehicleAccess, type VehicleAccess } from "./vehicleAccess";
import { createVehicleStore, type VehicleStore } from "./vehicleStore";

/** The objects that live as long as the app. */
export interface AppContext {
	services: Services;
	catalog: Catalog;
	storage: Storage;
	settingsStore: SettingsStore;
	vehicleStore: VehicleStore;
	connectionStore: ConnectionStore;
	vehicleAccess: VehicleAccess;
}

export function createAppContext(services: Services): AppContext {
	const storage = createStorage(services.keyValueStore);
	const settingsStore = createSettingsStore(storage, services.locale);
	const vehicleStore = createVehicleStore(storage);
	const connectionStore = createConnectionStore(services.adapterLink, storage);
	const vehicleAccess = createVehicleAccess(connectionStore, vehicleStore, storage);
	return { services, catalog: loadCatalog(), storage, settingsStore, vehicleStore, connectionStore, vehicleAccess };
}
