import { loadCatalog } from "@/domain/catalog/catalog";
import type { Catalog } from "@/domain/catalog/codeInfo";
import type { Services } from "@/services/services";
import { createStorage, type Storage } from "@/storage/storage";
import { type AdapterLog, createAdapterLog } from "./adapterLog";
import { type CarDisplayStore, createCarDisplayStore } from "./carDisplayStore";
import { type ConnectionStore, createConnectionStore } from "./connection/connectionStore";
import { createVehicleAccess, type VehicleAccess } from "./connection/vehicleAccess";
import { createLiveData, type LiveData } from "./liveData/liveData";
import { createSettingsStore, type SettingsStore } from "./settingsStore";
import { createVehicleStore, type VehicleStore } from "./vehicleStore";

/** What every feature's store is built on. */
export interface CoreContext {
	services: Services;
	catalog: Catalog;
	storage: Storage;
	settingsStore: SettingsStore;
	vehicleStore: VehicleStore;
	connectionStore: ConnectionStore;
	vehicleAccess: VehicleAccess;
}

/** The objects that live as long as the app. */
export interface AppContext extends CoreContext {
	adapterLog: AdapterLog;
	carDisplayStore: CarDisplayStore;
	liveData: LiveData;
}

export function createAppContext(services: Services, catalog: Catalog = loadCatalog()): AppContext {
	const storage = createStorage(services.keyValueStore);
	const settingsStore = createSettingsStore(storage, services.locale);
	const vehicleStore = createVehicleStore(storage);
	const connectionStore = createConnectionStore(services.adapterLink, storage);
	const vehicleAccess = createVehicleAccess(connectionStore, vehicleStore, storage);
	const core = { services, catalog, storage, settingsStore, vehicleStore, connectionStore, vehicleAccess };
	return {
		...core,
		adapterLog: createAdapterLog(core),
		carDisplayStore: createCarDisplayStore(core),
		liveData: createLiveData(core),
	};
}
