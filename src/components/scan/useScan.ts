import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { useScreenAwake } from "@/components/ui/useScreenAwake";
import type { ScanMetadata } from "@/domain/scan/scan";
import type { AppContext } from "@/stores/appContext";
import { useAppContext } from "@/stores/hooks";
import type { ScanState, ScanStore } from "@/stores/scans/scanStore";
import { useHaptics } from "@/theme/useHaptics";

interface ScanOptions<Scan> {
	vehicleId: string;
	createStore(context: AppContext): ScanStore<Scan>;
	/** Called for a complete or a partial scan. Its `vehicleId` is another if the user named another vehicle. */
	onFinish(scan: Scan): void;
}

interface ScanControls<Scan> {
	scanState: ScanState<Scan>;
	restartScan(): void;
	cancelScan(): void;
}

/** Scans from when the calling screen opens until it closes. A scan cancelled with nothing read closes the screen. */
export function useScan<Scan extends ScanMetadata>({
	vehicleId,
	createStore,
	onFinish,
}: ScanOptions<Scan>): ScanControls<Scan> {
	const context = useAppContext();
	const navigation = useNavigation();
	const playHaptic = useHaptics();
	const [store] = useState(() => createStore(context));
	useScreenAwake();

	const handleStateChange = useEffectEvent((state: ScanState<Scan>) => {
		if (state.phase === "idle" && navigation.isFocused()) navigation.goBack();
		if (state.phase !== "finished") return;
		playHaptic(state.scan.status === "complete" ? "success" : "warning");
		onFinish(state.scan);
	});

	useEffect(() => {
		const unsubscribe = store.subscribe((state) => handleStateChange(state));
		void store.startScan(vehicleId);
		return () => {
			unsubscribe();
			store.cancelScan();
		};
	}, [store, vehicleId]);

	return {
		scanState: useStore(store),
		restartScan: () => void store.startScan(vehicleId),
		cancelScan: store.cancelScan,
	};
}
