import type { UnitPreferences } from "@/domain/settings/settings";
import { convertQuantity, formatNumber, getUnitSymbol } from "./quantity";
import type { Unit } from "./unit";

export interface Estimate {
	values: [value: number] | [min: number, max: number];
	unit: Unit;
	/** Applied after conversion to the user's units. */
	roundingStep: number;
}

/** Returns a rounded value or range in the user's units, such as "20 mph" or "50–60 mph". */
export function formatEstimate({ values, unit, roundingStep }: Estimate, preferences: UnitPreferences): string {
	const numbers = values
		.map((value) => convertQuantity({ value, unit }, preferences).value)
		.map((value) => formatNumber(Math.round(value / roundingStep) * roundingStep));
	const displayUnit = convertQuantity({ value: values[0], unit }, preferences).unit;
	return `${numbers.join("–")} ${getUnitSymbol(displayUnit)}`;
}

export function formatDistanceEstimate(distancesKm: Estimate["values"], preferences: UnitPreferences): string {
	return formatEstimate({ values: distancesKm, unit: "kilometres", roundingStep: 10 }, preferences);
}
