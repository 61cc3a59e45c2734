import FlaskConical from "lucide-react-native/icons/flask-conical";
import FlaskConicalOff from "lucide-react-native/icons/flask-conical-off";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { useRecordOverline } from "@/components/history/useRecordOverline";
import { TextExportButton } from "@/components/sharing/TextExportButton";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { describeSelfTestVerdict } from "@/domain/selfTests/evaluationText";
import { buildSelfTestDocument } from "@/domain/selfTests/selfTestDocument";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useSettings, useVehicle } from "@/stores/hooks";
import { useSelfTestEvaluation } from "@/stores/results/selfTestQueries";
import { SelfTestResults } from "./components/SelfTestResults";

export function SelfTestsScreen({ navigation, route }: StackScreenProps<"SelfTests">): ReactNode {
	const { vehicleId, scanId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const evaluation = useSelfTestEvaluation(vehicleId, scanId);
	const settings = useSettings();
	const overline = useRecordOverline(vehicle, evaluation?.scan ?? null);
	if (!vehicle) return null;

	const startScan = (): void => navigation.navigate("SelfTestScan", { vehicleId });
	const heading = { overline, title: t("selfTests.title") };

	if (!evaluation) {
		return (
			<Screen {...heading} footer={<Button icon={ScanLine} label={t("dashboard.scanNow")} onPress={startScan} />}>
				<EmptyState
					illustration={<IconTile icon={FlaskConical} tone="primary" size="large" />}
					title={t("selfTests.intro.title")}
					message={t("selfTests.intro.message")}
				/>
			</Screen>
		);
	}

	const { scan, verdict } = evaluation;
	if (verdict.kind === "unsupported" || verdict.kind === "unsupportedProtocol") {
		const { title, message } = describeSelfTestVerdict(verdict);
		return (
			<Screen {...heading}>
				<EmptyState illustration={<IconTile icon={FlaskConicalOff} size="large" />} title={title} message={message}>
					<Button label={t("selfTests.seeReadiness")} onPress={() => navigation.replace("Readiness", { vehicleId })} />
					<Button variant="secondary" label={t("codes.scanAgain")} onPress={startScan} />
				</EmptyState>
			</Screen>
		);
	}

	return (
		<Screen
			key={scan.id}
			{...heading}
			headerRight={<TextExportButton buildDocument={() => buildSelfTestDocument(evaluation, vehicle, settings)} />}
			footer={<Button icon={ScanLine} label={t("codes.scanAgain")} onPress={startScan} />}
		>
			<SelfTestResults evaluation={evaluation} />
		</Screen>
	);
}
