import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { formatExtent, getSensorLabel } from "@/domain/liveData/sensorText";
import { t } from "@/i18n";
import { useSettings } from "@/stores/hooks";
import { SensorValue } from "./SensorValue";
import { Sparkline, type SparklineProps } from "./Sparkline";
import type { SensorDisplay } from "./sensorDisplay";

/** The screen width, at the default text size, that two tiles need. */
const MIN_TWO_COLUMN_WIDTH = 300;

interface SensorTileGridProps<Tile> {
	tiles: Tile[];
	renderContent(tile: Tile): ReactNode;
	onPressTile(pid: string): void;
}

/** The cards are separate from their content, so that a new value does not render the pressable around it. */
export function SensorTileGrid<Tile extends { pid: string }>({
	tiles,
	renderContent,
	onPressTile,
}: SensorTileGridProps<Tile>): ReactNode {
	const { width, fontScale } = useWindowDimensions();
	const isSingleColumn = width / fontScale < MIN_TWO_COLUMN_WIDTH;
	if (tiles.length === 0) return null;
	return (
		<Row wrap gap={10} align="stretch">
			{tiles.map((tile) => (
				<Card
					key={tile.pid}
					style={[styles.tile, { flexBasis: isSingleColumn ? "100%" : "40%" }]}
					onPress={() => onPressTile(tile.pid)}
				>
					{renderContent(tile)}
				</Card>
			))}
		</Row>
	);
}

export function SensorTileContent({ series, range, hasEndDot, ...display }: SensorDisplay & SparklineProps): ReactNode {
	const settings = useSettings();
	const { sensor, extent, status } = display;
	const lineColor = status?.color === "warning" ? "warning" : "textTertiary";
	return (
		<>
			<Text variant="label" color="textTertiary" numberOfLines={1}>
				{getSensorLabel(sensor.pid)}
			</Text>
			<SensorValue {...display} />
			<Sparkline sensor={sensor} series={series} range={range} hasEndDot={hasEndDot} color={lineColor} />
			<Text variant="caption" color={status?.color ?? "textTertiary"}>
				{status?.text ?? (extent && t("liveData.reading.extent", formatExtent(extent, sensor, settings)))}
			</Text>
		</>
	);
}

const styles = StyleSheet.create({
	tile: { flexGrow: 1, gap: 2, paddingVertical: 12, paddingLeft: 14, paddingRight: 10 },
});
