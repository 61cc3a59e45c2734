import type { ColorName } from "@/theme/tokens";

export function getSeriesColor(seriesIndex: number): ColorName {
	return seriesIndex === 0 ? "primary" : "secondarySeries";
}
