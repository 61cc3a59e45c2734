import type { ReactNode } from "react";
import { useStore } from "zustand";
import { SensorTileContent } from "@/components/charts/SensorTileContent";
import type { Sensor } from "@/obd/j1979/sensorTable";
import { useAppContext } from "@/stores/hooks";
import { getTrace, LIVE_WINDOW_MS } from "@/stores/liveData/traceStore";
import { getLiveDisplay } from "../liveDisplay";

/** Renders again only when its own sensor changes. */
export function LiveTileContent({ sensor }: { sensor: Sensor }): ReactNode {
	const trace = useStore(useAppContext().liveData.traces, (state) => getTrace(state, sensor.pid));
	const endMs = trace.series.timesMs.at(-1) ?? 0;
	return (
		<SensorTileContent
			{...getLiveDisplay(sensor, trace)}
			series={trace.series}
			range={{ startMs: endMs - LIVE_WINDOW_MS, endMs }}
			hasEndDot={trace.reading.status === "current"}
		/>
	);
}
