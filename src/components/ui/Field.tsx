import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Flex";
import { Footnote } from "./Section";
import { Text } from "./Text";

export interface FieldProps {
	label: string;
	hint?: string;
	/** Replaces the hint. */
	error?: string;
}

/** A form control with its label above and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
	return (
		<Column gap={6}>
			<Text variant="label" color="textTertiary" style={styles.label}>
				{label}
			</Text>
			{children}
			{error ? (
				<Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.error}>
					{error}
				</Text>
			) : (
				hint !== undefined && <Footnote>{hint}</Footnote>
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	label: { paddingHorizontal: 4, paddingTop: 4 },
	error: { paddingHorizontal: 4 },
});
