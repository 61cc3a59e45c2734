import type { UnitPreferences } from "@/domain/settings/settings";
import { LANGUAGE_TAG, t } from "@/i18n";
import type { Unit } from "./unit";

export interface Quantity {
	value: number;
	unit: Unit;
}

export interface DisplayQuantity {
	value: number;
	unit: Unit | "miles" | "milesPerHour" | "fahrenheit";
}

const KILOMETRES_PER_MILE = 1.609344;

/** Constructing an Intl.NumberFormat is too slow to repeat for each live sample. */
const numberFormatCache: Intl.NumberFormat[] = [];

function getNumberFormat(decimalCount: number): Intl.NumberFormat {
	numberFormatCache[decimalCount] ??= new Intl.NumberFormat(LANGUAGE_TAG, { minimumFractionDigits: decimalCount });
	return numberFormatCache[decimalCount];
}

export function convertQuantity({ value, unit }: Quantity, preferences: UnitPreferences): DisplayQuantity {
	const usesMiles = preferences.distanceUnit === "miles";
	if (unit === "kilometres" && usesMiles) return { value: value / KILOMETRES_PER_MILE, unit: "miles" };
	if (unit === "kilometresPerHour" && usesMiles) return { value: value / KILOMETRES_PER_MILE, unit: "milesPerHour" };
	if (unit === "celsius" && preferences.temperatureUnit === "fahrenheit") {
		return { value: (value * 9) / 5 + 32, unit: "fahrenheit" };
	}
	return { value, unit };
}

export function formatNumber(value: number, decimalCount = 0): string {
	// Adding 0 turns the -0 of a small negative value into 0.
	const roundedValue = Number(value.toFixed(decimalCount)) + 0;
	return getNumberFormat(decimalCount).format(roundedValue);
}

export function getUnitSymbol(unit: DisplayQuantity["unit"]): string {
	return t(`units.symbol.${unit}`);
}

/** Returns `quantity` in the user's units, such as "2,840 rpm" or "196 °F". */
export function formatQuantity(quantity: Quantity, preferences: UnitPreferences, decimalCount = 0): string {
	const { value, unit } = convertQuantity(quantity, preferences);
	return `${formatNumber(value, decimalCount)} ${getUnitSymbol(unit)}`.trim();
}
