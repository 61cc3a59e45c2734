import { act, render } from "@testing-library/react-native";
import { Profiler } from "react";
import { findSensor } from "@/obd/j1979/sensorTable";
import { AppContextProvider } from "@/stores/hooks";
import { createTestContext } from "@/test/testContext";
import { LiveTileContent } from "./LiveTileContent";

it("renders only the sampled sensor's tile, and once for a batch of samples", () => {
	const { context } = createTestContext();
	const { traces } = context.liveData;
	const addSample = (pid, value) => traces.addSamples([{ pid, value, timestampMs: Date.now() }], {});
	addSample("0D", 50);
	traces.startPublishing();
	const onRender = jest.fn();
	render(
		<AppContextProvider value={context}>
			{["0C", "0D"].map((pid) => (
				<Profiler key={pid} id={pid} onRender={onRender}>
					<LiveTileContent sensor={findSensor(pid)} />
				</Profiler>
			))}
		</AppContextProvider>,
	);
	onRender.mockClear();

	for (const value of [800, 810, 820]) act(() => addSample("0C", value));
	act(() => jest.advanceTimersByTime(1000));

	expect(onRender.mock.calls.map(([pid]) => pid)).toEqual(["0C"]);
});
