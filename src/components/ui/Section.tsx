import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Flex";
import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }): ReactNode {
	return (
		<Text role="heading" variant="label" color="textTertiary" style={styles.label}>
			{children}
		</Text>
	);
}

/** Small print that lines up with the section labels. */
export function Footnote({ children }: { children: string }): ReactNode {
	return (
		<Text variant="caption" color="textTertiary" style={styles.footnote}>
			{children}
		</Text>
	);
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactNode {
	return (
		<Column gap={8}>
			<SectionLabel>{label}</SectionLabel>
			{children}
		</Column>
	);
}

const styles = StyleSheet.create({
	label: { paddingHorizontal: 4, paddingTop: 6 },
	footnote: { paddingHorizontal: 4 },
});
