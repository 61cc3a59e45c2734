import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import HardDrive from "lucide-react-native/icons/hard-drive";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { t } from "@/i18n";
import { useStorageQuery } from "@/stores/hooks";

/** Reports the records that could not be written, and those that could not be read. */
export function StorageBanners(): ReactNode {
	const hasRetainedRecords = useStorageQuery((storage) => storage.hasRetainedRecords());
	const unreadableCount = useStorageQuery((storage) => storage.countUnreadable());
	return (
		<>
			{hasRetainedRecords && (
				<Banner
					tone="warning"
					icon={HardDrive}
					title={t("errors.unsaved.title")}
					message={t("errors.unsaved.message")}
				/>
			)}
			{unreadableCount > 0 && (
				<Banner
					tone="warning"
					icon={FileExclamationPoint}
					title={t("errors.unreadable.title", { count: unreadableCount })}
					message={t("errors.unreadable.message")}
				/>
			)}
		</>
	);
}
