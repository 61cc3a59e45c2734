import { createContext, use, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Adapter } from "@/domain/adapter/adapter";
import type { Settings } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { findRememberedAdapter } from "@/storage/queries";
import type { Storage } from "@/storage/storage";
import type { AppContext } from "./appContext";
import { type Connection, getAttemptedAdapter } from "./connection/connectionStore";

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
	const context = use(AppContextProvider);
	if (!context) throw new Error("useAppContext requires an AppContextProvider ancestor");
	return context;
}

/**
 * Runs `query` and renders again when its result changes. Results are compared shallowly, so `query` must return a
 * stored record, a primitive, or a flat array or object of those. Derive anything else from the returned value.
 */
export function useStorageQuery<Result>(query: (storage: Storage) => Result): Result {
	const { storage } = useAppContext();
	const runStableQuery = useShallow(query);
	return useSyncExternalStore(storage.onChange, () => runStableQuery(storage));
}

export function useSettings(): Settings {
	return useStore(useAppContext().settingsStore);
}

export function useConnection(): Connection {
	return useStore(useAppContext().connectionStore);
}

/** The adapter of the latest connection attempt, else the remembered one. */
export function useCurrentAdapter(): Adapter | null {
	const connection = useConnection();
	const rememberedAdapter = useStorageQuery(findRememberedAdapter);
	return getAttemptedAdapter(connection) ?? rememberedAdapter;
}

export function useVehicles(): Vehicle[] {
	return useStore(useAppContext().vehicleStore).vehicles;
}

/** Null for a deleted vehicle, whose screens stay mounted until their closing transition ends. */
export function useVehicle(vehicleId: string | undefined): Vehicle | null {
	return useVehicles().find(({ id }) => id === vehicleId) ?? null;
}
