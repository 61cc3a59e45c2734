import type { ReactNode } from "react";
import { View } from "react-native";
import { SELF_TEST_APPEARANCE } from "@/components/selfTests/selfTestAppearance";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { getCylinderNumber } from "@/domain/selfTests/monitors";
import { getMonitorName } from "@/domain/selfTests/monitorText";
import type { RatedTest } from "@/domain/selfTests/ratedTest";
import { describeTest, formatTestLine } from "@/domain/selfTests/testText";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { useSettings } from "@/stores/hooks";
import { RADII, TONE_COLORS } from "@/theme/tokens";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/useTheme";

const BAR_HEIGHT = 104;
/** Keeps a count of 1 visible. */
const MIN_FILL_HEIGHT = 5;

interface MisfireBarProps {
	monitorId: string;
	/** Null if the count was not read. */
	test: RatedTest | null;
	/** The count at the top of the bar. */
	scaleMaximum: number;
}

export function MisfireBar({ monitorId, test, scaleMaximum }: MisfireBarProps): ReactNode {
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const settings = useSettings();
	const description = test && describeTest(test, settings);
	const { tone, icon } = SELF_TEST_APPEARANCE[test?.outcome ?? "partial"];
	const color = TONE_COLORS[tone].foreground;
	const isFlagged = test?.outcome === "failed" || test?.outcome === "nearLimit";
	const summary = description ? formatTestLine(description) : t("selfTests.section.unread");
	const note = description?.value ? description.change : (description?.outcome ?? summary);
	const getHeight = (count: number): number => Math.max((count / scaleMaximum) * BAR_HEIGHT, MIN_FILL_HEIGHT);

	return (
		<Column accessible role="img" aria-label={joinSummary([getMonitorName(monitorId), summary])} gap={6} align="center">
			<Row gap={3}>
				{isFlagged && <Icon icon={icon} color={color} size={15} />}
				<Text variant="subheading" color={isFlagged ? color : "textPrimary"} numberOfLines={1} adjustsFontSizeToFit>
					{description?.value?.amount ?? t("selfTests.misfires.noCount")}
				</Text>
			</Row>
			<View>
				<View style={styles.track}>
					{test?.value ? <View style={{ height: getHeight(test.value), backgroundColor: colors[color] }} /> : null}
				</View>
				{test?.maximum ? <View style={[styles.limit, { bottom: getHeight(test.maximum) }]} /> : null}
			</View>
			<Column gap={0}>
				<Text variant="label" color="textSecondary" align="center">
					{t("selfTests.misfires.cylinder", { number: getCylinderNumber(monitorId) })}
				</Text>
				{note ? (
					<Text variant="caption" color="textTertiary" align="center">
						{note}
					</Text>
				) : null}
			</Column>
		</Column>
	);
}

export function LimitLegend(): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Row gap={6} aria-hidden>
			<View style={styles.legendLine} />
			<Text variant="caption" color="textTertiary">
				{t("selfTests.misfires.limit")}
			</Text>
		</Row>
	);
}

const themedStyles = createThemedStyles(({ colors }) => {
	const limitLine = { height: 2, borderRadius: RADII.round, backgroundColor: colors.textSecondary };
	return {
		track: {
			width: 34,
			height: BAR_HEIGHT,
			justifyContent: "flex-end",
			overflow: "hidden",
			borderRadius: 6,
			backgroundColor: colors.inset,
		},
		limit: { ...limitLine, position: "absolute", left: -5, right: -5 },
		legendLine: { ...limitLine, width: 14 },
	};
});
