import { formatExtent, getDisplayUnitSymbol, getSensorName } from "@/domain/liveData/sensorText";
import { getExtentInRange } from "@/domain/liveData/series";
import type { TimeRange } from "@/domain/liveData/timeRange";
import type { UnitPreferences } from "@/domain/settings/settings";
import { t } from "@/i18n";
import type { SensorSeries } from "./chartGeometry";

/** Returns what a screen reader says for the lines of a chart. */
export function describeLines(lines: SensorSeries[], range: TimeRange, preferences: UnitPreferences): string {
	return lines
		.map(({ sensor, series }) => {
			const name = getSensorName(sensor.pid);
			const extent = getExtentInRange(series, range);
			if (!extent) return t("liveData.chart.emptyLineSummary", { name });
			const unit = getDisplayUnitSymbol(sensor.unit, preferences);
			return t("liveData.chart.lineSummary", { name, unit, ...formatExtent(extent, sensor, preferences) });
		})
		.join(" ");
}
