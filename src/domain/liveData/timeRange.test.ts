import { panRange, zoomRange } from "./timeRange";

const DURATION_MS = 100_000;
const RANGE = { startMs: 20_000, endMs: 60_000 };

it.each([
	["by a fraction of the span", 0.25, 30_000],
	["no earlier than the start", -1, 0],
	["no later than the end", 2, 60_000],
])("pans %s", (_, fraction, startMs) => {
	expect(panRange(RANGE, fraction, DURATION_MS)).toEqual({ startMs, endMs: startMs + 40_000 });
});

it.each([
	["around the anchor", 2, { startMs: 25_000, endMs: 45_000 }],
	["in to no less than 2 s", 1000, { startMs: 29_500, endMs: 31_500 }],
	["out to no more than the recording", 0.1, { startMs: 0, endMs: DURATION_MS }],
])("zooms %s", (_, scale, expectedRange) => {
	expect(zoomRange(RANGE, scale, 0.25, DURATION_MS)).toEqual(expectedRange);
});

it("does not zoom a recording that is shorter than the minimum span", () => {
	expect(zoomRange({ startMs: 0, endMs: 500 }, 2, 0.5, 500)).toEqual({ startMs: 0, endMs: 500 });
});
