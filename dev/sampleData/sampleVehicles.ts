import type { Vehicle } from "@/domain/vehicle/vehicle";
import { addStoredCodes, PETROL_ECU } from "../simulator/scenarios/ecus";
import type { Ecu } from "../simulator/scenarios/scenario";
import { SCENARIOS, type ScenarioName } from "../simulator/scenarios/scenarios";
import type { SampleActionName } from "./sampleActions";

interface SampleSession {
	ageDays: number;
	/** Replaces the state of the car's engine ECU before `actions` run. */
	engineEcu?: Ecu;
	actions: SampleActionName[];
}

export interface SampleVehicle extends Pick<Vehicle, "id" | "nickname" | "paintColor"> {
	scenarioName: ScenarioName;
	/** Oldest first. The last one leaves the car with its scenario's codes, so that a new scan continues the history. */
	sessions: SampleSession[];
}

export const SAMPLE_VEHICLES: [SampleVehicle, ...SampleVehicle[]] = [
	{
		id: "00000000-0000-4000-8000-000000000001",
		nickname: "Daily",
		paintColor: "blue",
		scenarioName: "misfire",
		sessions: [
			{ ageDays: 160.2, engineEcu: PETROL_ECU, actions: ["checkUsedCar"] },
			{ ageDays: 74.1, actions: ["checkReadiness"] },
			{ ageDays: 18.3, engineEcu: { ...PETROL_ECU, pendingCodes: ["P0171"] }, actions: ["scanCodes"] },
			{ ageDays: 0.02, engineEcu: SCENARIOS.misfire.ecus[0], actions: ["scanCodes", "scanSelfTests", "scanModules"] },
		],
	},
	{
		id: "00000000-0000-4000-8000-000000000002",
		nickname: "Weekender",
		paintColor: "red",
		scenarioName: "healthy",
		sessions: [
			{ ageDays: 41.1, engineEcu: addStoredCodes(PETROL_ECU, ["P0135"]), actions: ["scanCodes"] },
			{ ageDays: 35.2, actions: ["repairFaults", "clearCodes"] },
			{ ageDays: 28.1, actions: ["driveTrip", "checkFix"] },
			{ ageDays: 16.3, actions: ["driveTrip", "checkFix"] },
			{ ageDays: 6.2, actions: ["driveTrip", "checkFix", "scanModules"] },
		],
	},
	{
		id: "00000000-0000-4000-8000-000000000003",
		nickname: "Work car",
		paintColor: "grey",
		scenarioName: "diesel",
		sessions: [
			{ ageDays: 23.2, actions: ["clearCodes"] },
			{ ageDays: 9.1, actions: ["driveTrip", "checkFix"] },
		],
	},
	{
		id: "00000000-0000-4000-8000-000000000004",
		nickname: "",
		paintColor: "white",
		scenarioName: "not-ready",
		sessions: [
			{ ageDays: 12.1, engineEcu: addStoredCodes(PETROL_ECU, ["P0133"]), actions: ["scanCodes"] },
			{ ageDays: 3.2, actions: ["repairFaults", "clearCodes"] },
			{ ageDays: 1.1, actions: ["driveTrip", "checkReadiness"] },
		],
	},
];
