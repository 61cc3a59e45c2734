import type { Catalog } from "@/domain/catalog/codeInfo";
import type { CodeScan } from "@/domain/codes/codeScan";
import { type Diagnosis, diagnoseScan, type Headline, hasAllCodes } from "@/domain/codes/diagnosis";
import { describeCodeCount, describeHeadline, getCodeTitle } from "@/domain/codes/diagnosisText";
import { mergeOpenCodes } from "@/domain/codes/openCodes";
import { isAwaitingRetest } from "@/domain/codes/ratedCode";
import { URGENCY_ORDER } from "@/domain/codes/urgency";
import { listFailingModules } from "@/domain/modules/failingModules";
import { buildModuleEntry } from "@/domain/modules/moduleEntries";
import type { ModuleScan } from "@/domain/modules/moduleScan";
import { describeModuleCodes, describeReadCount, getEntryTitle } from "@/domain/modules/moduleText";
import { evaluateReadiness } from "@/domain/readiness/readiness";
import { describeReadiness } from "@/domain/readiness/readinessText";
import type { VehicleEvent } from "@/domain/scan/scan";
import type { UnitPreferences } from "@/domain/settings/settings";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";

/**
 * Six rows is the list limit that every Android Auto host supports. The rows and their titles never change: Android
 * Auto counts such a change against a quota of five templates, and closes an app that exceeds it.
 */
const ROW_NAMES = ["vehicle", "headline", "modules", "openCodes", "urgencyList", "readiness"] as const;
const MAX_LISTED_CODE_COUNT = 3;
export const PHRASE_SEPARATOR = " · ";

/** The phrases of each row, most important first, because the car truncates a row's text at its end. */
type RowPhrases = Partial<Record<(typeof ROW_NAMES)[number], string[]>>;

export interface CarDisplayRow {
	title: string;
	text: string;
	/** Set on the headline row, for the icon and colour of the phone's preview. The car shows only text. */
	headlineKind?: Headline["kind"];
}

/** The stored records that decide the rows. */
export interface CarDisplayRecords {
	vehicle: Vehicle | null;
	/** The scans that decide the vehicle's open codes, newest first. */
	codeScans: CodeScan[];
	/** The scans that decide its failing modules, newest first. */
	moduleScans: ModuleScan[];
	preferences: UnitPreferences;
}

export function buildCarDisplayRows(records: CarDisplayRecords, catalog: Catalog): CarDisplayRow[] {
	const { vehicle, codeScans, moduleScans } = records;
	const scan = mergeOpenCodes(codeScans);
	const diagnosis = vehicle && scan && diagnoseScan(scan, catalog, vehicle);
	const phrases = { ...describeDiagnosis(diagnosis, records), modules: describeModuleScans(moduleScans) };
	return ROW_NAMES.map((name) => ({
		title: t(`carDisplay.row.${name}`),
		text: phrases[name]?.join(PHRASE_SEPARATOR) ?? t("carDisplay.notScanned"),
		headlineKind: name === "headline" ? diagnosis?.headline.kind : undefined,
	}));
}

function describeDiagnosis(diagnosis: Diagnosis | null, { vehicle, preferences }: CarDisplayRecords): RowPhrases {
	if (!vehicle) return { vehicle: [t("carDisplay.noVehicle"), t("carDisplay.addWhenParked")] };
	if (!diagnosis) return { vehicle: [getVehicleName(vehicle), t("carDisplay.scanWhenParked")] };

	const { scan } = diagnosis;
	const readiness = describeReadiness(evaluateReadiness(scan, vehicle), preferences);
	return {
		vehicle: [getVehicleName(vehicle), describeScanTime(scan)],
		headline: describeBriefHeadline(diagnosis),
		openCodes: describeOpenCodes(diagnosis),
		urgencyList: describeUrgencyList(diagnosis),
		readiness: [readiness.title, readiness.reason],
	};
}

/** Omits the phone's "safe to drive", which truncation would separate from its warning about a flashing light. */
function describeBriefHeadline(diagnosis: Diagnosis): string[] {
	const { title, advice } = describeHeadline(diagnosis);
	const { kind } = diagnosis.headline;
	return [title, kind === "fixSoon" || kind === "monitor" ? t(`carDisplay.advice.${kind}`) : advice];
}

function describeOpenCodes(diagnosis: Diagnosis): string[] {
	const { scan, codes } = diagnosis;
	if (codes.length === 0) return [describeEmptyList(scan)];

	const codeCount = describeCodeCount(diagnosis);
	const phrases = [hasAllCodes(scan) ? codeCount : t("carDisplay.countAtLeast", { codeCount })];
	const activeCodes = codes.filter((code) => !isAwaitingRetest(code));
	for (const urgency of URGENCY_ORDER) {
		const count = activeCodes.filter((code) => code.urgency === urgency).length;
		if (count > 0) phrases.push(t("urgency.codeCount", { count, urgency: t(`urgency.name.${urgency}`) }));
	}
	const retestCount = codes.length - activeCodes.length;
	if (retestCount > 0) phrases.push(t("urgency.awaitingRetestCount", { count: retestCount }));
	return phrases;
}

function describeUrgencyList({ scan, codes }: Diagnosis): string[] {
	const activeCodes = codes.filter((code) => !isAwaitingRetest(code));
	if (activeCodes.length === 0) return [describeEmptyList(scan)];

	const phrases = activeCodes
		.slice(0, MAX_LISTED_CODE_COUNT)
		.map((ratedCode, index) => (index === 0 ? `${ratedCode.code} ${getCodeTitle(ratedCode)}` : ratedCode.code));
	const omittedCount = activeCodes.length - phrases.length;
	return omittedCount > 0 ? [...phrases, t("carDisplay.moreCodes", { count: omittedCount })] : phrases;
}

function describeModuleScans(scans: ModuleScan[]): string[] {
	const [latestScan] = scans;
	if (!latestScan) return [t("carDisplay.notScanned")];

	const failingModules = listFailingModules(scans);
	const [latestFailure] = failingModules;
	if (latestFailure) {
		const names = failingModules.map(({ module }) => getEntryTitle(buildModuleEntry(module))).join(", ");
		return [t("carDisplay.failingModules", { names }), describeScanTime(latestFailure.scan)];
	}
	const { reading } = latestScan;
	return [describeReadCount(reading), describeModuleCodes(reading), describeScanTime(latestScan)];
}

/** The time is absolute because no timer refreshes the car's screen, so "Today" would become false. */
function describeScanTime({ startedAt }: VehicleEvent): string {
	return t("carDisplay.scannedAt", { time: formatDateTime(startedAt) });
}

function describeEmptyList(scan: CodeScan): string {
	return hasAllCodes(scan) ? t("carDisplay.none") : t("carDisplay.notKnown");
}
