import { useNavigation } from "@react-navigation/native";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { RoundButton } from "@/components/ui/RoundButton";
import { t } from "@/i18n";
import type { StackParamList } from "@/navigation/routes";

export function MechanicReportButton({ vehicleId, scanId }: StackParamList["MechanicReport"]): ReactNode {
	const navigation = useNavigation();
	return (
		<RoundButton
			icon={Share}
			label={t("reports.mechanic.open")}
			onPress={() => navigation.navigate("MechanicReport", { vehicleId, scanId })}
		/>
	);
}
