import { AbortError } from "@/lib/abort";
import { createStorage } from "@/storage/storage";
import { buildRecording, seedRecording } from "@/test/recordingBuilders";
import { createMemoryKeyValueStore } from "../../../dev/services/fakeKeyValueStore";
import { deleteRecording, loadRecordedSensors } from "./savedRecordings";

jest.useFakeTimers();

function createRecordingStorage() {
	const keyValueStore = createMemoryKeyValueStore();
	const storage = createStorage(keyValueStore);
	return { keyValueStore, storage, recording: seedRecording(storage, buildRecording()) };
}

/** Makes each read take 30 ms of fake time. */
function delayReads(keyValueStore) {
	const { getString } = keyValueStore;
	return jest.spyOn(keyValueStore, "getString").mockImplementation((key) => {
		jest.advanceTimersByTime(30);
		return getString(key);
	});
}

it("deletes a recording with its chunks, and no other", () => {
	const { keyValueStore, storage, recording } = createRecordingStorage();
	const expectedKeys = keyValueStore.getAllKeys();
	const secondRecording = seedRecording(storage, buildRecording({ vehicleId: recording.vehicleId }));

	deleteRecording(storage, secondRecording);

	expect(keyValueStore.getAllKeys()).toEqual(expectedKeys);
});

it("loads an unreadable chunk as a gap", async () => {
	const { keyValueStore, storage, recording } = createRecordingStorage();
	keyValueStore.set(keyValueStore.getAllKeys()[3], "{");

	const [{ pyramid }] = await loadRecordedSensors(storage, recording, {});

	expect(pyramid.samples.values.filter(Number.isNaN)).toHaveLength(1);
});

it("yields the thread during a slow load, where it can be cancelled", async () => {
	const { keyValueStore, storage, recording } = createRecordingStorage();
	const readSpy = delayReads(keyValueStore);
	const controller = new AbortController();

	const loading = loadRecordedSensors(storage, recording, { signal: controller.signal, onProgress: jest.fn() });
	controller.abort();

	await expect(loading).rejects.toThrow(AbortError);
	expect(readSpy).toHaveBeenCalledTimes(1);
});
