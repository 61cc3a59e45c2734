import type { ReactNode } from "react";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { formatSensorValue, getDisplayUnitSymbol } from "@/domain/liveData/sensorText";
import { t } from "@/i18n";
import { useSettings } from "@/stores/hooks";
import type { SensorDisplay } from "./sensorDisplay";

export function SensorValue({ sensor, value, isStale, isLarge }: SensorDisplay & { isLarge?: boolean }): ReactNode {
	const settings = useSettings();
	return (
		<Row gap={4} align="baseline">
			<Text
				variant={isLarge ? "largeValue" : "value"}
				color={isStale ? "textTertiary" : "textPrimary"}
				numberOfLines={1}
				adjustsFontSizeToFit
			>
				{value === null ? t("liveData.reading.placeholder") : formatSensorValue(value, sensor, settings)}
			</Text>
			<Text variant="caption" color="textTertiary" style={{ flexShrink: 0 }}>
				{getDisplayUnitSymbol(sensor.unit, settings)}
			</Text>
		</Row>
	);
}
