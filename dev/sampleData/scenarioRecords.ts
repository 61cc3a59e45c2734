import type { Adapter } from "@/domain/adapter/adapter";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { SCENARIOS, type ScenarioName } from "../simulator/scenarios/scenarios";

/** Returns the saved vehicle that a user would add for a simulated car. */
export function buildScenarioVehicle(scenarioName: ScenarioName, id: string): Vehicle {
	return {
		...SCENARIOS[scenarioName].vehicleDetails,
		id,
		nickname: "",
		region: "other",
		inspectionRules: "general",
		paintColor: "blue",
		vinPattern: null,
		createdAt: new Date().toISOString(),
	};
}

/** Returns the adapter that is plugged into a simulated car. */
export function buildScenarioAdapter(scenarioName: ScenarioName, id: string): Adapter {
	return {
		id,
		name: SCENARIOS[scenarioName].adapterName,
		address: { transport: "ble", bleId: scenarioName },
		lastVersion: null,
		lastProtocol: null,
	};
}
