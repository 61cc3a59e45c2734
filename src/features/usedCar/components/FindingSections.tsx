import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote, Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { ValueRow } from "@/components/ui/ValueRow";
import type { FindingText } from "@/domain/usedCar/usedCarText";
import { t } from "@/i18n";

export function FlaggedFindings({ findings }: { findings: FindingText[] }): ReactNode {
	if (findings.length === 0) return null;
	return (
		<Section label={t("usedCar.section.flagged")}>
			<RowGroup>
				{findings.map(({ label, value, meaning }) => (
					<Column key={label} accessible aria-label={`${label}, ${value}, ${meaning}`} gap={1} style={styles.row}>
						<Row wrap gap={4} justify="space-between">
							<Text variant="row">{label}</Text>
							<Text variant="mono" color="warning">
								{value}
							</Text>
						</Row>
						<Text variant="caption" color="textTertiary">
							{meaning}
						</Text>
					</Column>
				))}
			</RowGroup>
		</Section>
	);
}

export function UnreportedFindings({ findings }: { findings: FindingText[] }): ReactNode {
	if (findings.length === 0) return null;
	return (
		<Section label={t("usedCar.section.notReported")}>
			<RowGroup>
				{findings.map(({ label, value }) => (
					<View key={label} accessible aria-label={`${label}, ${value}`}>
						<ItemRow leading={<Icon icon={CircleQuestionMark} color="unknown" />} title={label} />
					</View>
				))}
			</RowGroup>
			<Footnote>{t("usedCar.notReportedNote")}</Footnote>
		</Section>
	);
}

/** Plain values without check marks, because "no codes" proves little after a recent clear. */
export function NormalFindings({ findings }: { findings: FindingText[] }): ReactNode {
	if (findings.length === 0) return null;
	return (
		<Section label={t("usedCar.section.normal")}>
			<RowGroup>
				{findings.map(({ label, value }) => (
					<ValueRow key={label} label={label} value={value} />
				))}
			</RowGroup>
		</Section>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 12 },
});
