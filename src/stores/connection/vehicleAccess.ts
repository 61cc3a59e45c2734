import type { Adapter } from "@/domain/adapter/adapter";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { isIdentityUncertain } from "@/domain/vehicle/vehicleIdentity";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { AbortError, rejectOnAbort } from "@/lib/abort";
import type { VehicleSession } from "@/obd/j1979/vehicleSession";
import type { Storage } from "@/storage/storage";
import type { VehicleStore } from "@/stores/vehicleStore";
import type { ConnectionStore } from "./connectionStore";
import { createPromptStore, type PromptStore } from "./promptStore";

export interface IdentityQuestion {
	requestedVehicle: Vehicle;
	/** What the connected car reported. */
	vinPattern: string | null;
}

export interface IdentifiedSession {
	session: VehicleSession;
	/** The saved vehicle that the connected car is. The user may have named another than the one requested. */
	vehicle: Vehicle;
}

/** The way to a car for every operation. The connect methods reject with `ConnectionError` or `AbortError`. */
export interface VehicleAccess {
	adapterPrompt: PromptStore<null, Adapter>;
	identityPrompt: PromptStore<IdentityQuestion, Vehicle>;
	/** Connects to whichever car the adapter is in. Asks the user for an adapter if none is remembered. */
	connectToCar(cachedProfile: VehicleProfile | null, signal: AbortSignal): Promise<VehicleSession>;
	/** Connects, and asks the user which vehicle this is unless the car matches `vehicleId`. */
	connectToVehicle(vehicleId: string, signal: AbortSignal): Promise<IdentifiedSession>;
	/** The vehicle of the latest `connectToVehicle`, or null once it has been deleted. */
	getActiveVehicleId(): string | null;
}

export function createVehicleAccess(
	connectionStore: ConnectionStore,
	vehicleStore: VehicleStore,
	storage: Storage,
): VehicleAccess {
	const adapterPrompt = createPromptStore<null, Adapter>();
	const identityPrompt = createPromptStore<IdentityQuestion, Vehicle>();
	let lastIdentified: IdentifiedSession | null = null;
	let activeVehicleId: string | null = null;

	async function connectToCar(cachedProfile: VehicleProfile | null, signal: AbortSignal): Promise<VehicleSession> {
		const adapter = connectionStore.getPreferredAdapter() ?? (await adapterPrompt.promptUser(null, signal));
		return rejectOnAbort(connectionStore.openSession(adapter, cachedProfile, signal), signal);
	}

	/** An adapter disconnects when it is unplugged, so one answer holds for as long as its client lasts. */
	function isAlreadyIdentified({ client, profile }: VehicleSession, vehicleId: string): boolean {
		return (
			lastIdentified?.vehicle.id === vehicleId &&
			lastIdentified.session.client === client &&
			lastIdentified.session.profile.vinPattern === profile.vinPattern &&
			lastIdentified.session.profile.protocol === profile.protocol
		);
	}

	async function connectToVehicle(vehicleId: string, signal: AbortSignal): Promise<IdentifiedSession> {
		activeVehicleId = vehicleId;
		const savedProfile = storage.vehicleProfiles.findLatest(vehicleId)?.profile ?? null;
		const session = await connectToCar(savedProfile, signal);
		const { profile: connectedProfile } = session;
		const { vinPattern } = connectedProfile;

		const { vehicles: allVehicles } = vehicleStore.getState();
		let vehicle = allVehicles.find(({ id }) => id === vehicleId);
		// The vehicle was deleted while the adapter was connecting.
		if (!vehicle) throw new AbortError();

		if (
			!isAlreadyIdentified(session, vehicleId) &&
			isIdentityUncertain({ vehicle, savedProfile, connectedProfile, allVehicles })
		) {
			vehicle = await identityPrompt.promptUser({ requestedVehicle: vehicle, vinPattern }, signal);
		}
		if (vinPattern !== null && vinPattern !== vehicle.vinPattern) {
			vehicle = { ...vehicle, vinPattern };
			vehicleStore.saveVehicle(vehicle);
		}
		storage.vehicleProfiles.save({ vehicleId: vehicle.id, profile: connectedProfile });
		activeVehicleId = vehicle.id;
		lastIdentified = { session, vehicle };
		return lastIdentified;
	}

	function getActiveVehicleId(): string | null {
		return vehicleStore.getState().vehicles.some(({ id }) => id === activeVehicleId) ? activeVehicleId : null;
	}

	return { adapterPrompt, identityPrompt, connectToCar, connectToVehicle, getActiveVehicleId };
}
