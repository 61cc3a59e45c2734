import { format } from "date-fns/format";
import { lightFormat } from "date-fns/lightFormat";
import { formatNumber } from "@/domain/units/quantity";
import { t } from "@/i18n";
import type { LogLine } from "./logBatch";

const LINES_PER_CHUNK = 500;
/** Android rejects a clipboard transaction of about 1 MB, which a full log exceeds. */
const MAX_CLIPBOARD_LINE_COUNT = 2000;
const DIRECTION_MARKERS = { tx: ">", rx: "<" };

export function describeLineCount(lineCount: number): string {
	return t("adapterLog.lineCount", { count: lineCount, formattedCount: formatNumber(lineCount) });
}

export function getLogBaseName(exportDate: Date): string {
	return `${t("adapterLog.title")} ${format(exportDate, "yyyy-MM-dd HHmm")}`;
}

function formatLogLine({ timestampMs, direction, text }: LogLine): string {
	return `${lightFormat(timestampMs, "yyyy-MM-dd HH:mm:ss.SSS")} ${DIRECTION_MARKERS[direction]} ${text}\n`;
}

function formatHeader(lineCountText: string): string {
	const heading = t("reports.documentHeading", { title: t("adapterLog.title") }).toUpperCase();
	return `${heading}\n${lineCountText}\n${t("adapterLog.exportLegend")}\n\n`;
}

/** Yields the export of `lines` in chunks, so that it is never one string. */
export function* streamLogText(lines: LogLine[]): Iterable<string> {
	yield formatHeader(describeLineCount(lines.length));
	for (let startIndex = 0; startIndex < lines.length; startIndex += LINES_PER_CHUNK) {
		yield lines
			.slice(startIndex, startIndex + LINES_PER_CHUNK)
			.map(formatLogLine)
			.join("");
	}
}

/** Returns the latest of `lines` that fit the clipboard, under a header that says if any were left out. */
export function formatClipboardText(lines: LogLine[]): string {
	const latestLines = lines.slice(-MAX_CLIPBOARD_LINE_COUNT);
	const total = describeLineCount(lines.length);
	const lineCountText =
		latestLines.length === lines.length
			? total
			: t("adapterLog.latestLines", { formattedCount: formatNumber(latestLines.length), total });
	return formatHeader(lineCountText) + latestLines.map(formatLogLine).join("");
}
