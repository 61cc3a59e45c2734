import { createStore, type StoreApi } from "zustand/vanilla";
import type { DeviceLocale } from "@/domain/settings/deviceLocale";
import { getDefaultSettings, type Settings } from "@/domain/settings/settings";
import { APP_OWNER_ID } from "@/storage/repositories";
import type { Storage } from "@/storage/storage";

export interface SettingsStore extends StoreApi<Settings> {
	updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore(storage: Storage, locale: DeviceLocale): SettingsStore {
	const defaultSettings = getDefaultSettings(locale);
	const readSettings = (): Settings => storage.settings.findLatest(APP_OWNER_ID) ?? defaultSettings;
	const store = createStore<Settings>(readSettings);
	storage.onChange(() => store.setState(readSettings(), true));

	return {
		...store,
		updateSettings: (changes) => {
			storage.settings.save({ ...store.getState(), ...changes });
		},
	};
}
