import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { CodeActions } from "@/components/fixCheck/CodeActions";
import { FixCheckCard } from "@/components/fixCheck/FixCheckCard";
import { TextExportButton } from "@/components/sharing/TextExportButton";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { buildFixCheckDocument } from "@/domain/fixCheck/fixCheckDocument";
import { evaluateFixCheck, findTestedFixCheck } from "@/domain/fixCheck/fixCheckStatus";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import type { StackScreenProps } from "@/navigation/routes";
import { useCurrentFixChecks } from "@/stores/fixCheck/fixCheckHooks";
import { useAppContext, useSettings, useStorageQuery, useVehicle } from "@/stores/hooks";
import { ObservationList } from "./components/ObservationList";
import { OpenFaultBanner } from "./components/OpenFaultBanner";
import { ScanComparisonScreen } from "./components/ScanComparisonScreen";
import { WatchedCodeList } from "./components/WatchedCodeList";

export function FixCheckScreen({ navigation, route }: StackScreenProps<"FixCheck">): ReactNode {
	const { vehicleId, fixCheckId } = route.params;
	const { catalog } = useAppContext();
	const vehicle = useVehicle(vehicleId);
	const settings = useSettings();
	const currentDate = useCurrentDate();
	const currentStatuses = useCurrentFixChecks(vehicleId, currentDate);
	const requestedFixCheck = useStorageQuery((storage) =>
		fixCheckId ? storage.fixChecks.findById(vehicleId, fixCheckId) : null,
	);
	const latestScan = useStorageQuery((storage) => storage.codeScans.findLatest(vehicleId));
	if (!vehicle) return null;

	const status = requestedFixCheck
		? evaluateFixCheck(requestedFixCheck)
		: findTestedFixCheck(currentStatuses, latestScan);
	if (!status) return <ScanComparisonScreen vehicle={vehicle} />;

	const { fixCheck } = status;
	const otherStatuses = currentStatuses.filter((other) => other.fixCheck.id !== fixCheck.id);
	const isCurrent = otherStatuses.length < currentStatuses.length;
	const clearedAt = t("fixCheck.clearedAt", { time: formatRelativeDateTime(fixCheck.startedAt, currentDate) });
	return (
		<Screen
			key={fixCheck.id}
			overline={joinSummary([getVehicleName(vehicle), clearedAt])}
			title={t("fixCheck.title")}
			headerRight={
				<TextExportButton buildDocument={() => buildFixCheckDocument(fixCheck, vehicle, catalog, settings)} />
			}
			footer={
				status.decidingCode.state === "watching" ? (
					<Button
						icon={ScanLine}
						label={t("fixCheck.verify")}
						onPress={() => navigation.navigate("Scan", { vehicleId, type: "fixCheck" })}
					/>
				) : (
					<CodeActions vehicleId={vehicleId} currentScan={isCurrent ? latestScan : null} />
				)
			}
		>
			<FixCheckCard status={status} />
			<OpenFaultBanner vehicle={vehicle} />
			<WatchedCodeList codes={status.codes} vehicle={vehicle} />
			<ObservationList fixCheck={fixCheck} />
			{otherStatuses.length > 0 && (
				<Section label={t("fixCheck.section.otherChecks")}>
					{otherStatuses.map((other) => (
						<FixCheckCard
							key={other.fixCheck.id}
							status={other}
							onPress={() => navigation.setParams({ fixCheckId: other.fixCheck.id })}
						/>
					))}
				</Section>
			)}
		</Screen>
	);
}
