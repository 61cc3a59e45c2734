import { type ReactNode, useState } from "react";
import type { PanGesture } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { ChartReadouts } from "@/components/charts/ChartReadouts";
import { createHorizontalPan } from "@/components/charts/horizontalPan";
import { SensorChart } from "@/components/charts/SensorChart";
import { getCursorDisplay } from "@/components/charts/sensorDisplay";
import { Card } from "@/components/ui/Card";
import { findValueAt } from "@/domain/liveData/series";
import { getTimeAtFraction } from "@/domain/liveData/timeRange";
import { t } from "@/i18n";
import type { Sensor } from "@/obd/j1979/sensorTable";
import { useAppContext } from "@/stores/hooks";
import { getTrace, LIVE_WINDOW_MS, PUBLISH_INTERVAL_MS, type TraceState } from "@/stores/liveData/traceStore";
import { getLiveDisplay } from "../liveDisplay";

interface Touch {
	/** The chart shows this state until the touch ends, so that the line does not move under the finger. */
	frozenState: TraceState;
	fraction: number;
}

export function LiveChart({ sensors }: { sensors: Sensor[] }): ReactNode {
	const { traces, recorder } = useAppContext().liveData;
	const currentState = useStore(traces);
	const { recording } = useStore(recorder);
	const [originMs] = useState(currentState.nowMs);
	const [touch, setTouch] = useState<Touch | null>(null);

	const state = touch?.frozenState ?? currentState;
	const range = { startMs: state.nowMs - LIVE_WINDOW_MS, endMs: state.nowMs };
	const cursorMs = touch && getTimeAtFraction(range, touch.fraction);
	const lines = sensors.map((sensor) => {
		const trace = getTrace(state, sensor.pid);
		const dotValue = findValueAt(trace.series, cursorMs ?? state.nowMs);
		const display = touch ? getCursorDisplay(sensor, dotValue, trace.extent) : getLiveDisplay(sensor, trace);
		return { ...display, series: trace.series, dotValue };
	});

	function formatTime(timeMs: number): string {
		const seconds = Math.round((range.endMs - timeMs) / 1000);
		return seconds === 0 ? t("liveData.chart.now") : t("liveData.chart.secondsAgo", { seconds });
	}

	function createGesture(plotWidth: number): PanGesture {
		return createHorizontalPan()
			.onBegin(({ x }) => setTouch({ frozenState: traces.getState(), fraction: x / plotWidth }))
			.onUpdate(({ x }) => setTouch((previous) => previous && { ...previous, fraction: x / plotWidth }))
			.onFinalize(() => setTouch(null));
	}

	return (
		<Card isRaised>
			<ChartReadouts displays={lines} hasStatusLine={sensors.some(({ normalRange }) => normalRange)} />
			<SensorChart
				lines={lines}
				range={range}
				scrolling={{ originMs, intervalMs: PUBLISH_INTERVAL_MS }}
				cursorMs={cursorMs}
				markerTimesMs={recording?.markerTimesMs.map((timeMs) => Date.parse(recording.startedAt) + timeMs) ?? []}
				period={t("liveData.chart.livePeriod", { seconds: LIVE_WINDOW_MS / 1000 })}
				formatTime={formatTime}
				createGesture={createGesture}
			/>
		</Card>
	);
}
