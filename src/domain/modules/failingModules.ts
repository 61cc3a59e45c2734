import { isModuleScanFinished, type ModuleCode, type ModuleResult, type ModuleScan } from "./moduleScan";

export interface FailingModule {
	/** Its `codes` are only those that were failing. */
	module: ModuleResult;
	/** The scan that last read it. */
	scan: ModuleScan;
}

export function isFailingNow({ status }: ModuleCode): boolean {
	return status === "failingNow";
}

/**
 * Returns the modules that had a failing code when they were last read. `scans` is newest first. Only a later read of
 * the same module closes a code: a cancelled scan, a refusal or silence does not.
 */
export function listFailingModules(scans: ModuleScan[]): FailingModule[] {
	const latestReads = new Map<string, FailingModule>();
	for (const scan of scans) {
		for (const module of scan.reading.modules) {
			if (module.outcome !== "read" || latestReads.has(module.requestId)) continue;
			latestReads.set(module.requestId, { module: { ...module, codes: module.codes.filter(isFailingNow) }, scan });
		}
	}
	return [...latestReads.values()].filter(({ module }) => module.codes.length > 0);
}

export function countFailingCodes(failingModules: FailingModule[]): number {
	return failingModules.flatMap(({ module }) => module.codes).length;
}

/** True when `scan` read every module that has ever been read, so that no older scan affects `listFailingModules`. */
export function isEveryModuleCurrent(scan: ModuleScan): boolean {
	const readableModules = scan.reading.modules.filter(({ readRequest }) => readRequest !== null);
	return (
		isModuleScanFinished(scan) &&
		readableModules.length > 0 &&
		readableModules.every(({ outcome }) => outcome === "read")
	);
}
