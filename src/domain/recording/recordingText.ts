import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import type { Recording } from "./recording";

/** Returns "02:14", or "1:02:14" from one hour. */
export function formatElapsedTime(elapsedMs: number): string {
	const totalSeconds = Math.floor(elapsedMs / 1000);
	const hours = Math.floor(totalSeconds / 3600);
	const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
		.map((part) => String(part).padStart(2, "0"))
		.join(":");
	return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns "02:14.5". */
export function formatPreciseElapsedTime(elapsedMs: number): string {
	return `${formatElapsedTime(elapsedMs)}.${Math.floor(elapsedMs / 100) % 10}`;
}

/** Returns one line such as "02:14 · 6 sensors · 2 markers". */
export function describeRecording({ durationMs, sensors, markerTimesMs, status }: Recording): string {
	return joinSummary([
		formatElapsedTime(durationMs),
		t("liveData.sensorCount", { count: sensors.length }),
		markerTimesMs.length > 0 && t("recordings.markerCount", { count: markerTimesMs.length }),
		status === "interrupted" && t("recordings.interrupted.label"),
	]);
}
