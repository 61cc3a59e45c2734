import { downsampleSeries } from "@/domain/liveData/downsampling";
import type { SensorFormat } from "@/domain/liveData/sensorText";
import { cropSeries, type Extent, getExtent, type Series } from "@/domain/liveData/series";
import { getSpanMs, type TimeRange } from "@/domain/liveData/timeRange";
import type { UnitPreferences } from "@/domain/settings/settings";
import { convertQuantity } from "@/domain/units/quantity";
import { buildValueAxis, type ValueAxis, widenExtent } from "./valueAxis";

/** The width, in points, that one downsampling bucket covers. */
const CHART_BUCKET_WIDTH = 1;
const SPARKLINE_BUCKET_WIDTH = 2;

export interface Point {
	x: number;
	y: number;
}

export interface SensorSeries {
	sensor: SensorFormat;
	series: Series;
}

export interface ChartLine extends SensorSeries {
	/** The metric value to mark with a dot, or null for none. */
	dotValue: number | null;
}

/** `range` spans `width`, and `originMs` is the time at which x is 0. */
export interface PlotFrame {
	range: TimeRange;
	originMs: number;
	width: number;
	height: number;
}

export interface LineGeometry {
	axis: ValueAxis | null;
	/** The runs of points between gaps. */
	segments: Point[][];
	dotY: number | null;
}

export function getPlotX(timeMs: number, { range, originMs, width }: PlotFrame): number {
	return ((timeMs - originMs) / getSpanMs(range)) * width;
}

function getPlotY(value: number, { min, max }: Extent, { height }: PlotFrame): number {
	return ((max - value) / (max - min)) * height;
}

/** Lines in the same unit share an axis, so that their heights can be compared. */
export function buildChartGeometry(lines: ChartLine[], frame: PlotFrame, preferences: UnitPreferences): LineGeometry[] {
	const displayLines = lines.map(({ sensor, series, dotValue }) => {
		const convertValue = (value: number): number => convertQuantity({ value, unit: sensor.unit }, preferences).value;
		const { timesMs, values } = getVisibleSeries(series, frame, CHART_BUCKET_WIDTH);
		return {
			sensor,
			series: { timesMs, values: values.map(convertValue) },
			dotValue: dotValue === null ? null : convertValue(dotValue),
		};
	});

	return displayLines.map(({ sensor, series, dotValue }) => {
		const axisLines = displayLines.filter((line) => line.sensor.unit === sensor.unit);
		const extent = getExtent(axisLines.flatMap((line) => line.series.values));
		if (!extent) return { axis: null, segments: [], dotY: null };
		const axis = buildValueAxis(widenExtent(extent, Math.min(...axisLines.map((line) => line.sensor.decimals))));
		const dotY = dotValue === null ? null : getPlotY(dotValue, axis, frame);
		return { axis, segments: buildSegments(series, axis, frame), dotY };
	});
}

export function buildSparklineSegments({ sensor, series }: SensorSeries, frame: PlotFrame): Point[][] {
	const visibleSeries = getVisibleSeries(series, frame, SPARKLINE_BUCKET_WIDTH);
	const extent = getExtent(visibleSeries.values);
	return extent ? buildSegments(visibleSeries, widenExtent(extent, sensor.decimals), frame) : [];
}

function getVisibleSeries(series: Series, { range, width }: PlotFrame, bucketWidth: number): Series {
	return downsampleSeries(cropSeries(series, range), (getSpanMs(range) / Math.max(1, width)) * bucketWidth);
}

function buildSegments({ timesMs, values }: Series, extent: Extent, frame: PlotFrame): Point[][] {
	const segments: Point[][] = [[]];
	values.forEach((value, index) => {
		if (Number.isNaN(value)) segments.push([]);
		else segments.at(-1)?.push({ x: getPlotX(timesMs[index] ?? 0, frame), y: getPlotY(value, extent, frame) });
	});
	// A single point is repeated, because a line of zero length with round caps is drawn as a dot.
	return segments
		.filter(({ length }) => length > 0)
		.map((points) => (points.length > 1 ? points : [...points, ...points]));
}
