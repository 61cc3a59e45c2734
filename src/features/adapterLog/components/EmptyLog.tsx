import { useNavigation } from "@react-navigation/native";
import CirclePause from "lucide-react-native/icons/circle-pause";
import Terminal from "lucide-react-native/icons/terminal";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { t } from "@/i18n";

interface EmptyLogProps {
	isLogEnabled: boolean;
	onEnableLog(): void;
}

export function EmptyLog({ isLogEnabled, onEnableLog }: EmptyLogProps): ReactNode {
	const navigation = useNavigation();

	if (!isLogEnabled) {
		return (
			<EmptyState
				illustration={<IconTile icon={CirclePause} size="large" />}
				title={t("adapterLog.disabled.title")}
				message={t("adapterLog.disabled.message")}
			>
				<Button label={t("adapterLog.disabled.action")} onPress={onEnableLog} />
			</EmptyState>
		);
	}
	return (
		<EmptyState
			illustration={<IconTile icon={Terminal} tone="primary" size="large" />}
			title={t("adapterLog.empty.title")}
			message={t("adapterLog.empty.message")}
		>
			<Button
				variant="secondary"
				label={t("adapterLog.empty.action")}
				onPress={() => navigation.navigate("Tabs", { screen: "Adapter" }, { pop: true })}
			/>
		</EmptyState>
	);
}
