import { COMPRESSION_MONITORS } from "@/domain/readiness/monitorStatus";
import { buildCodeScan, buildMonitorStatus, buildReading } from "./builders";

function assignState(monitors, state) {
	return Object.fromEntries(monitors.map((monitor) => [monitor, state]));
}

/**
 * A scan with the light off and every supported monitor complete, except those in `incomplete`. It also takes the
 * options of `buildReading`.
 */
export function buildReadinessScan({
	incomplete = [],
	unsupported = [],
	ignitionType = "spark",
	milOn = false,
	status = "complete",
	emissionsStatus = {},
	...readingOptions
} = {}) {
	const monitors = {
		...(ignitionType === "compression" && assignState(COMPRESSION_MONITORS, "complete")),
		...assignState(incomplete, "incomplete"),
		...assignState(unsupported, "unsupported"),
	};
	const monitorStatus = buildMonitorStatus({ milOn, ignitionType, monitors });
	const reading = buildReading({ ...readingOptions, emissionsStatus: { monitorStatus, ...emissionsStatus } });
	return buildCodeScan({ type: "readiness", status, reading });
}

/** Returns a `seed` for `seedStorage` that saves `scans` for its vehicle. */
export function seedCodeScans(...scans) {
	return (storage, vehicle) => {
		for (const scan of scans) storage.codeScans.save({ ...scan, vehicleId: vehicle.id });
	};
}
