import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Flex";
import { Text } from "./Text";

interface EmptyStateProps {
	/** An illustration, or a large `IconTile`. */
	illustration: ReactNode;
	title: string;
	message: string;
	/** Buttons for the next step. */
	children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
	return (
		<Column gap={28} justify="center" style={styles.container}>
			<Column gap={20} align="center">
				{illustration}
				<Column gap={8} style={styles.text}>
					<Text role="heading" variant="heading" align="center">
						{title}
					</Text>
					<Text color="textSecondary" align="center">
						{message}
					</Text>
				</Column>
			</Column>
			{children && <Column gap={10}>{children}</Column>}
		</Column>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, paddingVertical: 24 },
	text: { maxWidth: 340, paddingHorizontal: 8 },
});
