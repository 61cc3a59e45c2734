import { SCENARIOS, type ScenarioName } from "../simulator/scenarios/scenarios";

export const SCENARIO_SUMMARIES: Record<ScenarioName, string> = {
	misfire: "Misfire under load, and running lean",
	"pending-only": "One pending code",
	healthy: "No engine codes, ready for a test",
	"evap-incomplete": "One readiness check incomplete",
	"not-ready": "Recently cleared, not ready for a test",
	"two-ecu-29bit": "Engine and gearbox codes on 29-bit CAN",
	diesel: "Diesel with a particulate filter code",
	hybrid: "Hybrid with a battery code",
	"k-line": "Four codes on K-line, no VIN",
	kwp: "Small vapour leak on KWP2000",
	"j1850-pwm": "Lean on both banks, J1850 PWM, no VIN",
	"j1850-vpw": "Random misfire on J1850 VPW",
	"defective-clone": "Misfire, read through a defective clone adapter",
	"caf0-default": "Misfire, adapter starts with CAN formatting off",
	"ignition-off": "Ignition off",
	moving: "Moving at 30 km/h",
	"unknown-modules": "Modules that only a search finds",
};

export function formatScenarioModel(scenarioName: ScenarioName): string {
	const { year, make, model } = SCENARIOS[scenarioName].vehicleDetails;
	return `${year} ${make} ${model}`;
}
