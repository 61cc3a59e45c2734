import { listActiveCodes } from "@/domain/codes/codeChanges";
import type { CodeReading, CodeScan } from "@/domain/codes/codeScan";
import { evaluateFindings, type FindingKind, type Findings } from "./findings";

/** Most serious first. */
const CONCERNS = ["fault", "recentClear", "earlierFault", "incompleteMonitors"] as const;

/** What one or more flagged findings point to. */
type Concern = (typeof CONCERNS)[number];
export type UsedCarVerdict = Concern | "clearedFault" | "inconclusive" | "nothingFound";

export interface UsedCarCheck {
	scan: CodeScan;
	findings: Findings;
	/** Most serious first. */
	concerns: Concern[];
	verdict: UsedCarVerdict;
}

export function evaluateUsedCar(scan: CodeScan): UsedCarCheck {
	const findings = evaluateFindings(scan.reading);
	const concerns = listConcerns(findings, scan.reading);
	return { scan, findings, concerns, verdict: selectVerdict(scan, findings, concerns) };
}

function listConcerns(findings: Findings, reading: CodeReading): Concern[] {
	const isFlagged = (kind: FindingKind): boolean => findings[kind] === "flagged";
	const activeCodes = listActiveCodes(reading);
	const hasPermanentOnlyCode = reading.permanent.codes.some((code) => !activeCodes.includes(code));
	const isPresent: Record<Concern, boolean> = {
		fault: isFlagged("warningLight") || activeCodes.length > 0,
		recentClear: isFlagged("distanceSinceClear") || isFlagged("warmUpsSinceClear"),
		earlierFault: hasPermanentOnlyCode || (isFlagged("distanceWithLightOn") && !isFlagged("warningLight")),
		incompleteMonitors: isFlagged("monitors"),
	};
	return CONCERNS.filter((concern) => isPresent[concern]);
}

function selectVerdict({ status }: CodeScan, findings: Findings, [mainConcern]: Concern[]): UsedCarVerdict {
	if (mainConcern === "recentClear" && findings.permanentCodes === "flagged") return "clearedFault";
	if (mainConcern) return mainConcern;
	const isFullyReported = status === "complete" && Object.values(findings).every((state) => state === "normal");
	return isFullyReported ? "nothingFound" : "inconclusive";
}
