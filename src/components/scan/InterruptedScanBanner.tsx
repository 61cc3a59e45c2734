import Unplug from "lucide-react-native/icons/unplug";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import type { ScanMetadata } from "@/domain/scan/scan";
import { t } from "@/i18n";

/** Labels the results of a scan that did not finish as partial. Renders nothing for a complete scan. */
export function InterruptedScanBanner({ scan: { status, failure } }: { scan: ScanMetadata }): ReactNode {
	if (status === "complete") return null;
	const message = failure
		? t("scan.interrupted.messageWithCause", { cause: t(`connection.failure.${failure}.title`) })
		: t("scan.interrupted.message");
	return <Banner tone="neutral" icon={Unplug} title={t(`scan.interrupted.${status}`)} message={message} />;
}
