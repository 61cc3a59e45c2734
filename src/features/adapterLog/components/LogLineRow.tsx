import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { LogLine } from "@/domain/adapterLog/logBatch";
import { t } from "@/i18n";

export const DIRECTION_APPEARANCE = {
	tx: { icon: ArrowRight, color: "primary" },
	rx: { icon: ArrowLeft, color: "textSecondary" },
} as const;

interface LogLineRowProps {
	line: LogLine;
	previousLine: LogLine | undefined;
}

/** One line of traffic, under a date heading if it is the first of its day. */
export function LogLineRow({ line: { timestampMs, direction, text }, previousLine }: LogLineRowProps): ReactNode {
	const appearance = DIRECTION_APPEARANCE[direction];
	const isFirstOfDay = !previousLine || !isSameDay(previousLine.timestampMs, timestampMs);
	return (
		<View style={styles.container}>
			{isFirstOfDay && (
				<Text role="heading" variant="label" color="textSecondary" style={styles.date}>
					{format(timestampMs, "EEEE d MMM yyyy")}
				</Text>
			)}
			<View
				accessible
				aria-label={`${t(`adapterLog.direction.${direction}`)} ${text}, ${format(timestampMs, "H:mm:ss")}`}
				style={[styles.line, direction === "tx" && styles.command]}
			>
				<Row gap={5}>
					<Text variant="monoCaption" color="textTertiary">
						{format(timestampMs, "HH:mm:ss.SSS")}
					</Text>
					<Icon {...appearance} size={13} />
				</Row>
				<Text variant="monoCaption" color={appearance.color} style={styles.text}>
					{text}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { paddingHorizontal: 12 },
	date: { paddingTop: 14 },
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", columnGap: 5, paddingVertical: 1 },
	// The gap groups each command with its response.
	command: { paddingTop: 8 },
	// Yoga ignores `flexBasis` when a row's only flexible child can both grow and shrink.
	text: { flexGrow: 1, flexShrink: 0, flexBasis: "50%" },
});
