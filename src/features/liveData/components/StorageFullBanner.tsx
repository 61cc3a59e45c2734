import HardDrive from "lucide-react-native/icons/hard-drive";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/Banner";
import { t } from "@/i18n";
import { useAppContext } from "@/stores/hooks";

/** Stays until the next recording starts, because a driver would miss a toast. */
export function StorageFullBanner(): ReactNode {
	const { phase, recording } = useStore(useAppContext().liveData.recorder);
	if (phase !== "storageFull") return null;
	return (
		<Banner
			tone="warning"
			icon={HardDrive}
			title={t("liveData.recorder.storageFull.title")}
			message={t(`liveData.recorder.storageFull.${recording ? "stopped" : "notStarted"}`)}
		/>
	);
}
