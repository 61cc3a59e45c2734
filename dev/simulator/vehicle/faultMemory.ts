import type { Ecu } from "../scenarios/scenario";
import { canMonitorComplete } from "./monitors";

const KM_PER_WARM_UP = 25;

/** Applies service 04, which erases everything except permanent codes. */
export function clearFaultMemory(ecu: Ecu): Ecu {
	return {
		...ecu,
		isMilOn: false,
		storedCodes: [],
		pendingCodes: [],
		freezeFrame: null,
		selfTests: ecu.selfTests.map((test) => ({ ...test, value: 0, minimum: 0, maximum: 0 })),
		incompleteMonitors: ecu.supportedMonitors,
		distanceSinceClearKm: 0,
		distanceWithMilKm: 0,
		warmUpCount: 0,
	};
}

/** Sets the faults of `initialEcu` again. */
export function recordFailedTests(ecu: Ecu, initialEcu: Ecu): Ecu {
	const { isMilOn, storedCodes, pendingCodes, permanentCodes, freezeFrame, selfTests } = initialEcu;
	return { ...ecu, isMilOn, storedCodes, pendingCodes, permanentCodes, freezeFrame, selfTests };
}

/** Stored codes remain until a clear: a real ECU keeps them for 40 warm-ups after the light goes off. */
export function recordPassedTests(ecu: Ecu, initialEcu: Ecu): Ecu {
	return {
		...ecu,
		isMilOn: false,
		pendingCodes: [],
		permanentCodes: ecu.permanentCodes === null ? null : [],
		selfTests: initialEcu.selfTests.map((test) => ({ ...test, value: test.valueAfterRepair ?? test.value })),
	};
}

export function recordDistance(ecu: Ecu, distanceKm: number): Ecu {
	const drivenEcu = {
		...ecu,
		distanceSinceClearKm: ecu.distanceSinceClearKm + distanceKm,
		distanceWithMilKm: ecu.distanceWithMilKm + (ecu.isMilOn ? distanceKm : 0),
		warmUpCount: ecu.warmUpCount + Math.ceil(distanceKm / KM_PER_WARM_UP),
	};
	const incompleteMonitors = ecu.incompleteMonitors.filter((name) => !canMonitorComplete(name, drivenEcu));
	return { ...drivenEcu, incompleteMonitors };
}
