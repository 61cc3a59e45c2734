import { type ReactNode, useState } from "react";
import { SELF_TEST_APPEARANCE } from "@/components/selfTests/selfTestAppearance";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import type { SelfTestEvaluation, SystemEvaluation } from "@/domain/selfTests/evaluation";
import { describeSelfTestVerdict, groupByMonitor } from "@/domain/selfTests/evaluationText";
import type { TestSystem } from "@/domain/selfTests/monitors";
import { getMonitorName, getSystemName } from "@/domain/selfTests/monitorText";
import { t } from "@/i18n";
import { TONE_COLORS } from "@/theme/tokens";
import { TestRows } from "./TestRows";

/** One row for each tested system, which opens its tests in a sheet. */
export function SystemList({
	evaluation: { systems, hasMultipleEcus },
}: {
	evaluation: SelfTestEvaluation;
}): ReactNode {
	const [openSystem, setOpenSystem] = useState<TestSystem | null>(null);
	const openEvaluation = systems.find(({ system }) => system === openSystem);

	return (
		<Section label={t("selfTests.section.systems")}>
			<RowGroup>
				{systems.map(({ system, verdict }) => {
					const { icon, tone } = SELF_TEST_APPEARANCE[verdict.kind];
					return (
						<ItemRow
							key={system}
							leading={<Icon icon={icon} color={TONE_COLORS[tone].foreground} size={22} />}
							title={getSystemName(system)}
							subtitle={describeSelfTestVerdict(verdict).summary}
							onPress={() => setOpenSystem(system)}
						/>
					);
				})}
			</RowGroup>
			{openEvaluation && (
				<SystemSheet
					evaluation={openEvaluation}
					hasMultipleEcus={hasMultipleEcus}
					onClose={() => setOpenSystem(null)}
				/>
			)}
		</Section>
	);
}

interface SystemSheetProps {
	evaluation: SystemEvaluation;
	hasMultipleEcus: boolean;
	onClose(): void;
}

function SystemSheet({ evaluation, hasMultipleEcus, onClose }: SystemSheetProps): ReactNode {
	const { system, tests, unreadMonitorIds } = evaluation;
	return (
		<Sheet title={getSystemName(system)} message={t(`selfTests.system.${system}.explanation`)} onClose={onClose}>
			{groupByMonitor(tests, hasMultipleEcus).map((group) => (
				<Section key={group.title} label={group.title}>
					<TestRows tests={group.tests} />
				</Section>
			))}
			{unreadMonitorIds.length > 0 && (
				<Section label={t("selfTests.section.unread")}>
					<RowGroup>
						{unreadMonitorIds.map((monitorId) => (
							<ItemRow key={monitorId} title={getMonitorName(monitorId)} />
						))}
					</RowGroup>
				</Section>
			)}
		</Sheet>
	);
}
