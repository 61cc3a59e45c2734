import { isConclusive, READING_STEPS } from "@/domain/codes/codeScan";
import type { Diagnosis } from "@/domain/codes/diagnosis";
import { describeCodeCount, describeWarningLight, getCodeTitle } from "@/domain/codes/diagnosisText";
import { describeFreezeFrame } from "@/domain/codes/freezeFrameText";
import { isAwaitingRetest, type RatedCode } from "@/domain/codes/ratedCode";
import type { Urgency } from "@/domain/codes/urgency";
import { type FailingModule, listFailingModules } from "@/domain/modules/failingModules";
import { formatCodeLine } from "@/domain/modules/moduleDocuments";
import { buildModuleEntry, listModuleEntries, type ModuleEntry } from "@/domain/modules/moduleEntries";
import { isModuleScanFinished, type ModuleScan } from "@/domain/modules/moduleScan";
import { describeOutcome, getEntryTitle } from "@/domain/modules/moduleText";
import type { Readiness } from "@/domain/readiness/readiness";
import { describeReadiness } from "@/domain/readiness/readinessText";
import type { UnitPreferences } from "@/domain/settings/settings";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";

export interface ReportRow {
	label: string;
	value: string;
	/** Set when `value` names an urgency. */
	urgency?: Urgency;
	details?: string[];
}

/** A part of a report, which the preview, the PDF and the text export each lay out in their own way. */
export interface ReportSection {
	heading: string;
	notes: string[];
	rows: ReportRow[];
	/** The rows are short enough for two columns on paper. */
	isCompact: boolean;
}

export function buildCodeSections(diagnosis: Diagnosis, preferences: UnitPreferences): ReportSection[] {
	const { scan, codes } = diagnosis;
	const unreadSteps = READING_STEPS.filter((step) => !isConclusive(scan.reading[step].state));
	const notes = [
		joinSummary([
			describeCodeCount(diagnosis),
			describeWarningLight(scan.reading),
			scan.status !== "complete" && t(`scan.interrupted.${scan.status}`),
		]),
		...unreadSteps.map((step) => t("reports.unreadStep", { step: t(`scan.step.${step}`) })),
	];
	const freezeFrameSections = codes.flatMap(({ code, freezeFrame }) => {
		if (!freezeFrame?.values.length) return [];
		const rows = describeFreezeFrame(freezeFrame, preferences);
		return [{ heading: t("reports.section.freezeFrame", { code }), notes: [], rows, isCompact: true }];
	});
	return [
		{ heading: t("reports.section.codes"), notes, rows: codes.map(buildCodeRow), isCompact: false },
		...freezeFrameSections,
	];
}

function buildCodeRow(ratedCode: RatedCode): ReportRow {
	const { code, kinds, urgency } = ratedCode;
	const label = joinSummary([code, getCodeTitle(ratedCode)]);
	const details = [joinSummary(kinds.map((kind) => t(`codes.kind.${kind}`)))];
	if (isAwaitingRetest(ratedCode)) return { label, details, value: t("urgency.awaitingRetest") };
	return { label, details, urgency, value: t(`urgency.name.${urgency}`) };
}

export function buildReadinessSection(readiness: Readiness, preferences: UnitPreferences): ReportSection {
	const { title, reason, distanceSinceClear, monitors } = describeReadiness(readiness, preferences);
	return {
		heading: t("reports.section.readiness"),
		notes: [`${title}. ${reason}`, distanceSinceClear],
		rows: monitors.map(({ name, state }) => ({ label: name, value: t(`readiness.state.${state}`) })),
		isCompact: true,
	};
}

/** `scans` is newest first. */
export function buildModuleSections(scans: ModuleScan[]): ReportSection[] {
	const [latestScan] = scans;
	const heading = t("reports.section.modules");
	if (!latestScan) return [{ heading, notes: [t("reports.modulesNotRead")], rows: [], isCompact: false }];

	const notes: string[] = [t("reports.modulesReadAt", { dateTime: formatDateTime(latestScan.startedAt) })];
	if (!isModuleScanFinished(latestScan)) notes.push(t("scan.interrupted.message"));
	const latestSection = {
		heading,
		notes,
		rows: listModuleEntries(latestScan.reading).map(buildModuleRow),
		isCompact: false,
	};
	const earlierRows = listFailingModules(scans)
		.filter(({ scan }) => scan.id !== latestScan.id)
		.map(buildEarlierFailureRow);
	if (earlierRows.length === 0) return [latestSection];
	return [
		latestSection,
		{ heading: t("reports.section.earlierFailures"), notes: [], rows: earlierRows, isCompact: false },
	];
}

function buildModuleRow(entry: ModuleEntry): ReportRow {
	return { label: getEntryTitle(entry), value: describeOutcome(entry), details: entry.codes.map(formatCodeLine) };
}

function buildEarlierFailureRow({ module, scan }: FailingModule): ReportRow {
	return { ...buildModuleRow(buildModuleEntry(module)), value: formatDateTime(scan.startedAt) };
}
