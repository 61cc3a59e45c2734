import type { UnitPreferences } from "@/domain/settings/settings";
import { convertQuantity, formatNumber, getUnitSymbol } from "@/domain/units/quantity";
import { type Unit, unitSchema } from "@/domain/units/unit";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { getTestName } from "./monitorText";
import type { RatedTest } from "./ratedTest";
import { getScaling, type TestUnit } from "./scalings";

const MAX_DECIMAL_COUNT = 4;

/** A null field does not apply to the test. */
interface TestText {
	name: string;
	outcome: string;
	value: { amount: string; symbol: string } | null;
	limits: string | null;
	change: string | null;
}

interface ValueFormatter {
	symbol: string;
	/** Returns `value` in the user's units, without the symbol. */
	formatAmount(value: number): string;
	formatValue(value: number): string;
	formatDifference(first: number, second: number): string;
}

function isSharedUnit(unit: TestUnit): unit is Unit {
	return unitSchema.options.some((option) => option === unit);
}

function appendSymbol(amount: string, symbol: string): string {
	return `${amount} ${symbol}`.trim();
}

function createValueFormatter(scalingId: string, preferences: UnitPreferences): ValueFormatter {
	const { factor, unit } = getScaling(scalingId);
	// Enough decimals to show one step of the raw value.
	const decimalCount = Math.min(Math.max(Math.ceil(-Math.log10(factor)), 0), MAX_DECIMAL_COUNT);
	const symbol = isSharedUnit(unit)
		? getUnitSymbol(convertQuantity({ value: 0, unit }, preferences).unit)
		: t(`selfTests.unit.${unit}`);
	const convertValue = (value: number): number =>
		isSharedUnit(unit) ? convertQuantity({ value, unit }, preferences).value : value;
	const formatAmount = (value: number): string => formatNumber(convertValue(value), decimalCount);

	return {
		symbol,
		formatAmount,
		formatValue: (value) => appendSymbol(formatAmount(value), symbol),
		formatDifference: (first, second) =>
			appendSymbol(formatNumber(Math.abs(convertValue(first) - convertValue(second)), decimalCount), symbol),
	};
}

function describeLimits({ minimum, maximum }: RatedTest, { formatValue }: ValueFormatter): string | null {
	if (minimum === null) {
		return maximum === null ? null : t("selfTests.limits.maximum", { maximum: formatValue(maximum) });
	}
	if (maximum === null) return t("selfTests.limits.minimum", { minimum: formatValue(minimum) });
	return t("selfTests.limits.both", { minimum: formatValue(minimum), maximum: formatValue(maximum) });
}

function describeChange({ value, previousValue }: RatedTest, { formatDifference }: ValueFormatter): string | null {
	if (previousValue === null) return null;
	if (value === previousValue) return t("selfTests.change.none");
	const amount = formatDifference(value, previousValue);
	return value > previousValue ? t("selfTests.change.up", { amount }) : t("selfTests.change.down", { amount });
}

export function describeTest(test: RatedTest, preferences: UnitPreferences): TestText {
	const heading = { name: getTestName(test), outcome: t(`selfTests.outcome.${test.outcome}`) };
	if (test.outcome === "notRun") return { ...heading, value: null, limits: null, change: null };

	const formatter = createValueFormatter(test.scalingId, preferences);
	return {
		...heading,
		value: { amount: formatter.formatAmount(test.value), symbol: formatter.symbol },
		limits: describeLimits(test, formatter),
		change: describeChange(test, formatter),
	};
}

/** Returns the whole description as one line, for an export or a screen reader. */
export function formatTestLine({ name, outcome, value, limits, change }: TestText): string {
	return `${name}: ${joinSummary([value && appendSymbol(value.amount, value.symbol), outcome, limits, change])}`;
}
