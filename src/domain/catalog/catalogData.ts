import { z } from "zod";
import { type CatalogData, catalogDataSchema } from "./catalogSchema";
import airIntakeCodes from "./data/codes/airIntake.json";
import bodyCodes from "./data/codes/body.json";
import chassisCodes from "./data/codes/chassis.json";
import coolingCodes from "./data/codes/cooling.json";
import electricalCodes from "./data/codes/electrical.json";
import emissionsCodes from "./data/codes/emissions.json";
import engineCodes from "./data/codes/engine.json";
import fuelCodes from "./data/codes/fuel.json";
import hybridCodes from "./data/codes/hybrid.json";
import ignitionCodes from "./data/codes/ignition.json";
import networkCodes from "./data/codes/network.json";
import transmissionCodes from "./data/codes/transmission.json";
import airIntakeComponents from "./data/components/airIntake.json";
import bodyComponents from "./data/components/body.json";
import chassisComponents from "./data/components/chassis.json";
import coolingComponents from "./data/components/cooling.json";
import electricalComponents from "./data/components/electrical.json";
import emissionsComponents from "./data/components/emissions.json";
import engineComponents from "./data/components/engine.json";
import fuelComponents from "./data/components/fuel.json";
import hybridComponents from "./data/components/hybrid.json";
import ignitionComponents from "./data/components/ignition.json";
import networkComponents from "./data/components/network.json";
import transmissionComponents from "./data/components/transmission.json";
import airIntakeConditions from "./data/conditions/airIntake.json";
import bodyConditions from "./data/conditions/body.json";
import chassisConditions from "./data/conditions/chassis.json";
import coolingConditions from "./data/conditions/cooling.json";
import electricalConditions from "./data/conditions/electrical.json";
import emissionsConditions from "./data/conditions/emissions.json";
import engineConditions from "./data/conditions/engine.json";
import fuelConditions from "./data/conditions/fuel.json";
import hybridConditions from "./data/conditions/hybrid.json";
import ignitionConditions from "./data/conditions/ignition.json";
import networkConditions from "./data/conditions/network.json";
import transmissionConditions from "./data/conditions/transmission.json";
import failureModes from "./data/failureModes.json";
import bmwEntries from "./data/manufacturer/bmw.json";
import fordEntries from "./data/manufacturer/ford.json";
import generalMotorsEntries from "./data/manufacturer/generalMotors.json";
import hondaEntries from "./data/manufacturer/honda.json";
import hyundaiEntries from "./data/manufacturer/hyundai.json";
import mazdaEntries from "./data/manufacturer/mazda.json";
import mitsubishiEntries from "./data/manufacturer/mitsubishi.json";
import nissanEntries from "./data/manufacturer/nissan.json";
import stellantisEntries from "./data/manufacturer/stellantis.json";
import subaruEntries from "./data/manufacturer/subaru.json";
import toyotaEntries from "./data/manufacturer/toyota.json";
import volkswagenEntries from "./data/manufacturer/volkswagen.json";
import bmwOverrides from "./data/overrides/bmw.json";
import fordOverrides from "./data/overrides/ford.json";
import generalMotorsOverrides from "./data/overrides/generalMotors.json";
import hondaOverrides from "./data/overrides/honda.json";
import hyundaiOverrides from "./data/overrides/hyundai.json";
import jaguarLandRoverOverrides from "./data/overrides/jaguarLandRover.json";
import mazdaOverrides from "./data/overrides/mazda.json";
import mercedesBenzOverrides from "./data/overrides/mercedesBenz.json";
import mitsubishiOverrides from "./data/overrides/mitsubishi.json";
import nissanOverrides from "./data/overrides/nissan.json";
import renaultOverrides from "./data/overrides/renault.json";
import stellantisOverrides from "./data/overrides/stellantis.json";
import subaruOverrides from "./data/overrides/subaru.json";
import toyotaOverrides from "./data/overrides/toyota.json";
import volkswagenOverrides from "./data/overrides/volkswagen.json";
import volvoOverrides from "./data/overrides/volvo.json";
import positions from "./data/positions.json";
import searchVocabulary from "./data/searchVocabulary.json";
import airIntakeEntries from "./data/written/airIntake.json";
import bodyEntries from "./data/written/body.json";
import chassisEntries from "./data/written/chassis.json";
import coolingEntries from "./data/written/cooling.json";
import electricalEntries from "./data/written/electrical.json";
import emissionsEntries from "./data/written/emissions.json";
import engineEntries from "./data/written/engine.json";
import fuelEntries from "./data/written/fuel.json";
import hybridEntries from "./data/written/hybrid.json";
import ignitionEntries from "./data/written/ignition.json";
import networkEntries from "./data/written/network.json";
import transmissionEntries from "./data/written/transmission.json";

const SYSTEM_FILES: unknown[][] = [
	["engine", engineEntries, engineComponents, engineConditions, engineCodes],
	["ignition", ignitionEntries, ignitionComponents, ignitionConditions, ignitionCodes],
	["fuel", fuelEntries, fuelComponents, fuelConditions, fuelCodes],
	["airIntake", airIntakeEntries, airIntakeComponents, airIntakeConditions, airIntakeCodes],
	["cooling", coolingEntries, coolingComponents, coolingConditions, coolingCodes],
	["emissions", emissionsEntries, emissionsComponents, emissionsConditions, emissionsCodes],
	["transmission", transmissionEntries, transmissionComponents, transmissionConditions, transmissionCodes],
	["electrical", electricalEntries, electricalComponents, electricalConditions, electricalCodes],
	["hybrid", hybridEntries, hybridComponents, hybridConditions, hybridCodes],
	["network", networkEntries, networkComponents, networkConditions, networkCodes],
	["chassis", chassisEntries, chassisComponents, chassisConditions, chassisCodes],
	["body", bodyEntries, bodyComponents, bodyConditions, bodyCodes],
];

const MANUFACTURER_FILES: unknown[][] = [
	bmwEntries,
	fordEntries,
	generalMotorsEntries,
	hondaEntries,
	hyundaiEntries,
	mazdaEntries,
	mitsubishiEntries,
	nissanEntries,
	stellantisEntries,
	subaruEntries,
	toyotaEntries,
	volkswagenEntries,
];

const OVERRIDE_FILES: unknown[][] = [
	bmwOverrides,
	fordOverrides,
	generalMotorsOverrides,
	hondaOverrides,
	hyundaiOverrides,
	jaguarLandRoverOverrides,
	mazdaOverrides,
	mercedesBenzOverrides,
	mitsubishiOverrides,
	nissanOverrides,
	renaultOverrides,
	stellantisOverrides,
	subaruOverrides,
	toyotaOverrides,
	volkswagenOverrides,
	volvoOverrides,
];

/** Returns the bundled JSON files. Throws a ZodError if one does not match its schema. */
export function loadCatalogData(): CatalogData {
	const data: unknown = {
		systems: SYSTEM_FILES.map(([system, writtenEntries, components, conditions, codeMapping]) => ({
			system,
			writtenEntries,
			components,
			conditions,
			codeMapping,
		})),
		failureModes,
		positions,
		manufacturerEntries: MANUFACTURER_FILES.flat(),
		overrides: OVERRIDE_FILES.flat(),
		searchVocabulary,
	};
	// The compiled validator takes half the time of parse, which copies the data. Only parse reports what is invalid.
	return z.validate(z.compile(catalogDataSchema), data) ? data : catalogDataSchema.parse(data);
}
