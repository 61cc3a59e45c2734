import type { ReactNode } from "react";
import { FailingModulesBadge } from "@/components/modules/FailingModulesBadge";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import { formatVehicleModel, getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDay } from "@/lib/dateFormat";
import { useDiagnosis } from "@/stores/results/useDiagnosis";
import { OpenCodeBadges } from "./OpenCodeBadges";

export function VehicleCard({ vehicle, onPress }: { vehicle: Vehicle; onPress(): void }): ReactNode {
	const diagnosis = useDiagnosis(vehicle);
	const currentDate = useCurrentDate();
	return (
		<Card isRaised onPress={onPress}>
			<Column gap={0}>
				<Row wrap gap={2} justify="space-between" style={{ columnGap: 12 }}>
					<Text variant="heading">{getVehicleName(vehicle)}</Text>
					{diagnosis && (
						<Text variant="label" color="textTertiary">
							{t("garage.scannedOn", { day: formatRelativeDay(diagnosis.scan.startedAt, currentDate) })}
						</Text>
					)}
				</Row>
				<Text variant="caption" color="textTertiary">
					{formatVehicleModel(vehicle)}
				</Text>
			</Column>
			<VehicleIllustration paintColor={vehicle.paintColor} maxWidth={286} />
			<Row wrap gap={6}>
				{diagnosis ? (
					<OpenCodeBadges diagnosis={diagnosis} />
				) : (
					<Badge tone="neutral" label={t("urgency.notScanned.title")} />
				)}
				<FailingModulesBadge vehicle={vehicle} />
			</Row>
		</Card>
	);
}
