import { useIsFocused, useNavigation } from "@react-navigation/native";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import ListChecks from "lucide-react-native/icons/list-checks";
import Terminal from "lucide-react-native/icons/terminal";
import type { ReactNode } from "react";
import { AdapterPicker } from "@/components/adapter/AdapterPicker";
import { useBatteryVoltagePolling } from "@/components/adapter/useBatteryVoltagePolling";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/i18n";
import { useAppContext, useCurrentAdapter } from "@/stores/hooks";
import { AdapterCard } from "./components/AdapterCard";
import { ConnectionProblem } from "./components/ConnectionProblem";

export function AdapterScreen(): ReactNode {
	const navigation = useNavigation();
	const { connectionStore } = useAppContext();
	const adapter = useCurrentAdapter();
	const isFocused = useIsFocused();
	useBatteryVoltagePolling();

	const openSetupGuide = (): void => navigation.navigate("SetupGuide");

	return (
		<Screen
			// Choosing an adapter far down the list returns the screen to the top, where its card is.
			key={adapter?.id}
			title={t("adapter.title")}
			headerRight={<RoundButton icon={CircleQuestionMark} label={t("adapter.help")} onPress={openSetupGuide} />}
		>
			{adapter && <AdapterCard adapter={adapter} />}
			<ConnectionProblem />
			<AdapterPicker isSearchPaused={!isFocused} onSelect={connectionStore.testConnection} />
			<RowGroup>
				<ItemRow leading={<Icon icon={ListChecks} />} title={t("adapter.setupGuideLink")} onPress={openSetupGuide} />
				<ItemRow
					leading={<Icon icon={Terminal} />}
					title={t("adapterLog.title")}
					onPress={() => navigation.navigate("AdapterLog")}
				/>
			</RowGroup>
		</Screen>
	);
}
