import Activity from "lucide-react-native/icons/activity";
import type { ReactNode } from "react";
import { MechanicReportButton } from "@/components/sharing/MechanicReportButton";
import { Button } from "@/components/ui/Button";
import { rateCode } from "@/domain/codes/ratedCode";
import { findCodeSensorSet } from "@/domain/liveData/sensorPresets";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useAppContext, useVehicle } from "@/stores/hooks";
import { useDiagnosis } from "@/stores/results/useDiagnosis";
import { CodePage } from "./components/CodePage";
import { FreezeFrameSection } from "./components/FreezeFrameSection";

export function CodeDetailScreen({ navigation, route }: StackScreenProps<"CodeDetail">): ReactNode {
	const { vehicleId, scanId, code } = route.params;
	const { catalog } = useAppContext();
	const vehicle = useVehicle(vehicleId);
	const reading = useDiagnosis(vehicle, scanId)?.scan.reading;
	if (!vehicle || !reading) return null;

	const ratedCode = rateCode(code, reading, catalog, vehicle);
	const liveDataButton = findCodeSensorSet(code, ratedCode.codeInfo?.system) && (
		<Button
			icon={Activity}
			label={t("liveData.watchForCode")}
			onPress={() => navigation.navigate("LiveData", { vehicleId, code })}
		/>
	);
	return (
		<CodePage
			ratedCode={ratedCode}
			vehicle={vehicle}
			headerRight={<MechanicReportButton vehicleId={vehicleId} scanId={scanId} />}
			footer={liveDataButton}
		>
			<FreezeFrameSection freezeFrame={ratedCode.freezeFrame} state={reading.freezeFrames.state} />
		</CodePage>
	);
}
