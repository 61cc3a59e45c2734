import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

/** A name on the left and its monospaced value on the right. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
	return (
		<View accessible style={styles.row}>
			<Text color="textTertiary">{label}</Text>
			<Text variant="mono">{value}</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
		paddingVertical: 12,
	},
});
