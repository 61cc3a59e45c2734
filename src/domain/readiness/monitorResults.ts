import type { EmissionsStatus } from "@/domain/codes/codeScan";
import { COMPRESSION_MONITORS, type MonitorName, type MonitorState, SPARK_MONITORS } from "./monitorStatus";

/** The non-continuous monitors in each state. */
export type MonitorResults = Record<MonitorState, MonitorName[]>;

/** Returns null unless every ECU reported every monitor: a missing response could hide an incomplete one. */
export function getMonitorResults({ state, monitorStatus }: EmissionsStatus): MonitorResults | null {
	if (state !== "complete" || monitorStatus === null) return null;

	const results: MonitorResults = { complete: [], incomplete: [], unsupported: [] };
	for (const name of monitorStatus.ignitionType === "spark" ? SPARK_MONITORS : COMPRESSION_MONITORS) {
		const monitorState = monitorStatus.monitors[name];
		if (monitorState === undefined) return null;
		results[monitorState].push(name);
	}
	return results;
}

export function countSupportedMonitors({ complete, incomplete }: MonitorResults): number {
	return complete.length + incomplete.length;
}
