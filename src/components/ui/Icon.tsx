import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type ColorName, RADII, TONE_COLORS, type Tone } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface IconProps {
	icon: LucideIcon;
	color?: ColorName;
	size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, color = "textPrimary", size = 20 }: IconProps): ReactNode {
	const { colors } = useTheme();
	return (
		<View aria-hidden>
			<Glyph color={colors[color]} size={size} strokeWidth={1.8} />
		</View>
	);
}

interface IconTileProps {
	icon: LucideIcon;
	tone?: Tone;
	size?: "regular" | "large";
}

const TILE_DIMENSIONS = {
	regular: { width: 38, height: 38, borderRadius: RADII.tile },
	large: { width: 64, height: 64, borderRadius: RADII.raisedCard },
};

/** An icon on a tinted square. */
export function IconTile({ icon, tone = "neutral", size = "regular" }: IconTileProps): ReactNode {
	const { colors } = useTheme();
	const { foreground, background } = TONE_COLORS[tone];
	const dimensions = TILE_DIMENSIONS[size];
	return (
		<View style={[dimensions, { backgroundColor: colors[background], alignItems: "center", justifyContent: "center" }]}>
			<Icon icon={icon} color={foreground} size={dimensions.width / 2} />
		</View>
	);
}
