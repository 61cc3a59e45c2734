import type { Catalog, CodeInfo, VehicleCriteria } from "@/domain/catalog/codeInfo";
import { CODE_KINDS, type CodeKind, type CodeReading, type FreezeFrame } from "./codeScan";
import { resolveUrgency, URGENCY_ORDER, type Urgency, type UrgencyResolution } from "./urgency";

export interface RatedCode extends UrgencyResolution {
	code: string;
	/** The lists in which the car reported the code. */
	kinds: CodeKind[];
	codeInfo: CodeInfo | null;
	freezeFrame: FreezeFrame | null;
}

export function listDistinctCodes(reading: CodeReading): string[] {
	return [...new Set(CODE_KINDS.flatMap((kind) => reading[kind].codes))];
}

export function rateCode(code: string, reading: CodeReading, catalog: Catalog, vehicle: VehicleCriteria): RatedCode {
	const kinds = CODE_KINDS.filter((kind) => reading[kind].codes.includes(code));
	const codeInfo = catalog.findCode(code, vehicle);
	const freezeFrame = reading.freezeFrames.frames.find((frame) => frame.code === code) ?? null;
	return { code, kinds, codeInfo, freezeFrame, ...resolveUrgency({ codeInfo, kinds, freezeFrame }) };
}

/** Returns each distinct code of `reading`, most serious first. */
export function rateCodes(reading: CodeReading, catalog: Catalog, vehicle: VehicleCriteria): RatedCode[] {
	return listDistinctCodes(reading)
		.map((code) => rateCode(code, reading, catalog, vehicle))
		.sort((left, right) => URGENCY_ORDER.indexOf(left.urgency) - URGENCY_ORDER.indexOf(right.urgency));
}

/** A code that is only permanent is not a current fault: the car erases it once its own test passes. */
export function isAwaitingRetest({ kinds }: RatedCode): boolean {
	return kinds.length === 1 && kinds[0] === "permanent";
}

export function filterActiveCodes(codes: RatedCode[]): RatedCode[] {
	return codes.filter((code) => !isAwaitingRetest(code));
}

/** Counts the current faults of each urgency that has any, most serious first. */
export function countByUrgency(codes: RatedCode[]): { urgency: Urgency; count: number }[] {
	const activeCodes = filterActiveCodes(codes);
	return URGENCY_ORDER.map((urgency) => ({
		urgency,
		count: activeCodes.filter((code) => code.urgency === urgency).length,
	})).filter(({ count }) => count > 0);
}
