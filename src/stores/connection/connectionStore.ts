import { createStore, type StoreApi } from "zustand/vanilla";
import type { Adapter, Protocol } from "@/domain/adapter/adapter";
import { type ConnectionFailure, getConnectionFailure } from "@/domain/adapter/connectionFailure";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { throwIfAborted } from "@/lib/abort";
import { createEmitter } from "@/lib/emitter";
import { connectElmClient, type ElmClient, type TrafficLine } from "@/obd/elm327/elmClient";
import { openVehicleSession, type VehicleSession } from "@/obd/j1979/vehicleSession";
import type { AdapterLink } from "@/services/adapterLink/adapterLink";
import { findRememberedAdapter } from "@/storage/queries";
import type { Storage } from "@/storage/storage";

/** The link between the adapter and the car, as of the last operation. */
export type VehicleLink =
	| { status: "unchecked" }
	| { status: "searching" }
	| { status: "failed"; failure: ConnectionFailure }
	| { status: "connected"; protocol: Protocol };

interface OpenConnection {
	status: "connected";
	adapter: Adapter;
	client: ElmClient;
	vehicleLink: VehicleLink;
	batteryVoltage: number | null;
}

export type Connection =
	| { status: "disconnected" }
	| { status: "connecting"; adapter: Adapter }
	| { status: "failed"; adapter: Adapter; failure: ConnectionFailure }
	| OpenConnection;

export interface ConnectionStore extends StoreApi<Connection> {
	/** The adapter of the latest attempt, even a failed one, else the remembered one. */
	getPreferredAdapter(): Adapter | null;
	/** Starts connecting to `adapter`, which makes it the preferred one. */
	selectAdapter(adapter: Adapter): void;
	/** Tries the remembered adapter. A failure is not reported, because the phone is usually away from the car. */
	reconnectAtLaunch(): Promise<void>;
	/** Connects `adapter` and checks that a car answers. Never rejects: the state holds the outcome. */
	testConnection(adapter: Adapter): Promise<void>;
	/** Connects `adapter` if needed, then the car. Rejects with `ConnectionError` or `AbortError`. */
	openSession(adapter: Adapter, cachedProfile: VehicleProfile | null, signal: AbortSignal): Promise<VehicleSession>;
	refreshBatteryVoltage(): Promise<void>;
	disconnectAdapter(): void;
	/** Forgets the preferred adapter. */
	forgetAdapter(): void;
	/** Returns a function that removes `listener`. */
	onTraffic(listener: (line: TrafficLine) => void): () => void;
}

interface ConnectionAttempt {
	adapter: Adapter;
	client: Promise<ElmClient>;
	/** Aborting closes the transport. */
	controller: AbortController;
}

export function getAttemptedAdapter(connection: Connection): Adapter | null {
	return connection.status === "disconnected" ? null : connection.adapter;
}

export function createConnectionStore(adapterLink: AdapterLink, storage: Storage): ConnectionStore {
	const store = createStore<Connection>(() => ({ status: "disconnected" }));
	const traffic = createEmitter<TrafficLine>();
	let attempt: ConnectionAttempt | null = null;

	function getPreferredAdapter(): Adapter | null {
		return getAttemptedAdapter(store.getState()) ?? findRememberedAdapter(storage);
	}

	function endAttempt(nextState: Connection): void {
		attempt?.controller.abort();
		attempt = null;
		store.setState(nextState, true);
	}

	/** Returns null for a client that has since been disconnected. */
	function findConnection(client: ElmClient): OpenConnection | null {
		const connection = store.getState();
		return connection.status === "connected" && connection.client === client ? connection : null;
	}

	function updateConnection(client: ElmClient, changes: Partial<OpenConnection>): void {
		const connection = findConnection(client);
		if (!connection) return;
		store.setState({ ...connection, ...changes }, true);
		if (changes.adapter) storage.adapters.save(changes.adapter);
	}

	/** An adapter that is itself at fault is disconnected, so that the next attempt starts with a new link. */
	function reportSessionFailure(client: ElmClient, failure: ConnectionFailure): void {
		const connection = findConnection(client);
		if (failure === "vehicleNotResponding") updateConnection(client, { vehicleLink: { status: "failed", failure } });
		else if (connection) endAttempt({ status: "failed", adapter: connection.adapter, failure });
	}

	async function openClient(adapter: Adapter, signal: AbortSignal): Promise<ElmClient> {
		try {
			const transport = await adapterLink.createTransport(adapter.address);
			throwIfAborted(signal);
			signal.addEventListener("abort", () => transport.disconnect());
			const client = await connectElmClient({ transport, knownVersion: adapter.lastVersion, onTraffic: traffic.emit });
			throwIfAborted(signal);

			transport.onState((state) => {
				if (state === "disconnected" && !signal.aborted)
					endAttempt({ status: "failed", adapter, failure: "connectionLost" });
			});
			store.setState(
				{ status: "connected", adapter, client, vehicleLink: { status: "unchecked" }, batteryVoltage: null },
				true,
			);
			updateConnection(client, { adapter: { ...adapter, lastVersion: client.version } });
			return client;
		} catch (error) {
			throwIfAborted(signal);
			endAttempt({ status: "failed", adapter, failure: getConnectionFailure(error) });
			throw error;
		}
	}

	function getClient(adapter: Adapter): Promise<ElmClient> {
		if (attempt?.adapter.id !== adapter.id) {
			endAttempt({ status: "connecting", adapter });
			const controller = new AbortController();
			attempt = { adapter, controller, client: openClient(adapter, controller.signal) };
		}
		return attempt.client;
	}

	async function openSession(
		adapter: Adapter,
		cachedProfile: VehicleProfile | null,
		signal: AbortSignal,
	): Promise<VehicleSession> {
		const client = await getClient(adapter);
		throwIfAborted(signal);
		updateConnection(client, { vehicleLink: { status: "searching" } });
		try {
			const session = await openVehicleSession(client, { cachedProfile, signal });
			const { protocol } = session.profile;
			updateConnection(client, {
				vehicleLink: { status: "connected", protocol },
				adapter: { ...adapter, lastVersion: client.version, lastProtocol: protocol },
			});
			return session;
		} catch (error) {
			if (signal.aborted) updateConnection(client, { vehicleLink: { status: "unchecked" } });
			else reportSessionFailure(client, getConnectionFailure(error));
			throw error;
		}
	}

	return {
		...store,
		getPreferredAdapter,
		selectAdapter: (adapter) => {
			void Promise.allSettled([getClient(adapter)]);
		},
		reconnectAtLaunch: async () => {
			const adapter = findRememberedAdapter(storage);
			if (!adapter) return;
			await Promise.allSettled([getClient(adapter)]);
			if (store.getState().status === "failed") endAttempt({ status: "disconnected" });
		},
		testConnection: async (adapter) => {
			await Promise.allSettled([openSession(adapter, null, new AbortController().signal)]);
		},
		openSession,
		refreshBatteryVoltage: async () => {
			const connection = store.getState();
			if (connection.status !== "connected") return;
			const batteryVoltage = await connection.client.readBatteryVoltage().catch(() => null);
			updateConnection(connection.client, { batteryVoltage });
		},
		disconnectAdapter: () => endAttempt({ status: "disconnected" }),
		forgetAdapter: () => {
			const isRemembered = getPreferredAdapter()?.id === findRememberedAdapter(storage)?.id;
			endAttempt({ status: "disconnected" });
			if (isRemembered) storage.adapters.removeAll();
		},
		onTraffic: traffic.subscribe,
	};
}
