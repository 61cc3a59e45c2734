import type { ReactNode } from "react";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import type { StopReason } from "@/domain/modules/moduleScan";
import { t } from "@/i18n";
import { STOP_APPEARANCE } from "./stopAppearance";

/** Replaces the scan when the car was not proven to be stopped. */
export function ScanBlockedScreen({ reason, onRetry }: { reason: StopReason; onRetry(): void }): ReactNode {
	return (
		<Screen
			overline={t("modules.progress.notStarted")}
			title={t("modules.title")}
			headerCenter={<AdapterStatus />}
			footer={<Button label={t("common.tryAgain")} onPress={onRetry} />}
		>
			<EmptyState
				illustration={<IconTile {...STOP_APPEARANCE[reason]} size="large" />}
				title={t(`modules.stop.${reason}.title`)}
				message={t(`modules.stop.${reason}.message`)}
			/>
		</Screen>
	);
}
