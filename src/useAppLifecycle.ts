import { useEffect } from "react";
import { AppState } from "react-native";
import { showToast } from "@/components/ui/ToastHost";
import { t } from "@/i18n";
import type { AppContext } from "@/stores/appContext";

/** The work that belongs to launching, backgrounding and closing the app rather than to a screen. */
export function useAppLifecycle({ services, storage, connectionStore, adapterLog }: AppContext): void {
	useEffect(() => storage.onWriteFailure(() => showToast("error", t("errors.saveFailed"))), [storage]);

	useEffect(() => {
		try {
			services.files.deleteTemporaryFiles();
		} catch {
			// A leftover cache file must not prevent the launch. The next launch retries the deletion.
		}
	}, [services]);

	useEffect(() => {
		void connectionStore.reconnectAtLaunch();
		return connectionStore.disconnectAdapter;
	}, [connectionStore]);

	// In the background, timers are suspended and the system can kill the process without notice.
	useEffect(() => {
		const subscription = AppState.addEventListener("change", (status) => {
			if (status === "background") adapterLog.flushLog();
			// Also on returning to the foreground, because the user frees disk space in another app.
			storage.saveRetained();
		});
		return () => subscription.remove();
	}, [adapterLog, storage]);
}
