import { buildKnownModules } from "@/domain/modules/knownModules";
import { listModuleEntries } from "@/domain/modules/moduleEntries";
import { scanModules } from "@/obd/modules/moduleScanner";
import { settleWithFakeTimers } from "./settleWithFakeTimers";
import { openSimulatedSession } from "./simulatedSession";

/** Opens a simulated session, with functions that scan its modules. Needs fake timers. */
export async function openModuleSession(scenario, sessionOptions) {
	const simulated = await settleWithFakeTimers(openSimulatedSession(scenario, sessionOptions));
	const defaults = { savedMake: scenario.vehicleDetails.make, knownModules: null, mode: "automatic" };

	function runScan(options) {
		simulated.busRequests.length = 0;
		return settleWithFakeTimers(scanModules(simulated.session, { ...defaults, ...options }));
	}

	return {
		...simulated,
		runScan,
		runRescan: (reading, options) => runScan({ knownModules: buildKnownModules("5NPDH4AEG", reading), ...options }),
		/** The requests of the latest scan, without its speed checks. */
		listModuleRequests: () => simulated.busRequests.filter(({ data }) => !data.startsWith("01")),
	};
}

/** Returns the outcome of each system, such as `{ abs: "read" }`. */
export function getOutcomes(reading) {
	return Object.fromEntries(
		listModuleEntries(reading).map(({ system, outcome }) => [system ?? "unidentified", outcome]),
	);
}
