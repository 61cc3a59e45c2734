import Activity from "lucide-react-native/icons/activity";
import { type ReactNode, useDeferredValue, useState } from "react";
import { ChartReadouts } from "@/components/charts/ChartReadouts";
import type { ChartLine } from "@/components/charts/chartGeometry";
import { SensorChart } from "@/components/charts/SensorChart";
import { SensorTileContent } from "@/components/charts/SensorTileContent";
import { SensorTileGrid } from "@/components/charts/SensorTileGrid";
import { getCursorDisplay, type SensorDisplay } from "@/components/charts/sensorDisplay";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Footnote } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { CHARTED_SENSOR_COUNT, moveToChart } from "@/domain/liveData/sensorSelection";
import { findValueAt, getExtentInRange } from "@/domain/liveData/series";
import { getSpanMs, type TimeRange } from "@/domain/liveData/timeRange";
import type { Recording } from "@/domain/recording/recording";
import { formatElapsedTime, formatPreciseElapsedTime } from "@/domain/recording/recordingText";
import { selectLevel } from "@/domain/recording/seriesPyramid";
import { t } from "@/i18n";
import type { RecordedSensor } from "@/stores/liveData/savedRecordings";
import { useRecordedSensors } from "../hooks/useRecordedSensors";
import { useViewport } from "../hooks/useViewport";
import { MarkerChips } from "./MarkerChips";
import { ViewportControls } from "./ViewportControls";

/** Time labels show tenths of a second in a range shorter than this. */
const MAX_PRECISE_SPAN_MS = 20_000;

export function Replay({ recording }: { recording: Recording }): ReactNode {
	const state = useRecordedSensors(recording);
	if (state.status === "loading") {
		return (
			<Card isRaised>
				<Text variant="row">{t("recordings.loading")}</Text>
				<ProgressBar label={t("recordings.loading")} progress={state.progress} />
			</Card>
		);
	}
	if (state.sensors.length === 0 || recording.durationMs === 0) {
		return (
			<EmptyState
				illustration={<IconTile icon={Activity} size="large" />}
				title={t("recordings.empty.title")}
				message={t("recordings.empty.message")}
			/>
		);
	}
	return <LoadedReplay recording={recording} sensors={state.sensors} />;
}

function pickSensors(sensors: RecordedSensor[], pids: string[]): RecordedSensor[] {
	return pids.flatMap((pid) => sensors.filter((sensor) => sensor.pid === pid));
}

function buildLine(sensor: RecordedSensor, range: TimeRange, cursorMs: number): SensorDisplay & ChartLine {
	const series = selectLevel(sensor.pyramid, range);
	const dotValue = findValueAt(sensor.pyramid.samples, cursorMs);
	return { ...getCursorDisplay(sensor, dotValue, getExtentInRange(series, range)), series, dotValue };
}

function LoadedReplay({ recording, sensors }: { recording: Recording; sensors: RecordedSensor[] }): ReactNode {
	const { durationMs, markerTimesMs } = recording;
	const [pids, setPids] = useState<string[]>(sensors.map(({ pid }) => pid));
	const viewport = useViewport(durationMs);
	const { range, cursorMs } = viewport;
	// The tiles follow a gesture at a lower priority than the chart does.
	const tileRange = useDeferredValue(range);
	const tileCursorMs = useDeferredValue(cursorMs);

	const chartedSensors = pickSensors(sensors, pids.slice(0, CHARTED_SENSOR_COUNT));
	const lines = chartedSensors.map((sensor) => buildLine(sensor, range, cursorMs));
	const formatTime = getSpanMs(range) < MAX_PRECISE_SPAN_MS ? formatPreciseElapsedTime : formatElapsedTime;

	return (
		<>
			<Card isRaised>
				<ChartReadouts displays={lines} />
				<SensorChart
					lines={lines}
					range={range}
					cursorMs={cursorMs}
					markerTimesMs={markerTimesMs}
					period={t("recordings.chartPeriod", { start: formatTime(range.startMs), end: formatTime(range.endMs) })}
					formatTime={formatTime}
					createGesture={viewport.createGesture}
				/>
				<ViewportControls {...viewport} />
			</Card>
			<MarkerChips markerTimesMs={markerTimesMs} cursorMs={cursorMs} onSelect={viewport.showTime} />
			<ReplayTiles sensors={sensors} pids={pids} range={tileRange} cursorMs={tileCursorMs} onChangeOrder={setPids} />
			<Footnote>{t("recordings.hint")}</Footnote>
		</>
	);
}

interface ReplayTilesProps {
	sensors: RecordedSensor[];
	/** In display order, including the charted sensors. */
	pids: string[];
	range: TimeRange;
	cursorMs: number;
	onChangeOrder(pids: string[]): void;
}

function ReplayTiles({ sensors, pids, range, cursorMs, onChangeOrder }: ReplayTilesProps): ReactNode {
	return (
		<SensorTileGrid
			tiles={pickSensors(sensors, pids.slice(CHARTED_SENSOR_COUNT))}
			renderContent={(sensor) => <SensorTileContent {...buildLine(sensor, range, cursorMs)} range={range} />}
			onPressTile={(pid) => onChangeOrder(moveToChart(pids, pid))}
		/>
	);
}
