import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import PlugZap from "lucide-react-native/icons/plug-zap";
import { type ReactNode, useState } from "react";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { Adapter } from "@/domain/adapter/adapter";
import { type ConnectionFailure, FAILED_STEP_BY_FAILURE } from "@/domain/adapter/connectionFailure";
import { t } from "@/i18n";
import { useAppContext } from "@/stores/hooks";
import { AdapterPickerSheet } from "./AdapterPickerSheet";
import { ConnectionFailureBanner } from "./ConnectionFailureBanner";
import { ConnectionSteps } from "./ConnectionSteps";

interface TroubleshootingProps {
	failure: ConnectionFailure;
	onRetry(): void;
}

/** What failed, at which step, and the ways out. */
export function Troubleshooting({ failure, onRetry }: TroubleshootingProps): ReactNode {
	const navigation = useNavigation();
	const { connectionStore } = useAppContext();
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	/** An operation that finished behind the setup guide would navigate from the wrong screen. */
	function retryIfFocused(): void {
		if (navigation.isFocused()) onRetry();
	}

	function retryWithAdapter(adapter: Adapter): void {
		setIsPickerOpen(false);
		connectionStore.selectAdapter(adapter);
		onRetry();
	}

	return (
		<>
			<ConnectionFailureBanner failure={failure} onRetry={retryIfFocused} />
			<Section label={t("connection.whereItStopped")}>
				<ConnectionSteps currentStep={FAILED_STEP_BY_FAILURE[failure]} currentState="failed" />
			</Section>
			<RowGroup>
				<ItemRow
					leading={<Icon icon={PlugZap} />}
					title={t("connection.useAnotherAdapter")}
					onPress={() => setIsPickerOpen(true)}
				/>
				<ItemRow
					leading={<Icon icon={ListChecks} />}
					title={t("adapter.setupGuideLink")}
					onPress={() => navigation.navigate("SetupGuide")}
				/>
			</RowGroup>
			{isPickerOpen && <AdapterPickerSheet onSelect={retryWithAdapter} onClose={() => setIsPickerOpen(false)} />}
		</>
	);
}
