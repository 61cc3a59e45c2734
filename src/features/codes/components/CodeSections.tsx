import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CodeRow } from "@/components/codes/CodeRow";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { findRelatedCodes, type RelatedCodeGroup } from "@/domain/catalog/relatedCodes";
import { CODE_KINDS, type CodeKind, isConclusive } from "@/domain/codes/codeScan";
import type { Diagnosis } from "@/domain/codes/diagnosis";
import { filterActiveCodes } from "@/domain/codes/ratedCode";
import type { Fuel } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";

interface CodeSectionsProps {
	diagnosis: Diagnosis;
	fuel: Fuel;
	onSelectCode(code: string): void;
}

/** The stored, pending and permanent lists. A list that was fully read and is empty is left out. */
export function CodeSections({ diagnosis: { scan, codes }, fuel, onSelectCode }: CodeSectionsProps): ReactNode {
	const activeCodes = filterActiveCodes(codes).map(({ code }) => code);
	const relatedGroups = findRelatedCodes(activeCodes, fuel);

	function getFirstKind(code: string): CodeKind | undefined {
		return CODE_KINDS.find((kind) => scan.reading[kind].codes.includes(code));
	}

	return CODE_KINDS.map((kind) => {
		const { state } = scan.reading[kind];
		const sectionCodes = codes.filter(({ kinds }) => kinds.includes(kind));
		if (sectionCodes.length === 0 && isConclusive(state)) return null;

		return (
			<Section key={kind} label={t(`codes.section.${kind}`)}>
				<RowGroup>
					{sectionCodes.map((ratedCode) => (
						<CodeRow key={ratedCode.code} ratedCode={ratedCode} onPress={() => onSelectCode(ratedCode.code)} />
					))}
					{relatedGroups
						.filter(({ checkFirstCode }) => getFirstKind(checkFirstCode) === kind)
						.map((group) => (
							<RelatedCodesHint key={group.codes.join()} group={group} />
						))}
					{!isConclusive(state) && (
						<ItemRow
							leading={<Icon icon={CircleQuestionMark} color="unknown" />}
							title={t(`codes.listState.${state}.title`)}
							subtitle={
								sectionCodes.length > 0 ? t("codes.listState.withCodes") : t(`codes.listState.${state}.subtitle`)
							}
						/>
					)}
				</RowGroup>
			</Section>
		);
	});
}

function RelatedCodesHint({ group }: { group: RelatedCodeGroup }): ReactNode {
	return (
		<Row accessible style={styles.hint}>
			<Icon icon={Lightbulb} color="primary" />
			<Column flex={1} gap={2}>
				<Text variant="label" color="primary">
					{group.codes.join(" + ")}
				</Text>
				<Text color="primary">{group.advice}</Text>
			</Column>
		</Row>
	);
}

const styles = StyleSheet.create({
	hint: { paddingVertical: 12 },
});
