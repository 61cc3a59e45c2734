import type { ReactNode } from "react";
import { UrgencyBadge } from "@/components/codes/UrgencyBadge";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote, Section } from "@/components/ui/Section";
import { ValueRow } from "@/components/ui/ValueRow";
import type { ReportRow, ReportSection } from "@/domain/reports/reportSections";

export function SectionPreview({ section }: { section: ReportSection }): ReactNode {
	const { heading, notes, rows, isCompact } = section;
	return (
		<Section label={heading}>
			{notes.length > 0 && <Footnote>{notes.join("\n")}</Footnote>}
			{rows.length > 0 && (
				<RowGroup>
					{rows.map((row) =>
						isCompact ? <ValueRow key={row.label} {...row} /> : <DetailedRow key={row.label} {...row} />,
					)}
				</RowGroup>
			)}
		</Section>
	);
}

function DetailedRow({ label, value, urgency, details = [] }: ReportRow): ReactNode {
	if (urgency) {
		return <ItemRow title={label} subtitle={details.join("\n")} trailing={<UrgencyBadge urgency={urgency} />} />;
	}
	return <ItemRow title={label} subtitle={[value, ...details].join("\n")} />;
}
