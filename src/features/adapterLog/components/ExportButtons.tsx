import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSharing } from "@/components/sharing/useSharing";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import type { LogLine } from "@/domain/adapterLog/logBatch";
import { formatClipboardText, getLogBaseName, streamLogText } from "@/domain/adapterLog/logText";
import { t } from "@/i18n";

/** Unlike a `ButtonGroup`, these stack only when their labels do not fit, which leaves the log more height. */
export function ExportButtons({ lines }: { lines: LogLine[] }): ReactNode {
	const { copyText, shareTextFile } = useSharing();

	function copyLog(): void {
		void copyText(formatClipboardText(lines));
	}

	function exportLog(): void {
		void shareTextFile({ baseName: getLogBaseName(new Date()), extension: "txt", chunks: streamLogText(lines) });
	}

	return (
		<Row wrap gap={10}>
			<View style={styles.button}>
				<Button variant="secondary" icon={Copy} label={t("common.copy")} onPress={copyLog} />
			</View>
			<View style={styles.button}>
				<Button icon={Share} label={t("adapterLog.export")} onPress={exportLog} />
			</View>
		</Row>
	);
}

const styles = StyleSheet.create({
	button: { flexGrow: 1, minWidth: "48%" },
});
