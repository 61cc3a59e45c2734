import { z } from "zod";
import { pidSchema } from "@/domain/liveData/sensorSelection";
import { vehicleEventSchema } from "@/domain/scan/scan";
import { unitSchema } from "@/domain/units/unit";

/** Milliseconds since the recording's `startedAt`, in ascending order. */
const elapsedTimesSchema = z
	.array(z.int().nonnegative())
	.refine((timesMs) => timesMs.every((timeMs, index) => timeMs <= (timesMs[index + 1] ?? timeMs)), "Times must ascend");

/** Saved again with each chunk, so it is also correct for a recording that was never stopped. */
export const recordingSchema = vehicleEventSchema.extend({
	/** "interrupted" until the recording is stopped, which is the true status if the app is killed first. */
	status: z.enum(["complete", "interrupted"]),
	durationMs: z.int().nonnegative(),
	sensors: z.array(z.object({ pid: pidSchema, unit: unitSchema })),
	markerTimesMs: elapsedTimesSchema,
});

const sensorSamplesSchema = z
	.object({
		pid: pidSchema,
		timesMs: elapsedTimesSchema,
		/** In the sensor's metric unit. Null is the start of a gap. */
		values: z.array(z.number().nullable()),
	})
	.refine(({ timesMs, values }) => timesMs.length === values.length, "timesMs and values must have the same length");

/** A few seconds of a recording's samples. */
export const recordingChunkSchema = z.object({
	vehicleId: z.uuid(),
	recordingId: z.uuid(),
	index: z.int().nonnegative(),
	series: z.array(sensorSamplesSchema),
});

export type Recording = z.infer<typeof recordingSchema>;
export type RecordingChunk = z.infer<typeof recordingChunkSchema>;
export type SensorSamples = z.infer<typeof sensorSamplesSchema>;
