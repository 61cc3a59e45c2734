import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { buildCarDisplayRows, type CarDisplayRecords } from "@/domain/carDisplay/carDisplayRows";
import { loadCatalog } from "@/domain/catalog/catalog";
import type { Settings } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import type { Services } from "@/services/services";
import { listCurrentModuleScans, listOpenCodeScans } from "@/storage/queries";
import { createStorage, type Storage } from "@/storage/storage";
import type { CoreContext } from "./appContext";
import { createSettingsStore } from "./settingsStore";

export type CarDisplayStore = StoreApi<CarDisplayRecords>;

/** Holds the records behind the car display, and updates the display when one of them changes. */
export function createCarDisplayStore({ services, catalog, storage, settingsStore }: CoreContext): CarDisplayStore {
	const store = createStore(() => readRecords(storage, settingsStore.getState()));

	function updateDisplay(): void {
		services.carDisplay.showRows(() => buildCarDisplayRows(store.getState(), catalog));
	}

	storage.onChange(() => {
		const records = readRecords(storage, settingsStore.getState());
		if (!areRecordsEqual(records, store.getState())) store.setState(records, true);
	});
	store.subscribe(updateDisplay);
	updateDisplay();
	return store;
}

/**
 * Supplies the car display until the app's own store replaces it. Android Auto can start the app as a headless task,
 * which evaluates the entry point but never mounts `App`.
 */
export function startHeadlessCarDisplay({ carDisplay, keyValueStore, locale }: Services): void {
	carDisplay.showRows(() => {
		const storage = createStorage(keyValueStore);
		const settings = createSettingsStore(storage, locale).getState();
		return buildCarDisplayRows(readRecords(storage, settings), loadCatalog());
	});
}

function readRecords(storage: Storage, settings: Settings): CarDisplayRecords {
	const { carDisplayVehicleId, distanceUnit, temperatureUnit } = settings;
	const selectedVehicle = carDisplayVehicleId === null ? null : storage.vehicles.findLatest(carDisplayVehicleId);
	const vehicle = selectedVehicle ?? findLastScannedVehicle(storage);
	return {
		vehicle,
		codeScans: vehicle ? listOpenCodeScans(storage, vehicle.id) : [],
		moduleScans: vehicle ? listCurrentModuleScans(storage, vehicle.id) : [],
		latestClear: vehicle && storage.clearRecords.findLatest(vehicle.id),
		preferences: { distanceUnit, temperatureUnit },
	};
}

/** Returns the vehicle that was added first when none has been scanned. */
function findLastScannedVehicle(storage: Storage): Vehicle | null {
	function getScanTimeMs({ id }: Vehicle): number {
		const scan = storage.codeScans.findLatest(id);
		return scan ? Date.parse(scan.startedAt) : 0;
	}

	function compareVehicles(left: Vehicle, right: Vehicle): number {
		return getScanTimeMs(right) - getScanTimeMs(left) || Date.parse(left.createdAt) - Date.parse(right.createdAt);
	}

	return storage.vehicles.listAll().sort(compareVehicles)[0] ?? null;
}

/** A repository returns the same object for a record until it changes. */
function areRecordsEqual(left: CarDisplayRecords, right: CarDisplayRecords): boolean {
	return (
		left.vehicle === right.vehicle &&
		left.latestClear === right.latestClear &&
		shallow(left.codeScans, right.codeScans) &&
		shallow(left.moduleScans, right.moduleScans) &&
		shallow(left.preferences, right.preferences)
	);
}
