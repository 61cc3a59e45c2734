import { isFailingNow } from "./failingModules";
import {
	MODULE_CODE_STATUSES,
	MODULE_SYSTEMS,
	type ModuleCode,
	type ModuleOutcome,
	type ModuleReading,
	type ModuleResult,
	type ModuleSystem,
} from "./moduleScan";

/** A car with a manual gearbox has no transmission module. */
const OPTIONAL_SYSTEMS: (ModuleSystem | null)[] = ["hybrid", "transmission"];

/** One line of the results: a module, or a system for which no module was found. */
export interface ModuleEntry {
	key: string;
	system: ModuleSystem | null;
	/** True when the system has further modules, so that only the address tells them apart. */
	isSystemShared: boolean;
	outcome: ModuleOutcome;
	/** Failing codes first. */
	codes: ModuleCode[];
	module: ModuleResult | null;
	/** The module's address or, without a module, the addresses that were tried for the system. */
	requestIds: string[];
}

/** Lists all seven systems in their fixed order, then the unidentified modules. A system can have several modules. */
export function listModuleEntries(reading: ModuleReading): ModuleEntry[] {
	const listEntries = (system: ModuleSystem | null): ModuleEntry[] =>
		reading.modules.filter((module) => module.system === system).map(buildModuleEntry);
	const systemEntries = MODULE_SYSTEMS.flatMap((system) => {
		const entries = listEntries(system);
		if (entries.length === 0) return [buildMissingEntry(reading, system)];
		return entries.map((entry) => ({ ...entry, isSystemShared: entries.length > 1 }));
	});
	return [...systemEntries, ...listEntries(null)];
}

export function buildModuleEntry(module: ModuleResult): ModuleEntry {
	const { requestId, system, outcome } = module;
	const codes = MODULE_CODE_STATUSES.flatMap((status) => module.codes.filter((code) => code.status === status));
	return { key: requestId, system, isSystemShared: false, outcome, codes, module, requestIds: [requestId] };
}

/** Splits the entries into those with codes (failing ones first), those not read, and those without codes. */
export function groupModuleEntries(reading: ModuleReading): Record<"withCodes" | "notRead" | "noCodes", ModuleEntry[]> {
	const entries = listModuleEntries(reading);
	const failingEntries = entries.filter(({ codes }) => codes.some(isFailingNow));
	return {
		withCodes: [...new Set([...failingEntries, ...entries.filter(({ codes }) => codes.length > 0)])],
		notRead: entries.filter(({ outcome }) => outcome !== "read"),
		noCodes: entries.filter(({ outcome, codes }) => outcome === "read" && codes.length === 0),
	};
}

/** True when only the make's table was tried, and a system that most cars have did not respond. */
export function isSearchAdvised(reading: ModuleReading): boolean {
	const silentEntries = listModuleEntries(reading).filter(({ outcome }) => outcome === "noReply");
	return reading.search.state === "notRun" && silentEntries.some(({ system }) => !OPTIONAL_SYSTEMS.includes(system));
}

/** A system counts only if every one of its modules was read. */
export function countReadSystems(reading: ModuleReading): number {
	const unreadEntries = listModuleEntries(reading).filter(({ outcome }) => outcome !== "read");
	return MODULE_SYSTEMS.filter((system) => !unreadEntries.some((entry) => entry.system === system)).length;
}

function buildMissingEntry(reading: ModuleReading, system: ModuleSystem): ModuleEntry {
	const probes = reading.failedProbes.filter((probe) => probe.system === system);
	const probeOutcomes = probes.map(({ outcome }) => outcome);
	const outcome = getMissingOutcome(reading, system, probeOutcomes);
	return {
		key: system,
		isSystemShared: false,
		system,
		outcome,
		codes: [],
		module: null,
		requestIds: probes.map(({ requestId }) => requestId),
	};
}

function getMissingOutcome(
	{ unreachableSystems, stopReason, search }: ModuleReading,
	system: ModuleSystem,
	probeOutcomes: ModuleOutcome[],
): ModuleOutcome {
	if (unreachableSystems.includes(system)) return "notReachable";
	if (probeOutcomes.length > 0) return probeOutcomes.find((outcome) => outcome !== "noReply") ?? "noReply";
	if (stopReason === "adapterUnsupported") return "adapterUnsupported";
	return search.state === "complete" || search.state === "skipped" ? "noReply" : "notChecked";
}
