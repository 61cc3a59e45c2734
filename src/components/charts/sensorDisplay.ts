import type { SensorFormat } from "@/domain/liveData/sensorText";
import type { Extent } from "@/domain/liveData/series";
import { t } from "@/i18n";
import type { ColorName } from "@/theme/tokens";

/** What a tile, or a readout above the chart, says about one sensor. */
export interface SensorDisplay {
	sensor: SensorFormat;
	value: number | null;
	isStale: boolean;
	extent: Extent | null;
	/** A verdict on `value`, or the reason that it is stale. */
	status: { text: string; color: ColorName } | null;
}

/** A past value gets no verdict, because the engine's conditions at that time are not known. */
export function getCursorDisplay(sensor: SensorFormat, value: number | null, extent: Extent | null): SensorDisplay {
	const isStale = value === null;
	return {
		sensor,
		value,
		extent,
		isStale,
		status: isStale ? { text: t("liveData.reading.missing"), color: "unknown" } : null,
	};
}
