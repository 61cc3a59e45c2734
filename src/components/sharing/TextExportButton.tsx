import { useNavigation } from "@react-navigation/native";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { RoundButton } from "@/components/ui/RoundButton";
import type { TextDocument } from "@/domain/reports/textDocument";
import { t } from "@/i18n";

export function TextExportButton({ buildDocument }: { buildDocument(): TextDocument }): ReactNode {
	const navigation = useNavigation();
	return (
		<RoundButton
			icon={Share}
			label={t("common.exportText")}
			onPress={() => navigation.navigate("TextExport", buildDocument())}
		/>
	);
}
