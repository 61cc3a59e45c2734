import {
	addStoredCodes,
	DIESEL_ECU,
	HYBRID_CONTROL_ECU,
	HYBRID_ENGINE_ECU,
	LEGACY_ECU,
	MISFIRING_ECU,
	PETROL_ECU,
	TRANSMISSION_ECU,
} from "./ecus";
import {
	FORD_AND_MAZDA_MODULES,
	HONDA_MODULES,
	HYUNDAI_MODULES,
	NISSAN_MODULES,
	SKODA_MODULES,
	TOYOTA_MODULES,
	UNLISTED_MODULES,
	VOLKSWAGEN_MODULES,
} from "./modules";
import type { Ecu, Scenario } from "./scenario";

type ScenarioIdentity = Pick<Scenario, "adapterName" | "vehicleDetails" | "vin">;

/** Builds a parked, idling petrol car without faults on 11-bit CAN, unless `overrides` says otherwise. */
function buildScenario(overrides: ScenarioIdentity & Partial<Scenario>): Scenario {
	return {
		adapterVersion: "ELM327 v2.2",
		adapterDefects: {},
		protocol: "6",
		isIgnitionOn: true,
		isEngineRunning: true,
		speedKmPerHour: 0,
		ecus: [PETROL_ECU],
		modules: [],
		...overrides,
	};
}

/** Each VIN has a plausible prefix and an invented serial number. */
export const SCENARIOS = {
	misfire: buildScenario({
		adapterName: "OBDLink CX",
		adapterVersion: "ELM327 v1.4b",
		vehicleDetails: { year: 2016, make: "Hyundai", model: "Elantra", engine: "1.8 L", fuel: "petrol" },
		vin: "5NPDH4AE9GH739182",
		ecus: [MISFIRING_ECU],
		modules: HYUNDAI_MODULES,
	}),
	"pending-only": buildScenario({
		adapterName: "VEEPEAK",
		vehicleDetails: { year: 2014, make: "Mazda", model: "CX-5", engine: "2.5 L", fuel: "petrol" },
		vin: "JM3KE2CY0E0486217",
		ecus: [{ ...PETROL_ECU, pendingCodes: ["P0171"] }],
		modules: FORD_AND_MAZDA_MODULES,
	}),
	healthy: buildScenario({
		adapterName: "IOS-Vlink",
		vehicleDetails: { year: 2018, make: "Volkswagen", model: "Golf", engine: "1.4 TSI", fuel: "petrol" },
		vin: "WVWZZZAUZJW294736",
		modules: VOLKSWAGEN_MODULES,
	}),
	"evap-incomplete": buildScenario({
		adapterName: "vLinker MC-IOS",
		vehicleDetails: { year: 2012, make: "Ford", model: "Focus", engine: "2.0 L", fuel: "petrol" },
		vin: "1FAHP3F25CL358194",
		ecus: [{ ...PETROL_ECU, incompleteMonitors: ["evaporativeSystem"], distanceSinceClearKm: 110, warmUpCount: 5 }],
		modules: FORD_AND_MAZDA_MODULES,
	}),
	"not-ready": buildScenario({
		adapterName: "vLinker FD-IOS",
		vehicleDetails: { year: 2015, make: "Nissan", model: "Altima", engine: "2.5 L", fuel: "petrol" },
		vin: "1N4AL3APXFC571839",
		ecus: [
			{
				...PETROL_ECU,
				incompleteMonitors: ["catalyst", "evaporativeSystem"],
				distanceSinceClearKm: 50,
				warmUpCount: 2,
			},
		],
		modules: NISSAN_MODULES,
	}),
	"two-ecu-29bit": buildScenario({
		adapterName: "OBDBLE",
		vehicleDetails: { year: 2017, make: "Honda", model: "Civic", engine: "2.0 L", fuel: "petrol" },
		vin: "2HGFC2F55HH527461",
		protocol: "7",
		ecus: [addStoredCodes(PETROL_ECU, ["P0420"]), addStoredCodes(TRANSMISSION_ECU, ["P0741"])],
		modules: HONDA_MODULES,
	}),
	diesel: buildScenario({
		adapterName: "Carista",
		vehicleDetails: { year: 2017, make: "Škoda", model: "Octavia", engine: "2.0 TDI", fuel: "diesel" },
		vin: "TMBJJ7NE5H0183597",
		ecus: [{ ...addStoredCodes(DIESEL_ECU, ["P2002"]), pendingCodes: ["P0401"] }],
		modules: SKODA_MODULES,
	}),
	hybrid: buildScenario({
		adapterName: "vLinker BM-IOS",
		vehicleDetails: { year: 2010, make: "Toyota", model: "Prius", engine: "1.8 L", fuel: "hybrid" },
		vin: "JTDKN3DU3A0162845",
		isEngineRunning: false,
		ecus: [HYBRID_ENGINE_ECU, addStoredCodes(HYBRID_CONTROL_ECU, ["P0A80"])],
		modules: TOYOTA_MODULES,
	}),
	"k-line": buildScenario({
		adapterName: "OBD BLE",
		vehicleDetails: { year: 1998, make: "Toyota", model: "Corolla", engine: "1.8 L", fuel: "petrol" },
		vin: null,
		protocol: "3",
		ecus: [addStoredCodes(LEGACY_ECU, ["P0133", "P0135", "P0420", "P0440"])],
	}),
	kwp: buildScenario({
		adapterName: "UniCarScan",
		vehicleDetails: { year: 2005, make: "Kia", model: "Sportage", engine: "2.0 L", fuel: "petrol" },
		vin: "KNDJF724X57148263",
		protocol: "5",
		ecus: [addStoredCodes(LEGACY_ECU, ["P0442"])],
	}),
	"j1850-pwm": buildScenario({
		adapterName: "vLinker FS-IOS",
		vehicleDetails: { year: 1999, make: "Ford", model: "F-150", engine: "4.6 L V8", fuel: "petrol" },
		vin: null,
		protocol: "1",
		ecus: [addStoredCodes(LEGACY_ECU, ["P0171", "P0174"])],
	}),
	"j1850-vpw": buildScenario({
		adapterName: "vLinker MS-IOS",
		vehicleDetails: { year: 1999, make: "Chevrolet", model: "Silverado", engine: "5.3 L V8", fuel: "petrol" },
		vin: "1GCEC14T6XZ194627",
		protocol: "2",
		ecus: [addStoredCodes(LEGACY_ECU, ["P0300"])],
	}),
	"defective-clone": buildScenario({
		adapterName: "OBDII",
		adapterVersion: "ELM327 v1.5",
		adapterDefects: {
			unsupportedCommands: ["ATCAF1", "ATS0", "ATFCSH", "ATFCSM1"],
			hasTwoByteRequestLimit: true,
			hasNoResponseCount: true,
			hasVisiblePadding: true,
			hasInvalidBannerByte: true,
			hasNoResponsePendingWait: true,
		},
		vehicleDetails: { year: 2014, make: "Kia", model: "Soul", engine: "2.0 L", fuel: "petrol" },
		vin: "KNDJP3A52E7063918",
		ecus: [MISFIRING_ECU],
		modules: HYUNDAI_MODULES,
	}),
	"caf0-default": buildScenario({
		adapterName: "Viecar BLE",
		adapterDefects: { hasCaf0Default: true },
		vehicleDetails: { year: 2013, make: "Hyundai", model: "Sonata", engine: "2.4 L", fuel: "petrol" },
		vin: "5NPEB4AC4DH682549",
		// With the engine off, an accidental service 04 succeeds.
		isEngineRunning: false,
		ecus: [MISFIRING_ECU],
		modules: HYUNDAI_MODULES,
	}),
	"ignition-off": buildScenario({
		adapterName: "KONNWEI",
		vehicleDetails: { year: 2016, make: "Ford", model: "Fiesta", engine: "1.6 L", fuel: "petrol" },
		vin: "3FADP4BJ7GM147925",
		isIgnitionOn: false,
		isEngineRunning: false,
		modules: FORD_AND_MAZDA_MODULES,
	}),
	moving: buildScenario({
		adapterName: "LELink2",
		vehicleDetails: { year: 2019, make: "Volkswagen", model: "Tiguan", engine: "2.0 TSI", fuel: "petrol" },
		vin: "WVGZZZ5NZKW836152",
		speedKmPerHour: 30,
		modules: VOLKSWAGEN_MODULES,
	}),
	"unknown-modules": buildScenario({
		adapterName: "TONWON OBD",
		vehicleDetails: { year: 2015, make: "Mitsubishi", model: "Outlander", engine: "2.4 L", fuel: "petrol" },
		vin: "JA4AD3A39FZ015873",
		modules: UNLISTED_MODULES,
	}),
};

export type ScenarioName = keyof typeof SCENARIOS;

/** Returns `scenario` with fields of its engine ECU replaced, such as `{ storedCodes: ["P0420"] }`. */
export function overrideEngineEcu(scenario: Scenario, overrides: Partial<Ecu>): Scenario {
	const [engineEcu, ...otherEcus] = scenario.ecus;
	return { ...scenario, ecus: [{ ...engineEcu, ...overrides }, ...otherEcus] };
}
