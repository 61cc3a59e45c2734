import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Flex";
import { Text } from "./Text";

const MAX_SHORT_TITLE_LENGTH = 18;

export interface ScreenTitleProps {
	title: string;
	/** A small uppercase line above the title. */
	overline?: string;
	subtitle?: string;
}

export function ScreenTitle({ title, overline, subtitle }: ScreenTitleProps): ReactNode {
	return (
		<Column gap={2} style={styles.container}>
			{overline ? (
				<Text variant="label" color="textTertiary">
					{overline}
				</Text>
			) : null}
			<Text role="heading" variant={title.length > MAX_SHORT_TITLE_LENGTH ? "longTitle" : "title"}>
				{title}
			</Text>
			{subtitle ? (
				<Text color="textSecondary" style={styles.subtitle}>
					{subtitle}
				</Text>
			) : null}
		</Column>
	);
}

const styles = StyleSheet.create({
	container: { paddingHorizontal: 4, paddingTop: 12 },
	subtitle: { paddingTop: 4 },
});
