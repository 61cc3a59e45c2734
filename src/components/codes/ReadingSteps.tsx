import type { ReactNode } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepRow, type StepState } from "@/components/ui/StepRow";
import {
	type CodeReading,
	countReadSteps,
	READING_STEPS,
	type ReadingStep,
	type ReadState,
} from "@/domain/codes/codeScan";
import { t } from "@/i18n";

const STEP_STATES: Record<ReadState, StepState> = {
	notRead: "waiting",
	complete: "done",
	unsupported: "done",
	incomplete: "failed",
};

function getResultText(reading: CodeReading, step: ReadingStep): string | undefined {
	const { state } = reading[step];
	if (state === "notRead") return undefined;
	if (state !== "complete") return t(`scan.result.${state}`);
	if (step === "emissionsStatus")
		return reading.emissionsStatus.monitorStatus?.milOn ? t("scan.result.on") : t("scan.result.off");
	const count = step === "freezeFrames" ? reading.freezeFrames.frames.length : reading[step].codes.length;
	return count === 0 ? t("scan.result.none") : t("scan.result.found", { count });
}

/** Each step of a scan with its result. The first unread step shows as in progress. */
export function ReadingSteps({ reading }: { reading: CodeReading }): ReactNode {
	const activeIndex = countReadSteps(reading);
	return (
		<RowGroup>
			{READING_STEPS.map((step, index) => (
				<StepRow
					key={step}
					title={t(`scan.step.${step}`)}
					state={index === activeIndex ? "active" : STEP_STATES[reading[step].state]}
					result={getResultText(reading, step)}
				/>
			))}
		</RowGroup>
	);
}
