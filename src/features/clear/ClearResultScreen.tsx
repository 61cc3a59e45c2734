import History from "lucide-react-native/icons/history";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { CodeChangeList } from "@/components/fixCheck/CodeChangeList";
import { FixCheckCard } from "@/components/fixCheck/FixCheckCard";
import { CLEAR_OUTCOME_APPEARANCE } from "@/components/fixCheck/fixCheckAppearance";
import { useRecordOverline } from "@/components/history/useRecordOverline";
import { TextExportButton } from "@/components/sharing/TextExportButton";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote, Section } from "@/components/ui/Section";
import { ValueRow } from "@/components/ui/ValueRow";
import { buildClearDocument } from "@/domain/clear/clearDocument";
import { getClearOutcome, listClearChanges, selectFollowUp } from "@/domain/clear/clearOutcome";
import { describeClear, describeEcuResponse, describeVerification } from "@/domain/clear/clearText";
import { evaluateFixCheck } from "@/domain/fixCheck/fixCheckStatus";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useAppContext, useSettings, useStorageQuery, useVehicle } from "@/stores/hooks";

export function ClearResultScreen({ navigation, route }: StackScreenProps<"ClearResult">): ReactNode {
	const { vehicleId, clearId } = route.params;
	const { catalog } = useAppContext();
	const vehicle = useVehicle(vehicleId);
	const settings = useSettings();
	const record = useStorageQuery((storage) => storage.clearRecords.findById(vehicleId, clearId));
	const { fixCheck, scanBefore, latestScan } = useStorageQuery((storage) => ({
		fixCheck: storage.fixChecks.list(vehicleId).find((candidate) => candidate.clearId === clearId),
		scanBefore: record && storage.codeScans.findById(vehicleId, record.scanBefore.id),
		latestScan: storage.codeScans.findLatest(vehicleId),
	}));
	const overline = useRecordOverline(vehicle, record);
	if (!vehicle || !record) return null;

	const { title, summary, message } = describeClear(record);
	const verification = describeVerification(record);
	const footerByFollowUp = {
		scan: (
			<Button
				icon={ScanLine}
				label={t("clear.result.scanToFindOut")}
				onPress={() => navigation.navigate("Scan", { vehicleId, type: "codes" })}
			/>
		),
		retry: <Button label={t("common.tryAgain")} onPress={() => navigation.replace("ClearCodes", { vehicleId })} />,
		none: <Button label={t("common.done")} onPress={() => navigation.goBack()} />,
	};

	return (
		<Screen
			overline={overline}
			title={title}
			headerRight={<TextExportButton buildDocument={() => buildClearDocument(record, vehicle, catalog, settings)} />}
			footer={footerByFollowUp[selectFollowUp(record, latestScan)]}
		>
			<Banner {...CLEAR_OUTCOME_APPEARANCE[getClearOutcome(record)]} title={summary} message={message} />
			<Section label={t("clear.result.codes")}>
				<CodeChangeList changes={listClearChanges(record)} vehicle={vehicle} />
				{verification !== null && <Footnote>{verification}</Footnote>}
			</Section>
			{fixCheck && (
				<FixCheckCard
					status={evaluateFixCheck(fixCheck)}
					onPress={() => navigation.navigate("FixCheck", { vehicleId, fixCheckId: fixCheck.id })}
				/>
			)}
			{record.ecuResponses.length > 0 && (
				<Section label={t("clear.result.controlUnits")}>
					<RowGroup>
						{record.ecuResponses.map((response) => (
							<ValueRow key={response.address} {...describeEcuResponse(response)} />
						))}
					</RowGroup>
				</Section>
			)}
			{scanBefore && (
				<RowGroup>
					<ItemRow
						leading={<Icon icon={History} />}
						title={t("clear.result.scanBefore")}
						subtitle={t("clear.result.scanBeforeHint")}
						onPress={() => navigation.push("CodeResults", { vehicleId, scanId: scanBefore.id })}
					/>
				</RowGroup>
			)}
		</Screen>
	);
}
