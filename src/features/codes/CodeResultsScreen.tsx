import type { ReactNode } from "react";
import { ReadingSteps } from "@/components/codes/ReadingSteps";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { CodeActions } from "@/components/fixCheck/CodeActions";
import { CurrentFixCheckCard } from "@/components/fixCheck/CurrentFixCheckCard";
import { FailingModulesBanner } from "@/components/modules/FailingModulesBanner";
import { InterruptedScanBanner } from "@/components/scan/InterruptedScanBanner";
import { MechanicReportButton } from "@/components/sharing/MechanicReportButton";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Footnote, Section } from "@/components/ui/Section";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import { hasAllCodes } from "@/domain/codes/diagnosis";
import { describeCodeCount, describeHeadline, describeWarningLight } from "@/domain/codes/diagnosisText";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { useDiagnosis } from "@/stores/results/useDiagnosis";
import { CodeSections } from "./components/CodeSections";

export function CodeResultsScreen({ navigation, route }: StackScreenProps<"CodeResults">): ReactNode {
	const { vehicleId, scanId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const diagnosis = useDiagnosis(vehicle, scanId);
	const currentDate = useCurrentDate();
	if (!vehicle || !diagnosis) return null;

	const { scan, headline, codes } = diagnosis;
	const { title, advice } = describeHeadline(diagnosis);
	const hasNoCodes = codes.length === 0 && hasAllCodes(scan);

	return (
		<Screen
			// A new scan scrolls back to its verdict.
			key={scan.id}
			headerRight={<MechanicReportButton vehicleId={vehicleId} scanId={scanId} />}
			overline={joinSummary([
				getVehicleName(vehicle),
				formatRelativeDateTime(scan.startedAt, currentDate),
				describeWarningLight(scan.reading),
			])}
			title={describeCodeCount(diagnosis)}
			footer={<CodeActions vehicleId={vehicleId} currentScan={scanId ? null : scan} />}
		>
			{hasNoCodes && <VehicleIllustration paintColor={vehicle.paintColor} maxWidth={260} />}
			<Banner {...URGENCY_APPEARANCE[headline.kind]} title={title} message={advice} />
			{!scanId && <FailingModulesBanner vehicle={vehicle} />}
			<InterruptedScanBanner scan={scan} />
			{!scanId && <CurrentFixCheckCard vehicle={vehicle} />}
			{hasNoCodes ? (
				<Section label={t("codes.section.summary")}>
					<ReadingSteps reading={scan.reading} />
				</Section>
			) : (
				<CodeSections
					diagnosis={diagnosis}
					fuel={vehicle.fuel}
					onSelectCode={(code) => navigation.navigate("CodeDetail", { vehicleId, scanId, code })}
				/>
			)}
			<Footnote>{t("codes.engineOnly")}</Footnote>
		</Screen>
	);
}
