import { z } from "zod";

/** Keeps one polling cycle on K-line, the slowest link, well within `MAX_SAMPLE_INTERVAL_MS`. */
export const MAX_SELECTED_SENSOR_COUNT = 12;
export const CHARTED_SENSOR_COUNT = 2;

export const pidSchema = z.string().regex(/^[0-9A-F]{2}$/);

export const sensorSelectionSchema = z.object({
	vehicleId: z.uuid(),
	/** In display order. The first `CHARTED_SENSOR_COUNT` are on the chart, and the others are tiles. */
	pids: z
		.array(pidSchema)
		.max(MAX_SELECTED_SENSOR_COUNT)
		.refine((pids) => new Set(pids).size === pids.length, "pids contains a duplicate"),
});

export type SensorSelection = z.infer<typeof sensorSelectionSchema>;

/** Makes `pid` the first series and the first series the second. The displaced sensor takes the tile of `pid`. */
export function moveToChart(pids: string[], pid: string): string[] {
	const [firstPid, secondPid, ...tilePids] = pids;
	if (!firstPid || !secondPid || !tilePids.includes(pid)) return pids;
	return [pid, firstPid, ...tilePids.map((tilePid) => (tilePid === pid ? secondPid : tilePid))];
}
