import type { ReactNode } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepRow, type StepState } from "@/components/ui/StepRow";
import { CONNECTION_STEPS, type ConnectionStep } from "@/domain/adapter/connectionFailure";
import { t } from "@/i18n";
import { useConnection } from "@/stores/hooks";

interface ConnectionStepsProps {
	currentStep: ConnectionStep;
	currentState: "active" | "failed";
}

/** The three links between phone and car: those before `currentStep` work, and those after it are untried. */
export function ConnectionSteps({ currentStep, currentState }: ConnectionStepsProps): ReactNode {
	const currentIndex = CONNECTION_STEPS.indexOf(currentStep);

	function getStepState(index: number): StepState {
		if (index === currentIndex) return currentState;
		return index < currentIndex ? "done" : "waiting";
	}

	return (
		<RowGroup>
			{CONNECTION_STEPS.map((step, index) => (
				<StepRow
					key={step}
					title={t(`connection.step.${step}`)}
					state={getStepState(index)}
					result={getStepState(index) === "failed" ? t("connection.stepFailed") : undefined}
				/>
			))}
		</RowGroup>
	);
}

export function ConnectionProgress(): ReactNode {
	const isAdapterConnected = useConnection().status === "connected";
	return <ConnectionSteps currentStep={isAdapterConnected ? "adapterToCar" : "phoneToAdapter"} currentState="active" />;
}
