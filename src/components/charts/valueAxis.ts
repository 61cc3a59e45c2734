import type { Extent } from "@/domain/liveData/series";
import { formatNumber } from "@/domain/units/quantity";
import { t } from "@/i18n";

/** The positions of the grid lines, from the top of the plot to the bottom. */
export const TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

const INTERVAL_COUNT = TICK_FRACTIONS.length - 1;
const STEP_MULTIPLIERS = [1, 2, 3, 4, 5, 10, 20];
const MIN_SPAN_RESOLUTION_STEPS = 6;
const MIN_SPAN_FRACTION = 0.2;

export interface ValueAxis extends Extent {
	/** One for each of `TICK_FRACTIONS`. */
	labels: string[];
}

/** Widens a narrow `extent` around its middle, so that sensor noise is not magnified into what looks like a fault. */
export function widenExtent({ min, max }: Extent, decimals: number): Extent {
	const minSpan = Math.max(MIN_SPAN_RESOLUTION_STEPS / 10 ** decimals, MIN_SPAN_FRACTION * Math.max(-min, max));
	const margin = Math.max(0, minSpan - (max - min)) / 2;
	return { min: min >= 0 ? Math.max(0, min - margin) : min - margin, max: max + margin };
}

/** Returns the smallest axis with round labels that contains `extent`, whose span must be above 0. */
export function buildValueAxis(extent: Extent): ValueAxis {
	const magnitude = 10 ** Math.floor(Math.log10((extent.max - extent.min) / INTERVAL_COUNT));
	const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
	const step = Math.min(
		...steps.filter((size) => (Math.floor(extent.min / size) + INTERVAL_COUNT) * size >= extent.max),
	);
	const min = Math.floor(extent.min / step) * step;
	const max = min + INTERVAL_COUNT * step;
	return { min, max, labels: TICK_FRACTIONS.map((_, index) => formatTick(max - index * step, step)) };
}

function formatTick(value: number, step: number): string {
	if (Math.abs(value) >= 1000) return t("liveData.chart.thousands", { value: formatToStep(value / 1000, step / 1000) });
	return formatToStep(value, step);
}

function formatToStep(value: number, step: number): string {
	return formatNumber(value, Math.max(0, Math.ceil(-Math.log10(step))));
}
