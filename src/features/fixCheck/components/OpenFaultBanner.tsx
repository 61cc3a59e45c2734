import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Banner } from "@/components/ui/Banner";
import { isFaultFree } from "@/domain/codes/diagnosis";
import { describeHeadlineWithCode } from "@/domain/codes/diagnosisText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useDiagnosis } from "@/stores/results/useDiagnosis";

/** The headline of the latest scan, so that a fix that held never hides another fault. Renders nothing without one. */
export function OpenFaultBanner({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const diagnosis = useDiagnosis(vehicle);
	if (!diagnosis || isFaultFree(diagnosis.headline)) return null;

	const { headline } = diagnosis;
	const { title, advice } = describeHeadlineWithCode(diagnosis);
	return (
		<Banner
			{...URGENCY_APPEARANCE[headline.kind]}
			title={title}
			message={advice}
			label={t("fixCheck.section.current")}
			onPress={() => navigation.dispatch(StackActions.popTo("CodeResults", { vehicleId: vehicle.id }))}
		/>
	);
}
