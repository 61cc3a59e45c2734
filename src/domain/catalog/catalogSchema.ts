import { z } from "zod";
import { troubleCodeSchema } from "@/domain/codes/codeScan";
import { fuelSchema } from "@/domain/vehicle/vehicle";
import { costTierSchema, ratedUrgencySchema, vehicleSystemSchema } from "./codeInfo";

/** Restricts advice to these fuels. Advice without it applies to every vehicle. */
const fuelsSchema = z.array(fuelSchema).nonempty().optional();

/** Most likely cause first. */
const causesSchema = z.array(z.object({ text: z.string(), cost: costTierSchema, fuels: fuelsSchema })).nonempty();

/** The first item that applies to the vehicle's fuel is shown. */
const firstChecksSchema = z
	.array(z.object({ text: z.string(), cost: costTierSchema, minutes: z.int().positive(), fuels: fuelsSchema }))
	.nonempty();

/** A generic code that is written individually. */
const writtenEntrySchema = z.object({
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

const manufacturerEntrySchema = writtenEntrySchema.extend({ makes: z.array(z.string()).nonempty() });

/** A widely documented failure pattern of one make, which replaces the general advice for `codes`. */
const overrideSchema = z.object({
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

const adviceSchema = z.object({
	symptoms: z.string(),
	urgency: ratedUrgencySchema,
	causes: causesSchema,
	firstChecks: firstChecksSchema,
});

/** A part of the car. Its codes are composed from it, a failure mode and a position. */
const componentSchema = adviceSchema.extend({
	id: z.string(),
	name: z.string(),
	role: z.string(),
	/** What the part's letter or number means, where the general note is not enough. */
	labelNote: z.string().optional(),
	/** The fuels of the vehicles that have this part. */
	fuels: fuelsSchema,
	/** Where a driver can safely see the part's plug under the bonnet. */
	location: z.string().optional(),
	/** The part and its wiring are inside a closed assembly. */
	isSealed: z.literal(true).optional(),
	/** `isPart` marks the failure of the part itself, which also explains its electrical faults. */
	causes: z.array(causesSchema.element.extend({ isPart: z.literal(true).optional() })).nonempty(),
	/** `isMechanical` marks a check, such as a fluid level, that says nothing about a wiring fault. */
	firstChecks: z.array(firstChecksSchema.element.extend({ isMechanical: z.literal(true).optional() })).optional(),
	/** Replaces the composed advice for the listed failure modes. */
	refinements: z.array(adviceSchema.partial().extend({ failureModes: z.array(z.string()).nonempty() })).optional(),
});

/** A fault that no shared failure mode describes. Its codes differ only in position. */
const conditionSchema = adviceSchema.partial().extend({
	id: z.string(),
	/** The component or complete condition that supplies the fields omitted here. */
	basedOn: z.string().optional(),
	title: z.string(),
	explanation: z.string(),
	labelNote: z.string().optional(),
	urgency: ratedUrgencySchema,
	isSafetyCritical: z.literal(true).optional(),
	fuels: fuelsSchema,
});

/** "part" stands for the component's `isPart` cause, and "component" for all its causes. */
const causeTemplatesSchema = z.array(z.union([z.enum(["part", "component"]), causesSchema.element])).nonempty();

/** A way in which many components fail. docs/catalogue.md lists the slots of its texts. */
const failureModeSchema = z.object({
	id: z.string(),
	title: z.string(),
	explanation: z.string(),
	system: vehicleSystemSchema.optional(),
	symptoms: z.string().optional(),
	minimumUrgency: ratedUrgencySchema.optional(),
	/** The component's `location` and non-mechanical checks then take precedence over `firstChecks`. */
	isWiringFault: z.literal(true).optional(),
	causes: causeTemplatesSchema,
	/** Replaces `causes` for a component with `isSealed`. */
	sealedCauses: causeTemplatesSchema.optional(),
	firstChecks: firstChecksSchema.optional(),
});

const positionSchema = z.object({
	id: z.string(),
	label: z.string(),
	/** The label precedes a component's name ("cylinder 7 injector") instead of following the title in brackets. */
	isNamePrefix: z.literal(true).optional(),
	note: z.string().optional(),
});

/** A code, its optional label and its position ids, such as "P0192 A" or "P2088 camshaftA bank1". */
const codeReferencesSchema = z.array(z.string().regex(/^[PU][0-3][0-9A-F]{3}( [\w/]+)*$/));

const codeMappingSchema = z.object({
	/** By component id, then by failure mode id. */
	components: z.record(z.string(), z.record(z.string(), codeReferencesSchema)),
	conditions: z.record(z.string(), codeReferencesSchema),
});

const searchVocabularySchema = z.object({
	/** Among equally good matches these come first, in this order. */
	frequentCodes: z.array(troubleCodeSchema),
	/** The catalogue's term, and the phrases that people type for it. */
	synonyms: z.record(z.string(), z.array(z.string())),
	ignoredWords: z.array(z.string()),
});

const systemDataSchema = z.object({
	system: vehicleSystemSchema,
	writtenEntries: z.array(writtenEntrySchema),
	components: z.array(componentSchema),
	conditions: z.array(conditionSchema),
	codeMapping: codeMappingSchema,
});

export const catalogDataSchema = z.object({
	systems: z.array(systemDataSchema),
	failureModes: z.array(failureModeSchema),
	positions: z.array(positionSchema),
	manufacturerEntries: z.array(manufacturerEntrySchema),
	overrides: z.array(overrideSchema),
	searchVocabulary: searchVocabularySchema,
});

export type Advice = z.infer<typeof adviceSchema>;
export type WrittenEntry = z.infer<typeof writtenEntrySchema>;
export type ManufacturerEntry = z.infer<typeof manufacturerEntrySchema>;
export type Override = z.infer<typeof overrideSchema>;
export type Component = z.infer<typeof componentSchema>;
export type Condition = z.infer<typeof conditionSchema>;
export type FailureMode = z.infer<typeof failureModeSchema>;
export type Position = z.infer<typeof positionSchema>;
export type SearchVocabulary = z.infer<typeof searchVocabularySchema>;
export type CatalogData = z.infer<typeof catalogDataSchema>;
