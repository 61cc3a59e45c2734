import { findCodeSensorSet, resolveSensorSet, SENSOR_PRESETS } from "@/domain/liveData/sensorPresets";
import { MAX_SELECTED_SENSOR_COUNT } from "@/domain/liveData/sensorSelection";
import { getSupportedSensors } from "@/obd/j1979/supportedPids";
import type { IdentifiedSession } from "@/stores/connection/vehicleAccess";
import type { CoreContext } from "../appContext";

export interface LiveSelection {
	/** In display order. Empty only when the car supports no sensor. */
	pids: string[];
	/** The code for which `pids` were chosen. Such a selection does not replace the remembered one. */
	code: string | null;
}

/** Prefers the sensors for `code`, then the remembered ones, then the overview, then any that the car supports. */
export function getInitialSelection(
	{ catalog, storage }: CoreContext,
	{ vehicle, session }: IdentifiedSession,
	code: string | undefined,
): LiveSelection {
	const supportedPids = getSupportedSensors(session.profile).map(({ pid }) => pid);
	if (code) {
		const pids = resolveSensorSet(
			findCodeSensorSet(code, catalog.findCode(code, vehicle)?.system) ?? [],
			supportedPids,
		);
		if (pids.length > 0) return { pids, code };
	}
	const pids = [storage.sensorSelections.findLatest(vehicle.id)?.pids ?? [], SENSOR_PRESETS.overview]
		.map((sensorSet) => resolveSensorSet(sensorSet, supportedPids))
		.find((candidatePids) => candidatePids.length > 0);
	return { pids: pids ?? supportedPids.slice(0, MAX_SELECTED_SENSOR_COUNT), code: null };
}
