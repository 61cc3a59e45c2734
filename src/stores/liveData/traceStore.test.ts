import { createTraceStore, getTrace } from "./traceStore";

const WARM_CLOSED_LOOP = { engineRunning: true, engineWarm: true, closedLoop: true };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startTrimTrace() {
	const traces = createTraceStore();
	traces.startPublishing();
	return {
		getTrimTrace: () => getTrace(traces.getState(), "07"),
		addTrimSample: (value, conditions = WARM_CLOSED_LOOP) => {
			traces.addSamples([{ pid: "07", timestampMs: Date.now(), value }], conditions);
			jest.advanceTimersByTime(100);
		},
	};
}

it.each([
	[WARM_CLOSED_LOOP, "normal"],
	[{ ...WARM_CLOSED_LOOP, engineWarm: false }, "notApplicable"],
	[{ ...WARM_CLOSED_LOOP, closedLoop: null }, "notApplicable"],
])("rates a small fuel trim under %j as %s", (conditions, verdict) => {
	const { addTrimSample, getTrimTrace } = startTrimTrace();

	addTrimSample(2, conditions);

	expect(getTrimTrace().reading).toEqual({ status: "current", value: 2, verdict });
});

it("marks a value stale, with no verdict, after 4 s without a sample", () => {
	const { addTrimSample, getTrimTrace } = startTrimTrace();
	addTrimSample(2);

	jest.advanceTimersByTime(4000);

	expect(getTrimTrace().reading).toEqual({ status: "stale", value: 2 });
});

it("marks a value stale as soon as the sensor fails to answer", () => {
	const { addTrimSample, getTrimTrace } = startTrimTrace();
	addTrimSample(2);

	addTrimSample(null);

	expect(getTrimTrace().reading).toEqual({ status: "stale", value: 2 });
});

it("holds only the samples of the chart's window", () => {
	const { addTrimSample, getTrimTrace } = startTrimTrace();

	for (let index = 0; index < 1000; index += 1) addTrimSample(2);

	expect(getTrimTrace().series.values).toHaveLength(301);
});

it("keeps a spike in the extent after it has left the window", () => {
	const { addTrimSample, getTrimTrace } = startTrimTrace();
	addTrimSample(25);

	for (let index = 0; index < 400; index += 1) addTrimSample(2);

	expect(getTrimTrace().extent).toEqual({ min: 2, max: 25 });
});

it("stays current when the phone's clock is set back", () => {
	const { addTrimSample, getTrimTrace } = startTrimTrace();
	for (const value of [1, 2]) addTrimSample(value);

	jest.setSystemTime(Date.now() - 60_000);
	addTrimSample(3);

	expect(getTrimTrace().reading).toMatchObject({ status: "current", value: 3 });
});
