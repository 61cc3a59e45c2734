import type { AppContext } from "./appContext";

/** Returns the app to its first launch. Returns false when all but the temporary files could be deleted. */
export function clearAllData({ connectionStore, adapterLog, storage, services }: AppContext): boolean {
	// The writers stop first, so that the wipe also removes whatever they save as they stop.
	connectionStore.forgetAdapter();
	adapterLog.clearLog();
	storage.clearAll();
	try {
		services.files.deleteTemporaryFiles();
		return true;
	} catch {
		return false;
	}
}
