import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useSharing } from "@/components/sharing/useSharing";
import { Button } from "@/components/ui/Button";
import type { Recording } from "@/domain/recording/recording";
import { generateRecordingCsv } from "@/domain/recording/recordingCsv";
import { t } from "@/i18n";
import { waitForMs } from "@/lib/abort";
import { formatDateTime } from "@/lib/dateFormat";
import { useAppContext, useSettings } from "@/stores/hooks";
import { streamRecordingChunks } from "@/stores/liveData/savedRecordings";

export function ExportCsvButton({ recording, vehicleName }: { recording: Recording; vehicleName: string }): ReactNode {
	const { storage } = useAppContext();
	const preferences = useSettings();
	const { shareTextFile } = useSharing();
	const [isExporting, setIsExporting] = useState(false);

	async function exportCsv(): Promise<void> {
		setIsExporting(true);
		// Lets the spinner render before the file is written, which blocks the JavaScript thread.
		await waitForMs(0);
		await shareTextFile({
			baseName: t("recordings.csv.fileName", { vehicleName, dateTime: formatDateTime(recording.startedAt) }),
			extension: "csv",
			chunks: generateRecordingCsv({
				recording,
				chunks: streamRecordingChunks(storage, recording),
				vehicleName,
				preferences,
			}),
		});
		setIsExporting(false);
	}

	return <Button icon={Share} label={t("recordings.exportCsv")} isLoading={isExporting} onPress={exportCsv} />;
}
