import type { ReactNode } from "react";
import { ItemRow, RowNote } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote, Section } from "@/components/ui/Section";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import type { FixCheck } from "@/domain/fixCheck/fixCheck";
import { describeObservation } from "@/domain/fixCheck/fixCheckText";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { useSettings } from "@/stores/hooks";

/** The scans that a Fix Check is based on, newest first. */
export function ObservationList({ fixCheck: { observations, codes } }: { fixCheck: FixCheck }): ReactNode {
	const settings = useSettings();
	const currentDate = useCurrentDate();
	return (
		<Section label={t("fixCheck.section.scans")}>
			<RowGroup>
				{[...observations].reverse().map((observation) => {
					const { result, distance } = describeObservation(observation, codes, settings);
					return (
						<ItemRow
							key={observation.scanId}
							title={result}
							subtitle={formatRelativeDateTime(observation.scannedAt, currentDate)}
							trailing={distance !== null && <RowNote>{distance}</RowNote>}
						/>
					);
				})}
			</RowGroup>
			<Footnote>{t("fixCheck.explanation")}</Footnote>
		</Section>
	);
}
