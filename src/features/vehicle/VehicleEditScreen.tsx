import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useEffect, useState } from "react";
import { shallow } from "zustand/shallow";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/Dialog";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/ToastHost";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { getInitialFormValues, type VehicleFormValues, vehicleFormSchema } from "@/domain/vehicle/vehicleForm";
import { findMakeByVinPattern } from "@/domain/vehicle/vinMake";
import { t } from "@/i18n";
import { getFormErrors } from "@/lib/formErrors";
import type { StackScreenProps } from "@/navigation/routes";
import { useAppContext, useVehicle } from "@/stores/hooks";
import { useHaptics } from "@/theme/useHaptics";
import { UnsavedChangesGuard } from "./components/UnsavedChangesGuard";
import { VehicleFields } from "./components/VehicleFields";
import { VinField } from "./components/VinField";

export function VehicleEditScreen({ navigation, route }: StackScreenProps<"VehicleEdit">): ReactNode {
	const { services, vehicleStore } = useAppContext();
	const playHaptic = useHaptics();
	const vehicle = useVehicle(route.params.vehicleId);
	const [initialValues] = useState(() => getInitialFormValues(vehicle, services.locale));
	const [identity] = useState(() => vehicle ?? { id: services.createId(), createdAt: new Date().toISOString() });
	const [values, setValues] = useState(initialValues);
	const [hasSubmitted, setHasSubmitted] = useState(false);
	const [stage, setStage] = useState<"editing" | "confirmingDelete" | "saved" | "deleted">("editing");
	const validation = vehicleFormSchema.safeParse(values);

	// Leaves in an effect, after the render that turns the unsaved-changes guard off.
	useEffect(() => {
		if (stage === "saved") navigation.goBack();
		if (stage === "deleted") navigation.popToTop();
	}, [navigation, stage]);

	function updateValues(changes: Partial<VehicleFormValues>): void {
		setValues((current) => ({ ...current, ...changes }));
	}

	function applyVinPattern(vinPattern: string): void {
		setValues((current) => ({
			...current,
			vinPattern,
			make: current.make || (findMakeByVinPattern(vinPattern) ?? ""),
		}));
	}

	function saveVehicle(): void {
		setHasSubmitted(true);
		if (!validation.success) {
			playHaptic("error");
			showToast("error", t("vehicle.error.summary"));
			return;
		}
		if (vehicleStore.saveVehicle({ ...identity, ...validation.data })) setStage("saved");
	}

	function deleteVehicle(savedVehicle: Vehicle): void {
		vehicleStore.deleteVehicle(savedVehicle);
		setStage("deleted");
	}

	return (
		<Screen
			title={route.params.vehicleId ? t("vehicle.editTitle") : t("vehicle.addTitle")}
			footer={<Button label={t("vehicle.save")} onPress={saveVehicle} />}
		>
			<VehicleFields
				values={values}
				errors={getFormErrors(hasSubmitted ? validation.error : undefined)}
				onChange={updateValues}
			/>
			<VinField vinPattern={values.vinPattern} onRead={applyVinPattern} />
			{vehicle && (
				<Button
					variant="destructiveText"
					icon={Trash}
					label={t("vehicle.delete.action")}
					onPress={() => setStage("confirmingDelete")}
				/>
			)}
			{vehicle && stage === "confirmingDelete" && (
				<ConfirmDialog
					icon={Trash}
					title={t("vehicle.delete.title", { name: getVehicleName(vehicle) })}
					message={t("vehicle.delete.message")}
					confirmLabel={t("common.delete")}
					onConfirm={() => deleteVehicle(vehicle)}
					onCancel={() => setStage("editing")}
				/>
			)}
			<UnsavedChangesGuard hasUnsavedChanges={stage === "editing" && !shallow(values, initialValues)} />
		</Screen>
	);
}
