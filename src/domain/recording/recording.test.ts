import { buildRecording, buildRecordingChunk } from "@/test/recordingBuilders";
import { recordingChunkSchema } from "./recording";

it.each([
	["descending times", [2, 1], [800, 800]],
	["a value without a time", [1], [800, 800]],
])("rejects a chunk with %s", (_, timesMs, values) => {
	const chunk = buildRecordingChunk(buildRecording(), [{ pid: "0C", timesMs, values }]);

	expect(recordingChunkSchema.safeParse(chunk).success).toBe(false);
});
