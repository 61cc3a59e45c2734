import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useTheme } from "@/theme/useTheme";

const FADE_HEIGHT = 12;

/** Fades the screen's background out beyond one edge of its parent, over the content that scrolls past. */
export function EdgeFade({ edge }: { edge: "top" | "bottom" }): ReactNode {
	const { colors } = useTheme();
	const gradientId = useId();
	return (
		<View style={[styles.fade, { [edge]: -FADE_HEIGHT }]}>
			<Svg width="100%" height={FADE_HEIGHT}>
				<Defs>
					<LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
						<Stop offset={0} stopColor={colors.background} stopOpacity={edge === "top" ? 0 : 1} />
						<Stop offset={1} stopColor={colors.background} stopOpacity={edge === "top" ? 1 : 0} />
					</LinearGradient>
				</Defs>
				<Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	fade: { position: "absolute", left: 0, right: 0, height: FADE_HEIGHT, pointerEvents: "none" },
});
