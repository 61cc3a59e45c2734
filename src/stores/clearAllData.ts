import type { AppContext } from "./appContext";

/** Resets the app to its first launch. Returns false when the temporary files could not be deleted. */
export function clearAllData({ liveData, connectionStore, adapterLog, storage, services }: AppContext): boolean {
	// The writers stop first, so that the wipe also removes whatever they save as they stop.
	liveData.closeLiveData();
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
