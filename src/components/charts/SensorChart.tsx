import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type ComposedGesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { getTimeAtFraction, type TimeRange } from "@/domain/liveData/timeRange";
import { t } from "@/i18n";
import { useSettings } from "@/stores/hooks";
import { CANVAS_MARGIN, ChartCanvas } from "./ChartCanvas";
import { buildChartGeometry, type ChartLine } from "./chartGeometry";
import { describeLines } from "./chartSummary";
import { getSeriesColor } from "./seriesColor";

const PLOT_HEIGHT = 126;
const AXIS_WIDTH = 28;
const AXIS_GAP = 2;
const TIME_LABEL_FRACTIONS = [0, 0.5, 1];
/** The axes have a fixed size. The readouts above the chart give its values in text of any size. */
const MAX_AXIS_FONT_SCALE = 1.15;

interface SensorChartProps {
	/** One or two. */
	lines: ChartLine[];
	range: TimeRange;
	/** For a `range` that advances every `intervalMs`. `originMs` is a fixed time near the first range. */
	scrolling?: { originMs: number; intervalMs: number };
	/** Without a cursor, the dots are at the end of `range`. */
	cursorMs: number | null;
	markerTimesMs: number[];
	/** `range` in words, for screen readers. */
	period: string;
	formatTime(timeMs: number): string;
	createGesture(plotWidth: number): ComposedGesture | PanGesture;
}

export function SensorChart({
	lines,
	range,
	scrolling,
	cursorMs,
	markerTimesMs,
	period,
	formatTime,
	createGesture,
}: SensorChartProps): ReactNode {
	const settings = useSettings();
	const [width, setWidth] = useState(0);
	const frame = { range, originMs: scrolling?.originMs ?? range.startMs, width, height: PLOT_HEIGHT };
	const geometries = buildChartGeometry(lines, frame, settings);

	return (
		<Column gap={2}>
			<Row gap={AXIS_GAP} align="stretch">
				<AxisLabels labels={geometries[0]?.axis?.labels} seriesIndex={0} />
				<GestureDetector gesture={createGesture(width)} touchAction="pan-y">
					<View
						accessible
						role="img"
						aria-label={t("liveData.chart.summary", { period, lines: describeLines(lines, range, settings) })}
						style={styles.plot}
						onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - CANVAS_MARGIN)}
					>
						{width > 0 && (
							<ChartCanvas
								frame={frame}
								geometries={geometries}
								cursorMs={cursorMs}
								markerTimesMs={markerTimesMs.filter((timeMs) => timeMs >= range.startMs && timeMs <= range.endMs)}
								scrollDurationMs={scrolling?.intervalMs ?? 0}
							/>
						)}
					</View>
				</GestureDetector>
				<AxisLabels labels={geometries[1]?.axis?.labels} seriesIndex={1} />
			</Row>
			<Row aria-hidden justify="space-between" style={styles.timeLabels}>
				{TIME_LABEL_FRACTIONS.map((fraction) => (
					<Text key={fraction} variant="label" color="textTertiary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
						{formatTime(getTimeAtFraction(range, fraction))}
					</Text>
				))}
			</Row>
		</Column>
	);
}

function AxisLabels({ labels = [], seriesIndex }: { labels?: string[]; seriesIndex: number }): ReactNode {
	return (
		<View aria-hidden style={styles.axis}>
			{labels.map((label) => (
				<Text
					key={label}
					variant="tab"
					color={getSeriesColor(seriesIndex)}
					align={seriesIndex === 0 ? undefined : "right"}
					numberOfLines={1}
					adjustsFontSizeToFit
					maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
				>
					{label}
				</Text>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	plot: { flex: 1, height: PLOT_HEIGHT + 2 * CANVAS_MARGIN },
	axis: { width: AXIS_WIDTH, justifyContent: "space-between", marginVertical: -1 },
	timeLabels: { paddingHorizontal: AXIS_WIDTH + AXIS_GAP },
});
