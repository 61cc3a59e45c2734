import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import Share from "lucide-react-native/icons/share";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useSharing } from "@/components/sharing/useSharing";
import { Banner } from "@/components/ui/Banner";
import { Button, ButtonGroup } from "@/components/ui/Button";
import { RawText } from "@/components/ui/RawText";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { buildFailureReport } from "@/domain/modules/moduleDocuments";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { useModuleScan } from "@/stores/results/moduleHooks";

/** Shows the whole report before it is shared. The report is never saved, so leaving the screen discards it. */
export function FailureReportScreen({ navigation, route }: StackScreenProps<"FailureReport">): ReactNode {
	const { vehicleId, scanId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const scan = useModuleScan(vehicleId, scanId);
	const { copyText, shareTextFile } = useSharing();
	if (!vehicle || !scan) return null;

	const { baseName, text } = buildFailureReport(scan, vehicle);
	return (
		<Screen
			overline={t("modules.report.overline")}
			title={t("modules.report.title")}
			headerLeft={<RoundButton icon={X} label={t("common.cancel")} onPress={() => navigation.goBack()} />}
			footer={
				<ButtonGroup>
					<Button variant="secondary" icon={Copy} label={t("common.copy")} onPress={() => copyText(text)} />
					<Button
						icon={Share}
						label={t("modules.report.send")}
						onPress={() => shareTextFile({ baseName, extension: "txt", chunks: [text] })}
					/>
				</ButtonGroup>
			}
		>
			<Banner
				tone="primary"
				icon={Lock}
				title={t("modules.report.privacyTitle")}
				message={t("modules.report.privacyMessage")}
			/>
			<RawText>{text}</RawText>
		</Screen>
	);
}
