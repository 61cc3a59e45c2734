import {
	buildTextDocument,
	formatTextSections,
	getExportBaseName,
	type TextDocument,
	type TextSection,
} from "@/domain/reports/textDocument";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { listModuleEntries, type ModuleEntry } from "./moduleEntries";
import type { ModuleCode, ModuleScan } from "./moduleScan";
import {
	describeFailureType,
	describeModuleCodes,
	describeOutcome,
	describeReadCount,
	formatAddresses,
	formatByte,
	formatExchanges,
	formatModuleCode,
	getEntryTitle,
} from "./moduleText";

export function buildModuleScanDocument(scan: ModuleScan, vehicle: Vehicle): TextDocument {
	const subject = { title: t("modules.document.title"), vehicle, startedAt: scan.startedAt };
	return buildTextDocument(subject, buildScanSections(scan));
}

/** The report goes to a stranger, so neither its text nor its file name has the nickname. */
export function buildFailureReport(scan: ModuleScan, vehicle: Vehicle): TextDocument {
	const title = t("modules.report.documentTitle");
	const notGiven = t("modules.report.notGiven");
	const header = {
		heading: t("reports.documentHeading", { title }),
		lines: (["year", "make", "model", "engine", "vinPattern"] as const).map((field) =>
			t(`modules.report.field.${field}`, { value: vehicle[field] || notGiven }),
		),
	};
	return {
		title,
		baseName: getExportBaseName({ title, vehicle: { ...vehicle, nickname: "" }, startedAt: scan.startedAt }),
		text: formatTextSections([header, ...buildScanSections(scan)]),
	};
}

function buildScanSections(scan: ModuleScan): TextSection[] {
	const { exchanges } = scan.reading;
	return [
		{ heading: t("modules.document.summary"), lines: listSummaryLines(scan) },
		{ heading: t("modules.title"), lines: listModuleEntries(scan.reading).flatMap(formatEntry) },
		{ heading: t("modules.rawReplies"), lines: exchanges.length > 0 ? [formatExchanges(exchanges)] : [] },
	];
}

function listSummaryLines({ status, reading }: ModuleScan): string[] {
	const { stopReason, search, adapterVersion, protocol } = reading;
	return [
		joinSummary([describeModuleCodes(reading), describeReadCount(reading)]),
		...(status === "complete" ? [] : [`${t(`scan.interrupted.${status}`)}. ${t("scan.interrupted.message")}`]),
		...(stopReason ? [t(`modules.stop.${stopReason}.message`)] : []),
		t(`modules.search.${search.state}`),
		t("modules.document.adapter", { adapterVersion, protocol }),
	];
}

function formatEntry(entry: ModuleEntry): string[] {
	const { system, isSystemShared, module, requestIds, codes } = entry;
	const isAddressInTitle = system === null || isSystemShared;
	const heading = joinSummary([
		getEntryTitle(entry),
		module && !isAddressInTitle && formatAddresses(requestIds),
		module?.name,
	]);
	return [heading, ...[describeOutcome(entry), ...codes.map(formatCodeLine)].map((line) => `  ${line}`)];
}

export function formatCodeLine(code: ModuleCode): string {
	return joinSummary([
		formatModuleCode(code),
		t(`modules.status.${code.status}.name`),
		describeFailureType(code),
		code.statusByte !== null && t("modules.document.statusByte", { value: formatByte(code.statusByte) }),
	]);
}
