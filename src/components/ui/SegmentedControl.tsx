import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
	/** Read by screen readers. */
	label: string;
	options: { value: Value; label: string; icon?: LucideIcon }[];
	value: Value;
	onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
	label,
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => {
				const isSelected = option.value === value;
				const color = isSelected ? "textPrimary" : "textTertiary";
				return (
					<Touchable
						key={option.value}
						role="radio"
						aria-checked={isSelected}
						style={[styles.segment, isSelected && styles.selected]}
						onPress={() => onChange(option.value)}
					>
						{option.icon && <Icon icon={option.icon} color={color} size={17} />}
						<Text variant="control" color={color}>
							{option.label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

export function SegmentedField<Value extends string>({
	hint,
	...props
}: SegmentedControlProps<Value> & { hint?: string }): ReactNode {
	return (
		<Field label={props.label} hint={hint}>
			<SegmentedControl {...props} />
		</Field>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	track: {
		flexDirection: "row",
		flexWrap: "wrap",
		padding: 3,
		borderRadius: RADII.control,
		backgroundColor: colors.inset,
	},
	segment: {
		flexGrow: 1,
		minWidth: LAYOUT.minTouchTarget,
		minHeight: LAYOUT.minTouchTarget,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 7,
		paddingHorizontal: 8,
		borderRadius: RADII.control - 3,
	},
	selected: { backgroundColor: colors.selection, boxShadow: shadows.control },
}));
