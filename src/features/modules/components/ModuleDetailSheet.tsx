import type { ReactNode } from "react";
import { RawText } from "@/components/ui/RawText";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { ValueRow } from "@/components/ui/ValueRow";
import type { ModuleEntry } from "@/domain/modules/moduleEntries";
import type { ModuleExchange } from "@/domain/modules/moduleScan";
import {
	describeFailureType,
	explainOutcome,
	formatExchanges,
	formatModuleCode,
	getEntryTitle,
} from "@/domain/modules/moduleText";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { ModuleCodeRow } from "./ModuleCodeRow";

export interface ModuleDetail {
	entry: ModuleEntry;
	/** All exchanges of the scan that `entry` belongs to. */
	exchanges: ModuleExchange[];
}

export function ModuleDetailSheet({ entry, exchanges, onClose }: ModuleDetail & { onClose(): void }): ReactNode {
	const { codes, module, requestIds } = entry;
	const rawReplies = formatExchanges(exchanges.filter(({ requestId }) => requestIds.includes(requestId)));
	return (
		<Sheet title={getEntryTitle(entry)} message={explainOutcome(entry)} onClose={onClose}>
			{codes.length > 0 && (
				<RowGroup>
					{codes.map((code) => (
						<ModuleCodeRow
							key={formatModuleCode(code)}
							code={code}
							caption={joinSummary([describeFailureType(code), t(`modules.status.${code.status}.meaning`)])}
						/>
					))}
				</RowGroup>
			)}
			{module?.name ? (
				<RowGroup>
					<ValueRow label={t("modules.reportedName")} value={module.name} />
				</RowGroup>
			) : null}
			{rawReplies !== "" && (
				<Section label={t("modules.rawReplies")}>
					<RawText>{rawReplies}</RawText>
				</Section>
			)}
		</Sheet>
	);
}
