import { MODULE_CODE_STATUSES, type ModuleCode } from "@/domain/modules/moduleScan";
import { type Bytes, formatHexBytes, readUnsigned } from "../frames/bytes";
import { decodeTroubleCode } from "../j1979/troubleCodes";

/** "rawHex" is for makes whose code bytes are a manufacturer's number, which SAE decoding would misname. */
export const CODE_FORMATS = ["sae", "rawHex"] as const;
export type CodeFormat = (typeof CODE_FORMATS)[number];

/** `59 02 availability`, then records of three code bytes and a status byte. */
const UDS = { responseService: 0x59, headerLength: 3, recordLength: 4 };
/** `58 count`, then records of two code bytes and a status byte. */
const KWP = { responseService: 0x58, headerLength: 2, recordLength: 3 };
/** `53 count`, then records of two code bytes. */
const TOYOTA = { responseService: 0x53, headerLength: 2, recordLength: 2 };

const UDS_STATUS = {
	testFailed: 0x01,
	failedThisCycle: 0x02,
	pending: 0x04,
	confirmed: 0x08,
	notCompletedSinceClear: 0x10,
	notCompletedThisCycle: 0x40,
};
const UDS_UNTESTED_BITS = UDS_STATUS.notCompletedSinceClear | UDS_STATUS.notCompletedThisCycle;
const UDS_MAY_RECUR_BITS = UDS_STATUS.failedThisCycle | UDS_STATUS.pending | UDS_STATUS.notCompletedThisCycle;

const KWP_STATUS = { stored: 0x20, present: 0x40 };

/** Decodes one module's positive responses. Returns null when the length of one contradicts its content. */
export function decodeModuleCodes(payloads: Bytes[], format: CodeFormat): ModuleCode[] | null {
	const codesByKey = new Map<string, ModuleCode>();
	for (const payload of payloads) {
		const codes = decodePayload(payload, format);
		if (codes === null) return null;
		for (const code of codes) {
			const key = `${code.code}-${code.failureType}`;
			const duplicate = codesByKey.get(key);
			if (!duplicate || getStatusRank(code) < getStatusRank(duplicate)) codesByKey.set(key, code);
		}
	}
	return [...codesByKey.values()];
}

function getStatusRank({ status }: ModuleCode): number {
	return MODULE_CODE_STATUSES.indexOf(status);
}

function decodePayload(payload: Bytes, format: CodeFormat): ModuleCode[] | null {
	const layout = [UDS, KWP, TOYOTA].find(({ responseService }) => responseService === payload[0]);
	if (!layout || payload.length < layout.headerLength) return null;

	const data = payload.slice(layout.headerLength);
	const recordCount = layout === UDS ? Math.floor(data.length / layout.recordLength) : readUnsigned(payload, 1);
	const records = splitRecords(data, recordCount, layout.recordLength);
	if (records === null) return null;

	return records.flatMap((record) => {
		if (layout === TOYOTA) return buildCode(record, null, "unknown", format) ?? [];
		const statusByte = readUnsigned(record, record.length - 1);
		const status = layout === UDS ? getUdsStatus(statusByte, readUnsigned(payload, 2)) : getKwpStatus(statusByte);
		return (status && buildCode(record.slice(0, -1), statusByte, status, format)) ?? [];
	});
}

/** Returns null when a record is missing, or when anything but padding follows the last one. */
function splitRecords(data: Bytes, recordCount: number, recordLength: number): Bytes[] | null {
	const byteCount = recordCount * recordLength;
	if (data.length < byteCount || !isPadding(data.slice(byteCount))) return null;
	return Array.from({ length: recordCount }, (_, index) =>
		data.slice(index * recordLength, (index + 1) * recordLength),
	);
}

function isPadding(bytes: Bytes): boolean {
	return bytes.every((byte) => byte === 0x00) || bytes.every((byte) => byte === 0xff);
}

/** Returns null for a record whose test merely has not run. */
function getUdsStatus(statusByte: number, availabilityMask: number): ModuleCode["status"] | null {
	if (statusByte & UDS_STATUS.testFailed) return "failingNow";
	if ((statusByte & ~UDS_UNTESTED_BITS) === 0) return null;
	// A clear testFailed bit proves nothing on a module that does not implement it.
	const hasPassed = (availabilityMask & UDS_STATUS.testFailed) !== 0 && (statusByte & UDS_MAY_RECUR_BITS) === 0;
	return hasPassed && statusByte & UDS_STATUS.confirmed ? "storedOnly" : "unknown";
}

/** KWP has two status layouts, which disagree about the present bit without the stored bit. */
function getKwpStatus(statusByte: number): ModuleCode["status"] | null {
	const isPresent = (statusByte & KWP_STATUS.present) !== 0;
	if (statusByte & KWP_STATUS.stored) return isPresent ? "failingNow" : "storedOnly";
	return isPresent ? "unknown" : null;
}

function buildCode(
	codeBytes: Bytes,
	statusByte: number | null,
	status: ModuleCode["status"],
	format: CodeFormat,
): ModuleCode | null {
	if (isPadding(codeBytes)) return null;
	if (format === "rawHex") return { code: formatHexBytes(codeBytes), failureType: null, statusByte, status };
	// Two zero bytes are not padding when a failure type follows them.
	return { code: decodeTroubleCode(codeBytes) ?? "P0000", failureType: codeBytes[2] ?? null, statusByte, status };
}
