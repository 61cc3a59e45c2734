import type { Catalog, RatedUrgency, VehicleCriteria } from "@/domain/catalog/codeInfo";
import { type CodeScan, isConclusive } from "./codeScan";
import { filterActiveCodes, type RatedCode, rateCodes } from "./ratedCode";
import { getEngineLoadPercent, isMisfireCode } from "./urgency";

/** The answer to "can I keep driving?". */
export type Headline =
	| { kind: RatedUrgency; mostSeriousCode: RatedCode }
	| { kind: "notKnown"; reason: "incompleteScan" | "misfireLoadUnread" | "unratedCode" | "lightOnWithoutCode" }
	/** No current fault, but the car has tests still to run, so a cleared fault could return. */
	| { kind: "noCodesYet" }
	| { kind: "noCodes" };

export interface Diagnosis {
	scan: CodeScan;
	headline: Headline;
	/** Most serious first. */
	codes: RatedCode[];
}

/** True when the scan proves that the car has no codes beyond those listed. */
export function hasAllCodes({ status, reading }: CodeScan): boolean {
	return (
		status === "complete" &&
		reading.emissionsStatus.state === "complete" &&
		reading.stored.state === "complete" &&
		isConclusive(reading.pending.state) &&
		isConclusive(reading.permanent.state)
	);
}

export function isFaultFree({ kind }: Headline): boolean {
	return kind === "noCodes" || kind === "noCodesYet";
}

export function diagnoseScan(scan: CodeScan, catalog: Catalog, vehicle: VehicleCriteria): Diagnosis {
	const codes = rateCodes(scan.reading, catalog, vehicle);
	return { scan, codes, headline: selectHeadline(scan, codes) };
}

function selectHeadline(scan: CodeScan, codes: RatedCode[]): Headline {
	const activeCodes = filterActiveCodes(codes);
	const [mostSeriousCode] = activeCodes;
	const { emissionsStatus, stored } = scan.reading;

	if (mostSeriousCode?.urgency === "fixNow") return { kind: "fixNow", mostSeriousCode };
	if (!hasAllCodes(scan)) return { kind: "notKnown", reason: "incompleteScan" };
	if (isMisfireLoadUnread(scan, activeCodes)) return { kind: "notKnown", reason: "misfireLoadUnread" };
	if (mostSeriousCode?.urgency === "unrated") return { kind: "notKnown", reason: "unratedCode" };
	if (emissionsStatus.monitorStatus?.milOn && stored.codes.length === 0) {
		return { kind: "notKnown", reason: "lightOnWithoutCode" };
	}
	if (mostSeriousCode) return { kind: mostSeriousCode.urgency, mostSeriousCode };
	const hasIncompleteMonitor = Object.values(emissionsStatus.monitorStatus?.monitors ?? {}).includes("incomplete");
	return { kind: hasIncompleteMonitor || codes.length > 0 ? "noCodesYet" : "noCodes" };
}

/** The freeze frame that failed to read could have raised the misfire to fixNow. */
function isMisfireLoadUnread(scan: CodeScan, codes: RatedCode[]): boolean {
	return (
		!isConclusive(scan.reading.freezeFrames.state) &&
		codes.some(({ code, freezeFrame }) => isMisfireCode(code) && getEngineLoadPercent(freezeFrame) === null)
	);
}
