import { useNavigation } from "@react-navigation/native";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { AdapterStatusButton } from "@/components/adapter/AdapterStatus";
import { CodeRow } from "@/components/codes/CodeRow";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { useRecordOverline } from "@/components/history/useRecordOverline";
import { InterruptedScanBanner } from "@/components/scan/InterruptedScanBanner";
import { TextExportButton } from "@/components/sharing/TextExportButton";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote, Section } from "@/components/ui/Section";
import { USED_CAR_APPEARANCE } from "@/components/usedCar/usedCarAppearance";
import type { CodeScan } from "@/domain/codes/codeScan";
import { diagnoseScan } from "@/domain/codes/diagnosis";
import { evaluateUsedCar } from "@/domain/usedCar/usedCarCheck";
import { buildUsedCarDocument } from "@/domain/usedCar/usedCarDocument";
import { describeUsedCar } from "@/domain/usedCar/usedCarText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useAppContext, useSettings } from "@/stores/hooks";
import { FlaggedFindings, NormalFindings, UnreportedFindings } from "./FindingSections";
import { SentenceSection } from "./SentenceSection";

export function UsedCarResult({ vehicle, scan }: { vehicle: Vehicle; scan: CodeScan }): ReactNode {
	const navigation = useNavigation();
	const { catalog } = useAppContext();
	const settings = useSettings();
	const overline = useRecordOverline(vehicle, scan);
	const { id: vehicleId } = vehicle;
	const diagnosis = diagnoseScan(scan, catalog, vehicle);
	const check = evaluateUsedCar(scan);
	const { title, message, findings, innocentExplanations, sellerQuestions } = describeUsedCar(check, settings);

	return (
		<Screen
			// Each scan remounts the scroll view at the top, where its verdict is.
			key={scan.id}
			overline={overline}
			title={t("usedCar.title")}
			headerCenter={<AdapterStatusButton />}
			headerRight={<TextExportButton buildDocument={() => buildUsedCarDocument(diagnosis, vehicle, settings)} />}
			footer={
				<Button
					icon={ScanLine}
					label={t("codes.scanAgain")}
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
