import { useNavigation } from "@react-navigation/native";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import type { ReactNode } from "react";
import { SELF_TEST_APPEARANCE } from "@/components/selfTests/selfTestAppearance";
import { describeSelfTestVerdict } from "@/domain/selfTests/evaluationText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useSelfTestEvaluation } from "@/stores/results/selfTestQueries";
import { DashboardTile } from "./DashboardTile";

export function SelfTestsTile({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const verdict = useSelfTestEvaluation(vehicle.id)?.verdict;
	return (
		<DashboardTile
			icon={FlaskConical}
			tone={verdict ? SELF_TEST_APPEARANCE[verdict.kind].tone : "neutral"}
			title={t("selfTests.title")}
			summary={verdict ? describeSelfTestVerdict(verdict).summary : t("selfTests.notRead")}
			onPress={() => navigation.navigate("SelfTests", { vehicleId: vehicle.id })}
		/>
	);
}
