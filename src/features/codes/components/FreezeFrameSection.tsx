import type { ReactNode } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote, Section } from "@/components/ui/Section";
import { ValueRow } from "@/components/ui/ValueRow";
import { type FreezeFrame, isConclusive, type ReadState } from "@/domain/codes/codeScan";
import { describeFreezeFrame } from "@/domain/codes/freezeFrameText";
import { t } from "@/i18n";
import { useSettings } from "@/stores/hooks";

interface FreezeFrameSectionProps {
	freezeFrame: FreezeFrame | null;
	state: ReadState;
}

export function FreezeFrameSection({ freezeFrame, state }: FreezeFrameSectionProps): ReactNode {
	const settings = useSettings();
	const rows = freezeFrame ? describeFreezeFrame(freezeFrame, settings) : [];
	return (
		<Section label={t("codes.detail.freezeFrame")}>
			{rows.length > 0 && (
				<RowGroup>
					{rows.map((row) => (
						<ValueRow key={row.label} {...row} />
					))}
				</RowGroup>
			)}
			{!isConclusive(state) && <Footnote>{t("codes.detail.freezeFrameUnread")}</Footnote>}
			{isConclusive(state) && rows.length === 0 && <Footnote>{t("codes.detail.noFreezeFrame")}</Footnote>}
		</Section>
	);
}
