import { type ReactNode, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import type { PaintColor } from "@/domain/vehicle/vehicle";
import { useTheme } from "@/theme/useTheme";

const BEAM_WIDTH = 70;
const BEAM_EDGE_WIDTH = 2;
const SWEEP_DISTANCE = 260;
const SWEEP_TIMING = { duration: 1500, easing: Easing.inOut(Easing.quad) };

/** The vehicle with a beam of light sweeping along it. */
export function ScanningVehicle({ paintColor }: { paintColor: PaintColor }): ReactNode {
	const { colors } = useTheme();
	const gradientId = useId();
	const progress = useSharedValue(0);
	const beamStyle = useAnimatedStyle(() => ({
		opacity: Math.sin(progress.get() * Math.PI),
		transform: [{ translateX: (progress.get() - 0.5) * SWEEP_DISTANCE }],
	}));

	useEffect(() => progress.set(withRepeat(withTiming(1, SWEEP_TIMING), -1)), [progress]);

	return (
		<View aria-hidden style={styles.stage}>
			<VehicleIllustration paintColor={paintColor} />
			<Animated.View style={[styles.beam, beamStyle]}>
				<Svg width={BEAM_WIDTH} height="100%">
					<Defs>
						<LinearGradient id={gradientId}>
							<Stop offset={0} stopColor={colors.primary} stopOpacity={0} />
							<Stop offset={1} stopColor={colors.primary} stopOpacity={0.3} />
						</LinearGradient>
					</Defs>
					<Rect width={BEAM_WIDTH} height="100%" fill={`url(#${gradientId})`} />
					<Rect x={BEAM_WIDTH - BEAM_EDGE_WIDTH} width={BEAM_EDGE_WIDTH} height="100%" fill={colors.primary} />
				</Svg>
			</Animated.View>
		</View>
	);
}

const styles = StyleSheet.create({
	stage: { paddingVertical: 12, overflow: "hidden" },
	beam: { position: "absolute", top: 0, bottom: 0, alignSelf: "center" },
});
