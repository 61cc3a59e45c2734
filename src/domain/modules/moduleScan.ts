import { z } from "zod";
import { protocolSchema } from "@/domain/adapter/adapter";
import { scanMetadataSchema } from "@/domain/scan/scan";

export const MODULE_SYSTEMS = ["abs", "srs", "steering", "transmission", "climate", "hybrid", "body"] as const;

/** UDS by status mask, KWP by status, and Toyota's three variants of service 13. */
const READ_REQUESTS = ["190209", "190208", "1800FF00", "1381", "13B0", "1380"] as const;

/** In order of precedence. "unknown" is a stored code whose current state the module did not report. */
export const MODULE_CODE_STATUSES = ["failingNow", "unknown", "storedOnly"] as const;

const systemSchema = z.enum(MODULE_SYSTEMS);
const canIdSchema = z.string().regex(/^([0-9A-F]{3}|[0-9A-F]{8})$/);
const byteSchema = z.int().min(0).max(0xff);

/** Only "read" proves that a module has no codes besides those listed. */
const outcomeSchema = z.enum([
	"read",
	"noReply",
	"refused",
	"notReachable",
	"incomplete",
	"adapterUnsupported",
	"notChecked",
]);

const moduleCodeSchema = z.object({
	/** An SAE code, or a manufacturer's number in hexadecimal. */
	code: z.string().regex(/^([PCBU][0-3][0-9A-F]{3}|[0-9A-F]{4}|[0-9A-F]{6})$/),
	failureType: byteSchema.nullable(),
	statusByte: byteSchema.nullable(),
	status: z.enum(MODULE_CODE_STATUSES),
});

/** A module that has responded, in this scan or an earlier one. */
export const moduleIdentitySchema = z.object({
	requestId: canIdSchema,
	responseId: canIdSchema,
	/** Null when neither an address table nor `name` identifies it. */
	system: systemSchema.nullable(),
	/** The name that the module reported. */
	name: z.string().nullable(),
	/** The request that last returned its codes. Null if none ever has. */
	readRequest: z.enum(READ_REQUESTS).nullable(),
	foundAt: z.iso.datetime(),
});

const moduleResultSchema = moduleIdentitySchema.extend({
	outcome: outcomeSchema,
	/** Null unless `outcome` is "refused". */
	negativeResponseCode: byteSchema.nullable(),
	codes: z.array(moduleCodeSchema),
});

export const busSearchSchema = z.discriminatedUnion("state", [
	/** "notRun": the make's address table stood in for the search. "skipped": an earlier search was complete. */
	z.object({ state: z.enum(["notRun", "skipped", "complete"]) }),
	z.object({ state: z.literal("partial"), remainingRequestIds: z.array(canIdSchema) }),
]);

const moduleReadingSchema = z.object({
	protocol: protocolSchema,
	adapterVersion: z.string(),
	/** The make whose address table applied. */
	make: z.string(),
	search: busSearchSchema,
	/** Why the scan ended early by its own rules. A cancel or a lost link is in the scan's `status` instead. */
	stopReason: z.enum(["notCan", "vehicleMoving", "speedUnknown", "timeLimit", "adapterUnsupported"]).nullable(),
	modules: z.array(moduleResultSchema),
	/** The addresses of the make's table at which no module was found. */
	failedProbes: z.array(z.object({ system: systemSchema, requestId: canIdSchema, outcome: outcomeSchema })),
	/** The systems that, unless found, need a bus or an addressing mode that the app does not use. */
	unreachableSystems: z.array(systemSchema),
	/** Every module request in order, with the adapter's output, in which the VIN is masked. */
	exchanges: z.array(z.object({ requestId: canIdSchema, request: z.string(), response: z.string() })),
});

export const moduleScanSchema = scanMetadataSchema.extend({ reading: moduleReadingSchema });

export type ModuleSystem = (typeof MODULE_SYSTEMS)[number];
export type ReadRequest = (typeof READ_REQUESTS)[number];
export type ModuleOutcome = z.infer<typeof outcomeSchema>;
export type ModuleCode = z.infer<typeof moduleCodeSchema>;
export type ModuleIdentity = z.infer<typeof moduleIdentitySchema>;
export type ModuleAddress = Pick<ModuleIdentity, "requestId" | "responseId">;
export type ModuleResult = z.infer<typeof moduleResultSchema>;
export type BusSearch = z.infer<typeof busSearchSchema>;
export type ModuleReading = z.infer<typeof moduleReadingSchema>;
export type StopReason = NonNullable<ModuleReading["stopReason"]>;
export type FailedProbe = ModuleReading["failedProbes"][number];
export type ModuleExchange = ModuleReading["exchanges"][number];
export type ModuleScan = z.infer<typeof moduleScanSchema>;

/** "automatic" searches only what no table or earlier search covers. "search" searches every address again. */
export type ModuleScanMode = "automatic" | "search";

/** True when the scan tried every address that it set out to. */
export function isModuleScanFinished({ status, reading }: ModuleScan): boolean {
	return status === "complete" && reading.stopReason === null && reading.search.state !== "partial";
}
