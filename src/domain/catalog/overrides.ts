import { normalizeMake } from "@/domain/vehicle/makes";
import { getModelKey, listModelKeys } from "@/domain/vehicle/modelName";
import type { Override } from "./catalogSchema";
import type { VehicleCriteria } from "./codeInfo";
import { appliesToFuel } from "./fuelAdvice";

/** Returns the overrides for `vehicle`, most specific first: a model before a whole make, then the fewest years. */
export function listOverrides(overrides: Override[], vehicle: VehicleCriteria): Override[] {
	const { year, fuel } = vehicle;
	if (!vehicle.make || year === undefined) return [];

	const make = normalizeMake(vehicle.make);
	const candidates = overrides.filter(
		(override) =>
			override.make === make &&
			year >= override.yearFrom &&
			year <= override.yearTo &&
			appliesToFuel(override, fuel) &&
			appliesToModel(override, vehicle.model ?? ""),
	);
	return candidates.sort(compareSpecificity);
}

function appliesToModel({ make, models }: Override, typedModel: string): boolean {
	if (!models) return true;
	const modelKeys = listModelKeys(typedModel, make);
	return models.some((model) => modelKeys.includes(getModelKey(model)));
}

function compareSpecificity(a: Override, b: Override): number {
	if (Boolean(a.models) !== Boolean(b.models)) return a.models ? -1 : 1;
	return a.yearTo - a.yearFrom - (b.yearTo - b.yearFrom);
}
