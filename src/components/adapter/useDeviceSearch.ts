import { useEffect, useState } from "react";
import { type ConnectionFailure, getConnectionFailure } from "@/domain/adapter/connectionFailure";
import type { NearbyDevice } from "@/services/adapterLink/adapterLink";
import { useAppContext } from "@/stores/hooks";

const SEARCH_DURATION_MS = 20_000;

export type DeviceSearch =
	{ status: "searching" | "finished"; devices: NearbyDevice[] } | { status: "failed"; failure: ConnectionFailure };

const INITIAL_SEARCH: DeviceSearch = { status: "searching", devices: [] };

/** Searches for Bluetooth devices from mounting until the search times out or the component unmounts. */
export function useDeviceSearch(isPaused: boolean): { search: DeviceSearch; restartSearch(): void } {
	const { adapterLink } = useAppContext().services;
	const [search, setSearch] = useState(INITIAL_SEARCH);
	const isSearching = search.status === "searching" && !isPaused;

	useEffect(() => {
		if (!isSearching) return;
		const controller = new AbortController();
		let foundDevices: NearbyDevice[] = [];
		let timer: ReturnType<typeof setTimeout> | undefined;

		/** Time spent in the permission prompt does not count. */
		function startTimer(): void {
			timer = setTimeout(() => setSearch({ status: "finished", devices: foundDevices }), SEARCH_DURATION_MS);
		}

		function showDevices(devices: NearbyDevice[]): void {
			foundDevices = devices;
			setSearch({ status: "searching", devices });
		}

		adapterLink
			.searchDevices({ signal: controller.signal, onDevices: showDevices }, startTimer)
			.catch((error: unknown) => {
				if (!controller.signal.aborted) setSearch({ status: "failed", failure: getConnectionFailure(error) });
			});
		return () => {
			clearTimeout(timer);
			controller.abort();
		};
	}, [adapterLink, isSearching]);

	return { search, restartSearch: () => setSearch(INITIAL_SEARCH) };
}
