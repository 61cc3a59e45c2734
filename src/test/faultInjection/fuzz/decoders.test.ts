import fc from "fast-check";
import { z } from "zod";
import { troubleCodeSchema } from "@/domain/codes/codeScan";
import { moduleScanSchema } from "@/domain/modules/moduleScan";
import { monitorStatusSchema } from "@/domain/readiness/monitorStatus";
import { rateTest } from "@/domain/selfTests/ratedTest";
import { selfTestScanSchema } from "@/domain/selfTests/selfTestScan";
import { vinPatternSchema } from "@/domain/vehicle/vehicle";
import { decodeMonitorStatus } from "@/obd/j1979/monitorStatus";
import { decodeSensorValue, splitPidRecords } from "@/obd/j1979/pidRecords";
import { decodeSupportedMonitorIds, decodeTestRecords } from "@/obd/j1979/selfTestRecords";
import { SENSORS } from "@/obd/j1979/sensorTable";
import { decodeCodeMessage } from "@/obd/j1979/troubleCodes";
import { decodeVinPattern } from "@/obd/j1979/vinPattern";
import { CODE_FORMATS, decodeModuleCodes } from "@/obd/modules/moduleCodes";
import { parseHexBytes, splitIntoChunks } from "../../../../dev/simulator/bytes";
import { FUZZ_PARAMETERS } from "../runSize";
import { buildMutatedArbitrary } from "./mutations";

const SENSOR_PIDS = SENSORS.map(({ pid }) => pid);
const LEGACY_MESSAGE_LENGTH = 7;
const selfTestSchemas = selfTestScanSchema.shape.reading.shape;
const moduleCodesSchema = moduleScanSchema.shape.reading.shape.modules.element.shape.codes;

const buildMessage = (bytes) => ({ address: "7E8", bytes });

/** A decoder's typed error is null. Every other result must satisfy the schema with which it is saved. */
const DECODER_CASES = [
	{
		name: "trouble code",
		validPayloads: ["43 00", "43 02 0301 C171", "47 0133 0420 0000"],
		decodeBytes: (bytes) => ["3", "6"].map((protocol) => decodeCodeMessage(bytes, protocol)),
		resultSchema: z.array(z.array(troubleCodeSchema).nullable()),
	},
	{
		name: "monitor status",
		validPayloads: ["82 07 E5 04", "00 0F EB 41 01 04 00 00"],
		decodeBytes: (bytes) => decodeMonitorStatus(splitIntoChunks(bytes, 4)),
		resultSchema: monitorStatusSchema,
	},
	{
		name: "PID",
		validPayloads: [
			"41 0C 1AF8 0D 32 05 7B 14 5A80",
			...SENSORS.map(({ pid, byteCount }) => `41 ${pid} ${"7F".repeat(byteCount)}`),
		],
		decodeBytes: (bytes) => splitPidRecords(buildMessage(bytes), "01", SENSOR_PIDS).map(decodeSensorValue),
		resultSchema: z.array(z.number().nullable()),
	},
	{
		name: "VIN",
		validPayloads: [
			"4902 01 354E5044483441453947483733393138 32",
			"4902 01 0000004B 4902 02 4E444A46 4902 03 37323458 4902 04 35373134 4902 05 38323633",
		],
		decodeBytes: (bytes) => [
			decodeVinPattern([buildMessage(bytes)]),
			decodeVinPattern(splitIntoChunks(bytes, LEGACY_MESSAGE_LENGTH).map(buildMessage)),
		],
		resultSchema: z.array(vinPatternSchema.nullable()),
	},
	{
		name: "Mode 06",
		validPayloads: ["46 00 C0000001", "46 E0 00000001", "46 01 01 0A 0E66 0E00 0F00 01 85 96 FF38 FE00 0200"],
		decodeBytes: (bytes) => {
			const records = decodeTestRecords(buildMessage(bytes));
			const values = (records ?? []).map((record) => rateTest(record, []).value);
			return { records, values, monitorIds: decodeSupportedMonitorIds(buildMessage(bytes)) };
		},
		resultSchema: z.object({
			records: selfTestSchemas.records.nullable(),
			values: z.array(z.number()),
			monitorIds: selfTestSchemas.unreadMonitorIds.nullable(),
		}),
	},
	{
		name: "module code",
		validPayloads: ["59 02 FF 520601 09 561108 08", "58 02 5145 E0 9318 20", "53 02 5259 5310"],
		decodeBytes: (bytes) => CODE_FORMATS.map((format) => decodeModuleCodes([bytes], format)),
		resultSchema: z.array(moduleCodesSchema.nullable()),
	},
];

it.each(DECODER_CASES)(
	"the $name decoder returns a valid value or null for any bytes",
	({ validPayloads, decodeBytes, resultSchema }) => {
		const byteArbitrary = fc.nat(0xff);
		const randomArbitrary = fc.array(byteArbitrary, { maxLength: 30, size: "max" });
		const mutatedArbitraries = validPayloads.map((hex) => buildMutatedArbitrary(parseHexBytes(hex), byteArbitrary));
		const bytesArbitrary = fc.oneof(randomArbitrary, fc.oneof(...mutatedArbitraries));
		const property = fc.property(bytesArbitrary, (bytes) => resultSchema.safeParse(decodeBytes(bytes)).success);

		fc.assert(property, FUZZ_PARAMETERS);
	},
);
