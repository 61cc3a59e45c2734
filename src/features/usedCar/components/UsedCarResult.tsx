import { useNavigation } from "@react-navigation/native";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ScanLine from "lucide-react-native/icons/scan-line";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { AdapterStatusButton } from "@/components/adapter/AdapterStatus";
import { CodeRow } from "@/components/codes/CodeRow";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { USED_CAR_APPEARANCE } from "@/components/readiness/usedCarAppearance";
import { InterruptedScanBanner } from "@/components/scan/InterruptedScanBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { RoundButton } from "@/components/ui/RoundButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote, Section } from "@/components/ui/Section";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import type { CodeScan } from "@/domain/codes/codeScan";
import { diagnoseScan } from "@/domain/codes/diagnosis";
import { evaluateUsedCar } from "@/domain/usedCar/usedCarCheck";
import { buildUsedCarDocument } from "@/domain/usedCar/usedCarDocument";
import { describeUsedCar } from "@/domain/usedCar/usedCarText";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import { useAppContext, useSettings } from "@/stores/hooks";
import { FlaggedFindings, NormalFindings, SentenceSection, UnreportedFindings } from "./FindingSections";

export function UsedCarResult({ vehicle, scan }: { vehicle: Vehicle; scan: CodeScan }): ReactNode {
	const navigation = useNavigation();
	const { catalog } = useAppContext();
	const settings = useSettings();
	const currentDate = useCurrentDate();
	const { id: vehicleId } = vehicle;
	const diagnosis = diagnoseScan(scan, catalog, vehicle);
	const check = evaluateUsedCar(scan);
	const { title, message, findings, innocentExplanations, sellerQuestions } = describeUsedCar(check, settings);

	return (
		<Screen
			// Each scan remounts the scroll view at the top, where its verdict is.
			key={scan.id}
			overline={joinSummary([getVehicleName(vehicle), formatRelativeDateTime(scan.startedAt, currentDate)])}
			title={t("usedCar.title")}
			headerCenter={<AdapterStatusButton />}
			headerRight={
				<RoundButton
					icon={Share}
					label={t("common.exportText")}
					onPress={() => navigation.navigate("TextExport", buildUsedCarDocument(diagnosis, vehicle, settings))}
				/>
			}
			footer={
				<Button
					icon={ScanLine}
					label={t("usedCar.checkAgain")}
					onPress={() => navigation.navigate("Scan", { vehicleId, type: "usedCar" })}
				/>
			}
		>
			<Banner isLarge {...USED_CAR_APPEARANCE[check.verdict]} title={title} message={message} />
			{diagnosis.headline.kind === "fixNow" && (
				<Banner
					{...URGENCY_APPEARANCE.fixNow}
					title={t("usedCar.fixNow.title")}
					message={t("usedCar.fixNow.message")}
				/>
			)}
			<InterruptedScanBanner scan={scan} />
			<FlaggedFindings findings={findings.flagged} />
			{diagnosis.codes.length > 0 && (
				<Section label={t("usedCar.section.codes")}>
					<RowGroup>
						{diagnosis.codes.map((ratedCode) => (
							<CodeRow
								key={ratedCode.code}
								ratedCode={ratedCode}
								onPress={() => navigation.navigate("CodeDetail", { vehicleId, scanId: scan.id, code: ratedCode.code })}
							/>
						))}
					</RowGroup>
				</Section>
			)}
			<SentenceSection label={t("usedCar.section.explanations")} icon={Lightbulb} sentences={innocentExplanations} />
			<SentenceSection label={t("usedCar.section.questions")} icon={MessageCircle} sentences={sellerQuestions} />
			<UnreportedFindings findings={findings.notReported} />
			<NormalFindings findings={findings.normal} />
			<Footnote>{t("usedCar.scope")}</Footnote>
		</Screen>
	);
}
