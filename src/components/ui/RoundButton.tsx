import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface RoundButtonProps {
	icon: LucideIcon;
	/** Read by screen readers. */
	label: string;
	onPress(): void;
}

export function RoundButton({ icon, label, onPress }: RoundButtonProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Touchable style={styles.button} aria-label={label} onPress={onPress}>
			<Icon icon={icon} size={21} />
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	button: {
		width: LAYOUT.headerButtonSize,
		height: LAYOUT.headerButtonSize,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.card,
	},
}));
