import { listErasedCodes } from "@/domain/clear/clearOutcome";
import type { ClearRecord } from "@/domain/clear/clearRecord";
import type { CodeScan } from "@/domain/codes/codeScan";
import { hasAllCodes } from "@/domain/codes/diagnosis";
import { createObservation, type Observation } from "@/domain/fixCheck/fixCheck";
import { addObservation } from "@/domain/fixCheck/fixCheckStatus";
import type { CoreContext } from "@/stores/appContext";

/** Adds `scan` to its vehicle's Fix Checks. The first full read after a clear also verifies that clear. */
export function updateFixChecks(context: CoreContext, scan: CodeScan): void {
	const { clearRecords, fixChecks } = context.storage;
	const latestClear = clearRecords.findLatest(scan.vehicleId);
	const isAfterClear = latestClear?.scanAfter === null && hasAllCodes(scan);
	const observation = createObservation(scan, { isAfterClear });

	for (const fixCheck of fixChecks.list(scan.vehicleId)) {
		const updatedFixCheck = addObservation(fixCheck, observation);
		if (updatedFixCheck) fixChecks.saveOrRetain(updatedFixCheck);
	}
	if (isAfterClear) {
		const verifiedClear = { ...latestClear, scanAfter: scan };
		clearRecords.saveOrRetain(verifiedClear);
		startFixCheck(context, verifiedClear, observation);
	}
}

function startFixCheck({ services, storage }: CoreContext, clear: ClearRecord, baseline: Observation): void {
	const codes = listErasedCodes(clear);
	if (codes.length === 0) return;
	storage.fixChecks.saveOrRetain({
		id: services.createId(),
		vehicleId: clear.vehicleId,
		startedAt: clear.startedAt,
		clearId: clear.id,
		codes,
		observations: [baseline],
	});
}
