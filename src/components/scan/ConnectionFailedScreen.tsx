import type { ReactNode } from "react";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { Troubleshooting } from "@/components/adapter/Troubleshooting";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { ConnectionFailure } from "@/domain/adapter/connectionFailure";
import { t } from "@/i18n";

interface ConnectionFailedScreenProps {
	failure: ConnectionFailure;
	onRetry(): void;
}

/** Replaces a screen whose operation could not reach the car. */
export function ConnectionFailedScreen({ failure, onRetry }: ConnectionFailedScreenProps): ReactNode {
	return (
		<Screen
			title={t("scan.connectionFailedTitle")}
			headerCenter={<AdapterStatus />}
			footer={<Button label={t("common.tryAgain")} onPress={onRetry} />}
		>
			<Troubleshooting failure={failure} onRetry={onRetry} />
		</Screen>
	);
}
