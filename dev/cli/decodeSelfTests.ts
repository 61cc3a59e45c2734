import type { Protocol } from "@/domain/adapter/adapter";
import { getScaling, scaleRawValue, type TestUnit } from "@/domain/selfTests/scalings";
import type { ElmResponse } from "@/obd/elm327/elmResponse";
import { formatHexBytes } from "@/obd/frames/bytes";
import type { EcuMessage } from "@/obd/frames/ecuMessage";
import { isCanProtocol } from "@/obd/frames/protocolFamily";
import { BITMAP_MONITOR_IDS, decodeSupportedMonitorIds, decodeTestRecords } from "@/obd/j1979/selfTestRecords";

/** Voltages are printed in mV and durations in ms, whichever scaling the ECU chose. */
const OUTPUT_FACTOR_BY_UNIT: Partial<Record<TestUnit, number>> = { volts: 1000, seconds: 1000, minutes: 60_000 };

/** Decodes an error-free service 06 response. Returns null if a record is truncated. */
export function decodeSelfTests({ messages }: ElmResponse, protocol: Protocol): object | null {
	if (!isCanProtocol(protocol)) return {};
	const isBitmap = messages.some(({ bytes }) => BITMAP_MONITOR_IDS.includes(formatHexBytes(bytes.slice(1, 2))));
	return isBitmap ? decodeBitmaps(messages) : decodeValues(messages);
}

function decodeBitmaps(messages: EcuMessage[]): object | null {
	const idLists = messages.map(decodeSupportedMonitorIds);
	return idLists.includes(null) ? null : { supportedPids: [...new Set(idLists.flat())].sort() };
}

/** Keys are monitor ID + test ID. Where ECUs share a key, the lowest address supplies the value. */
function decodeValues(messages: EcuMessage[]): object | null {
	const values: Record<string, number> = {};
	for (const records of messages.map(decodeTestRecords)) {
		if (records === null) return null;
		for (const { monitorId, testId, scalingId, rawValue } of records) {
			const outputFactor = OUTPUT_FACTOR_BY_UNIT[getScaling(scalingId).unit] ?? 1;
			values[monitorId + testId] ??= scaleRawValue(rawValue, scalingId) * outputFactor;
		}
	}
	return { values };
}
