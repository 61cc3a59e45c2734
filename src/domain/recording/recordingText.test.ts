import { buildRecording } from "@/test/recordingBuilders";
import { describeRecording } from "./recordingText";

it.each([
	[{ durationMs: 134_900 }, "02:14 · 2 sensors"],
	[{ durationMs: 36_001_000, markerTimesMs: [5] }, "10:00:01 · 2 sensors · 1 marker"],
	[{ status: "interrupted" }, "01:00 · 2 sensors · cut short"],
])("describes a recording with %j", (overrides, expectedText) => {
	expect(describeRecording(buildRecording(overrides))).toBe(expectedText);
});
