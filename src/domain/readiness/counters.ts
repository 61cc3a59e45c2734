import type { UnitPreferences } from "@/domain/settings/settings";
import { formatNumber, formatQuantity } from "@/domain/units/quantity";
import { t } from "@/i18n";

/** The value at which PIDs 21 and 31 saturate. */
export const MAX_DISTANCE_COUNTER_KM = 0xffff;
/** The value at which PID 30 saturates. */
const MAX_WARM_UP_COUNT = 0xff;

export function formatDistanceCounter(distanceKm: number, preferences: UnitPreferences): string {
	const value = formatQuantity({ value: distanceKm, unit: "kilometres" }, preferences);
	return distanceKm >= MAX_DISTANCE_COUNTER_KM ? t("readiness.counterAtLimit", { value }) : value;
}

export function formatWarmUpCounter(warmUpCount: number): string {
	const value = formatNumber(warmUpCount);
	return warmUpCount >= MAX_WARM_UP_COUNT ? t("readiness.counterAtLimit", { value }) : value;
}
