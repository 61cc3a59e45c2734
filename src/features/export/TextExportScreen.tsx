import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useSharing } from "@/components/sharing/useSharing";
import { Button, ButtonGroup } from "@/components/ui/Button";
import { RawText } from "@/components/ui/RawText";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";

/** Shows a text export before it is shared, and keeps it on screen if sharing fails. */
export function TextExportScreen({ route }: StackScreenProps<"TextExport">): ReactNode {
	const { title, baseName, text } = route.params;
	const { copyText, shareTextFile } = useSharing();
	return (
		<Screen
			overline={t("reports.textExport")}
			title={title}
			footer={
				<ButtonGroup>
					<Button variant="secondary" icon={Copy} label={t("common.copy")} onPress={() => copyText(text)} />
					<Button
						icon={Share}
						label={t("common.share")}
						onPress={() => shareTextFile({ baseName, extension: "txt", chunks: [text] })}
					/>
				</ButtonGroup>
			}
		>
			<RawText>{text}</RawText>
		</Screen>
	);
}
