import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

interface SentenceSectionProps {
	label: string;
	icon: LucideIcon;
	sentences: string[];
}

export function SentenceSection({ label, icon, sentences }: SentenceSectionProps): ReactNode {
	if (sentences.length === 0) return null;
	return (
		<Section label={label}>
			<RowGroup>
				{sentences.map((sentence) => (
					<Row key={sentence} style={styles.row}>
						<Icon icon={icon} color="primary" />
						<Text>{sentence}</Text>
					</Row>
				))}
			</RowGroup>
		</Section>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 12 },
});
