import type { ReactNode } from "react";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { formatExtent, getShortSensorName } from "@/domain/liveData/sensorText";
import { t } from "@/i18n";
import { useSettings } from "@/stores/hooks";
import { useIsNarrowLayout } from "@/theme/useIsNarrowLayout";
import { SensorValue } from "./SensorValue";
import type { SensorDisplay } from "./sensorDisplay";
import { getSeriesColor } from "./seriesColor";

/** Keeps the height of an empty line, so that the chart does not move when a status appears. */
const BLANK_LINE = "\u00A0";

interface ChartReadoutsProps {
	displays: SensorDisplay[];
	/** Gives the status a line of its own. Without one, a status replaces the minimum and maximum. */
	hasStatusLine?: boolean;
}

/** The names and values of the charted sensors, each above its own axis. */
export function ChartReadouts({ displays, hasStatusLine = false }: ChartReadoutsProps): ReactNode {
	const settings = useSettings();
	const isNarrow = useIsNarrowLayout();
	const extentKey = isNarrow ? "liveData.reading.extent" : "liveData.reading.labeledExtent";

	return (
		<Row gap={8} align="flex-start">
			{displays.map((display, index) => {
				const { sensor, extent, status } = display;
				return (
					<Column key={sensor.pid} accessible flex={1} gap={0} align={index === 0 ? "flex-start" : "flex-end"}>
						<Text variant="label" color={getSeriesColor(index)} align={index === 0 ? undefined : "right"}>
							{getShortSensorName(sensor.pid)}
						</Text>
						<SensorValue {...display} isLarge={!isNarrow} />
						{(hasStatusLine || !status) && (
							<Text variant="caption" color="textTertiary">
								{extent ? t(extentKey, formatExtent(extent, sensor, settings)) : BLANK_LINE}
							</Text>
						)}
						{(hasStatusLine || status) && (
							<Text variant="caption" color={status?.color}>
								{status?.text ?? BLANK_LINE}
							</Text>
						)}
					</Column>
				);
			})}
		</Row>
	);
}
