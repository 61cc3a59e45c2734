import { type ReactNode, useState } from "react";
import { SELF_TEST_APPEARANCE } from "@/components/selfTests/selfTestAppearance";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import type { SelfTestAssessment, SystemAssessment } from "@/domain/selfTests/assessment";
import { describeSelfTestVerdict, groupByMonitor } from "@/domain/selfTests/assessmentText";
import { getMonitorName, getSystemName, type TestSystem } from "@/domain/selfTests/monitors";
import { t } from "@/i18n";
import { TONE_COLORS } from "@/theme/tokens";
import { TestRows } from "./TestRows";

/** One row for each tested system, which opens its tests in a sheet. */
export function SystemList({ assessment: { systems, hasSeveralEcus } }: { assessment: SelfTestAssessment }): ReactNode {
	const [openSystem, setOpenSystem] = useState<TestSystem | null>(null);
	const openAssessment = systems.find(({ system }) => system === openSystem);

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
							subtitle={describeSelfTestVerdict(verdict).label}
							onPress={() => setOpenSystem(system)}
						/>
					);
				})}
			</RowGroup>
			{openAssessment && (
				<SystemSheet assessment={openAssessment} hasSeveralEcus={hasSeveralEcus} onClose={() => setOpenSystem(null)} />
			)}
		</Section>
	);
}

interface SystemSheetProps {
	assessment: SystemAssessment;
	hasSeveralEcus: boolean;
	onClose(): void;
}

function SystemSheet({ assessment, hasSeveralEcus, onClose }: SystemSheetProps): ReactNode {
	const { system, tests, unreadMonitorIds } = assessment;
	return (
		<Sheet title={getSystemName(system)} message={t(`selfTests.system.${system}.explanation`)} onClose={onClose}>
			{groupByMonitor(tests, hasSeveralEcus).map((group) => (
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
