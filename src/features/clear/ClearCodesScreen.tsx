import { usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { ConnectionFailedScreen } from "@/components/scan/ConnectionFailedScreen";
import { ScanningVehicle } from "@/components/scan/ScanningVehicle";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote } from "@/components/ui/Section";
import { StepRow, type StepState } from "@/components/ui/StepRow";
import { useScreenAwake } from "@/components/ui/useScreenAwake";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { createClearStore } from "@/stores/clear/clearStore";
import { useAppContext, useVehicle } from "@/stores/hooks";
import { ClearBlockedScreen } from "./components/ClearBlockedScreen";
import { ClearDialog } from "./components/ClearDialog";

const CLEAR_STEPS = ["connecting", "reading", "confirming", "clearing", "verifying"] as const;
type ClearStep = (typeof CLEAR_STEPS)[number];

export function ClearCodesScreen({ navigation, route }: StackScreenProps<"ClearCodes">): ReactNode {
	const { vehicleId } = route.params;
	const context = useAppContext();
	const vehicle = useVehicle(vehicleId);
	const [store] = useState(() => createClearStore(context, vehicleId));
	const state = useStore(store);
	const isClearing = state.phase === "clearing" || state.phase === "verifying";

	useScreenAwake();

	// Leaving now would hide the outcome. The adapter's timeouts bound the wait.
	usePreventRemove(isClearing, () => undefined);

	useEffect(() => {
		store.prepareClear();
		return store.cancelClear;
	}, [store]);

	useEffect(() => {
		if (state.phase === "cancelled") navigation.goBack();
	}, [state.phase, navigation]);

	useEffect(() => {
		if (state.phase === "finished") navigation.replace("ClearResult", { vehicleId, clearId: state.clearId });
	}, [state, navigation, vehicleId]);

	if (!vehicle) return null;
	if (state.phase === "connectionFailed") {
		return <ConnectionFailedScreen failure={state.failure} onRetry={store.prepareClear} />;
	}
	if (state.phase === "blocked") {
		return (
			<ClearBlockedScreen
				blocker={state.blocker}
				scannedVehicleId={state.scannedVehicleId}
				onRetry={store.prepareClear}
			/>
		);
	}

	const currentStep = getCurrentStep(state.phase);
	const canCancel = !isClearing && state.phase !== "finished";
	return (
		<Screen
			overline={t("clear.progress.overline")}
			title={canCancel ? t("clear.progress.preparing") : t("clear.progress.clearing")}
			headerLeft={canCancel ? undefined : false}
			headerCenter={<AdapterStatus />}
			footer={canCancel && <Button variant="secondary" label={t("common.cancel")} onPress={store.cancelClear} />}
		>
			<ScanningVehicle paintColor={vehicle.paintColor} />
			<RowGroup>
				{CLEAR_STEPS.map((step) => (
					<StepRow key={step} title={t(`clear.progress.step.${step}`)} state={getStepState(step, currentStep)} />
				))}
			</RowGroup>
			<Footnote>{canCancel ? t("clear.progress.beforeConfirming") : t("clear.progress.afterConfirming")}</Footnote>
			{state.phase === "confirming" && (
				<ClearDialog
					vehicle={vehicle}
					scan={state.scan}
					checks={state}
					onChangeReadyOff={store.setReadyOffConfirmed}
					onConfirm={store.confirmClear}
					onCancel={store.cancelClear}
				/>
			)}
		</Screen>
	);
}

/** "cancelled" and "finished" are visible during the screen's closing transition. */
function getCurrentStep(phase: ClearStep | "cancelled" | "finished"): ClearStep {
	if (phase === "cancelled") return "connecting";
	return phase === "finished" ? "verifying" : phase;
}

function getStepState(step: ClearStep, currentStep: ClearStep): StepState {
	if (step === currentStep) return "active";
	return CLEAR_STEPS.indexOf(step) < CLEAR_STEPS.indexOf(currentStep) ? "done" : "waiting";
}
