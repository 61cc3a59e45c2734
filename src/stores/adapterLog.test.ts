import { LINES_PER_BATCH, MAX_LOG_LINE_COUNT } from "@/domain/adapterLog/logBatch";
import { createEmitter } from "@/lib/emitter";
import { createStorage } from "@/storage/storage";
import { buildLogLines, listLogLines, saveLogLines } from "@/test/adapterLogBuilders";
import { buildVehicle } from "@/test/builders";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { createTestContext } from "@/test/testContext";
import { createAdapterLog } from "./adapterLog";
import { createAppContext } from "./appContext";

jest.useFakeTimers();

const OTHER_VEHICLE = buildVehicle();

function seedFullLog(storage) {
	storage.vehicles.save(OTHER_VEHICLE);
	saveLogLines(storage, buildLogLines(MAX_LOG_LINE_COUNT), OTHER_VEHICLE.id);
}

/** A log whose traffic and active vehicle the test supplies. */
function createTestLog(options) {
	const testContext = createTestContext({ scenario: "misfire", ...options });
	const { context, vehicle } = testContext;
	const traffic = createEmitter();
	let activeVehicleId = null;
	const adapterLog = createAdapterLog({
		...context,
		connectionStore: { onTraffic: traffic.subscribe },
		vehicleAccess: { getActiveVehicleId: () => activeVehicleId },
	});
	function emitLine(text, vehicleId = vehicle.id) {
		activeVehicleId = vehicleId;
		traffic.emit({ direction: "tx", text });
	}
	function emitLines(lineCount) {
		for (let index = 0; index < lineCount; index++) emitLine(`line ${index}`);
	}
	const listTexts = () => listLogLines(context.storage).map(({ text }) => text);
	return { ...testContext, adapterLog, emitLine, emitLines, listTexts };
}

describe("recording", () => {
	it("saves a connection's commands and responses under its vehicle", async () => {
		const { context, vehicle } = createTestContext({ scenario: "misfire" });

		await settleWithFakeTimers(context.vehicleAccess.connectToVehicle(vehicle.id, new AbortController().signal));

		expect(context.storage.logBatches.findLatest(vehicle.id).lines).toEqual(
			expect.arrayContaining([
				expect.objectContaining({ direction: "tx", text: "ATZ" }),
				expect.objectContaining({ direction: "rx", text: "ELM327 v1.4b" }),
			]),
		);
	});

	it("stamps a line with the time of its arrival, not of the flush", () => {
		const { context, emitLine } = createTestLog();
		const arrivalTimeMs = Date.now();

		emitLine("0100");
		jest.runAllTimers();

		expect(listLogLines(context.storage)[0].timestampMs).toBe(arrivalTimeMs);
	});

	it("saves a second of traffic in one write", () => {
		const { keyValueStore, emitLines } = createTestLog();
		const setSpy = jest.spyOn(keyValueStore, "set");

		emitLines(50);
		jest.advanceTimersByTime(1000);

		expect(setSpy).toHaveBeenCalledTimes(1);
	});

	it("keeps the order of lines that alternate between vehicles", () => {
		const { adapterLog, emitLine, listTexts } = createTestLog();

		emitLine("first");
		emitLine("second", null);
		emitLine("third");
		adapterLog.flushLog();

		expect(listTexts()).toEqual(["first", "second", "third"]);
	});

	it("appends to the lines of an earlier launch", () => {
		const { adapterLog, emitLine, listTexts } = createTestLog({
			seed: (storage) => saveLogLines(storage, buildLogLines(2)),
		});

		emitLine("ATZ", null);
		adapterLog.flushLog();

		expect(listTexts()).toEqual(["010C", "7E804410C0C80", "ATZ"]);
	});

	it("records nothing while the log is turned off", () => {
		const { context, adapterLog, emitLine, listTexts } = createTestLog();
		context.settingsStore.updateSettings({ isLogEnabled: false });

		emitLine("0100");
		adapterLog.flushLog();

		expect(listTexts()).toEqual([]);
	});
});

describe("size limit", () => {
	it("drops the oldest batch, whichever vehicle owns it", () => {
		const { context, adapterLog, emitLines } = createTestLog({ seed: seedFullLog });

		emitLines(LINES_PER_BATCH);
		adapterLog.flushLog();

		const lines = listLogLines(context.storage);
		expect(lines.length).toBe(MAX_LOG_LINE_COUNT);
		expect(lines[0].sequenceNumber).toBe(LINES_PER_BATCH);
	});

	it("drops nothing for the traffic of a deleted vehicle", () => {
		const { context, vehicle, emitLine, listTexts } = createTestLog({ seed: seedFullLog });
		context.vehicleStore.deleteVehicle(vehicle);

		emitLine("010C");

		expect(listTexts().length).toBe(MAX_LOG_LINE_COUNT);
	});

	it("reads no batch at launch", () => {
		const { services, keyValueStore } = createTestContext({ seed: seedFullLog });
		const getSpy = jest.spyOn(keyValueStore, "getString");

		createAppContext(services);

		expect(getSpy).not.toHaveBeenCalledWith(expect.stringMatching(/^logBatch/));
	});
});

describe("deletion", () => {
	it("clears saved and buffered lines", () => {
		const { adapterLog, emitLines, listTexts } = createTestLog();
		emitLines(LINES_PER_BATCH + 1);

		adapterLog.clearLog();
		adapterLog.flushLog();

		expect(listTexts()).toEqual([]);
	});

	it("leaves no saved, buffered or later line of a deleted vehicle", () => {
		const { context, vehicle, emitLine, emitLines, listTexts } = createTestLog();
		context.vehicleStore.saveVehicle(OTHER_VEHICLE);
		emitLine("ATZ", OTHER_VEHICLE.id);
		emitLines(LINES_PER_BATCH + 1);

		context.vehicleStore.deleteVehicle(vehicle);
		emitLine("later");
		jest.runAllTimers();

		expect(listTexts()).toEqual(["ATZ"]);
	});

	it("removes the lines without an owner when a vehicle is deleted", () => {
		const { context, vehicle, adapterLog, emitLine, listTexts } = createTestLog();
		emitLine("0902", null);
		adapterLog.flushLog();

		context.vehicleStore.deleteVehicle(vehicle);

		expect(listTexts()).toEqual([]);
	});
});

describe("on a full disk", () => {
	it("reports one failure in a minute of traffic", () => {
		const { context, controls, emitLine } = createTestLog();
		const handleWriteFailure = jest.fn();
		context.storage.onWriteFailure(handleWriteFailure);
		controls.setStorageFull(true);

		for (let second = 0; second < 60; second++) {
			emitLine("010C");
			jest.advanceTimersByTime(1000);
		}

		expect(handleWriteFailure).toHaveBeenCalledTimes(1);
	});

	it("keeps a bounded log in memory", () => {
		const { controls, adapterLog, emitLines, listTexts } = createTestLog();
		controls.setStorageFull(true);

		emitLines(MAX_LOG_LINE_COUNT + LINES_PER_BATCH);
		adapterLog.flushLog();

		expect(listTexts().length).toBe(MAX_LOG_LINE_COUNT);
	});

	it("saves again after ten minutes if there is space", () => {
		const { controls, keyValueStore, adapterLog, emitLine } = createTestLog();
		controls.setStorageFull(true);
		emitLine("first");
		adapterLog.flushLog();
		controls.setStorageFull(false);

		jest.advanceTimersByTime(10 * 60_000);
		emitLine("second");
		adapterLog.flushLog();

		expect(listLogLines(createStorage(keyValueStore)).map(({ text }) => text)).toEqual(["first", "second"]);
	});
});
