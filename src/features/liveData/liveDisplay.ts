import type { SensorDisplay } from "@/components/charts/sensorDisplay";
import { t } from "@/i18n";
import type { Sensor } from "@/obd/j1979/sensorTable";
import type { SensorReading, SensorTrace } from "@/stores/liveData/traceStore";

export function getLiveDisplay(sensor: Sensor, { reading, extent }: SensorTrace): SensorDisplay {
	return {
		sensor,
		extent,
		value: reading.status === "waiting" ? null : reading.value,
		isStale: reading.status !== "current",
		status: getReadingStatus(sensor.pid, reading),
	};
}

function getReadingStatus(pid: string, reading: SensorReading): SensorDisplay["status"] {
	if (reading.status === "waiting") return { text: t("liveData.reading.waiting"), color: "textTertiary" };
	if (reading.status === "stale") {
		return {
			text: t(reading.value === null ? "liveData.reading.missing" : "liveData.reading.stale"),
			color: "unknown",
		};
	}
	const { verdict } = reading;
	if (verdict === "notApplicable") return null;
	return {
		text: t(`liveData.verdictBySensor.${pid}.${verdict}`, { defaultValue: t(`liveData.verdict.${verdict}`) }),
		color: verdict === "normal" ? "success" : "warning",
	};
}
