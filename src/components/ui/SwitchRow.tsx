import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PRESS_TIMING } from "@/theme/motion";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { ItemRow } from "./ItemRow";
import { Touchable } from "./Touchable";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
	title: string;
	subtitle?: string;
	leading?: ReactNode;
	isOn: boolean;
	onChange(isOn: boolean): void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ title, subtitle, leading, isOn, onChange }: SwitchRowProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const thumbPosition = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, PRESS_TIMING) }],
	}));

	return (
		<Touchable
			role="switch"
			aria-checked={isOn}
			aria-label={title}
			accessibilityHint={subtitle}
			style={styles.row}
			onPress={() => onChange(!isOn)}
		>
			<View style={styles.label}>
				<ItemRow title={title} subtitle={subtitle} leading={leading} />
			</View>
			<View style={[styles.track, isOn && styles.activeTrack]}>
				<Animated.View style={[styles.thumb, thumbPosition]} />
			</View>
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	row: { flexDirection: "row", alignItems: "center", gap: LAYOUT.gap },
	label: { flex: 1 },
	track: {
		width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
		padding: TRACK_PADDING,
		borderRadius: RADII.round,
		backgroundColor: colors.textTertiary,
	},
	activeTrack: { backgroundColor: colors.primaryFill },
	thumb: {
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		borderRadius: RADII.round,
		backgroundColor: colors.textOnFill,
		boxShadow: shadows.control,
	},
}));
