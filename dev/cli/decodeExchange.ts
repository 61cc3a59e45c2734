import { z } from "zod";
import { type Protocol, protocolSchema } from "@/domain/adapter/adapter";
import { type ElmResponse, parseElmResponse } from "@/obd/elm327/elmResponse";
import { VIN_REQUEST } from "@/obd/elm327/obdRequests";
import { REQUEST_BY_CODE_KIND } from "@/obd/j1979/codeListReader";
import { decodeCodeResponse } from "@/obd/j1979/codeResponse";
import { FREEZE_FRAME_CODE_PID } from "@/obd/j1979/freezeFrameReader";
import { decodeMonitorStatus, MONITOR_STATUS_PID } from "@/obd/j1979/monitorStatus";
import {
	decodeSensorValue,
	getRecordLength,
	type PidRecord,
	type PidService,
	splitPidRecords,
} from "@/obd/j1979/pidRecords";
import { findSensor } from "@/obd/j1979/sensorTable";
import { BITMAP_PIDS, decodeSupportBitmap } from "@/obd/j1979/supportedPids";
import { decodeTroubleCode } from "@/obd/j1979/troubleCodes";
import { decodeVinPattern, isVinTruncated } from "@/obd/j1979/vinPattern";
import { CODE_FORMATS, type CodeFormat } from "@/obd/modules/moduleCodes";
import { decodeModuleResponse } from "@/obd/modules/moduleResponse";
import { decodeSelfTests } from "./decodeSelfTests";

const hexTextSchema = z.string().transform((text) => text.replace(/\s/g, "").toUpperCase());

export const exchangeSchema = z.object({
	protocol: z.coerce.string().pipe(protocolSchema),
	request: hexTextSchema,
	response: z.string(),
	responseId: hexTextSchema.nullish(),
	codeFormat: z.enum(CODE_FORMATS).nullish(),
});

export type Exchange = z.infer<typeof exchangeSchema>;

const INCOMPLETE_RESULT = { error: "incompleteResponse" };
const READ_MODULE_CODES_REQUEST = /^(13|18|1902|19$)/;

/** Runs the app's decoders on one recorded request and response. */
export function decodeExchange({ protocol, request, response: text, responseId, codeFormat }: Exchange): object {
	const response = parseElmResponse(request, text, request.startsWith("AT") ? null : protocol);
	const [service = "", ...parameters] = request.match(/../g) ?? [];
	if (service === "01") return decodePids(response, service, parameters);
	if (service === "02")
		return decodePids(
			response,
			service,
			parameters.filter((_, index) => index % 2 === 0),
		);
	if (READ_MODULE_CODES_REQUEST.test(request)) {
		return decodeModule(response, responseId ?? getFirstAddress(response), codeFormat ?? "sae");
	}
	if (response.error) return describeError(response);
	if (Object.values(REQUEST_BY_CODE_KIND).includes(service)) return decodeCodes(response, protocol);
	if (request.startsWith(VIN_REQUEST)) return decodeVin(response);
	if (service === "06") return decodeSelfTests(response, protocol) ?? INCOMPLETE_RESULT;
	return {};
}

function describeError({ error, negativeResponses }: ElmResponse): object {
	return error === "negativeResponse" ? { error, negativeResponseCode: negativeResponses[0]?.code } : { error };
}

function decodeCodes(response: ElmResponse, protocol: Protocol): object {
	const { codesByAddress, isIntact } = decodeCodeResponse({ ...response, negativeResponses: [] }, protocol);
	return isIntact ? { dtcs: sortDistinct([...codesByAddress.values()].flat()) } : INCOMPLETE_RESULT;
}

function decodeModule(response: ElmResponse, responseId: string, codeFormat: CodeFormat): object {
	const decoded = decodeModuleResponse(response, responseId, codeFormat);
	if (decoded.kind === "codes") return { moduleDtcs: decoded.codes };
	if (decoded.kind === "negative") return { error: "negativeResponse", negativeResponseCode: decoded.responseCode };
	return { error: decoded.error };
}

/** A truncated message goes first, so that another module's complete one does not hide it. */
function getFirstAddress({ incompleteAddresses, messages, negativeResponses }: ElmResponse): string {
	return incompleteAddresses[0] ?? (messages[0] ?? negativeResponses[0])?.address ?? "";
}

function decodeVin({ messages }: ElmResponse): object {
	return isVinTruncated(messages) ? INCOMPLETE_RESULT : { vinPattern: decodeVinPattern(messages) };
}

function decodePids(response: ElmResponse, service: PidService, pids: string[]): object {
	const recordsOfMessages = response.messages.map((message) => splitPidRecords(message, service, pids));
	const records = recordsOfMessages.flat();
	// A sensor value needs only one ECU, whereas a status or a bitmap is merged over all of them.
	const hasSensorValues = records.length > 0 && pids.every(findSensor);
	if (hasSensorValues) return decodeRecords(records);
	if (response.error) return describeError(response);

	const hasKnownLengths = pids.every((pid) => getRecordLength(service, pid) !== null);
	const hasUnsplitMessage = recordsOfMessages.some(({ length }) => length === 0);
	return hasKnownLengths && hasUnsplitMessage ? INCOMPLETE_RESULT : decodeRecords(records);
}

function decodeRecords(records: PidRecord[]): object {
	const values: Record<string, number> = {};
	for (const record of records) {
		const value = decodeSensorValue(record);
		if (value !== null) values[record.pid] ??= value;
	}
	const bitmaps = records.filter(({ pid }) => BITMAP_PIDS.includes(pid));
	const statuses = records.filter(({ pid }) => pid === MONITOR_STATUS_PID).map(({ bytes }) => bytes);
	const frameCodes = records.filter(({ pid }) => pid === FREEZE_FRAME_CODE_PID);
	const supportedPids = sortDistinct(bitmaps.flatMap(({ pid, bytes }) => decodeSupportBitmap(pid, bytes)));
	const dtcs = sortDistinct(frameCodes.flatMap(({ bytes }) => decodeTroubleCode(bytes) ?? []));
	return {
		...(Object.keys(values).length > 0 && { values }),
		...(bitmaps.length > 0 && { supportedPids }),
		...(statuses.length > 0 && decodeMonitorStatus(statuses)),
		...(frameCodes.length > 0 && { dtcs }),
	};
}

function sortDistinct(items: string[]): string[] {
	return [...new Set(items)].sort();
}
