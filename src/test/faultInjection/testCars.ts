import { addStoredCodes, LEGACY_ECU, PETROL_ECU, TRANSMISSION_ECU } from "../../../dev/simulator/scenarios/ecus";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";

/** The engine ECU's constant sensors. No two values are equal, so a sample under the wrong PID is detected. */
export const FIXED_SENSORS = {
	"04": { data: "33", value: 20 },
	"05": { data: "7B", value: 83 },
	"0B": { data: "41", value: 65 },
	"0F": { data: "04", value: -36 },
	"10": { data: "0D05", value: 33.33 },
	"11": { data: "66", value: 40 },
	"42": { data: "36B0", value: 14 },
};

const ENGINE_PID_DATA = Object.fromEntries(Object.entries(FIXED_SENSORS).map(([pid, { data }]) => [pid, data]));
/** Differs from the engine's data, so a sample from the wrong ECU is detected. */
const OTHER_ECU_PID_DATA = { "05": "78", "42": "2EE0" };

/** `scenarioName` selects the adapter and the saved vehicle. `overrides` changes the simulated car. */
function buildTestCar(scenarioName, overrides = {}) {
	const scenario = { ...SCENARIOS[scenarioName], ...overrides };
	const ecus = scenario.ecus.map((ecu, index) => ({
		...ecu,
		fixedPidData: index === 0 ? ENGINE_PID_DATA : OTHER_ECU_PID_DATA,
	}));
	return { ...scenario, scenarioName, ecus };
}

const UNCHANGED_SCENARIO_NAMES = [
	...["misfire", "pending-only", "not-ready", "diesel", "hybrid", "moving", "unknown-modules"],
	...["two-ecu-29bit", "k-line", "kwp", "j1850-pwm", "j1850-vpw"],
	...["defective-clone", "caf0-default"],
];

/** Covers all nine protocols. In the added cars, losing one line of a response leaves a plausible, better result. */
export const TEST_CARS = {
	...Object.fromEntries(UNCHANGED_SCENARIO_NAMES.map((name) => [name, buildTestCar(name)])),
	"two-ecu-pending-only": buildTestCar("pending-only", {
		protocol: "8",
		ecus: [{ ...PETROL_ECU, pendingCodes: ["P0171"] }, TRANSMISSION_ECU],
	}),
	"two-ecu-engine-fault": buildTestCar("two-ecu-29bit", {
		protocol: "9",
		ecus: [addStoredCodes(PETROL_ECU, ["P0133", "P0171", "P0301", "P0420"]), TRANSMISSION_ECU],
	}),
	"two-ecu-kwp": buildTestCar("kwp", {
		protocol: "4",
		ecus: [
			{ ...LEGACY_ECU, pendingCodes: ["P0133", "P0171", "P0301", "P0420"] },
			{ ...TRANSMISSION_ECU, supportedPids: [0x01, 0x05, 0x0c, 0x0d], permanentCodes: null },
		],
	}),
};

/** Returns the distinct, sorted codes of `ecus`. Each of `kinds` is "stored", "pending" or "permanent". */
export function listEcuCodes(ecus, ...kinds) {
	return [...new Set(ecus.flatMap((ecu) => kinds.flatMap((kind) => ecu[`${kind}Codes`] ?? [])))].sort();
}
