import type { Diagnosis } from "@/domain/codes/diagnosis";
import { describeHeadline } from "@/domain/codes/diagnosisText";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import type { MechanicReport } from "./mechanicReport";
import { buildCodeSections, type ReportSection } from "./reportSections";
import { buildTextDocument, formatValueLine, type TextDocument, type TextSection } from "./textDocument";

export function buildCodeScanDocument(
	diagnosis: Diagnosis,
	vehicle: Vehicle,
	preferences: UnitPreferences,
): TextDocument {
	const { title, advice } = describeHeadline(diagnosis);
	return buildTextDocument({ title: t("reports.codeScan"), vehicle, startedAt: diagnosis.scan.startedAt }, [
		{ heading: title, lines: [advice] },
		...buildCodeSections(diagnosis, preferences).map(convertToTextSection),
	]);
}

export function buildMechanicReportDocument(report: MechanicReport): TextDocument {
	const { headline, sections } = report;
	return buildTextDocument(report, [
		{ heading: headline.title, lines: [headline.message] },
		...sections.map(convertToTextSection),
	]);
}

function convertToTextSection({ heading, notes, rows }: ReportSection): TextSection {
	const rowLines = rows.flatMap(({ label, value, details = [] }) => [
		formatValueLine({ label, value }),
		...details.map((detail) => `  ${detail}`),
	]);
	return { heading, lines: [...notes, ...rowLines] };
}
