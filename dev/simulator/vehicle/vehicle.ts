import type { Ecu, Scenario } from "../scenarios/scenario";
import { type EngineConditions, getEngineConditions } from "./engineModel";
import { clearFaultMemory, recordDistance, recordFailedTests, recordPassedTests } from "./faultMemory";

/** An immutable snapshot: every change produces a new object. */
export interface VehicleState {
	isIgnitionOn: boolean;
	isEngineRunning: boolean;
	speedKmPerHour: number;
	odometerKm: number;
	isRepaired: boolean;
	ecus: Ecu[];
}

export interface VehicleControls {
	getState(): VehicleState;
	/** Switching off also stops the engine. */
	setIgnition(isOn: boolean): void;
	/** Starting also switches the ignition on. */
	setEngineRunning(isRunning: boolean): void;
	setSpeed(kmPerHour: number): void;
	/** Completes a trip at once: counters and monitors advance, faults are retested, and the speed ends at 0. */
	driveDistance(km: number): void;
	/** Removes the cause of the scenario's codes. The fault memory changes only on a clear or a trip. */
	repairFaults(): void;
	/** Undoes any repair and sets the scenario's codes again. */
	repeatFaults(): void;
}

export interface Vehicle extends VehicleControls {
	loadScenario(scenario: Scenario): void;
	getConditions(): EngineConditions;
	clearEcu(ecuIndex: number): void;
}

const INITIAL_ODOMETER_KM = 128_400;
const LEAN_MIXTURE_CODE = "P0171";

function createInitialState({ isIgnitionOn, isEngineRunning, speedKmPerHour, ecus }: Scenario): VehicleState {
	return { isIgnitionOn, isEngineRunning, speedKmPerHour, ecus, odometerKm: INITIAL_ODOMETER_KM, isRepaired: false };
}

function hasLeanMixtureCode({ storedCodes, pendingCodes }: Ecu): boolean {
	return storedCodes.includes(LEAN_MIXTURE_CODE) || pendingCodes.includes(LEAN_MIXTURE_CODE);
}

export function createVehicle(initialScenario: Scenario): Vehicle {
	const startTimeMs = Date.now();
	let initialEcus = initialScenario.ecus;
	let state = createInitialState(initialScenario);

	function updateState(changes: Partial<VehicleState>): void {
		state = { ...state, ...changes };
	}

	function retestEcus(isRepaired: boolean): Ecu[] {
		const recordTests = isRepaired ? recordPassedTests : recordFailedTests;
		return state.ecus.map((ecu, index) => recordTests(ecu, initialEcus[index] ?? ecu));
	}

	return {
		getState: () => state,
		setIgnition: (isOn) => updateState({ isIgnitionOn: isOn, isEngineRunning: isOn && state.isEngineRunning }),
		setEngineRunning: (isRunning) =>
			updateState({ isEngineRunning: isRunning, isIgnitionOn: isRunning || state.isIgnitionOn }),
		setSpeed: (kmPerHour) => updateState({ speedKmPerHour: kmPerHour }),
		driveDistance: (km) =>
			updateState({
				speedKmPerHour: 0,
				odometerKm: state.odometerKm + km,
				ecus: retestEcus(state.isRepaired).map((ecu) => recordDistance(ecu, km)),
			}),
		repairFaults: () => updateState({ isRepaired: true }),
		repeatFaults: () => updateState({ isRepaired: false, ecus: retestEcus(false) }),
		loadScenario: (scenario) => {
			initialEcus = scenario.ecus;
			state = createInitialState(scenario);
		},
		getConditions: () =>
			getEngineConditions({
				timeSeconds: (Date.now() - startTimeMs) / 1000,
				isEngineRunning: state.isEngineRunning,
				speedKmPerHour: state.speedKmPerHour,
				hasAirLeak: !state.isRepaired && initialEcus.some(hasLeanMixtureCode),
			}),
		clearEcu: (ecuIndex) =>
			updateState({ ecus: state.ecus.map((ecu, index) => (index === ecuIndex ? clearFaultMemory(ecu) : ecu)) }),
	};
}
