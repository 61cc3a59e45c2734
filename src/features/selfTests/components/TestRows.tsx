import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SELF_TEST_APPEARANCE } from "@/components/selfTests/selfTestAppearance";
import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/Flex";
import { RowNote } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { getTestKind } from "@/domain/selfTests/monitors";
import type { RatedTest } from "@/domain/selfTests/ratedTest";
import { describeTest, formatTestLine } from "@/domain/selfTests/testText";
import { joinSummary } from "@/lib/text";
import { useSettings } from "@/stores/hooks";
import { LimitGauge } from "./LimitGauge";

interface TestRowsProps {
	tests: RatedTest[];
	/** Names the tested part, where no heading above the rows does. */
	getSubtitle?(test: RatedTest): string;
}

export function TestRows({ tests, getSubtitle }: TestRowsProps): ReactNode {
	return (
		<RowGroup>
			{tests.map((test, index) => (
				// biome-ignore lint/suspicious/noArrayIndexKey: an ECU may repeat a test ID, and the rows have no state.
				<TestRow key={index} test={test} subtitle={getSubtitle?.(test)} />
			))}
		</RowGroup>
	);
}

function TestRow({ test, subtitle }: { test: RatedTest; subtitle: string | undefined }): ReactNode {
	const description = describeTest(test, useSettings());
	const { name, outcome, value, limits, change } = description;
	const appearance = SELF_TEST_APPEARANCE[test.outcome];

	return (
		<Column accessible aria-label={joinSummary([subtitle, formatTestLine(description)])} gap={8} style={styles.row}>
			<Row wrap gap={6} justify="space-between">
				<View style={styles.heading}>
					<Text variant="row">{name}</Text>
					{subtitle ? <RowNote>{subtitle}</RowNote> : null}
				</View>
				{value === null && <Badge {...appearance} label={outcome} />}
			</Row>
			{value !== null && (
				<Row wrap gap={6} justify="space-between">
					<Row gap={5} align="baseline">
						<Text variant="value">{value.amount}</Text>
						<Text color="textTertiary">{value.symbol}</Text>
					</Row>
					<Badge {...appearance} label={outcome} />
				</Row>
			)}
			{getTestKind(test) !== "other" && <LimitGauge measurement={test} tone={appearance.tone} />}
			{(limits !== null || change !== null) && (
				<Row wrap gap={4} justify="space-between">
					{limits !== null && <RowNote>{limits}</RowNote>}
					{change !== null && (
						<Text variant="badge" color="textSecondary">
							{change}
						</Text>
					)}
				</Row>
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 14 },
	heading: { flexShrink: 1 },
});
