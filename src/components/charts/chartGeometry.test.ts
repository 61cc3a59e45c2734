import { buildChartGeometry } from "./chartGeometry";

const METRIC = { distanceUnit: "kilometres", temperatureUnit: "celsius" };
const FRAME = { range: { startMs: 0, endMs: 4000 }, originMs: 0, width: 400, height: 90 };

function buildLine(unit, values, dotValue = null) {
	const series = { timesMs: values.map((_, index) => index * 1000), values };
	return { sensor: { pid: "0C", unit, decimals: 0 }, series, dotValue };
}

it("draws a higher value nearer the top", () => {
	const [{ segments, dotY }] = buildChartGeometry([buildLine("rpm", [0, 3000], 1500)], FRAME, METRIC);

	expect(segments).toEqual([
		[
			{ x: 0, y: 90 },
			{ x: 100, y: 0 },
		],
	]);
	expect(dotY).toBe(45);
});

it("draws no line across a gap", () => {
	const [{ segments }] = buildChartGeometry([buildLine("rpm", [1, 2, Number.NaN, 3, 4])], FRAME, METRIC);

	expect(segments.map((points) => points.map(({ x }) => x))).toEqual([
		[0, 100],
		[300, 400],
	]);
});

it("draws a sample between two gaps as a dot", () => {
	const [{ segments }] = buildChartGeometry([buildLine("rpm", [Number.NaN, 5, Number.NaN])], FRAME, METRIC);

	expect(segments).toMatchObject([[{ x: 100 }, { x: 100 }]]);
});

it("has no axis for a sensor without values", () => {
	expect(buildChartGeometry([buildLine("rpm", [])], FRAME, METRIC)).toEqual([{ axis: null, segments: [], dotY: null }]);
});

it.each([
	["one axis to lines in the same unit", "percent", [90, 90]],
	["an axis each to lines in different units", "rpm", [30, 90]],
])("gives %s", (_, secondUnit, expectedMaxima) => {
	const lines = [buildLine("percent", [0, 30]), buildLine(secondUnit, [0, 90])];

	expect(buildChartGeometry(lines, FRAME, METRIC).map(({ axis }) => axis.max)).toEqual(expectedMaxima);
});

it("labels the axis in the user's units", () => {
	const preferences = { ...METRIC, temperatureUnit: "fahrenheit" };

	const [{ axis }] = buildChartGeometry([buildLine("celsius", [20, 90])], FRAME, preferences);

	expect(axis.labels).toEqual(["200", "150", "100", "50"]);
});
