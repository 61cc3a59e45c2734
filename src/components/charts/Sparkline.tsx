import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { TimeRange } from "@/domain/liveData/timeRange";
import type { ColorName } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { buildSparklineSegments, type Point, type SensorSeries } from "./chartGeometry";

const HEIGHT = 26;
const DOT_RADIUS = 3;

export interface SparklineProps extends SensorSeries {
	range: TimeRange;
	/** Marks the end of a line that is being updated. */
	hasEndDot?: boolean;
}

function formatPath(segments: Point[][]): string {
	return segments.map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`).join("");
}

/** Drawn in SVG, because each Skia canvas has a GPU surface of its own and a screen has up to ten sparklines. */
export function Sparkline({
	sensor,
	series,
	range,
	hasEndDot,
	color,
}: SparklineProps & { color: ColorName }): ReactNode {
	const { colors } = useTheme();
	const [width, setWidth] = useState(0);
	const frame = { range, originMs: range.startMs, width: width - DOT_RADIUS, height: HEIGHT - 2 * DOT_RADIUS };
	const segments = buildSparklineSegments({ sensor, series }, frame);
	const endPoint = segments.at(-1)?.at(-1);

	return (
		<View aria-hidden style={styles.container} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
			{width > 0 && (
				<Svg width={width} height={HEIGHT} viewBox={`0 ${-DOT_RADIUS} ${width} ${HEIGHT}`}>
					<Path
						d={formatPath(segments)}
						fill="none"
						stroke={colors[color]}
						strokeWidth={1.6}
						strokeLinecap="round"
						strokeLinejoin="round"
					/>
					{hasEndDot && endPoint && <Circle cx={endPoint.x} cy={endPoint.y} r={DOT_RADIUS} fill={colors[color]} />}
				</Svg>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { height: HEIGHT },
});
