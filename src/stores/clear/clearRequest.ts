import type { ClearRecord } from "@/domain/clear/clearRecord";
import type { CodeScan } from "@/domain/codes/codeScan";
import { throwIfAborted, waitForMs } from "@/lib/abort";
import { type ClearAttempt, clearCodes } from "@/obd/j1979/clearCodes";
import { readCodes } from "@/obd/j1979/codeReader";
import type { CoreContext } from "@/stores/appContext";
import type { IdentifiedSession } from "@/stores/connection/vehicleAccess";
import { updateFixChecks } from "@/stores/fixCheck/fixCheckUpdates";
import { createVehicleEvent } from "@/stores/scans/vehicleEvent";

/** An ECU can acknowledge a clear before it has finished erasing its memory. */
const ERASE_DURATION_MS = 1000;

export interface ClearTarget extends IdentifiedSession {
	/** The saved scan that the user confirmed. */
	scan: CodeScan;
}

type ClearResult = Exclude<ClearAttempt, { status: "sent" }> | { status: "recorded"; clearId: string };

/**
 * Clears the codes of `target`, reads them again and saves each stage. `signal` applies until the request is sent.
 * A failure before that rejects. A failure after it leaves a clear record whose outcome is "unknown".
 */
export async function requestClear(
	context: CoreContext,
	target: ClearTarget,
	{ signal, onSent }: { signal: AbortSignal; onSent(): void },
): Promise<ClearResult> {
	const { clearRecords } = context.storage;
	const record: ClearRecord = {
		...createVehicleEvent(context, target.vehicle.id),
		scanBefore: target.scan,
		ecuResponses: [],
		scanAfter: null,
	};

	try {
		const attempt = await clearCodes(target.session, {
			confirmedReading: target.scan.reading,
			recordAttempt: () => {
				throwIfAborted(signal);
				return clearRecords.save(record);
			},
		});
		if (attempt.status !== "sent") {
			// The checks can expire after `recordAttempt`.
			clearRecords.remove(record);
			return attempt;
		}
		clearRecords.saveOrRetain({ ...record, ecuResponses: attempt.ecuResponses });
		onSent();
		await verifyClear(context, target);
	} catch (error) {
		const isRecorded = clearRecords.findById(record.vehicleId, record.id) !== null;
		if (!isRecorded) throw error;
	}
	return { status: "recorded", clearId: record.id };
}

async function verifyClear(context: CoreContext, { session, vehicle }: ClearTarget): Promise<void> {
	await waitForMs(ERASE_DURATION_MS);
	const scan: CodeScan = {
		...createVehicleEvent(context, vehicle.id),
		status: "complete",
		failure: null,
		type: "codes",
		reading: await readCodes(session),
	};
	context.storage.codeScans.saveOrRetain(scan);
	updateFixChecks(context, scan);
}
