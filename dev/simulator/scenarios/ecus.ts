import { parseHexBytes } from "../bytes";
import type { Ecu } from "./scenario";
import { MISFIRE_SELF_TESTS, PASSING_SELF_TESTS } from "./selfTests";

export const PETROL_ECU: Ecu = {
	canId: 0x7e0,
	nodeAddress: 0x10,
	name: "ECM\0-EngineControl",
	ignitionType: "spark",
	supportedPids: parseHexBytes(`
		01 03 04 05 06 07 0B 0C 0D 0E 0F 10 11 13 14 15 1C 1F
		21 2E 2F 30 31 32 33 3C
		41 42 43 44 45 46 47 49 4A 4C 5A 5C 5E
		A6`),
	supportedMonitors: ["catalyst", "evaporativeSystem", "oxygenSensor", "oxygenSensorHeater", "egr"],
	incompleteMonitors: [],
	isMilOn: false,
	storedCodes: [],
	pendingCodes: [],
	permanentCodes: [],
	freezeFrame: null,
	selfTests: PASSING_SELF_TESTS,
	distanceSinceClearKm: 8420,
	distanceWithMilKm: 0,
	warmUpCount: 255,
};

export const MISFIRING_ECU: Ecu = {
	...PETROL_ECU,
	isMilOn: true,
	storedCodes: ["P0301", "P0171"],
	pendingCodes: ["P0128"],
	permanentCodes: ["P0301"],
	freezeFrame: {
		code: "P0301",
		conditions: { loadPercent: 85, rpm: 2840, speedKmPerHour: 72, pedalPercent: 48, longTrimPercent: 14.8 },
	},
	selfTests: MISFIRE_SELF_TESTS,
	distanceWithMilKm: 37,
};

export const DIESEL_ECU: Ecu = {
	...PETROL_ECU,
	ignitionType: "compression",
	supportedPids: parseHexBytes("01 04 05 0C 0D 0F 10 1C 1F 21 23 24 2C 2F 30 31 33 41 42 46 49 4A 5C 5E 70 78 7A 7C"),
	supportedMonitors: [
		"nmhcCatalyst",
		"noxAftertreatment",
		"boostPressure",
		"exhaustGasSensor",
		"particulateFilter",
		"egr",
	],
	selfTests: [],
};

export const HYBRID_ENGINE_ECU: Ecu = {
	...PETROL_ECU,
	supportedPids: parseHexBytes("01 03 04 05 06 07 0B 0C 0D 0E 0F 10 11 13 15 1C 1F 21 2C 2E 30 31 33 34 3C 42 44 46"),
};

/** An engine ECU from before CAN: few PIDs, no distance counters and no permanent codes. */
export const LEGACY_ECU: Ecu = {
	...PETROL_ECU,
	supportedPids: parseHexBytes("01 03 04 05 06 07 0B 0C 0D 0E 0F 11 13 14 15 1C"),
	permanentCodes: null,
	selfTests: [],
};

export const TRANSMISSION_ECU: Ecu = {
	...PETROL_ECU,
	canId: 0x7e1,
	nodeAddress: 0x1e,
	name: "TCM\0-TransmisCtrl",
	supportedPids: parseHexBytes("01 05 0C 0D 21 30 31 42"),
	// Differs from the engine's coolant value, so that a client which mixes the two sources fails.
	fixedPidData: { "05": "78" },
	supportedMonitors: [],
	selfTests: [],
};

export const HYBRID_CONTROL_ECU: Ecu = {
	...PETROL_ECU,
	canId: 0x7e2,
	nodeAddress: 0x12,
	name: "HPCM-HybridPtCtrl",
	supportedPids: parseHexBytes("01 0D 21 30 31 42 5B 9A"),
	supportedMonitors: [],
	selfTests: [],
};

/** Returns `ecu` with the light on, the codes stored, and a cruising freeze frame for the first code. */
export function addStoredCodes(ecu: Ecu, storedCodes: [string, ...string[]]): Ecu {
	const conditions = { loadPercent: 42, rpm: 2150, speedKmPerHour: 84, pedalPercent: 14 };
	return {
		...ecu,
		isMilOn: true,
		storedCodes,
		freezeFrame: { code: storedCodes[0], conditions },
		distanceWithMilKm: 212,
	};
}
