import type { ReactNode } from "react";
import { CodeActions } from "@/components/fixCheck/CodeActions";
import { CodeChangeList } from "@/components/fixCheck/CodeChangeList";
import { COMPARISON_APPEARANCE } from "@/components/fixCheck/fixCheckAppearance";
import { useRecordOverline } from "@/components/history/useRecordOverline";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { compareWithPreviousScan } from "@/domain/fixCheck/scanComparison";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { useScansToCompare } from "@/stores/fixCheck/fixCheckHooks";
import { OpenFaultBanner } from "./OpenFaultBanner";

/** The result of Verify fix when the scan tested no Fix Check. */
export function ScanComparisonScreen({ vehicle }: { vehicle: Vehicle }): ReactNode {
	const currentDate = useCurrentDate();
	const scans = useScansToCompare(vehicle.id);
	const [latestScan = null] = scans;
	const overline = useRecordOverline(vehicle, latestScan);
	const comparison = compareWithPreviousScan(scans);
	const verdict = comparison?.verdict ?? "notScanned";
	return (
		<Screen
			overline={overline}
			title={t("fixCheck.comparisonTitle")}
			footer={<CodeActions vehicleId={vehicle.id} currentScan={latestScan} />}
		>
			<Card isRaised>
				<Row>
					<IconTile {...COMPARISON_APPEARANCE[verdict]} />
					<Text variant="heading">{t(`fixCheck.comparison.${verdict}.title`)}</Text>
				</Row>
				<Text color="textSecondary">{t(`fixCheck.comparison.${verdict}.message`)}</Text>
			</Card>
			<OpenFaultBanner vehicle={vehicle} />
			{comparison && comparison.changes.length > 0 && (
				<Section
					label={t("fixCheck.section.changes", {
						time: formatRelativeDateTime(comparison.previousScanAt, currentDate),
					})}
				>
					<CodeChangeList changes={comparison.changes} vehicle={vehicle} />
				</Section>
			)}
		</Screen>
	);
}
