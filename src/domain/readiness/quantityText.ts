import type { UnitPreferences } from "@/domain/settings/settings";
import { convertQuantity, formatNumber, formatQuantity, getUnitSymbol } from "@/domain/units/quantity";
import type { Unit } from "@/domain/units/unit";
import { t } from "@/i18n";

/** The values at which PIDs 21 and 31, and PID 30, saturate. */
const MAX_DISTANCE_COUNTER_KM = 65_535;
const MAX_WARM_UP_COUNT = 255;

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

export function formatDistanceCounter(distanceKm: number, preferences: UnitPreferences): string {
	const value = formatQuantity({ value: distanceKm, unit: "kilometres" }, preferences);
	return distanceKm >= MAX_DISTANCE_COUNTER_KM ? t("readiness.counterAtLimit", { value }) : value;
}

export function formatWarmUpCounter(warmUpCount: number): string {
	const value = formatNumber(warmUpCount);
	return warmUpCount >= MAX_WARM_UP_COUNT ? t("readiness.counterAtLimit", { value }) : value;
}
