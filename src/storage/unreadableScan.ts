import { type CodeScan, EMPTY_CODE_READING } from "@/domain/codes/codeScan";
import type { RecordKey } from "./keyIndex";
import type { Repository } from "./repository";

/**
 * Makes `findLatest` return a failed scan with an empty reading when the latest scan is unreadable. Skipping that
 * scan would present an older result, such as "no codes", as the vehicle's current state.
 */
export function addUnreadableScanFallback(codeScans: Repository<CodeScan>): Repository<CodeScan> {
	/** A query must return the same object until the record changes. */
	const fallbackBySortKey = new Map<string, CodeScan>();

	function getFallbackScan(key: RecordKey): CodeScan {
		const scan = fallbackBySortKey.get(key.sortKey) ?? buildFallbackScan(key);
		fallbackBySortKey.set(key.sortKey, scan);
		return scan;
	}

	return {
		...codeScans,
		findLatest: (vehicleId) => {
			const key = codeScans.findLatestKey(vehicleId);
			return key && (codeScans.findById(vehicleId, key.sortKey) ?? getFallbackScan(key));
		},
	};
}

function buildFallbackScan({ ownerId: vehicleId, sortKey }: RecordKey): CodeScan {
	const [startedAt = "", id = ""] = sortKey.split("_");
	return { id, vehicleId, startedAt, status: "failed", failure: null, type: "codes", reading: EMPTY_CODE_READING };
}
