import { z } from "zod";

export const MAX_LOG_LINE_COUNT = 20_000;
export const LINES_PER_BATCH = 100;

const logLineSchema = z.object({
	/** Counts the lines of all vehicles. It orders the log, because the phone's clock can be set back. */
	sequenceNumber: z.int().nonnegative(),
	timestampMs: z.int().nonnegative(),
	direction: z.enum(["tx", "rx"]),
	text: z.string(),
});

/** One vehicle's lines among `LINES_PER_BATCH` consecutive sequence numbers. */
export const logBatchSchema = z.object({
	/** Null for traffic from before a vehicle was chosen. */
	vehicleId: z.uuid().nullable(),
	index: z.int().nonnegative(),
	lines: z.array(logLineSchema).max(LINES_PER_BATCH),
});

export type LogLine = z.infer<typeof logLineSchema>;
export type LogBatch = z.infer<typeof logBatchSchema>;

export function getBatchIndex(sequenceNumber: number): number {
	return Math.floor(sequenceNumber / LINES_PER_BATCH);
}

/** Returns the lines of `batches`, oldest first. */
export function mergeLogBatches(batches: LogBatch[]): LogLine[] {
	return batches.flatMap(({ lines }) => lines).sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}
