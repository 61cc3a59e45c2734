import { z } from "zod";
import { protocolSchema } from "@/domain/adapter/adapter";
import { vinPatternSchema } from "./vehicle";

/** What a connection learns about a car. It is saved so that the next connection can skip discovery. */
const vehicleProfileSchema = z.object({
	protocol: protocolSchema,
	vinPattern: vinPatternSchema.nullable(),
	/** Sorted by ascending address. PIDs are two upper-case hexadecimal digits. */
	ecus: z.array(z.object({ address: z.string(), supportedPids: z.array(z.string()) })),
});

export const savedVehicleProfileSchema = z.object({ vehicleId: z.uuid(), profile: vehicleProfileSchema });

export type VehicleProfile = z.infer<typeof vehicleProfileSchema>;
export type SavedVehicleProfile = z.infer<typeof savedVehicleProfileSchema>;
