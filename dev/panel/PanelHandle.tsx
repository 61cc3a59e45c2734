import SlidersVertical from "lucide-react-native/icons/sliders-vertical";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { LAYOUT, RADII, THEMES } from "@/theme/tokens";

const COMPACT_WIDTH = LAYOUT.screenMargin - 2;
const LABELED_WIDTH = 112;

/** A tab in the screen's right margin, where the app has no control. It has a label where the margin has room. */
export function PanelHandle({ onPress }: { onPress(): void }): ReactNode {
	const { width } = useWindowDimensions();
	const hasLabel = (width - LAYOUT.maxContentWidth) / 2 > LABELED_WIDTH;
	return (
		<Touchable
			aria-label="Simulator"
			style={[styles.handle, hasLabel ? styles.labeled : styles.compact]}
			onPress={onPress}
		>
			<Icon icon={SlidersVertical} color="textOnFill" size={hasLabel ? 16 : 11} />
			{hasLabel && (
				<Text variant="badge" color="textOnFill">
					Simulator
				</Text>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	handle: {
		position: "absolute",
		top: "42%",
		right: 0,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 7,
		borderTopLeftRadius: RADII.tile,
		borderBottomLeftRadius: RADII.tile,
		// This grey is visible on both themes.
		backgroundColor: THEMES.light.colors.textTertiary,
	},
	compact: { width: COMPACT_WIDTH, height: 64 },
	labeled: { width: LABELED_WIDTH, height: LAYOUT.minTouchTarget },
});
