import type { ReactNode } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepRow, type StepState } from "@/components/ui/StepRow";
import { assessSelfTests, type SystemAssessment } from "@/domain/selfTests/assessment";
import { getSystemName } from "@/domain/selfTests/monitors";
import type { SelfTestScan } from "@/domain/selfTests/selfTestScan";
import { t } from "@/i18n";

/** The progress of a running scan. `scan` is null while the car lists its monitors. */
export function SystemSteps({ scan }: { scan: SelfTestScan | null }): ReactNode {
	const systems = scan ? assessSelfTests(scan).systems : [];
	const activeSystem = systems.find(({ unreadMonitorIds }) => unreadMonitorIds.length > 0);

	function getStepState(assessment: SystemAssessment): StepState {
		if (assessment === activeSystem) return "active";
		return assessment.unreadMonitorIds.length === 0 ? "done" : "waiting";
	}

	return (
		<RowGroup>
			<StepRow title={t("selfTests.discoveryStep")} state={scan ? "done" : "active"} />
			{systems.map((assessment) => (
				<StepRow key={assessment.system} title={getSystemName(assessment.system)} state={getStepState(assessment)} />
			))}
		</RowGroup>
	);
}
