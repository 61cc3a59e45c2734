import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useRecordingExport } from "@/components/sharing/useRecordingExport";
import { Button } from "@/components/ui/Button";
import type { Recording } from "@/domain/recording/recording";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { waitForRender } from "@/lib/waitForRender";

export function ExportCsvButton({ recording, vehicle }: { recording: Recording; vehicle: Vehicle }): ReactNode {
	const exportRecording = useRecordingExport();
	const [isExporting, setIsExporting] = useState(false);

	async function exportCsv(): Promise<void> {
		setIsExporting(true);
		await waitForRender();
		await exportRecording(recording, vehicle);
		setIsExporting(false);
	}

	return <Button icon={Share} label={t("recordings.exportCsv")} isLoading={isExporting} onPress={exportCsv} />;
}
