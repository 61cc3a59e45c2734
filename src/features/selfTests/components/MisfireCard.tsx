import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Footnote } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { type EcuMisfires, getWorstPeriod, MISFIRE_PERIODS, type MisfirePeriod } from "@/domain/selfTests/misfires";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { useIsNarrowLayout } from "@/theme/useIsNarrowLayout";
import { LimitLegend, MisfireBar } from "./MisfireBar";

/** Keeps a few misfires, which are normal, from filling a bar when the car gives no limit. */
const MIN_SCALE_COUNT = 20;
const SCALE_HEADROOM_FACTOR = 1.15;
const MAX_BARS_PER_ROW = { narrow: 4, regular: 6 };

interface MisfireCardProps {
	misfires: EcuMisfires;
	hasMultipleEcus: boolean;
}

export function MisfireCard({ misfires: { address, cylinders }, hasMultipleEcus }: MisfireCardProps): ReactNode {
	const isNarrow = useIsNarrowLayout();
	const [selectedPeriod, setSelectedPeriod] = useState<MisfirePeriod | null>(null);
	const period = selectedPeriod ?? getWorstPeriod(cylinders);
	const tests = cylinders.flatMap((cylinder) => cylinder[period] ?? []);
	const limits = tests.flatMap(({ maximum }) => maximum || []);
	const scaleMaximum = Math.max(MIN_SCALE_COUNT, ...limits, ...tests.map(({ value }) => value)) * SCALE_HEADROOM_FACTOR;
	const rowCount = Math.ceil(cylinders.length / MAX_BARS_PER_ROW[isNarrow ? "narrow" : "regular"]);
	const columnCount = Math.ceil(cylinders.length / rowCount);

	return (
		<Card isRaised style={styles.card}>
			<Row wrap gap={4} justify="space-between">
				<Text role="heading" variant="subheading">
					{joinSummary([t("selfTests.misfires.title"), hasMultipleEcus && t("selfTests.controlUnit", { address })])}
				</Text>
				{limits.length > 0 && <LimitLegend />}
			</Row>
			<View style={styles.bars}>
				{cylinders.map((cylinder) => (
					<View key={cylinder.monitorId} style={[styles.column, { width: `${Math.floor(100 / columnCount)}%` }]}>
						<MisfireBar monitorId={cylinder.monitorId} test={cylinder[period]} scaleMaximum={scaleMaximum} />
					</View>
				))}
			</View>
			<SegmentedControl
				label={t("selfTests.misfires.periodLabel")}
				options={MISFIRE_PERIODS.map((value) => ({ value, label: t(`selfTests.misfires.period.${value}`) }))}
				value={period}
				onChange={setSelectedPeriod}
			/>
			{tests.some(({ value }) => value > 0) && <Footnote>{t("codes.detail.misfireWarning")}</Footnote>}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 14 },
	column: { paddingHorizontal: 3 },
	bars: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: 16 },
});
