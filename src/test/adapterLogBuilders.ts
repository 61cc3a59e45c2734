import { getBatchIndex, LINES_PER_BATCH, mergeLogBatches } from "../domain/adapterLog/logBatch";
import { getDefaultSettings } from "../domain/settings/settings";

/** Live-data traffic: a request and its response in turn, 40 ms apart. */
export function buildLogLines(lineCount, startTimeMs = new Date(2027, 0, 8, 9, 38).getTime()) {
	return Array.from({ length: lineCount }, (_, sequenceNumber) => ({
		sequenceNumber,
		timestampMs: startTimeMs + sequenceNumber * 40,
		...(sequenceNumber % 2 === 0 ? { direction: "tx", text: "010C" } : { direction: "rx", text: "7E804410C0C80" }),
	}));
}

export function saveLogLines(storage, lines, vehicleId = null) {
	for (let startIndex = 0; startIndex < lines.length; startIndex += LINES_PER_BATCH) {
		const batchLines = lines.slice(startIndex, startIndex + LINES_PER_BATCH);
		storage.logBatches.save({ vehicleId, index: getBatchIndex(startIndex), lines: batchLines });
	}
}

/** Returns the flushed lines, oldest first. */
export function listLogLines(storage) {
	return mergeLogBatches(storage.logBatches.listAll());
}

export function disableLog(storage) {
	storage.settings.save({ ...getDefaultSettings({}), isLogEnabled: false });
}
