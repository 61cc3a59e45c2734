import { z } from "zod";
import { codeScanSchema } from "@/domain/codes/codeScan";
import { vehicleEventSchema } from "@/domain/scan/scan";

const ecuResponseSchema = z.discriminatedUnion("result", [
	z.object({ address: z.string(), result: z.enum(["accepted", "noResponse"]) }),
	z.object({ address: z.string(), result: z.literal("refused"), negativeResponseCode: z.int() }),
]);

/** One service 04 request. It holds copies of its scans, so that deleting a scan does not change its outcome. */
export const clearRecordSchema = vehicleEventSchema.extend({
	scanBefore: codeScanSchema,
	/** Empty until the request has ended, and for good if the connection was lost during it. */
	ecuResponses: z.array(ecuResponseSchema),
	/** The first scan after the request that read all codes. */
	scanAfter: codeScanSchema.nullable(),
});

export type EcuResponse = z.infer<typeof ecuResponseSchema>;
export type ClearRecord = z.infer<typeof clearRecordSchema>;
