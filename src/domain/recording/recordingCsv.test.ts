import { buildRecording, buildRecordingChunk } from "@/test/recordingBuilders";
import { generateRecordingCsv } from "./recordingCsv";

const METRIC = { distanceUnit: "kilometres", temperatureUnit: "celsius" };

function exportLines({ chunkSeries = [], markerTimesMs = [], vehicleName = "Daily", preferences = METRIC }) {
	const recording = buildRecording({ markerTimesMs, startedAt: new Date(2027, 0, 8, 9, 38).toISOString() });
	const chunks = chunkSeries.map((series, index) => buildRecordingChunk(recording, series, index));
	const text = [...generateRecordingCsv({ recording, chunks, vehicleName, preferences })].join("");
	const [header, startRow, ...rows] = text.split("\r\n").slice(0, -1);
	return { header, startRow, rows };
}

function buildRpmSamples(timesMs, values) {
	return { pid: "0C", timesMs, values };
}

it("names each column and its unit after a byte order mark", () => {
	expect(exportLines({}).header).toBe('\uFEFF"Time (s)","Engine speed (rpm)","Coolant temperature (°C)","Note"');
});

it("puts simultaneous samples on one row and leaves a missing value empty", () => {
	const series = [buildRpmSamples([100, 200, 300], [1800.25, null, 1810]), { pid: "05", timesMs: [100], values: [-5] }];

	expect(exportLines({ chunkSeries: [series] }).rows).toEqual(["0.100,1800.25,-5,", "0.200,,,", "0.300,1810,,"]);
});

it("keeps two samples of one sensor that have the same time", () => {
	const { rows } = exportLines({ chunkSeries: [[buildRpmSamples([100, 100], [800, 900])]] });

	expect(rows).toEqual(["0.100,800,,", "0.100,900,,"]);
});

it("uses the user's units", () => {
	const preferences = { ...METRIC, temperatureUnit: "fahrenheit" };

	const { header, rows } = exportLines({ chunkSeries: [[{ pid: "05", timesMs: [100], values: [91] }]], preferences });

	expect(header).toContain("Coolant temperature (°F)");
	expect(rows).toEqual(["0.100,,195.8,"]);
});

it("places markers among the samples in time order", () => {
	const chunkSeries = [[buildRpmSamples([1000], [800])], [buildRpmSamples([5000], [900])]];

	const { rows } = exportLines({ chunkSeries, markerTimesMs: [2000, 9000] });

	expect(rows).toEqual(["1.000,800,,", '2.000,,,"Marker 1"', "5.000,900,,", '9.000,,,"Marker 2"']);
});

it.each([
	["=1+1", "'=1+1"],
	["\t@SUM(A1)", "'\t@SUM(A1)"],
	["-2", "'-2"],
	['Dad\'s "van", old', 'Dad\'s ""van"", old'],
])("keeps the vehicle name %j as text", (vehicleName, expectedText) => {
	expect(exportLines({ vehicleName }).startRow).toBe(`0.000,,,"${expectedText}, recorded 8 Jan 2027, 9:38"`);
});

it("reads a chunk only when its rows are requested", () => {
	const recording = buildRecording();
	const chunks = [0, 1]
		.map((index) => buildRecordingChunk(recording, [buildRpmSamples([index], [800])], index))
		.values();

	const [, firstRows] = generateRecordingCsv({ recording, chunks, vehicleName: "Daily", preferences: METRIC });

	expect(firstRows).toContain("0.000,800");
	expect(chunks.next().value.index).toBe(1);
});
