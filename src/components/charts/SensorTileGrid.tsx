import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";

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

const styles = StyleSheet.create({
	tile: { flexGrow: 1, gap: 2, paddingVertical: 12, paddingLeft: 14, paddingRight: 10 },
});
