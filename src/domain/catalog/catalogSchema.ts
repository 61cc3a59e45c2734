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

const adviceSchema = z.strictObject({
	symptoms: z.string(),
	urgency: ratedUrgencySchema,
	causes: causesSchema,
	firstChecks: firstChecksSchema,
});

/** A part of the car. Its codes are composed from it, a failure mode and a position. */
export const componentSchema = adviceSchema.extend({
	id: z.string(),
	name: z.string(),
	role: z.string(),
	/** The fuels of the vehicles that have this part. */
	fuels: fuelsSchema,
	/** Where a driver can safely see the part's plug under the bonnet. */
	location: z.string().optional(),
	/** The part and its wiring are inside a closed assembly. */
	isSealed: z.literal(true).optional(),
	/** `isPart` marks the failure of the part itself, which also explains its electrical faults. */
	causes: z.array(causesSchema.element.extend({ isPart: z.literal(true).optional() })).nonempty(),
	firstChecks: firstChecksSchema.optional(),
	/** Replaces the composed advice for the listed failure modes. */
	refinements: z.array(adviceSchema.partial().extend({ failureModes: z.array(z.string()).nonempty() })).optional(),
});

/** A fault that no shared failure mode describes. Its codes differ only in position. */
export const conditionSchema = adviceSchema.partial().extend({
	id: z.string(),
	/** The component or complete condition that supplies the fields omitted here. */
	basedOn: z.string().optional(),
	title: z.string(),
	explanation: z.string(),
	urgency: ratedUrgencySchema,
	isSafetyCritical: z.literal(true).optional(),
	fuels: fuelsSchema,
});
