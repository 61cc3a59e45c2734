import { z } from "zod";
import { monitorStatusSchema } from "@/domain/readiness/monitorStatus";
import { scanMetadataSchema } from "@/domain/scan/scan";
import { unitSchema } from "@/domain/units/unit";

export const troubleCodeSchema = z.string().regex(/^[PCBU][0-3][0-9A-F]{3}$/);

export const CODE_KINDS = ["stored", "pending", "permanent"] as const;

/** The fields of a reading, in the order in which a scan reads them. */
export const READING_STEPS = ["emissionsStatus", ...CODE_KINDS, "freezeFrames"] as const;

/** Only "complete" and "unsupported" prove that the car has nothing more to report. */
const readStateSchema = z.enum(["notRead", "complete", "incomplete", "unsupported"]);

const codeListSchema = z.object({ state: readStateSchema, codes: z.array(troubleCodeSchema) });

const freezeFrameSchema = z.object({
	code: troubleCodeSchema,
	values: z.array(z.object({ pid: z.string(), value: z.number(), unit: unitSchema })),
});

/** The warning light, the monitors and the car's counters. A null value was not reported. */
export const emissionsStatusSchema = z.object({
	/** "incomplete" when an ECU that supports PID 01 gave no valid response to it. */
	state: readStateSchema,
	monitorStatus: monitorStatusSchema.nullable(),
	distanceSinceClearKm: z.number().nullable(),
	warmUpsSinceClear: z.number().nullable(),
	distanceWithMilOnKm: z.number().nullable(),
});

const codeReadingSchema = z.object({
	emissionsStatus: emissionsStatusSchema,
	stored: codeListSchema,
	pending: codeListSchema,
	permanent: codeListSchema,
	freezeFrames: z.object({ state: readStateSchema, frames: z.array(freezeFrameSchema) }),
});

export const codeScanSchema = scanMetadataSchema.extend({
	/** What the user asked for. Every type reads the same data, so each one updates the vehicle's open codes. */
	type: z.enum(["codes", "fixCheck", "readiness", "usedCar"]),
	reading: codeReadingSchema,
});

export type CodeKind = (typeof CODE_KINDS)[number];
export type ReadingStep = (typeof READING_STEPS)[number];
export type ReadState = z.infer<typeof readStateSchema>;
export type CodeList = z.infer<typeof codeListSchema>;
export type FreezeFrame = z.infer<typeof freezeFrameSchema>;
export type EmissionsStatus = z.infer<typeof emissionsStatusSchema>;
export type CodeReading = z.infer<typeof codeReadingSchema>;
export type CodeScan = z.infer<typeof codeScanSchema>;
export type CodeScanType = CodeScan["type"];

export const EMPTY_CODE_READING: CodeReading = {
	emissionsStatus: {
		state: "notRead",
		monitorStatus: null,
		distanceSinceClearKm: null,
		warmUpsSinceClear: null,
		distanceWithMilOnKm: null,
	},
	stored: { state: "notRead", codes: [] },
	pending: { state: "notRead", codes: [] },
	permanent: { state: "notRead", codes: [] },
	freezeFrames: { state: "notRead", frames: [] },
};

export function isConclusive(state: ReadState): state is "complete" | "unsupported" {
	return state === "complete" || state === "unsupported";
}

export function countReadSteps(reading: CodeReading): number {
	return READING_STEPS.filter((step) => reading[step].state !== "notRead").length;
}
