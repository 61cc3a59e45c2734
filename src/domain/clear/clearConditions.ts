import { listActiveCodes } from "@/domain/codes/codeChanges";
import { type CodeScan, isConclusive } from "@/domain/codes/codeScan";
import { hasAllCodes } from "@/domain/codes/diagnosis";

/** The state of the car. Only "met" permits a clear. */
export type ClearConditions = "met" | "ignitionOff" | "engineRunning" | "rpmUnknown" | "moving";

/** A hybrid reads 0 rpm while it is ready to drive, so only the user can say that READY is off. */
type ReadyOffConfirmation = "notRequired" | "unconfirmed" | "confirmed";

export interface ClearChecks {
	/** Null until the first read. */
	conditions: ClearConditions | null;
	readyOff: ReadyOffConfirmation;
}

/** Why a clear stopped before its request was sent. */
export type ClearBlocker =
	| "otherVehicle"
	| "incompleteScan"
	| "freezeFrameUnread"
	| "nothingToClear"
	| "saveFailed"
	| "identityChanged"
	| "codesChanged";

/** Judges a car that responds. A null value was not reported. */
export function evaluateClearConditions(rpm: number | null, speedKmPerHour: number | null): ClearConditions {
	if (speedKmPerHour !== null && speedKmPerHour > 0) return "moving";
	if (rpm === null) return "rpmUnknown";
	return rpm > 0 ? "engineRunning" : "met";
}

export function isClearPermitted({ conditions, readyOff }: ClearChecks): boolean {
	return conditions === "met" && readyOff !== "unconfirmed";
}

export function hasClearableCodes(scan: CodeScan): boolean {
	return hasAllCodes(scan) && listActiveCodes(scan.reading).length > 0;
}

/** A clear destroys the codes and the freeze frame, so `scan` must hold all of both. */
export function findScanBlocker(scan: CodeScan, requestedVehicleId: string): ClearBlocker | null {
	if (scan.vehicleId !== requestedVehicleId) return "otherVehicle";
	if (!hasAllCodes(scan)) return "incompleteScan";
	if (!isConclusive(scan.reading.freezeFrames.state)) return "freezeFrameUnread";
	return hasClearableCodes(scan) ? null : "nothingToClear";
}
