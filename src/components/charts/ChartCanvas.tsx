import { Canvas, Circle, DashPathEffect, Group, Line, Path, Skia, type SkPath } from "@shopify/react-native-skia";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { Easing, useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { useTheme } from "@/theme/useTheme";
import { getPlotX, type LineGeometry, type PlotFrame, type Point } from "./chartGeometry";
import { getSeriesColor } from "./seriesColor";
import { TICK_FRACTIONS } from "./valueAxis";

const LINE_WIDTH = 2;
const DOT_RADIUS = 4;
const FLAG_PATH = "M -0.5 -5 L 9 0 L -0.5 5 Z";
/** The canvas extends this far above, below and to the right of the plot, so that a dot is not clipped. */
export const CANVAS_MARGIN = 6;

interface ChartCanvasProps {
	frame: PlotFrame;
	geometries: LineGeometry[];
	cursorMs: number | null;
	markerTimesMs: number[];
	scrollDurationMs: number;
}

/** Paths change only with the data. After each render, the UI thread scrolls them on for `scrollDurationMs`. */
export function ChartCanvas({
	frame,
	geometries,
	cursorMs,
	markerTimesMs,
	scrollDurationMs,
}: ChartCanvasProps): ReactNode {
	const { colors } = useTheme();
	const { range, width, height } = frame;
	// Reversed, so that the first series is drawn on top.
	const lines = geometries.map((geometry, index) => ({ ...geometry, color: colors[getSeriesColor(index)] })).reverse();
	const scrollStartX = getPlotX(range.startMs, frame);
	const scrollEndX = getPlotX(range.startMs + scrollDurationMs, frame);
	const dotX = getPlotX(cursorMs ?? range.endMs, frame) - scrollEndX;
	const scrollX = useSharedValue(scrollStartX);
	const scrollTransform = useDerivedValue(() => [{ translateX: -scrollX.get() }]);

	useEffect(() => {
		// Without this, an animation that is replaced before its second frame would never move.
		scrollX.set(scrollStartX);
		scrollX.set(withTiming(scrollEndX, { duration: scrollDurationMs, easing: Easing.linear }));
	}, [scrollX, scrollStartX, scrollEndX, scrollDurationMs]);

	return (
		<Canvas style={styles.canvas}>
			<Group transform={[{ translateY: CANVAS_MARGIN }]} strokeWidth={1}>
				{TICK_FRACTIONS.map((fraction) => fraction * height).map((y) => (
					<Line key={y} p1={{ x: 0, y }} p2={{ x: width + CANVAS_MARGIN, y }} color={colors.outline} />
				))}
				<Group transform={scrollTransform}>
					{markerTimesMs.map((timeMs) => (
						<Marker key={timeMs} x={getPlotX(timeMs, frame)} height={height} color={colors.textSecondary} />
					))}
					<Group style="stroke" strokeWidth={LINE_WIDTH} strokeCap="round" strokeJoin="round">
						{lines.map(({ segments, color }) => (
							<Path key={color} path={buildPath(segments)} color={color} />
						))}
					</Group>
				</Group>
				{cursorMs !== null && <Line p1={{ x: dotX, y: 0 }} p2={{ x: dotX, y: height }} color={colors.textPrimary} />}
				{lines.map(
					({ dotY, color }) => dotY !== null && <Circle key={color} cx={dotX} cy={dotY} r={DOT_RADIUS} color={color} />,
				)}
			</Group>
		</Canvas>
	);
}

function buildPath(segments: Point[][]): SkPath {
	const builder = Skia.PathBuilder.Make();
	for (const points of segments) builder.addPoly(points, false);
	return builder.detach();
}

function Marker({ x, height, color }: { x: number; height: number; color: string }): ReactNode {
	return (
		<Group color={color} transform={[{ translateX: x }]}>
			<Path path={FLAG_PATH} />
			<Line p1={{ x: 0, y: 0 }} p2={{ x: 0, y: height }} strokeWidth={1}>
				<DashPathEffect intervals={[3, 3]} />
			</Line>
		</Group>
	);
}

const styles = StyleSheet.create({
	canvas: { flex: 1 },
});
