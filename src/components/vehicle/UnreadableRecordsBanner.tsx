import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { t } from "@/i18n";
import { useStorageQuery } from "@/stores/hooks";

export function UnreadableRecordsBanner(): ReactNode {
	const count = useStorageQuery((storage) => storage.countUnreadable());
	if (count === 0) return null;
	return (
		<Banner
			tone="warning"
			icon={FileExclamationPoint}
			title={t("errors.unreadable.title", { count })}
			message={t("errors.unreadable.message")}
		/>
	);
}
