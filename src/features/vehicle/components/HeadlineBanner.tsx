import { useNavigation } from "@react-navigation/native";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactNode } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Banner } from "@/components/ui/Banner";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { describeHeadlineWithCode } from "@/domain/codes/diagnosisText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { useDiagnosis } from "@/stores/results/useDiagnosis";

export function HeadlineBanner({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const diagnosis = useDiagnosis(vehicle);
	const currentDate = useCurrentDate();
	if (!diagnosis) {
		return (
			<Banner
				isLarge
				tone="neutral"
				icon={CircleDashed}
				title={t("urgency.notScanned.title")}
				message={t("urgency.notScanned.advice")}
			/>
		);
	}

	const { headline, scan } = diagnosis;
	const { title, advice } = describeHeadlineWithCode(diagnosis);
	return (
		<Banner
			isLarge
			{...URGENCY_APPEARANCE[headline.kind]}
			title={title}
			message={advice}
			label={formatRelativeDateTime(scan.startedAt, currentDate)}
			onPress={() => navigation.navigate("CodeResults", { vehicleId: vehicle.id })}
		/>
	);
}
