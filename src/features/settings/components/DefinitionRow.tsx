import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";

interface DefinitionRowProps {
	/** The term that `definition` explains. */
	children: ReactNode;
	definition: string;
}

export function DefinitionRow({ children, definition }: DefinitionRowProps): ReactNode {
	return (
		<Column accessible gap={6} style={styles.row}>
			<Row gap={10}>{children}</Row>
			<Text color="textSecondary">{definition}</Text>
		</Column>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 14 },
});
