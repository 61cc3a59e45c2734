import { z } from "zod";
import { listActiveCodes } from "@/domain/codes/codeChanges";
import { type CodeScan, emissionsStatusSchema, troubleCodeSchema } from "@/domain/codes/codeScan";
import { hasAllCodes } from "@/domain/codes/diagnosis";
import { vehicleEventSchema } from "@/domain/scan/scan";

export const REQUIRED_CLEAN_SCAN_COUNT = 3;

/** The facts of one scan. They are copied, so that deleting the scan does not change the verdict. */
const observationSchema = z.object({
	scanId: z.uuid(),
	scannedAt: z.iso.datetime({ precision: 3 }),
	/** Marks the scan that verified a clear: this Fix Check's own, or a later one. */
	isAfterClear: z.boolean(),
	hasAllCodes: z.boolean(),
	/** Stored or pending. */
	activeCodes: z.array(troubleCodeSchema),
	permanentCodes: z.array(troubleCodeSchema),
	emissionsStatus: emissionsStatusSchema,
});

/** `startedAt` is the time of the clear. The state is derived by `evaluateFixCheck`. */
export const fixCheckSchema = vehicleEventSchema.extend({
	clearId: z.uuid(),
	codes: z.array(troubleCodeSchema).min(1),
	/** Oldest first, starting with the scan that verified the clear. */
	observations: z.tuple([observationSchema], observationSchema),
});

export type Observation = z.infer<typeof observationSchema>;
export type FixCheck = z.infer<typeof fixCheckSchema>;

export function createObservation(scan: CodeScan, { isAfterClear }: { isAfterClear: boolean }): Observation {
	return {
		scanId: scan.id,
		scannedAt: scan.startedAt,
		isAfterClear,
		hasAllCodes: hasAllCodes(scan),
		activeCodes: listActiveCodes(scan.reading),
		permanentCodes: scan.reading.permanent.codes,
		emissionsStatus: scan.reading.emissionsStatus,
	};
}
