import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { useSharing } from "@/components/sharing/useSharing";
import { Banner } from "@/components/ui/Banner";
import { Button, ButtonGroup } from "@/components/ui/Button";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote } from "@/components/ui/Section";
import { buildMechanicReport } from "@/domain/reports/mechanicReport";
import { buildMechanicReportDocument } from "@/domain/reports/reportDocuments";
import { renderReportHtml } from "@/domain/reports/reportHtml";
import { getExportBaseName } from "@/domain/reports/textDocument";
import { formatVehicleModel } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { listCurrentModuleScans } from "@/storage/queries";
import { useSettings, useStorageQuery, useVehicle } from "@/stores/hooks";
import { useDiagnosis } from "@/stores/results/useDiagnosis";
import { useReadiness } from "@/stores/results/useReadiness";
import { SectionPreview } from "./components/SectionPreview";

/** Shows everything that the PDF will hold before it is shared. */
export function MechanicReportScreen({ navigation, route }: StackScreenProps<"MechanicReport">): ReactNode {
	const { vehicleId, scanId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const diagnosis = useDiagnosis(vehicle, scanId);
	const readiness = useReadiness(vehicle, scanId);
	const moduleScans = useStorageQuery((storage) => listCurrentModuleScans(storage, vehicleId));
	const preferences = useSettings();
	const { sharePdf } = useSharing();
	const [isSharing, setIsSharing] = useState(false);
	if (!vehicle || !diagnosis || !readiness) return null;

	const report = buildMechanicReport({ vehicle, diagnosis, readiness, moduleScans, preferences });
	const { headline } = report;

	async function shareReport(): Promise<void> {
		setIsSharing(true);
		await sharePdf({ baseName: getExportBaseName(report), html: renderReportHtml(report) });
		setIsSharing(false);
	}

	return (
		<Screen
			overline={t("reports.mechanic.overline")}
			title={report.title}
			footer={
				<ButtonGroup>
					<Button
						variant="secondary"
						label={t("common.exportText")}
						onPress={() => navigation.navigate("TextExport", buildMechanicReportDocument(report))}
					/>
					<Button icon={Share} label={t("reports.mechanic.sharePdf")} isLoading={isSharing} onPress={shareReport} />
				</ButtonGroup>
			}
		>
			<RowGroup isRaised>
				<ItemRow title={formatVehicleModel(vehicle)} subtitle={report.subjectLines.join("\n")} />
			</RowGroup>
			<Banner {...URGENCY_APPEARANCE[headline.kind]} title={headline.title} message={headline.message} />
			{report.sections.map((section) => (
				<SectionPreview key={section.heading} section={section} />
			))}
			<Footnote>{t("reports.mechanic.disclaimer")}</Footnote>
		</Screen>
	);
}
