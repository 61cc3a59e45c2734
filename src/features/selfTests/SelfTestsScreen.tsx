import FlaskConical from "lucide-react-native/icons/flask-conical";
import FlaskConicalOff from "lucide-react-native/icons/flask-conical-off";
import ScanLine from "lucide-react-native/icons/scan-line";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { describeSelfTestVerdict } from "@/domain/selfTests/assessmentText";
import { buildSelfTestDocument } from "@/domain/selfTests/selfTestDocument";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import type { StackScreenProps } from "@/navigation/routes";
import { useSettings, useVehicle } from "@/stores/hooks";
import { useSelfTestAssessment } from "@/stores/selfTestQueries";
import { SelfTestResults } from "./components/SelfTestResults";

export function SelfTestsScreen({ navigation, route }: StackScreenProps<"SelfTests">): ReactNode {
	const { vehicleId, scanId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const assessment = useSelfTestAssessment(vehicleId, scanId);
	const settings = useSettings();
	const currentDate = useCurrentDate();
	if (!vehicle) return null;

	const startScan = (): void => navigation.navigate("SelfTestScan", { vehicleId });
	const heading = {
		title: t("selfTests.title"),
		overline: joinSummary([
			getVehicleName(vehicle),
			assessment && formatRelativeDateTime(assessment.scan.startedAt, currentDate),
		]),
	};

	if (!assessment) {
		return (
			<Screen {...heading} footer={<Button icon={ScanLine} label={t("selfTests.read")} onPress={startScan} />}>
				<EmptyState
					illustration={<IconTile icon={FlaskConical} tone="primary" size="large" />}
					title={t("selfTests.intro.title")}
					message={t("selfTests.intro.message")}
				/>
			</Screen>
		);
	}

	const { scan, verdict } = assessment;
	if (verdict.kind === "unsupported" || verdict.kind === "unsupportedProtocol") {
		const { title, message } = describeSelfTestVerdict(verdict);
		return (
			<Screen {...heading}>
				<EmptyState illustration={<IconTile icon={FlaskConicalOff} size="large" />} title={title} message={message}>
					<Button
						label={t("selfTests.checkReadiness")}
						onPress={() => navigation.replace("Readiness", { vehicleId })}
					/>
					<Button variant="secondary" label={t("selfTests.readAgain")} onPress={startScan} />
				</EmptyState>
			</Screen>
		);
	}

	return (
		<Screen
			key={scan.id}
			{...heading}
			headerRight={
				<RoundButton
					icon={Share}
					label={t("common.exportText")}
					onPress={() => navigation.navigate("TextExport", buildSelfTestDocument(assessment, vehicle, settings))}
				/>
			}
			footer={<Button icon={ScanLine} label={t("selfTests.readAgain")} onPress={startScan} />}
		>
			<SelfTestResults assessment={assessment} />
		</Screen>
	);
}
