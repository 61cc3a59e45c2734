import RotateCw from "lucide-react-native/icons/rotate-cw";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { AdapterStatusButton } from "@/components/adapter/AdapterStatus";
import { Button, ButtonGroup } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { buildModuleScanDocument } from "@/domain/modules/moduleDocuments";
import { isModuleScanFinished, type ModuleScanMode } from "@/domain/modules/moduleScan";
import { describeFailingModules, describeModuleCodes, describeReadCount } from "@/domain/modules/moduleText";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { useFailingModules, useModuleScan } from "@/stores/results/moduleHooks";
import { ModuleIntro } from "./components/ModuleIntro";
import { ModuleList } from "./components/ModuleList";
import { ModuleMap } from "./components/ModuleMap";
import { ScanNotice } from "./components/ScanNotice";

export function ModuleResultsScreen({ navigation, route }: StackScreenProps<"ModuleResults">): ReactNode {
	const { vehicleId, scanId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const scan = useModuleScan(vehicleId, scanId);
	const failingModules = useFailingModules(vehicleId);
	const currentDate = useCurrentDate();
	const startScan = (mode: ModuleScanMode): void => navigation.navigate("ModuleScan", { vehicleId, mode });

	if (!vehicle) return null;
	if (!scan) return <ModuleIntro vehicle={vehicle} onStart={() => startScan("automatic")} />;

	const { reading } = scan;
	const searchState = reading.search.state;
	const isCan = reading.stopReason !== "notCan";
	const canResume = isCan && !scanId && !isModuleScanFinished(scan);
	const earlierFailures = scanId ? [] : failingModules.filter((failure) => failure.scan.id !== scan.id);

	const sharingButtons = (
		<ButtonGroup>
			<Button
				variant="secondary"
				label={t("common.exportText")}
				onPress={() => navigation.navigate("TextExport", buildModuleScanDocument(scan, vehicle))}
			/>
			<Button
				variant="secondary"
				label={t("modules.report.open")}
				onPress={() => navigation.navigate("FailureReport", { vehicleId, scanId: scan.id })}
			/>
		</ButtonGroup>
	);
	const resumeButton = (
		<Button
			label={searchState === "partial" ? t("modules.search.resume") : t("modules.scanAgain")}
			onPress={() => startScan("automatic")}
		/>
	);

	return (
		<Screen
			overline={joinSummary([
				getVehicleName(vehicle),
				describeReadCount(reading),
				t("modules.readOnly"),
				formatRelativeDateTime(scan.startedAt, currentDate),
			])}
			title={t("modules.title")}
			headerCenter={<AdapterStatusButton />}
			headerRight={
				!canResume && (
					<RoundButton icon={RotateCw} label={t("modules.scanAgain")} onPress={() => startScan("automatic")} />
				)
			}
			footer={canResume ? resumeButton : sharingButtons}
		>
			<ScanNotice scan={scan} onSearch={() => startScan("search")} />
			<Card isRaised>
				<ModuleMap reading={reading} />
				<Text variant="subheading" align="center">
					{earlierFailures.length > 0 ? describeFailingModules(failingModules) : describeModuleCodes(reading)}
				</Text>
			</Card>
			<ModuleList reading={reading} earlierFailures={earlierFailures} />
			{isCan && (
				<RowGroup>
					<ItemRow
						leading={<IconTile icon={Search} />}
						title={searchState === "notRun" ? t("modules.search.start") : t("modules.search.again")}
						subtitle={t("modules.search.duration", { state: t(`modules.search.${searchState}`) })}
						onPress={() => startScan("search")}
					/>
				</RowGroup>
			)}
			{canResume && sharingButtons}
			<Footnote>{t("modules.readOnlyNote")}</Footnote>
		</Screen>
	);
}
