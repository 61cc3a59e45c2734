import type { ReactNode } from "react";
import { rateCode } from "@/domain/codes/ratedCode";
import type { StackScreenProps } from "@/navigation/routes";
import { useAppContext, useVehicle } from "@/stores/hooks";
import { useDiagnosis } from "@/stores/useDiagnosis";
import { CodePage } from "./components/CodePage";
import { FreezeFrameSection } from "./components/FreezeFrameSection";

export function CodeDetailScreen({ route }: StackScreenProps<"CodeDetail">): ReactNode {
	const { vehicleId, scanId, code } = route.params;
	const { catalog } = useAppContext();
	const vehicle = useVehicle(vehicleId);
	const reading = useDiagnosis(vehicle, scanId)?.scan.reading;
	if (!vehicle || !reading) return null;

	const ratedCode = rateCode(code, reading, catalog, vehicle);
	return (
		<CodePage ratedCode={ratedCode} vehicle={vehicle}>
			<FreezeFrameSection freezeFrame={ratedCode.freezeFrame} state={reading.freezeFrames.state} />
		</CodePage>
	);
}
