import type { TestRecord } from "@/domain/selfTests/selfTestScan";
import { type Bytes, formatHexBytes, readUnsigned } from "../frames/bytes";
import type { EcuMessage } from "../frames/ecuMessage";
import { decodeSupportBitmap } from "./supportedPids";

export const SELF_TEST_SERVICE = "06";
export const FIRST_BITMAP_MONITOR_ID = "00";
/** Each of these lists which of the next 32 monitor IDs an ECU supports. */
export const BITMAP_MONITOR_IDS = [FIRST_BITMAP_MONITOR_ID, "20", "40", "60", "80", "A0", "C0", "E0"];

/** The bitmap's monitor ID and four data bytes. */
const BITMAP_RECORD_LENGTH = 5;
/** Monitor ID, test ID, scaling ID, then two bytes each of value, minimum and maximum. */
const TEST_RECORD_LENGTH = 9;

/** Decodes a CAN response to a bitmap request. Returns null if it is truncated. */
export function decodeSupportedMonitorIds({ bytes }: EcuMessage): string[] | null {
	const monitorIds = splitRecords(bytes, BITMAP_RECORD_LENGTH)?.flatMap((record) =>
		decodeSupportBitmap(readHexByte(record, 0), record.slice(1)),
	);
	// The last bit of bitmap E0 would be ID 100, which does not exist.
	return monitorIds?.filter((monitorId) => monitorId.length === 2) ?? null;
}

/** Decodes a CAN response to a request for one monitor. Returns null if it is truncated. */
export function decodeTestRecords({ address, bytes }: EcuMessage): TestRecord[] | null {
	const records = splitRecords(bytes, TEST_RECORD_LENGTH)?.map((record) => ({
		address,
		monitorId: readHexByte(record, 0),
		testId: readHexByte(record, 1),
		scalingId: readHexByte(record, 2),
		rawValue: readUnsigned(record, 3, 2),
		rawMinimum: readUnsigned(record, 5, 2),
		rawMaximum: readUnsigned(record, 7, 2),
	}));
	return records ?? null;
}

function splitRecords(messageBytes: Bytes, recordLength: number): Bytes[] | null {
	const data = messageBytes.slice(1);
	if (data.length % recordLength !== 0) return null;
	return Array.from({ length: data.length / recordLength }, (_, index) =>
		data.slice(index * recordLength, (index + 1) * recordLength),
	);
}

function readHexByte(bytes: Bytes, offset: number): string {
	return formatHexBytes(bytes.slice(offset, offset + 1));
}
