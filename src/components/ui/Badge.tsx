import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADII, TONE_COLORS, type Tone } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
	label: string;
	tone: Tone;
	icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
	const { colors } = useTheme();
	const { foreground, background } = TONE_COLORS[tone];
	return (
		<Row gap={5} style={[styles.badge, { backgroundColor: colors[background] }]}>
			{icon && <Icon icon={icon} color={foreground} size={14} />}
			<Text variant="badge" color={foreground}>
				{label}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	badge: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADII.card },
});
