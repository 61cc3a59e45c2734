import { useNavigation } from "@react-navigation/native";
import Engine from "lucide-react-native/icons/engine";
import Scale from "lucide-react-native/icons/scale";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { AdapterStatusButton } from "@/components/adapter/AdapterStatus";
import { useRecordOverline } from "@/components/history/useRecordOverline";
import { InterruptedScanBanner } from "@/components/scan/InterruptedScanBanner";
import { TextExportButton } from "@/components/sharing/TextExportButton";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote, Section } from "@/components/ui/Section";
import type { Diagnosis } from "@/domain/codes/diagnosis";
import type { Readiness } from "@/domain/readiness/readiness";
import { buildReadinessDocument } from "@/domain/readiness/readinessDocument";
import { describeReadiness } from "@/domain/readiness/readinessText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useSettings } from "@/stores/hooks";
import { DriveWarningBanner } from "./DriveWarningBanner";
import { MonitorList } from "./MonitorList";
import { VerdictCard } from "./VerdictCard";

interface ReadinessResultProps {
	vehicle: Vehicle;
	readiness: Readiness;
	diagnosis: Diagnosis;
	onOpenCodes(): void;
	onRescan(): void;
}

export function ReadinessResult({
	vehicle,
	readiness,
	diagnosis,
	onOpenCodes,
	onRescan,
}: ReadinessResultProps): ReactNode {
	const navigation = useNavigation();
	const settings = useSettings();
	const { scan } = readiness;
	const overline = useRecordOverline(vehicle, scan);
	const text = describeReadiness(readiness, settings);
	const { codes } = diagnosis;

	return (
		<Screen
			// Each scan remounts the scroll view at the top, where its verdict is.
			key={scan.id}
			overline={overline}
			title={t("readiness.title")}
			headerCenter={<AdapterStatusButton />}
			headerRight={
				<TextExportButton buildDocument={() => buildReadinessDocument(readiness, vehicle, settings, codes)} />
			}
			footer={<Button icon={ScanLine} label={t("codes.scanAgain")} onPress={onRescan} />}
		>
			<DriveWarningBanner diagnosis={diagnosis} onOpenCodes={onOpenCodes} />
			<VerdictCard readiness={readiness} text={text} />
			<InterruptedScanBanner scan={scan} />
			{codes.length > 0 && (
				<RowGroup>
					<ItemRow
						leading={<Icon icon={Engine} size={22} />}
						title={t("readiness.seeCodes")}
						subtitle={codes.map(({ code }) => code).join(", ")}
						onPress={onOpenCodes}
					/>
				</RowGroup>
			)}
			<MonitorList
				monitors={text.monitors}
				onOpenGuide={(monitor) => navigation.navigate("DriveGuide", { vehicleId: vehicle.id, monitor })}
			/>
			<Section label={t("readiness.section.rules")}>
				<RowGroup>
					<ItemRow
						leading={<Icon icon={Scale} size={22} />}
						title={text.rules.name}
						subtitle={text.rules.summary}
						onPress={() => navigation.navigate("VehicleEdit", { vehicleId: vehicle.id })}
					/>
				</RowGroup>
				<Footnote>{text.rules.scope}</Footnote>
			</Section>
		</Screen>
	);
}
