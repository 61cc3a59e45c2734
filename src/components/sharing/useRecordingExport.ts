import type { Recording } from "@/domain/recording/recording";
import { generateRecordingCsv } from "@/domain/recording/recordingCsv";
import { getExportBaseName } from "@/domain/reports/textDocument";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useAppContext, useSettings } from "@/stores/hooks";
import { streamRecordingChunks } from "@/stores/liveData/savedRecordings";
import { useSharing } from "./useSharing";

/** Returns a function that shares a recording as a CSV file. */
export function useRecordingExport(): (recording: Recording, vehicle: Vehicle) => Promise<void> {
	const { storage } = useAppContext();
	const preferences = useSettings();
	const { shareTextFile } = useSharing();

	return (recording, vehicle) => {
		const chunks = streamRecordingChunks(storage, recording);
		return shareTextFile({
			baseName: getExportBaseName({ title: t("history.entry.recording"), vehicle, startedAt: recording.startedAt }),
			extension: "csv",
			chunks: generateRecordingCsv({ recording, chunks, vehicleName: getVehicleName(vehicle), preferences }),
		});
	};
}
