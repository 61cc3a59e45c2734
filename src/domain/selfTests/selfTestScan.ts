import { z } from "zod";
import { scanMetadataSchema } from "@/domain/scan/scan";

const hexByteSchema = z.string().regex(/^[0-9A-F]{2}$/);
const rawValueSchema = z.int().min(0).max(0xffff);

/** One service 06 record as the ECU sent it. `scalingId` gives the sign, factor and unit of the raw values. */
const testRecordSchema = z.object({
	address: z.string(),
	monitorId: hexByteSchema,
	testId: hexByteSchema,
	scalingId: hexByteSchema,
	rawValue: rawValueSchema,
	rawMinimum: rawValueSchema,
	rawMaximum: rawValueSchema,
});

const selfTestReadingSchema = z.object({
	/** "unsupported" is a CAN car that lists no monitor; "unsupportedProtocol" is a car without CAN. */
	state: z.enum(["complete", "incomplete", "unsupported", "unsupportedProtocol"]),
	records: z.array(testRecordSchema),
	/** Monitors that an ECU listed and did not deliver. */
	unreadMonitorIds: z.array(hexByteSchema),
});

export const selfTestScanSchema = scanMetadataSchema.extend({ reading: selfTestReadingSchema });

export type TestRecord = z.infer<typeof testRecordSchema>;
export type SelfTestReading = z.infer<typeof selfTestReadingSchema>;
export type SelfTestScan = z.infer<typeof selfTestScanSchema>;
