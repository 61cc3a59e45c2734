import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import type { Readiness } from "@/domain/readiness/readiness";
import type { ReadinessText } from "@/domain/readiness/readinessText";
import { useIsNarrowLayout } from "@/theme/useIsNarrowLayout";
import { ReadinessRing } from "./ReadinessRing";

export function VerdictCard({ readiness, text }: { readiness: Readiness; text: ReadinessText }): ReactNode {
	const isNarrow = useIsNarrowLayout();
	const align = isNarrow ? "center" : undefined;
	const { title, reason, advice, progress, distanceSinceClear } = text;
	return (
		<Card isRaised style={[styles.card, { flexDirection: isNarrow ? "column" : "row" }]}>
			<ReadinessRing readiness={readiness} label={progress ?? title} />
			<Column gap={4} flex={isNarrow ? undefined : 1}>
				<Text role="heading" variant="heading" align={align}>
					{title}
				</Text>
				<Text color="textSecondary" align={align}>
					{advice ? `${reason} ${advice}` : reason}
				</Text>
				<Text variant="label" color="textTertiary" align={align}>
					{distanceSinceClear}
				</Text>
			</Column>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { alignItems: "center", gap: 18, paddingVertical: 20 },
});
