import { z } from "zod";
import { connectionFailureSchema } from "@/domain/adapter/connectionFailure";

/** The fields of every dated record that belongs to a vehicle. */
export const vehicleEventSchema = z.object({
	id: z.uuid(),
	vehicleId: z.uuid(),
	startedAt: z.iso.datetime({ precision: 3 }),
});

/** The fields that all scan types share. Each type adds its own `reading`. */
export const scanMetadataSchema = vehicleEventSchema.extend({
	/** "complete" means that every step ran; `reading` says which of them the car answered. */
	status: z.enum(["complete", "failed", "cancelled"]),
	/** Null unless `status` is "failed". Also null when the app was closed during the scan. */
	failure: connectionFailureSchema.nullable(),
});

export type VehicleEvent = z.infer<typeof vehicleEventSchema>;
export type ScanMetadata = z.infer<typeof scanMetadataSchema>;
