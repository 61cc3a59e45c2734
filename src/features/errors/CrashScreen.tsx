import Copy from "lucide-react-native/icons/copy";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useSharing } from "@/components/sharing/useSharing";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { RawText } from "@/components/ui/RawText";
import { StandaloneScreen } from "@/components/ui/StandaloneScreen";
import { t } from "@/i18n";

export function CrashScreen({ errorText, onRestart }: { errorText: string; onRestart(): void }): ReactNode {
	const { copyText } = useSharing();
	return (
		<StandaloneScreen
			footer={
				<>
					<Button label={t("errors.crash.restart")} onPress={onRestart} />
					<Button variant="secondary" icon={Copy} label={t("errors.crash.copy")} onPress={() => copyText(errorText)} />
				</>
			}
		>
			<EmptyState
				illustration={<IconTile icon={TriangleAlert} tone="warning" size="large" />}
				title={t("errors.crash.title")}
				message={t("errors.crash.message")}
			>
				<RawText>{errorText}</RawText>
			</EmptyState>
		</StandaloneScreen>
	);
}
