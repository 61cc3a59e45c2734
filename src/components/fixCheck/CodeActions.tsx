import { useNavigation } from "@react-navigation/native";
import Eraser from "lucide-react-native/icons/eraser";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { Button, ButtonGroup } from "@/components/ui/Button";
import { hasClearableCodes } from "@/domain/clear/clearConditions";
import type { CodeScan } from "@/domain/codes/codeScan";
import { t } from "@/i18n";

interface CodeActionsProps {
	vehicleId: string;
	/** Null when the screen does not show the vehicle's latest scan. */
	currentScan: CodeScan | null;
}

/** Clear codes and Verify fix where there are codes to clear, and Scan again otherwise. */
export function CodeActions({ vehicleId, currentScan }: CodeActionsProps): ReactNode {
	const navigation = useNavigation();
	if (!currentScan || !hasClearableCodes(currentScan)) {
		return (
			<Button
				icon={ScanLine}
				label={t("codes.scanAgain")}
				onPress={() => navigation.navigate("Scan", { vehicleId, type: "codes" })}
			/>
		);
	}
	return (
		<ButtonGroup>
			<Button
				variant="secondary"
				icon={Eraser}
				label={t("clear.action")}
				onPress={() => navigation.navigate("ClearCodes", { vehicleId })}
			/>
			<Button
				label={t("fixCheck.verify")}
				onPress={() => navigation.navigate("Scan", { vehicleId, type: "fixCheck" })}
			/>
		</ButtonGroup>
	);
}
