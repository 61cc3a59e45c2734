import { z } from "zod";
import { troubleCodeSchema } from "@/domain/codes/codeScan";
import { fuelSchema } from "@/domain/vehicle/vehicle";
import { costTierSchema, ratedUrgencySchema, vehicleSystemSchema } from "./codeInfo";

/** Restricts advice to these fuels. Advice without it applies to every vehicle. */
const fuelsSchema = z.array(fuelSchema).nonempty().optional();

/** Most likely cause first. */
const causesSchema = z.array(z.strictObject({ text: z.string(), cost: costTierSchema, fuels: fuelsSchema })).nonempty();

/** The first item that applies to the vehicle's fuel is shown. */
const firstChecksSchema = z
	.array(z.strictObject({ text: z.string(), cost: costTierSchema, minutes: z.int().positive(), fuels: fuelsSchema }))
	.nonempty();

/** A generic code that is written individually. */
export const writtenEntrySchema = z.strictObject({
	code: troubleCodeSchema,
	system: vehicleSystemSchema,
	title: z.string(),
	explanation: z.string(),
	symptoms: z.string(),
	urgency: ratedUrgencySchema,
	isSafetyCritical: z.literal(true).optional(),
	causes: causesSchema,
	firstChecks: firstChecksSchema,
});

export const manufacturerEntrySchema = writtenEntrySchema.extend({ makes: z.array(z.string()).nonempty() });

/** A widely documented failure pattern of one make, which replaces the general advice for `codes`. */
export const overrideSchema = z.strictObject({
	codes: z.array(troubleCodeSchema).nonempty(),
	make: z.string(),
	models: z.array(z.string()).nonempty().optional(),
	yearFrom: z.int(),
	yearTo: z.int(),
	fuels: fuelsSchema,
	note: z.string(),
	urgency: ratedUrgencySchema,
	causes: causesSchema,
	firstChecks: firstChecksSchema,
});
