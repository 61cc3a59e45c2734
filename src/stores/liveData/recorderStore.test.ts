import { findValueAt } from "@/domain/liveData/series";
import { createStorage } from "@/storage/storage";
import { openTestLiveData } from "@/test/liveDataContext";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { deleteRecording, loadRecordedSensors } from "./savedRecordings";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function recordFor(durationMs) {
	const testContext = await openTestLiveData();
	const { liveData, vehicle, keyValueStore } = testContext;
	liveData.recorder.startRecording(vehicle.id, liveData.getState().pids);
	await jest.advanceTimersByTimeAsync(durationMs);

	/** Reads what the next launch would find if the app were killed now. */
	async function readSavedRecording() {
		const storage = createStorage(keyValueStore);
		const recording = storage.recordings.findLatest(vehicle.id);
		const [rpmSensor] = await loadRecordedSensors(storage, recording, {});
		return { recording, rpmSeries: rpmSensor.pyramid.samples };
	}
	return { ...testContext, recorder: liveData.recorder, readSavedRecording };
}

it("saves every sample up to the stop", async () => {
	const { recorder, readSavedRecording } = await recordFor(5000);

	recorder.stopRecording();

	const { recording, rpmSeries } = await readSavedRecording();
	expect(recording).toMatchObject({ status: "complete", durationMs: 5000 });
	expect(rpmSeries.values.filter(Number.isFinite)).toHaveLength(200);
});

it("loses less than 5 s when the app is killed", async () => {
	const { readSavedRecording } = await recordFor(7990);

	const { recording, rpmSeries } = await readSavedRecording();

	expect(recording).toMatchObject({ status: "interrupted", durationMs: 4000 });
	expect(rpmSeries.timesMs.at(-1)).toBeGreaterThan(3900);
});

it("keeps a marker that was added just before the app is killed", async () => {
	const { recorder, readSavedRecording } = await recordFor(1500);

	recorder.addMarker();

	expect((await readSavedRecording()).recording).toMatchObject({ durationMs: 1500, markerTimesMs: [1500] });
});

it("saves the buffered samples when no further sample arrives", async () => {
	const { simulator, readSavedRecording } = await recordFor(3000);

	simulator.injectFault({ kind: "noResponse" });
	await jest.advanceTimersByTimeAsync(1000);

	expect((await readSavedRecording()).rpmSeries.timesMs.at(-1)).toBeGreaterThan(2900);
});

it.each([
	["paused", (liveData) => liveData.setPaused(true), "interrupted"],
	["closed", (liveData) => liveData.closeLiveData(), "complete"],
])("saves at once when Live Data is %s", async (_, leaveLiveData, status) => {
	const { liveData, readSavedRecording } = await recordFor(1000);

	leaveLiveData(liveData);

	expect((await readSavedRecording()).recording).toMatchObject({ status, durationMs: 1000 });
});

it("continues after a reconnection, with a gap", async () => {
	const { simulator, readSavedRecording } = await recordFor(1000);

	simulator.unplug();
	simulator.plugIn();
	await jest.advanceTimersByTimeAsync(7000);

	const { rpmSeries } = await readSavedRecording();
	expect([500, 2500, 7000].map((timeMs) => findValueAt(rpmSeries, timeMs) !== null)).toEqual([true, false, true]);
});

it("ends without a sample of another car", async () => {
	const { simulator, readSavedRecording } = await recordFor(1000);

	simulator.unplug();
	simulator.swapVehicle(SCENARIOS.healthy);
	simulator.plugIn();
	await jest.advanceTimersByTimeAsync(7000);

	const { recording, rpmSeries } = await readSavedRecording();
	expect(recording.status).toBe("complete");
	expect(rpmSeries.timesMs[rpmSeries.values.findLastIndex(Number.isFinite)]).toBeLessThanOrEqual(1000);
});

it("adds a sensor that is selected during the recording", async () => {
	const { liveData, readSavedRecording } = await recordFor(3000);

	liveData.selectSensors(["42"]);
	await jest.advanceTimersByTimeAsync(1000);

	expect((await readSavedRecording()).recording.sensors.at(-1)).toEqual({ pid: "42", unit: "volts" });
});

it("keeps its duration when the phone's clock is set back", async () => {
	const { readSavedRecording } = await recordFor(2000);

	jest.setSystemTime(Date.now() - 60_000);
	await jest.advanceTimersByTimeAsync(2000);

	expect((await readSavedRecording()).recording.durationMs).toBeCloseTo(4000, -2);
});

it("stops when storage is full, and keeps what was saved", async () => {
	const { controls, recorder, readSavedRecording } = await recordFor(4000);

	controls.setStorageFull(true);
	await jest.advanceTimersByTimeAsync(4000);

	expect(recorder.getState().phase).toBe("storageFull");
	expect((await readSavedRecording()).recording.durationMs).toBe(4000);
});

it("does not start when storage is full", async () => {
	const { controls, liveData, vehicle } = await openTestLiveData();
	controls.setStorageFull(true);

	liveData.recorder.startRecording(vehicle.id, ["0C"]);

	expect(liveData.recorder.getState()).toEqual({ phase: "storageFull", recording: null });
});

it.each([
	["its vehicle is deleted", ({ context, vehicle }) => context.vehicleStore.deleteVehicle(vehicle)],
	["all data is cleared", ({ storage }) => storage.clearAll()],
])("writes nothing more and leaves no record when %s", async (_, deleteData) => {
	const testContext = await recordFor(5000);
	const writeSpy = jest.spyOn(testContext.keyValueStore, "set");

	deleteData(testContext);
	await jest.advanceTimersByTimeAsync(10_000);

	expect(writeSpy).not.toHaveBeenCalledWith(expect.stringMatching(/^recording/), expect.anything());
	expect(testContext.keyValueStore.getAllKeys().filter((key) => key.includes(testContext.vehicle.id))).toEqual([]);
});

it("stops offering the last recording once it is deleted", async () => {
	const { recorder, storage } = await recordFor(1000);
	recorder.stopRecording();

	deleteRecording(storage, recorder.getState().recording);

	expect(recorder.getState()).toEqual({ phase: "idle", recording: null });
});
