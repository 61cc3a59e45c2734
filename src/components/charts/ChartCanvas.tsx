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
/** The canvas extends this far above, below and to the right of the plot, so that a dot is not clipped. */
export const CANVAS_MARGIN = 6;

interface ChartCanvasProps {
	frame: PlotFrame;
	geometries: LineGeometry[];
	cursorMs: number | null;
	markerTimesMs: number[];
	scrollDurationMs: number;
}

/** Paths change only with the data. Between renders, the UI thread scrolls them to the start of `frame.range`. */
export function ChartCanvas({
	frame,
	geometries,
	cursorMs,
	markerTimesMs,
	scrollDurationMs,
}: ChartCanvasProps): ReactNode {
	const { colors } = useTheme();
	const [firstLine, secondLine] = geometries;
	const dotX = getPlotX(cursorMs ?? frame.range.endMs, frame);
	const targetScrollX = getPlotX(frame.range.startMs, frame);
	const scrollX = useSharedValue(targetScrollX);
	const transform = useDerivedValue(() => [{ translateX: -scrollX.get() }, { translateY: CANVAS_MARGIN }]);

	useEffect(() => {
		scrollX.set(withTiming(targetScrollX, { duration: scrollDurationMs, easing: Easing.linear }));
	}, [scrollX, targetScrollX, scrollDurationMs]);

	return (
		<Canvas style={styles.canvas}>
			{TICK_FRACTIONS.map((fraction) => {
				const y = CANVAS_MARGIN + fraction * frame.height;
				return (
					<Line
						key={fraction}
						p1={{ x: 0, y }}
						p2={{ x: frame.width + CANVAS_MARGIN, y }}
						color={colors.outline}
						strokeWidth={1}
					/>
				);
			})}
			<Group transform={transform}>
				{markerTimesMs.map((timeMs) => (
					<Marker key={timeMs} x={getPlotX(timeMs, frame)} height={frame.height} color={colors.textSecondary} />
				))}
				{cursorMs !== null && (
					<Line p1={{ x: dotX, y: 0 }} p2={{ x: dotX, y: frame.height }} color={colors.textPrimary} strokeWidth={1} />
				)}
				{secondLine && <SeriesLine {...secondLine} dotX={dotX} color={colors[getSeriesColor(1)]} />}
				{firstLine && <SeriesLine {...firstLine} dotX={dotX} color={colors[getSeriesColor(0)]} />}
			</Group>
		</Canvas>
	);
}

function buildPath(segments: Point[][]): SkPath {
	const builder = Skia.PathBuilder.Make();
	for (const points of segments) builder.addPoly(points, false);
	return builder.detach();
}

function SeriesLine({ segments, dotX, dotY, color }: LineGeometry & { dotX: number; color: string }): ReactNode {
	return (
		<Group color={color}>
			<Path path={buildPath(segments)} style="stroke" strokeWidth={LINE_WIDTH} strokeCap="round" strokeJoin="round" />
			{dotY !== null && <Circle cx={dotX} cy={dotY} r={DOT_RADIUS} />}
		</Group>
	);
}

function Marker({ x, height, color }: { x: number; height: number; color: string }): ReactNode {
	return (
		<Group color={color} transform={[{ translateX: x }]}>
			<Path path="M -0.5 -5 L 9 0 L -0.5 5 Z" />
			<Line p1={{ x: 0, y: 0 }} p2={{ x: 0, y: height }} strokeWidth={1}>
				<DashPathEffect intervals={[3, 3]} />
			</Line>
		</Group>
	);
}

const styles = StyleSheet.create({
	canvas: { flex: 1 },
});
