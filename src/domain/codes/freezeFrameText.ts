import type { UnitPreferences } from "@/domain/settings/settings";
import { formatQuantity } from "@/domain/units/quantity";
import type { Unit } from "@/domain/units/unit";
import { t } from "@/i18n";
import type { FreezeFrame } from "./codeScan";

/** Load, engine speed, road speed and coolant say how the car was being driven, so they come first. */
const LEADING_PIDS = ["04", "0C", "0D", "05"];

const DECIMAL_COUNTS: Partial<Record<Unit, number>> = {
	volts: 2,
	ratio: 2,
	gramsPerSecond: 1,
	litresPerHour: 1,
	degrees: 1,
};

export function describeFreezeFrame(
	{ values }: FreezeFrame,
	preferences: UnitPreferences,
): { label: string; value: string }[] {
	const leadingValues = LEADING_PIDS.flatMap((leadingPid) => values.filter(({ pid }) => pid === leadingPid));
	const otherValues = values.filter(({ pid }) => !LEADING_PIDS.includes(pid));
	return [...leadingValues, ...otherValues].map(({ pid, ...quantity }) => ({
		label: t(`sensors.${pid}.name`, { defaultValue: pid }),
		value: formatQuantity(quantity, preferences, DECIMAL_COUNTS[quantity.unit]),
	}));
}
