import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Banner } from "@/components/ui/Banner";
import { describeHeadline } from "@/domain/codes/diagnosisText";
import type { MonitorName } from "@/domain/readiness/monitorStatus";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useDiagnosis } from "@/stores/useDiagnosis";
import { useReadiness } from "@/stores/useReadiness";

interface DriveAdviceBannerProps {
	vehicle: Vehicle;
	monitor: MonitorName;
	/** A running scan is saved as partial, which would show as "not known" until it ends. */
	isChecking: boolean;
}

/** Says when the drive may be unsafe or is no longer needed. Otherwise it renders nothing. */
export function DriveAdviceBanner({ vehicle, monitor, isChecking }: DriveAdviceBannerProps): ReactNode {
	const navigation = useNavigation();
	const diagnosis = useDiagnosis(vehicle);
	const readiness = useReadiness(vehicle);
	if (!diagnosis) return null;

	const { kind } = diagnosis.headline;
	if (kind === "fixNow" || (kind === "notKnown" && !isChecking)) {
		return (
			<Banner
				{...URGENCY_APPEARANCE[kind]}
				title={t(`readiness.guide.${kind}.title`)}
				message={kind === "fixNow" ? t("readiness.guide.fixNow.message") : describeHeadline(diagnosis).advice}
				action={{
					label: t("readiness.seeCodes"),
					onPress: () => navigation.navigate("CodeResults", { vehicleId: vehicle.id }),
				}}
			/>
		);
	}

	if (!readiness?.monitors?.complete.includes(monitor)) return null;
	return (
		<Banner
			tone="success"
			icon={CircleCheck}
			title={t("readiness.guide.complete.title")}
			message={t("readiness.guide.complete.message")}
		/>
	);
}
