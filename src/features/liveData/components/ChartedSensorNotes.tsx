import type { ReactNode } from "react";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { formatExtent, getDisplayUnitSymbol, getSensorName } from "@/domain/liveData/sensorText";
import type { UnitPreferences } from "@/domain/settings/settings";
import { t } from "@/i18n";
import type { Sensor } from "@/obd/j1979/sensorTable";
import { useSettings } from "@/stores/hooks";

function explainSensor(sensor: Sensor, preferences: UnitPreferences): string {
	const { pid, unit, normalRange } = sensor;
	const explanation = t(`sensors.${pid}.explanation`);
	if (!normalRange) return explanation;
	return t("liveData.normalRange", {
		explanation,
		...formatExtent(normalRange, sensor, preferences),
		unit: getDisplayUnitSymbol(unit, preferences),
		conditions: normalRange.conditions
			.map((condition) => t(`liveData.condition.${condition}`))
			.join(t("liveData.conditionSeparator")),
	});
}

export function ChartedSensorNotes({ sensors }: { sensors: Sensor[] }): ReactNode {
	const settings = useSettings();
	return (
		<Section label={t("liveData.chartedSensors")}>
			<RowGroup>
				{sensors.map((sensor) => (
					<ItemRow key={sensor.pid} title={getSensorName(sensor.pid)} subtitle={explainSensor(sensor, settings)} />
				))}
			</RowGroup>
		</Section>
	);
}
