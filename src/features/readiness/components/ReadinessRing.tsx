import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { READINESS_APPEARANCE } from "@/components/readiness/readinessAppearance";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { countSupportedMonitors, type MonitorResults } from "@/domain/readiness/monitorResults";
import { SPARK_MONITORS } from "@/domain/readiness/monitorStatus";
import type { Readiness } from "@/domain/readiness/readiness";
import { type ColorName, TONE_COLORS } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const RING_SIZE = 104;
const STROKE_WIDTH = 9;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
/** The gap on each side of a segment, as a fraction of the circle. It leaves room for the round caps. */
const SEGMENT_INSET_TURNS = 0.022;

interface ReadinessRingProps {
	readiness: Readiness;
	/** Read by screen readers. */
	label: string;
}

/** One segment for each monitor. A failed or unknown verdict shows its icon instead, as a green ring reads as a pass. */
export function ReadinessRing({ readiness: { verdict, monitors }, label }: ReadinessRingProps): ReactNode {
	if (monitors === null || verdict.kind === "fail" || verdict.kind === "unknown") {
		const { tone, icon } = READINESS_APPEARANCE[verdict.kind];
		const { foreground } = TONE_COLORS[tone];
		return (
			<View aria-hidden style={styles.ring}>
				<RingSegments segmentColors={SPARK_MONITORS.map(() => foreground)} />
				<Icon icon={icon} color={foreground} size={44} />
			</View>
		);
	}

	return (
		<View accessible role="img" aria-label={label} style={styles.ring}>
			<RingSegments segmentColors={getSegmentColors(monitors)} />
			<Text variant="value">{`${monitors.complete.length}/${countSupportedMonitors(monitors)}`}</Text>
		</View>
	);
}

function RingSegments({ segmentColors }: { segmentColors: ColorName[] }): ReactNode {
	const { colors } = useTheme();
	return (
		<Svg width={RING_SIZE} height={RING_SIZE} style={styles.segments}>
			{segmentColors.map((color, index) => {
				const path = getSegmentPath(index, segmentColors.length);
				return (
					<Path
						key={path}
						d={path}
						fill="none"
						stroke={colors[color]}
						strokeWidth={STROKE_WIDTH}
						strokeLinecap="round"
					/>
				);
			})}
		</Svg>
	);
}

function getSegmentColors({ complete, incomplete, unsupported }: MonitorResults): ColorName[] {
	return [
		...complete.map((): ColorName => "success"),
		...incomplete.map((): ColorName => "warning"),
		...unsupported.map((): ColorName => "inset"),
	];
}

function getSegmentPath(index: number, segmentCount: number): string {
	const start = formatRingPoint(index / segmentCount + SEGMENT_INSET_TURNS);
	const end = formatRingPoint((index + 1) / segmentCount - SEGMENT_INSET_TURNS);
	return `M ${start} A ${RADIUS} ${RADIUS} 0 0 1 ${end}`;
}

/** `turns` runs clockwise from the top, from 0 to 1. */
function formatRingPoint(turns: number): string {
	const radians = turns * 2 * Math.PI;
	return `${RING_SIZE / 2 + RADIUS * Math.sin(radians)} ${RING_SIZE / 2 - RADIUS * Math.cos(radians)}`;
}

const styles = StyleSheet.create({
	ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
	segments: { position: "absolute" },
});
