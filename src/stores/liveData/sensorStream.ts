import { type ConnectionFailure, getConnectionFailure } from "@/domain/adapter/connectionFailure";
import { isSameCar } from "@/domain/vehicle/vehicleIdentity";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { throwIfAborted, waitForMs } from "@/lib/abort";
import { type PollOptions, pollSensors } from "@/obd/j1979/sensorPolling";
import type { VehicleSession } from "@/obd/j1979/vehicleSession";
import type { VehicleAccess } from "@/stores/connection/vehicleAccess";

const RECONNECT_INTERVAL_MS = 3000;
export const MAX_RECONNECT_ATTEMPT_COUNT = 5;

export type StreamStatus =
	| { phase: "streaming" }
	| { phase: "reconnecting"; failure: ConnectionFailure; attemptNumber: number }
	/** Every reconnection attempt failed. */
	| { phase: "disconnected"; failure: ConnectionFailure }
	| { phase: "vehicleChanged" };

interface StreamOptions extends PollOptions {
	/** The car to read. No sample is delivered from a car with another profile. */
	profile: VehicleProfile;
	/** A session with that car that was opened just now, or null to open one. */
	initialSession: VehicleSession | null;
	/** If this has a failure, the stream starts as a reconnection, so the failure is shown until samples arrive. */
	previousStatus: StreamStatus;
	onStatus(status: StreamStatus): void;
}

/** Polls and reconnects until it reports "disconnected" or "vehicleChanged". Rejects only with `AbortError`. */
export async function streamSensors(
	vehicleAccess: VehicleAccess,
	{ profile, initialSession, previousStatus, pids, signal, onSamples, onStatus }: StreamOptions,
): Promise<void> {
	let session = initialSession;
	let attemptNumber = 0;
	if ("failure" in previousStatus) {
		attemptNumber = 1;
		onStatus({ phase: "reconnecting", failure: previousStatus.failure, attemptNumber });
	} else {
		onStatus({ phase: "streaming" });
	}

	// An attempt succeeds only once samples arrive, so a link that connects and then fails is not retried endlessly.
	const handleSamples: PollOptions["onSamples"] = (samples, conditions) => {
		throwIfAborted(signal);
		if (attemptNumber > 0) {
			attemptNumber = 0;
			onStatus({ phase: "streaming" });
		}
		onSamples(samples, conditions);
	};

	while (true) {
		try {
			session ??= await vehicleAccess.connectToCar(profile, signal);
			if (!isSameCar(profile, session.profile)) return onStatus({ phase: "vehicleChanged" });
			await pollSensors(session, { pids, signal, onSamples: handleSamples });
		} catch (error) {
			throwIfAborted(signal);
			const failure = getConnectionFailure(error);
			if (attemptNumber === MAX_RECONNECT_ATTEMPT_COUNT) return onStatus({ phase: "disconnected", failure });
			session = null;
			attemptNumber += 1;
			onStatus({ phase: "reconnecting", failure, attemptNumber });
			await waitForMs(RECONNECT_INTERVAL_MS, signal);
		}
	}
}
