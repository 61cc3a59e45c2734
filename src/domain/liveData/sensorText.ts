import type { UnitPreferences } from "@/domain/settings/settings";
import { convertQuantity, formatNumber, getUnitSymbol } from "@/domain/units/quantity";
import type { Unit } from "@/domain/units/unit";
import { t } from "@/i18n";
import type { Extent } from "./series";

/** Fuel trims are corrections in either direction, so a positive one shows its sign. */
const SIGNED_PIDS = ["06", "07", "08", "09", "55", "56", "57", "58"];

export interface SensorFormat {
	pid: string;
	unit: Unit;
	decimals: number;
}

export function getSensorName(pid: string): string {
	return t(`sensors.${pid}.name`, { defaultValue: pid });
}

/** Fits one line of a tile. */
export function getShortSensorName(pid: string): string {
	return t(`sensors.${pid}.shortName`, { defaultValue: pid });
}

export function getDisplayUnitSymbol(unit: Unit, preferences: UnitPreferences): string {
	return getUnitSymbol(convertQuantity({ value: 0, unit }, preferences).unit);
}

/** Returns the metric `value` in the user's units, without the unit's symbol. */
export function formatSensorValue(
	value: number,
	{ pid, unit, decimals }: SensorFormat,
	preferences: UnitPreferences,
): string {
	const sign = value > 0 && SIGNED_PIDS.includes(pid) ? "+" : "";
	return sign + formatNumber(convertQuantity({ value, unit }, preferences).value, decimals);
}

export function formatExtent(
	{ min, max }: Extent,
	sensor: SensorFormat,
	preferences: UnitPreferences,
): { min: string; max: string } {
	return { min: formatSensorValue(min, sensor, preferences), max: formatSensorValue(max, sensor, preferences) };
}

/** True when the sensor's names, or its workshop abbreviation such as "O2 B1S1", contain every word of `query`. */
export function matchesSensorQuery(pid: string, query: string): boolean {
	const abbreviation = t(`sensors.${pid}.abbreviation`, { defaultValue: "" });
	const names = `${getSensorName(pid)} ${getShortSensorName(pid)} ${abbreviation}`.toLowerCase();
	return query
		.toLowerCase()
		.split(/[\s,-]+/)
		.every((word) => names.includes(word));
}
