import type { VehicleEvent } from "@/domain/scan/scan";
import type { CoreContext } from "@/stores/appContext";

/**
 * Records are ordered by `startedAt`. If the phone's clock has gone back, the event is dated just after the vehicle's
 * latest one, so that an older result cannot hide it.
 */
export function createVehicleEvent({ services, storage }: CoreContext, vehicleId: string): VehicleEvent {
	const { codeScans, clearRecords, moduleScans, selfTestScans } = storage;
	const latestEvents = [codeScans, clearRecords, moduleScans, selfTestScans].map((repository) =>
		repository.findLatest(vehicleId),
	);
	const earliestTimesMs = latestEvents.map((event) => (event ? Date.parse(event.startedAt) + 1 : 0));
	return {
		id: services.createId(),
		vehicleId,
		startedAt: new Date(Math.max(Date.now(), ...earliestTimesMs)).toISOString(),
	};
}
