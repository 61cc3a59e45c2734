import { type MonitorName, NON_CONTINUOUS_MONITORS } from "@/domain/readiness/monitorStatus";
import { findUnmetRequirement, hasMemoryReset, type ReferenceScans, type Requirement } from "./cleanScan";
import { type FixCheck, type Observation, REQUIRED_CLEAN_SCAN_COUNT } from "./fixCheck";

interface WatchedCode {
	code: string;
	state: "watching";
	cleanScanCount: number;
	/** Null when the next complete scan without the code will count. */
	requirement: Requirement | null;
	/** The count restarted because something other than this app erased the car's memory. */
	hasRestarted: boolean;
}

interface DecidedCode {
	code: string;
	state: "held" | "returned";
	decidedAt: string;
}

export type CodeProgress = WatchedCode | DecidedCode;

interface CleanScanCounter extends ReferenceScans {
	latest: Observation;
	cleanScanCount: number;
	hasRestarted: boolean;
}

export function evaluateCodeProgress(code: string, observations: FixCheck["observations"]): CodeProgress {
	const recurrence = observations.find(({ activeCodes }) => activeCodes.includes(code));
	if (recurrence) return { code, state: "returned", decidedAt: recurrence.scannedAt };

	const [baseline, ...laterObservations] = observations;
	let counter = createCounter(baseline);
	for (const observation of laterObservations) {
		counter = advanceCounter(counter, code, observation);
		if (counter.cleanScanCount === REQUIRED_CLEAN_SCAN_COUNT) {
			return { code, state: "held", decidedAt: observation.scannedAt };
		}
	}
	const { cleanScanCount, hasRestarted, latest } = counter;
	const requirement = findUnmetRequirement(code, latest, counter);
	return { code, state: "watching", cleanScanCount, hasRestarted, requirement };
}

/** Returns the non-continuous monitors that any of `codes` is waiting for. */
export function listAwaitedMonitors(codes: CodeProgress[]): MonitorName[] {
	const monitors = codes.flatMap((progress) =>
		progress.state === "watching" && progress.requirement?.kind === "monitor" ? [progress.requirement.monitor] : [],
	);
	return [...new Set(monitors)].filter((monitor) => NON_CONTINUOUS_MONITORS.includes(monitor));
}

function createCounter(baseline: Observation): CleanScanCounter {
	return { baseline, checkpoint: baseline, latest: baseline, cleanScanCount: 0, hasRestarted: false };
}

function advanceCounter(counter: CleanScanCounter, code: string, observation: Observation): CleanScanCounter {
	// This app scans before it clears, so its own clear cannot have hidden a recurrence.
	if (observation.isAfterClear) return { ...createCounter(observation), cleanScanCount: counter.cleanScanCount };
	if (observation.emissionsStatus.state !== "complete") return counter;
	if (hasMemoryReset(counter.latest, observation) || hasMemoryReset(counter.checkpoint, observation)) {
		return { ...createCounter(observation), hasRestarted: true };
	}

	const isClean = observation.hasAllCodes && findUnmetRequirement(code, observation, counter) === null;
	if (!isClean) return { ...counter, latest: observation };
	return { ...counter, latest: observation, checkpoint: observation, cleanScanCount: counter.cleanScanCount + 1 };
}
