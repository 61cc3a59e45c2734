import { randomUUID } from "node:crypto";
import { createObservation } from "@/domain/fixCheck/fixCheck";
import { buildCodeScan, buildMonitorStatus, buildReading } from "./builders";

export const RESET_MONITORS = {
	catalyst: "incomplete",
	evaporativeSystem: "incomplete",
	oxygenSensor: "incomplete",
	oxygenSensorHeater: "incomplete",
	egr: "incomplete",
};

/** A scan `distanceKm` after a clear. Also takes the options of `buildReading`, and scan fields in `scan`. */
export function buildScanAtDistance(distanceKm, { monitors, warmUpCount = 0, scan, ...readingOptions } = {}) {
	const emissionsStatus = {
		monitorStatus: buildMonitorStatus({ monitors, milOn: readingOptions.stored?.length > 0 }),
		distanceSinceClearKm: distanceKm,
		warmUpsSinceClear: distanceKm === null ? null : warmUpCount,
	};
	return buildCodeScan({ reading: buildReading({ emissionsStatus, ...readingOptions }), ...scan });
}

/** A clear of P0301 that the only ECU accepted and a second read verified. */
export function buildClearRecord({ vehicleId = randomUUID(), ...overrides } = {}) {
	return {
		id: randomUUID(),
		vehicleId,
		startedAt: new Date().toISOString(),
		scanBefore: buildCodeScan({ vehicleId, reading: buildReading({ stored: ["P0301"] }) }),
		ecuResponses: [{ address: "7E8", result: "accepted" }],
		scanAfter: buildScanAtDistance(0, { monitors: RESET_MONITORS, scan: { vehicleId } }),
		...overrides,
	};
}

/** A Fix Check of P0301 that has seen `baselineScan`, the read after the clear, and then `laterScans`. */
export function buildFixCheck({
	startedAt = new Date().toISOString(),
	baselineScan = buildScanAtDistance(0, { monitors: RESET_MONITORS, scan: { startedAt } }),
	laterScans = [],
	...overrides
} = {}) {
	return {
		id: randomUUID(),
		vehicleId: randomUUID(),
		startedAt,
		clearId: randomUUID(),
		codes: ["P0301"],
		observations: [
			createObservation(baselineScan, { isAfterClear: true }),
			...laterScans.map((scan) => createObservation(scan, { isAfterClear: false })),
		],
		...overrides,
	};
}
