import { getDisplayUnitSymbol, getSensorName } from "@/domain/liveData/sensorText";
import type { UnitPreferences } from "@/domain/settings/settings";
import { convertQuantity } from "@/domain/units/quantity";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import type { Recording, RecordingChunk } from "./recording";

/** Without it, Excel does not read "°C" as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
const VALUE_DECIMAL_COUNT = 3;

interface CsvSource {
	recording: Recording;
	chunks: Iterable<RecordingChunk>;
	vehicleName: string;
	preferences: UnitPreferences;
}

/** `columnIndex` excludes the time column. */
interface Cell {
	timeMs: number;
	columnIndex: number;
	text: string;
}

/** Yields the file one chunk at a time. The columns are the time, one for each sensor, and a note. */
export function* generateRecordingCsv({ recording, chunks, vehicleName, preferences }: CsvSource): Iterable<string> {
	const columnCount = recording.sensors.length + 1;
	let pendingNotes = listNoteCells(recording, vehicleName);

	yield BYTE_ORDER_MARK + formatHeader(recording, preferences);
	for (const chunk of chunks) {
		const endMs = Math.max(...chunk.series.map(({ timesMs }) => timesMs.at(-1) ?? 0));
		const dueNotes = pendingNotes.filter(({ timeMs }) => timeMs <= endMs);
		pendingNotes = pendingNotes.slice(dueNotes.length);
		yield formatRows([...dueNotes, ...listValueCells(chunk, recording, preferences)], columnCount);
	}
	yield formatRows(pendingNotes, columnCount);
}

/** Quotes `text`, and adds the apostrophe that stops a spreadsheet from evaluating it as a formula. */
function escapeText(text: string): string {
	const prefix = /^\s*[=+\-@]/.test(text) ? "'" : "";
	return `"${prefix}${text.replaceAll('"', '""')}"`;
}

function formatLine(fields: string[]): string {
	return `${fields.join(",")}\r\n`;
}

function formatHeader({ sensors }: Recording, preferences: UnitPreferences): string {
	const sensorTitles = sensors.map(({ pid, unit }) => {
		const symbol = getDisplayUnitSymbol(unit, preferences);
		return symbol ? `${getSensorName(pid)} (${symbol})` : getSensorName(pid);
	});
	return formatLine([t("recordings.csv.time"), ...sensorTitles, t("recordings.csv.note")].map(escapeText));
}

function listNoteCells({ startedAt, markerTimesMs, sensors }: Recording, vehicleName: string): Cell[] {
	return [
		{ timeMs: 0, note: t("recordings.csv.start", { vehicleName, dateTime: formatDateTime(startedAt) }) },
		...markerTimesMs.map((timeMs, index) => ({ timeMs, note: t("recordings.marker", { number: index + 1 }) })),
	].map(({ timeMs, note }) => ({ timeMs, columnIndex: sensors.length, text: escapeText(note) }));
}

function listValueCells({ series }: RecordingChunk, { sensors }: Recording, preferences: UnitPreferences): Cell[] {
	return sensors.flatMap(({ pid, unit }, columnIndex) => {
		const samples = series.find((candidate) => candidate.pid === pid);
		if (!samples) return [];
		return samples.timesMs.map((timeMs, index) => {
			const value = samples.values[index] ?? null;
			const text = value === null ? "" : formatValue(convertQuantity({ value, unit }, preferences).value);
			return { timeMs, columnIndex, text };
		});
	});
}

function formatValue(value: number): string {
	return String(Number(value.toFixed(VALUE_DECIMAL_COUNT)));
}

/** Cells with the same time share a row, unless they also have the same column. */
function formatRows(cells: Cell[], columnCount: number): string {
	const rows: { timeMs: number; fields: string[] }[] = [];
	for (const { timeMs, columnIndex, text } of cells.sort((left, right) => left.timeMs - right.timeMs)) {
		let row = rows.at(-1);
		if (row?.timeMs !== timeMs || row.fields[columnIndex]) {
			row = { timeMs, fields: new Array<string>(columnCount).fill("") };
			rows.push(row);
		}
		row.fields[columnIndex] = text;
	}
	return rows.map(({ timeMs, fields }) => formatLine([(timeMs / 1000).toFixed(3), ...fields])).join("");
}
