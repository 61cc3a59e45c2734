import type { ReactNode } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepRow, type StepState } from "@/components/ui/StepRow";
import { evaluateSelfTests, type SystemEvaluation } from "@/domain/selfTests/evaluation";
import { getSystemName } from "@/domain/selfTests/monitorText";
import type { SelfTestScan } from "@/domain/selfTests/selfTestScan";
import { t } from "@/i18n";

/** The progress of a running scan. `scan` is null while the car lists its monitors. */
export function SystemSteps({ scan }: { scan: SelfTestScan | null }): ReactNode {
	const systems = scan ? evaluateSelfTests(scan).systems : [];
	const activeSystem = systems.find(({ unreadMonitorIds }) => unreadMonitorIds.length > 0);

	function getStepState(evaluation: SystemEvaluation): StepState {
		if (evaluation === activeSystem) return "active";
		return evaluation.unreadMonitorIds.length === 0 ? "done" : "waiting";
	}

	return (
		<RowGroup>
			<StepRow title={t("selfTests.discoveryStep")} state={scan ? "done" : "active"} />
			{systems.map((evaluation) => (
				<StepRow key={evaluation.system} title={getSystemName(evaluation.system)} state={getStepState(evaluation)} />
			))}
		</RowGroup>
	);
}
