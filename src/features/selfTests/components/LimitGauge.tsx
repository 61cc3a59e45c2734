import type { ReactNode } from "react";
import { View } from "react-native";
import type { Measurement } from "@/domain/selfTests/ratedTest";
import { RADII, TONE_COLORS, type Tone } from "@/theme/tokens";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/useTheme";

const MARKER_SIZE = 16;
const LIMIT_WIDTH = 2;
/** The share of the track, at each end, beyond the outermost limit or value. */
const MARGIN_PERCENT = 8;

/** A track with the allowed range shaded, a tick at each limit and a marker at the value. */
export function LimitGauge({ measurement, tone }: { measurement: Measurement; tone: Tone }): ReactNode {
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const { value, minimum, maximum } = measurement;
	// Equal limits, or none, leave no range to draw.
	if ((minimum ?? 0) === (maximum ?? 0)) return null;

	const points = [value, minimum ?? 0, maximum ?? 0];
	const lowest = Math.min(...points);
	const span = Math.max(...points) - lowest;
	const getPercent = (point: number): number => MARGIN_PERCENT + ((point - lowest) / span) * (100 - 2 * MARGIN_PERCENT);
	const startPercent = minimum === null ? 0 : getPercent(minimum);
	const endPercent = maximum === null ? 100 : getPercent(maximum);

	return (
		<View aria-hidden style={styles.gauge}>
			<View style={styles.track}>
				<View style={[styles.allowedRange, { left: `${startPercent}%`, right: `${100 - endPercent}%` }]} />
			</View>
			<View
				style={[
					styles.marker,
					{ left: `${getPercent(value)}%`, backgroundColor: colors[TONE_COLORS[tone].foreground] },
				]}
			/>
			{minimum !== null && <View style={[styles.limit, { left: `${startPercent}%` }]} />}
			{maximum !== null && <View style={[styles.limit, { left: `${endPercent}%` }]} />}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	gauge: { height: MARKER_SIZE, justifyContent: "center" },
	track: { height: 6, overflow: "hidden", borderRadius: RADII.round, backgroundColor: colors.inset },
	allowedRange: { position: "absolute", top: 0, bottom: 0, backgroundColor: colors.primary, opacity: 0.3 },
	limit: {
		position: "absolute",
		width: LIMIT_WIDTH,
		height: 14,
		marginLeft: -LIMIT_WIDTH / 2,
		borderRadius: RADII.round,
		backgroundColor: colors.textSecondary,
	},
	marker: {
		position: "absolute",
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		marginLeft: -MARKER_SIZE / 2,
		borderRadius: RADII.round,
		borderWidth: 2,
		borderColor: colors.card,
	},
}));
