import CarFront from "lucide-react-native/icons/car-front";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { ItemRow, RowNote, RowNumber } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote, Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { CodeInfo } from "@/domain/catalog/codeInfo";
import { formatVehicleModel, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";

interface RepairAdviceProps {
	codeInfo: CodeInfo;
	vehicle: Vehicle | null;
}

function describeAdviceScope({ override, definingMake }: CodeInfo, vehicle: Vehicle | null): string {
	if (override && vehicle) return t("codes.detail.specificAdvice", { model: formatVehicleModel(vehicle) });
	return definingMake ? t("codes.detail.manufacturerAdvice", { make: definingMake }) : t("codes.detail.generalAdvice");
}

export function RepairAdvice({ codeInfo, vehicle }: RepairAdviceProps): ReactNode {
	const { firstCheck, causes, override } = codeInfo;
	return (
		<>
			<Card isRaised>
				<Row wrap gap={4} justify="space-between">
					<Text role="heading" variant="label" color="textTertiary">
						{t("codes.detail.firstCheck")}
					</Text>
					<Badge
						tone="primary"
						label={joinSummary([
							t(`codes.cost.${firstCheck.cost}`),
							t("codes.detail.minutes", { count: firstCheck.minutes }),
						])}
					/>
				</Row>
				<Text variant="row">{firstCheck.text}</Text>
			</Card>
			<Section label={override ? t("codes.detail.causesOnVehicle") : t("codes.detail.causes")}>
				{override && (
					<Banner tone="primary" icon={CarFront} title={t("codes.detail.knownPattern")} message={override.note} />
				)}
				<RowGroup>
					{causes.map(({ text, cost }, index) => (
						<ItemRow
							key={text}
							leading={<RowNumber index={index} />}
							title={text}
							trailing={<RowNote>{t(`codes.cost.${cost}`)}</RowNote>}
						/>
					))}
				</RowGroup>
				<Footnote>{describeAdviceScope(codeInfo, vehicle)}</Footnote>
			</Section>
		</>
	);
}
