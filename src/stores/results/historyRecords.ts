import type { HistoryEntry, HistoryRecords } from "@/domain/history/historyEntry";
import type { Storage } from "@/storage/storage";
import { useStorageQuery } from "@/stores/hooks";
import { deleteRecording } from "@/stores/liveData/savedRecordings";

export function useHistoryRecords(vehicleId: string): HistoryRecords {
	return {
		codeScans: useStorageQuery((storage) => storage.codeScans.list(vehicleId)),
		clearRecords: useStorageQuery((storage) => storage.clearRecords.list(vehicleId)),
		fixChecks: useStorageQuery((storage) => storage.fixChecks.list(vehicleId)),
		moduleScans: useStorageQuery((storage) => storage.moduleScans.list(vehicleId)),
		selfTestScans: useStorageQuery((storage) => storage.selfTestScans.list(vehicleId)),
		recordings: useStorageQuery((storage) => storage.recordings.list(vehicleId)),
	};
}

export function deleteHistoryEntry(storage: Storage, { kind, record }: HistoryEntry): void {
	if (kind === "clear") storage.clearRecords.remove(record);
	else if (kind === "fixCheck") storage.fixChecks.remove(record);
	else if (kind === "moduleScan") storage.moduleScans.remove(record);
	else if (kind === "selfTestScan") storage.selfTestScans.remove(record);
	else if (kind === "recording") deleteRecording(storage, record);
	else storage.codeScans.remove(record);
}
