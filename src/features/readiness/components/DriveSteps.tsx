import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import type { DriveStepText } from "@/domain/readiness/driveGuideText";
import { RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";

const MARKER_SIZE = 26;

/** The numbered steps of a drive cycle, joined by a line. */
export function DriveSteps({ steps }: { steps: DriveStepText[] }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Card style={styles.card}>
			{steps.map(({ title, detail }, index) => {
				const hasNextStep = index < steps.length - 1;
				return (
					<Row key={title} accessible align="stretch">
						<Column gap={0} align="center">
							<View style={styles.marker}>
								<Text variant="monoCaption" color="primary">
									{index + 1}
								</Text>
							</View>
							{hasNextStep && <View style={styles.connector} />}
						</Column>
						<Column flex={1} gap={1} style={[styles.text, hasNextStep && styles.spacing]}>
							<Text variant="row">{title}</Text>
							<Text variant="caption" color="textTertiary">
								{detail}
							</Text>
						</Column>
					</Row>
				);
			})}
		</Card>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	card: { gap: 0 },
	marker: {
		minWidth: MARKER_SIZE,
		minHeight: MARKER_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
		backgroundColor: colors.primaryTint,
	},
	connector: { flex: 1, width: 2, backgroundColor: colors.primaryTint },
	text: { paddingTop: 2 },
	spacing: { paddingBottom: 16 },
}));
