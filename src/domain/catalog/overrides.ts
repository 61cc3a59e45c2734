import { normalizeMake } from "@/domain/vehicle/makes";
import { getModelKey, listModelKeys } from "@/domain/vehicle/modelName";
import type { Override } from "./catalogSchema";
import type { VehicleCriteria } from "./codeInfo";
import { appliesToFuel } from "./fuelAdvice";

/** Returns the most specific override for `code` on `vehicle`: a model before a whole make, then the fewest years. */
export function findOverride(overrides: Override[], code: string, vehicle: VehicleCriteria): Override | null {
	const { year, fuel } = vehicle;
	if (!vehicle.make || year === undefined) return null;

	const make = normalizeMake(vehicle.make);
	const candidates = overrides.filter(
		(override) =>
			override.make === make &&
			override.codes.includes(code) &&
			year >= override.yearFrom &&
			year <= override.yearTo &&
			appliesToFuel(override, fuel) &&
			appliesToModel(override, vehicle.model ?? ""),
	);
	return candidates.sort(compareSpecificity)[0] ?? null;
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
