import type { ReactNode } from "react";
import { Text } from "@/components/ui/Text";
import { formatExtent, getShortSensorName } from "@/domain/liveData/sensorText";
import { t } from "@/i18n";
import { useSettings } from "@/stores/hooks";
import { SensorValue } from "./SensorValue";
import { Sparkline, type SparklineProps } from "./Sparkline";
import type { SensorDisplay } from "./sensorDisplay";

export function SensorTileContent({ series, range, hasEndDot, ...display }: SensorDisplay & SparklineProps): ReactNode {
	const settings = useSettings();
	const { sensor, extent, status } = display;
	const lineColor = status?.color === "warning" ? "warning" : "textTertiary";
	return (
		<>
			<Text variant="label" color="textTertiary">
				{getShortSensorName(sensor.pid)}
			</Text>
			<SensorValue {...display} />
			<Sparkline sensor={sensor} series={series} range={range} hasEndDot={hasEndDot} color={lineColor} />
			<Text variant="caption" color={status?.color ?? "textTertiary"}>
				{status?.text ?? (extent && t("liveData.reading.extent", formatExtent(extent, sensor, settings)))}
			</Text>
		</>
	);
}
