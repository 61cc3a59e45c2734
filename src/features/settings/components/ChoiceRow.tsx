import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useIsNarrowLayout } from "@/theme/useIsNarrowLayout";

const SEGMENT_WIDTH = 62;

type ChoiceRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & { icon: LucideIcon };

/** A setting with its options beside it, or below it where they would not fit. */
export function ChoiceRow<Value extends string>({ icon, ...control }: ChoiceRowProps<Value>): ReactNode {
	const isNarrow = useIsNarrowLayout();
	const Container = isNarrow ? Column : Row;
	return (
		<Container justify="space-between" style={isNarrow ? styles.stacked : styles.inline}>
			<Row>
				<Icon icon={icon} />
				<Text variant="row">{control.label}</Text>
			</Row>
			<View style={{ minWidth: SEGMENT_WIDTH * control.options.length }}>
				<SegmentedControl {...control} />
			</View>
		</Container>
	);
}

const styles = StyleSheet.create({
	inline: { paddingVertical: 8 },
	stacked: { paddingVertical: 14 },
});
