import type { ReactNode } from "react";
import { View } from "react-native";
import { ChipScroller } from "@/components/ui/Chip";
import { Touchable } from "@/components/ui/Touchable";
import { PAINT_COLOR_VALUES } from "@/components/vehicle/paintColors";
import { type PaintColor, paintColorSchema } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";

interface PaintColorPickerProps {
	value: PaintColor;
	onChange(paintColor: PaintColor): void;
}

export function PaintColorPicker({ value, onChange }: PaintColorPickerProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<ChipScroller>
			<View role="radiogroup" aria-label={t("vehicle.paintColor.label")} style={styles.group}>
				{paintColorSchema.options.map((paintColor) => (
					<Touchable
						key={paintColor}
						role="radio"
						aria-label={t(`vehicle.paintColor.${paintColor}`)}
						aria-checked={paintColor === value}
						style={[styles.ring, paintColor === value && styles.selectedRing]}
						onPress={() => onChange(paintColor)}
					>
						<View style={[styles.swatch, { backgroundColor: PAINT_COLOR_VALUES[paintColor] }]} />
					</Touchable>
				))}
			</View>
		</ChipScroller>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	group: { flexDirection: "row" },
	ring: {
		width: LAYOUT.minTouchTarget,
		height: LAYOUT.minTouchTarget,
		padding: 4,
		borderRadius: RADII.round,
		borderWidth: 2,
		borderColor: "transparent",
	},
	selectedRing: { borderColor: colors.primary },
	swatch: { flex: 1, borderRadius: RADII.round, borderWidth: 1, borderColor: colors.outline },
}));
