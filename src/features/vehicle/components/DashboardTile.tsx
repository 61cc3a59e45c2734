import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/theme/tokens";
import { useIsNarrowLayout } from "@/theme/useIsNarrowLayout";

interface DashboardTileProps {
	icon: LucideIcon;
	tone: Tone;
	title: string;
	/** The latest result in two or three words. */
	summary: string;
	onPress(): void;
}

export function DashboardTile({ icon, tone, title, summary, onPress }: DashboardTileProps): ReactNode {
	const isNarrow = useIsNarrowLayout();
	return (
		<Card style={[styles.tile, { flexBasis: isNarrow ? "100%" : "40%" }]} onPress={onPress}>
			<IconTile icon={icon} tone={tone} />
			<Column flex={1} gap={1}>
				<Text variant="row">{title}</Text>
				<Text variant="caption" color="textTertiary">
					{summary}
				</Text>
			</Column>
		</Card>
	);
}

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		paddingVertical: 12,
		paddingLeft: 13,
		paddingRight: 6,
	},
});
