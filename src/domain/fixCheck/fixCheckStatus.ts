import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { CodeScan } from "@/domain/codes/codeScan";
import type { RatedCode } from "@/domain/codes/ratedCode";
import { type CodeProgress, evaluateCodeProgress } from "./codeProgress";
import type { FixCheck, Observation } from "./fixCheck";

export type FixCheckState = CodeProgress["state"];

const STATE_PRECEDENCE: FixCheckState[] = ["returned", "watching", "held"];
const VERDICT_DISPLAY_DAY_COUNT = 14;

export interface FixCheckStatus {
	fixCheck: FixCheck;
	/** The code that sets the state of the whole Fix Check. */
	decidingCode: CodeProgress;
	/** In order of precedence, so `decidingCode` is first. */
	codes: CodeProgress[];
}

/** The fix has returned if any code has, and has held only when every code has. */
export function evaluateFixCheck(fixCheck: FixCheck): FixCheckStatus {
	const codes = fixCheck.codes.map((code) => evaluateCodeProgress(code, fixCheck.observations)).sort(comparePrecedence);
	const [decidingCode] = codes;
	if (!decidingCode) throw new Error(`Fix Check with id=${fixCheck.id} has no codes`);
	return { fixCheck, decidingCode, codes };
}

/**
 * Returns `fixCheck` with `observation` added, or null when it cannot change any code's state. A scan is saved after
 * each of its steps, so a later observation replaces an earlier one of the same scan.
 */
export function addObservation(fixCheck: FixCheck, observation: Observation): FixCheck | null {
	const [baseline, ...laterObservations] = fixCheck.observations;
	const otherObservations = laterObservations.filter(({ scanId }) => scanId !== observation.scanId);
	const isRelevant = fixCheck.codes.some((code) => {
		const { state } = evaluateCodeProgress(code, [baseline, ...otherObservations]);
		return state === "watching" || (state === "held" && observation.activeCodes.includes(code));
	});
	return isRelevant ? { ...fixCheck, observations: [baseline, ...otherObservations, observation] } : null;
}

/**
 * Returns, in order of precedence, the Fix Checks that are watching, and those with a recent verdict that no later
 * clear has superseded.
 */
export function listCurrentFixChecks(fixChecks: FixCheck[], now: Date): FixCheckStatus[] {
	function isCurrent({ decidingCode, fixCheck }: FixCheckStatus): boolean {
		if (decidingCode.state === "watching") return true;
		const { decidedAt } = decidingCode;
		const isSuperseded = fixChecks.some(({ id, startedAt }) => id !== fixCheck.id && startedAt > decidedAt);
		return !isSuperseded && differenceInCalendarDays(now, decidedAt) <= VERDICT_DISPLAY_DAY_COUNT;
	}
	return fixChecks
		.map(evaluateFixCheck)
		.filter(isCurrent)
		.sort((left, right) => comparePrecedence(left.decidingCode, right.decidingCode));
}

/** Returns the Fix Check that `scan` tested. A verdict from an earlier scan may be about another fault. */
export function findTestedFixCheck(statuses: FixCheckStatus[], scan: CodeScan | null): FixCheckStatus | null {
	const isTested = ({ decidingCode }: FixCheckStatus): boolean =>
		decidingCode.state === "watching" || decidingCode.decidedAt === scan?.startedAt;
	return statuses.find(isTested) ?? null;
}

/** Returns the cleared fixNow codes with no clean scan yet. They may be unrepaired, which makes driving unsafe. */
export function listUntestedFixNowCodes({ codes }: FixCheckStatus, codesBeforeClear: RatedCode[]): string[] {
	const untestedCodes = codes
		.filter((progress) => progress.state === "watching" && progress.cleanScanCount === 0)
		.map(({ code }) => code);
	return codesBeforeClear
		.filter(({ code, urgency }) => urgency === "fixNow" && untestedCodes.includes(code))
		.map(({ code }) => code);
}

/** Within one state, the code that is furthest from a verdict or has the latest verdict comes first. */
function comparePrecedence(left: CodeProgress, right: CodeProgress): number {
	const stateOrder = STATE_PRECEDENCE.indexOf(left.state) - STATE_PRECEDENCE.indexOf(right.state);
	if (left.state === "watching" && right.state === "watching") {
		const requirementOrder = Number(left.requirement === null) - Number(right.requirement === null);
		return left.cleanScanCount - right.cleanScanCount || requirementOrder;
	}
	if (left.state === "watching" || right.state === "watching") return stateOrder;
	return stateOrder || Date.parse(right.decidedAt) - Date.parse(left.decidedAt);
}
