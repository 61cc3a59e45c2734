import { encodeAscii, encodeUnsigned, formatHex, padBytes, splitIntoChunks } from "../bytes";
import type { SelfTest } from "../scenarios/scenario";
import { type PidSource, readCurrentPid, readFreezeFramePid } from "./pidData";
import { buildPositiveResponse, encodeSupportBitmap, encodeTroubleCode, isBitmapId } from "./responses";

interface ServiceContext extends PidSource {
	isCan: boolean;
	vin: string | null;
}

/** Returns the data of each response message. An unsupported or malformed request gets no message. */
type ReadService = (parameters: number[], context: ServiceContext) => number[][];

const MAX_CAN_PID_COUNT = 6;
const LEGACY_CODE_BYTES_PER_MESSAGE = 6;
const LEGACY_INFO_BYTES_PER_MESSAGE = 4;
const LEGACY_VIN_PADDING = [0, 0, 0];
const VIN_INFO_TYPE = 0x02;
const ECU_NAME_INFO_TYPE = 0x0a;
const ECU_NAME_LENGTH = 20;

function joinRecords(records: number[][]): number[][] {
	const data = records.flat();
	return data.length > 0 ? [data] : [];
}

function buildRecord(prefix: number[], data: number[] | null): number[] {
	return data ? [...prefix, ...data] : [];
}

function readCurrentData(pids: number[], context: ServiceContext): number[][] {
	if (pids.length > (context.isCan ? MAX_CAN_PID_COUNT : 1)) return [];
	return joinRecords(pids.map((pid) => buildRecord([pid], readCurrentPid(pid, context))));
}

function readFreezeFrame(parameters: number[], { ecu, isCan }: ServiceContext): number[][] {
	const pairs = splitIntoChunks(parameters, 2);
	if (!isCan && pairs.length > 1) return [];
	return joinRecords(
		pairs.map(([pid = 0, frameNumber]) =>
			frameNumber === 0 ? buildRecord([pid, frameNumber], readFreezeFramePid(pid, ecu)) : [],
		),
	);
}

/** CAN sends a count and all codes in one message; the other protocols send three codes per message, zero-padded. */
function readCodes(codes: string[] | null, isCan: boolean): number[][] {
	if (codes === null) return [];
	const bytes = codes.flatMap(encodeTroubleCode);
	if (isCan) return [[codes.length, ...bytes]];
	const chunks = codes.length > 0 ? splitIntoChunks(bytes, LEGACY_CODE_BYTES_PER_MESSAGE) : [[]];
	return chunks.map((chunk) => padBytes(chunk, LEGACY_CODE_BYTES_PER_MESSAGE));
}

function encodeSelfTest({ monitorId, testId, scalingId, value, minimum, maximum }: SelfTest): number[] {
	return [monitorId, testId, scalingId, ...[value, minimum, maximum].flatMap((count) => encodeUnsigned(count, 2))];
}

function readSelfTests(monitorIds: number[], { ecu, isCan }: ServiceContext): number[][] {
	if (!isCan) return [];
	if (monitorIds.every(isBitmapId)) {
		const supportedIds = ecu.selfTests.map((test) => test.monitorId);
		return joinRecords(monitorIds.map((id) => buildRecord([id], encodeSupportBitmap(id, supportedIds))));
	}
	// Only bitmaps may be requested together.
	if (monitorIds.length > 1) return [];
	return joinRecords(ecu.selfTests.filter((test) => test.monitorId === monitorIds[0]).map(encodeSelfTest));
}

function readCanVehicleInfo([infoType]: number[], { ecu, vin }: ServiceContext): number[][] {
	const supportedTypes = vin ? [VIN_INFO_TYPE, ECU_NAME_INFO_TYPE] : [ECU_NAME_INFO_TYPE];
	const itemCount = 1;
	if (infoType === 0) return [buildRecord([infoType], encodeSupportBitmap(infoType, supportedTypes))];
	if (infoType === VIN_INFO_TYPE && vin) return [[infoType, itemCount, ...encodeAscii(vin)]];
	if (infoType !== ECU_NAME_INFO_TYPE) return [];
	return [[infoType, itemCount, ...padBytes(encodeAscii(ecu.name), ECU_NAME_LENGTH)]];
}

/** Each message holds the info type, a sequence number from 1 and four data bytes. */
function readLegacyVehicleInfo([infoType]: number[], { vin }: ServiceContext): number[][] {
	if (!vin) return [];
	if (infoType === 0) return [buildRecord([infoType, 1], encodeSupportBitmap(infoType, [VIN_INFO_TYPE]))];
	if (infoType !== VIN_INFO_TYPE) return [];
	const chunks = splitIntoChunks([...LEGACY_VIN_PADDING, ...encodeAscii(vin)], LEGACY_INFO_BYTES_PER_MESSAGE);
	return chunks.map((chunk, index) => [infoType, index + 1, ...chunk]);
}

function readVehicleInfo(parameters: number[], context: ServiceContext): number[][] {
	return context.isCan ? readCanVehicleInfo(parameters, context) : readLegacyVehicleInfo(parameters, context);
}

const READ_SERVICES: Record<string, ReadService> = {
	"01": readCurrentData,
	"02": readFreezeFrame,
	"03": (_, { ecu, isCan }) => readCodes(ecu.storedCodes, isCan),
	"06": readSelfTests,
	"07": (_, { ecu, isCan }) => readCodes(ecu.pendingCodes, isCan),
	"09": readVehicleInfo,
	"0A": (_, { ecu, isCan }) => readCodes(ecu.permanentCodes, isCan),
};

/** Returns one ECU's response payloads for a SAE J1979 read service. */
export function answerReadService(service: number, parameters: number[], context: ServiceContext): number[][] {
	const messages = READ_SERVICES[formatHex(service, 2)]?.(parameters, context) ?? [];
	return messages.map((data) => buildPositiveResponse(service, data));
}
