import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepRow, type StepState } from "@/components/ui/StepRow";
import { Touchable } from "@/components/ui/Touchable";
import type { ClearChecks, ClearConditions } from "@/domain/clear/clearConditions";
import { t } from "@/i18n";

const LIVE_CHECKS = ["ignition", "engine"] as const;

const STEP_STATES: Record<ClearConditions, Record<(typeof LIVE_CHECKS)[number], StepState>> = {
	met: { ignition: "passed", engine: "passed" },
	ignitionOff: { ignition: "failed", engine: "waiting" },
	engineRunning: { ignition: "passed", engine: "failed" },
	rpmUnknown: { ignition: "passed", engine: "failed" },
	moving: { ignition: "passed", engine: "failed" },
};

interface ClearChecklistProps {
	checks: ClearChecks;
	onChangeReadyOff(isConfirmed: boolean): void;
}

export function ClearChecklist({ checks: { conditions, readyOff }, onChangeReadyOff }: ClearChecklistProps): ReactNode {
	const unmetCondition = conditions === "met" ? null : conditions;
	const isReadyOff = readyOff === "confirmed";
	return (
		<View aria-live="polite">
			<RowGroup>
				{LIVE_CHECKS.map((check) => {
					const state = conditions ? STEP_STATES[conditions][check] : "active";
					if (state !== "failed" || !unmetCondition) {
						return <StepRow key={check} title={t(`clear.check.${check}`)} state={state} />;
					}
					return (
						<StepRow
							key={check}
							title={t(`clear.check.unmet.${unmetCondition}.title`)}
							subtitle={t(`clear.check.unmet.${unmetCondition}.hint`)}
							state={state}
						/>
					);
				})}
				<StepRow title={t("clear.check.saved")} state="passed" />
				{readyOff !== "notRequired" && (
					<Touchable
						role="checkbox"
						aria-checked={isReadyOff}
						disabled={conditions !== "met"}
						onPress={() => onChangeReadyOff(!isReadyOff)}
					>
						<ItemRow
							leading={<Icon icon={isReadyOff ? SquareCheck : Square} color="primary" size={22} />}
							title={t("clear.check.readyOff")}
							subtitle={t("clear.check.readyOffHint")}
						/>
					</Touchable>
				)}
			</RowGroup>
		</View>
	);
}
